"""Converts a listing's amounts to the currency in which each security trades."""

from collections.abc import Mapping

from tickertile.domain.currencies import PENCE, get_major_currency
from tickertile.domain.exchanges import get_exchange
from tickertile.importers.columns import Column
from tickertile.importers.currencies import parse_currency
from tickertile.importers.errors import ImportFileError
from tickertile.importers.report import ImportReport
from tickertile.importers.table import Table
from tickertile.importers.units import Values

_POUNDS = "GBP"
_PENCE_PER_POUND = 100


def read_currencies(table: Table, symbols: list[str]) -> list[str | None]:
    """Return each row's stated trading currency. London shares are stored in pence.

    Some London shares do trade in dollars. But when no row of an exchange is in that exchange's
    currency, the vendor has converted the amounts, and the column states no trading currency.
    """
    exchanges = [get_exchange(symbol) for symbol in symbols]
    rows = [
        (exchange, PENCE if (currency, exchange.currency) == (_POUNDS, PENCE) else currency)
        for exchange, currency in zip(exchanges, _parse_currency_column(table), strict=True)
    ]
    unconverted = {exchange for exchange, currency in rows if currency == exchange.currency}
    return [currency if exchange in unconverted else None for exchange, currency in rows]


def get_price_factor(stated_currency: str, trading_currency: str) -> float | None:
    """Return the factor from one currency to the other, or None if it needs an exchange rate."""
    if stated_currency == trading_currency:
        return 1
    return _PENCE_PER_POUND if (stated_currency, trading_currency) == (_POUNDS, PENCE) else None


def read_price_factors(table: Table, currencies: list[str], report: ImportReport) -> Values:
    """Return the factor from each row's prices to `currencies`, or None for a foreign price."""
    factors: Values = []
    for row_index, stated_currency in enumerate(_read_stated_currencies(table, Column.PRICE)):
        currency = currencies[row_index]
        factors.append(get_price_factor(stated_currency or currency, currency))
        if factors[-1] is None and Column.PRICE in table.cells:
            cell = table.describe_cell(Column.PRICE, row_index)
            report.add_warning(f"{cell} is left out, because the security trades in {currency}.")
    return factors


def convert_market_caps(
    table: Table, caps: Values, currencies: list[str], units_per_usd: Mapping[str, float]
) -> Values:
    """Convert the caps that are in another currency than `currencies`."""
    rates = {**units_per_usd, "USD": 1.0}
    converted_caps: Values = []
    for row_index, stated_currency in enumerate(_read_stated_currencies(table, Column.MARKET_CAP)):
        cap, target = caps[row_index], get_major_currency(currencies[row_index])
        source = get_major_currency(stated_currency or target)
        if cap is None or source == target:
            converted_caps.append(cap)
        elif source in rates and target in rates:
            converted_caps.append(cap / rates[source] * rates[target])
        else:
            raise ImportFileError(
                f"{table.describe_cell(Column.MARKET_CAP, row_index)} is in {source}, but the "
                f"security trades in {target}. Store the exchange rate first, with `import rates`."
            )
    return converted_caps


def _read_stated_currencies(table: Table, column: Column) -> list[str | None]:
    """Return the currency of each cell of `column`: its header's, else its row's."""
    header = table.headers.get(column)
    header_currency = header.currency if header else None
    return [header_currency or currency for currency in _parse_currency_column(table)]


def _parse_currency_column(table: Table) -> list[str | None]:
    return [parse_currency(text or "") for text in table.read_texts(Column.CURRENCY)]
