from collections.abc import Sequence

from slugify import slugify
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from neve.errors import InputError
from neve.extensions import db
from neve.maps.service import find_range_map, lock_maps
from neve.mountain_range.service import require_range
from neve.routes.models import Route
from neve.sectors.maps import build_sector_maps, clip_sector, open_map_sources
from neve.sectors.models import Sector
from neve.terrain.build import ProgressCallback, ignore_progress
from neve.terrain.geodesy import format_bounds, intersect_bounds


def list_sectors() -> list[Sector]:
    sectors = db.session.scalars(select(Sector).options(joinedload(Sector.map)))
    return sorted(sectors, key=lambda sector: (slugify(sector.name), sector.id))


def validate_sectors(sectors: Sequence[Sector]) -> None:
    range_bounds, range_map = require_range().bounds, find_range_map()
    for sector in sectors:
        if not intersect_bounds(sector.bbox, range_bounds):
            raise InputError(
                "The sector “%(name)s” is outside the range, %(bounds)s.",
                name=sector.name,
                bounds=format_bounds(range_bounds),
            )
        if range_map:
            clip_sector(sector, range_map.bounds)


def import_sectors(
    sectors: Sequence[Sector], report_progress: ProgressCallback = ignore_progress
) -> None:
    """Add or replace `sectors` by id, with their maps. Other sectors stay as they are.

    Before the first terrain import, they are saved without maps; that import builds them.
    """
    lock_maps()
    validate_sectors(sectors)
    saved_sectors = [db.session.merge(sector) for sector in sectors]
    if range_map := find_range_map():
        with open_map_sources(range_map) as sources:
            build_sector_maps(saved_sectors, sources, report_progress)


def delete_sector(sector_id: str) -> Sector:
    lock_maps()
    sector = db.session.get(Sector, sector_id)
    if sector is None:
        raise InputError("No sector has the id “%(id)s”.", id=sector_id)
    if route_count := db.session.scalar(select(func.count()).where(Route.sector_id == sector_id)):
        raise InputError(
            "The sector “%(name)s” still has routes (%(count)s). Move or delete them first.",
            name=sector.name,
            count=route_count,
        )
    db.session.delete(sector)
    return sector
