"""Traces contour lines."""

import math

import contourpy
import numpy as np
import shapely

from neve.terrain.elevation_model import ElevationModel
from neve.terrain.features import MapFeature

CONTOUR_INTERVAL_M = 20
INDEX_INTERVAL_M = 100
# A lake or plain exactly at a contour's elevation would otherwise be traced as rounding noise.
LEVEL_OFFSET_M = 0.05


def trace_contours(
    model: ElevationModel, world_ys: np.ndarray, world_xs: np.ndarray, interval_m: int
) -> list[MapFeature]:
    """Return one feature per elevation, traced on an evenly spaced grid. Lines stop at voids."""
    cells = model.find_grid_cells(world_ys, world_xs)
    elevations = model.sample_elevation(cells)
    generator = contourpy.contour_generator(
        world_xs,
        world_ys,
        np.ma.masked_array(elevations, model.sample_voids(cells)),
        line_type=contourpy.LineType.Separate,
    )
    lowest_level_m = math.floor(elevations.min() / interval_m) * interval_m
    return [
        MapFeature(
            "contour",
            shapely.multilinestrings([shapely.linestrings(line) for line in lines]),
            {"ele": level_m, "is_index": level_m % INDEX_INTERVAL_M == 0},
        )
        for level_m in range(lowest_level_m, math.ceil(elevations.max()), interval_m)
        if (lines := generator.lines(level_m + LEVEL_OFFSET_M))
    ]
