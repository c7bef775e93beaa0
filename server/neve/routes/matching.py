"""Decides which route each imported line creates or updates."""

from neve.ids import generate_unique_id
from neve.routes.geometry import is_nearby
from neve.routes.lines import RouteLine
from neve.routes.models import Route


def match_routes(lines: list[RouteLine], stored_routes: list[Route]) -> list[Route]:
    """Return a distinct route for each line: a stored one, or a new one that is not yet saved."""
    unmatched_routes = list(stored_routes)
    matches: dict[int, Route] = {}
    for is_match in (_has_same_id, _has_same_line, _has_correctable_line):
        for index, line in enumerate(lines):
            if index in matches:
                continue
            if route := next((route for route in unmatched_routes if is_match(route, line)), None):
                matches[index] = route
                unmatched_routes.remove(route)

    used_ids = {route.id for route in stored_routes} | {line.route_id for line in lines}
    for index, line in enumerate(lines):
        if index not in matches:
            matches[index] = build_draft(line.route_id or generate_route_id(line, used_ids), line)
            used_ids.add(matches[index].id)
    return [matches[index] for index in range(len(lines))]


def _has_same_id(route: Route, line: RouteLine) -> bool:
    return route.id == line.route_id


def _has_same_line(route: Route, line: RouteLine) -> bool:
    """Recognize a route by its id's prefix, not by its name, which an editor may have changed."""
    if line.route_id or not route.id.startswith(line.name_slug) or _has_other_kind(route, line):
        return False
    coordinates = line.simplified_geometry["coordinates"]
    return route.geometry["coordinates"] in (coordinates, coordinates[::-1])


def _has_correctable_line(route: Route, line: RouteLine) -> bool:
    if line.route_id or line.name not in (route.name_fr, route.name_en):
        return False
    # "Track 1" of another file must not inherit the ratings of the "Track 1" beside it.
    if any(getattr(route, name) and name not in line.attributes for name in ("ates", "difficulty")):
        return False
    return not _has_other_kind(route, line) and is_nearby(line.simplified_geometry, route.geometry)


def _has_other_kind(route: Route, line: RouteLine) -> bool:
    return line.attributes.get("kind", route.kind) != route.kind


def generate_route_id(line: RouteLine, used_ids: set[str]) -> str:
    return generate_unique_id(line.route_id or line.name_slug, used_ids)


def build_draft(route_id: str, line: RouteLine) -> Route:
    # The language of a plain name is unknown.
    name = "" if {"name_fr", "name_en"} & line.attributes.keys() else line.name
    return Route(id=route_id, name_fr=name, name_en=name)
