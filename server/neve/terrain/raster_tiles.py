"""Renders elevation and slope tiles."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageColor

from neve.terrain.colors import NO_DATA, SLOPE_COLORS
from neve.terrain.elevation_model import ElevationModel
from neve.terrain.geodesy import Bounds
from neve.terrain.tiles import Tile, find_pixel_axes

ELEVATION_TILE_SIZE = 512
SLOPE_TILE_SIZE = 256
TERRARIUM_OFFSET_M = 32768
# Indexed by the number of class limits that a slope reaches. The last entry is for voids.
SLOPE_PALETTE = np.array(
    [ImageColor.getcolor(color, "RGBA") for color in ("#0000", *SLOPE_COLORS.values(), NO_DATA)],
    np.uint8,
)
NO_DATA_INDEX = len(SLOPE_PALETTE) - 1


def render_elevation_tile(model: ElevationModel, bounds: Bounds, tile: Tile) -> bytes:
    """Return a Terrarium tile. Edge values repeat outside `bounds`, so that 3D shows no cliff."""
    rows, columns = find_pixel_axes(tile, ELEVATION_TILE_SIZE, bounds)
    elevations = model.sample_elevation(model.find_grid_cells(rows.centres, columns.centres))
    step_m = _get_elevation_step(tile.zoom)
    values = ((elevations / step_m).round() * step_m + TERRARIUM_OFFSET_M) * 256
    values = np.pad(values, (rows.padding, columns.padding), mode="edge")
    # Red, green and blue are the three low bytes of the big-endian value.
    return _encode_webp(values.astype(">u4")[..., np.newaxis].view(np.uint8)[..., 1:])


def render_slope_tile(model: ElevationModel, bounds: Bounds, tile: Tile) -> bytes:
    rows, columns = find_pixel_axes(tile, SLOPE_TILE_SIZE, bounds)
    slopes = model.sample_slope(model.find_grid_cells(rows.centres, columns.centres))
    indexes = np.where(np.isnan(slopes), NO_DATA_INDEX, np.digitize(slopes, list(SLOPE_COLORS)))
    indexes = np.pad(indexes, (rows.padding, columns.padding), constant_values=NO_DATA_INDEX)
    return _encode_webp(SLOPE_PALETTE.take(indexes, axis=0))


def _get_elevation_step(zoom: int) -> float:
    """Return the precision in metres: about 2% of a pixel's width, which hillshade cannot show."""
    return min(1.0, 2.0 ** (10 - zoom))


def _encode_webp(pixels: np.ndarray) -> bytes:
    output = BytesIO()
    # For lossless WebP, quality and method set the compression effort.
    Image.fromarray(pixels).save(output, "WEBP", lossless=True, quality=25, method=2)
    return output.getvalue()
