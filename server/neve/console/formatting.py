"""Formats values in the editor's language and the range's time zone."""

from collections.abc import Mapping
from datetime import date, datetime
from zoneinfo import ZoneInfo

import flask_babel
from markupsafe import Markup, escape

from neve.clock import get_current_time
from neve.mountain_range.service import find_range

MISSING_VALUE = "–"
BYTES_PER_MEGABYTE = 1_000_000
DATE_PATTERNS = {
    "en": {"long": "EEEE, MMMM d", "short": "EEE MMM d", "year": "MMM d, y", "weekday": "EEEE"},
    "fr": {"long": "EEEE d MMMM", "short": "EEE d MMM", "year": "d MMM y", "weekday": "EEEE"},
}
TIME_PATTERNS = {"en": "HH:mm", "fr": "H\u00a0'h'\u00a0mm"}


def get_range_zone() -> ZoneInfo:
    """Return the range's time zone, or UTC while the range has no settings."""
    mountain_range = find_range()
    return mountain_range.zone_info if mountain_range else ZoneInfo("UTC")


def get_local_date() -> date:
    return get_current_time().astimezone(get_range_zone()).date()


def format_date(value: date | None, style: str = "short") -> str:
    if value is None:
        return MISSING_VALUE
    return flask_babel.format_date(value, DATE_PATTERNS[flask_babel.get_locale().language][style])


def format_time(instant: datetime | None) -> str:
    if instant is None:
        return MISSING_VALUE
    return flask_babel.format_datetime(instant, TIME_PATTERNS[flask_babel.get_locale().language])


def format_instant(instant: datetime | None, style: str = "short") -> str:
    return f"{format_date(instant, style)}, {format_time(instant)}" if instant else MISSING_VALUE


def format_relative_time(instant: datetime | None) -> str:
    if instant is None:
        return MISSING_VALUE
    return flask_babel.format_timedelta(
        instant - get_current_time(), granularity="minute", add_direction=True, threshold=1.5
    )


def format_number(value: float | None, unit: str = "", digit_count: int = 0) -> str:
    if value is None:
        return MISSING_VALUE
    # Adding 0 turns a rounded -0.0 into 0.0.
    text = flask_babel.format_decimal(round(value, digit_count) + 0, decimal_quantization=False)
    return f"{text}\u00a0{unit}".strip().replace("-", "−")


def format_size(size_bytes: int) -> str:
    return format_number(size_bytes / BYTES_PER_MEGABYTE, flask_babel.gettext("MB"), digit_count=1)


def localize_field(record: object, name: str) -> str:
    """Return `name_fr` or `name_en` of `record`, or the other one if that is empty."""
    keys = [f"{name}_{language}" for language in (flask_babel.get_locale().language, "fr", "en")]
    texts = (record[key] if isinstance(record, Mapping) else getattr(record, key) for key in keys)
    return next(filter(None, texts), "")


def escape_attribute(value: object) -> Markup:
    """Escape `value` once. A translated message is Markup, in which a quote is not escaped."""
    return escape(value).replace(Markup('"'), Markup("&#34;"))


TEMPLATE_FILTERS = {
    "escape_attribute": escape_attribute,
    "format_date": format_date,
    "format_time": format_time,
    "format_instant": format_instant,
    "format_relative_time": format_relative_time,
    "format_number": format_number,
    "format_size": format_size,
    "localize_field": localize_field,
}
