"""Builds each sector's archives and map image from those of the range."""

import tempfile
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from neve.errors import InputError
from neve.extensions import db
from neve.files.service import store_file
from neve.maps.models import RangeMap
from neve.maps.service import (
    create_local_copy,
    load_base_features,
    open_elevation_model,
    store_archives,
)
from neve.sectors.models import Sector, SectorMap
from neve.terrain.archives import extract_archive
from neve.terrain.build import ProgressCallback
from neve.terrain.elevation_model import ElevationModel
from neve.terrain.features import FeatureIndex
from neve.terrain.geodesy import Bounds, format_bounds, intersect_bounds
from neve.terrain.map_image import render_map_images


@dataclass(frozen=True)
class MapSources:
    model: ElevationModel
    base_features: FeatureIndex
    archive_paths: dict[str, Path]
    bounds: Bounds


@contextmanager
def open_map_sources(range_map: RangeMap) -> Iterator[MapSources]:
    with open_elevation_model() as model, ExitStack() as stack:
        archive_paths = {
            name: stack.enter_context(create_local_copy(key))
            for name, key in range_map.archive_keys.items()
        }
        base_features = load_base_features(range_map.osm_key, range_map.bounds)
        yield MapSources(model, base_features, archive_paths, range_map.bounds)


def clip_sector(sector: Sector, map_bounds: Bounds) -> Bounds:
    """Return the part of the sector that the map covers, or raise InputError if there is none."""
    bounds = intersect_bounds(sector.bbox, map_bounds)
    if bounds is None:
        raise InputError(
            "The sector “%(name)s” is outside the elevation model, %(bounds)s.",
            name=sector.name,
            bounds=format_bounds(map_bounds),
        )
    return bounds


def build_sector_maps(
    sectors: Sequence[Sector], sources: MapSources, report_progress: ProgressCallback
) -> None:
    for number, sector in enumerate(sectors, start=1):
        sector.map = db.session.merge(_build_sector_map(sector, sources))
        report_progress(number / len(sectors))


def _build_sector_map(sector: Sector, sources: MapSources) -> SectorMap:
    bounds = clip_sector(sector, sources.bounds)
    image, thumbnail = render_map_images(sources.model, sources.base_features, sector.bbox)
    with tempfile.TemporaryDirectory() as directory:
        paths = {name: Path(directory, path.name) for name, path in sources.archive_paths.items()}
        for name, path in paths.items():
            extract_archive(sources.archive_paths[name], path, bounds)
        return SectorMap(
            sector_id=sector.id,
            image_key=store_file(BytesIO(image), "webp").key,
            thumbnail_key=store_file(BytesIO(thumbnail), "webp").key,
            **store_archives(paths),
        )
