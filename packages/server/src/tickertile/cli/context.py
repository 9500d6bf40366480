from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError

from tickertile.config import Settings
from tickertile.database import Database, create_database
from tickertile.errors import InvalidInputError


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise InvalidInputError(f"Invalid environment variable {'; '.join(problems)}") from error


@contextmanager
def open_database() -> Iterator[Database]:
    """Provide the database at `DATABASE_URL`, and close its connections afterwards."""
    database = create_database(load_settings().database_url)
    try:
        yield database
    finally:
        database.engine.dispose()
