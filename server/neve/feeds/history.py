"""Time limits of polled data."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, or_, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from neve.clock import get_current_time

HISTORY_WINDOW = timedelta(hours=24)
HISTORY_RETENTION = timedelta(hours=48)
MAX_CLOCK_SKEW = timedelta(minutes=15)


def build_recent_condition(
    source_id: InstrumentedAttribute[str], time: InstrumentedAttribute[datetime], max_age: timedelta
) -> ColumnElement[bool]:
    """Match the rows within `max_age`, and the latest row of each source however old it is."""
    latest_rows = select(source_id, func.max(time)).group_by(source_id).correlate(None)
    return or_(time >= get_current_time() - max_age, tuple_(source_id, time).in_(latest_rows))


def is_in_future(time: datetime) -> bool:
    """Data with a future time would look current for longer than it is."""
    return time > get_current_time() + MAX_CLOCK_SKEW
