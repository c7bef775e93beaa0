"""Replaces the range's terrain and everything that derives from it."""

import tempfile
from pathlib import Path

from neve.errors import InputError
from neve.extensions import db
from neve.maps.models import RANGE_MAP_ID, RangeMap
from neve.maps.service import (
    find_range_map,
    load_base_features,
    lock_maps,
    store_archives,
    store_path,
)
from neve.mountain_range.service import require_range
from neve.routes.service import remeasure_routes
from neve.sectors.maps import MapSources, build_sector_maps, clip_sector
from neve.sectors.service import list_sectors
from neve.terrain.build import ProgressCallback, build_archives, ignore_progress
from neve.terrain.elevation_model import open_model
from neve.terrain.features import FeatureIndex
from neve.terrain.geodesy import Bounds, format_bounds, intersect_bounds
from neve.terrain.model_source import normalize_model
from neve.terrain.osm import read_osm_features

# Share of an import's duration that the range-wide archives take; the sectors take the rest.
ARCHIVES_FRACTION = 0.8


def import_terrain(
    model_path: Path,
    osm_path: Path | None = None,
    bbox: Bounds | None = None,
    report_progress: ProgressCallback = ignore_progress,
) -> RangeMap:
    """Rebuild the range's archives and sector maps, and measure its routes again.

    `bbox` defaults to the range's bounds. Without `osm_path`, the previous extract is kept.
    """
    lock_maps()
    range_bounds = require_range().bounds
    sectors = list_sectors()
    with tempfile.TemporaryDirectory() as directory:
        normalized_path = Path(directory, "model.tif")
        bounds = normalize_model(model_path, normalized_path, bbox or range_bounds)
        if not intersect_bounds(bounds, range_bounds):
            raise InputError(
                "The area %(bounds)s is outside the range, %(range_bounds)s.",
                bounds=format_bounds(bounds),
                range_bounds=format_bounds(range_bounds),
            )
        # Refuse a model that misses a sector before the long build starts.
        for sector in sectors:
            clip_sector(sector, bounds)
        osm_key, base_features = _read_base_map(osm_path, bounds)
        with open_model(normalized_path) as model:
            archive_paths = build_archives(
                model,
                bounds,
                base_features,
                Path(directory),
                lambda fraction: report_progress(fraction * ARCHIVES_FRACTION),
            )
            build_sector_maps(
                sectors,
                MapSources(model, base_features, archive_paths, bounds),
                lambda fraction: report_progress(1 - (1 - fraction) * (1 - ARCHIVES_FRACTION)),
            )
            # Last, because it locks the routes against editors until the commit.
            remeasure_routes(model)
        return db.session.merge(
            RangeMap(
                id=RANGE_MAP_ID,
                bounds=bounds,
                resolution_m=model.resolution_m,
                model_key=store_path(normalized_path),
                osm_key=osm_key,
                **store_archives(archive_paths),
            )
        )


def _read_base_map(osm_path: Path | None, bounds: Bounds) -> tuple[str | None, FeatureIndex]:
    """Return the key and the features of the given extract, or else of the previous one."""
    if osm_path:
        base_features = read_osm_features(osm_path, bounds)
        return store_path(osm_path), base_features
    previous_map = find_range_map()
    osm_key = previous_map.osm_key if previous_map else None
    return osm_key, load_base_features(osm_key, bounds)
