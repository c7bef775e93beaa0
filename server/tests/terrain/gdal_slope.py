"""Compares a slope archive with the result of `gdaldem slope`."""

import shutil
import subprocess
import tempfile
from pathlib import Path

import numpy as np
import rasterio
from pyproj import Geod, Transformer
from rasterio import Affine

from tests.terrain.archives import read_slope_classes

GDALDEM_PATH = shutil.which("gdaldem")


def measure_slope_agreement(model_path, slope_archive_path):
    """Return the fraction of GDAL's cells of 30° or more that have its class in the archive."""
    with rasterio.open(model_path) as model:
        slopes = _compute_gdal_slopes(model)
        rows, columns = np.nonzero(slopes >= 30)
        transformer = Transformer.from_crs(model.crs, "EPSG:4326", always_xy=True)
        positions = transformer.transform(*model.xy(rows, columns))
    expected_classes = np.minimum(slopes[rows, columns] // 5 * 5, 45)
    return np.mean(read_slope_classes(slope_archive_path, *positions) == expected_classes)


def _compute_gdal_slopes(model):
    # Before GDAL 3.11, gdaldem has one scale for both axes, which is wrong for cells in degrees.
    # It receives the same cells with their size in metres.
    cell_width_m, cell_height_m = _measure_cell(model)
    transform = Affine.scale(cell_width_m, -cell_height_m)
    profile = model.meta | {"driver": "GTiff", "crs": None, "transform": transform}
    with tempfile.TemporaryDirectory() as directory:
        input_path, output_path = Path(directory, "model.tif"), Path(directory, "slope.tif")
        with rasterio.open(input_path, "w", **profile) as metric_model:
            metric_model.write(model.read())
        subprocess.run([GDALDEM_PATH, "slope", "-q", input_path, output_path], check=True)
        with rasterio.open(output_path) as slopes:
            return slopes.read(1)


def _measure_cell(model):
    if model.crs.is_projected:
        return model.res
    (longitude, latitude), (width_deg, height_deg) = model.lnglat(), model.res
    return Geod(ellps="WGS84").line_lengths(
        [longitude - width_deg, longitude, longitude], [latitude, latitude, latitude + height_deg]
    )
