"""The HTTP client of the feed contract."""

import asyncio
from collections.abc import Mapping, Sequence
from datetime import date
from typing import TypeVar

import httpx
from pydantic import ValidationError

from tickertile.config import Settings
from tickertile.domain.markets import MarketId
from tickertile.errors import FeedError
from tickertile.feed import contract

MAX_RESPONSE_BYTES = 100_000_000
# A chart request waits for this one, and the app gives up after ten seconds.
INTRADAY_TIMEOUT_SECONDS = 3

Document = TypeVar("Document", bound=contract.FeedDocument)


class Feed:
    """Each method blocks, and raises `FeedError` on any failure."""

    def __init__(
        self,
        base_url: str,
        timeout_seconds: float,
        token: str | None = None,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._base_url = base_url
        self._timeout_seconds = timeout_seconds
        self._headers = {"Authorization": f"Bearer {token}"} if token else {}
        self._transport = transport
        self._ssl_context = httpx.create_ssl_context()

    def fetch_markets(self) -> contract.MarketsDocument:
        return self._fetch(contract.MarketsDocument, "markets", {})

    def fetch_listings(self, market_id: MarketId) -> contract.ListingsDocument:
        return self._fetch(contract.ListingsDocument, "listings", {"market": market_id})

    def fetch_quotes(self, cursor: str | None) -> contract.QuotesDocument:
        return self._fetch(contract.QuotesDocument, "quotes", {"cursor": cursor} if cursor else {})

    def fetch_splits(self, since: date) -> contract.SplitsDocument:
        return self._fetch(contract.SplitsDocument, "splits", {"since": since.isoformat()})

    def fetch_exchange_rates(self) -> contract.ExchangeRatesDocument:
        return self._fetch(contract.ExchangeRatesDocument, "exchange-rates", {})

    def fetch_closes(self, symbols: Sequence[str], since: date) -> contract.ClosesDocument:
        parameters = {"symbols": ",".join(symbols), "since": since.isoformat()}
        return self._fetch(contract.ClosesDocument, "closes", parameters)

    def fetch_intraday(self, symbols: Sequence[str], day_count: int) -> contract.IntradayDocument:
        parameters = {"symbols": ",".join(symbols), "days": str(day_count)}
        timeout_seconds = min(self._timeout_seconds, INTRADAY_TIMEOUT_SECONDS)
        return self._fetch(contract.IntradayDocument, "intraday", parameters, timeout_seconds)

    def _fetch(
        self,
        document_type: type[Document],
        path: str,
        parameters: Mapping[str, str],
        timeout_seconds: float | None = None,
    ) -> Document:
        # httpx limits each read, which a trickling response never exceeds, so limit the total.
        timeout_seconds = timeout_seconds or self._timeout_seconds
        try:
            body = asyncio.run(asyncio.wait_for(self._download(path, parameters), timeout_seconds))
            return document_type.model_validate_json(body)
        except TimeoutError as error:
            raise FeedError(f"GET /{path} took over {timeout_seconds:g} s") from error
        except httpx.HTTPError as error:
            # The exception's text can contain the URL, and with it credentials.
            raise FeedError(f"GET /{path} failed with {type(error).__name__}") from error
        except ValidationError as error:
            first_error = error.errors()[0]
            location = ".".join(map(str, first_error["loc"])) or "body"
            raise FeedError(
                f"GET /{path} is malformed: {location}: {first_error['msg']}"
            ) from error

    async def _download(self, path: str, parameters: Mapping[str, str]) -> bytearray:
        client = httpx.AsyncClient(
            base_url=self._base_url,
            headers=self._headers,
            timeout=None,
            verify=self._ssl_context,
            transport=self._transport,
        )
        async with client, client.stream("GET", path, params=parameters) as response:
            if response.status_code != httpx.codes.OK:
                raise FeedError(f"GET /{path} returned status {response.status_code}")
            body = bytearray()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_RESPONSE_BYTES:
                    raise FeedError(f"GET /{path} returned over {MAX_RESPONSE_BYTES} bytes")
            return body


def create_feed(settings: Settings) -> Feed | None:
    if settings.feed_url is None:
        return None
    token = settings.feed_token.get_secret_value() if settings.feed_token else None
    return Feed(str(settings.feed_url), settings.feed_timeout_seconds, token)
