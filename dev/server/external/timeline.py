"""The times at which the stand-ins have data."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from neve.clock import get_current_time

RANGE_ZONE = ZoneInfo("America/Toronto")
HISTORY_LENGTH = timedelta(hours=30)
HOUR = timedelta(hours=1)


def get_latest_sample_time(interval: timedelta = HOUR) -> datetime:
    timestamp = get_current_time().timestamp()
    return datetime.fromtimestamp(timestamp - timestamp % interval.total_seconds(), UTC)


def list_sample_times(interval: timedelta = HOUR) -> list[datetime]:
    """Return the multiples of `interval` within HISTORY_LENGTH, oldest first."""
    start_time = get_latest_sample_time(interval) - HISTORY_LENGTH
    return [start_time + index * interval for index in range(HISTORY_LENGTH // interval + 1)]


def format_instant(time: datetime) -> str:
    return f"{time.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
