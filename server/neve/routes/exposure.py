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
    elevations_m = [sample.elevation_m for sample in measurement.samples]
    lowest_m, highest_m = min(elevations_m, default=-inf), max(elevations_m, default=inf)
    has_void = measurement.max_slope_deg is None
    cells = []
    for band, (bottom_m, top_m) in _get_widened_bands(mountain_range).items():
        if highest_m < bottom_m or lowest_m > top_m:
            continue
        aspects = _collect_aspects(measurement.samples, bottom_m, top_m)
        # Flat ground has no aspect of its own, and the aspect inside a void is unknown.
        if has_void or not aspects:
            aspects = set(ASPECTS)
        cells += [format_cell(aspect, band) for aspect in aspects]
    return sort_cells(cells)


def compute_main_aspect(samples: list[TerrainSample]) -> str | None:
    """Return the aspect that holds most of the line, with steep samples weighing more."""
    weights: dict[str, float] = defaultdict(float)
    for sample in samples:
        if sample.is_on_line and sample.slope_deg >= MIN_SLOPE_DEG:
            weights[get_aspect(sample.aspect_deg)] += sample.slope_deg**SLOPE_WEIGHT_EXPONENT
    return max(weights, key=lambda aspect: weights[aspect], default=None)


def sort_cells(cells: Collection[str]) -> list[str]:
    return [cell for cell in CELLS if cell in cells]


def _collect_aspects(samples: list[TerrainSample], bottom_m: float, top_m: float) -> set[str]:
    bearings_deg = {
        round(sample.aspect_deg)
        for sample in samples
        if bottom_m <= sample.elevation_m <= top_m and sample.slope_deg >= MIN_SLOPE_DEG
    }
    offsets_deg = (-ASPECT_TOLERANCE_DEG, ASPECT_TOLERANCE_DEG)
    return {get_aspect(bearing + offset) for bearing in bearings_deg for offset in offsets_deg}


def _get_widened_bands(mountain_range: MountainRange) -> dict[str, tuple[float, float]]:
    """Return the bottom and top elevations of each band, widened by BAND_TOLERANCE_M."""
    treeline_m, alpine_m = mountain_range.treeline_elevation_m, mountain_range.alpine_elevation_m
    return {
        "alpine": (alpine_m - BAND_TOLERANCE_M, inf),
        "treeline": (treeline_m - BAND_TOLERANCE_M, alpine_m + BAND_TOLERANCE_M),
        "below": (-inf, treeline_m + BAND_TOLERANCE_M),
    }
