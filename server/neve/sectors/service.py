from collections.abc import Sequence

from slugify import slugify
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from neve.errors import InputError
from neve.extensions import db
from neve.maps.service import find_range_map, lock_maps, try_lock_maps
from neve.mountain_range.service import require_range
from neve.routes.geometry import compute_sector_coverage
from neve.routes.models import Route
from neve.sectors.importer import validate_uniqueness
from neve.sectors.maps import build_sector_maps, clip_sector, open_map_sources
from neve.sectors.models import Sector
from neve.terrain.build import ProgressCallback, ignore_progress
from neve.terrain.geodesy import format_bounds, intersect_bounds


def list_sectors() -> list[Sector]:
    sectors = db.session.scalars(select(Sector).options(joinedload(Sector.map)))
    return sorted(sectors, key=lambda sector: (slugify(sector.name), sector.id))


def resolve_sectors(parsed_sectors: Sequence[Sector]) -> list[Sector]:
    """Validate a file's sectors, and return unsaved copies with the ids that they will have.

    A sector replaces the stored one with the same id, or else the one with the same name.
    """
    stored_sectors = {sector.id: sector for sector in list_sectors()}
    ids_by_name = {slugify(sector.name): sector.id for sector in stored_sectors.values()}
    sectors = [Sector(id=item.id, name=item.name, bbox=item.bbox) for item in parsed_sectors]
    for sector in sectors:
        if sector.id not in stored_sectors:
            sector.id = ids_by_name.get(slugify(sector.name), sector.id)

    kept_ids = stored_sectors.keys() - {sector.id for sector in sectors}
    validate_uniqueness([*(stored_sectors[sector_id] for sector_id in kept_ids), *sectors])
    _validate_bounds(sectors)
    _validate_route_coverage(sectors, stored_sectors)
    return sectors


def import_sectors(
    parsed_sectors: Sequence[Sector], report_progress: ProgressCallback = ignore_progress
) -> None:
    """Add or replace sectors, with their maps. Other sectors stay as they are.

    Before the first terrain import, they are saved without maps; that import builds them.
    """
    lock_maps()
    sectors = [db.session.merge(sector) for sector in resolve_sectors(parsed_sectors)]
    if range_map := find_range_map():
        with open_map_sources(range_map) as sources:
            build_sector_maps(sectors, sources, report_progress)


def rename_sector(sector: Sector, name: str) -> None:
    _lock_maps_without_waiting()
    sector.name = name
    validate_uniqueness(list_sectors())


def delete_sector(sector_id: str) -> Sector:
    _lock_maps_without_waiting()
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


def _lock_maps_without_waiting() -> None:
    if not try_lock_maps():
        raise InputError("A map is being built. Try again when it is finished.")


def _validate_bounds(sectors: Sequence[Sector]) -> None:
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


def _validate_route_coverage(sectors: Sequence[Sector], stored_sectors: dict[str, Sector]) -> None:
    """Refuse an outline that would leave a skier on one of its routes without an offline map."""
    sectors_by_id: dict[str | None, Sector] = {sector.id: sector for sector in sectors}
    query = select(Route).where(Route.sector_id.in_(sectors_by_id)).order_by(Route.id)
    for route in db.session.scalars(query):
        sector = sectors_by_id[route.sector_id]
        previous_coverage = compute_sector_coverage(route.geometry, stored_sectors[sector.id])
        if compute_sector_coverage(route.geometry, sector) < previous_coverage:
            raise InputError(
                "The new outline of “%(sector)s” cuts off its route “%(route)s”."
                " Enlarge the outline, or move the route to another sector first.",
                sector=sector.name,
                route=route.name_fr or route.name_en,
            )
