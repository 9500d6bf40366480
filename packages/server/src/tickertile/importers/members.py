"""Decides which rows of a listing are members of the market, and their symbols."""

import re
from typing import NamedTuple

from tickertile.domain.exchanges import US_EXCHANGE, get_exchange
from tickertile.domain.markets import MARKETS, MarketId
from tickertile.domain.symbols import AmbiguousExchangeError, InvalidSymbolError, normalize_symbol
from tickertile.importers.columns import Column, normalize_header
from tickertile.importers.errors import ImportFileError
from tickertile.importers.instruments import classify_non_common, is_equity_asset_class
from tickertile.importers.options import ImportOptions
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table
from tickertile.importers.text import clean_text
from tickertile.importers.venues import find_venue, parse_exchange_option

# iShares omits the separator of these share classes. No rule can restore it: ZETA is "Class A" too.
_US_CLASS_SYMBOLS = {
    symbol.replace(".", ""): symbol
    for symbol in (
        *("AGM.A", "AKO.A", "AKO.B", "BF.A", "BF.B", "BIO.B", "BRK.A", "BRK.B", "CRD.A", "CRD.B"),
        *("CWEN.A", "GEF.B", "GTN.A", "HEI.A", "HVT.A", "LEN.B", "LGF.A", "LGF.B", "MOG.A"),
        *("MOG.B", "PBR.A", "TAP.A", "UHAL.B", "WSO.B"),
    )
}
_TOTAL_LABELS = frozenset({"total", "totals", "grandtotal", "summe", "gesamt", "合计", "합계"})
_UNLISTED_EXCHANGE = re.compile(r"(?i)unlisted|no market|quotation service")
_FUND_INDUSTRY = "exchangetradedfund"


class _RowIdentity(NamedTuple):
    symbol: str
    name: str | None
    exchange: str | None
    asset_class: str | None
    industry: str | None
    currency: str | None


class _SkippedRowError(Exception):
    """Carries the reason why a row is not a member."""


def select_members(
    table: Table, market_id: MarketId, options: ImportOptions, report: ImportReport
) -> tuple[Table, list[str]]:
    """Return the members' rows and their normalized symbols."""
    default_suffix = parse_exchange_option(options.exchange)
    rows = _read_identities(table)
    marks_funds = any(is_fund_industry(row.industry) for row in rows)
    row_indexes: dict[str, int] = {}
    for row_index, row in enumerate(rows):
        try:
            _check_instrument(row, market_id, marks_funds)
            symbol = _resolve_symbol(row, market_id, default_suffix)
            if symbol in row_indexes:
                raise _SkippedRowError("repeated symbol")
            row_indexes[symbol] = row_index
        except _SkippedRowError as error:
            report.skip_row(table.line_numbers[row_index], row.symbol or row.name or "", str(error))
        except AmbiguousExchangeError as error:
            raise ImportFileError(
                f"{table.describe_cell(Column.SYMBOL, row_index)} names no exchange, and "
                f"{market_id} spans several. Settle it with --exchange, such as --exchange DE, "
                "or map an exchange column with --column 'HEADER=exchange'."
            ) from error
    if not row_indexes:
        raise report.build_empty_error(f"a security for {market_id}")
    return table.select_rows(list(row_indexes.values())), list(row_indexes)


def is_fund_industry(industry: str | None) -> bool:
    return normalize_header(industry or "") == _FUND_INDUSTRY


def _read_identities(table: Table) -> list[_RowIdentity]:
    columns = (Column.NAME, Column.EXCHANGE, Column.ASSET_CLASS, Column.INDUSTRY, Column.CURRENCY)
    symbols = map(clean_text, table.cells[Column.SYMBOL])
    return list(map(_RowIdentity, symbols, *map(table.read_texts, columns)))


def _check_instrument(row: _RowIdentity, market_id: MarketId, marks_funds: bool) -> None:
    if normalize_header(row.symbol) in _TOTAL_LABELS:
        raise _SkippedRowError("total")
    if MARKETS[market_id].holds_funds:
        if marks_funds and not is_fund_industry(row.industry):
            raise _SkippedRowError("not an ETF")
    elif is_fund_industry(row.industry):
        raise _SkippedRowError("ETF in a stock market")
    elif row.asset_class and not is_equity_asset_class(row.asset_class):
        raise _SkippedRowError("cash or another non-equity holding")
    elif _UNLISTED_EXCHANGE.search(row.exchange or ""):
        raise _SkippedRowError("unlisted")
    elif kind := classify_non_common(row.symbol, row.name or ""):
        raise _SkippedRowError(kind)


def _resolve_symbol(row: _RowIdentity, market_id: MarketId, default_suffix: str | None) -> str:
    venue = find_venue(row.exchange) if row.exchange else None
    suffix = venue.suffix if venue else default_suffix
    # A bare symbol is American by convention, unless the row itself suggests otherwise.
    has_foreign_marker = suffix is None and (
        row.exchange or row.symbol[:1].isdigit() or (row.currency or "USD").upper() != "USD"
    )
    try:
        if re.search(r"\s\S+\s|\s\S{3}|^n/a$", row.symbol, re.IGNORECASE):
            raise InvalidSymbolError(f"{row.symbol!r} is a remark")
        symbol = normalize_symbol(row.symbol, market_id, suffix)
        market_suffixes = MARKETS[market_id].suffixes
        if has_foreign_marker and not market_suffixes and get_exchange(symbol) is US_EXCHANGE:
            raise AmbiguousExchangeError(f"{row.symbol!r} has no exchange")
    except AmbiguousExchangeError:
        if row.exchange:
            raise _SkippedRowError("unknown exchange (--exchange sets one)") from None
        raise
    except InvalidSymbolError:
        raise _SkippedRowError("no valid symbol") from None
    if len(market_suffixes) in (1, 2) and get_exchange(symbol).suffix not in market_suffixes:
        raise _SkippedRowError(f"not listed on an exchange of {market_id}")
    return _US_CLASS_SYMBOLS.get(symbol, symbol)
