import secrets
from datetime import datetime
from typing import Literal

from flask_babel import gettext
from flask_login import UserMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.clock import get_current_time
from neve.database import JsonObject, Model


def generate_token() -> str:
    return secrets.token_urlsafe(32)


class Editor(UserMixin, Model):
    __tablename__ = "editors"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    mail_language: Mapped[str] = mapped_column(default="fr")
    receives_alerts: Mapped[bool] = mapped_column(default=True)
    is_administrator: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None]
    # Login cookies hold this token instead of `id`, so replacing it ends every login session.
    login_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    # SHA-256 of the token in the latest invitation or reset link.
    link_token_hash: Mapped[str | None] = mapped_column(unique=True)
    link_expires_at: Mapped[datetime | None]
    last_signed_in_at: Mapped[datetime | None]

    @property
    def status(self) -> Literal["invited", "active", "deactivated"]:
        if not self.is_active:
            return "deactivated"
        return "active" if self.password_hash or self.last_signed_in_at else "invited"

    def get_id(self) -> str:
        return self.login_token


class AuditEntry(Model):
    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime] = mapped_column(default=get_current_time)
    editor_id: Mapped[int | None] = mapped_column(ForeignKey("editors.id"), index=True)
    # An English message id and its values, translated when the log is read.
    template: Mapped[str]
    values: Mapped[JsonObject]

    editor: Mapped[Editor | None] = relationship(lazy="joined")

    @property
    def message(self) -> str:
        return gettext(self.template) % self.values
