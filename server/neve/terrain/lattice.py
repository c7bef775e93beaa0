"""Evaluates a coordinate transformation on a large grid from a few exact points."""

from collections.abc import Callable

import numpy as np

LATTICE_SIZE = 9


def evaluate_on_grid(
    function: Callable[[np.ndarray, np.ndarray], np.ndarray], ys: np.ndarray, xs: np.ndarray
) -> np.ndarray:
    """Approximate the smooth `function(y, x)` at every pair of `ys` and `xs`.

    `ys` and `xs` are evenly spaced. The last two axes of the result follow them.
    """
    lattice_ys = np.linspace(ys[0], ys[-1], LATTICE_SIZE)
    lattice_xs = np.linspace(xs[0], xs[-1], LATTICE_SIZE)
    values = function(*np.meshgrid(lattice_ys, lattice_xs, indexing="ij"))
    values = _interpolate_rows(values.swapaxes(-1, -2), len(xs)).swapaxes(-1, -2)
    return _interpolate_rows(np.ascontiguousarray(values), len(ys))


def _interpolate_rows(values: np.ndarray, row_count: int) -> np.ndarray:
    positions = np.linspace(0, LATTICE_SIZE - 1, row_count)
    indexes = np.minimum(positions.astype(int), LATTICE_SIZE - 2)
    rows = np.diff(values, axis=-2).take(indexes, axis=-2)
    rows *= (positions - indexes)[:, np.newaxis]
    rows += values.take(indexes, axis=-2)
    return rows
