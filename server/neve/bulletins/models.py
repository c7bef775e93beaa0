from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.bulletins.content import get_day_date
from neve.clock import get_current_time
from neve.database import JsonObject, Model


class BulletinRevision(Model):
    """A published or scheduled state of a bulletin. A database trigger rejects updates."""

    __tablename__ = "bulletin_revisions"
    __table_args__ = (
        UniqueConstraint("bulletin_id", "number"),
        CheckConstraint("issued_at < valid_until", name="validity_order"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    bulletin_id: Mapped[str]
    number: Mapped[int]
    # All revisions of a bulletin share `issued_at`; each has its own `publish_at`.
    issued_at: Mapped[datetime] = mapped_column(index=True)
    publish_at: Mapped[datetime] = mapped_column(index=True)
    valid_until: Mapped[datetime]
    next_update_at: Mapped[datetime | None]
    content: Mapped[JsonObject]
    author_name: Mapped[str]

    @property
    def amended_at(self) -> datetime | None:
        return self.publish_at if self.number > 1 else None

    @property
    def first_date(self) -> date:
        return get_day_date(self.content["days"][0])


class BulletinDraft(Model):
    """Work in progress. The row outlives publication, so that a retried request finds it."""

    __tablename__ = "bulletin_drafts"

    id: Mapped[int] = mapped_column(primary_key=True)
    # One of "blank", "copy", "import" and "amendment".
    origin: Mapped[str]
    base_revision_id: Mapped[int | None] = mapped_column(ForeignKey("bulletin_revisions.id"))
    published_revision_id: Mapped[int | None] = mapped_column(
        ForeignKey("bulletin_revisions.id"), unique=True
    )
    scheduled_at: Mapped[datetime | None]
    valid_until: Mapped[datetime | None]
    next_update_at: Mapped[datetime | None]
    content: Mapped[JsonObject]
    initial_content: Mapped[JsonObject]
    version: Mapped[int] = mapped_column(default=1)
    saved_at: Mapped[datetime]
    saved_by: Mapped[str]
    # The browser tab that saved last, and its count of save requests.
    client_id: Mapped[str] = mapped_column(default="")
    client_sequence: Mapped[int] = mapped_column(default=0)

    base_revision: Mapped[BulletinRevision | None] = relationship(foreign_keys=base_revision_id)
    published_revision: Mapped[BulletinRevision | None] = relationship(
        foreign_keys=published_revision_id
    )

    @property
    def is_amendment(self) -> bool:
        return self.origin == "amendment"

    @property
    def can_be_scheduled(self) -> bool:
        is_future = self.scheduled_at is not None and self.scheduled_at > get_current_time()
        return is_future and not self.is_amendment

    @property
    def first_date(self) -> date:
        return get_day_date(self.content["days"][0])


class SeasonEnd(Model):
    """Ends the season of every bulletin issued up to `ended_at`."""

    __tablename__ = "season_ends"

    ended_at: Mapped[datetime] = mapped_column(primary_key=True)


class AdvicePhrase(Model):
    __tablename__ = "advice_phrases"
    __table_args__ = (UniqueConstraint("text_fr", "text_en"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    text_fr: Mapped[str]
    text_en: Mapped[str]
