from datetime import timedelta

import pytest
from sqlalchemy import func, select, text
from werkzeug import Response

from neve.extensions import db
from neve.feeds.polling import poll_source
from neve.feeds.tasks import dispatch_due_polls, prune_history, run_poll
from neve.files.tasks import prune_files
from neve.stations.models import Station, StationReading
from neve.webcams.models import WebcamFrame
from tests.feeds.builders import NOW, poll_with_content
from tests.photos.builders import build_image
from tests.reports.builders import build_submission, create_report_source, encode_submissions
from tests.stations.builders import create_station, encode_series
from tests.weather.builders import create_forecast_source
from tests.webcams.builders import create_webcam, poll_hourly_frames

pytestmark = pytest.mark.usefixtures("mountain_range", "feed_clock", "live_events", "local_network")


@pytest.fixture
def queued_source_ids(monkeypatch):
    source_ids = []
    monkeypatch.setattr(run_poll, "apply_async", lambda args, **_: source_ids.extend(args))
    return source_ids


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 1), (10, 2)])
def test_source_is_queued_every_10_minutes(
    queued_source_ids, feed_clock, elapsed_minutes, expected_count
):
    create_station(id="ridge")

    dispatch_due_polls.run()
    feed_clock.shift(timedelta(minutes=elapsed_minutes))
    dispatch_due_polls.run()

    assert queued_source_ids == ["ridge"] * expected_count


def test_forecast_with_status_500_does_not_affect_a_station(queued_source_ids, serve_content):
    forecast_source = create_forecast_source(serve_content("/forecast", "", status=500))
    station = create_station(url=serve_content("/ridge.csv", encode_series([0])))

    dispatch_due_polls.run()
    for source_id in queued_source_ids:
        run_poll.run(source_id)

    assert (forecast_source.state, station.state) == ("failing", "ok")


def test_poll_notifies_the_console(serve_content, live_events):
    run_poll.run(create_station(url=serve_content("/ridge.csv", encode_series([0]))).id)

    assert live_events == [{"topic": "feeds", "name": "polled", "payload": {}}]


def test_poll_stores_nothing_if_the_url_changed_meanwhile(app, mock_server):
    def change_url_and_respond(_request):
        with app.app_context():
            db.session.get_one(Station, "ridge").url = "https://logger.test/valley.csv"
            db.session.commit()
        return Response(encode_series([0]))

    mock_server.expect_request("/ridge.csv").respond_with_handler(change_url_and_respond)
    create_station(id="ridge", url=mock_server.url_for("/ridge.csv"))

    run_poll.run("ridge")

    assert count_rows(StationReading) == 0


def test_poll_of_a_deleted_source_does_nothing(live_events):
    run_poll.run("deleted")

    assert live_events == []


def test_unexpected_database_error_is_recorded_as_a_failure():
    station = create_station()

    poll_source(station, lambda *_, **__: db.session.execute(text("SELECT 1 / 0")))
    db.session.commit()

    assert str(station.error) == "The poll failed unexpectedly (DataError)."


def test_repeated_failures_keep_the_time_of_the_first(feed_clock):
    station = create_station()

    poll_with_content(station, b"")
    feed_clock.shift(timedelta(minutes=10))
    poll_with_content(station, b"")

    assert station.unhealthy_since == NOW


def test_success_clears_the_failure():
    station = create_station()

    poll_with_content(station, b"")
    poll_with_content(station, encode_series([0]))

    assert (station.state, station.error, station.unhealthy_since) == ("ok", None, None)


def test_source_that_no_worker_polls_is_overdue(feed_clock):
    station = create_station()
    poll_with_content(station, encode_series([0]))

    feed_clock.shift(timedelta(minutes=26))

    assert station.state == "overdue"


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(46, 3), (47, 2), (500, 1)])
def test_prune_keeps_48_hours_or_the_latest_row(feed_clock, elapsed_hours, expected_count):
    poll_with_content(create_station(), encode_series([120, 60, 0]))
    poll_hourly_frames(create_webcam(), 3)
    feed_clock.shift(timedelta(hours=elapsed_hours))

    prune_history.run()

    assert (count_rows(StationReading), count_rows(WebcamFrame)) == (expected_count, expected_count)


def test_files_of_a_pruned_frame_are_deleted(client, feed_clock):
    poll_hourly_frames(create_webcam(), 2)
    images = client.get("/webcams").json["webcams"][0]["images"]
    feed_clock.shift(timedelta(days=8))

    prune_history.run()
    prune_files.run()

    assert [client.head(image["url"]).status_code for image in images] == [404, 200]


def test_photos_of_a_pruned_report_are_deleted(client, feed_clock, serve_content):
    submission = build_submission(images=[{"url": serve_content("/photo", build_image())}])
    poll_source(create_report_source(serve_content("/list", encode_submissions(submission))))
    [photo_url] = client.get("/reports").json["reports"][0]["photo_urls"]
    feed_clock.shift(timedelta(days=14))

    prune_history.run()
    prune_files.run()

    assert client.head(photo_url).status_code == 404
