"""Reads the listing columns whose unit varies between vendors."""

from collections.abc import Sequence
from statistics import median

from tickertile.importers.columns import Column
from tickertile.importers.errors import ImportFileError
from tickertile.importers.numbers import has_unit_cells, read_numbers
from tickertile.importers.options import ImportOptions, RatioUnit, Unit
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table

Values = list[float | None]

_MULTIPLIERS = {
    Unit.ONES: 1.0,
    Unit.THOUSANDS: 1e3,
    Unit.MILLIONS: 1e6,
    Unit.HUNDRED_MILLIONS: 1e8,
    Unit.BILLIONS: 1e9,
}
# Medians beyond these bounds mean that a column is not in ones.
_MIN_SHARE_COUNT = 500_000
_MIN_MARKET_CAP = 10_000_000
_MAX_RELATIVE_VOLUME = 100
# Yields that are all below this could be fractions: 0.02 for 2%.
_MIN_PERCENT_YIELD = 0.25
# So could the changes of at least this many securities, if their median size is below this.
_MIN_CHANGE_COUNT = 10
_MIN_PERCENT_CHANGE = 0.05


def read_caps_and_average_volumes(
    table: Table, prices: Values, volumes: Values, options: ImportOptions, report: ImportReport
) -> tuple[Values, Values]:
    """Return both columns in ones. One refusal names every option that the file needs."""
    caps, has_cap_unit = _read_scaled(table, Column.MARKET_CAP, options.cap_unit, options, report)
    averages, has_average_unit = _read_scaled(
        table, Column.AVERAGE_VOLUME, options.average_volume_unit, options, report
    )
    problems = []
    is_cap_ambiguous = not has_cap_unit and _are_caps_too_small(caps, prices)
    if is_cap_ambiguous:
        problems.append(
            f"{_describe_first_value(table, Column.MARKET_CAP, caps)} is too small for a market "
            "cap. Name its unit with --cap-unit (Finviz: --cap-unit millions)."
        )
    # A file that scales its caps without saying so may do the same to its average volumes.
    has_implicit_scale = is_cap_ambiguous or options.cap_unit not in (None, Unit.ONES)
    is_average_too_small = (_get_median_ratio(volumes, averages) or 0) > _MAX_RELATIVE_VOLUME
    if any(averages) and not has_average_unit and (has_implicit_scale or is_average_too_small):
        problems.append(
            f"{_describe_first_value(table, Column.AVERAGE_VOLUME, averages)} may not be in "
            "shares. Name its unit with --average-volume-unit "
            "(Finviz: --average-volume-unit thousands)."
        )
    if problems:
        raise ImportFileError(" ".join(problems))
    return caps, averages


def read_volumes(table: Table, options: ImportOptions, report: ImportReport) -> Values:
    volumes, _ = _read_scaled(table, Column.VOLUME, None, options, report)
    return volumes


def read_dividend_yields(table: Table, options: ImportOptions, report: ImportReport) -> Values:
    """Return the yields in percent."""
    column = Column.DIVIDEND_YIELD
    yields, has_unit = _read_percentages(table, column, options.yield_unit, options, report)
    if not has_unit and 0 < max(filter(None, yields), default=0) < _MIN_PERCENT_YIELD:
        raise _build_fraction_error(table, column, yields, "--yield-unit")
    return yields


def read_change_pcts(
    table: Table, column: Column, options: ImportOptions, report: ImportReport
) -> Values:
    """Return the price changes of `column` in percent."""
    changes, has_unit = _read_percentages(table, column, options.change_unit, options, report)
    sizes = [abs(change) for change in changes if change]
    if not has_unit and len(sizes) >= _MIN_CHANGE_COUNT and median(sizes) < _MIN_PERCENT_CHANGE:
        raise _build_fraction_error(table, column, changes, "--change-unit")
    return changes


def read_range_bounds(
    table: Table, column: Column, prices: Values, options: ImportOptions, report: ImportReport
) -> Values:
    """Return 52-week highs or lows. A percentage is the price's distance from the bound."""
    values = read_numbers(table, column, options, report)
    if not is_percent_column(table, column):
        return values
    return [
        price / (1 + distance / 100) if price and distance is not None and distance > -100 else None
        for price, distance in zip(prices, values, strict=True)
    ]


def is_percent_column(table: Table, column: Column) -> bool:
    return column in table.cells and (
        table.headers[column].is_percent or any("%" in cell for cell in table.cells[column])
    )


def _read_scaled(
    table: Table, column: Column, unit: Unit | None, options: ImportOptions, report: ImportReport
) -> tuple[Values, bool]:
    """Return the values in ones, and whether the option, header or cells state their unit."""
    header = table.headers.get(column)
    multiplier = _MULTIPLIERS[unit] if unit else header and header.multiplier
    values = read_numbers(table, column, options, report, multiplier or 1)
    values = [value and round(value, 2) for value in values]
    return values, bool(multiplier or (header and has_unit_cells(table, column)))


def _read_percentages(
    table: Table,
    column: Column,
    unit: RatioUnit | None,
    options: ImportOptions,
    report: ImportReport,
) -> tuple[Values, bool]:
    """Return the values in percent, and whether the option, header or cells state their unit."""
    if is_percent_column(table, column):
        return read_numbers(table, column, options, report), True
    multiplier = 100 if unit is RatioUnit.FRACTION else 1
    return read_numbers(table, column, options, report, multiplier), unit is not None


def _build_fraction_error(
    table: Table, column: Column, values: Values, option_name: str
) -> ImportFileError:
    return ImportFileError(
        f"{_describe_first_value(table, column, values)} is either a percentage or a fraction. "
        f"Settle it with {option_name} percent or {option_name} fraction."
    )


def _are_caps_too_small(caps: Values, prices: Values) -> bool:
    if share_count := _get_median_ratio(caps, prices):
        return share_count < _MIN_SHARE_COUNT
    known_caps = [cap for cap in caps if cap and cap > 0]
    return bool(known_caps) and median(known_caps) < _MIN_MARKET_CAP


def _get_median_ratio(numerators: Values, denominators: Values) -> float | None:
    ratios = [
        numerator / denominator
        for numerator, denominator in zip(numerators, denominators, strict=True)
        if numerator and denominator and numerator > 0 and denominator > 0
    ]
    return median(ratios) if ratios else None


def _describe_first_value(table: Table, column: Column, values: Sequence[float | None]) -> str:
    return table.describe_cell(column, next(index for index, value in enumerate(values) if value))
