"""Adjusts a price history for the splits that it lists, unless it is already adjusted."""

import math
import re
from bisect import bisect_left
from dataclasses import dataclass
from datetime import date

from tickertile.importers.columns import Column
from tickertile.importers.errors import ImportFileError
from tickertile.importers.numbers import Number, parse_number
from tickertile.importers.options import CloseBasis, DecimalSeparator
from tickertile.importers.table import Table
from tickertile.importers.text import is_missing

_RATIO_SEPARATOR = re.compile(r"[:/]|-?for-?")
_MAX_RATIO = 10_000
# Vendors sometimes put the split row a few trading days away from the price jump.
_SEARCH_RADIUS = 3
# A split smaller than this cannot be told from an ordinary daily move.
_MIN_DETECTABLE_RATIO = 1.2
# The share of a split's log ratio by which a day's move may differ from the expected one.
_TOLERANCE = 1 / 3


@dataclass(frozen=True)
class FileSplit:
    """`ratio` is new shares per old share: 5 for 5-for-1 and 0.1 for 1-for-10."""

    date: date
    ratio: float
    line_number: int


def read_splits(table: Table, dates: list[date | None]) -> dict[int, FileSplit]:
    """Return the splits by row index. Vendors write 0 or 1 on days without one."""
    cells = table.cells.get(Column.SPLIT, [])
    ratios = {text: _parse_ratio(text) for text in set(cells)}
    splits: dict[int, FileSplit] = {}
    for row_index, text in enumerate(cells):
        ratio, day = ratios[text], dates[row_index]
        if day is None or ratio in (0, 1):
            continue
        if ratio is None or not 1 / _MAX_RATIO <= ratio <= _MAX_RATIO:
            cell = table.describe_cell(Column.SPLIT, row_index)
            raise ImportFileError(f"{cell} is not a split ratio such as 5, 0.1 or 3:2.")
        splits[row_index] = FileSplit(day, ratio, table.line_numbers[row_index])
    return splits


def compute_split_divisors(
    dates: list[date], closes: list[float], splits: list[FileSplit], basis: CloseBasis | None
) -> list[float]:
    """Return the divisor that puts each close on the basis of the last one. `dates` ascend."""
    divisors = [1.0] * len(closes)
    detections = [_detect_basis(dates, closes, split) for split in splits]
    detected_bases = {detected for detected, _ in detections if detected}
    file_basis = next(iter(detected_bases)) if len(detected_bases) == 1 else None
    for split, (detected, jump_index) in zip(splits, detections, strict=True):
        split_basis = basis or detected or file_basis
        if split_basis is None and 0 < jump_index < len(closes):
            raise ImportFileError(
                f"Line {split.line_number}: the closes around {split.date} do not show whether "
                f"they are adjusted for that day's split of {split.ratio:g}. "
                "Settle it with --closes adjusted or --closes unadjusted."
            )
        if split_basis is CloseBasis.UNADJUSTED and jump_index < len(closes):
            divisors[:jump_index] = [divisor * split.ratio for divisor in divisors[:jump_index]]
    return divisors


def _parse_ratio(text: str) -> float | None:
    if is_missing(text):
        return 0
    # No split is large enough for a thousands separator, so a comma is a decimal comma.
    terms = _RATIO_SEPARATOR.split(text.replace(",", "."))
    match [parse_number(term, DecimalSeparator.POINT) for term in terms]:
        case [Number(ratio)]:
            return ratio
        case [Number(new_share_count), Number(old_share_count)] if old_share_count:
            return new_share_count / old_share_count
    return None


def _detect_basis(
    dates: list[date], closes: list[float], split: FileSplit
) -> tuple[CloseBasis | None, int]:
    """Return the basis that the closes show, if any, and the index of the first new-basis close."""
    split_index = bisect_left(dates, split.date)
    split_size = math.log(split.ratio)
    if not 0 < split_index < len(closes) or abs(split_size) < math.log(_MIN_DETECTABLE_RATIO):
        return None, split_index
    first_index = max(1, split_index - _SEARCH_RADIUS)
    last_index = min(len(closes) - 1, split_index + _SEARCH_RADIUS)
    # A move of 1 is exactly the jump that the split causes in unadjusted closes.
    moves = {
        index: (math.log(closes[index - 1]) - math.log(closes[index])) / split_size
        for index in range(first_index, last_index + 1)
    }
    jump_index = min(moves, key=lambda index: abs(moves[index] - 1))
    if abs(moves[jump_index] - 1) < _TOLERANCE:
        return CloseBasis.UNADJUSTED, jump_index
    if max(moves.values()) < _TOLERANCE:
        return CloseBasis.ADJUSTED, split_index
    return None, split_index
