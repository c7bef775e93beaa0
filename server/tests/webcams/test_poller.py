from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from tests.feeds.builders import NOW, poll_with_content
from tests.photos.builders import build_image
from tests.webcams.builders import build_frame, create_webcam, poll_hourly_frames


@pytest.fixture
def webcam(app, feed_clock):
    return create_webcam()


def list_images(client):
    return client.get("/webcams").json["webcams"][0]["images"]


def list_times(client):
    return [image["taken_at"] for image in list_images(client)]


def test_webcam_is_served_without_its_url(webcam, client):
    assert client.get("/webcams").json["webcams"] == [
        {"id": webcam.id, "name": "Summit", "point": [-63.0, 48.5], "images": []}
    ]


def test_image_is_resized_into_storage(webcam, client):
    poll_with_content(webcam, build_image(size=(2560, 80)))

    assert Image.open(BytesIO(client.get(list_images(client)[0]["url"]).data)).size == (1280, 40)


@pytest.mark.parametrize(
    ("last_modified", "expected_time"),
    [
        (NOW - timedelta(days=3), "2027-01-09T18:00:00Z"),
        (NOW + timedelta(hours=5), "2027-01-12T18:00:00Z"),
        (None, "2027-01-12T18:00:00Z"),
    ],
)
def test_frame_time_is_last_modified_and_at_most_now(webcam, client, last_modified, expected_time):
    poll_with_content(webcam, build_frame(0), last_modified)

    assert list_times(client) == [expected_time]


def test_frozen_camera_keeps_the_time_of_its_image(webcam, client, feed_clock):
    poll_with_content(webcam, build_image())
    feed_clock.shift(timedelta(hours=30))

    poll_with_content(webcam, build_image(comment="new metadata"), NOW + timedelta(hours=30))

    assert (list_times(client), webcam.state) == (["2027-01-12T18:00:00Z"], "stale")


def test_older_image_from_a_cache_is_ignored(webcam, client):
    poll_with_content(webcam, build_frame(0), NOW)

    poll_with_content(webcam, build_frame(1), NOW - timedelta(hours=2))

    assert list_times(client) == ["2027-01-12T18:00:00Z"]


def test_30_hours_of_frames_are_served_as_24_hours(webcam, client):
    poll_hourly_frames(webcam, 30)

    times = list_times(client)

    assert (len(times), times[0], times[-1]) == (25, "2027-01-11T18:00:00Z", "2027-01-12T18:00:00Z")


def test_history_keeps_one_frame_per_hour_and_the_latest(webcam, client, feed_clock):
    for index in range(10):
        poll_with_content(webcam, build_frame(index))
        feed_clock.shift(timedelta(minutes=10))

    assert list_times(client) == [
        "2027-01-12T18:00:00Z",
        "2027-01-12T19:00:00Z",
        "2027-01-12T19:30:00Z",
    ]


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>Sign in</html>", build_image(size=(640, 480))[:-2000]],
    ids=["empty", "page", "partial upload"],
)
def test_unusable_image_keeps_the_last_frame(webcam, client, feed_clock, content):
    poll_with_content(webcam, build_frame(0))
    feed_clock.shift(timedelta(hours=1))

    poll_with_content(webcam, content)

    assert (list_times(client), webcam.state) == (["2027-01-12T18:00:00Z"], "failing")
