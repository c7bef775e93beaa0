from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import Model


class SentAlert(Model):
    """Records that an editor was mailed about a condition that still holds."""

    __tablename__ = "sent_alerts"

    key: Mapped[str] = mapped_column(primary_key=True)
    editor_id: Mapped[int] = mapped_column(ForeignKey("editors.id"), primary_key=True)
