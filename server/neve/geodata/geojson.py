"""GeoJSON, including the `crs` member that QGIS and GDAL write."""

import json
import re
from typing import Any

import shapely
from pyproj import Transformer
from pyproj.exceptions import ProjError
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.positions import parse_position

NAME_PROPERTIES = ("name", "Name", "NAME", "title", "nom", "Nom", "NOM", "polygon_name")


def parse_geojson(content: bytes) -> list[Feature]:
    try:
        document = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise InputError("The file is not valid JSON: %(cause)s.", cause=error) from error
    if not isinstance(document, dict) or "type" not in document:
        raise InputError("The file is JSON but not GeoJSON: it has no `type` member.")
    try:
        transformer = _create_transformer(document.get("crs"))
        members = _list_feature_members(document)
        return [_parse_feature(member, transformer) for member in members if member.get("geometry")]
    except InputError:
        raise
    except (
        ValueError,
        TypeError,
        LookupError,
        AttributeError,
        RecursionError,
        ShapelyError,
    ) as error:
        raise InputError("The file is not valid GeoJSON: %(cause)s.", cause=repr(error)) from error


def _list_feature_members(document: dict[str, Any]) -> list[dict[str, Any]]:
    if document["type"] == "FeatureCollection":
        return document["features"]
    return [document if document["type"] == "Feature" else {"geometry": document}]


def _create_transformer(crs: dict[str, Any] | None) -> Transformer | None:
    if not crs or crs["properties"]["name"].endswith("CRS84"):
        return None
    crs_name = crs["properties"]["name"]
    epsg_match = re.search(r"EPSG\b.*\b(\d+)$", crs_name, re.IGNORECASE)
    error = InputError(
        "Unknown coordinate system %(name)s. Export in WGS 84 (EPSG:4326).", name=crs_name
    )
    if epsg_match is None:
        raise error
    try:
        return Transformer.from_crs(f"EPSG:{epsg_match[1]}", "EPSG:4326", always_xy=True)
    except ProjError as cause:
        raise error from cause


def _parse_feature(member: dict[str, Any], transformer: Transformer | None) -> Feature:
    properties = dict(member.get("properties") or {})
    name = next((properties[key] for key in NAME_PROPERTIES if properties.get(key)), "")
    geometry = _parse_geometry(member["geometry"])
    if transformer:
        geometry = shapely.transform(geometry, transformer.transform, interleaved=False)
    return Feature(name=str(name).strip(), geometry=geometry, properties=properties)


def _parse_geometry(member: dict[str, Any]) -> BaseGeometry:
    if member["type"] == "GeometryCollection":
        return shapely.GeometryCollection([_parse_geometry(part) for part in member["geometries"]])
    return shape({"type": member["type"], "coordinates": _parse_coordinates(member["coordinates"])})


def _parse_coordinates(coordinates: list[Any]) -> Any:
    if coordinates and not isinstance(coordinates[0], list):
        return parse_position(coordinates)
    return [_parse_coordinates(member) for member in coordinates]
