from collections.abc import Sequence
from datetime import date
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy import Select, or_, select

from neve.closures.models import Closure
from neve.database import JsonObject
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


def get_new_closure_id(values: JsonObject) -> str:
    """Return the id in `values`, unless a different closure has it.

    The Back button restores a published form with its id, and editors reuse it for another closure.
    """
    closure = db.session.get(Closure, values["id"])
    if closure is None or all(getattr(closure, name) == value for name, value in values.items()):
        return values["id"]
    return str(uuid5(NAMESPACE_OID, repr(values)))


def publish_closure(closure: Closure) -> bool:
    """Add `closure`, or replace the one with its id. Return whether anything changed."""
    return db.session.is_modified(db.session.merge(closure))
