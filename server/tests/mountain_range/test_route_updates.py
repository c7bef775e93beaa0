import json

import pytest
from shapely import box

from neve.mountain_range.commands import cli
from tests.maps.builders import create_range_map
from tests.mountain_range.builders import build_range_settings
from tests.routes.builders import import_route
from tests.sectors.builders import create_sector
from tests.support.forms import submit_form


@pytest.fixture(autouse=True)
def route(mountain_range):
    create_sector(bbox=[-63.01, 48.54, -62.99, 48.56])
    create_range_map()
    return import_route()


def test_bands_saved_in_the_console_change_the_cells_of_a_route(console_client):
    submit_form(console_client, "/console/range/", treeline_elevation_m=500, alpine_elevation_m=600)

    assert console_client.get("/routes").json["routes"][0]["cells"] == ["E_alpine"]


def test_imported_forecast_area_excludes_a_route(cli_runner, client, tmp_path):
    area = box(-62.9, 48.5, -62.8, 48.6).__geo_interface__
    path = tmp_path / "range.json"
    path.write_text(json.dumps(build_range_settings(forecast_area=area)))

    cli_runner.invoke(cli, ["import", str(path)])

    assert client.get("/routes").json["routes"][0]["in_forecast_area"] is False
