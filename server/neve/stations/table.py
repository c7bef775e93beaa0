"""Reads a TOA5, CSV or Avalanche Canada JSON file as a table of text cells."""

import csv
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from neve.errors import InputError
from neve.inputs.files import validate_file_size
from neve.inputs.json_content import parse_json
from neve.stations.timestamps import split_timestamp

MAX_FILE_SIZE_MB = 20
MAX_HEADER_LINE_COUNT = 50
MAX_CELL_COUNT = 5_000_000
DELIMITERS = ",;\t|"
TIME_NAME_PATTERN = re.compile(
    r"\w*(timestamp|date_?time|date_(et_)?heure)\w*|(date|time|heure|horodatage)(_utc|_local)?"
)


class Row(NamedTuple):
    # In a JSON file, the position of the item.
    line_number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """Every row, and `unit_cells`, has one cell per name."""

    names: list[str]
    unit_cells: list[str]
    time_indexes: list[int]
    rows: list[Row]
    malformed_row_count: int


def read_table(content: bytes, time_name: str | None) -> Table:
    """Read `content`. `time_name` names the time column if it has no customary name."""
    validate_file_size(len(content), MAX_FILE_SIZE_MB)
    # Only names and units can hold non-ASCII characters, and their comparison ignores those.
    text = unicodedata.normalize("NFKC", content.decode("utf-8-sig", errors="replace"))
    if not text.strip():
        raise InputError("The file is empty.")
    if text.lstrip().startswith(("[", "{")):
        return _read_json_table(content, time_name)
    return _read_delimited_table(text, time_name)


def normalize_name(name: str) -> str:
    return re.sub(r"[^a-z0-9]+", "_", name.lower()).strip("_")


def split_name(name: str) -> tuple[str, str]:
    """Split `Wind speed (m/s)` into `wind_speed` and `m/s`."""
    base_name, *notes = re.split(r"[(\[]", name, maxsplit=1)
    return normalize_name(base_name), "".join(notes).strip(")] ")


def _find_time_indexes(names: list[str], time_name: str | None) -> list[int]:
    if time_name:
        is_time = [normalize_name(name) == normalize_name(time_name) for name in names]
    else:
        is_time = [bool(TIME_NAME_PATTERN.fullmatch(split_name(name)[0])) for name in names]
    return [index for index, is_match in enumerate(is_time) if is_match]


def _check_cell_count(cell_count: int) -> None:
    # Short rows are padded, so the file's size alone does not bound the table's.
    if cell_count > MAX_CELL_COUNT:
        limit = MAX_CELL_COUNT // 1_000_000
        raise InputError("The file has more than %(limit)s million cells.", limit=limit)


def _read_json_table(content: bytes, time_name: str | None) -> Table:
    document = parse_json(content)
    items = document if isinstance(document, list) else []
    records = {number: item for number, item in enumerate(items, 1) if isinstance(item, dict)}
    names = list(dict.fromkeys(name for record in records.values() for name in record))
    time_indexes = _find_time_indexes(names, time_name)
    if not time_indexes:
        raise InputError("The JSON content holds no array of dated measurements.")
    _check_cell_count(len(names) * len(records))
    rows = [
        Row(number, [str(record.get(name, "")) for name in names])
        for number, record in records.items()
    ]
    return Table(names, [""] * len(names), time_indexes, rows, len(items) - len(rows))


def _read_delimited_table(text: str, time_name: str | None) -> Table:
    lines = text.splitlines()
    delimiter, header = _find_header(lines[:MAX_HEADER_LINE_COUNT], time_name)
    names = header.cells
    _check_cell_count(len(names) * len(lines))
    time_indexes = _find_time_indexes(names, time_name)
    time_index = time_indexes[0]
    body = [row for row in _split_lines(lines, delimiter) if row.line_number > header.line_number]

    # A logger that is still uploading leaves a short last line, possibly cut inside a number.
    is_truncated = body and len(body[-1].cells) < len(names) and not text.endswith(("\n", "\r"))
    rows = [
        Row(row.line_number, (row.cells + [""] * len(names))[: len(names)])
        for row in (body[:-1] if is_truncated else body)
        if not any(row.cells[len(names) :])
    ]
    malformed_row_count = len(body) - len(rows)

    for row in rows:
        if names[time_index] in row.cells and row.cells != names:
            raise InputError("The columns change at line %(line)s.", line=row.line_number)

    # TOA5 has a row of units and a row of processing codes between the names and the data.
    label_rows: list[Row] = []
    while rows and len(label_rows) < 2 and not re.search(r"\d", rows[0].cells[time_index]):
        label_rows.append(rows.pop(0))
    if not rows:
        raise InputError("The file has no data row that matches its header.")
    unit_cells = label_rows[0].cells if label_rows else [""] * len(names)
    return Table(names, unit_cells, time_indexes, rows, malformed_row_count)


def _find_header(lines: list[str], time_name: str | None) -> tuple[str, Row]:
    """Return the delimiter and the widest row that names a time column and holds no date."""
    candidates = [
        (delimiter, row)
        for delimiter in DELIMITERS
        if any(delimiter in line for line in lines)
        for row in _split_lines(lines, delimiter)
        if len(row.cells) > 1
        and not any(split_timestamp(cell) for cell in row.cells)
        and _find_time_indexes(row.cells, time_name)
    ]
    if not candidates:
        raise InputError(
            "No header row names the time column (%(name)s). Expected TOA5, CSV or JSON in UTF-8.",
            name=time_name or "TIMESTAMP, Date, Time",
        )
    return max(candidates, key=lambda candidate: sum(map(bool, candidate[1].cells)))


def _split_lines(lines: list[str], delimiter: str) -> Iterator[Row]:
    # Each line is parsed alone, so that an unclosed quote cannot absorb the following rows.
    for line_number, line in enumerate(lines, 1):
        try:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
        except csv.Error as error:
            raise InputError("Line %(line)s is not valid CSV.", line=line_number) from error
        cells = [cell.strip() for cell in cells]
        if any(cells):
            yield Row(line_number, cells)
