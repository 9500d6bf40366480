"""The commands that prepare and run the server."""

import json
import logging
import signal
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr

from tickertile.app import create_app
from tickertile.cli.context import load_settings, open_database
from tickertile.config import Settings
from tickertile.database import create_database
from tickertile.feed.client import create_feed
from tickertile.garbage_collection import configure_garbage_collection
from tickertile.migrations import upgrade_database
from tickertile.push.gorush import create_gorush_sender
from tickertile.push.sender import PushSender

MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 5
# Longer than a proxy keeps an idle connection, so that it never reuses one that is being closed.
KEEP_ALIVE_SECONDS = 130

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables of the database at DATABASE_URL."""
    with open_database() as database:
        upgrade_database(database)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    load_settings()
    uvicorn.run(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("worker")
def run_worker() -> None:
    """Poll the feed, keep the trading calendars current and send notifications."""
    start_worker(_create_push_sender(load_settings()))


def start_worker(push_sender: PushSender | None) -> None:
    """Run the worker until the process is ended."""
    # Imported here because it loads pandas, which would slow the start of every other command.
    from tickertile.worker import create_worker

    _configure_logging()
    configure_garbage_collection()
    settings = load_settings()
    # Every job is transactional, so Ctrl-C can end the process at once, as SIGTERM does.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    with open_database() as database:
        create_worker(settings, database, create_feed(settings), push_sender).start()


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document, with all optional endpoints. It needs no database."""
    settings = Settings(database_url="postgresql://", operator_token=SecretStr("unused"))
    api = create_app(settings, create_database(settings.database_url), feed=None)
    typer.echo(json.dumps(api.openapi(), indent=2))


def create_production_app() -> FastAPI:
    _configure_logging()
    configure_garbage_collection()
    settings = load_settings()
    return create_app(settings, create_database(settings.database_url), create_feed(settings))


def _create_push_sender(settings: Settings) -> PushSender | None:
    if settings.push_gateway_url is None:
        return None
    token = settings.push_gateway_token.get_secret_value() if settings.push_gateway_token else None
    return create_gorush_sender(str(settings.push_gateway_url), token, settings.push_ios_topic)


def _configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("tickertile").setLevel(logging.INFO)
    # It warns whenever a job is still running at its next interval, which long jobs are meant to.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
