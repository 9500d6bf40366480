"""The one path by which feed data and imported files reach the database."""

from datetime import datetime

from sqlalchemy.orm import Session

from tickertile.repositories import markets
from tickertile.repositories.splits import load_split_ratios
from tickertile.repositories.trading_sessions import load_calendar
from tickertile.repositories.versions import increment_data_version, replace_catalog_version
from tickertile.services.alert_check import adjust_alert_targets, check_alerts
from tickertile.services.ingestion.baselines import refresh_baselines
from tickertile.services.ingestion.batch import Batch
from tickertile.services.ingestion.closes import ingest_closes
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.listings import ingest_listings
from tickertile.services.ingestion.membership import ingest_membership
from tickertile.services.ingestion.origins import claim_securities
from tickertile.services.ingestion.quotes import ingest_quotes
from tickertile.services.ingestion.report import IngestionReport
from tickertile.services.ingestion.splits import ingest_splits
from tickertile.services.ingestion.validation import drop_invalid_rows


def ingest_batch(
    session: Session, batch: Batch, now: datetime, *, dry_run: bool = False
) -> IngestionReport:
    """Store all valid rows of `batch`, or nothing if an error is raised or `dry_run` is set."""
    with session.begin_nested() as savepoint:
        data_version = increment_data_version(session)
        context = IngestionContext(session, now, load_calendar(session, now), data_version)
        _store_batch(context, claim_securities(context, drop_invalid_rows(context, batch)))
        if context.has_changed_catalog:
            replace_catalog_version(session)
        if dry_run:
            savepoint.rollback()
    return context.report


def _store_batch(context: IngestionContext, batch: Batch) -> None:
    session = context.session
    context.split_ratios = load_split_ratios(session)
    if applied_splits := ingest_splits(context, batch.splits):
        adjust_alert_targets(session, applied_splits)
    if batch.listings:
        ingest_listings(context, batch)
    if batch.membership:
        ingest_membership(context, batch, batch.membership)

    price_changes = []
    if batch.close_series:
        closing_quotes = ingest_closes(context, batch)
        price_changes += ingest_quotes(context, closing_quotes, reports_outdated=False)
    if batch.quotes:
        price_changes += ingest_quotes(context, batch.quotes, is_date_assumed=batch.is_date_assumed)
    if context.symbols_with_outdated_baselines:
        refresh_baselines(context)
    if price_changes:
        check_alerts(session, price_changes, context.now)

    if batch.units_per_usd:
        context.report.exchange_rate_count = markets.save_exchange_rates(
            session, batch.units_per_usd, batch.as_of, batch.is_simulated
        )
    if batch.confirmed_market_ids:
        markets.confirm_markets(
            session, batch.confirmed_market_ids, batch.as_of, batch.is_simulated
        )
