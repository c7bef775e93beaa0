"""Loads the sample range through the functions that the operator commands call."""

from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from dev.server.seeds.editors import seed_editors
from dev.server.seeds.feeds import refresh_feeds, seed_feeds
from dev.server.seeds.guide import seed_guide
from dev.server.seeds.publications import seed_current_publications
from dev.server.seeds.routes import seed_routes
from dev.server.seeds.terrain import seed_terrain
from neve.editors.service import list_editors
from neve.extensions import db
from neve.mountain_range.importer import parse_range_settings
from neve.mountain_range.service import find_range, save_range

SAMPLE_SETTINGS = parse_range_settings((SAMPLE_RANGE_DIRECTORY / "range.json").read_bytes())


def is_sample_range() -> bool:
    """A database that holds another range must never receive an invented bulletin."""
    mountain_range = find_range()
    return mountain_range is not None and mountain_range.name == SAMPLE_SETTINGS["name"]


def seed_database() -> None:
    """Seed an empty database, then renew the sample range's dated content."""
    # The test logins are public, so they must not join the accounts of a real team.
    if is_sample_range() or not list_editors():
        seed_editors()
    if find_range() is None:
        save_range(SAMPLE_SETTINGS)
        seed_terrain()
        seed_routes()
        seed_guide()
        seed_feeds()
    if is_sample_range():
        seed_current_publications()
        refresh_feeds()
    db.session.commit()
