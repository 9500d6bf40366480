"""Turns catalog rows into securities, drawing what the catalog omits from each symbol's seed."""

import math
from datetime import timedelta
from random import Random

from feed.catalog import (
    CATALOG_DATE,
    FUND_CATEGORIES,
    FUNDS,
    INDUSTRIES,
    PROFILES,
    STOCKS,
    UNITS_PER_USD,
    FundRow,
    IndustryRow,
    ProfileRow,
    StockRow,
)
from feed.long_tail import generate_long_tail
from feed.security import Fundamentals, Security
from tickertile.domain.currencies import get_major_currency, to_major_unit
from tickertile.domain.exchanges import US_EXCHANGE, get_exchange
from tickertile.domain.markets import MarketId

_BILLION = 1e9
_RECENT_LISTING_PROBABILITY = 0.3


def build_universe() -> list[Security]:
    invented_stocks, invented_funds = generate_long_tail()
    return [
        *(_build_stock(row, is_invented=False) for row in STOCKS),
        *(_build_stock(row, is_invented=True) for row in invented_stocks),
        *(_build_fund(row, {MarketId.ETF_ALL, MarketId.ETF_POPULAR}) for row in FUNDS),
        *(_build_fund(row, {MarketId.ETF_ALL}) for row in invented_funds),
    ]


def _build_stock(row: StockRow, is_invented: bool) -> Security:
    random = Random(row.symbol)
    industry = INDUSTRIES[row.industry]
    exchange = get_exchange(row.symbol)
    # 0 at a cap of one billion dollars, 3 at one trillion.
    size = math.log10(row.cap_billions / UNITS_PER_USD[get_major_currency(exchange.currency)])
    profile = PROFILES.get(row.symbol) or _draw_profile(random, row, industry, size, is_invented)
    price = to_major_unit(row.price, exchange.currency)
    beta = round(industry.beta * random.lognormvariate(0, 0.15), 2)
    return Security(
        symbol=row.symbol,
        name=row.name,
        local_name=row.local_name,
        exchange=exchange,
        exchange_name=row.exchange,
        sector=industry.sector,
        industry=industry.name,
        market_ids=frozenset(row.markets + [MarketId.US_ALL] * (exchange is US_EXCHANGE)),
        market_cap=row.cap_billions * _BILLION,
        price=row.price,
        fundamentals=_draw_fundamentals(random, price, profile, industry),
        beta=beta,
        annual_volatility=0.34 * 0.78**size * (0.5 + 0.5 * beta),
        annual_growth=profile.annual_growth_pct / 100,
        daily_turnover=0.009 * beta * 0.8**size * random.lognormvariate(0, 0.4),
        listed_on=profile.listed_on,
    )


def _draw_profile(
    random: Random, row: StockRow, industry: IndustryRow, size: float, is_invented: bool
) -> ProfileRow:
    """The smaller a company, the more often it loses money, pays nothing and has shrunk."""
    loss_probability = (1.2 - size) * (0.55 if industry.name == "Biotechnology" else 0.19)
    has_loss = random.random() < loss_probability
    pays_dividend = not has_loss and random.random() < 0.55 + 0.35 * size
    pe = industry.pe * random.lognormvariate(0, 0.22)
    dividend_yield_pct = industry.dividend_yield_pct * random.lognormvariate(0, 0.3)
    is_recent = is_invented and random.random() < _RECENT_LISTING_PROBABILITY
    return ProfileRow(
        symbol=row.symbol,
        pe=-pe if has_loss else pe,
        dividend_yield_pct=dividend_yield_pct if pays_dividend else 0,
        annual_growth_pct=random.gauss(6 + 1.5 * size - 6 * has_loss, 4),
        listed_on=CATALOG_DATE - _draw_age(random) if is_recent else None,
    )


def _draw_age(random: Random) -> timedelta:
    return timedelta(days=random.randint(20, 3000))


def _draw_fundamentals(
    random: Random, price: float, profile: ProfileRow, industry: IndustryRow
) -> Fundamentals:
    eps = price / profile.pe
    # Sales and book value follow the earnings that a typical company would have at this price.
    typical_eps = price / math.sqrt(industry.pe * min(abs(profile.pe), 150))
    net_margin = industry.net_margin_pct / 100 * random.lognormvariate(0, 0.25)
    return_on_equity = 0.032 * math.sqrt(industry.pe) * random.lognormvariate(0, 0.35)
    return Fundamentals(
        eps_ttm=eps,
        eps_ntm=eps + abs(eps) * random.uniform(0.02, 0.3),
        sales_per_share=price / profile.ps if profile.ps else typical_eps / net_margin,
        book_value_per_share=price / profile.pb if profile.pb else typical_eps / return_on_equity,
        dividend_per_share=price * profile.dividend_yield_pct / 100,
    )


def _build_fund(row: FundRow, market_ids: set[MarketId]) -> Security:
    random = Random(row.symbol)
    category = FUND_CATEGORIES[row.category]
    is_recent = MarketId.ETF_POPULAR not in market_ids and random.random() < 0.5
    dividend_yield = category.dividend_yield_pct / 100 * random.lognormvariate(0, 0.1)
    return Security(
        symbol=row.symbol,
        name=row.name,
        exchange=US_EXCHANGE,
        exchange_name="NYSE Arca",
        sector=category.sector,
        industry=category.name,
        market_ids=frozenset(market_ids),
        market_cap=row.assets_billions * _BILLION,
        price=row.price,
        fundamentals=Fundamentals(dividend_per_share=row.price * dividend_yield),
        beta=row.beta or category.beta,
        annual_volatility=category.volatility_pct / 100 * 0.3,
        annual_growth=category.annual_growth_pct / 100,
        daily_turnover=0.01 * random.lognormvariate(0, 0.6),
        listed_on=CATALOG_DATE - _draw_age(random) if is_recent else row.listed_on,
        benchmark=row.benchmark or category.benchmark,
    )
