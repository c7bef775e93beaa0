"""Compares two versions of an area's zones."""

from collections.abc import Sequence
from itertools import permutations
from typing import NamedTuple

import shapely
from pyproj import Transformer
from shapely.geometry import shape

from neve.ates.models import ATES_RATINGS, AtesZone

EQUAL_AREA_CRS = "EPSG:6933"
# Smaller differences come from the rounding of coordinates.
MIN_CHANGE_HA = 0.05


class RatingChange(NamedTuple):
    # None means not rated.
    old_rating: str | None
    new_rating: str | None
    area_ha: float


def compute_rating_changes(
    old_zones: Sequence[AtesZone], new_zones: Sequence[AtesZone]
) -> list[RatingChange]:
    """Return the changes, starting with the terrain that was rated most exposed."""
    transformer = Transformer.from_crs("EPSG:4326", EQUAL_AREA_CRS, always_xy=True)
    extent = _merge_zones([*old_zones, *new_zones])
    old_parts, new_parts = _split_by_rating(extent, old_zones), _split_by_rating(extent, new_zones)
    changes = []
    for old_rating, new_rating in permutations(old_parts, 2):
        part = old_parts[old_rating].intersection(new_parts[new_rating])
        area_m2 = shapely.transform(part, transformer.transform, interleaved=False).area
        changes.append(RatingChange(old_rating, new_rating, area_m2 / 10_000))
    return [change for change in changes if change.area_ha >= MIN_CHANGE_HA]


def _split_by_rating(
    extent: shapely.Geometry, zones: Sequence[AtesZone]
) -> dict[str | None, shapely.Geometry]:
    """Partition `extent`. Where zones overlap, the most exposed rating applies."""
    parts: dict[str | None, shapely.Geometry] = {}
    rated_area = shapely.Polygon()
    for rating in reversed(ATES_RATINGS):
        area = _merge_zones([zone for zone in zones if zone.rating == rating])
        parts[rating] = area.difference(rated_area)
        rated_area = rated_area.union(area)
    return parts | {None: extent.difference(rated_area)}


def _merge_zones(zones: Sequence[AtesZone]) -> shapely.Geometry:
    return shapely.union_all([shape(zone.geometry) for zone in zones])
