import pytest

from tests.console.pages import get_field_value, list_audit_messages, list_errors, list_texts
from tests.feeds.builders import poll_with_content
from tests.stations.builders import create_station, encode_lines, encode_series

pytestmark = pytest.mark.usefixtures("feed_clock", "live_events", "local_network")


@pytest.fixture
def form_data(serve_content):
    content = encode_lines("Date,Temp,Anemo", "12/01/2027 12:00,-7.5,10")
    return {
        "name": "Col",
        "latitude": "48.55",
        "longitude": "-63.1",
        "elevation_m": "1 145",
        "url": serve_content("/col.csv", content),
        "utc_offset_hours": "-3,5",
        "date_order": "dmy",
        "columns-wind_kmh": "Anemo",
        "units-wind_kmh": "m/s",
    }


def get_stations(client):
    return client.get("/stations").json["stations"]


def test_empty_list_says_what_to_add(console_client):
    response = console_client.get("/console/stations/")

    assert list_texts(response, ".empty-state h2") == ["No station yet"]


def test_list_distinguishes_zero_from_a_missing_value(console_client):
    poll_with_content(create_station(), encode_lines("time,HS", "2027-01-12T18:00Z,0"))

    assert list_texts(console_client.get("/console/stations/"), "dd") == ["–", "0 cm", "–", "–"]


def test_test_action_shows_each_column_unit_and_latest_value(console_client, form_data):
    response = console_client.post("/console/stations/new", data=form_data | {"action": "test"})

    assert list_texts(response, "#columns-read li")[:3] == [
        "Temperature Column Temp, read in °C −7.5 °C",
        "Wind Column Anemo, read in m/s 36 km/h",
        "Gusts No column found –",
    ]


def test_saved_station_is_read_with_its_settings(console_client, form_data):
    console_client.post("/console/stations/new", data=form_data)

    [reading] = get_stations(console_client)[0]["readings"]
    assert (reading["time"], reading["wind_kmh"]) == ("2027-01-12T15:30:00Z", 36)


def test_form_shows_the_saved_mapping(console_client):
    station = create_station(columns={"wind_kmh": "Anemo"}, units={"wind_kmh": "m/s"})

    response = console_client.get(f"/console/stations/{station.id}")

    assert get_field_value(response, "columns-wind_kmh") == "Anemo"
    assert list_texts(response, "#units-wind_kmh [selected]") == ["m/s"]


def test_wrong_column_is_rejected_and_stays_in_the_form(console_client, form_data):
    data = form_data | {"columns-wind_kmh": "Anem"}

    response = console_client.post("/console/stations/new", data=data)

    assert list_errors(response) == [
        "The column “Anem” is missing. Choose among: Date, Temp, Anemo."
    ]
    assert get_field_value(response, "columns-wind_kmh") == "Anem"


def test_corrected_offset_leaves_no_reading_at_the_wrong_time(console_client, form_data):
    console_client.post("/console/stations/new", data=form_data)
    path = f"/console/stations/{get_stations(console_client)[0]['id']}"

    console_client.post(path, data=form_data | {"utc_offset_hours": "-5"})

    readings = get_stations(console_client)[0]["readings"]
    assert [reading["time"] for reading in readings] == ["2027-01-12T17:00:00Z"]


def test_new_elevation_keeps_the_readings(console_client):
    station = create_station()
    poll_with_content(station, encode_series([60, 0]))
    data = {"name": "Ridge", "latitude": "48.5", "longitude": "-63", "url": station.url}
    empty_fields = dict.fromkeys(["utc_offset_hours", "date_order", "columns-time"], "")

    console_client.post(
        f"/console/stations/{station.id}", data=data | empty_fields | {"elevation_m": "0"}
    )

    [served_station] = get_stations(console_client)
    assert (served_station["elevation_m"], len(served_station["readings"])) == (0, 2)


def test_deleted_station_leaves_the_api(console_client):
    station = create_station()
    poll_with_content(station, encode_series([0]))

    console_client.post(f"/console/stations/{station.id}/delete")

    assert get_stations(console_client) == []
    assert list_audit_messages() == ["Deleted the station “Ridge”"]
