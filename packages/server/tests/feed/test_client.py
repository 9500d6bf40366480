import asyncio
from collections.abc import AsyncIterator

import httpx
import pytest

from tickertile.errors import FeedError
from tickertile.feed.client import Feed


def create_streaming_feed(chunk: bytes, timeout_seconds: float) -> Feed:
    async def repeat_chunk() -> AsyncIterator[bytes]:
        while True:
            yield chunk
            await asyncio.sleep(0.001)

    transport = httpx.MockTransport(lambda _: httpx.Response(200, content=repeat_chunk()))
    return Feed("http://feed.test", timeout_seconds, transport=transport)


def test_trickling_response_times_out() -> None:
    with pytest.raises(FeedError, match="took over"):
        create_streaming_feed(b" ", timeout_seconds=0.05).fetch_markets()


def test_oversized_response_is_cut_off() -> None:
    with pytest.raises(FeedError, match="bytes"):
        create_streaming_feed(b" " * 10_000_000, timeout_seconds=60).fetch_markets()


def test_request_keeps_the_base_path_and_carries_the_token() -> None:
    def echo_request(request: httpx.Request) -> httpx.Response:
        echoed = [request.url.path, request.headers["Authorization"]]
        return httpx.Response(200, json={"isSimulated": False, "marketIds": echoed})

    feed = Feed("http://feed.test/v1", 30, "secret", httpx.MockTransport(echo_request))

    assert feed.fetch_markets().market_ids == ["/v1/markets", "Bearer secret"]
