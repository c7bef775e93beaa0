"""Reads the range's map and elevation model."""

from neve.extensions import db
from neve.maps.models import RANGE_MAP_ID, RangeMap


def find_range_map() -> RangeMap | None:
    return db.session.get(RangeMap, RANGE_MAP_ID)
