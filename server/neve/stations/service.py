from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from neve.clock import get_current_time
from neve.errors import InputError
from neve.extensions import db
from neve.feeds.history import (
    HISTORY_RETENTION,
    HISTORY_WINDOW,
    build_recent_condition,
    is_in_future,
)
from neve.stations.measurements import MEASUREMENTS
from neve.stations.models import Station, StationReading
from neve.stations.parser import ParserOptions
from neve.stations.readings import Reading, downsample_readings

MAX_OFFSET_ERROR = timedelta(hours=26)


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


def require_station(name: str) -> Station:
    stations = list_stations()
    matches = [
        station for station in stations if name.lower() in (station.id, station.name.lower())
    ]
    if len(matches) != 1:
        raise InputError(
            "Expected the name or ID of one station, got “%(name)s”. Stations: %(stations)s.",
            name=name,
            stations=", ".join(f"{station.name} ({station.id})" for station in stations) or "–",
        )
    return matches[0]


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


def get_parser_options(station: Station) -> ParserOptions:
    return ParserOptions(
        station.columns, station.units, station.utc_offset_hours, station.date_order
    )


def filter_recent_readings(readings: list[Reading]) -> list[Reading]:
    """Return the readings (oldest first) within HISTORY_RETENTION, or else the latest one."""
    now = get_current_time()
    # No UTC offset explains a time that is days ahead: that row alone is corrupt.
    usable_readings = [
        reading
        for reading in readings
        if reading.has_measurement and reading.time < now + MAX_OFFSET_ERROR
    ]
    if not usable_readings:
        raise InputError("No row has a valid time and measurement.")
    if is_in_future(usable_readings[-1].time):
        raise InputError("The latest reading is in the future. Check the logger’s UTC offset.")
    start_time = min(now - HISTORY_RETENTION, usable_readings[-1].time)
    return [reading for reading in usable_readings if reading.time >= start_time]


def save_readings(station: Station, readings: list[Reading]) -> None:
    """Insert or update the result of `filter_recent_readings`."""
    statement = insert(StationReading)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[StationReading.station_id, StationReading.time],
            set_={key: statement.excluded[key] for key in MEASUREMENTS},
        ).execution_options(render_nulls=True),
        [{"station_id": station.id, **reading._asdict()} for reading in readings],
    )
    station.latest_data_at = db.session.scalar(
        select(func.max(StationReading.time)).where(StationReading.station_id == station.id)
    )


def delete_readings(station: Station) -> None:
    db.session.execute(delete(StationReading).filter_by(station_id=station.id))


def prune_readings() -> None:
    is_retained = build_recent_condition(
        StationReading.station_id, StationReading.time, HISTORY_RETENTION
    )
    db.session.execute(delete(StationReading).where(~is_retained))
