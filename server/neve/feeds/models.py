import secrets
from datetime import datetime, timedelta
from typing import ClassVar, Literal
from urllib.parse import urlsplit

from sqlalchemy.orm import Mapped, mapped_column

from neve.clock import get_current_time
from neve.database import JsonObject, Model
from neve.errors import InputError

SourceState = Literal["pending", "ok", "stale", "failing", "overdue"]
MAX_POLL_DELAY = timedelta(minutes=15)


class Source(Model):
    """A URL that staff have configured for polling, and the outcome of its polls."""

    __tablename__ = "sources"
    __mapper_args__ = {"polymorphic_on": "kind"}

    POLL_INTERVAL: ClassVar[timedelta] = timedelta(minutes=10)
    MAX_DATA_AGE: ClassVar[timedelta | None] = None

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: secrets.token_hex(6))
    kind: Mapped[str]
    name: Mapped[str]
    url: Mapped[str]
    next_poll_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_success_at: Mapped[datetime | None]
    latest_data_at: Mapped[datetime | None]
    failing_since: Mapped[datetime | None]
    # The template and values of an InputError, so that each editor reads it in their language.
    error_details: Mapped[JsonObject | None]

    @property
    def display_name(self) -> str:
        return self.name

    @property
    def hostname(self) -> str:
        """The part of `url` that holds no credentials."""
        return urlsplit(self.url).hostname or ""

    @property
    def read_settings(self) -> tuple[object, ...]:
        """The settings that determine what a poll reads."""
        return (self.url,)

    @property
    def error(self) -> InputError | None:
        """The cause of the `failing` state."""
        details = self.error_details
        return InputError(details["template"], **details["values"]) if details else None

    @property
    def state(self) -> SourceState:
        """`stale` sources answer with old data; `overdue` ones are not being polled."""
        now = get_current_time()
        if self.failing_since:
            return "failing"
        if now - self.next_poll_at > MAX_POLL_DELAY:
            return "overdue"
        if self.last_success_at is None:
            return "pending"
        return "stale" if self.stale_at and self.stale_at < now else "ok"

    @property
    def stale_at(self) -> datetime | None:
        if self.latest_data_at is None or self.MAX_DATA_AGE is None:
            return None
        return self.latest_data_at + self.MAX_DATA_AGE

    @property
    def unhealthy_since(self) -> datetime | None:
        """The start of the current `failing` or `stale` state."""
        return self.stale_at if self.state == "stale" else self.failing_since


class PointMixin:
    longitude: Mapped[float]
    latitude: Mapped[float]

    @property
    def point(self) -> list[float]:
        return [self.longitude, self.latitude]
