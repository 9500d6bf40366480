"""Reads the text fields of a listing: names, classification and exchange."""

import re

from tickertile.domain.markets import MARKETS, MarketId
from tickertile.domain.sectors import SectorId, find_sector
from tickertile.importers.columns import Column, normalize_header
from tickertile.importers.instruments import strip_share_description
from tickertile.importers.local_sectors import find_local_sector
from tickertile.importers.members import is_fund_industry
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table
from tickertile.importers.text import quote_cell
from tickertile.importers.venues import find_venue
from tickertile.services.ingestion.batch import Listing

_CJK_CHARACTER = re.compile(r"[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]")
# Chinese exchanges pad three-character names with spaces.
_CHINESE_PADDING = re.compile(r"(?<=[\u3400-\u9fff]) (?=[\u3400-\u9fff])")
_TEXT_COLUMNS = (Column.NAME, Column.LOCAL_NAME, Column.INDUSTRY, Column.EXCHANGE, Column.ISSUER_ID)


def read_descriptions(
    table: Table, symbols: list[str], market_id: MarketId, report: ImportReport
) -> list[Listing]:
    """Return a listing without figures for each row."""
    sectors = _read_sectors(table, market_id, report)
    return list(map(_build_listing, symbols, sectors, *map(table.read_texts, _TEXT_COLUMNS)))


def _build_listing(
    symbol: str,
    sector: SectorId | None,
    name: str | None,
    local_name: str | None,
    industry: str | None,
    exchange: str | None,
    issuer_id: str | None,
) -> Listing:
    # A Chinese, Japanese or Korean name must not replace the English name of another source.
    if name and _CJK_CHARACTER.search(name):
        name, local_name = None, local_name or name
    venue = find_venue(exchange) if exchange else None
    return Listing(
        symbol=symbol,
        name=name and strip_share_description(name),
        local_name=local_name and _CHINESE_PADDING.sub("", local_name),
        sector=sector,
        industry=None if is_fund_industry(industry) else industry,
        exchange=venue.name if venue else None,
        # CIKs come with and without leading zeros, and formatted as numbers by spreadsheets.
        issuer_id=issuer_id and normalize_header(issuer_id.removesuffix(".0")).lstrip("0"),
    )


def _read_sectors(table: Table, market_id: MarketId, report: ImportReport) -> list[SectorId | None]:
    names = table.read_texts(Column.SECTOR)
    if MARKETS[market_id].holds_funds:
        # Screeners that mark ETFs by industry put all of them in the financial sector.
        names = [
            asset_class or (None if is_fund_industry(industry) else name)
            for name, asset_class, industry in zip(
                names,
                table.read_texts(Column.ASSET_CLASS),
                table.read_texts(Column.INDUSTRY),
                strict=True,
            )
        ]
    for name in dict.fromkeys(filter(None, names)):
        if find_sector(name) is None:
            line_number = table.line_numbers[names.index(name)]
            report.add_warning(f"Line {line_number}: the sector {quote_cell(name)} is unknown.")
    return [
        find_sector(name or "") or find_local_sector(local_name or "")
        for name, local_name in zip(names, table.read_texts(Column.LOCAL_SECTOR), strict=True)
    ]
