import tempfile
from io import BytesIO
from pathlib import Path

from neve.extensions import db
from neve.files.service import store_file
from neve.maps.models import RANGE_MAP_ID, RangeMap
from neve.maps.service import store_path
from tests.terrain.builders import BOUNDS, define_plane, write_model


def build_archive_columns(label):
    """Return the values of ArchiveColumns for three 100-byte files that are not real archives."""
    names = ("elevation", "slope", "vector")
    return {
        f"{name}_key": store_file(BytesIO(f"{label} {name}".encode().ljust(100)), "pmtiles").key
        for name in names
    } | {
        "archive_properties": {
            name: {"size_bytes": 100, "min_zoom": 6, "max_zoom": 13} for name in names
        }
    }


def create_range_map(slope_deg=35, aspect_deg=90):
    """Store a plane as the elevation model, without the cost of building its tiles."""
    with tempfile.TemporaryDirectory() as directory:
        path = write_model(Path(directory, "model.tif"), define_plane(slope_deg, aspect_deg))
        range_map = RangeMap(
            id=RANGE_MAP_ID,
            bounds=BOUNDS,
            resolution_m=29.6,
            model_key=store_path(path),
            **build_archive_columns("range"),
        )
    range_map = db.session.merge(range_map)
    db.session.commit()
    return range_map
