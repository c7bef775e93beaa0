from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import JsonObject, Model

RANGE_ID = 1


class MountainRange(Model):
    __tablename__ = "mountain_range"
    __table_args__ = (CheckConstraint(f"id = {RANGE_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=RANGE_ID)
    name: Mapped[str]
    time_zone: Mapped[str]
    bounds: Mapped[list[float]]
    treeline_elevation_m: Mapped[int]
    alpine_elevation_m: Mapped[int]
    forecast_area: Mapped[JsonObject | None]
    emergency_contacts: Mapped[list[JsonObject]]
    attributions: Mapped[list[JsonObject]]

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
