"""Supplies the template `map_preview/map.html`. This package has no page of its own."""

from flask import Blueprint

from neve.database import JsonObject
from neve.maps.service import find_range_map
from neve.mountain_range.service import find_range
from neve.terrain.colors import NO_DATA, SLOPE_COLORS

WORLD_BOUNDS = [-180, -85, 180, 85]

blueprint = Blueprint("map_preview", __name__, template_folder="templates")


@blueprint.app_template_global()
def load_base_map() -> JsonObject:
    """Describe the range's map. `archives` is None before the first terrain import."""
    range_map = find_range_map()
    extent = range_map or find_range()
    return {
        "bounds": extent.bounds if extent else WORLD_BOUNDS,
        "archives": range_map.archives if range_map else None,
        "has_osm_data": bool(range_map and range_map.osm_key),
        "slope_colors": SLOPE_COLORS,
        "no_data_color": NO_DATA,
    }
