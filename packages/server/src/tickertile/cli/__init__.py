"""The `tickertile` command."""

import typer

from tickertile.cli import history, imports, processes
from tickertile.cli.group import ErrorReportingGroup

app = typer.Typer(
    cls=ErrorReportingGroup,
    help="The Tickertile server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(processes.app)
app.add_typer(imports.import_app, name="import")
app.add_typer(history.history_app, name="history")
