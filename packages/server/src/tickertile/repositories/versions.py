from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tickertile.models.markets import DataVersionRow


class DataVersion(NamedTuple):
    version: int
    catalog_version: UUID


def get_data_version(session: Session) -> DataVersion:
    statement = select(DataVersionRow.version, DataVersionRow.catalog_version)
    return DataVersion(*session.execute(statement).one())


def increment_data_version(session: Session) -> int:
    """Return the next version. Its row lock serializes the writers of market data."""
    statement = update(DataVersionRow).values(version=DataVersionRow.version + 1)
    return session.scalars(statement.returning(DataVersionRow.version)).one()


def replace_catalog_version(session: Session) -> None:
    session.execute(update(DataVersionRow).values(catalog_version=uuid4()))
