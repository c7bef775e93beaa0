"""Reads the range's map and elevation model, and stores archives."""

import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from werkzeug.utils import secure_filename

from neve.database import JsonObject
from neve.errors import InputError
from neve.extensions import db
from neve.files.service import copy_stored_file, store_file
from neve.locks import acquire_lock, try_acquire_lock
from neve.maps.models import RANGE_MAP_ID, RangeMap
from neve.terrain.archives import read_tileset
from neve.terrain.elevation_model import ElevationModel, open_model
from neve.terrain.features import FeatureIndex
from neve.terrain.geodesy import Bounds
from neve.terrain.osm import read_osm_features

LOCK_NAME = "maps"


def find_range_map() -> RangeMap | None:
    return db.session.get(RangeMap, RANGE_MAP_ID)


@contextmanager
def open_elevation_model() -> Iterator[ElevationModel]:
    range_map = find_range_map()
    if range_map is None:
        raise InputError("The range has no elevation model. Import the terrain first.")
    with create_local_copy(range_map.model_key) as path, open_model(path) as model:
        yield model


def load_base_features(osm_key: str | None, bounds: Bounds) -> FeatureIndex:
    if osm_key is None:
        return FeatureIndex([])
    with create_local_copy(osm_key) as path:
        return read_osm_features(path, bounds)


@contextmanager
def create_local_copy(key: str, name_prefix: str = "") -> Iterator[Path]:
    """Copy a stored file to a temporary path, for the libraries that read only paths."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, secure_filename(f"{name_prefix}.{key}"))
        copy_stored_file(key, path)
        yield path


def try_lock_maps() -> bool:
    """Take the lock of `lock_maps` if it is free."""
    return try_acquire_lock(LOCK_NAME)


def lock_maps() -> None:
    """Exclude other terrain and sector imports until this transaction ends.

    Without it, a sector could be extracted from archives that are being replaced.
    """
    acquire_lock(LOCK_NAME)


def store_path(path: Path) -> str:
    with path.open("rb") as file:
        return store_file(file, path.suffix.removeprefix(".").lower()).key


def store_archives(paths: dict[str, Path]) -> JsonObject:
    """Store the three archives, and return the values of ArchiveColumns."""
    keys, properties = {}, {}
    for name, path in paths.items():
        zooms = read_tileset(path).zooms
        keys[f"{name}_key"] = store_path(path)
        properties[name] = {
            "size_bytes": path.stat().st_size,
            "min_zoom": zooms[0],
            "max_zoom": zooms[-1],
        }
    return {**keys, "archive_properties": properties}
