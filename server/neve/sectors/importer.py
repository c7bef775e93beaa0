"""Reads sectors from a geodata file."""

import shapely
from slugify import slugify

from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.reader import read_features
from neve.sectors.models import Sector

MAX_SECTOR_COUNT = 100
MAX_NAME_LENGTH = 100


def parse_sectors(content: bytes, file_name: str) -> list[Sector]:
    """Return one unsaved sector per named polygon. Its id is its `id` property, or its name."""
    features = [feature for feature in read_features(content, file_name) if feature.polygons]
    if not features:
        raise InputError("The file holds no polygon. Draw each sector as a named polygon.")
    if len(features) > MAX_SECTOR_COUNT:
        raise InputError(
            "The file holds %(count)s sectors; the limit is %(limit)s.",
            count=len(features),
            limit=MAX_SECTOR_COUNT,
        )
    sectors: dict[str, Sector] = {}
    for number, feature in enumerate(features, start=1):
        sector = _parse_sector(feature, number)
        if sector.id in sectors:
            raise InputError("Two sectors have the id or name “%(id)s”.", id=sector.id)
        sectors[sector.id] = sector
    return list(sectors.values())


def _parse_sector(feature: Feature, number: int) -> Sector:
    name = feature.name.strip()
    sector_id = slugify(str(feature.properties.get("id") or name), max_length=MAX_NAME_LENGTH)
    if not sector_id or not 0 < len(name) <= MAX_NAME_LENGTH:
        raise InputError(
            "Polygon %(number)s needs a name of 1 to %(limit)s characters.",
            number=number,
            limit=MAX_NAME_LENGTH,
        )
    west, south, east, north = shapely.total_bounds(feature.polygons).round(6).tolist()
    if west == east or south == north:
        raise InputError("The sector “%(name)s” has no area.", name=name)
    return Sector(id=sector_id, name=name, bbox=[west, south, east, north])
