"""Replaces the settings, for the import command and the console."""

from neve.database import JsonObject
from neve.extensions import db
from neve.mountain_range.models import RANGE_ID, MountainRange
from neve.mountain_range.schemas import RangeSettingsSchema
from neve.mountain_range.service import find_range, save_range
from neve.routes.service import apply_range_settings

# Routes are measured again, which takes seconds, only if one of these changes.
ROUTE_SETTING_NAMES = ("treeline_elevation_m", "alpine_elevation_m", "forecast_area")


def read_settings() -> JsonObject:
    """Return the current settings, or {} before the first save."""
    mountain_range = find_range()
    return RangeSettingsSchema().dump(mountain_range) if mountain_range else {}


def lock_settings() -> None:
    db.session.get(MountainRange, RANGE_ID, with_for_update=True, populate_existing=True)


def replace_settings(settings: JsonObject) -> None:
    """Save the result of RangeSettingsSchema.load, and update the routes that depend on it."""
    previous_settings = read_settings()
    save_range(settings)
    if any(settings[name] != previous_settings.get(name) for name in ROUTE_SETTING_NAMES):
        apply_range_settings()
