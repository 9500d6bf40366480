"""Parses a screener export or a fund's holdings into an ingestion batch."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date, datetime

from tickertile.domain.currencies import PENCE
from tickertile.domain.exchanges import get_exchange
from tickertile.domain.markets import MarketId
from tickertile.importers.as_of import convert_to_time, resolve_date
from tickertile.importers.columns import Column
from tickertile.importers.conversion import convert_market_caps, read_currencies, read_price_factors
from tickertile.importers.dates import read_dates
from tickertile.importers.descriptions import read_descriptions
from tickertile.importers.members import select_members
from tickertile.importers.numbers import read_numbers
from tickertile.importers.options import ImportOptions
from tickertile.importers.quotes import build_quotes, read_changes
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Layout, Table
from tickertile.importers.units import (
    Values,
    read_caps_and_average_volumes,
    read_dividend_yields,
    read_range_bounds,
    read_volumes,
)
from tickertile.services.ingestion.batch import Batch, Listing, Membership, Quote

_UNREAD_COLUMNS = (Column.CLOSE, Column.SPLIT, Column.BASIS, Column.UNITS_PER_USD, Column.IGNORE)
LISTINGS_LAYOUT = Layout(
    required=(Column.SYMBOL,),
    optional=tuple(column for column in Column if column not in (Column.SYMBOL, *_UNREAD_COLUMNS)),
)


def parse_listings(
    table: Table,
    market_id: MarketId,
    units_per_usd: Mapping[str, float],
    options: ImportOptions,
    now: datetime,
    report: ImportReport,
) -> Batch:
    table, symbols = select_members(table, market_id, options, report)
    report.line_numbers = dict(zip(symbols, table.line_numbers, strict=True))
    day = resolve_date(table, options, now, report)
    batch = Batch(
        as_of=convert_to_time(day, now),
        is_date_assumed=day is None,
        listings=read_descriptions(table, symbols, market_id, report),
        membership=Membership(
            market_id=market_id, symbols=symbols, allows_mass_removal=options.replace
        ),
    )
    if _is_holdings_table(table):
        report.notes.append(
            "This is a holdings file: it sets the members and fills in unknown names and sectors. "
            "Its weights and valuation prices are not stored."
        )
        return replace(batch, fills_gaps_only=True)

    times = _read_quote_times(table, symbols, day, options, now)
    listings, quotes = _read_figures(
        table, list(batch.listings), times, units_per_usd, options, report
    )
    confirmed_market_ids = [market_id] if quotes else []
    return replace(
        batch, listings=listings, quotes=quotes, confirmed_market_ids=confirmed_market_ids
    )


def _is_holdings_table(table: Table) -> bool:
    market_columns = (Column.MARKET_CAP, Column.CHANGE_PERCENT, Column.CHANGE, Column.CHANGE_AMOUNT)
    return Column.WEIGHT in table.cells and table.cells.keys().isdisjoint(market_columns)


def _read_quote_times(
    table: Table, symbols: list[str], day: date | None, options: ImportOptions, now: datetime
) -> list[date | datetime]:
    """A past date stands for that day's close. Today's prices may still be moving."""
    has_dates = Column.DATE in table.cells
    row_dates = read_dates(table, options) if has_dates else [day] * len(table.line_numbers)
    times: list[date | datetime] = []
    for symbol, row_date in zip(symbols, row_dates, strict=True):
        row_day, today = row_date or day, get_exchange(symbol).get_local_date(now)
        times.append(row_day if row_day and row_day < today else now)
    return times


def _read_figures(
    table: Table,
    listings: list[Listing],
    times: list[date | datetime],
    units_per_usd: Mapping[str, float],
    options: ImportOptions,
    report: ImportReport,
) -> tuple[list[Listing], list[Quote]]:
    def read_column(column: Column) -> Values:
        return read_numbers(table, column, options, report)

    def convert_prices(values: Values) -> Values:
        return [
            value * factor if value is not None and factor else None
            for value, factor in zip(values, price_factors, strict=True)
        ]

    symbols = [listing.symbol for listing in listings]
    stated_currencies = read_currencies(table, symbols)
    currencies = [
        currency or get_exchange(symbol).currency
        for symbol, currency in zip(symbols, stated_currencies, strict=True)
    ]
    price_factors = read_price_factors(table, currencies, report)
    prices, volumes = read_column(Column.PRICE), read_volumes(table, options, report)
    caps, average_volumes = read_caps_and_average_volumes(table, prices, volumes, options, report)
    caps = convert_market_caps(table, caps, currencies, units_per_usd)
    highs = convert_prices(read_range_bounds(table, Column.HIGH_52, prices, options, report))
    lows = convert_prices(read_range_bounds(table, Column.LOW_52, prices, options, report))
    yields = read_dividend_yields(table, options, report)
    pe, forward_pe, ps, pb, eps, betas = map(
        read_column, (Column.PE, Column.FORWARD_PE, Column.PS, Column.PB, Column.EPS, Column.BETA)
    )
    # London files give EPS in pence or in pounds without saying which.
    eps = [
        value if factor and currency != PENCE else None
        for value, factor, currency in zip(eps, price_factors, currencies, strict=True)
    ]
    ratios_by_field = {"eps_ttm": pe, "eps_ntm": forward_pe, "dividend_per_share": yields}
    cleared_fields = _list_cleared_fields(ratios_by_field, len(listings))
    listings = [
        replace(
            listing,
            currency=stated_currencies[index],
            market_cap=caps[index],
            eps_ttm=None if pe[index] else eps[index],
            pe=pe[index],
            pe_ntm=forward_pe[index],
            ps=ps[index],
            pb=pb[index],
            dividend_yield_pct=yields[index],
            beta=betas[index],
            high52=highs[index],
            low52=lows[index],
            avg_volume30=average_volumes[index],
            cleared_fields=cleared_fields[index],
        )
        for index, listing in enumerate(listings)
    ]
    changes = read_changes(table, prices, options, report)
    return listings, build_quotes(symbols, convert_prices(prices), volumes, changes, times)


def _list_cleared_fields(
    ratios_by_field: dict[str, Values], row_count: int
) -> list[frozenset[str]]:
    """Screeners leave the P/E of a loss empty, and the yield of a canceled dividend."""
    filled_columns = {field: ratios for field, ratios in ratios_by_field.items() if any(ratios)}
    return [
        frozenset(field for field, ratios in filled_columns.items() if ratios[index] is None)
        for index in range(row_count)
    ]
