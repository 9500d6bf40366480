"""Run from dev/: `../packages/server/.venv/bin/python -m feed`."""

from typing import Annotated

import typer
import uvicorn

from feed.app import create_feed_app
from feed.simulation import Simulation
from feed.universe import build_universe
from tickertile.domain.markets import MarketId


def serve_feed(
    port: int = 8100,
    market: Annotated[
        list[MarketId] | None, typer.Option(help="Serve only this market. Repeatable.")
    ] = None,
) -> None:
    """Serve the stand-in feed on the loopback interface."""
    app = create_feed_app(Simulation(build_universe(), market or MarketId))
    # Without a shutdown timeout, a request held by the "hang" fault would block the exit.
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(serve_feed)
