import pytest

from neve.errors import InputError
from neve.terrain.elevation_model import open_model
from neve.terrain.profile import measure_line
from tests.terrain.builders import add_void, define_plane, locate_offset, write_model

EAST_FACE = define_plane(35, aspect_deg=90)


def measure_offsets(directory, *offsets, surface=EAST_FACE, **options):
    with open_model(write_model(directory / "model.tif", surface, **options)) as model:
        return measure_line(model, [locate_offset(*offset) for offset in offsets])


def test_fall_line_has_its_length_and_loss(tmp_path):
    line = measure_offsets(tmp_path, (0, 0), (1000, 0))

    assert (round(line.length_m), line.gain_m, line.loss_m) == (1000, 0, 700)


def test_climb_and_descent_are_counted_separately(tmp_path):
    line = measure_offsets(tmp_path, (0, 0), (-500, 0), (-300, 0))

    assert (line.gain_m, line.loss_m) == pytest.approx((350, 140), abs=2)


def test_small_undulations_add_no_gain(tmp_path):
    zigzag = [(2 * (index % 2), 20 * index) for index in range(41)]

    assert measure_offsets(tmp_path, *zigzag).gain_m == 0


def test_traverse_reports_the_slope_of_the_terrain(tmp_path):
    assert measure_offsets(tmp_path, (0, 0), (0, 500)).max_slope_deg == 35


def test_profile_runs_from_end_to_end(tmp_path):
    profile = measure_offsets(tmp_path, (0, 0), (1000, 0)).profile

    assert (profile[0], profile[-1]) == ([0, 900, 35], [1000, 200, 35])


def test_aspect_refers_to_true_north_in_a_rotated_grid(tmp_path):
    # Grid north of the Canada Atlas Lambert projection is 29° from true north here.
    line = measure_offsets(tmp_path, (0, 0), (200, 0), crs="EPSG:3979")

    assert {round(sample.aspect_deg) for sample in line.samples} == {90}


def test_line_through_a_void_has_no_steepest_slope(tmp_path):
    line = measure_offsets(tmp_path, (-500, 0), (500, 0), surface=add_void(EAST_FACE))

    assert line.max_slope_deg is None


@pytest.mark.parametrize(
    ("end_offset", "expected_message"),
    [((5000, 0), "leaves the area"), ((50, 0), "no data along"), ((0, 0), "length of zero")],
)
def test_unmeasurable_line_is_refused(tmp_path, end_offset, expected_message):
    with pytest.raises(InputError, match=expected_message):
        measure_offsets(tmp_path, (0, 0), end_offset, surface=add_void(EAST_FACE))
