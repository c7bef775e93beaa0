"""Decides which column and unit of a table each measurement comes from."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from neve.errors import InputError
from neve.stations.measurements import MEASUREMENTS, Measurement, Unit
from neve.stations.table import Table, normalize_name, split_name

MAX_LISTED_NAME_COUNT = 60


@dataclass(frozen=True)
class Column:
    index: int
    name: str
    unit: Unit


def map_columns(
    table: Table, configured_names: Mapping[str, str], configured_units: Mapping[str, str]
) -> dict[str, Column]:
    """Return the column of each measurement that the table holds, by measurement key."""
    columns = {}
    for key, measurement in MEASUREMENTS.items():
        index = _find_index(table, measurement, configured_names.get(key))
        if index is not None:
            unit_text = configured_units.get(key) or _find_declared_unit(table, index, measurement)
            name = table.names[index]
            unit = _select_unit(measurement, name, unit_text, key in configured_names)
            columns[key] = Column(index, name, unit)
    if not columns:
        raise InputError(
            "No column has a known measurement name. Choose among: %(names)s.",
            names=_format_names(table),
        )
    return columns


def _find_index(table: Table, measurement: Measurement, configured_name: str | None) -> int | None:
    base_names = [split_name(name)[0] for name in table.names]
    if configured_name is None:
        indexes = (
            index
            for pattern in (measurement.standard_name_pattern, measurement.generic_name_pattern)
            for index, base_name in enumerate(base_names)
            if re.fullmatch(pattern, base_name)
        )
        return next(indexes, None)

    for names in ([normalize_name(name) for name in table.names], base_names):
        if normalize_name(configured_name) in names:
            return names.index(normalize_name(configured_name))
    raise InputError(
        "The column “%(name)s” is missing. Choose among: %(names)s.",
        name=configured_name,
        names=_format_names(table),
    )


def _find_declared_unit(table: Table, index: int, measurement: Measurement) -> str:
    """Return the unit text of the unit row, of `Wind (m/s)` or of `WS_ms_Avg`, if there is one."""
    name = table.names[index]
    words = [word for word in re.split(r"[\s_]+", name) if word]
    unit_words = [word for word in words[1:] if measurement.find_unit(word)]
    unit_cell = table.unit_cells[index].strip("-–—")
    return unit_cell or split_name(name)[1] or (unit_words[-1] if unit_words else "")


def _select_unit(measurement: Measurement, name: str, unit_text: str, is_configured: bool) -> Unit:
    has_standard_name = re.fullmatch(measurement.standard_name_pattern, split_name(name)[0])
    if not unit_text and (is_configured or has_standard_name):
        return measurement.units[0]
    if unit_text and (unit := measurement.find_unit(unit_text)):
        return unit
    raise InputError(
        "The unit of the column “%(name)s” is unknown. Set one of: %(units)s.",
        name=name,
        units=", ".join(unit.symbol for unit in measurement.units),
    )


def _format_names(table: Table) -> str:
    return ", ".join(name for name in table.names[:MAX_LISTED_NAME_COUNT] if name)
