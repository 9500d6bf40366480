from pathlib import Path
from typing import Annotated

import typer

from tickertile.cli.context import open_database
from tickertile.history.bundle import BUNDLE_PATH, write_bundle
from tickertile.history.figures import compute_condensed_history
from tickertile.services.history import load_series

history_app = typer.Typer(help="Work with the market history.", no_args_is_help=True)


@history_app.command("bundle")
def bundle_history(
    output: Annotated[
        Path,
        typer.Option(
            dir_okay=False, show_default=False, help="Write here instead of the bundled file."
        ),
    ] = BUNDLE_PATH,
) -> None:
    """Write the history that ships with the app and the server, from the stored series."""
    with open_database() as database, database.begin_snapshot() as session:
        history = compute_condensed_history(load_series(session))
    write_bundle(history, output)
    typer.echo(
        f"Wrote {len(history.years)} years, {len(history.bear_markets)} bear markets and "
        f"{len(history.drawdowns)} falls through {history.closes.dates[-1]} to {output}"
    )
