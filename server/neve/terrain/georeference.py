"""Relates the cells of a raster in any CRS to positions and distances on the ground."""

import numpy as np
from pyproj import Transformer
from rasterio.io import DatasetReader

from neve.terrain.geodesy import WGS84


class Georeference:
    """Row and column indexes are fractional; whole values are cell centres."""

    def __init__(self, dataset: DatasetReader) -> None:
        self._transform = dataset.transform
        self._transformer = Transformer.from_crs(dataset.crs, "EPSG:4326", always_xy=True)
        centre_steps = self.measure_steps(
            np.array([dataset.height / 2]), np.array([dataset.width / 2])
        )
        # The longer side of a cell.
        self.cell_size_m = float(np.linalg.norm(centre_steps, axis=1).max())

    def locate_cells(self, rows: np.ndarray, columns: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """Return the longitudes and latitudes of cells."""
        x, y = self._transform @ (columns + 0.5, rows + 0.5)
        return self._transformer.transform(x, y)

    def find_cells(self, longitudes: np.ndarray, latitudes: np.ndarray) -> np.ndarray:
        """Return the rows and columns of positions, stacked on the first axis."""
        x, y = self._transformer.transform(longitudes, latitudes, direction="INVERSE")
        columns, rows = ~self._transform @ (x, y)
        return np.stack([rows, columns]) - 0.5

    def measure_steps(self, rows: np.ndarray, columns: np.ndarray) -> np.ndarray:
        """Return the ground vectors from each cell to the next row and column, in metres.

        The first axis is (row, column) and the second is (east, north).
        """
        origins = self.locate_cells(rows, columns)
        steps = []
        for neighbours in ((rows + 1, columns), (rows, columns + 1)):
            bearings_deg, _, distances_m = WGS84.inv(*origins, *self.locate_cells(*neighbours))
            bearings = np.radians(bearings_deg)
            steps.append([distances_m * np.sin(bearings), distances_m * np.cos(bearings)])
        return np.array(steps)
