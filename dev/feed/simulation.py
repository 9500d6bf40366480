"""The markets that one feed serves."""

from collections.abc import Iterable, Sequence

from feed.catalog import INDEX_LEVELS
from feed.price_model import PriceModel
from feed.security import Security
from tickertile.domain.markets import MarketId, get_index_symbol


class Simulation:
    def __init__(self, universe: Sequence[Security], market_ids: Iterable[MarketId]) -> None:
        # The model sees every security, so prices do not depend on which markets are served.
        self.model = PriceModel(universe)
        self.members = {
            market_id: [security for security in universe if market_id in security.market_ids]
            for market_id in market_ids
        }
        self.securities = {
            security.symbol: security for members in self.members.values() for security in members
        }
        self.index_market_ids = {
            get_index_symbol(market_id): market_id
            for market_id in self.members
            if market_id in INDEX_LEVELS
        }

    def find_securities(self, symbols: Iterable[str]) -> list[Security]:
        return [self.securities[symbol] for symbol in symbols if symbol in self.securities]
