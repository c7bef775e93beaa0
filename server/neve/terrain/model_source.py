"""Validates an operator's elevation model and converts it to the form that the pipeline reads."""

import math
import warnings
import zipfile
from pathlib import Path, PurePosixPath

import numpy as np
import rasterio
from pyproj import CRS
from rasterio import Affine
from rasterio.enums import ColorInterp
from rasterio.errors import NotGeoreferencedWarning, RasterioIOError
from rasterio.io import DatasetReader
from rasterio.windows import Window

from neve.errors import InputError
from neve.terrain.geodesy import WGS84, Bounds, format_bounds, intersect_bounds
from neve.terrain.georeference import Georeference

# Formats that can refer to other files or to URLs, such as VRT, are left out.
DRIVERS = {".tif": "GTiff", ".tiff": "GTiff", ".hgt": "SRTMHGT"}
METRES_PER_UNIT = {
    **dict.fromkeys(("m", "metre", "metres", "meter", "meters"), 1.0),
    **dict.fromkeys(("ft", "foot", "feet"), 0.3048),
    "us survey foot": 1200 / 3937,
}
# Values outside this interval are undeclared nodata markers, such as -9999.
MIN_ELEVATION_M = -450
MAX_ELEVATION_M = 8900
# Finer cells are averaged: they show boulders and ditches that the snowpack covers.
MIN_CELL_SIZE_M = 5
# Coarser cells average steep slopes away.
MAX_CELL_SIZE_M = 100
MAX_SIDE_LENGTH_KM = 200
MAX_UNPACKED_SIZE_MB = 4000
# Cells kept around the bounds, so that slope and interpolation are exact up to the edge.
MARGIN_CELL_COUNT = 8
# Rounding to 1/64 m halves the stored file and changes no slope by more than 0.1°.
ELEVATION_STEP_M = 1 / 64
GDAL_OPTIONS = {
    "GDAL_CACHEMAX": 256 * 2**20,
    # GDAL opens a sidecar file, such as a mask, with any driver.
    "GDAL_DISABLE_READDIR_ON_OPEN": "EMPTY_DIR",
}


def normalize_model(source_path: Path, output_path: Path, bbox: Bounds | None) -> list[float]:
    """Write the part of a model inside `bbox` as a GeoTIFF in metres, with NaN in its voids.

    The CRS and the cell alignment stay the same. Returns the bounds of that part.
    """
    try:
        with rasterio.Env(**GDAL_OPTIONS), _open_source(source_path) as source:
            _validate_source(source)
            georeference = Georeference(source)
            bounds = _clip_bounds(_compute_bounds(source, georeference), bbox)
            _validate_cell_size(georeference.cell_size_m)
            _write_model(source, georeference, bounds, output_path)
    except (RasterioIOError, zipfile.BadZipFile) as error:
        raise InputError(
            "The elevation model is damaged, incomplete or not in the format of its extension."
            " An .hgt file must keep its original name, such as N48W067.hgt."
        ) from error
    return bounds


def _open_source(path: Path) -> DatasetReader:
    location = str(path.absolute())
    if path.suffix.lower() == ".zip":
        location = f"/vsizip/{{{location}}}/{_find_zipped_model(path)}"
    driver = DRIVERS.get(PurePosixPath(location).suffix.lower())
    if driver is None:
        raise InputError("The elevation model must be a .tif, .tiff, .hgt or .zip file.")
    with warnings.catch_warnings(action="ignore", category=NotGeoreferencedWarning):
        return rasterio.open(location, driver=driver)


def _find_zipped_model(path: Path) -> str:
    with zipfile.ZipFile(path) as archive:
        members = [
            member
            for member in archive.infolist()
            if member.filename.lower().endswith(tuple(DRIVERS))
            and not member.filename.startswith("__MACOSX/")
        ]
    if len(members) != 1:
        raise InputError(
            "The ZIP file holds %(count)s elevation models; expected one .tif or .hgt file.",
            count=len(members),
        )
    _validate_unpacked_size(members[0].file_size)
    return members[0].filename


def _validate_unpacked_size(size_bytes: int) -> None:
    if size_bytes > MAX_UNPACKED_SIZE_MB * 10**6:
        raise InputError(
            "The elevation model unpacks to more than %(limit)s MB.", limit=MAX_UNPACKED_SIZE_MB
        )


def _validate_source(source: DatasetReader) -> None:
    has_crs = source.crs and (source.crs.is_projected or source.crs.is_geographic)
    if not has_crs or source.transform.is_identity:
        raise InputError("The elevation model has no coordinate reference system.")
    data_band_count = sum(band != ColorInterp.alpha for band in source.colorinterp)
    if data_band_count != 1 or source.dtypes[0] == "uint8":
        raise InputError("The file is an image, such as a hillshade, and holds no elevations.")


def _validate_cell_size(cell_size_m: float) -> None:
    if round(cell_size_m) > MAX_CELL_SIZE_M:
        raise InputError(
            "The elevation model's cells are %(size)s m wide, which hides steep slopes."
            " The limit is %(limit)s m.",
            size=round(cell_size_m),
            limit=MAX_CELL_SIZE_M,
        )


def _compute_bounds(source: DatasetReader, georeference: Georeference) -> list[float]:
    rows, columns = (np.linspace(-0.5, size - 0.5) for size in source.shape)
    longitudes, latitudes = georeference.locate_cells(*np.meshgrid(rows, columns))
    if not (np.all(abs(longitudes) < 181) and np.all(abs(latitudes) < 85)):
        raise InputError("The elevation model's coordinates do not match its reference system.")
    edges = (longitudes.min(), latitudes.min(), longitudes.max(), latitudes.max())
    return [round(float(edge), 6) for edge in edges]


def _clip_bounds(model_bounds: Bounds, bbox: Bounds | None) -> list[float]:
    bbox = bbox or (-180, -85, 180, 85)
    bounds = intersect_bounds(model_bounds, bbox)
    if bounds is None:
        raise InputError(
            "The elevation model covers %(model_bounds)s, which is outside %(bbox)s.",
            model_bounds=format_bounds(model_bounds),
            bbox=format_bounds(bbox),
        )
    west, south, east, north = bounds
    side_length_km = max(WGS84.line_lengths([west, east, east], [south, south, north])) / 1000
    if side_length_km > MAX_SIDE_LENGTH_KM:
        raise InputError(
            "The map would be %(length)s km across; the limit is %(limit)s km.",
            length=math.ceil(side_length_km),
            limit=MAX_SIDE_LENGTH_KM,
        )
    return bounds


def _get_metres_per_unit(source: DatasetReader) -> float:
    axes = CRS.from_user_input(source.crs).axis_info
    unit = source.units[0] or next((axis.unit_name for axis in axes if axis.direction == "up"), "")
    if not unit and "foot" in axes[0].unit_name:
        raise InputError(
            "The elevation model's coordinates are in feet and its elevations have no unit."
            " Set the band's unit to m or ft."
        )
    if unit and unit.lower() not in METRES_PER_UNIT:
        raise InputError("The elevations are in “%(unit)s”; expected m or ft.", unit=unit)
    return METRES_PER_UNIT[unit.lower() or "m"]


def _find_window(
    source: DatasetReader, georeference: Georeference, bounds: Bounds, margin: int
) -> Window:
    west, south, east, north = bounds
    positions = np.meshgrid(np.linspace(west, east), np.linspace(south, north))
    cells = georeference.find_cells(*positions).reshape(2, -1)
    starts = (cells.min(axis=1) - margin).clip(0, source.shape).astype(int)
    stops = (cells.max(axis=1) + margin).clip(0, source.shape).astype(int)
    return Window.from_slices(*zip(starts, stops, strict=True))


def _write_model(
    source: DatasetReader, georeference: Georeference, bounds: Bounds, output_path: Path
) -> None:
    factor = max(1, round(MIN_CELL_SIZE_M / georeference.cell_size_m))
    window = _find_window(source, georeference, bounds, MARGIN_CELL_COUNT * factor)
    _validate_unpacked_size(window.width * window.height * np.dtype(source.dtypes[0]).itemsize)
    metres_per_unit = _get_metres_per_unit(source)
    no_data_error = InputError(
        "The elevation model has no data inside %(bounds)s.", bounds=format_bounds(bounds)
    )
    if min(window.width, window.height) < factor:
        raise no_data_error

    # Each block is read from `factor` squared times as many cells, which must fit in memory.
    block_size = 256 if factor <= 10 else 16
    has_data = False
    with rasterio.open(
        output_path,
        "w",
        driver="GTiff",
        width=window.width // factor,
        height=window.height // factor,
        count=1,
        dtype="float32",
        nodata=np.nan,
        crs=source.crs,
        transform=source.window_transform(window) @ Affine.scale(factor),
        tiled=True,
        blockxsize=block_size,
        blockysize=block_size,
        compress="zstd",
        predictor=3,
    ) as output:
        for _, block in output.block_windows():
            column, row, width, height = (value * factor for value in block.flatten())
            source_block = Window(window.col_off + column, window.row_off + row, width, height)
            elevations = _read_elevations(source, source_block, metres_per_unit)
            means = elevations.reshape(block.height, factor, block.width, factor).mean(axis=(1, 3))
            has_data = has_data or means.count() > 0
            rounded = (means.filled(np.nan) / ELEVATION_STEP_M).round() * ELEVATION_STEP_M
            output.write(rounded.astype(np.float32), 1, window=block)
    if not has_data:
        raise no_data_error


def _read_elevations(
    source: DatasetReader, window: Window, metres_per_unit: float
) -> np.ma.MaskedArray:
    values = source.read(1, window=window, masked=True).astype(np.float64)
    elevations = (values * source.scales[0] + source.offsets[0]) * metres_per_unit
    return np.ma.masked_outside(np.ma.masked_invalid(elevations), MIN_ELEVATION_M, MAX_ELEVATION_M)
