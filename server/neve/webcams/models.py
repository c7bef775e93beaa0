from datetime import datetime, timedelta

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import Model
from neve.feeds.models import PointMixin, Source


class Webcam(PointMixin, Source):
    __tablename__ = "webcams"
    __mapper_args__ = {"polymorphic_identity": "webcam"}

    # Solar-powered cameras send nothing during a winter night.
    MAX_DATA_AGE = timedelta(hours=18)

    id: Mapped[str] = mapped_column(ForeignKey(Source.id, ondelete="CASCADE"), primary_key=True)


class WebcamFrame(Model):
    __tablename__ = "webcam_frames"

    webcam_id: Mapped[str] = mapped_column(
        ForeignKey("webcams.id", ondelete="CASCADE"), primary_key=True
    )
    taken_at: Mapped[datetime] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    thumbnail_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
