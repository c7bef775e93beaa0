"""Parses the timestamps of a station file, as loggers and spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache

from dateutil import parser as date_parser

from neve.errors import InputError

DATE_ORDERS = ("dmy", "mdy", "ymd")
MIN_UTC_OFFSET_HOURS = -12
MAX_UTC_OFFSET_HOURS = 14
MIN_YEAR = 1970
MAX_YEAR = 2200

TIMESTAMP_PATTERN = re.compile(
    r"(?P<date>\d{8}|(?:\d{1,4}[-/. ]+\w{1,9}|\w{3,9}[-/. ]+\d\d?)[-/., ]+\d{1,4})"
    r"(?:[T, ]+(?P<clock>\d\d? ?[:h].*))?",
    re.IGNORECASE,
)
CLOCK_PATTERN = re.compile(
    r"(?P<hour>[01]?\d|2[0-4]) ?[:h] ?(?P<minute>[0-5]\d)(?::(?P<second>[0-5]\d)(?:[.,]\d+)?)?"
    r"\s?(?:(?P<half_day>[ap])\.? ?m\.?)? ?(?P<offset>z|utc|[+-][01]\d(?::?[0-5]\d)?)?",
    re.IGNORECASE,
)
NAMED_OFFSET_PATTERN = re.compile(
    r"(?<![a-z])(?:utc|gmt)(?![a-z])"
    r" ?(?:(?P<sign>[-−–+]) ?(?P<hours>[01]?\d)(?::?(?P<minutes>[0-5]\d)|(?P<fraction>\.\d+))?)?",
    re.IGNORECASE,
)
NUMERIC_DATE_PATTERN = re.compile(r"(\d\d?)([-/. ])(\d\d?)\2(\d\d|\d{4})")


def split_timestamp(text: str) -> tuple[str, str] | None:
    """Return the date text and the clock text, or None if `text` is not a timestamp."""
    match = TIMESTAMP_PATTERN.fullmatch(text)
    # A spreadsheet omits the clock time at midnight.
    return (match["date"], match["clock"] or "00:00") if match else None


def find_utc_offset_hours(column_name: str) -> float | None:
    """Return the offset that a name such as `Time (UTC)` or `Time (GMT-05:00)` states."""
    match = NAMED_OFFSET_PATTERN.search(column_name)
    if match is None:
        return None
    sign, hours, minutes, fraction = match.groups(default="0")
    offset_hours = int(hours) + int(minutes) / 60 + float(fraction)
    return offset_hours if sign == "+" else -offset_hours


def parse_timestamps(
    texts: list[str], utc_offset_hours: float | None, date_order: str | None
) -> list[datetime | None]:
    """Return the UTC time of each text, or None where it is unreadable.

    `utc_offset_hours` applies to the texts that state no offset.
    """
    parts = [split_timestamp(text) or ("", "") for text in texts]
    date_texts = dict.fromkeys(date_text for date_text, _ in parts)
    date_order = date_order or _infer_date_order(date_texts)
    dates = {text: _parse_date(text, date_order) for text in date_texts}
    default_offset = None if utc_offset_hours is None else timedelta(hours=utc_offset_hours)

    times: list[datetime | None] = []
    for text, (date_text, clock_text) in zip(texts, parts, strict=True):
        day, clock = dates[date_text], _parse_clock(clock_text)
        if day is None or clock is None:
            times.append(None)
            continue
        time_of_day, stated_offset = clock
        offset = default_offset if stated_offset is None else stated_offset
        if offset is None:
            raise InputError(
                "The time “%(text)s” has no time zone. Set the logger’s UTC offset.", text=text
            )
        times.append(datetime.combine(day, time(), UTC) + time_of_day - offset)
    return times


def _infer_date_order(date_texts: Iterable[str]) -> str:
    matches = [match for text in date_texts if (match := NUMERIC_DATE_PATTERN.fullmatch(text))]
    # Dates with points are written day first in every locale that writes the year last.
    if all(match[2] == "." for match in matches):
        return "dmy"

    # Spreadsheets in Canadian locales write 2027-01-08 as 27-01-08.
    can_start_with_year = all(match[2] == "-" and len(match[4]) == 2 for match in matches)
    orders_by_result = {
        tuple(_parse_date(match[0], order) for match in matches): order
        for order in (DATE_ORDERS if can_start_with_year else ("dmy", "mdy"))
    }
    # A date that is impossible in every order is a corrupt row, and says nothing about the order.
    corrupt_count = sum(not any(dates) for dates in zip(*orders_by_result, strict=True))
    valid_orders = [
        order for dates, order in orders_by_result.items() if dates.count(None) == corrupt_count
    ]
    if len(valid_orders) != 1:
        raise InputError(
            "The order of day and month in “%(text)s” is ambiguous. Set the date order.",
            text=matches[0][0],
        )
    return valid_orders[0]


def _parse_date(text: str, date_order: str) -> date | None:
    try:
        if match := NUMERIC_DATE_PATTERN.fullmatch(text):
            # dateutil would silently swap the day and month of a date that defies `date_order`.
            fields = dict(zip(date_order, map(int, match.group(1, 3, 4)), strict=True))
            century = 2000 if fields["y"] < 100 else 0
            day = date(century + fields["y"], fields["m"], fields["d"])
        else:
            # The default's year is out of range, which rejects a text without a year.
            day = date_parser.parse(text, default=datetime.min.replace(tzinfo=UTC)).date()
    except (ValueError, OverflowError):
        return None
    return day if MIN_YEAR <= day.year <= MAX_YEAR else None


@lru_cache(maxsize=2048)
def _parse_clock(text: str) -> tuple[timedelta, timedelta | None] | None:
    """Return the time since midnight, which can be 24 hours, and the stated UTC offset."""
    match = CLOCK_PATTERN.fullmatch(text)
    if match is None:
        return None
    hour = int(match["hour"])
    if match["half_day"]:
        hour = hour % 12 + (12 if match["half_day"].lower() == "p" else 0)
    time_of_day = timedelta(
        hours=hour, minutes=int(match["minute"]), seconds=int(match["second"] or 0)
    )
    offset_text = (match["offset"] or "").upper().replace("UTC", "Z")
    return time_of_day, time.fromisoformat(f"00:00{offset_text}").utcoffset()
