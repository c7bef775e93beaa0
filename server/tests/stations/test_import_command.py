import json

import pytest
from click.testing import CliRunner

from neve.stations.commands import cli
from tests.stations.builders import TOA5_LINES, create_station, encode_lines


@pytest.fixture
def path(tmp_path, feed_clock):
    file_path = tmp_path / "ridge.dat"
    file_path.write_bytes(encode_lines(*TOA5_LINES))
    return str(file_path)


def test_dry_run_prints_the_readings_without_an_application(path):
    options = ["--utc-offset", "-5", "--column", "wind_kmh=WS_ms_Max", "--dry-run"]

    result = CliRunner().invoke(cli, ["import", path, *options])

    assert json.loads(result.stdout)[0] == {
        "time": "2027-01-12T17:00:00Z",
        "temp_c": -7.5,
        "wind_kmh": 54,
        "gust_kmh": 54,
        "wind_dir_deg": 270,
        "snow_depth_cm": None,
    }


def test_unreadable_file_gives_one_line_and_a_failure_status(path):
    result = CliRunner().invoke(cli, ["import", path, "--dry-run"])

    assert (result.exit_code, result.stderr) == (
        1,
        "Error: The time “2027-01-12 12:00:00” has no time zone. Set the logger’s UTC offset.\n",
    )


def test_unknown_column_key_lists_the_keys(path):
    result = CliRunner().invoke(cli, ["import", path, "--column", "temp=AirTC_Avg", "--dry-run"])

    assert "KEY among time, temp_c, wind_kmh" in result.stderr


def test_repeated_import_stores_each_reading_once(path, cli_runner, client):
    create_station(utc_offset_hours=-5)

    for _ in range(2):
        cli_runner.invoke(cli, ["import", path, "--station", "ridge"])

    readings = client.get("/stations").json["stations"][0]["readings"]
    assert [reading["time"] for reading in readings] == [
        "2027-01-12T17:00:00Z",
        "2027-01-12T18:00:00Z",
    ]


def test_unknown_station_lists_the_stations(path, cli_runner):
    create_station(id="abc")

    result = cli_runner.invoke(cli, ["import", path, "--station", "Valley"])

    assert "got “Valley”. Stations: Ridge (abc)." in result.stderr
