import asyncio
import resource
from itertools import count

import httpx
import orjson
import pytest
from websockets.asyncio.client import connect

from tests.reliability.stack import TIMEOUT_SECONDS, Api, Stack

POLLING_CLIENT_COUNT = 1000
SOCKET_COUNT = 500
POLL_INTERVAL_SECONDS = 5
POLL_COUNT = 6


async def poll_prices(api: Api, client_index: int) -> list[set[float]]:
    """Return the distinct prices in each response. One client in ten polls the snapshots."""
    responses = []
    await asyncio.sleep(POLL_INTERVAL_SECONDS * client_index / POLLING_CLIENT_COUNT)
    # No TLS is involved, and loading the root certificates a thousand times would take a minute.
    async with httpx.AsyncClient(base_url=api.client.base_url, timeout=10, verify=False) as client:
        for _ in range(POLL_COUNT):
            resource_name = "returns" if client_index % 10 else "snapshots"
            response = await client.get(f"/markets/sp500/{resource_name}")
            body = orjson.loads(response.raise_for_status().content)
            responses.append(
                set(body["prices"] if client_index % 10 else (row["price"] for row in body))
            )
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return responses


async def count_events(api: Api, is_finished: asyncio.Event) -> int:
    event_count = 0
    async with connect(api.events_url, open_timeout=TIMEOUT_SECONDS) as socket:
        while not is_finished.is_set():
            await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS)
            event_count += 1
    return event_count


async def move_prices(stack: Stack) -> None:
    for price in count(101):
        stack.feed.set_price(price)
        await asyncio.sleep(0.5)


async def run_clients(stack: Stack, api: Api) -> tuple[list[set[float]], list[int]]:
    is_finished = asyncio.Event()
    mover = asyncio.create_task(move_prices(stack))
    sockets = asyncio.gather(*(count_events(api, is_finished) for _ in range(SOCKET_COUNT)))
    polls = await asyncio.gather(
        *(poll_prices(api, index) for index in range(POLLING_CLIENT_COUNT))
    )
    is_finished.set()
    event_counts = await sockets
    mover.cancel()
    return [prices for responses in polls for prices in responses], event_counts


@pytest.mark.slow
def test_no_response_fails_or_mixes_versions_under_load_during_ingestion(stack: Stack) -> None:
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (4 * POLLING_CLIENT_COUNT, hard_limit))
    stack.feed.set_members(500)
    stack.start_worker()
    api = stack.start_api()
    api.wait_for_price(100)

    responses, event_counts = asyncio.run(run_clients(stack, api))

    assert len(responses) == POLLING_CLIENT_COUNT * POLL_COUNT
    assert {len(prices) for prices in responses} == {1}
    assert len(set().union(*responses)) > 5
    assert min(event_counts) > 5
