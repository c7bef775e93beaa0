"""Measures a line on the elevation model."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from neve.errors import InputError
from neve.terrain.elevation_model import ElevationModel
from neve.terrain.geodesy import WGS84

SAMPLE_SPACING_M = 5
MIN_PROFILE_SPACING_M = 15
MAX_PROFILE_POINT_COUNT = 120
SIDE_OFFSET_M = 30
# A smaller rise or drop is noise of the model or of the line, not a climb.
MIN_REVERSAL_M = 3


class TerrainSample(NamedTuple):
    elevation_m: float
    slope_deg: float
    aspect_deg: float
    is_on_line: bool


@dataclass(frozen=True)
class LineMeasurement:
    length_m: float
    gain_m: int
    loss_m: int
    # Of the terrain, not of the line: a traverse of a 38° face gives 38. None if the line crosses
    # a void, because the steepest part could be there.
    max_slope_deg: int | None
    # [distance_m, elevation_m, slope_deg]. The slope is the steepest around the point, or None.
    profile: list[list[float | None]]
    # Evenly spaced on the line and SIDE_OFFSET_M to each side of it, without voids.
    samples: list[TerrainSample]


def measure_line(model: ElevationModel, coordinates: Sequence[Sequence[float]]) -> LineMeasurement:
    distances_m, longitudes, latitudes = _resample_line(model, np.asarray(coordinates, float))
    cells = model.georeference.find_cells(longitudes, latitudes)
    if model.sample_voids(cells).all():
        raise InputError("The elevation model has no data along the line.")
    elevations, slopes = model.sample_elevation(cells), model.sample_slope(cells)
    changes_m = np.diff(np.round(_find_turning_points(elevations.tolist())))
    return LineMeasurement(
        length_m=float(distances_m[-1]),
        gain_m=int(changes_m[changes_m > 0].sum()),
        loss_m=int(-changes_m[changes_m < 0].sum()),
        max_slope_deg=_round_slope(slopes.max()),
        profile=_build_profile(distances_m, elevations, slopes),
        samples=_sample_terrain(model, longitudes, latitudes),
    )


def _resample_line(model: ElevationModel, vertices: np.ndarray) -> list[np.ndarray]:
    """Return the distances, longitudes and latitudes of evenly spaced points."""
    longitudes, latitudes = vertices[:, 0], vertices[:, 1]
    if not model.contains_cells(model.georeference.find_cells(longitudes, latitudes)):
        raise InputError("The line leaves the area of the elevation model.")
    vertex_distances_m = np.cumsum([0, *WGS84.line_lengths(longitudes, latitudes)])
    length_m = vertex_distances_m[-1]
    if length_m == 0:
        raise InputError("The line has a length of zero.")
    distances_m = np.linspace(0, length_m, math.ceil(length_m / SAMPLE_SPACING_M) + 1)
    return [
        distances_m,
        np.interp(distances_m, vertex_distances_m, longitudes),
        np.interp(distances_m, vertex_distances_m, latitudes),
    ]


def _find_turning_points(elevations: list[float]) -> list[float]:
    """Return both ends, and each extremum that is followed by a reversal of MIN_REVERSAL_M."""
    turning_points = elevations[:1]
    direction = 0.0
    for elevation in elevations:
        change = elevation - turning_points[-1]
        if change * direction > 0:
            turning_points[-1] = elevation
        elif abs(change) >= MIN_REVERSAL_M:
            turning_points.append(elevation)
            direction = change
    return [*turning_points, elevations[-1]]


def _build_profile(
    distances_m: np.ndarray, elevations: np.ndarray, slopes: np.ndarray
) -> list[list[float | None]]:
    point_count = math.ceil(distances_m[-1] / MIN_PROFILE_SPACING_M) + 1
    positions = np.linspace(0, len(distances_m) - 1, min(point_count, MAX_PROFILE_POINT_COUNT))
    indexes = positions.round().astype(int)
    interval_starts = [0, *((indexes[:-1] + indexes[1:] + 1) // 2)]
    return [
        [round(distances_m[index]), round(elevations[index]), _round_slope(slope)]
        for index, slope in zip(indexes, np.maximum.reduceat(slopes, interval_starts), strict=True)
    ]


def _sample_terrain(
    model: ElevationModel, longitudes: np.ndarray, latitudes: np.ndarray
) -> list[TerrainSample]:
    starts = (longitudes[:-1], latitudes[:-1])
    bearings_deg = np.atleast_1d(WGS84.inv(*starts, longitudes[1:], latitudes[1:])[0])
    samples = []
    for offset_m in (0, -SIDE_OFFSET_M, SIDE_OFFSET_M):
        positions = WGS84.fwd(*starts, bearings_deg + 90, np.full_like(bearings_deg, offset_m))
        cells = model.georeference.find_cells(*positions[:2]).reshape(2, -1)
        values = np.column_stack(
            [model.sample_elevation(cells), model.sample_slope(cells), model.sample_aspect(cells)]
        )
        samples += [
            TerrainSample(elevation_m, slope_deg, aspect_deg, is_on_line=offset_m == 0)
            for elevation_m, slope_deg, aspect_deg in values.tolist()
            if not math.isnan(aspect_deg)
        ]
    return samples


def _round_slope(slope_deg: float) -> int | None:
    return None if math.isnan(slope_deg) else round(slope_deg)
