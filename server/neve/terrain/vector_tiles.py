"""Renders contours and base features as Mapbox Vector Tiles."""

import gzip
from collections import defaultdict

import mapbox_vector_tile
import numpy as np
import shapely

from neve.terrain.contours import CONTOUR_INTERVAL_M, INDEX_INTERVAL_M, trace_contours
from neve.terrain.elevation_model import ElevationModel
from neve.terrain.features import FeatureIndex, MapFeature
from neve.terrain.geodesy import Bounds, project_bounds
from neve.terrain.tiles import Tile

# The following four are in tile units; a 512 px tile has 8 units per pixel.
EXTENT = 4096
BUFFER = 64
CONTOUR_GRID_SPACING = 16
MIN_POLYGON_AREA = 64
# The deepest zoom is magnified up to 16 times, so it keeps more detail.
MAX_ZOOM_TOLERANCE = 2
OVERVIEW_TOLERANCE = 4
CONTOUR_INTERVALS_BY_MIN_ZOOM = {12: CONTOUR_INTERVAL_M, 10: INDEX_INTERVAL_M, 9: 200}


def render_vector_tile(
    model: ElevationModel, bounds: Bounds, base_features: FeatureIndex, max_zoom: int, tile: Tile
) -> bytes:
    """Return a gzip-compressed tile with the features inside `bounds`."""
    offsets = np.arange(-BUFFER, EXTENT + BUFFER + 1, CONTOUR_GRID_SPACING) / EXTENT
    world_xs, world_ys = (tile.x + offsets) / 2**tile.zoom, (tile.y + offsets) / 2**tile.zoom
    area = shapely.box(world_xs[0], world_ys[0], world_xs[-1], world_ys[-1]).intersection(
        shapely.box(*project_bounds(bounds))
    )
    features = base_features.find_features(area, tile.zoom)
    if interval_m := _find_contour_interval(tile.zoom):
        left, top, right, bottom = area.bounds
        features += trace_contours(
            model, _crop_axis(world_ys, top, bottom), _crop_axis(world_xs, left, right), interval_m
        )
    tolerance = MAX_ZOOM_TOLERANCE if tile.zoom == max_zoom else OVERVIEW_TOLERANCE
    return _encode_tile(features, _clip_geometries(features, area, tile, tolerance))


def _find_contour_interval(zoom: int) -> int | None:
    intervals = CONTOUR_INTERVALS_BY_MIN_ZOOM.items()
    return next((interval_m for min_zoom, interval_m in intervals if zoom >= min_zoom), None)


def _crop_axis(coordinates: np.ndarray, low: float, high: float) -> np.ndarray:
    """Return the shortest run of `coordinates` that spans the interval from `low` to `high`."""
    return coordinates[
        coordinates.searchsorted(low, "right") - 1 : coordinates.searchsorted(high) + 1
    ]


def _clip_geometries(
    features: list[MapFeature], area: shapely.Polygon, tile: Tile, tolerance: float
) -> np.ndarray:
    """Return each feature's part inside `area`, in whole tile units."""
    geometries = shapely.clip_by_rect([feature.geometry for feature in features], *area.bounds)
    geometries = shapely.transform(
        geometries, lambda points: (points * 2**tile.zoom - (tile.x, tile.y)) * EXTENT
    )
    geometries = shapely.simplify(geometries, tolerance, preserve_topology=False)
    geometries = shapely.make_valid(geometries, method="structure", keep_collapsed=False)
    return shapely.orient_polygons(shapely.set_precision(geometries, 1))


def _encode_tile(features: list[MapFeature], geometries: np.ndarray) -> bytes:
    layers = defaultdict(list)
    for feature, geometry in zip(features, geometries, strict=True):
        if not geometry.is_empty and not 0 < geometry.area < MIN_POLYGON_AREA:
            layers[feature.layer].append({"geometry": geometry, "properties": feature.properties})
    content = mapbox_vector_tile.encode(
        [{"name": name, "features": layer_features} for name, layer_features in layers.items()],
        default_options={"extents": EXTENT, "y_coord_down": True, "check_winding_order": False},
    )
    return gzip.compress(content, mtime=0)
