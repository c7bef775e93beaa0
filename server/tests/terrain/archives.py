"""Builds archives and reads them as a map client does."""

import gzip
from io import BytesIO

import mapbox_vector_tile
import numpy as np
import shapely
from PIL import Image
from pyproj import Transformer
from shapely.geometry import shape

from neve.terrain.archives import read_tiles, read_tileset
from neve.terrain.build import build_archives_from_files

WORLD_SIZE_M = 40_075_016.686
WEB_MERCATOR = Transformer.from_crs("EPSG:4326", "EPSG:3857", always_xy=True)
NO_DATA = -1
# The design's colours, to the lower limit of each class in degrees.
SLOPE_CLASSES_BY_COLOR = {
    (0xF2, 0xE5, 0x0A): 30,
    (0xF4, 0x6F, 0x24): 35,
    (0xDE, 0x05, 0x5B): 40,
    (0x8A, 0x4F, 0xB0): 45,
    (0x9A, 0xA5, 0xB1): NO_DATA,
}


def build_test_archives(model_path, osm_path=None, bbox=None):
    return build_archives_from_files(model_path, osm_path, bbox, model_path.with_suffix(""))


def read_pixels(archive_path, longitudes, latitudes):
    """Return the RGBA pixel under each position, at the archive's highest zoom."""
    zoom = read_tileset(archive_path).zooms[-1]
    east, north = WEB_MERCATOR.transform(longitudes, latitudes)
    xs = (0.5 + np.atleast_1d(east) / WORLD_SIZE_M) * 2**zoom
    ys = (0.5 - np.atleast_1d(north) / WORLD_SIZE_M) * 2**zoom
    pixels = np.full((len(xs), 4), -1)
    for tile, content in read_tiles(archive_path):
        if tile.zoom == zoom:
            image = np.asarray(Image.open(BytesIO(content)).convert("RGBA"))
            is_inside = (xs.astype(int) == tile.x) & (ys.astype(int) == tile.y)
            rows, columns = ((axis[is_inside] % 1 * len(image)).astype(int) for axis in (ys, xs))
            pixels[is_inside] = image[rows, columns]
    assert (pixels >= 0).all(), "The archive has no tile at some positions."
    return pixels


def read_elevations(archive_path, longitudes, latitudes):
    return read_pixels(archive_path, longitudes, latitudes) @ [256, 1, 1 / 256, 0] - 32768


def read_slope_classes(archive_path, longitudes, latitudes):
    """Return 0 under 30°, the lower limit of a steeper class, or NO_DATA."""
    pixels = read_pixels(archive_path, longitudes, latitudes).tolist()
    return np.array([SLOPE_CLASSES_BY_COLOR[tuple(rgb)] if alpha else 0 for *rgb, alpha in pixels])


def read_vector_features(archive_path, layer_name, zoom=13):
    """Return (tile, geometry, properties) tuples, with coordinates in fractional tiles."""
    features = []
    for tile, content in read_tiles(archive_path):
        if tile.zoom != zoom:
            continue
        layers = mapbox_vector_tile.decode(
            gzip.decompress(content), default_options={"y_coord_down": True}
        )
        for feature in layers.get(layer_name, {}).get("features", []):
            matrix = [1 / 4096, 0, 0, 1 / 4096, tile.x, tile.y]
            geometry = shapely.affinity.affine_transform(shape(feature["geometry"]), matrix)
            features.append((tile, geometry, feature["properties"]))
    return features
