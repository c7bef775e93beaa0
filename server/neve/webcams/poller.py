from datetime import timedelta

from sqlalchemy import select

from neve.clock import get_current_time
from neve.extensions import db
from neve.feeds.http import Fetch
from neve.photos.images import store_image
from neve.webcams.models import Webcam, WebcamFrame

MAX_FRAME_BYTES = 10_000_000
FRAME_SIDE_PX = 1280
# The history keeps one frame per interval, plus the latest. Each frame adds two incompressible
# file keys to /webcams.
FRAME_INTERVAL = timedelta(hours=1)


def fetch_frame(webcam: Webcam, fetch: Fetch) -> WebcamFrame:
    """Store the webcam's current image, and return its frame without adding it to the history."""
    response = fetch(webcam.url, max_bytes=MAX_FRAME_BYTES)
    image = store_image(response.content, max_side_px=FRAME_SIDE_PX)
    now = get_current_time().replace(microsecond=0)
    return WebcamFrame(
        webcam_id=webcam.id,
        taken_at=min(response.last_modified or now, now),
        key=image.key,
        thumbnail_key=image.thumbnail_key,
    )


def poll_webcam(webcam: Webcam, fetch: Fetch) -> None:
    frame = fetch_frame(webcam, fetch)
    history = db.session.scalars(
        select(WebcamFrame).filter_by(webcam_id=webcam.id).order_by(WebcamFrame.taken_at)
    ).all()
    # The key depends on the pixels only, so a frozen camera cannot renew its image's time.
    if any(stored.key == frame.key or stored.taken_at >= frame.taken_at for stored in history):
        webcam.latest_data_at = history[-1].taken_at
        return

    if len(history) > 1 and _get_interval_index(history[-1]) == _get_interval_index(history[-2]):
        db.session.delete(history[-1])
    db.session.add(frame)
    webcam.latest_data_at = frame.taken_at


def _get_interval_index(frame: WebcamFrame) -> float:
    return frame.taken_at.timestamp() // FRAME_INTERVAL.total_seconds()
