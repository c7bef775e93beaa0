"""Synthetic elevation models, defined in metres east and north of CENTRE."""

from xml.sax.saxutils import quoteattr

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


def define_hills(amplitude_m=220, wavelength_m=1400):
    """Return sinusoidal hills. The default ones hold every slope class."""
    wave_number = 2 * np.pi / wavelength_m
    return lambda east, north: (
        900 + amplitude_m * (np.sin(east * wave_number) + 0.6 * np.cos(north * wave_number))
    )


def add_void(surface, value=np.nan, radius_m=200):
    return lambda east, north: np.where(
        np.hypot(east, north) < radius_m, value, surface(east, north)
    )


def write_model(path, surface, *, crs="EPSG:32620", bounds=BOUNDS, size=150, **profile):
    transformer = Transformer.from_crs("EPSG:4326", crs, always_xy=True)
    transform = from_bounds(*transformer.transform_bounds(*bounds), size, size)
    x, y = transform @ np.meshgrid(np.arange(size) + 0.5, np.arange(size) + 0.5)
    elevations = surface(*LOCAL_PROJECTION(*transformer.transform(x, y, direction="INVERSE")))
    profile = {"count": 1, "dtype": "float32", "crs": crs, "transform": transform} | profile
    with rasterio.open(path, "w", driver="GTiff", width=size, height=size, **profile) as dataset:
        dataset.write(elevations.astype(profile["dtype"]), 1)
    return path


def write_osm(path, *elements):
    """Write OSM XML. An element is (tags, offsets): a node for one offset, else a way."""
    node_ids, nodes, ways = {}, [], []
    for way_id, (tags, offsets) in enumerate(elements, start=1):
        tag_xml = "".join(f'<tag k="{key}" v={quoteattr(value)}/>' for key, value in tags.items())
        for offset in dict.fromkeys(offsets):
            node_ids[offset] = len(nodes) + 1
            longitude, latitude = locate_offset(*offset)
            attributes = f'id="{node_ids[offset]}" lon="{longitude:.7f}" lat="{latitude:.7f}"'
            nodes.append(f"<node {attributes}>{tag_xml if len(offsets) == 1 else ''}</node>")
        if len(offsets) > 1:
            references = "".join(f'<nd ref="{node_ids[offset]}"/>' for offset in offsets)
            ways.append(f'<way id="{way_id}">{references}{tag_xml}</way>')
    path.write_text(f'<osm version="0.6">{"".join(nodes + ways)}</osm>')
    return path
