import numpy as np

from feed.noise import Floats
from tickertile.domain.exchanges import Exchange

_WHOLE_UNIT_CURRENCIES = {"GBp", "JPY", "KRW", "TWD"}


def round_prices(prices: Floats, exchange: Exchange) -> Floats:
    """Round to the precision at which `exchange` quotes prices of that size."""
    if exchange.currency in _WHOLE_UNIT_CURRENCIES:
        return np.where(prices < 1000, prices.round(1), prices.round())
    return np.where(prices < 1, np.maximum(prices.round(4), 0.0001), prices.round(2))
