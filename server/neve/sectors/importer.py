"""Reads sectors from a geodata file."""

import unicodedata
from collections.abc import Iterable
from itertools import combinations
from pathlib import PurePath

import shapely
from slugify import slugify

from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.reader import read_features
from neve.sectors.models import Sector

MAX_SECTOR_COUNT = 100
MAX_NAME_LENGTH = 100


def parse_sectors(content: bytes, file_name: str) -> list[Sector]:
    """Return one unsaved sector per polygon. A single polygon's name defaults to the file's."""
    features = [feature for feature in read_features(content, file_name) if feature.polygons]
    if not features:
        raise InputError("The file holds no polygon. Draw each sector as a named polygon.")
    if len(features) > MAX_SECTOR_COUNT:
        raise InputError(
            "The file holds %(count)s sectors; the limit is %(limit)s.",
            count=len(features),
            limit=MAX_SECTOR_COUNT,
        )
    default_name = PurePath(file_name).stem if len(features) == 1 else ""
    sectors = [
        _parse_sector(feature, number, default_name)
        for number, feature in enumerate(features, start=1)
    ]
    validate_uniqueness(sectors)
    return sectors


def validate_uniqueness(sectors: Iterable[Sector]) -> None:
    for first, second in combinations(sectors, 2):
        if slugify(first.name) == slugify(second.name):
            raise InputError("Two sectors have the name “%(name)s”.", name=second.name)
        if first.id == second.id:
            raise InputError("Two sectors have the id “%(id)s”.", id=second.id)


def _parse_sector(feature: Feature, number: int, default_name: str) -> Sector:
    name = " ".join((feature.name or default_name).split())
    sector_id = slugify(feature.id or name, max_length=MAX_NAME_LENGTH)
    if not sector_id or not 0 < len(name) <= MAX_NAME_LENGTH:
        raise InputError(
            "Polygon %(number)s needs a name of 1 to %(limit)s characters.",
            number=number,
            limit=MAX_NAME_LENGTH,
        )
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in name):
        raise InputError("The name of polygon %(number)s has a control character.", number=number)
    west, south, east, north = shapely.total_bounds(feature.polygons).round(6).tolist()
    if west == east or south == north:
        raise InputError("The sector “%(name)s” has no area.", name=name)
    return Sector(id=sector_id, name=name, bbox=[west, south, east, north])
