import pytest

from neve.feeds.polling import poll_source
from tests.feeds.builders import poll_with_content
from tests.stations.builders import TOA5_LINES, create_station, encode_lines, encode_series

pytestmark = pytest.mark.usefixtures("app", "feed_clock")


def list_values(client, key):
    return [reading[key] for reading in client.get("/stations").json["stations"][0]["readings"]]


def test_station_without_readings_is_served_without_its_url(client):
    station = create_station()

    assert client.get("/stations").json["stations"] == [
        {
            "id": station.id,
            "name": "Ridge",
            "elevation_m": 900,
            "point": [-63.0, 48.5],
            "readings": [],
        }
    ]


def test_poll_applies_the_settings_of_the_station(client):
    station = create_station(
        utc_offset_hours=-5, columns={"snow_depth_cm": "RECORD"}, units={"snow_depth_cm": "mm"}
    )

    poll_with_content(station, encode_lines(*TOA5_LINES))

    assert client.get("/stations").json["stations"][0]["readings"][-1] == {
        "time": "2027-01-12T18:00:00Z",
        "temp_c": None,
        "wind_kmh": 9,
        "gust_kmh": 18,
        "wind_dir_deg": 315,
        "snow_depth_cm": 800,
    }


def test_avalanche_canada_request_names_the_last_48_hours(serve_content, mock_server):
    poll_source(create_station(url=serve_content("/stations/161/measurements", "[]")))

    assert mock_server.log[0][0].args.to_dict() == {
        "fromDate": "2027-01-10T18:00:00Z",
        "toDate": "2027-01-12T18:00:00Z",
    }


def test_history_starts_exactly_24_hours_ago(client):
    poll_with_content(create_station(), encode_series([24 * 60 + 1, 24 * 60, 0]))

    assert list_values(client, "time") == ["2027-01-11T18:00:00Z", "2027-01-12T18:00:00Z"]


def test_stopped_station_serves_its_last_reading(client):
    station = create_station()

    poll_with_content(station, encode_series([73 * 60, 72 * 60]))

    assert (list_values(client, "time"), station.state) == (["2027-01-09T18:00:00Z"], "stale")


def test_row_without_a_measurement_does_not_renew_the_station(client):
    content = encode_lines("time,temp", "2027-01-12T12:00Z,-7", "2027-01-12T18:00Z,NAN")

    poll_with_content(create_station(), content)

    assert list_values(client, "time") == ["2027-01-12T12:00:00Z"]


def test_file_with_only_the_latest_row_accumulates_a_history(client):
    station = create_station()

    poll_with_content(station, encode_series([60], temp_c=-7))
    poll_with_content(station, encode_series([0], temp_c=-8))

    assert list_values(client, "temp_c") == [-7, -8]


def test_corrected_value_replaces_the_stored_one(client):
    station = create_station()

    poll_with_content(station, encode_series([0], temp_c=-7))
    poll_with_content(station, encode_series([0], temp_c=-8))

    assert list_values(client, "temp_c") == [-8]


def test_minute_readings_are_served_every_30_minutes(client):
    poll_with_content(create_station(), encode_series(range(24 * 60 + 1)))

    assert len(list_values(client, "time")) == 49


def test_downsampling_keeps_both_ends_of_a_gap(client):
    poll_with_content(create_station(), encode_series([0, 5, 10, 130, 135, 140]))

    clock_times = [time[11:16] for time in list_values(client, "time")]

    assert clock_times == ["15:40", "15:50", "17:50", "18:00"]


def test_downsampling_keeps_the_peak_gust(client):
    rows = ["2027-01-12T17:30Z,20", "2027-01-12T17:40Z,95", "2027-01-12T18:00Z,30"]

    poll_with_content(create_station(), encode_lines("time,gust_kmh", *rows))

    assert list_values(client, "gust_kmh") == [20, 95]


def test_row_dated_years_ahead_does_not_discard_the_others(client):
    poll_with_content(create_station(), encode_series([0, -2_000_000]))

    assert list_values(client, "time") == ["2027-01-12T18:00:00Z"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "The file is empty."),
        (encode_series([0], temp_c="NAN"), "No row has a valid time and measurement."),
        (
            encode_series([0, -60], temp_c=3),
            "The latest reading is in the future. Check the logger’s UTC offset.",
        ),
    ],
)
def test_unusable_file_keeps_the_readings(client, content, expected_message):
    station = create_station()
    poll_with_content(station, encode_series([0], temp_c=-7))

    poll_with_content(station, content)

    assert (list_values(client, "temp_c"), str(station.error)) == ([-7], expected_message)
