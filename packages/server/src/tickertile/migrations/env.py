"""Alembic's entry point."""

import importlib
import pkgutil

from alembic import context

from tickertile import models
from tickertile.config import Settings
from tickertile.database import create_database
from tickertile.models.base import Base
from tickertile.repositories.locks import acquire_lock

for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
    importlib.import_module(module.name)

database = context.config.attributes.get("database") or create_database(Settings().database_url)
with database.begin() as session:
    acquire_lock(session, "migrations")
    context.configure(connection=session.connection(), target_metadata=Base.metadata)
    context.run_migrations()
