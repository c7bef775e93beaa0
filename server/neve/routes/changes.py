"""Writes the change log that `/routes?updated_since=` reads.

Writers hold one lock until they commit, and `changed_at` strictly increases under that lock. A
change therefore never becomes visible with a `changed_at` at or before an issued cursor.
"""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import func, select, text

from neve.clock import get_current_time
from neve.extensions import db
from neve.routes.models import Route, RouteChange, RoutePhoto


def lock_routes() -> None:
    """Exclude other writers of routes until the transaction ends. Readers are not blocked."""
    db.session.execute(text("LOCK TABLE route_changes IN EXCLUSIVE MODE"))


def find_last_change_time() -> datetime | None:
    return db.session.scalar(select(func.max(RouteChange.changed_at)))


def record_route_changes(route_ids: Collection[str]) -> None:
    if not route_ids:
        return
    lock_routes()
    changed_at = get_current_time()
    if last_change_time := find_last_change_time():
        changed_at = max(changed_at, last_change_time + timedelta(microseconds=1))
    db.session.add_all(
        RouteChange(changed_at=changed_at, route_id=route_id) for route_id in route_ids
    )


def record_photo_change(photo_id: str) -> None:
    """Record a change of each published route that shows the photo."""
    lock_routes()
    query = (
        select(Route.id).join(RoutePhoto).where(Route.is_published, RoutePhoto.photo_id == photo_id)
    )
    record_route_changes(db.session.scalars(query).all())
