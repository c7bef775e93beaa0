"""Samples elevation, slope and aspect at any position.

Slope is computed on the model's own cells, with their size measured on the ground in metres.
Resampling to another grid first would smooth the terrain and understate steep slopes.

Every value depends on the position alone, not on the tile or block that it is read for, so
neither leaves a seam. Only a bounded number of blocks is in memory.
"""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cached_property, lru_cache
from itertools import product
from pathlib import Path

import numpy as np
import rasterio
from rasterio.enums import Resampling
from rasterio.fill import fillnodata
from rasterio.io import DatasetReader
from scipy import ndimage

from neve.terrain.geodesy import unproject_from_world
from neve.terrain.georeference import Georeference
from neve.terrain.lattice import evaluate_on_grid

BLOCK_SIZE = 512
# A cell's influence on a cubic spline is below float32 precision at this distance.
BLOCK_MARGIN = 16
MAX_CACHED_BLOCK_COUNT = 48
MAX_OVERVIEW_SIZE = 2048


class ElevationModel:
    """Reads a file that `normalize_model` wrote.

    The `cells` parameters are fractional rows and columns, stacked on the first axis.
    """

    def __init__(self, dataset: DatasetReader) -> None:
        self.dataset = dataset
        self.georeference = Georeference(dataset)
        self.resolution_m = round(self.georeference.cell_size_m, 1)
        self._get_block = lru_cache(MAX_CACHED_BLOCK_COUNT)(lambda index: _Block(self, index))

    def find_grid_cells(self, world_ys: np.ndarray, world_xs: np.ndarray) -> np.ndarray:
        """Return the cells under an evenly spaced Web Mercator grid."""
        return evaluate_on_grid(
            lambda y, x: self.georeference.find_cells(*unproject_from_world(x, y)),
            world_ys,
            world_xs,
        )

    def contains_cells(self, cells: np.ndarray) -> bool:
        return all(
            indexes.min() >= -0.5 and indexes.max() <= size - 0.5
            for indexes, size in zip(cells, self.dataset.shape, strict=True)
        )

    def sample_elevation(self, cells: np.ndarray) -> np.ndarray:
        """Return metres. Voids are interpolated, and edge values repeat outside the model."""
        return self._sample_blocks(cells, _Block.sample_elevation)

    def sample_slope(self, cells: np.ndarray) -> np.ndarray:
        """Return degrees, or NaN where a cell or one of its neighbours has no data."""
        return self._sample_blocks(cells, _Block.sample_slope)

    def sample_aspect(self, cells: np.ndarray) -> np.ndarray:
        """Return the downhill bearing in degrees from true north, or NaN as `sample_slope` does."""
        return self._sample_blocks(cells, _Block.sample_aspect)

    def sample_voids(self, cells: np.ndarray) -> np.ndarray:
        """Return True where the model has no data."""
        return self._sample_blocks(cells, _Block.sample_voids).astype(bool)

    def _sample_blocks(
        self, cells: np.ndarray, sample: Callable[["_Block", np.ndarray], np.ndarray]
    ) -> np.ndarray:
        values = np.empty(cells.shape[1:], np.float32)
        row_masks, column_masks = map(_split_by_block, cells, self.dataset.shape)
        for block_row, block_column in product(row_masks, column_masks):
            mask = row_masks[block_row] & column_masks[block_column]
            if mask.any():
                block = self._get_block((block_row, block_column))
                local_cells = [cells[0][mask] - block.rows[0], cells[1][mask] - block.columns[0]]
                values[mask] = sample(block, np.array(local_cells))
        return values

    def interpolate_voids(self, rows: np.ndarray, columns: np.ndarray) -> np.ndarray:
        """Return plausible elevations for cells without data."""
        overview = self._filled_overview
        scale = np.divide(overview.shape, self.dataset.shape)[:, np.newaxis]
        overview_cells = (np.stack([rows, columns]) + 0.5) * scale - 0.5
        return ndimage.map_coordinates(overview, overview_cells, order=1, mode="nearest")

    @cached_property
    def _filled_overview(self) -> np.ndarray:
        shape = tuple(min(size, MAX_OVERVIEW_SIZE) for size in self.dataset.shape)
        overview = self.dataset.read(1, out_shape=shape, resampling=Resampling.average)
        overview = fillnodata(overview, mask=~np.isnan(overview))
        # fillnodata reaches 100 cells; the nearest value fills larger voids.
        nearest_indexes = ndimage.distance_transform_edt(
            np.isnan(overview), return_distances=False, return_indices=True
        )
        return overview[tuple(nearest_indexes)]


def _split_by_block(indexes: np.ndarray, cell_count: int) -> dict[int, np.ndarray]:
    """Map each block index along one axis to the mask of the `indexes` that it serves."""
    block_indexes = indexes.clip(0, cell_count - 1).astype(np.int32) // BLOCK_SIZE
    return {
        block_index: block_indexes == block_index
        for block_index in range(block_indexes.min(), block_indexes.max() + 1)
    }


class _Block:
    """A square of cells with a margin. `cells` parameters are relative to its first cell."""

    def __init__(self, model: ElevationModel, index: tuple[int, int]) -> None:
        self._model = model
        self.rows, self.columns = (
            np.arange(start - BLOCK_MARGIN, min(start + BLOCK_SIZE, size) + BLOCK_MARGIN)
            for start, size in zip(np.multiply(index, BLOCK_SIZE), model.dataset.shape, strict=True)
        )
        rows = self.rows.clip(0, model.dataset.height - 1)
        columns = self.columns.clip(0, model.dataset.width - 1)
        window = ((rows[0], rows[-1] + 1), (columns[0], columns[-1] + 1))
        elevations = model.dataset.read(1, window=window)
        self._elevations = elevations[np.ix_(rows - rows[0], columns - columns[0])]
        is_outside = np.logical_or.outer(rows != self.rows, columns != self.columns)
        self._is_void = np.isnan(self._elevations) | is_outside

    def sample_elevation(self, cells: np.ndarray) -> np.ndarray:
        # Bilinear interpolation would show the cell edges in the hillshade.
        return ndimage.map_coordinates(
            self._spline_coefficients, cells, order=3, mode="nearest", prefilter=False
        )

    def sample_slope(self, cells: np.ndarray) -> np.ndarray:
        # Smoothstep weights. Linear ones would shrink a narrow steep band to its centre line.
        fractions = cells % 1
        eased_cells = cells - fractions + fractions**2 * (3 - 2 * fractions)
        slopes = ndimage.map_coordinates(self._slopes, eased_cells, order=1, mode="nearest")
        # Interpolation spreads NaN into the valid cells beside a void.
        is_unknown = np.isnan(slopes)
        slopes[is_unknown] = _sample_nearest(self._slopes, cells[:, is_unknown])
        return slopes

    def sample_aspect(self, cells: np.ndarray) -> np.ndarray:
        east, north = (_sample_nearest(component, cells) for component in self._gradient)
        return np.degrees(np.arctan2(-east, -north)) % 360

    def sample_voids(self, cells: np.ndarray) -> np.ndarray:
        return _sample_nearest(self._is_void, cells)

    @cached_property
    def _spline_coefficients(self) -> np.ndarray:
        elevations = self._elevations.copy()
        rows, columns = np.nonzero(np.isnan(elevations))
        if rows.size:
            elevations[rows, columns] = self._model.interpolate_voids(
                self.rows[rows], self.columns[columns]
            )
        return ndimage.spline_filter(elevations, mode="nearest", output=np.float32)

    @cached_property
    def _gradient(self) -> np.ndarray:
        """The rise per metre eastward and northward, by Horn's method."""
        elevations = np.where(self._is_void, np.nan, self._elevations)
        row_rise, column_rise = (ndimage.sobel(elevations, axis) / 8 for axis in (0, 1))
        (row_east, row_north), (column_east, column_north) = evaluate_on_grid(
            self._model.georeference.measure_steps, self.rows, self.columns
        )
        determinant = row_east * column_north - row_north * column_east
        east = (row_rise * column_north - column_rise * row_north) / determinant
        north = (column_rise * row_east - row_rise * column_east) / determinant
        return np.where(self._is_void, np.nan, [east, north]).astype(np.float32)

    @cached_property
    def _slopes(self) -> np.ndarray:
        return np.degrees(np.arctan(np.hypot(*self._gradient)))


def _sample_nearest(values: np.ndarray, cells: np.ndarray) -> np.ndarray:
    return ndimage.map_coordinates(values, cells, order=0, mode="nearest")


@contextmanager
def open_model(path: Path) -> Iterator[ElevationModel]:
    with rasterio.open(path, driver="GTiff") as dataset:
        yield ElevationModel(dataset)
