import json

import pytest
from click.testing import CliRunner

from neve.mountain_range.commands import cli
from tests.mountain_range.builders import build_range_settings


def write_settings(directory, **overrides):
    path = directory / "range.json"
    path.write_text(json.dumps(build_range_settings(**overrides)))
    return str(path)


def test_range_is_null_before_import(client):
    assert client.get("/range").json["range"] is None


def test_imported_settings_reach_the_api(cli_runner, client, tmp_path):
    cli_runner.invoke(cli, ["import", write_settings(tmp_path, name="Chic-Chocs")])

    assert client.get("/range").json["range"]["name"] == "Chic-Chocs"


def test_second_import_replaces_the_settings(cli_runner, client, tmp_path, mountain_range):
    cli_runner.invoke(cli, ["import", write_settings(tmp_path, alpine_elevation_m=1000)])

    assert client.get("/range").json["range"]["alpine_elevation_m"] == 1000


def test_saved_api_response_can_be_imported(client, tmp_path, mountain_range):
    path = tmp_path / "range.json"
    path.write_bytes(client.get("/range").data)

    result = CliRunner().invoke(cli, ["import", str(path), "--dry-run"])

    assert json.loads(result.stdout) == build_range_settings()


def test_dry_run_prints_the_settings_without_an_application(tmp_path):
    result = CliRunner().invoke(cli, ["import", write_settings(tmp_path), "--dry-run"])

    assert json.loads(result.stdout)["time_zone"] == "America/Toronto"


def test_quoted_coordinates_become_numbers(tmp_path):
    ring = [["-63.1", "48.5"], ["-63", "48.5"], ["-63", "48.6"], ["-63.1", "48.5"]]
    path = write_settings(tmp_path, forecast_area={"type": "Polygon", "coordinates": [ring]})

    result = CliRunner().invoke(cli, ["import", path, "--dry-run"])

    assert json.loads(result.stdout)["forecast_area"]["coordinates"][0][0] == [-63.1, 48.5]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"time_zone": "Eastern"}, "time_zone: Expected an IANA time zone name, got 'Eastern'."),
        ({"bounds": [-62, 48, -63, 49]}, "bounds: Expected west, south, east, north"),
        ({"bounds": [None, 48, -63, 49]}, "bounds.0: Field may not be null."),
        (
            {"forecast_area": {"type": "polygon", "coordinates": []}},
            "forecast_area.type: Must be one of: Polygon, MultiPolygon.",
        ),
        ({"alpine_elevation_m": 700}, "alpine_elevation_m: Must be above treeline_elevation_m."),
        (
            {"forecast_area": {"type": "Polygon", "coordinates": [[[0, 0]]]}},
            "forecast_area: Invalid polygon coordinates",
        ),
    ],
)
def test_import_names_the_invalid_field(tmp_path, overrides, expected_message):
    result = CliRunner().invoke(cli, ["import", write_settings(tmp_path, **overrides)])

    assert expected_message in result.stderr
