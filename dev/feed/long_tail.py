"""Invented small companies and funds, which bring the US markets to their real sizes."""

from itertools import count
from random import Random

from feed.catalog import FUND_CATEGORIES, FUNDS, INDUSTRIES, STOCKS, FundRow, StockRow
from tickertile.domain.markets import MarketId

# The row count, largest cap and smallest cap (billions of dollars), and markets of each tier.
_STOCK_TIERS = (
    (330, 11.0, 3.2, ""),
    (1610, 3.0, 0.12, MarketId.RUSSELL2000),
    (3030, 1.2, 0.006, ""),
)
_FUND_TIER = (2830, 9.0, 0.008)

_PLACE_PREFIXES = """
    Alder Amber Arden Ash Bay Bell Birch Bram Briar Bright Cald Cedar Clear Cobble Crane Dray Dun
    East Elm Ever Fair Fen Fox Glen Gran Green Hale Hart Haw High Holl Iron Kes King Lake Lark
    Lin Long Maple Marl Mill Moor North Oak Pem Pine Quarry Raven Red Ridge Rock Row Sand Silver
    Stan Stone Summer Thorn Tide Upper Vale Wald West Whit Wind Wood Wren Yar
""".split()  # noqa: SIM905
_PLACE_SUFFIXES = """
    bridge brook bury crest dale field ford gate haven hurst land line mark mere mont point port
    ridge shore stone ton vale view water wick wood worth
""".split()  # noqa: SIM905
_COINED_PREFIXES = """
    Acu Ael Alt Ard Aur Av Bel Bre Cal Cer Cor Cyr Del Dyn El Em Ep Ev Fer Gal Gen Hel Id Im Jov
    Kal Kyr Lev Lum Mer Mir Nel Nov Nuv Ob Or Pel Pra Quan Rel Riv Sel Sol Syn Tal Ter Um Val Vel
    Ver Xan Yel Zel Zor
""".split()  # noqa: SIM905
_COINED_SUFFIXES = """
    adyne alis anta aris avo emis enza era esta etra evia exa ica idian igen ion iqa itas ivo
    ogen olix onix ora osys otra ovia umen yra
""".split()  # noqa: SIM905
_COINED_NAME_SECTORS = {"technology", "health-care", "communication"}
_FUND_ISSUER_COUNT = 160
# A symbol without vowels after its initial cannot spell an unwelcome word.
_CONSONANTS = "BCDFGHJKLMNPQRSTVWXYZ"


class _Identifiers:
    """Hands out names and symbols that no other security has."""

    def __init__(self, random: Random) -> None:
        self._random = random
        self._symbols = {row.symbol for row in STOCKS} | {row.symbol for row in FUNDS}
        self._names = {row.name for row in STOCKS} | {row.name for row in FUNDS}

    def create_name(self, stems: list[str], endings: list[str]) -> str:
        while True:
            name = f"{self._random.choice(stems)} {self._random.choice(endings)}"
            if name not in self._names:
                self._names.add(name)
                return name

    def create_symbol(self, name: str) -> str:
        """Abbreviate `name` to four letters; after ten collisions, use any letters."""
        letters = [letter for letter in name[1:].upper() if letter in _CONSONANTS]
        for attempt in count():
            pool = letters if attempt < 10 else list(_CONSONANTS)
            indexes = sorted(self._random.sample(range(len(pool)), 3))
            symbol = name[0] + "".join(pool[index] for index in indexes)
            if symbol not in self._symbols:
                break
        self._symbols.add(symbol)
        return symbol


def generate_long_tail() -> tuple[list[StockRow], list[FundRow]]:
    """Return the same invented stocks and funds on every call."""
    random = Random("long tail")
    identifiers = _Identifiers(random)
    place_names = _combine(_PLACE_PREFIXES, _PLACE_SUFFIXES)
    stocks = _generate_stocks(random, identifiers, place_names)
    issuers = random.sample(place_names, _FUND_ISSUER_COUNT)
    return stocks, _generate_funds(random, identifiers, issuers)


def _generate_stocks(
    random: Random, identifiers: _Identifiers, place_names: list[str]
) -> list[StockRow]:
    coined_names = _combine(_COINED_PREFIXES, _COINED_SUFFIXES)
    industries = list(INDUSTRIES.values())
    weights = [industry.long_tail_weight for industry in industries]
    rows = []
    for row_count, largest_cap, smallest_cap, markets in _STOCK_TIERS:
        for industry in random.choices(industries, weights, k=row_count):
            stems = coined_names if industry.sector in _COINED_NAME_SECTORS else place_names
            name = identifiers.create_name(stems, industry.name_endings)
            cap = _draw_size(random, largest_cap, smallest_cap)
            fields = {
                "symbol": identifiers.create_symbol(name),
                "name": name,
                "industry": industry.name,
                "exchange": random.choice(("Nasdaq", "Nasdaq", "NYSE")),
                "cap_billions": cap,
                "price": 20 * cap**0.5 * random.lognormvariate(0, 0.55),
                "markets": markets,
            }
            rows.append(StockRow.model_validate(fields))
    return rows


def _generate_funds(random: Random, identifiers: _Identifiers, issuers: list[str]) -> list[FundRow]:
    row_count, largest_assets, smallest_assets = _FUND_TIER
    categories = list(FUND_CATEGORIES.values())
    weights = [category.long_tail_weight for category in categories]
    rows = []
    for category in random.choices(categories, weights, k=row_count):
        name = identifiers.create_name(issuers, category.name_endings)
        rows.append(
            FundRow(
                symbol=identifiers.create_symbol(name),
                name=name,
                category=category.name,
                assets_billions=_draw_size(random, largest_assets, smallest_assets),
                price=random.lognormvariate(3.6, 0.45),
            )
        )
    return rows


def _combine(prefixes: list[str], suffixes: list[str]) -> list[str]:
    return [
        prefix + suffix for prefix in prefixes for suffix in suffixes if prefix.lower() != suffix
    ]


def _draw_size(random: Random, largest: float, smallest: float) -> float:
    """Draw from a log-uniform distribution, so that small sizes are the most common."""
    return float(smallest * (largest / smallest) ** random.random())
