import json
from collections.abc import Sequence

import shapely
from shapely.geometry import shape
from slugify import slugify
from sqlalchemy import delete, select, text
from sqlalchemy.orm import selectinload

from neve.ates.importer import RatedPolygon
from neve.ates.models import ATES_RATINGS, AtesArea, AtesZone
from neve.database import JsonObject
from neve.errors import InputError
from neve.extensions import db
from neve.mountain_range.service import require_range
from neve.terrain.geodesy import format_bounds

MAX_NAME_LENGTH = 100
# About 0.1 m.
COORDINATE_PRECISION_DEG = 1e-6
# About 2 m. Gaps up to twice as wide between zones are drawing errors, not unrated terrain.
SLIVER_RADIUS_DEG = 2e-5
# Two areas that share more of the smaller one are versions of the same area, not neighbours.
MAX_OVERLAP_FRACTION = 0.5


def list_areas() -> Sequence[AtesArea]:
    query = select(AtesArea).options(selectinload(AtesArea.zones)).order_by(AtesArea.id)
    return db.session.scalars(query).all()


def describe_zones(areas: Sequence[AtesArea]) -> JsonObject:
    """Return the content of /ates. The most exposed zones come last, so they are drawn on top."""
    zones: list[JsonObject] = [
        {"id": zone.id, "area": area.name, "rating": zone.rating, "geometry": zone.geometry}
        for area in areas
        for zone in area.zones
    ]
    rated_area = shapely.union_all([shape(area.outline) for area in areas])
    return {
        "zones": sorted(zones, key=lambda zone: (ATES_RATINGS.index(zone["rating"]), zone["id"])),
        "rated_area": _encode_geometry(rated_area) if areas else None,
    }


def build_area(name: str, rated_polygons: Sequence[RatedPolygon]) -> AtesArea:
    """Return an unsaved area with valid polygons, after checking its position."""
    area_id = slugify(name)
    if not area_id or len(name) > MAX_NAME_LENGTH:
        raise InputError(
            "The area needs a name of 1 to %(limit)s characters.", limit=MAX_NAME_LENGTH
        )
    parts = [
        RatedPolygon(rating, part)
        for rating, polygon in rated_polygons
        for part in _repair_polygon(polygon)
    ]
    outline = _compute_outline([part.polygon for part in parts])
    _validate_outline(area_id, outline)
    zones = [
        AtesZone(id=f"{area_id}:{number}", rating=rating, geometry=_encode_geometry(polygon))
        for number, (rating, polygon) in enumerate(parts, start=1)
    ]
    return AtesArea(id=area_id, name=name.strip(), outline=_encode_geometry(outline), zones=zones)


def import_area(name: str, rated_polygons: Sequence[RatedPolygon]) -> AtesArea:
    """Replace the zones of the area called `name`, ignoring case and accents, and no others."""
    db.session.execute(text("LOCK TABLE ates_areas IN EXCLUSIVE MODE"))
    area = build_area(name, rated_polygons)
    db.session.execute(delete(AtesZone).where(AtesZone.area_id == area.id))
    db.session.execute(delete(AtesArea).where(AtesArea.id == area.id))
    db.session.add(area)
    return area


def delete_area(name: str) -> AtesArea:
    area = db.session.get(AtesArea, slugify(name))
    if area is None:
        raise InputError("No ATES area has the name “%(name)s”.", name=name)
    db.session.delete(area)
    return area


def _validate_outline(area_id: str, outline: shapely.Geometry) -> None:
    range_bounds = require_range().bounds
    if not outline.intersects(shapely.box(*range_bounds)):
        raise InputError(
            "No zone is inside the range, %(bounds)s.", bounds=format_bounds(range_bounds)
        )
    # A revision imported under another name would leave the superseded ratings on the map.
    for other_area in db.session.scalars(select(AtesArea).where(AtesArea.id != area_id)):
        other_outline = shape(other_area.outline)
        overlap = outline.intersection(other_outline)
        if overlap.area > MAX_OVERLAP_FRACTION * min(outline.area, other_outline.area):
            raise InputError(
                "The area “%(name)s” already rates this terrain."
                " Use that name to replace its zones, or delete it first.",
                name=other_area.name,
            )


def _repair_polygon(polygon: shapely.Polygon) -> list[shapely.Polygon]:
    # The default method would turn a self-overlap into a hole, which erases its rating.
    valid = shapely.make_valid(polygon, method="structure", keep_collapsed=False)
    rounded = shapely.set_precision(valid, COORDINATE_PRECISION_DEG)
    return [part for part in shapely.get_parts(rounded) if not part.is_empty]


def _compute_outline(polygons: list[shapely.Polygon]) -> shapely.Geometry:
    dilated = shapely.union_all(polygons).buffer(SLIVER_RADIUS_DEG, join_style="mitre")
    outline = dilated.buffer(-SLIVER_RADIUS_DEG, join_style="mitre")
    return shapely.set_precision(outline, COORDINATE_PRECISION_DEG)


def _encode_geometry(geometry: shapely.Geometry) -> JsonObject:
    return json.loads(shapely.to_geojson(shapely.orient_polygons(geometry)))
