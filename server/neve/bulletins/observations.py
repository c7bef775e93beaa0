"""The station readings that the console shows beside a draft."""

from dataclasses import dataclass
from datetime import timedelta

from neve.cells import get_aspect
from neve.clock import get_current_time
from neve.stations.models import Station
from neve.stations.readings import Reading
from neve.stations.service import list_station_histories


@dataclass(frozen=True)
class SnowDepthChange:
    change_cm: float
    hour_count: int


@dataclass(frozen=True)
class StationSummary:
    name: str
    readings: list[Reading]

    @property
    def latest(self) -> Reading:
        return self.readings[-1]

    @property
    def is_stale(self) -> bool:
        return get_current_time() - self.latest.time > Station.MAX_DATA_AGE

    @property
    def wind_aspect(self) -> str | None:
        bearing_deg = self.latest.wind_dir_deg
        return None if bearing_deg is None else get_aspect(bearing_deg)

    @property
    def snow_depth_change(self) -> SnowDepthChange | None:
        depths = [
            (reading.time, reading.snow_depth_cm)
            for reading in self.readings
            if reading.snow_depth_cm is not None
        ]
        if not depths:
            return None
        (first_time, first_depth_cm), (last_time, last_depth_cm) = depths[0], depths[-1]
        hour_count = round((last_time - first_time) / timedelta(hours=1))
        return SnowDepthChange(last_depth_cm - first_depth_cm, hour_count) if hour_count else None


def list_station_summaries() -> list[StationSummary]:
    return [
        StationSummary(station.name, station.readings)
        for station in list_station_histories()
        if station.readings
    ]
