"""Faults that the server must survive, with real processes."""

import json
from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from sqlalchemy import text
from websockets.sync.client import connect

from tests.helpers import connect_to_server
from tests.reliability.stack import TIMEOUT_SECONDS, Api, Stack, wait_until
from tickertile.database import Database


def start_with_alert_at_105(stack: Stack) -> Api:
    api = stack.start_api()
    api.wait_for_price(100)
    api.save_alert(105)
    return api


@contextmanager
def refuse_connections(database: Database) -> Iterator[None]:
    name = database.engine.url.database
    with connect_to_server() as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
            ),
            {"name": name},
        )
        yield
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


def has_blocked_transaction(database: Database) -> bool:
    query = (
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ 'alerts'"
    )
    with database.begin() as session:
        return bool(session.scalar(text(query)))


def test_two_apis_and_two_workers_serve_and_announce_the_same_data(stack: Stack) -> None:
    stack.start_worker()
    stack.start_worker()
    apis = [start_with_alert_at_105(stack), stack.start_api()]

    with connect(apis[1].events_url, open_timeout=TIMEOUT_SECONDS) as socket:
        socket.send("not JSON")
        socket.send(json.dumps({"installId": stack.install_id}))
        socket.ping().wait(TIMEOUT_SECONDS)
        stack.feed.set_price(110)
        events = [json.loads(socket.recv(TIMEOUT_SECONDS)) for _ in range(2)]
    apis[0].wait_for_price(110)

    first, second = (api.client.get("/markets/sp500/snapshots") for api in apis)
    assert (first.content, first.headers["ETag"]) == (second.content, second.headers["ETag"])
    assert {"type": "market", "marketId": "sp500"} in events
    assert {"type": "notification"} in events
    assert len(apis[0].get_json("/notifications")) == 1


def test_maps_and_alerts_outlive_a_database_outage(
    stack: Stack, committed_database: Database
) -> None:
    stack.start_worker()
    api = start_with_alert_at_105(stack)

    with refuse_connections(committed_database):
        stack.feed.set_price(110)
        assert api.client.get("/health").json()["database"] == "down"
        assert api.client.get("/alerts").status_code == 503
        assert len(api.get_json("/markets/sp500/snapshots?frame=5Y")) == 3
        assert api.get_prices() == {100}

    api.wait_for_price(110)
    assert len(api.get_json("/notifications")) == 1


def test_batch_of_a_killed_worker_is_repeated_whole(
    stack: Stack, committed_database: Database
) -> None:
    worker = stack.start_worker()
    api = start_with_alert_at_105(stack)

    with committed_database.begin() as session:
        # Stops the worker after it has written the quotes and before it triggers the alert.
        session.execute(text("SELECT FROM alerts FOR UPDATE"))
        stack.feed.set_price(110)
        wait_until(lambda: has_blocked_transaction(committed_database), "the worker is mid-batch")
        worker.kill()
        worker.wait()
    assert api.get_json("/prices?symbols=S0")[0]["prices"][-1] == 100

    stack.start_worker()

    api.wait_for_price(110)
    assert len(api.get_json("/notifications")) == 1


def test_maps_and_alerts_outlive_a_feed_that_hangs_and_sends_garbage(stack: Stack) -> None:
    stack.environment["FEED_TIMEOUT_SECONDS"] = "2"
    stack.start_worker()
    api = start_with_alert_at_105(stack)

    def wait_for_error(error: str) -> None:
        wait_until(lambda: error in api.client.get("/health").text, f"/health reports {error!r}")

    stack.feed.is_responsive.clear()
    wait_for_error("took over")
    stack.feed.replies["/quotes"] = httpx.Response(200, content=b"\xff\x00garbage")
    stack.feed.is_responsive.set()
    wait_for_error("malformed")
    assert api.get_prices() == {100}

    stack.feed.set_price(110)

    api.wait_for_price(110)
    assert len(api.get_json("/notifications")) == 1
    wait_until(lambda: api.get_json("/health")["status"] == "ok", "/health recovers")
