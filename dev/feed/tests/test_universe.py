import json
import re
from collections import Counter
from pathlib import Path

from feed.security import Security
from feed.universe import build_universe
from tickertile.domain.sectors import find_sector
from tickertile.domain.symbols import normalize_symbol

INDUSTRY_NAMES_PATH = Path(__file__).parents[3] / "packages/mobile/i18n/locales/en/industries.json"


def test_every_market_has_its_real_size(universe: list[Security]) -> None:
    assert Counter(market_id for row in universe for market_id in row.market_ids) == {
        "sp500": 503,
        "nasdaq100": 102,
        "dow30": 30,
        "russell2000": 1996,
        "us-all": 5999,
        "etf-popular": 168,
        "etf-all": 2998,
        "hang-seng": 88,
        "csi300": 300,
        "nikkei225": 225,
        "kospi200": 200,
        "taiwan50": 50,
        "euro-stoxx50": 50,
        "ftse100": 100,
        "global": 300,
    }


def test_symbols_are_unique_in_their_normalized_form(universe: list[Security]) -> None:
    symbols = [row.symbol for row in universe]

    assert sorted({normalize_symbol(symbol) for symbol in symbols}) == sorted(symbols)


def test_the_server_knows_every_sector(universe: list[Security]) -> None:
    sectors = {row.sector for row in universe}

    assert {find_sector(sector) for sector in sectors} == sectors


def test_the_app_translates_every_industry(universe: list[Security]) -> None:
    keys = {re.sub("[^a-z0-9]+", "-", row.industry.lower()) for row in universe}

    assert keys - json.loads(INDUSTRY_NAMES_PATH.read_text(encoding="utf-8")).keys() == set()


def test_every_east_asian_stock_has_a_local_name(universe: list[Security]) -> None:
    stocks = [row for row in universe if row.exchange.local_language]

    assert [stock.symbol for stock in stocks if not stock.local_name] == []


def test_a_restart_builds_the_same_securities(universe: list[Security]) -> None:
    assert list(map(vars, build_universe())) == list(map(vars, universe))
