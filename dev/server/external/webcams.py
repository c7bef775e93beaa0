"""Cameras that publish one JPEG image an hour at a fixed URL."""

from datetime import datetime
from io import BytesIO

from flask import Blueprint, Response, request, send_file
from PIL import Image

from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from dev.server.external.timeline import RANGE_ZONE, get_latest_sample_time

blueprint = Blueprint("external_webcams", __name__)


@blueprint.get('/webcams/<any(boree, frimas, "grands-cirques"):webcam_id>/latest.jpg')
def get_image(webcam_id: str) -> Response:
    """Return the current image. The seed passes `at` to replay the polls of past hours."""
    taken_at = request.args.get("at", get_latest_sample_time(), type=datetime.fromisoformat)
    file_name = f"{taken_at.astimezone(RANGE_ZONE):%H}.webp"
    output = BytesIO()
    with Image.open(SAMPLE_RANGE_DIRECTORY / "webcams" / webcam_id / file_name) as image:
        # The 24 sample images repeat daily, and the poller ignores an image that it has stored.
        image.save(output, "JPEG", quality=88 + taken_at.toordinal() % 5)
    output.seek(0)
    return send_file(output, "image/jpeg", last_modified=taken_at)
