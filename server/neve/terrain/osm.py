"""Reads the base map's features from an OpenStreetMap extract."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import osmium
import shapely
from shapely.ops import polylabel

from neve.errors import InputError
from neve.terrain.features import FeatureIndex, MapFeature
from neve.terrain.geodesy import WGS84, Bounds, format_bounds, project_to_world
from neve.terrain.osm_rules import AREA_RULES, LINE_RULES, POINT_RULES, Rule

TEXT_PROPERTIES = {"name": "name", "name:fr": "name_fr", "name:en": "name_en", "ref": "ref"}
# Metres, the unit that the `ele` tag is defined in. A value such as "1,268" is ambiguous.
ELEVATION_PATTERN = re.compile(r"(-?\d{1,4}(?:\.\d+|,\d{1,2})?) ?m?")
LAKE_LABEL_MIN_ZOOM = 10
MAX_EXTRACT_SIZE_MB = 100


def read_osm_features(path: Path, bounds: Bounds) -> FeatureIndex:
    """Return the features of an .osm.pbf or .osm file that intersect `bounds`."""
    if path.suffix.lower() not in (".pbf", ".osm"):
        raise InputError("The OpenStreetMap extract must be an .osm.pbf or .osm file.")
    if path.stat().st_size > MAX_EXTRACT_SIZE_MB * 10**6:
        raise InputError(
            "The OpenStreetMap extract is larger than %(limit)s MB. Clip it to the range.",
            limit=MAX_EXTRACT_SIZE_MB,
        )
    try:
        features = list(_read_features(path, shapely.box(*bounds)))
    except RuntimeError as error:
        raise InputError("The OpenStreetMap extract is damaged or incomplete.") from error
    if not features:
        raise InputError(
            "The OpenStreetMap extract has no map feature inside %(bounds)s.",
            bounds=format_bounds(bounds),
        )
    return FeatureIndex(features)


def _read_features(path: Path, area: shapely.Polygon) -> Iterator[MapFeature]:
    factory = osmium.geom.WKBFactory()
    readers: dict[str, Any] = {
        "n": (POINT_RULES, factory.create_point),
        "w": (LINE_RULES, factory.create_linestring),
        "a": (AREA_RULES, factory.create_multipolygon),
    }
    processor = (
        osmium.FileProcessor(osmium.io.File(path.absolute(), path.suffix[1:].lower()))
        .with_areas(osmium.filter.TagFilter(*AREA_RULES))
        .with_filter(osmium.filter.TagFilter(*POINT_RULES, *LINE_RULES, *AREA_RULES))
    )
    for element in processor:
        rules, create_wkb = readers.get(element.type_str(), ({}, None))
        tags = dict(element.tags)
        rule = next((rules[tag] for tag in tags.items() if tag in rules), None)
        if rule is None:
            continue
        try:
            geometry = shapely.from_wkb(create_wkb(element))
        except (osmium.InvalidLocationError, RuntimeError):
            # The edge of an extract cuts ways and rings, which then have no geometry.
            continue
        if area.intersects(geometry):
            yield from _create_features(rule, tags, geometry)


def _create_features(
    rule: Rule, tags: dict[str, str], geometry: shapely.Geometry
) -> Iterator[MapFeature]:
    properties = _read_properties(rule, tags)
    world_geometry = shapely.transform(geometry, project_to_world, interleaved=False)
    if rule.layer == "poi":
        world_geometry = world_geometry.point_on_surface()
    yield MapFeature(rule.layer, world_geometry, properties, rule.min_zoom)

    if properties["kind"] == "lake" and "name" in properties:
        polygon = max(world_geometry.geoms, key=lambda part: part.area)
        area_m2 = round(abs(WGS84.geometry_area_perimeter(geometry)[0]))
        yield MapFeature(
            "water_label",
            polylabel(polygon, tolerance=polygon.length / 1000),
            properties | {"area_m2": area_m2},
            LAKE_LABEL_MIN_ZOOM,
        )


def _read_properties(rule: Rule, tags: dict[str, str]) -> dict[str, Any]:
    properties: dict[str, Any] = {"kind": rule.kind}
    properties |= {name: tags[key] for key, name in TEXT_PROPERTIES.items() if key in tags}
    if rule.layer == "poi" and (match := ELEVATION_PATTERN.fullmatch(tags.get("ele", ""))):
        properties["ele"] = round(float(match[1].replace(",", ".")))
    if rule.layer == "water" and tags.get("water") in ("river", "stream", "canal"):
        properties["kind"] = "river"
    if rule.layer == "road" and tags.get("tunnel", "no") != "no":
        properties["is_tunnel"] = True
    return properties
