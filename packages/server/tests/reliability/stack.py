"""Real server processes on the loopback interface, and a feed that a test controls."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import ExitStack, suppress
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from threading import Event, Thread
from typing import Any
from uuid import uuid4

import httpx

from tests.fake_feed import FakeFeedServer, make_feed_quote
from tickertile.clock import get_current_time

COMMAND_PATH = Path(sys.executable).with_name("tickertile")
TIMEOUT_SECONDS = 90


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.ConnectError):
            if condition():
                return
        time.sleep(0.1)
    raise TimeoutError(f"Timed out waiting until {description}")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class HttpFeed(FakeFeedServer):
    """A market whose members all have one price, so a mix of two versions is visible."""

    def __init__(self) -> None:
        super().__init__()
        self.is_responsive = Event()
        self.is_responsive.set()
        self.replies["/closes"] = {"adjustedThrough": None, "series": []}
        self.set_members(3)

    def set_members(self, member_count: int) -> None:
        self.symbols = [f"S{index}" for index in range(member_count)]
        listings = [{"symbol": symbol, "name": symbol} for symbol in self.symbols]
        self.replies["/listings"] = {"listings": listings}
        self.set_price(100)

    def set_price(self, price: float) -> None:
        now = get_current_time().isoformat()
        quotes = [
            make_feed_quote(symbol, price, asOf=now, previousClose=100) for symbol in self.symbols
        ]
        self.replies["/quotes"] = {"cursor": now, "quotes": quotes}

    def create_server(self) -> ThreadingHTTPServer:
        feed = self

        class Handler(BaseHTTPRequestHandler):
            def do_GET(self) -> None:
                feed.is_responsive.wait(TIMEOUT_SECONDS)
                response = feed.handle_request(httpx.Request("GET", f"http://feed.test{self.path}"))
                with suppress(ConnectionError):
                    self.send_response_only(response.status_code)
                    self.end_headers()
                    self.wfile.write(response.content)

        return ThreadingHTTPServer(("127.0.0.1", 0), Handler)


class Api:
    """One API process, as an install with one price alert sees it."""

    def __init__(self, client: httpx.Client, process: subprocess.Popen[bytes]) -> None:
        self.client = client
        self.process = process
        self.events_url = str(client.base_url.copy_with(scheme="ws", path="/events"))

    def get_json(self, path: str) -> Any:
        return self.client.get(path).raise_for_status().json()

    def get_prices(self) -> set[float | None]:
        return set(self.get_json("/markets/sp500/returns")["prices"])

    def wait_for_price(self, price: float) -> None:
        wait_until(lambda: self.client.get("/markets").is_success, "the API has data")
        wait_until(lambda: self.get_prices() == {price}, f"the price is {price}")

    def save_alert(self, target: float) -> None:
        device = {
            "installId": self.client.headers["X-Install-Id"],
            "pushToken": None,
            "timeZone": "UTC",
            "entitlementExpiresAt": (get_current_time() + timedelta(days=1)).isoformat(),
        }
        self.client.post("/devices", json=device).raise_for_status()
        alert = {"symbol": "S0", "direction": "above", "target": target}
        self.client.put(f"/alerts/{uuid4()}", json=alert).raise_for_status()


class Stack:
    """Starts processes on one database and one feed. `cleanup` ends them."""

    def __init__(self, database_url: str, cleanup: ExitStack) -> None:
        self.feed = HttpFeed()
        self.install_id = str(uuid4())
        self._cleanup = cleanup
        server = cleanup.enter_context(self.feed.create_server())
        Thread(target=server.serve_forever, args=(0.05,)).start()
        cleanup.callback(server.shutdown)
        cleanup.callback(self.feed.is_responsive.set)
        self.environment = os.environ | {
            "DATABASE_URL": database_url,
            "FEED_URL": f"http://127.0.0.1:{server.server_port}",
            "FEED_POLL_SECONDS": "0.3",
        }

    def start_worker(self) -> subprocess.Popen[bytes]:
        return self._start_process("worker")

    def start_api(self) -> Api:
        port = find_free_port()
        process = self._start_process("serve", "--port", str(port))
        client = httpx.Client(
            base_url=f"http://127.0.0.1:{port}",
            headers={"X-Install-Id": self.install_id},
            timeout=TIMEOUT_SECONDS,
        )
        self._cleanup.enter_context(client)
        wait_until(lambda: client.get("/health"), "the API answers")
        return Api(client, process)

    def _start_process(self, *arguments: str) -> subprocess.Popen[bytes]:
        process = subprocess.Popen([COMMAND_PATH, *arguments], env=self.environment)
        self._cleanup.enter_context(process)
        self._cleanup.callback(process.kill)
        return process
