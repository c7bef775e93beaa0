import pytest
from shapely import box

from neve.maps.service import open_elevation_model
from neve.routes.service import apply_range_settings, remeasure_routes
from tests.maps.builders import create_range_map
from tests.mountain_range.builders import create_range
from tests.routes.builders import DESCENT, import_route, update_route

pytestmark = pytest.mark.usefixtures("range_map")


def replace_terrain(**options):
    create_range_map(**options)
    with open_elevation_model() as model:
        remeasure_routes(model)


def test_figures_come_from_the_elevation_model():
    route = import_route([[*DESCENT[0], 0], [*DESCENT[1], 2500]])

    figures = (route.length_km, route.elevation_gain_m, route.elevation_loss_m, route.max_slope_deg)
    assert figures == (0.15, 0, 103, 35)


def test_proposes_the_cells_of_the_slope():
    assert import_route().cells == ["E_treeline", "E_below"]


@pytest.mark.parametrize(
    ("coordinates", "expected_kind"), [(DESCENT, "descent"), (DESCENT[::-1], "ascent")]
)
def test_infers_a_missing_kind(coordinates, expected_kind):
    assert import_route(coordinates).kind == expected_kind


def test_reverses_a_descent_drawn_from_the_bottom():
    route = import_route(DESCENT[::-1], kind="descent")

    assert (route.geometry["coordinates"], route.elevation_loss_m) == (DESCENT, 103)


@pytest.mark.parametrize(
    ("east_limit", "expected"), [(-62.9, True), (-62.999, False), (-63.05, False)]
)
def test_forecast_area_must_cover_the_whole_line(east_limit, expected):
    route = import_route()

    create_range(forecast_area=box(-63.1, 48.5, east_limit, 48.6).__geo_interface__)
    apply_range_settings()

    assert route.in_forecast_area is expected


def test_new_band_limits_change_the_cells():
    route = import_route()

    create_range(treeline_elevation_m=500, alpine_elevation_m=600)
    apply_range_settings()

    assert route.cells == ["E_alpine"]


def test_new_terrain_reaches_phones(client):
    import_route()
    cursor = client.get("/routes").json["cursor"]

    replace_terrain(slope_deg=40)

    [route] = client.get("/routes", query_string={"updated_since": cursor}).json["routes"]
    assert route["max_slope_deg"] == 40


def test_unchanged_terrain_keeps_the_cursor(client):
    import_route()
    cursor = client.get("/routes").json["cursor"]

    replace_terrain()

    assert client.get("/routes").json["cursor"] == cursor


def test_remeasurement_keeps_edited_cells():
    route = update_route(import_route(), edited_cells=["N_alpine", "E_treeline"])

    replace_terrain(slope_deg=40)

    assert route.cells == ["N_alpine", "E_treeline"]


def test_newly_proposed_cells_join_the_edited_cells():
    route = update_route(import_route(), edited_cells=["E_treeline"])

    create_range(alpine_elevation_m=880)
    apply_range_settings()

    assert route.cells == ["E_alpine", "E_treeline"]
