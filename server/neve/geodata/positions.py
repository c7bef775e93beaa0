"""Converts the coordinate values of every format."""

from collections.abc import Sequence
from math import isfinite
from typing import Any

from neve.errors import InputError

Position = tuple[float, float]
MAX_QUOTED_LENGTH = 60


def parse_position(values: Sequence[Any]) -> Position:
    """Return x and y. Altitude and time are dropped: elevations come from the elevation model."""
    try:
        x, y = float(values[0]), float(values[1])
    except (ValueError, TypeError, LookupError, OverflowError) as error:
        raise _create_position_error(values) from error
    if not (isfinite(x) and isfinite(y)):
        raise _create_position_error(values)
    return x, y


def _create_position_error(values: Sequence[Any]) -> InputError:
    position = str(values)[:MAX_QUOTED_LENGTH]
    return InputError("Expected a longitude and a latitude, got %(position)s.", position=position)
