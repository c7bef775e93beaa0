"""Lays out a route's elevation profile in an SVG view box of 100 × 100."""

from dataclasses import dataclass
from itertools import pairwise
from typing import Any

from neve.terrain.colors import NO_DATA, SLOPE_COLORS

GENTLE_SLOPE_COLOR = "#DCE6EE"
# The chart's height stands for at least this much, so that flat ground looks flat.
MIN_ELEVATION_SPAN_M = 100
LOWEST_POINT_Y = 90


@dataclass(frozen=True)
class ProfileChart:
    line_points: str
    # The `points` and `fill` of the polygon under each interval.
    areas: list[tuple[str, str]]


def build_profile_chart(profile: list[list[Any]]) -> ProfileChart:
    distances_m, elevations_m, slopes_deg = zip(*profile, strict=True)
    lowest_m = min(elevations_m)
    y_scale = LOWEST_POINT_Y / max(max(elevations_m) - lowest_m, MIN_ELEVATION_SPAN_M)
    x_scale = 100 / max(distances_m[-1], 1)
    points = [
        (
            round(distance_m * x_scale, 2),
            round(LOWEST_POINT_Y - (elevation_m - lowest_m) * y_scale, 2),
        )
        for distance_m, elevation_m in zip(distances_m, elevations_m, strict=True)
    ]
    polygons = [f"{x1},100 {x1},{y1} {x2},{y2} {x2},100" for (x1, y1), (x2, y2) in pairwise(points)]
    colors = [_get_interval_color(*slope_pair) for slope_pair in pairwise(slopes_deg)]
    return ProfileChart(
        " ".join(f"{x},{y}" for x, y in points), list(zip(polygons, colors, strict=True))
    )


def _get_interval_color(start_deg: int | None, end_deg: int | None) -> str:
    if start_deg is None or end_deg is None:
        return NO_DATA
    class_limits = [limit for limit in SLOPE_COLORS if limit <= max(start_deg, end_deg)]
    return SLOPE_COLORS[max(class_limits)] if class_limits else GENTLE_SLOPE_COLOR
