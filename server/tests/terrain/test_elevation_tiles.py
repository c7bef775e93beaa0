import numpy as np
import pytest

from neve.terrain import elevation_model
from tests.terrain.archives import build_test_archives, read_elevations
from tests.terrain.builders import add_void, define_hills, define_plane, locate_offset, write_model

OFFSETS_M = np.arange(-1400.0, 1400.0, 5)


def read_diagonal(model_path, surface):
    archive = build_test_archives(write_model(model_path, surface))["elevation"]
    return read_elevations(archive, *locate_offset(OFFSETS_M, OFFSETS_M))


def test_tiles_follow_the_surface_across_their_edges(tmp_path):
    surface = define_hills(amplitude_m=10)

    elevations = read_diagonal(tmp_path / "hills.tif", surface)

    assert elevations == pytest.approx(surface(OFFSETS_M, OFFSETS_M), abs=1)


def test_processing_blocks_leave_no_seam(tmp_path, monkeypatch):
    surface = add_void(define_hills())
    single_block_elevations = read_diagonal(tmp_path / "single.tif", surface)
    monkeypatch.setattr(elevation_model, "BLOCK_SIZE", 40)

    elevations = read_diagonal(tmp_path / "blocks.tif", surface)

    np.testing.assert_array_equal(elevations, single_block_elevations)


def test_void_is_filled_from_its_surroundings(tmp_path):
    elevations = read_diagonal(tmp_path / "void.tif", add_void(define_plane(0), -9999))

    assert set(elevations) == {900}


def test_edge_elevation_repeats_beyond_the_model(tmp_path):
    archives = build_test_archives(write_model(tmp_path / "flat.tif", define_plane(0)))

    assert read_elevations(archives["elevation"], *locate_offset(2500, 0)) == [900]
