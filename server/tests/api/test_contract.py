"""Schemathesis compares generated requests and their responses with openapi.json."""

from datetime import date, timedelta
from pathlib import Path
from threading import Thread

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from werkzeug.serving import make_server

from neve.alpine_forecasts.models import AlpineForecast
from neve.closures.models import Closure
from neve.extensions import db
from neve.snow_reports.models import SnowReport
from tests.ates.builders import create_area
from tests.bulletins.builders import create_bulletin
from tests.feeds.builders import NOW, poll_with_content
from tests.guide.builders import create_guide_page
from tests.maps.builders import create_range_map
from tests.photos.builders import create_photo
from tests.reports.builders import build_submission, create_report_source, encode_submissions
from tests.routes.builders import create_route
from tests.sectors.builders import create_sector
from tests.stations.builders import create_station, encode_series
from tests.weather.builders import build_warning, create_forecast_source, encode_forecast
from tests.webcams.builders import create_webcam, poll_hourly_frames

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# The API only reads, so the examples of one test can share its fixtures.
shared_fixture_settings = settings(
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def build_texts(*field_names):
    return {f"{name}_{language}": "Text" for name in field_names for language in ("fr", "en")}


@pytest.fixture
def base_url(app):
    """A real HTTP server: Schemathesis's WSGI transport does not decompress responses."""
    server = make_server("127.0.0.1", 0, app)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def sector(mountain_range):
    sector = create_sector(has_map=True)
    create_range_map()
    create_area()
    create_route(sector.id, photos=[create_photo()])
    create_guide_page()
    return sector


@pytest.fixture
def publications(sector):
    create_bulletin(ratings=((3, "no_rating", 2), (3, 2, 1), (2, 2, 1)))
    db.session.add_all(
        [
            AlpineForecast(
                id="forecast",
                issued_at=NOW,
                valid_until=NOW + timedelta(days=1),
                freezing_level_m=0,
                ridge_wind_direction="NW",
                ridge_wind_kmh=55,
                **build_texts("summary", "text"),
            ),
            SnowReport(
                date=date(2027, 1, 11),
                new24_cm=5,
                new72_cm=20,
                base_cm=160,
                **build_texts("surface", "notes"),
            ),
            Closure(
                id="closure",
                kind="road",
                starts_on=date(2027, 1, 11),
                sector_id=sector.id,
                **build_texts("title", "text"),
            ),
        ]
    )
    db.session.commit()


@pytest.fixture
def polled_feeds(mountain_range, feed_clock):
    poll_with_content(create_forecast_source(), encode_forecast(warnings=[build_warning()]))
    poll_with_content(create_report_source(), encode_submissions(build_submission()))
    poll_with_content(create_station(), encode_series([0, 15]))
    poll_hourly_frames(create_webcam(), 2)


@schema.parametrize()
@shared_fixture_settings
def test_empty_server_matches_the_document(base_url, case):
    case.call_and_validate(base_url=base_url)


@schema.parametrize()
@shared_fixture_settings
def test_populated_server_matches_the_document(base_url, publications, polled_feeds, case):
    case.call_and_validate(base_url=base_url)


def test_manifest_matches_the_document(base_url, sector):
    case = schema["/sectors/{id}/manifest"]["GET"].Case(path_parameters={"id": sector.id})

    assert case.call_and_validate(base_url=base_url).status_code == 200


def test_file_matches_the_document(base_url, sector):
    case = schema["/files/{key}"]["GET"].Case(path_parameters={"key": sector.map.vector_key})

    assert case.call_and_validate(base_url=base_url).status_code == 200
