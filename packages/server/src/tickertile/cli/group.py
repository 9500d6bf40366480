"""The root command group, which turns expected failures into one line and exit status 1."""

from typing import Any

import psycopg
import typer
from sqlalchemy.exc import DBAPIError
from typer.core import TyperGroup

from tickertile.errors import TickertileError


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except TickertileError as error:
            message = error.message
        except DBAPIError as error:
            if isinstance(error.orig, psycopg.errors.UndefinedTable):
                message = "The database lacks a table. Run `tickertile migrate` first."
            elif isinstance(error.orig, psycopg.OperationalError):
                message = (
                    f"Cannot use the database at DATABASE_URL: {str(error.orig).splitlines()[0]}"
                )
            else:
                raise
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1)
