"""Changes routes."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import subqueryload

from neve.clock import get_current_time
from neve.database import JsonObject
from neve.errors import InputError
from neve.extensions import db
from neve.maps.service import find_range_map, open_elevation_model
from neve.mountain_range.service import require_range
from neve.photos.models import Photo
from neve.routes.changes import lock_routes, record_route_changes
from neve.routes.errors import name_route_in_errors
from neve.routes.exposure import sort_cells
from neve.routes.measurement import measure_route
from neve.routes.models import Route, RoutePhoto
from neve.routes.schemas import RouteSchema
from neve.terrain.elevation_model import ElevationModel

ROUTE_SCHEMA = RouteSchema()


def load_routes_for_update() -> list[Route]:
    lock_routes()
    query = select(Route).options(subqueryload(Route.photo_links)).order_by(Route.id)
    return list(db.session.scalars(query))


@contextmanager
def edit_routes(routes: Sequence[Route]) -> Iterator[None]:
    """Save the new or stored `routes` that the block changes, and record the changes for phones."""
    previous_states = [capture_route_state(route) for route in routes]
    yield
    changed_ids = []
    for route, previous_state in zip(routes, previous_states, strict=True):
        if capture_route_state(route) == previous_state:
            continue
        route.updated_at = get_current_time()
        db.session.add(route)
        if route.is_published or previous_state["is_published"]:
            changed_ids.append(route.id)
    record_route_changes(changed_ids)


def capture_route_state(route: Route) -> JsonObject:
    return ROUTE_SCHEMA.dump(route) | {"is_published": route.is_published}


def set_route_cells(route: Route, cells: list[str]) -> None:
    sorted_cells = sort_cells(cells)
    route.edited_cells = None if sorted_cells == route.proposed_cells else sorted_cells


def set_route_kind(route: Route, kind: str) -> None:
    """Set `kind`, and reverse a line that then runs against it."""
    if kind == route.kind:
        return
    route.kind = kind
    with open_elevation_model() as model:
        measure_route(route, model, require_range())


def set_route_photos(route: Route, photos: list[Photo]) -> None:
    links = {link.photo: link for link in route.photo_links}
    route.photo_links = [
        links.get(photo) or RoutePhoto(photo=photo) for photo in dict.fromkeys(photos)
    ]
    for position, link in enumerate(route.photo_links):
        link.position = position


def delete_route(route: Route) -> None:
    if route.is_published:
        raise InputError("Unpublish the route before deleting it.")
    db.session.delete(route)


def remeasure_routes(model: ElevationModel) -> None:
    """Measure every route on `model`. Raise InputError for a route that it does not cover."""
    routes = load_routes_for_update()
    mountain_range = require_range()
    with edit_routes(routes):
        for route in routes:
            with name_route_in_errors(route.name_fr or route.name_en):
                measure_route(route, model, mountain_range)


def apply_range_settings() -> None:
    """Update the routes after a change of the elevation bands or the forecast area."""
    if find_range_map() is None:
        return
    with open_elevation_model() as model:
        remeasure_routes(model)
