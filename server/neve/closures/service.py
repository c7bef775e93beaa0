from collections.abc import Sequence
from datetime import date

from sqlalchemy import Select, or_, select

from neve.closures.models import Closure
from neve.extensions import db


def list_active_closures(today: date) -> Sequence[Closure]:
    """Return the closures that apply on `today` or later."""
    return db.session.scalars(
        select(Closure)
        .where(or_(Closure.ends_on.is_(None), Closure.ends_on >= today))
        .order_by(Closure.starts_on, Closure.id)
    ).all()


def select_ended_closures(today: date) -> Select[Closure]:
    return select(Closure).where(Closure.ends_on < today).order_by(Closure.ends_on.desc())


def publish_closure(closure: Closure) -> bool:
    """Add `closure`, or replace the one with its id. Return whether anything changed."""
    return db.session.is_modified(db.session.merge(closure))
