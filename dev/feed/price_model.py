"""Prices as a pure function of time, so that a restart or a repeated request changes nothing."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from feed.catalog import CATALOG_DATE, FUND_CATEGORIES, INDEX_LEVELS
from feed.noise import TRADING_DAYS_PER_YEAR, Floats, compute_paths, create_seeds, draw_values
from feed.security import Security
from feed.sessions import get_close_times
from tickertile.domain.markets import MarketId

_CATALOG_TIME = get_close_times([CATALOG_DATE])[0]
# Annual volatilities of the factors that stocks share.
_WORLD_VOLATILITY = 0.06
_REGION_VOLATILITY = 0.08
_SECTOR_VOLATILITY = 0.11
_INDUSTRY_VOLATILITY = 0.09
# Past growth, extrapolated, would let one company outgrow its market within a few years.
_FUTURE_STOCK_GROWTH = 0.06
_BENCHMARK_VOLATILITY = 0.2
_VOLUME_STREAM = 0


class PriceModel:
    """Each method takes model times and returns one row per security and one column per time."""

    def __init__(self, securities: Sequence[Security]) -> None:
        self._benchmarks: dict[str, list[Security]] = defaultdict(list)
        for security in securities:
            for market_id in security.market_ids:
                self._benchmarks[market_id].append(security)
            if MarketId.SP500 in security.market_ids:
                self._benchmarks[security.sector].append(security)

    def compute_prices(self, securities: Sequence[Security], times: Floats) -> Floats:
        log_returns = np.zeros((len(securities), len(times)))
        indexes_by_benchmark: dict[str | None, list[int]] = defaultdict(list)
        for index, security in enumerate(securities):
            indexes_by_benchmark[security.benchmark].append(index)
        for benchmark, indexes in indexes_by_benchmark.items():
            group = [securities[index] for index in indexes]
            log_returns[indexes] = (
                _compute_fund_returns(group, self._compute_growth(benchmark, times), times)
                if benchmark
                else _compute_stock_returns(group, times)
            )
        return _to_column([security.price for security in securities]) * np.exp(log_returns)

    def compute_index_levels(self, market_id: MarketId, times: Floats) -> Floats:
        return INDEX_LEVELS[market_id] * self._compute_growth(market_id, times)

    def _compute_growth(self, benchmark: str, times: Floats) -> Floats:
        """Return the total cap of a benchmark's members, relative to the catalog's date."""
        members = self._benchmarks[benchmark]
        caps = [member.market_cap for member in members]
        return np.average(np.exp(_compute_stock_returns(members, times)), axis=0, weights=caps)


def compute_relative_volumes(securities: Sequence[Security], close_time: float) -> Floats:
    """Return each security's volume of one whole session, relative to its average."""
    seeds = create_seeds(security.symbol for security in securities)
    return np.exp(0.35 * draw_values(seeds, np.array([close_time]), _VOLUME_STREAM)[:, 0] - 0.06)


def _compute_stock_returns(stocks: Sequence[Security], times: Floats) -> Floats:
    """Return log returns since the catalog's date: shared factors, own moves and growth."""
    regions = [stock.exchange.currency for stock in stocks]
    sectors = [f"{stock.exchange.currency} {stock.sector}" for stock in stocks]
    market = _WORLD_VOLATILITY * _compute_factors(["world"], times)
    market = market + _REGION_VOLATILITY * _compute_factors(regions, times)
    years = (times - _CATALOG_TIME) / TRADING_DAYS_PER_YEAR
    past_years = np.minimum(years, 0)
    # Growth slows as a company matures: today it is half its mean of the past ten years.
    growth_years = past_years * (0.5 - past_years / 20)
    log_returns: Floats = (
        _to_column([stock.beta for stock in stocks]) * market
        + _SECTOR_VOLATILITY * _compute_factors(sectors, times)
        + _INDUSTRY_VOLATILITY * _compute_factors([stock.industry for stock in stocks], times)
        + _compute_own_moves(stocks, times)
        + _get_log_growth(stocks) * growth_years
        + _FUTURE_STOCK_GROWTH * np.maximum(years, 0)
    )
    return log_returns


def _compute_fund_returns(
    funds: Sequence[Security], benchmark_growth: Floats, times: Floats
) -> Floats:
    """Return log returns since the catalog's date: the benchmark's, and a tracking difference."""
    categories = [fund.industry for fund in funds]
    volatilities = [FUND_CATEGORIES[category].volatility_pct / 100 for category in categories]
    years = (times - _CATALOG_TIME) / TRADING_DAYS_PER_YEAR
    betas = _to_column([fund.beta for fund in funds])
    # A leveraged or inverse fund rebalances daily, which costs it this much a year.
    volatility_drag = (betas**2 - betas) * _BENCHMARK_VOLATILITY**2 / 2
    log_returns: Floats = (
        betas * np.log(benchmark_growth)
        + _to_column(volatilities) * _compute_factors(categories, times)
        + _compute_own_moves(funds, times)
        + (_get_log_growth(funds) - volatility_drag) * years
    )
    return log_returns


def _compute_own_moves(securities: Sequence[Security], times: Floats) -> Floats:
    volatilities = _to_column([security.annual_volatility for security in securities])
    return volatilities * _compute_factors([security.short_name for security in securities], times)


def _compute_factors(names: Sequence[str], times: Floats) -> Floats:
    """Return one path per name, which is 0 on the catalog's date."""
    paths = compute_paths(create_seeds(names), np.append(times, _CATALOG_TIME))
    return paths[:, :-1] - paths[:, -1:]


def _get_log_growth(securities: Sequence[Security]) -> Floats:
    return np.log1p(_to_column([security.annual_growth for security in securities]))


def _to_column(values: Sequence[float]) -> Floats:
    return np.array(values, dtype=np.float64)[:, None]
