"""Derives the aspects and elevation bands of a route from the terrain along it.

A missing cell would hide an avalanche problem from a skier, so every doubt adds cells.
"""

from collections import defaultdict
from collections.abc import Collection
from math import inf

from neve.cells import ASPECTS, CELLS, format_cell, get_aspect
from neve.mountain_range.models import MountainRange
from neve.terrain.profile import LineMeasurement, TerrainSample

# Below this angle, the aspect of a sample is mostly noise of the elevation model.
MIN_SLOPE_DEG = 10
ASPECT_TOLERANCE_DEG = 10
BAND_TOLERANCE_M = 30
# Skiers name a route's aspect after its steep pitch: 100 m at 40° weigh as much as 1,600 m at 20°.
SLOPE_WEIGHT_EXPONENT = 4


def propose_cells(measurement: LineMeasurement, mountain_range: MountainRange) -> list[str]:
    aspects_by_band: dict[str, set[str]] = defaultdict(set)
    for sample in measurement.samples:
        for band in _list_bands(sample.elevation_m, sample.elevation_m, mountain_range):
            aspects_by_band[band].update(_list_aspects(sample))

    elevations = [sample.elevation_m for sample in measurement.samples]
    bands = _list_bands(min(elevations, default=-inf), max(elevations, default=inf), mountain_range)
    # Flat ground has no aspect of its own, and the aspect inside a void of the model is unknown.
    if measurement.max_slope_deg is None:
        aspects_by_band.clear()
    return sort_cells(
        {format_cell(aspect, band) for band in bands for aspect in aspects_by_band[band] or ASPECTS}
    )


def compute_main_aspect(samples: list[TerrainSample]) -> str | None:
    """Return the aspect that holds most of the line, with steep samples weighing more."""
    weights: dict[str, float] = defaultdict(float)
    for sample in samples:
        if sample.is_on_line and sample.slope_deg >= MIN_SLOPE_DEG:
            weights[get_aspect(sample.aspect_deg)] += sample.slope_deg**SLOPE_WEIGHT_EXPONENT
    return max(weights, key=lambda aspect: weights[aspect], default=None)


def sort_cells(cells: Collection[str]) -> list[str]:
    return [cell for cell in CELLS if cell in cells]


def _list_aspects(sample: TerrainSample) -> list[str]:
    if sample.slope_deg < MIN_SLOPE_DEG:
        return []
    offsets = (-ASPECT_TOLERANCE_DEG, ASPECT_TOLERANCE_DEG)
    return [get_aspect(sample.aspect_deg + offset) for offset in offsets]


def _list_bands(low_m: float, high_m: float, mountain_range: MountainRange) -> list[str]:
    """Return the bands within BAND_TOLERANCE_M of the elevations from `low_m` to `high_m`."""
    treeline_m, alpine_m = mountain_range.treeline_elevation_m, mountain_range.alpine_elevation_m
    limits = {
        "alpine": (alpine_m, inf),
        "treeline": (treeline_m, alpine_m),
        "below": (-inf, treeline_m),
    }
    return [
        band
        for band, (bottom_m, top_m) in limits.items()
        if low_m - BAND_TOLERANCE_M <= top_m and high_m + BAND_TOLERANCE_M >= bottom_m
    ]
