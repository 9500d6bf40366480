from alembic import command
from alembic.config import Config

from tickertile.database import Database


def create_alembic_config(database: Database) -> Config:
    config = Config(attributes={"database": database})
    config.set_main_option("script_location", "tickertile:migrations")
    return config


def upgrade_database(database: Database) -> None:
    command.upgrade(create_alembic_config(database), "head")
