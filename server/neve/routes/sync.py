"""Reads the routes that changed after a cursor.

A cursor is the `changed_at` of a row of the change log. Any other value, such as a cursor issued
after the backup from which this database was restored, selects all routes.
"""

from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import subqueryload

from neve.extensions import db
from neve.routes.changes import find_last_change_time
from neve.routes.models import Route, RouteChange

CURSOR_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"
EMPTY_LOG_TIME = datetime.fromtimestamp(0, UTC)


@dataclass(frozen=True)
class RouteDelta:
    routes: list[Route]
    deleted_ids: list[str]
    cursor: str
    is_complete: bool


def build_route_delta(cursor: str) -> RouteDelta:
    # Read the next cursor first: a change committed during this call is then repeated, not skipped.
    next_cursor = (find_last_change_time() or EMPTY_LOG_TIME).strftime(CURSOR_FORMAT)
    cursor_time = _find_cursor_time(cursor)
    if cursor_time is None:
        return RouteDelta(_list_published_routes(), [], next_cursor, is_complete=True)

    changed_ids = set(
        db.session.scalars(select(RouteChange.route_id).where(RouteChange.changed_at > cursor_time))
    )
    routes = _list_published_routes(Route.id.in_(changed_ids))
    deleted_ids = sorted(changed_ids - {route.id for route in routes})
    return RouteDelta(routes, deleted_ids, next_cursor, is_complete=False)


def _find_cursor_time(cursor: str) -> datetime | None:
    try:
        cursor_time = datetime.strptime(cursor, CURSOR_FORMAT).replace(tzinfo=UTC)
    except ValueError:
        return None
    return db.session.scalar(
        select(RouteChange.changed_at).where(RouteChange.changed_at == cursor_time).limit(1)
    )


def _list_published_routes(*conditions: ColumnElement[bool]) -> list[Route]:
    query = select(Route).where(Route.is_published, *conditions).order_by(Route.id)
    return list(db.session.scalars(query.options(subqueryload(Route.photo_links))))
