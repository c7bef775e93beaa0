from datetime import timedelta

from flask_babel import gettext
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import JsonObject
from neve.feeds.models import Source

FORECAST_SOURCE_ID = "forecast"


class ForecastSource(Source):
    __tablename__ = "forecast_sources"
    __mapper_args__ = {"polymorphic_identity": "forecast"}

    # The longest regular interval between two issues is from 15:45 to 05:00.
    MAX_DATA_AGE = timedelta(hours=16)

    id: Mapped[str] = mapped_column(ForeignKey(Source.id, ondelete="CASCADE"), primary_key=True)
    # The last good forecast, serialized by PublicForecastSchema.
    forecast: Mapped[JsonObject | None]

    @property
    def display_name(self) -> str:
        return gettext("Public forecast")
