"""The Web Mercator tile grid."""

import math
from typing import NamedTuple

import numpy as np
from pmtiles.tile import zxy_to_tileid

from neve.terrain.geodesy import Bounds, project_bounds


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int


class PixelAxis(NamedTuple):
    """The rows or the columns of a tile that intersect the map's bounds."""

    # World coordinates of the pixel centres.
    centres: np.ndarray
    # Counts of the tile's other pixels, before and after these.
    padding: tuple[int, int]


def list_tiles(bounds: Bounds, zooms: range) -> list[Tile]:
    """Return the tiles that intersect `bounds`, in the order of a PMTiles archive."""
    left, top, right, bottom = project_bounds(bounds)
    tiles = [
        Tile(zoom, x, y)
        for zoom in zooms
        for x in _find_indexes(left, right, 2**zoom)
        for y in _find_indexes(top, bottom, 2**zoom)
    ]
    return sorted(tiles, key=lambda tile: zxy_to_tileid(*tile))


def find_pixel_axes(tile: Tile, tile_size: int, bounds: Bounds) -> list[PixelAxis]:
    """Return the rows, then the columns, of `tile` that intersect `bounds`."""
    left, top, right, bottom = project_bounds(bounds)
    world_size = tile_size * 2**tile.zoom
    axes = []
    for tile_index, low, high in ((tile.y, top, bottom), (tile.x, left, right)):
        tile_start, tile_stop = tile_index * tile_size, (tile_index + 1) * tile_size
        pixels = _find_indexes(low, high, world_size)
        start, stop = max(pixels.start, tile_start), min(pixels.stop, tile_stop)
        centres = (np.arange(start, stop) + 0.5) / world_size
        axes.append(PixelAxis(centres, (start - tile_start, tile_stop - stop)))
    return axes


def _find_indexes(low: float, high: float, world_size: int) -> range:
    return range(math.floor(low * world_size), math.ceil(high * world_size))
