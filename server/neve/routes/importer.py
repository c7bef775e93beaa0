"""Creates and updates routes from the lines of a file."""

from dataclasses import replace
from pathlib import Path

from sqlalchemy import select

from neve.errors import InputError
from neve.extensions import db
from neve.maps.service import open_elevation_model
from neve.mountain_range.service import require_range
from neve.photos.importer import import_photos
from neve.routes.changes import lock_routes
from neve.routes.errors import name_route_in_errors
from neve.routes.geometry import compute_sector_coverage, find_best_sector, is_nearby, validate_line
from neve.routes.lines import RouteLine
from neve.routes.matching import build_draft, generate_route_id, match_routes
from neve.routes.measurement import measure_route
from neve.routes.models import Route
from neve.routes.service import edit_routes, load_routes_for_update, set_route_photos
from neve.sectors.models import Sector


def import_routes(lines: list[RouteLine], photo_directory: Path) -> list[Route]:
    """Save a route per line, and publish those that this import completes.

    A value that the file omits is kept, and a route that an editor unpublished stays unpublished.
    """
    routes = match_routes(lines, load_routes_for_update())
    publishable_routes = [
        route
        for route, line in zip(routes, lines, strict=True)
        if not route.is_complete and not _has_outdated_class(route, line)
    ]
    with edit_routes(routes):
        _apply_lines(routes, lines)
        photo_names = dict.fromkeys(name for line in lines for name in line.photo_names)
        photos = import_photos(photo_directory, photo_names)
        for route, line in zip(routes, lines, strict=True):
            if line.photo_names:
                set_route_photos(route, [photos[name] for name in line.photo_names])
        for route in publishable_routes:
            route.is_published = route.is_complete
    return routes


def create_draft(line: RouteLine) -> Route:
    """Save `line` as a new, unpublished route."""
    lock_routes()
    used_ids = set(db.session.scalars(select(Route.id)))
    route = build_draft(generate_route_id(line, used_ids), line)
    with edit_routes([route]):
        _apply_lines([route], [line])
    return route


def replace_line(route: Route, line: RouteLine) -> None:
    """Give `route` the geometry of `line`, and none of its attributes."""
    with edit_routes([route]):
        _apply_lines([route], [replace(line, attributes={})])


def _apply_lines(routes: list[Route], lines: list[RouteLine]) -> None:
    mountain_range = require_range()
    for line in lines:
        with name_route_in_errors(line.name):
            validate_line(line.geometry, mountain_range)

    sectors = {sector.id: sector for sector in db.session.scalars(select(Sector))}
    with open_elevation_model() as model:
        for route, line in zip(routes, lines, strict=True):
            with name_route_in_errors(line.name):
                _copy_line(route, line)
                measure_route(route, model, mountain_range)
                route.sector_id = _select_sector_id(route, line, sectors)
            if route.sector_id is None:
                route.is_published = False


def _copy_line(route: Route, line: RouteLine) -> None:
    if _has_moved(route, line):
        route.edited_cells = None
    if _has_outdated_class(route, line):
        route.is_published = False
    route.geometry = line.simplified_geometry
    for column_name, value in line.attributes.items():
        setattr(route, column_name, value)


def _has_moved(route: Route, line: RouteLine) -> bool:
    return bool(route.geometry) and not is_nearby(route.geometry, line.simplified_geometry)


def _has_outdated_class(route: Route, line: RouteLine) -> bool:
    """The stored ATES class describes the stored line, not other terrain."""
    return "ates" not in line.attributes and _has_moved(route, line)


def _select_sector_id(route: Route, line: RouteLine, sectors: dict[str, Sector]) -> str | None:
    sector = sectors.get(route.sector_id or "")
    if sector and compute_sector_coverage(route.geometry, sector) > 0:
        return sector.id
    if "sector_id" in line.attributes:
        raise InputError(
            "No sector with the id %(id)s contains the line.", id=line.attributes["sector_id"]
        )
    sector = find_best_sector(route.geometry, list(sectors.values()))
    return sector.id if sector else None
