import pytest

from neve.routes.profile_chart import build_profile_chart


@pytest.mark.parametrize(
    ("slope_deg", "expected_color"),
    [(29, "#DCE6EE"), (30, "#F2E50A"), (44, "#DE055B"), (60, "#8A4FB0"), (None, "#9AA5B1")],
)
def test_interval_takes_the_color_of_its_steeper_end(slope_deg, expected_color):
    [(_points, color)] = build_profile_chart([[0, 900, 10], [100, 850, slope_deg]]).areas

    assert color == expected_color


def test_line_spans_the_view_box():
    assert build_profile_chart([[0, 900, 30], [400, 700, 30]]).line_points == "0.0,0.0 100.0,90.0"


def test_flat_route_looks_flat():
    assert build_profile_chart([[0, 501, 1], [400, 500, 1]]).line_points == "0.0,89.1 100.0,90.0"
