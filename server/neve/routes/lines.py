"""Reads the lines of a geodata file as candidate routes, without a database."""

from collections import Counter
from dataclasses import dataclass
from functools import cached_property
from pathlib import PurePath

import shapely
from pyproj import Geod
from shapely import LineString
from slugify import slugify

from neve.api.schemas import load_input
from neve.database import JsonObject
from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.reader import read_features
from neve.routes.attributes import RouteAttributesSchema
from neve.routes.errors import name_route_in_errors
from neve.routes.geometry import simplify_line
from neve.routes.models import MAX_ID_LENGTH

MAX_LINE_COUNT = 2000
# Pausing a recording starts a new segment close to the end of the previous one.
MAX_SEGMENT_GAP_M = 50
# GPS tools report lengths on this sphere, so the figures of a file can be compared with theirs.
MEAN_EARTH_SPHERE = Geod(a=6_371_008.8, f=0)
ATTRIBUTES_SCHEMA = RouteAttributesSchema()


@dataclass(frozen=True)
class RouteLine:
    # Empty unless the file gives the route an id.
    route_id: str
    name: str
    geometry: LineString
    # Values of Route columns. It has no key for a value that the file omits.
    attributes: JsonObject
    photo_names: list[str]

    @cached_property
    def name_slug(self) -> str:
        return slugify(self.name, max_length=MAX_ID_LENGTH) or "route"

    @cached_property
    def simplified_geometry(self) -> JsonObject:
        return simplify_line(self.geometry)

    @property
    def point_count(self) -> int:
        return len(self.geometry.coords)

    @property
    def length_m(self) -> float:
        return round(MEAN_EARTH_SPHERE.geometry_length(self.geometry), 2)


def read_route_lines(content: bytes, file_name: str) -> list[RouteLine]:
    features = read_features(content, file_name)
    line_count = sum(len(feature.lines) for feature in features)
    if line_count > MAX_LINE_COUNT:
        raise InputError(
            "The file has %(count)s lines; the limit is %(limit)s.",
            count=line_count,
            limit=MAX_LINE_COUNT,
        )
    default_name = PurePath(file_name).stem
    lines = [line for feature in features for line in _convert_feature(feature, default_name)]
    if not lines:
        raise InputError(
            "The file holds no line. A route needs a track or a path, not points or polygons."
        )
    _validate_unique_ids(lines)
    return lines


def _convert_feature(feature: Feature, default_name: str) -> list[RouteLine]:
    geometries = _join_segments(feature.lines)
    if not geometries:
        return []
    properties = {key.strip().lower(): value for key, value in feature.properties.items()}
    name = feature.name or properties.get("name_fr") or properties.get("name_en") or default_name
    with name_route_in_errors(name):
        attributes = load_input(ATTRIBUTES_SCHEMA, properties | {"name": name})
    name = attributes.pop("name", default_name)
    photo_names = attributes.pop("photos", [])
    route_id = slugify(feature.id, max_length=MAX_ID_LENGTH)

    if len(geometries) == 1:
        return [RouteLine(route_id, name, geometries[0], attributes, photo_names)]
    if route_id or attributes:
        raise InputError(
            "Route “%(name)s” has %(count)s separate parts. Join them into one line.",
            name=name,
            count=len(geometries),
        )
    return [
        RouteLine("", f"{name} ({part_number})", geometry, {}, photo_names)
        for part_number, geometry in enumerate(geometries, start=1)
    ]


def _join_segments(segments: list[LineString]) -> list[LineString]:
    parts: list[list[LineString]] = []
    for segment in segments:
        if parts and _measure_gap(parts[-1][-1], segment) <= MAX_SEGMENT_GAP_M:
            parts[-1].append(segment)
        else:
            parts.append([segment])
    lines = [shapely.linestrings(shapely.get_coordinates(part)) for part in parts]
    return [line for line in lines if line.length > 0]


def _measure_gap(segment: LineString, next_segment: LineString) -> float:
    gap = LineString([shapely.get_point(segment, -1), shapely.get_point(next_segment, 0)])
    return MEAN_EARTH_SPHERE.geometry_length(gap)


def _validate_unique_ids(lines: list[RouteLine]) -> None:
    for route_id, count in Counter(line.route_id for line in lines).items():
        if route_id and count > 1:
            raise InputError("%(count)s routes have the id %(id)s.", count=count, id=route_id)
