from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.clock import get_current_time
from neve.database import Model

MAX_CAPTION_LENGTH = 500


class Photo(Model):
    """A captioned image. Its id derives from its content, so one image is one photo."""

    __tablename__ = "photos"

    id: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    thumbnail_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    width: Mapped[int]
    height: Mapped[int]
    caption_fr: Mapped[str] = mapped_column(default="")
    caption_en: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
