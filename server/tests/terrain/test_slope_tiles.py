import numpy as np
import pytest

from neve.terrain import elevation_model
from tests.terrain.archives import NO_DATA, build_test_archives, read_slope_classes
from tests.terrain.builders import add_void, define_hills, define_plane, locate_offset, write_model
from tests.terrain.gdal_slope import GDALDEM_PATH, measure_slope_agreement

# Diagonals that cross tile edges in both directions, in steps smaller than a pixel.
OFFSETS_M = np.arange(-1200.0, 1200.0, 2)
DIAGONALS = locate_offset(np.tile(OFFSETS_M, 2), np.concatenate([OFFSETS_M, -OFFSETS_M]))


def build_slope_archive(model_path, surface, **options):
    return build_test_archives(write_model(model_path, surface, **options))["slope"]


@pytest.mark.parametrize(
    ("slope_deg", "expected_class"), [(29.8, 0), (30.2, 30), (35.2, 35), (44.8, 40), (45.2, 45)]
)
def test_plane_has_one_class_across_tile_edges(tmp_path, slope_deg, expected_class):
    archive = build_slope_archive(tmp_path / "plane.tif", define_plane(slope_deg))

    assert set(read_slope_classes(archive, *DIAGONALS)) == {expected_class}


@pytest.mark.parametrize("crs", ["EPSG:4326", "EPSG:3857", "EPSG:3979", "EPSG:2947"])
def test_slope_is_measured_on_the_ground_in_any_crs(tmp_path, crs):
    archive = build_slope_archive(tmp_path / "plane.tif", define_plane(35.2, 60), crs=crs)

    assert set(read_slope_classes(archive, *DIAGONALS)) == {35}


@pytest.mark.skipif(GDALDEM_PATH is None, reason="gdaldem is not installed.")
@pytest.mark.parametrize(
    ("crs", "cell_size_m"), [("EPSG:32620", 25), ("EPSG:4326", 25), ("EPSG:32620", 5)]
)
def test_classes_of_rugged_terrain_agree_with_gdaldem(tmp_path, crs, cell_size_m):
    surface = define_hills(amplitude_m=1.5 * cell_size_m, wavelength_m=8.3 * cell_size_m)
    radius_m = 50 * cell_size_m
    bounds = [*locate_offset(-radius_m, -radius_m), *locate_offset(radius_m, radius_m)]
    model_path = write_model(tmp_path / "hills.tif", surface, crs=crs, bounds=bounds, size=100)

    assert measure_slope_agreement(model_path, build_test_archives(model_path)["slope"]) >= 0.95


def test_processing_blocks_leave_no_seam(tmp_path, monkeypatch):
    single_block_archive = build_slope_archive(tmp_path / "single.tif", define_hills())
    monkeypatch.setattr(elevation_model, "BLOCK_SIZE", 40)

    archive = build_slope_archive(tmp_path / "blocks.tif", define_hills())

    np.testing.assert_array_equal(
        read_slope_classes(archive, *DIAGONALS),
        read_slope_classes(single_block_archive, *DIAGONALS),
    )


@pytest.mark.parametrize(
    ("void_value", "profile"),
    [(np.nan, {}), (-9999, {}), (0, {"nodata": 0}), (-32768, {"dtype": "int16"})],
)
def test_void_is_grey_and_its_edge_is_not_steep(tmp_path, void_value, profile):
    surface = add_void(define_plane(10), void_value)

    archive = build_slope_archive(tmp_path / "void.tif", surface, **profile)

    assert read_slope_classes(archive, *locate_offset(0, 0)) == [NO_DATA]
    assert set(read_slope_classes(archive, *DIAGONALS)) == {0, NO_DATA}


def test_area_beyond_the_model_is_grey(tmp_path):
    archive = build_slope_archive(tmp_path / "plane.tif", define_plane(10))

    assert read_slope_classes(archive, *locate_offset(1650, 0)) == [NO_DATA]
