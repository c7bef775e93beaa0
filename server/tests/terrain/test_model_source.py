import numpy as np
import pytest
import rasterio
import rasterio.shutil

from neve.errors import InputError
from neve.terrain.elevation_model import open_model
from neve.terrain.model_source import normalize_model
from tests.geodata.builders import build_zip
from tests.terrain.builders import BOUNDS, CENTRE, add_void, define_plane, write_model

FLAT = define_plane(0)


@pytest.fixture
def model_path(tmp_path):
    return write_model(tmp_path / "model.tif", FLAT)


def normalize_file(path, bbox=None):
    output_path = path.with_name("normalized.tif")
    normalize_model(path, output_path, bbox)
    return output_path


def read_centre_elevation(path, bbox=None):
    with open_model(normalize_file(path, bbox)) as model:
        cells = model.georeference.find_cells(*CENTRE).reshape(2, 1)
        return round(float(model.sample_elevation(cells)[0]), 1)


def test_bbox_is_clipped_to_the_model(tmp_path):
    path = write_model(tmp_path / "model.tif", FLAT, crs="EPSG:4326")

    bounds = normalize_model(path, tmp_path / "normalized.tif", [-63.0, 48.0, -62.0, 48.56])

    assert bounds == [-63.0, 48.53, -62.98, 48.56]


def test_zipped_srtm_tile_is_read(tmp_path):
    path = tmp_path / "Téléchargement (1).ZIP"
    tile = np.full((1201, 1201), 640, ">i2").tobytes()
    path.write_bytes(build_zip({"srtm/N48W064.hgt": tile, "__MACOSX/srtm/._N48W064.hgt": b""}))

    assert read_centre_elevation(path, BOUNDS) == 640


def test_feet_are_converted(model_path):
    with rasterio.open(model_path, "r+") as dataset:
        dataset.units = ["ft"]

    assert read_centre_elevation(model_path) == 274.3


def test_scale_and_offset_are_applied(model_path):
    with rasterio.open(model_path, "r+") as dataset:
        dataset.scales, dataset.offsets = [0.1], [500]

    assert read_centre_elevation(model_path) == 590


def test_lidar_cells_are_averaged_to_5_m(tmp_path):
    bounds = [-63.001, 48.5491, -62.999, 48.5509]
    path = write_model(tmp_path / "lidar.tif", FLAT, bounds=bounds, size=200)

    with open_model(normalize_file(path)) as model:
        assert model.resolution_m == 5


@pytest.mark.parametrize(
    ("surface", "options", "expected_message"),
    [
        (FLAT, {"count": 3}, "is an image"),
        (FLAT, {"size": 18}, "cells are 247 m wide"),
        (FLAT, {"bounds": [-65, 48, -61, 49], "crs": "EPSG:4326"}, "299 km across"),
        (add_void(FLAT, radius_m=9000), {}, "has no data inside"),
    ],
)
def test_unusable_model_is_refused(tmp_path, surface, options, expected_message):
    path = write_model(tmp_path / "model.tif", surface, **options)

    with pytest.raises(InputError, match=expected_message):
        normalize_file(path)


@pytest.mark.parametrize(
    ("attribute", "value", "expected_message"),
    [
        ("crs", rasterio.CRS(), "has no coordinate reference system"),
        ("crs", "EPSG:4326", "coordinates do not match its reference system"),
        ("crs", "EPSG:2232", "coordinates are in feet and its elevations have no unit"),
        ("units", ["degree"], "in “degree”; expected m or ft"),
    ],
)
def test_missing_or_ambiguous_metadata_is_refused(model_path, attribute, value, expected_message):
    with rasterio.open(model_path, "r+") as dataset:
        setattr(dataset, attribute, value)

    with pytest.raises(InputError, match=expected_message):
        normalize_file(model_path)


def test_model_outside_the_bbox_is_refused(model_path):
    with pytest.raises(InputError, match="outside 1.4000,42.4000,1.8000,42.7000"):
        normalize_file(model_path, [1.4, 42.4, 1.8, 42.7])


def test_truncated_file_is_refused(model_path):
    model_path.write_bytes(model_path.read_bytes()[:40_000])

    with pytest.raises(InputError, match="damaged, incomplete"):
        normalize_file(model_path)


def test_file_that_refers_to_another_file_is_refused(model_path):
    path = model_path.with_name("reference.tif")
    rasterio.shutil.copy(model_path, path, driver="VRT")

    with pytest.raises(InputError, match="not in the format of its extension"):
        normalize_file(path)


def test_zip_with_several_models_is_refused(tmp_path):
    path = tmp_path / "tiles.zip"
    path.write_bytes(build_zip({"east.tif": b"", "west.tif": b""}))

    with pytest.raises(InputError, match="holds 2 elevation models"):
        normalize_file(path)
