"""Prepares a line for storage, and relates it to the range, sectors and other lines."""

import shapely
from shapely import LineString, box
from shapely.geometry import shape

from neve.database import JsonObject
from neve.errors import InputError
from neve.mountain_range.models import MountainRange
from neve.sectors.models import Sector
from neve.terrain.geodesy import WGS84

# About 2 m and 10 cm.
SIMPLIFICATION_TOLERANCE_DEG = 0.00002
COORDINATE_DECIMALS = 6
# About 220 m of latitude.
MAX_NEARBY_DISTANCE_DEG = 0.002
MAX_LENGTH_KM = 100


def validate_line(line: LineString, mountain_range: MountainRange) -> None:
    if not box(*mountain_range.bounds).covers(line):
        raise InputError(
            "The line goes outside the range. It spans %(line_bounds)s and the range "
            "%(range_bounds)s (west, south, east, north).",
            line_bounds=[round(limit, 4) for limit in line.bounds],
            range_bounds=mountain_range.bounds,
        )
    if WGS84.geometry_length(line) > MAX_LENGTH_KM * 1000:
        raise InputError("The line is longer than %(limit)s km.", limit=MAX_LENGTH_KM)


def simplify_line(line: LineString) -> JsonObject:
    simplified_line = line.simplify(SIMPLIFICATION_TOLERANCE_DEG, preserve_topology=False)
    coordinates = shapely.get_coordinates(simplified_line).round(COORDINATE_DECIMALS)
    return {"type": "LineString", "coordinates": coordinates.tolist()}


def is_nearby(geometry: JsonObject, other_geometry: JsonObject) -> bool:
    """Return whether two lines are close enough everywhere to be versions of one route."""
    return shape(geometry).hausdorff_distance(shape(other_geometry)) <= MAX_NEARBY_DISTANCE_DEG


def compute_sector_coverage(geometry: JsonObject, sector: Sector) -> float:
    """Return the fraction of the line that the sector's offline map shows."""
    line = shape(geometry)
    return round(shapely.clip_by_rect(line, *sector.bbox).length / line.length, 3)


def find_best_sector(geometry: JsonObject, sectors: list[Sector]) -> Sector | None:
    """Return the sector that covers most of the line; among equals, the one most centred on it."""
    centroid = shape(geometry).centroid
    coverages = {sector: compute_sector_coverage(geometry, sector) for sector in sectors}
    return min(
        (sector for sector in sectors if coverages[sector] > 0),
        key=lambda sector: (-coverages[sector], box(*sector.bbox).centroid.distance(centroid)),
        default=None,
    )
