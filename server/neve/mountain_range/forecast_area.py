import json

import shapely

from neve.database import JsonObject
from neve.errors import InputError
from neve.geodata.reader import read_features

# About 10 m. Every phone downloads the area with the range's settings.
SIMPLIFICATION_TOLERANCE_DEG = 0.0001


def read_forecast_area(content: bytes, file_name: str) -> JsonObject:
    """Return the union of the file's polygons as a GeoJSON geometry."""
    features = read_features(content, file_name)
    polygons = [polygon for feature in features for polygon in feature.polygons]
    area = shapely.union_all(shapely.make_valid(polygons, method="structure", keep_collapsed=False))
    if area.is_empty:
        raise InputError("The file has no polygon.")
    return json.loads(shapely.to_geojson(area.simplify(SIMPLIFICATION_TOLERANCE_DEG)))
