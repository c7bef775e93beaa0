"""The cost of a refresh of the polled endpoints."""

import random
import string
from datetime import timedelta
from functools import partial

import pytest

from neve.extensions import db
from neve.feeds.http import FetchResult
from neve.feeds.polling import poll_source
from tests.feeds.builders import NOW, poll_with_content
from tests.reports.builders import build_submission, create_report_source, encode_submissions
from tests.stations.builders import create_station, encode_lines, encode_series
from tests.support.queries import record_queries
from tests.weather.builders import build_period, create_forecast_source, encode_forecast
from tests.webcams.builders import build_frame, create_webcam, poll_hourly_frames

pytestmark = pytest.mark.usefixtures("mountain_range", "feed_clock")

API_PATHS = ["/public-forecast", "/reports", "/stations", "/webcams"]
CONSOLE_PATHS = ["/console/feeds/", "/console/stations/", "/console/webcams/"]


def generate_text(generator, word_count):
    vocabulary_generator = random.Random(0)
    words = ["".join(vocabulary_generator.choices(string.ascii_lowercase, k=5)) for _ in range(300)]
    return " ".join(generator.choices(words, k=word_count))


def add_station(generator):
    rows = [
        f"{(NOW - timedelta(minutes=age_minutes)).isoformat()},{generator.uniform(-20, 0):.2f},"
        + ",".join(str(generator.randrange(100)) for _ in range(4))
        for age_minutes in range(0, 24 * 60, 15)
    ]
    poll_with_content(create_station(), encode_lines("Date,Temp,Wspd,Mx_Spd,Dir,HS", *rows))


def poll_reports(source, generator, report_count):
    submissions = [
        build_submission(
            generator.randbytes(16).hex(),
            comments=generate_text(generator, 200),
            images=[{"url": f"https://images.test/{2 * index + offset}"} for offset in (0, 1)],
        )
        for index in range(report_count)
    ]

    def fetch_content(url, **_options):
        if url == source.url:
            return FetchResult(encode_submissions(*submissions))
        return FetchResult(build_frame(int(url.rpartition("/")[2])))

    poll_source(source, fetch_content)
    db.session.commit()


def test_refresh_of_a_busy_range_is_under_18_kb(client):
    # The bulletin and the other publications get the remaining 7 kB of a 25 kB refresh.
    generator = random.Random(1)
    periods = [build_period(text=generate_text(generator, 25)) for _ in range(13)]
    poll_with_content(create_forecast_source(), encode_forecast(periods))
    poll_reports(create_report_source(), generator, report_count=60)
    for index in range(5):
        add_station(generator)
        poll_hourly_frames(create_webcam(), 25, first_index=25 * index)

    responses = [client.get(path, headers={"Accept-Encoding": "gzip"}) for path in API_PATHS]

    assert sum(len(response.data) for response in responses) < 18_000


def test_refresh_after_polls_that_changed_nothing_is_all_304(client, feed_clock):
    polls = [
        partial(poll_with_content, create_forecast_source(), encode_forecast()),
        partial(poll_with_content, create_report_source(), encode_submissions(build_submission())),
        partial(poll_with_content, create_station(), encode_series([60, 0])),
        partial(poll_with_content, create_webcam(), build_frame(0)),
    ]
    for run_poll in polls:
        run_poll()
    etags = {path: client.get(path).headers["ETag"] for path in API_PATHS}

    feed_clock.shift(timedelta(minutes=10))
    for run_poll in polls:
        run_poll()

    responses = [client.get(path, headers={"If-None-Match": etags[path]}) for path in API_PATHS]
    assert [response.status_code for response in responses] == [304, 304, 304, 304]


@pytest.mark.parametrize("path", API_PATHS + CONSOLE_PATHS)
def test_query_count_does_not_grow_with_the_row_count(console_client, path):
    generator = random.Random(1)
    report_source = create_report_source()
    query_counts = []
    for row_count in (1, 3):
        poll_reports(db.session.merge(report_source), generator, row_count)
        for _ in range(row_count):
            add_station(generator)
            poll_hourly_frames(create_webcam(), row_count)
        with record_queries() as statements:
            assert console_client.get(path).status_code == 200
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
