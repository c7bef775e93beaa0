from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import delete, select

from neve.extensions import db
from neve.feeds.history import HISTORY_RETENTION, HISTORY_WINDOW, build_recent_condition
from neve.stations.models import Station, StationReading
from neve.stations.readings import Reading, downsample_readings


@dataclass(frozen=True)
class StationHistory:
    id: str
    name: str
    elevation_m: int
    point: list[float]
    readings: list[Reading]


def list_stations() -> list[Station]:
    query = select(Station).order_by(Station.elevation_m.desc(), Station.id)
    return list(db.session.scalars(query))


def list_station_histories() -> list[StationHistory]:
    """Return each station with the readings of HISTORY_WINDOW or its latest one, oldest first."""
    columns = [getattr(StationReading, name) for name in ("station_id", *Reading._fields)]
    is_recent = build_recent_condition(
        StationReading.station_id, StationReading.time, HISTORY_WINDOW
    )
    query = select(*columns).where(is_recent).order_by(StationReading.time)
    readings_by_station_id = defaultdict(list)
    for station_id, *values in db.session.execute(query):
        readings_by_station_id[station_id].append(Reading(*values))
    return [
        StationHistory(
            station.id,
            station.name,
            station.elevation_m,
            station.point,
            downsample_readings(readings_by_station_id[station.id]),
        )
        for station in list_stations()
    ]


def prune_readings() -> None:
    is_retained = build_recent_condition(
        StationReading.station_id, StationReading.time, HISTORY_RETENTION
    )
    db.session.execute(delete(StationReading).where(~is_retained))
