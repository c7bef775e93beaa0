from neve.database import JsonObject
from neve.errors import InputError
from neve.extensions import db
from neve.mountain_range.models import RANGE_ID, MountainRange


def find_range() -> MountainRange | None:
    return db.session.get(MountainRange, RANGE_ID)


def require_range() -> MountainRange:
    mountain_range = find_range()
    if mountain_range is None:
        raise InputError("The range has no settings. Run `range import` first.")
    return mountain_range


def save_range(settings: JsonObject) -> MountainRange:
    """Create or replace the settings. `settings` is the result of RangeSettingsSchema.load."""
    return db.session.merge(MountainRange(id=RANGE_ID, **settings))
