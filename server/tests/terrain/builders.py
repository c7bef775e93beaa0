"""Synthetic elevation models, defined in metres east and north of CENTRE."""

import numpy as np
import rasterio
from pyproj import Proj, Transformer
from rasterio.transform import from_bounds

CENTRE = (-63.0, 48.55)
BOUNDS = [-63.02, 48.53, -62.98, 48.57]
LOCAL_PROJECTION = Proj(proj="aeqd", lon_0=CENTRE[0], lat_0=CENTRE[1], ellps="WGS84")


def locate_offset(east_m, north_m):
    return list(LOCAL_PROJECTION(east_m, north_m, inverse=True))


def define_plane(slope_deg=35, aspect_deg=90):
    """Return a plane that is 900 m high at CENTRE and descends towards `aspect_deg`."""
    aspect, gradient = np.radians(aspect_deg), np.tan(np.radians(slope_deg))
    return lambda east, north: 900 - gradient * (east * np.sin(aspect) + north * np.cos(aspect))


def add_void(surface, value=np.nan, radius_m=200):
    return lambda east, north: np.where(
        np.hypot(east, north) < radius_m, value, surface(east, north)
    )


def write_model(path, surface, *, crs="EPSG:32620", bounds=BOUNDS, size=150, **profile):
    transformer = Transformer.from_crs("EPSG:4326", crs, always_xy=True)
    transform = from_bounds(*transformer.transform_bounds(*bounds), size, size)
    x, y = transform * np.meshgrid(np.arange(size) + 0.5, np.arange(size) + 0.5)
    elevations = surface(*LOCAL_PROJECTION(*transformer.transform(x, y, direction="INVERSE")))
    profile = {"count": 1, "dtype": "float32", "crs": crs, "transform": transform} | profile
    with rasterio.open(path, "w", driver="GTiff", width=size, height=size, **profile) as dataset:
        dataset.write(elevations.astype(profile["dtype"]), 1)
    return path
