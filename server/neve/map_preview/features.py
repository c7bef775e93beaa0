"""Builds the GeoJSON features that the `preview` macro takes."""

from neve.database import JsonObject


def create_feature(geometry: JsonObject, **properties: object) -> JsonObject:
    return {"type": "Feature", "geometry": geometry, "properties": properties}
