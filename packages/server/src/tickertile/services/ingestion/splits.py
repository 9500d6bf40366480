from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from math import isclose

from tickertile.domain.exchanges import get_exchange
from tickertile.domain.price_changes import AppliedSplit
from tickertile.repositories.splits import apply_split
from tickertile.services.ingestion.batch import Split
from tickertile.services.ingestion.context import IngestionContext

# Sources can disagree on the date of one split by this much.
EX_DATE_TOLERANCE = timedelta(days=7)


def ingest_splits(context: IngestionContext, splits: Sequence[Split]) -> list[AppliedSplit]:
    """Apply the splits that are not yet recorded, and return them."""
    applied_splits = []
    for split in splits:
        known_ratios = context.split_ratios.setdefault(split.symbol, {})
        if _is_known(split, known_ratios):
            continue
        known_ratios[split.ex_date] = split.ratio
        starts_at = datetime.combine(split.ex_date, time.min, get_exchange(split.symbol).time_zone)
        has_adjusted_quote = apply_split(
            context.session, split.symbol, split.ex_date, split.ratio, starts_at
        )
        effective_at = context.now if has_adjusted_quote else starts_at
        applied_splits.append(AppliedSplit(split.symbol, split.ratio, effective_at))
        context.symbols_with_outdated_baselines.add(split.symbol)
        context.has_changed_catalog = True
    context.report.split_count = len(applied_splits)
    return applied_splits


def _is_known(split: Split, known_ratios: dict[date, float]) -> bool:
    return split.ex_date in known_ratios or any(
        abs(split.ex_date - ex_date) <= EX_DATE_TOLERANCE
        and isclose(split.ratio, ratio, rel_tol=0.02)
        for ex_date, ratio in known_ratios.items()
    )
