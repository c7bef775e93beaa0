"""Configures the stand-in sources, and polls them without HTTP because no server runs yet."""

import json
from collections.abc import Mapping
from functools import partial
from typing import Any

from flask import Flask
from flask.testing import FlaskClient

from dev.server.environment import BASE_URL, SAMPLE_RANGE_DIRECTORY
from dev.server.external.setup import init_external_services
from dev.server.external.stations import LOGGER_UTC_OFFSET_HOURS
from dev.server.external.timeline import format_instant, list_sample_times
from neve.extensions import db
from neve.feeds.http import FetchResult
from neve.feeds.models import Source
from neve.feeds.polling import poll_source
from neve.feeds.service import list_sources
from neve.reports.service import build_report_source
from neve.stations.models import Station
from neve.weather.service import build_forecast_source
from neve.webcams.models import Webcam

STAND_IN_PATH = "/dev/external"
STAND_IN_URL = BASE_URL + STAND_IN_PATH


def seed_feeds() -> None:
    db.session.add_all(
        [
            build_forecast_source(
                f"{STAND_IN_URL}/geomet/collections/citypageweather-realtime/items/qc-z1"
            ),
            build_report_source(f"{STAND_IN_URL}/min/submissions"),
            *build_stations(),
            *build_webcams(),
        ]
    )


def refresh_feeds() -> None:
    """Poll each stand-in source, and replay the webcam polls that were missed."""
    stand_in_app = Flask(__name__)
    init_external_services(stand_in_app)
    fetch = partial(fetch_from_stand_in, stand_in_app.test_client())
    for source in list_sources():
        if STAND_IN_PATH not in source.url:
            continue
        # API_PORT can have changed since the source was saved.
        source.url = STAND_IN_URL + source.url.partition(STAND_IN_PATH)[2]
        for params in list_replay_params(source):
            poll_source(source, partial(fetch, params=params))
        poll_source(source, fetch)


def list_replay_params(source: Source) -> list[dict[str, str]]:
    if not isinstance(source, Webcam):
        return []
    return [
        {"at": format_instant(time)}
        for time in list_sample_times()[:-1]
        if source.latest_data_at is None or time > source.latest_data_at
    ]


def fetch_from_stand_in(
    client: FlaskClient, url: str, params: Mapping[str, str] | None = None, **_: Any
) -> FetchResult:
    mount_url = f"{BASE_URL}/dev"
    with client.get(url.removeprefix(mount_url), mount_url, query_string=params) as response:
        return FetchResult(response.data, response.last_modified)


def build_stations() -> list[Station]:
    return [
        Station(
            id="cirques",
            name="Sommet des Cirques",
            elevation_m=1190,
            longitude=-63.0103,
            latitude=48.6109,
            url=f"{STAND_IN_URL}/weather/stations/901/measurements",
        ),
        Station(
            id="col-boree",
            name="Col Borée",
            elevation_m=860,
            longitude=-62.9977,
            latitude=48.5292,
            url=f"{STAND_IN_URL}/loggers/Boree_Min15.dat",
            columns={"snow_depth_cm": "SR50_Depth"},
            utc_offset_hours=LOGGER_UTC_OFFSET_HOURS,
        ),
        Station(
            id="vallee",
            name="Vallée",
            elevation_m=250,
            longitude=-63.0387,
            latitude=48.5679,
            url=f"{STAND_IN_URL}/loggers/vallee.csv",
        ),
    ]


def build_webcams() -> list[Webcam]:
    features = json.loads((SAMPLE_RANGE_DIRECTORY / "webcams.geojson").read_bytes())["features"]
    return [
        Webcam(
            **feature["properties"],
            longitude=feature["geometry"]["coordinates"][0],
            latitude=feature["geometry"]["coordinates"][1],
            url=f"{STAND_IN_URL}/webcams/{feature['properties']['id']}/latest.jpg",
        )
        for feature in features
    ]
