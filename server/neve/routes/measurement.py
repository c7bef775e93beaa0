"""Fills the columns of a route that derive from the terrain and the range's settings."""

from shapely.geometry import shape

from neve.mountain_range.models import MountainRange
from neve.routes.exposure import compute_main_aspect, propose_cells, sort_cells
from neve.routes.models import Route
from neve.terrain.elevation_model import ElevationModel
from neve.terrain.profile import LineMeasurement, measure_line

# A descent that climbs this many times more than it drops was drawn from the bottom.
REVERSED_LINE_RATIO = 3


def measure_route(route: Route, model: ElevationModel, mountain_range: MountainRange) -> None:
    """Set the derived columns, infer a missing `kind`, and reverse a line drawn against `kind`."""
    coordinates = route.geometry["coordinates"]
    measurement = measure_line(model, coordinates)
    if not route.kind:
        route.kind = "ascent" if measurement.gain_m >= measurement.loss_m else "descent"
    if _is_reversed(route.kind, measurement):
        route.geometry = route.geometry | {"coordinates": coordinates[::-1]}
        measurement = measure_line(model, route.geometry["coordinates"])

    route.length_km = round(measurement.length_m / 1000, 2)
    route.elevation_gain_m = measurement.gain_m
    route.elevation_loss_m = measurement.loss_m
    route.max_slope_deg = measurement.max_slope_deg
    route.profile = measurement.profile
    route.aspect = compute_main_aspect(measurement.samples)
    _set_proposed_cells(route, propose_cells(measurement, mountain_range))
    area = mountain_range.forecast_area
    route.in_forecast_area = area is None or shape(area).covers(shape(route.geometry))


def _is_reversed(kind: str, measurement: LineMeasurement) -> bool:
    if kind == "descent":
        return measurement.gain_m > REVERSED_LINE_RATIO * measurement.loss_m
    return measurement.loss_m > REVERSED_LINE_RATIO * measurement.gain_m


def _set_proposed_cells(route: Route, proposed_cells: list[str]) -> None:
    if route.edited_cells is not None:
        # The editor never rejected the cells that the previous proposal lacked.
        new_cells = set(proposed_cells) - set(route.proposed_cells)
        route.edited_cells = sort_cells(new_cells.union(route.edited_cells))
    route.proposed_cells = proposed_cells
