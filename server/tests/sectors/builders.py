from io import BytesIO

from shapely.geometry import box, mapping

from neve.extensions import db
from neve.files.service import store_file
from neve.sectors.models import Sector, SectorMap
from tests.maps.builders import build_archive_columns
from tests.terrain.builders import BOUNDS


def build_rectangle_feature(bounds=BOUNDS, **properties):
    return {"type": "Feature", "properties": properties, "geometry": mapping(box(*bounds))}


def create_sector(has_map=False, **overrides):
    sector = Sector(**({"id": "north", "name": "North Bowls", "bbox": BOUNDS} | overrides))
    if has_map:
        sector.map = SectorMap(
            image_key=store_file(BytesIO(f"{sector.id} image".encode()), "webp").key,
            thumbnail_key=store_file(BytesIO(f"{sector.id} thumbnail".encode()), "webp").key,
            **build_archive_columns(sector.id),
        )
    db.session.add(sector)
    db.session.commit()
    return sector
