"""Runs the parsers on literal file contents, without a database."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from tests.helpers import NOW
from tickertile.domain.markets import MarketId
from tickertile.importers.listings import LISTINGS_LAYOUT, parse_listings
from tickertile.importers.options import ImportOptions
from tickertile.importers.prices import PRICES_LAYOUT, parse_prices
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Layout, Table, read_table
from tickertile.services.ingestion.batch import Batch


def write_file(directory: Path, content: str | bytes) -> Path:
    path = directory / "import.csv"
    path.write_bytes(content.encode() if isinstance(content, str) else content)
    return path


def load_table(
    content: str | bytes, layout: Layout, options: ImportOptions, report: ImportReport
) -> Table:
    with TemporaryDirectory() as directory:
        return read_table(write_file(Path(directory), content), layout, options, report)


def parse_listing_file(
    content: str | bytes,
    market_id: MarketId = MarketId.US_ALL,
    report: ImportReport | None = None,
    units_per_usd: dict[str, float] | None = None,
    **option_values: Any,
) -> Batch:
    options, report = ImportOptions(**option_values), report or ImportReport()
    table = load_table(content, LISTINGS_LAYOUT, options, report)
    return parse_listings(table, market_id, units_per_usd or {}, options, NOW, report)


def parse_price_file(
    content: str | bytes,
    report: ImportReport | None = None,
    **option_values: Any,
) -> Batch:
    options, report = ImportOptions(**{"symbol": "ACME", **option_values}), report or ImportReport()
    return parse_prices(load_table(content, PRICES_LAYOUT, options, report), options, NOW, report)


def list_symbols(batch: Batch) -> list[str]:
    return [listing.symbol for listing in batch.listings]
