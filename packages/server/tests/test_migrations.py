from alembic import command
from sqlalchemy import inspect

from tickertile.database import Database
from tickertile.migrations import create_alembic_config, upgrade_database


def test_migrations_create_the_tables_of_the_models(database: Database) -> None:
    command.check(create_alembic_config(database))  # Raises if the two differ.

    assert inspect(database.engine).has_table("securities")


def test_migrations_can_be_reverted_and_applied_again(committed_database: Database) -> None:
    command.downgrade(create_alembic_config(committed_database), "base")
    assert inspect(committed_database.engine).get_table_names() == ["alembic_version"]

    upgrade_database(committed_database)

    assert inspect(committed_database.engine).has_table("securities")
