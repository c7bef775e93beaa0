from neve.extensions import db
from neve.stations.models import Station, StationReading
from tests.bulletins.builders import parse_local_time
from tests.bulletins.console import open_draft
from tests.console.pages import list_texts


def list_station_texts(client, readings_by_time):
    station = Station(name="Summit", url="", elevation_m=1100, longitude=-63, latitude=48.5)
    db.session.add(station)
    db.session.flush()
    for time, values in readings_by_time.items():
        db.session.add(StationReading(station_id=station.id, time=parse_local_time(time), **values))
    db.session.commit()
    return list_texts(client.get(open_draft(client)), "#observations li")


def test_station_shows_its_latest_reading_and_the_change_in_depth(console_client):
    latest = {"temp_c": -16, "wind_kmh": 55, "wind_dir_deg": 315, "snow_depth_cm": 118}
    readings = {"2027-01-12 05:00": {"snow_depth_cm": 100}, "2027-01-12 17:00": latest}

    assert list_station_texts(console_client, readings) == [
        "Summit −16 °C · NW 55 km/h · +18 cm in 12 h"
    ]


def test_stopped_station_shows_no_value(console_client):
    assert list_station_texts(console_client, {"2027-01-12 09:00": {"temp_c": -5}}) == [
        "Summit No data since Tue Jan 12, 09:00"
    ]
