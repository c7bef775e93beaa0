"""A reading, and the reduction of a series to what the API serves."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

SAMPLE_INTERVAL = timedelta(minutes=30)


class Reading(NamedTuple):
    time: datetime
    temp_c: float | None = None
    wind_kmh: float | None = None
    gust_kmh: float | None = None
    wind_dir_deg: float | None = None
    snow_depth_cm: float | None = None

    @property
    def has_measurement(self) -> bool:
        return any(value is not None for value in self[1:])


def downsample_readings(readings: Sequence[Reading]) -> list[Reading]:
    """Reduce `readings` (oldest first) to about one per SAMPLE_INTERVAL, with rounded values.

    A reading is dropped only if its neighbours are then at most SAMPLE_INTERVAL apart, so no gap
    appears or grows. Its gust counts toward the next reading, so the peak is preserved.
    """
    groups: list[list[Reading]] = []
    for reading in readings:
        if len(groups) > 1 and reading.time - groups[-2][-1].time <= SAMPLE_INTERVAL:
            groups[-1].append(reading)
        else:
            groups.append([reading])
    return [_summarize_group(group) for group in groups]


def _summarize_group(group: list[Reading]) -> Reading:
    latest = group[-1]
    gusts_kmh = [reading.gust_kmh for reading in group if reading.gust_kmh is not None]
    return Reading(
        time=latest.time,
        temp_c=_round_value(latest.temp_c, digit_count=1),
        wind_kmh=_round_value(latest.wind_kmh),
        gust_kmh=_round_value(max(gusts_kmh, default=None)),
        wind_dir_deg=latest.wind_dir_deg,
        snow_depth_cm=_round_value(latest.snow_depth_cm),
    )


def _round_value(value: float | None, digit_count: int = 0) -> float | None:
    # Adding 0.0 turns -0.0 into 0.0.
    return None if value is None else round(value, digit_count) + 0.0
