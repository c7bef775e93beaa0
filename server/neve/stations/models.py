from datetime import datetime, timedelta

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import JsonObject, Model
from neve.feeds.models import PointMixin, Source


class Station(PointMixin, Source):
    __tablename__ = "stations"
    __mapper_args__ = {"polymorphic_identity": "station"}

    MAX_DATA_AGE = timedelta(hours=3)

    id: Mapped[str] = mapped_column(ForeignKey(Source.id, ondelete="CASCADE"), primary_key=True)
    elevation_m: Mapped[int]
    # ParserOptions describes these four columns.
    columns: Mapped[JsonObject] = mapped_column(default=dict)
    units: Mapped[JsonObject] = mapped_column(default=dict)
    utc_offset_hours: Mapped[float | None]
    date_order: Mapped[str | None]

    @property
    def read_settings(self) -> tuple[object, ...]:
        return (self.url, self.columns, self.units, self.utc_offset_hours, self.date_order)


class StationReading(Model):
    __tablename__ = "station_readings"

    station_id: Mapped[str] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True
    )
    time: Mapped[datetime] = mapped_column(primary_key=True)
    temp_c: Mapped[float | None]
    wind_kmh: Mapped[float | None]
    gust_kmh: Mapped[float | None]
    wind_dir_deg: Mapped[float | None]
    snow_depth_cm: Mapped[float | None]
