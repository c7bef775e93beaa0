from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import delete, select

from neve.extensions import db
from neve.feeds.history import HISTORY_RETENTION, HISTORY_WINDOW, build_recent_condition
from neve.webcams.models import Webcam, WebcamFrame


@dataclass(frozen=True)
class WebcamHistory:
    id: str
    name: str
    point: list[float]
    frames: list[WebcamFrame]


def list_webcams() -> list[Webcam]:
    return list(db.session.scalars(select(Webcam).order_by(Webcam.name, Webcam.id)))


def list_webcam_histories() -> list[WebcamHistory]:
    """Return each webcam with the frames of HISTORY_WINDOW or its latest one, oldest first."""
    is_recent = build_recent_condition(WebcamFrame.webcam_id, WebcamFrame.taken_at, HISTORY_WINDOW)
    query = select(WebcamFrame).where(is_recent).order_by(WebcamFrame.taken_at)
    frames_by_webcam_id = defaultdict(list)
    for frame in db.session.scalars(query):
        frames_by_webcam_id[frame.webcam_id].append(frame)
    return [
        WebcamHistory(webcam.id, webcam.name, webcam.point, frames_by_webcam_id[webcam.id])
        for webcam in list_webcams()
    ]


def delete_frames(webcam: Webcam) -> None:
    db.session.execute(delete(WebcamFrame).filter_by(webcam_id=webcam.id))


def prune_frames() -> None:
    is_retained = build_recent_condition(
        WebcamFrame.webcam_id, WebcamFrame.taken_at, HISTORY_RETENTION
    )
    db.session.execute(delete(WebcamFrame).where(~is_retained))
