from datetime import timedelta

from neve.webcams.models import Webcam
from tests.feeds.builders import NOW, poll_with_content, save_source
from tests.photos.builders import build_image


def create_webcam(**overrides):
    settings = {
        "name": "Summit",
        "url": "https://camera.test/latest.jpg",
        "longitude": -63.0,
        "latitude": 48.5,
    }
    return save_source(Webcam(**settings | overrides))


def build_frame(index):
    """Return an image that differs for each `index`."""
    return build_image(size=(16 + index, 9))


def poll_hourly_frames(webcam, hour_count, first_index=0):
    """Add one frame per hour, the last one at NOW."""
    for age_hours in reversed(range(hour_count)):
        content = build_frame(first_index + age_hours)
        poll_with_content(webcam, content, NOW - timedelta(hours=age_hours))
