from types import SimpleNamespace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from neve.cells import ASPECTS, get_aspect
from neve.mountain_range.models import MountainRange
from neve.routes.exposure import compute_main_aspect, propose_cells
from neve.terrain.profile import TerrainSample

MOUNTAIN_RANGE = MountainRange(treeline_elevation_m=800, alpine_elevation_m=950)
ALPINE_CELLS = [f"{aspect}_alpine" for aspect in ASPECTS]


def build_sample(elevation_m=1100, slope_deg=35, aspect_deg=90, is_on_line=True):
    return TerrainSample(elevation_m, slope_deg, aspect_deg, is_on_line)


def propose_sample_cells(*samples, max_slope_deg=35):
    measurement = SimpleNamespace(samples=samples, max_slope_deg=max_slope_deg)
    return propose_cells(measurement, MOUNTAIN_RANGE)


@pytest.mark.parametrize(
    ("bearing_deg", "expected_aspect"),
    [(-10, "N"), (22.4, "N"), (22.5, "NE"), (337.5, "N"), (360, "N")],
)
def test_main_aspect_of_a_bearing(bearing_deg, expected_aspect):
    assert compute_main_aspect([build_sample(aspect_deg=bearing_deg)]) == expected_aspect


def test_steep_pitch_outweighs_a_gentle_exit_in_the_main_aspect():
    samples = [build_sample(slope_deg=40, aspect_deg=0), *[build_sample(slope_deg=20)] * 10]

    assert compute_main_aspect(samples) == "N"


def test_flat_route_has_no_main_aspect():
    assert compute_main_aspect([build_sample(slope_deg=3)]) is None


def test_uniform_slope_has_one_cell():
    assert propose_sample_cells(build_sample()) == ["E_alpine"]


def test_includes_both_aspects_near_their_limit():
    assert propose_sample_cells(build_sample(aspect_deg=340)) == ["N_alpine", "NW_alpine"]


def test_includes_both_bands_near_their_limit():
    assert propose_sample_cells(build_sample(elevation_m=925)) == ["E_alpine", "E_treeline"]


def test_includes_the_terrain_beside_the_line():
    gully_wall = build_sample(aspect_deg=0, is_on_line=False)

    assert propose_sample_cells(build_sample(), gully_wall) == ["N_alpine", "E_alpine"]


def test_band_crossed_only_on_flat_ground_has_every_aspect():
    assert propose_sample_cells(build_sample(slope_deg=3)) == ALPINE_CELLS


def test_line_across_a_void_has_every_aspect():
    assert propose_sample_cells(build_sample(), max_slope_deg=None) == ALPINE_CELLS


@given(st.lists(st.floats(0, 360), min_size=1, max_size=5))
def test_never_omits_the_cell_of_a_sloping_sample(bearings):
    cells = propose_sample_cells(*(build_sample(aspect_deg=bearing) for bearing in bearings))

    assert {f"{get_aspect(bearing)}_alpine" for bearing in bearings} <= set(cells)
