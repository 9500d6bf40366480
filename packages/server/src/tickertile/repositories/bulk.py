"""Reads and writes of many rows at once."""

from collections.abc import Iterable, Sequence
from typing import LiteralString, cast

from psycopg import Connection
from psycopg.sql import SQL, Identifier
from sqlalchemy import ColumnElement, Text, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Session

from tickertile.models.base import Base


def is_any_of(column: InstrumentedAttribute[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Return the condition `column IN values`, with one array parameter for any number of them."""
    return column == any_(literal(list(values), ARRAY(Text)))


def upsert_rows(
    session: Session,
    model: type[Base],
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
    *,
    overwrite_if: LiteralString | None = "true",
) -> int:
    """Write `rows`, whose primary keys must be distinct, through `COPY` and a staging table.

    A `stored` row with the same key takes the `excluded` row's columns where the SQL condition
    `overwrite_if` holds, and never if it is None. Return the number of rows written.
    """
    keys = [column.name for column in model.__mapper__.primary_key]
    assignments = SQL(", ").join(
        SQL("{0} = excluded.{0}").format(Identifier(name)) for name in columns if name not in keys
    )
    names = {
        "table": Identifier(model.__tablename__),
        "columns": SQL(", ").join(map(Identifier, columns)),
        "keys": SQL(", ").join(map(Identifier, keys)),
        "action": SQL("UPDATE SET {} WHERE {}").format(assignments, SQL(overwrite_if))
        if overwrite_if
        else SQL("NOTHING"),
    }
    create_staging = SQL("CREATE TEMP TABLE staging AS SELECT {columns} FROM {table} WITH NO DATA")
    merge_staging = SQL(
        "INSERT INTO {table} AS stored ({columns}) TABLE staging "
        "ON CONFLICT ({keys}) DO {action}; DROP TABLE staging"
    )
    connection = cast(Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        cursor.execute(create_staging.format(**names), prepare=False)
        with cursor.copy("COPY staging FROM STDIN") as copy:
            for row in rows:
                copy.write_row(row)
        cursor.execute(merge_staging.format(**names), prepare=False)
        return cursor.rowcount
