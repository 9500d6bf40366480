"""Imports an operator's file: parses it, stores it through ingestion and reports the outcome."""

from collections.abc import Callable
from datetime import datetime
from pathlib import Path

from sqlalchemy.orm import Session

from tickertile.domain.currencies import get_major_currency
from tickertile.domain.exchanges import get_exchange
from tickertile.errors import InvalidInputError, MassRemovalError
from tickertile.importers.history import HISTORY_LAYOUT, parse_history
from tickertile.importers.listings import LISTINGS_LAYOUT, parse_listings
from tickertile.importers.options import ImportKind, ImportOptions
from tickertile.importers.prices import PRICES_LAYOUT, parse_prices
from tickertile.importers.rates import RATES_LAYOUT, parse_rates
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table, read_table
from tickertile.repositories.markets import load_exchange_rates
from tickertile.services.history import import_index_closes
from tickertile.services.ingestion import ingest_batch
from tickertile.services.ingestion.batch import Batch
from tickertile.services.ingestion.report import IngestionReport

ProgressCallback = Callable[[str], None]


def import_file(
    session: Session,
    kind: ImportKind,
    path: Path,
    options: ImportOptions,
    now: datetime,
    on_progress: ProgressCallback = lambda _: None,
) -> ImportReport:
    """Store all usable rows of the file, or nothing if it is refused or `dry_run` is set."""
    layout, import_table = _IMPORTERS[kind]
    report = ImportReport()
    on_progress("Reading the file")
    table = read_table(path, layout, options, report)
    on_progress(f"Checking and storing {len(table.line_numbers):,} rows")
    with session.begin_nested() as savepoint:
        import_table(session, table, options, now, report)
        if options.dry_run:
            savepoint.rollback()
    return report


def _import_listings(
    session: Session, table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> None:
    if options.market is None:
        raise InvalidInputError("An import of listings needs --market.")
    units_per_usd = load_exchange_rates(session, includes_simulated=False)
    batch = parse_listings(table, options.market, units_per_usd, options, now, report)
    try:
        result = _ingest(session, batch, now, report)
    except MassRemovalError as error:
        raise MassRemovalError(f"{error.message}. If that is intended, add --replace.") from error
    report.counts = {
        "Securities in the file": len(batch.listings),
        "Securities created": result.created_security_count,
        "Securities updated": result.updated_security_count,
        "Prices stored": result.quote_count,
        "Members added": len(result.joined_symbols),
        "Members removed": len(result.left_symbols),
        "Members without a market cap": len(result.members_without_market_cap),
    }
    report.note_symbols(f"Removed from {options.market}", result.left_symbols)
    report.note_symbols("No market cap, so no tile by cap", result.members_without_market_cap)
    currencies = {
        get_major_currency(listing.currency or get_exchange(listing.symbol).currency)
        for listing in batch.listings
    }
    if len(currencies) > 1 and (missing := sorted(currencies - units_per_usd.keys() - {"USD"})):
        report.add_warning(
            f"The market mixes currencies, and no rate is stored for {', '.join(missing)}. "
            "Those securities have no tile by cap until `import rates` supplies one."
        )


def _import_prices(
    session: Session, table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> None:
    batch = parse_prices(table, options, now, report)
    result = _ingest(session, batch, now, report)
    report.counts = {
        "Closes in the file": sum(len(series.dates) for series in batch.close_series),
        "Closes stored": result.close_count,
        "Splits recorded": result.split_count,
        "Securities created": result.created_security_count,
        "Prices stored": result.quote_count,
    }


def _import_rates(
    session: Session, table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> None:
    batch = parse_rates(table, options, now, report)
    report.counts = {
        "Rates in the file": len(batch.units_per_usd),
        "Rates stored": _ingest(session, batch, now, report).exchange_rate_count,
    }


def _import_history(
    session: Session, table: Table, options: ImportOptions, now: datetime, report: ImportReport
) -> None:
    closes = parse_history(table, options, now, report)
    result = import_index_closes(session, closes, now)
    report.counts = {
        "Closes in the file": len(closes),
        "Closes stored": result.changed_count,
        "Closes that the history does not need": result.skipped_count,
    }
    report.notes.append(f"The history ends on {result.last_date}.")
    if result.gap_month:
        report.add_warning(f"{result.gap_month} has no closes, so later ones are not shown yet.")


def _ingest(session: Session, batch: Batch, now: datetime, report: ImportReport) -> IngestionReport:
    result = ingest_batch(session, batch, now)
    for row in result.skipped_rows:
        if row.key in report.line_numbers:
            report.skip_row(report.line_numbers[row.key], row.key, f"{row.kind}: {row.reason}")
        else:
            report.add_warning(f"The {row.kind} of {row.key} is unchanged: {row.reason}.")
    return result


_IMPORTERS = {
    ImportKind.LISTINGS: (LISTINGS_LAYOUT, _import_listings),
    ImportKind.PRICES: (PRICES_LAYOUT, _import_prices),
    ImportKind.HISTORY: (HISTORY_LAYOUT, _import_history),
    ImportKind.RATES: (RATES_LAYOUT, _import_rates),
}
