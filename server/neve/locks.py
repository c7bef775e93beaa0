"""PostgreSQL advisory locks. The transaction holds a lock until it ends."""

from sqlalchemy import func, select

from neve.extensions import db


def acquire_lock(name: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


def try_acquire_lock(name: str) -> bool:
    """Return False, without waiting, if another transaction holds the lock."""
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(name)))))
