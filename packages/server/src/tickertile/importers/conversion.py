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
    """Return each row's stated trading currency. London shares are stored in pence."""
    return [
        PENCE if currency == _POUNDS and get_exchange(symbol).currency == PENCE else currency
        for symbol, currency in zip(symbols, _parse_currency_column(table), strict=True)
    ]


def get_price_factor(stated_currency: str, trading_currency: str) -> float | None:
    """Return the factor from one currency to the other, or None if it needs an exchange rate."""
    if stated_currency == trading_currency:
        return 1
    return _PENCE_PER_POUND if (stated_currency, trading_currency) == (_POUNDS, PENCE) else None


def read_price_factors(table: Table, currencies: list[str], report: ImportReport) -> Values:
    """Return the factor from each row's prices to `currencies`, or None for a foreign price."""
    header = table.headers.get(Column.PRICE)
    factors: Values = []
    for row_index, row_currency in enumerate(_parse_currency_column(table)):
        currency = currencies[row_index]
        stated_currency = (header and header.currency) or row_currency or currency
        factors.append(get_price_factor(stated_currency, currency))
        if factors[-1] is None:
            cell = table.describe_cell(Column.PRICE, row_index)
            report.add_warning(f"{cell} is left out, because the security trades in {currency}.")
    return factors


def convert_market_caps(
    table: Table, caps: Values, currencies: list[str], units_per_usd: Mapping[str, float]
) -> Values:
    """Convert caps whose header names one currency for all rows, as `Market Cap (USD)` does."""
    header = table.headers.get(Column.MARKET_CAP)
    if header is None or header.currency is None:
        return caps
    rates = {**units_per_usd, "USD": 1.0}
    source = get_major_currency(header.currency)
    converted_caps: Values = []
    for row_index, (cap, currency) in enumerate(zip(caps, currencies, strict=True)):
        target = get_major_currency(currency)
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


def _parse_currency_column(table: Table) -> list[str | None]:
    return [parse_currency(text or "") for text in table.read_texts(Column.CURRENCY)]
