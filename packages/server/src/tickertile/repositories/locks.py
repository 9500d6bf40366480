"""Named locks across all processes of one database, held until the transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_lock(session: Session, name: str) -> None:
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


def try_lock(session: Session, name: str) -> bool:
    """Take the lock unless another transaction holds it, and return whether it was taken."""
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(name)))))
