"""Builds the three archives of a map."""

import math
import shutil
import tempfile
from collections.abc import Callable
from functools import partial
from itertools import count
from pathlib import Path

from pmtiles.tile import TileType

from neve.terrain.archives import Tileset, write_archive
from neve.terrain.elevation_model import ElevationModel, open_model
from neve.terrain.features import LAYER_NAMES, FeatureIndex
from neve.terrain.geodesy import EQUATOR_LENGTH_M, Bounds
from neve.terrain.model_source import normalize_model
from neve.terrain.osm import read_osm_features
from neve.terrain.raster_tiles import (
    ELEVATION_TILE_SIZE,
    SLOPE_TILE_SIZE,
    render_elevation_tile,
    render_slope_tile,
)
from neve.terrain.tiles import Tile, list_tiles
from neve.terrain.vector_tiles import render_vector_tile

# Receives the completed fraction of a job, from 0 to 1.
ProgressCallback = Callable[[float], None]

MIN_ZOOM = 6
# A model with smaller cells has contours to zoom 14 instead of 13.
FINE_RESOLUTION_M = 12
# One more zoom level triples the elevation archive, which 10% of resolution does not justify.
MIN_ELEVATION_PIXELS_PER_CELL = 0.9
# With fewer, more than 5% of the steep cells of rugged terrain show a neighbour's class.
MIN_SLOPE_PIXELS_PER_CELL = 2.25


def ignore_progress(fraction: float) -> None:
    """The default ProgressCallback."""


def build_archives(
    model: ElevationModel,
    bounds: Bounds,
    base_features: FeatureIndex,
    output_directory: Path,
    report_progress: ProgressCallback = ignore_progress,
) -> dict[str, Path]:
    """Write elevation.pmtiles, slope.pmtiles and vector.pmtiles, and return their paths by name."""
    tilesets = _define_tilesets(model, bounds)
    renderers = {
        "elevation": partial(render_elevation_tile, model, bounds),
        "slope": partial(render_slope_tile, model, bounds),
        "vector": partial(
            render_vector_tile,
            model,
            bounds,
            base_features,
            tilesets["vector"].zooms[-1],
        ),
    }
    tile_count = sum(len(list_tiles(bounds, tileset.zooms)) for tileset in tilesets.values())
    tile_numbers = count(1)

    def render_tile(name: str, tile: Tile) -> bytes:
        content = renderers[name](tile)
        report_progress(next(tile_numbers) / tile_count)
        return content

    paths = {name: output_directory / f"{name}.pmtiles" for name in tilesets}
    for name, tileset in tilesets.items():
        write_archive(paths[name], tileset, bounds, partial(render_tile, name))
    return paths


def build_archives_from_files(
    model_path: Path,
    osm_path: Path | None,
    bbox: Bounds | None,
    output_directory: Path,
    report_progress: ProgressCallback = ignore_progress,
) -> dict[str, Path]:
    """Run `build_archives` on an operator's files. A failure leaves `output_directory` as it is."""
    with tempfile.TemporaryDirectory() as directory:
        normalized_path = Path(directory, "model.tif")
        bounds = normalize_model(model_path, normalized_path, bbox)
        base_features = read_osm_features(osm_path, bounds) if osm_path else FeatureIndex([])
        with open_model(normalized_path) as model:
            paths = build_archives(model, bounds, base_features, Path(directory), report_progress)
        output_directory.mkdir(parents=True, exist_ok=True)
        return {name: Path(shutil.copy(path, output_directory)) for name, path in paths.items()}


def _define_tilesets(model: ElevationModel, bounds: Bounds) -> dict[str, Tileset]:
    parallel_length_m = EQUATOR_LENGTH_M * math.cos(math.radians((bounds[1] + bounds[3]) / 2))

    def compute_zoom(tile_size: int, pixels_per_cell: float) -> int:
        world_size = parallel_length_m / model.resolution_m * pixels_per_cell
        return math.ceil(math.log2(world_size / tile_size))

    elevation_zoom = compute_zoom(ELEVATION_TILE_SIZE, MIN_ELEVATION_PIXELS_PER_CELL)
    slope_zoom = max(14, compute_zoom(SLOPE_TILE_SIZE, MIN_SLOPE_PIXELS_PER_CELL))
    vector_zoom = 14 if model.resolution_m < FINE_RESOLUTION_M else 13
    layers = [{"id": name, "fields": {}} for name in LAYER_NAMES]
    return {
        "elevation": Tileset(
            TileType.WEBP, range(MIN_ZOOM, elevation_zoom + 1), {"encoding": "terrarium"}
        ),
        # A map requests 256 px tiles one zoom level higher than 512 px tiles.
        "slope": Tileset(TileType.WEBP, range(MIN_ZOOM + 1, slope_zoom + 1), {}),
        "vector": Tileset(
            TileType.MVT, range(MIN_ZOOM, vector_zoom + 1), {"vector_layers": layers}
        ),
    }
