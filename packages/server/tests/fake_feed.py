"""A feed whose documents a test writes by hand, behind the real HTTP client."""

from typing import Any

import httpx

from tests.helpers import NOW
from tickertile.feed.client import Feed


def make_feed_quote(symbol: str, price: object, **fields: object) -> dict[str, object]:
    return {"symbol": symbol, "price": price, "asOf": NOW.isoformat(), **fields}


class FakeFeedServer:
    def __init__(self) -> None:
        self.is_simulated = False
        self.requests: list[httpx.Request] = []
        # A document's fields, a raw response or an exception, by path.
        self.replies: dict[str, dict[str, Any] | httpx.Response | Exception] = {
            "/markets": {"marketIds": ["sp500"]},
            "/listings": {
                "index": make_feed_quote("^SP500", 6060, previousClose=6000),
                "listings": [
                    {
                        "symbol": "BRK-B",
                        "name": "Berkshire Hathaway Inc.",
                        "sector": "Finance",
                        "marketCap": 1e12,
                        "quote": make_feed_quote("BRK-B", 500, previousClose=400),
                    }
                ],
            },
            "/closes": {
                "adjustedThrough": "2026-03-04",
                "series": [{"symbol": "BRK.B", "dates": ["2025-12-31"], "prices": [250]}],
            },
            "/quotes": {"cursor": "first", "quotes": [make_feed_quote("BRK.B", 510)]},
            "/splits": {"splits": []},
            "/exchange-rates": {"unitsPerUsd": {"JPY": 150}},
            "/intraday": {"series": []},
        }

    def create_client(self) -> Feed:
        return Feed("http://feed.test", 30, transport=httpx.MockTransport(self.handle_request))

    def list_queries(self, path: str) -> list[dict[str, str]]:
        return [dict(request.url.params) for request in self.requests if request.url.path == path]

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        reply = self.replies[request.url.path]
        if isinstance(reply, Exception):
            raise reply
        if isinstance(reply, httpx.Response):
            return reply
        return httpx.Response(200, json={"isSimulated": self.is_simulated, **reply})
