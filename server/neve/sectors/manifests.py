"""Derives the files that the app downloads for each sector.

Nothing here is stored, so a change to a route or to the guidebook needs no rebuild.
"""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from neve.database import JsonObject
from neve.extensions import db
from neve.files.models import StoredFile
from neve.guide.service import list_guide_file_keys
from neve.photos.models import Photo
from neve.routes.models import Route, RoutePhoto
from neve.sectors.models import Sector

VERSION_LENGTH = 16


@dataclass(frozen=True)
class Manifest:
    sector: Sector
    route_ids: list[str]
    # Sorted by key. Empty until the sector's map is built.
    files: list[StoredFile]

    @property
    def bbox(self) -> list[float]:
        return self.sector.bbox

    @property
    def archives(self) -> JsonObject:
        return self.sector.map.archives if self.sector.map else {}

    @property
    def image_key(self) -> str | None:
        return self.sector.map.image_key if self.sector.map else None

    @property
    def thumbnail_key(self) -> str | None:
        return self.sector.map.thumbnail_key if self.sector.map else None

    @property
    def version(self) -> str | None:
        keys = " ".join(file.key for file in self.files)
        return hashlib.sha256(keys.encode()).hexdigest()[:VERSION_LENGTH] if keys else None

    @property
    def size_bytes(self) -> int:
        return sum(file.size_bytes for file in self.files)

    @property
    def tile_size_mb(self) -> float:
        return round(sum(archive["size_bytes"] for archive in self.archives.values()) / 10**6, 2)


def build_manifests(sectors: Sequence[Sector]) -> list[Manifest]:
    route_ids, photo_keys = _load_published_routes(sectors)
    guide_keys = list_guide_file_keys()
    keys = {
        sector.id: {*sector.map.file_keys, *photo_keys[sector.id], *guide_keys}
        for sector in sectors
        if sector.map
    }
    query = select(StoredFile).where(StoredFile.key.in_(set().union(*keys.values())))
    files = {file.key: file for file in db.session.scalars(query)}
    return [
        Manifest(
            sector,
            sorted(route_ids[sector.id]),
            [files[key] for key in sorted(keys.get(sector.id, []))],
        )
        for sector in sectors
    ]


def _load_published_routes(
    sectors: Sequence[Sector],
) -> tuple[dict[str | None, set[str]], dict[str | None, set[str]]]:
    """Return the route ids and the photo keys, each by sector id."""
    query = (
        select(Route.sector_id, Route.id, Photo.key, Photo.thumbnail_key)
        .outerjoin(Route.photo_links)
        .outerjoin(RoutePhoto.photo)
        .where(Route.is_published, Route.sector_id.in_(sector.id for sector in sectors))
    )
    route_ids = defaultdict(set)
    photo_keys: dict[str | None, set[str]] = defaultdict(set)
    for sector_id, route_id, key, thumbnail_key in db.session.execute(query):
        route_ids[sector_id].add(route_id)
        if key:
            photo_keys[sector_id] |= {key, thumbnail_key}
    return route_ids, photo_keys
