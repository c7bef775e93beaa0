from pathlib import Path

from neve.extensions import db
from neve.routes.importer import import_routes
from neve.routes.lines import read_route_lines
from neve.routes.models import Route
from neve.routes.service import edit_routes, set_route_photos
from tests.geodata.builders import build_geojson, build_geojson_line

# On the terrain of `create_range_map`, this line descends 148 m eastward from 900 m.
DESCENT = [[-63.0, 48.55], [-62.998, 48.55]]
CORRECTED_DESCENT = [[-63.0, 48.5502], [-62.998, 48.5502]]
DISTANT_DESCENT = [[-63.0, 48.555], [-62.998, 48.555]]


def create_route(sector_id, id="north-bowl", photos=(), **overrides):
    """Store a published route with fixed figures. It needs no elevation model."""
    route = Route(id=id)
    columns = {
        "sector_id": sector_id,
        "name_fr": "Cuve nord",
        "name_en": "North Bowl",
        "kind": "descent",
        "difficulty": 3,
        "ates": "complex",
        "geometry": {"type": "LineString", "coordinates": DESCENT},
        "is_published": True,
        "length_km": 0.15,
        "elevation_gain_m": 0,
        "elevation_loss_m": 103,
        "profile": [[0, 900, 35], [148, 797, 35]],
        "proposed_cells": ["E_treeline", "E_below"],
        "in_forecast_area": True,
    }
    set_route_photos(route, list(photos))
    return update_route(route, **columns | overrides)


def update_route(route, **columns):
    with edit_routes([route]):
        for name, value in columns.items():
            setattr(route, name, value)
    db.session.commit()
    return route


def build_route_feature(coordinates=DESCENT, **overrides):
    properties = {"name": "North Bowl", "ates": "complex", "difficulty": 3} | overrides
    return build_geojson_line(coordinates, **properties)


def import_features(*features, photo_directory=Path()):
    lines = read_route_lines(build_geojson(*features), "routes.geojson")
    routes = import_routes(lines, photo_directory)
    db.session.commit()
    return routes


def import_route(coordinates=DESCENT, **overrides):
    return import_features(build_route_feature(coordinates, **overrides))[0]
