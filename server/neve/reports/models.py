from datetime import date, datetime

from flask_babel import gettext
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.database import Model
from neve.feeds.models import PointMixin, Source

REPORT_SOURCE_ID = "reports"
REPORT_PAGE_URL = "https://avalanche.ca/mountain-information-network/submissions/"


class ReportSource(Source):
    __tablename__ = "report_sources"
    __mapper_args__ = {"polymorphic_identity": "reports"}

    id: Mapped[str] = mapped_column(ForeignKey(Source.id, ondelete="CASCADE"), primary_key=True)
    api_key: Mapped[str] = mapped_column(default="")

    @property
    def display_name(self) -> str:
        return gettext("Network reports")

    @property
    def read_settings(self) -> tuple[object, ...]:
        return (self.url, self.api_key)


class ReportPhoto(Model):
    __tablename__ = "report_photos"

    report_id: Mapped[str] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    source_url: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    thumbnail_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))


class Report(PointMixin, Model):
    __tablename__ = "reports"

    id: Mapped[str] = mapped_column(primary_key=True)
    source_id: Mapped[str] = mapped_column(
        ForeignKey("report_sources.id", ondelete="CASCADE"), default=REPORT_SOURCE_ID
    )
    submitted_at: Mapped[datetime]
    observed_on: Mapped[date]
    type: Mapped[str]
    title: Mapped[str]
    summary: Mapped[str]
    is_hidden: Mapped[bool] = mapped_column(default=False)
    photos: Mapped[list[ReportPhoto]] = relationship(
        order_by=ReportPhoto.position, cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def url(self) -> str:
        return REPORT_PAGE_URL + self.id

    @property
    def photo_keys(self) -> list[str]:
        return [photo.key for photo in self.photos]

    @property
    def thumbnail_keys(self) -> list[str]:
        return [photo.thumbnail_key for photo in self.photos]
