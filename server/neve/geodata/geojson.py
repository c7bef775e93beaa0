"""GeoJSON, including the `crs` member that QGIS and GDAL write."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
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
from neve.inputs.json_content import parse_json

NAME_PROPERTIES = ("name", "Name", "NAME", "title", "nom", "Nom", "NOM", "polygon_name")


def parse_geojson(content: bytes) -> list[Feature]:
    document = parse_json(content)
    if not isinstance(document, dict) or "type" not in document:
        raise InputError("The file is JSON but not GeoJSON: it has no `type` member.")
    with _report_invalid_member("crs"):
        transformer = _create_transformer(document.get("crs"))
    with _report_invalid_member("features"):
        members = list(_list_feature_members(document))
    features = []
    for index, member in enumerate(members):
        with _report_invalid_member(f"features[{index}]" if "features" in document else "geometry"):
            if member.get("geometry"):
                features.append(_parse_feature(member, transformer))
    return features


@contextmanager
def _report_invalid_member(name: str) -> Iterator[None]:
    try:
        yield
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
        raise InputError(
            "The file is not valid GeoJSON: `%(name)s` is incomplete or malformed.", name=name
        ) from error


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
