"""WGS 84, Web Mercator and bounding boxes."""

import math
from collections.abc import Sequence
from typing import Any

import numpy as np
from pyproj import Geod

WGS84 = Geod(ellps="WGS84")
EQUATOR_LENGTH_M = 2 * math.pi * WGS84.a

# West, south, east, north, in degrees.
Bounds = Sequence[float]


def project_to_world(longitude: Any, latitude: Any) -> tuple[Any, Any]:
    """Convert degrees to Web Mercator x and y, which run from 0 to 1, eastward and southward."""
    return longitude / 360 + 0.5, 0.5 - np.arcsinh(np.tan(np.radians(latitude))) / (2 * np.pi)


def unproject_from_world(x: Any, y: Any) -> tuple[Any, Any]:
    return (x - 0.5) * 360, np.degrees(np.arctan(np.sinh((0.5 - y) * 2 * np.pi)))


def project_bounds(bounds: Bounds) -> tuple[float, float, float, float]:
    """Return the left, top, right and bottom edges of `bounds` in world coordinates."""
    west, south, east, north = bounds
    return (*project_to_world(west, north), *project_to_world(east, south))


def intersect_bounds(first: Bounds, second: Bounds) -> list[float] | None:
    west, south = max(first[0], second[0]), max(first[1], second[1])
    east, north = min(first[2], second[2]), min(first[3], second[3])
    return [west, south, east, north] if west < east and south < north else None


def format_bounds(bounds: Bounds) -> str:
    return ",".join(f"{value:.4f}" for value in bounds)
