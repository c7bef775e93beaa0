"""Converts a station file to readings in the API's units."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime

from neve.errors import InputError
from neve.stations.columns import Column, map_columns
from neve.stations.measurements import MEASUREMENTS
from neve.stations.numbers import infer_decimal_mark, parse_number
from neve.stations.readings import Reading
from neve.stations.table import Table, read_table
from neve.stations.timestamps import (
    CLOCK_PATTERN,
    find_utc_offset_hours,
    parse_timestamps,
    split_timestamp,
)

VALUE_DIGIT_COUNT = 3
# Values that loggers write for a failed or out-of-range measurement.
MISSING_VALUE_MARKERS = {6999, 7999, 9999, 99999}
# A spreadsheet's error value, such as #DIV/0!, does not match.
TEXT_WITH_DIGIT_PATTERN = re.compile(r"[^#\d]*\d")
# A reset clock repeats a few times. More conflicts mean that the file mixes several series.
MAX_CONFLICT_RATIO = 0.25
# From this number up, an impossible gust is a marker for a missing value, not a sensor's output.
MIN_GUST_MARKER = 999
# A mean can exceed its gust by this much when the two cover different intervals.
GUST_TOLERANCE_KMH = 10


@dataclass(frozen=True)
class ParserOptions:
    # Column names by measurement key or "time". Other columns are found by their customary names.
    columns: Mapping[str, str] = field(default_factory=dict)
    # Units by measurement key. They override the units that the file declares.
    units: Mapping[str, str] = field(default_factory=dict)
    # Applies to the times that state no offset.
    utc_offset_hours: float | None = None
    # One of DATE_ORDERS, for dates such as 01/02/2027.
    date_order: str | None = None


@dataclass(frozen=True)
class ParsedFile:
    readings: list[Reading]
    columns: dict[str, Column]
    column_names: list[str]
    skipped_row_count: int


def parse_station_file(content: bytes, options: ParserOptions) -> ParsedFile:
    """Parse TOA5, CSV or Avalanche Canada JSON. The readings are sorted oldest first."""
    table = read_table(content, options.columns.get("time"))
    columns = map_columns(table, options.columns, options.units)
    times = _parse_times(table, options)
    decimal_mark = infer_decimal_mark(
        {row.cells[column.index] for row in table.rows for column in columns.values()}
    )
    numbers = {key: _parse_numbers(table, column, decimal_mark) for key, column in columns.items()}
    values = {key: _convert_numbers(numbers[key], key, column) for key, column in columns.items()}
    gust_numbers = numbers.get("gust_kmh", [None] * len(times))
    readings = [
        _remove_faulty_wind(
            Reading(time, **{key: series[index] for key, series in values.items()}),
            gust_numbers[index],
        )
        for index, time in enumerate(times)
        if time
    ]
    skipped_row_count = table.malformed_row_count + len(table.rows) - len(readings)
    return ParsedFile(_remove_duplicates(readings), columns, table.names, skipped_row_count)


def _parse_times(table: Table, options: ParserOptions) -> list[datetime | None]:
    named_offset_hours = find_utc_offset_hours(table.names[table.time_indexes[0]])
    offset_hours = options.utc_offset_hours if named_offset_hours is None else named_offset_hours
    texts = [_join_time_cells([row.cells[i] for i in table.time_indexes]) for row in table.rows]
    times = parse_timestamps(texts, offset_hours, options.date_order)
    if not any(times):
        raise InputError(
            "Line %(line)s: expected a time such as 2027-01-31 18:00, got “%(text)s”.",
            line=table.rows[0].line_number,
            text=texts[0],
        )
    return times


def _join_time_cells(cells: list[str]) -> str:
    """Return the first cell, or combine separate date and clock columns."""
    if len(cells) == 1:
        return cells[0]
    date_text = next(filter(split_timestamp, cells), cells[0])
    if CLOCK_PATTERN.search(date_text):
        return date_text
    return f"{date_text} {next(filter(CLOCK_PATTERN.fullmatch, cells), '')}".strip()


def _parse_numbers(table: Table, column: Column, decimal_mark: str) -> list[float | None]:
    texts = [row.cells[column.index] for row in table.rows]
    numbers = {text: parse_number(text, decimal_mark) for text in dict.fromkeys(texts)}
    # One unreadable cell is a missing value. A column of them is a format that is not supported.
    text_with_digit = next(filter(TEXT_WITH_DIGIT_PATTERN.match, numbers), None)
    if text_with_digit and all(number is None for number in numbers.values()):
        raise InputError(
            "Line %(line)s: expected a plain number in the column “%(name)s”, got “%(text)s”.",
            line=table.rows[texts.index(text_with_digit)].line_number,
            name=column.name,
            text=text_with_digit,
        )
    return [numbers[text] for text in texts]


def _convert_numbers(numbers: list[float | None], key: str, column: Column) -> list[float | None]:
    values = {number: _convert_number(number, key, column) for number in set(numbers)}
    return [values[number] for number in numbers]


def _convert_number(number: float | None, key: str, column: Column) -> float | None:
    if number is None or abs(number) in MISSING_VALUE_MARKERS:
        return None
    value = column.unit.convert_value(number)
    if not MEASUREMENTS[key].minimum <= value <= MEASUREMENTS[key].maximum:
        return None
    return round(value) % 360 if key == "wind_dir_deg" else round(value, VALUE_DIGIT_COUNT)


def _remove_faulty_wind(reading: Reading, gust_number: float | None) -> Reading:
    """Clear the wind values that the gust contradicts. `gust_number` is as the file states it."""
    wind_kmh, gust_kmh = reading.wind_kmh, reading.gust_kmh
    # The logger averages the sample behind an impossible gust into the mean and the direction.
    if gust_kmh is None and gust_number is not None and 0 < gust_number < MIN_GUST_MARKER:
        return reading._replace(wind_kmh=None, wind_dir_deg=None)
    if wind_kmh is None or gust_kmh is None or wind_kmh <= gust_kmh + GUST_TOLERANCE_KMH:
        return reading
    # Some stations write 0 for an interval without a gust. Otherwise either value can be wrong.
    return reading._replace(wind_kmh=wind_kmh if gust_kmh == 0 else None, gust_kmh=None)


def _remove_duplicates(readings: list[Reading]) -> list[Reading]:
    """Keep the last row of each time."""
    readings_by_time = {reading.time: reading for reading in readings}
    conflicts = [reading for reading in readings if reading != readings_by_time[reading.time]]
    if len(conflicts) > len(readings) * MAX_CONFLICT_RATIO:
        raise InputError(
            "Several rows have different values for %(time)s. Expected one station per file.",
            time=conflicts[0].time.strftime("%Y-%m-%d %H:%M UTC"),
        )
    return [readings_by_time[time] for time in sorted(readings_by_time)]
