"""Renders the static topographic image of an area."""

from io import BytesIO

import numpy as np
import shapely
from PIL import Image, ImageColor
from rasterio.features import rasterize
from rasterio.transform import from_bounds

from neve.terrain import colors
from neve.terrain.contours import CONTOUR_INTERVAL_M, INDEX_INTERVAL_M, LEVEL_OFFSET_M
from neve.terrain.elevation_model import ElevationModel
from neve.terrain.features import FeatureIndex
from neve.terrain.geodesy import WGS84, Bounds, project_bounds

IMAGE_SIZE = 1600
THUMBNAIL_SIZE = 400
WEBP_QUALITY = 72
# Base features are drawn larger and then reduced, which smooths their edges.
SUPERSAMPLING = 2
# The terrain is sampled on a coarser grid and then enlarged.
TERRAIN_STRIDE = 2
FEATURE_ZOOM = 13
# In drawing order.
COLORS_BY_KIND = {
    ("landcover", "forest"): colors.FOREST,
    ("waterway", "stream"): colors.WATER_LINE,
    ("waterway", "river"): colors.WATER_LINE,
    ("water", "river"): colors.WATER,
    ("water", "lake"): colors.WATER,
}
# Interval in metres, half width in pixels, opacity.
CONTOUR_STYLES = ((CONTOUR_INTERVAL_M, 0.45, 0.3), (INDEX_INTERVAL_M, 0.75, 0.45))
# Contours fade out where they would be closer than this and merge into a solid fill.
MIN_CONTOUR_SPACING_PX = 4

Size = tuple[int, int]


def render_map_images(
    model: ElevationModel, base_features: FeatureIndex, bounds: Bounds
) -> tuple[bytes, bytes]:
    """Return a WebP image that covers exactly `bounds` in Web Mercator, and its thumbnail."""
    left, top, right, bottom = project_bounds(bounds)
    scale = IMAGE_SIZE / max(right - left, bottom - top)
    size = (max(round((right - left) * scale), 4), max(round((bottom - top) * scale), 4))
    cells = model.find_grid_cells(
        _compute_pixel_centres(top, bottom, size[1] // TERRAIN_STRIDE),
        _compute_pixel_centres(left, right, size[0] // TERRAIN_STRIDE),
    )
    elevations = model.sample_elevation(cells)
    west, south, _, north = bounds
    spacing_m = WGS84.line_length([west, west], [south, north]) / len(elevations)

    image = _draw_base_features(base_features, bounds, size)
    _paint_color(image, colors.SHADOW, _compute_shadow(elevations, spacing_m))
    _paint_color(image, colors.CONTOUR, _compute_contour_opacity(elevations, size))
    _paint_color(image, colors.NO_DATA, model.sample_voids(cells))
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIZE, THUMBNAIL_SIZE))
    return _encode_webp(image), _encode_webp(thumbnail)


def _compute_pixel_centres(start: float, stop: float, pixel_count: int) -> np.ndarray:
    return start + (np.arange(pixel_count) + 0.5) * (stop - start) / pixel_count


def _draw_base_features(base_features: FeatureIndex, bounds: Bounds, size: Size) -> Image.Image:
    left, top, right, bottom = project_bounds(bounds)
    width, height = size[0] * SUPERSAMPLING, size[1] * SUPERSAMPLING
    line_radius = 0.8 * (right - left) / size[0]
    features = base_features.find_features(shapely.box(left, top, right, bottom), FEATURE_ZOOM)
    shapes = [
        (
            feature.geometry.buffer(line_radius, 1) if layer == "waterway" else feature.geometry,
            index,
        )
        for index, (layer, kind) in enumerate(COLORS_BY_KIND, start=1)
        for feature in features
        if (feature.layer, feature.properties["kind"]) == (layer, kind)
    ]
    transform = from_bounds(left, bottom, right, top, width, height)
    image = Image.fromarray(rasterize(shapes, (height, width), transform=transform, dtype="uint8"))
    palette = map(ImageColor.getrgb, (colors.GROUND, *COLORS_BY_KIND.values()))
    image.putpalette([channel for color in palette for channel in color])
    return image.convert("RGB").reduce(SUPERSAMPLING)


def _compute_shadow(elevations: np.ndarray, spacing_m: float) -> np.ndarray:
    """Return the opacity of the shadow under a light from the north-west, 45° high."""
    south_rise, east_rise = np.gradient(elevations, spacing_m)
    slope_cosine = 1 / np.sqrt(1 + south_rise**2 + east_rise**2)
    # 1 on flat ground.
    illumination = (1 + (south_rise + east_rise) * 0.5**0.5) * slope_cosine
    # The second term keeps steep slopes visible where they face the light.
    return 0.5 * (1 - illumination).clip(0, 1) + 0.4 * (1 - slope_cosine)


def _compute_contour_opacity(coarse_elevations: np.ndarray, size: Size) -> np.ndarray:
    """Draw anti-aliased contours from each pixel's distance to the nearest level."""
    elevations = np.asarray(Image.fromarray(coarse_elevations).resize(size)) - LEVEL_OFFSET_M
    rise_per_pixel = np.hypot(*np.gradient(elevations)) + 1e-6
    opacity = np.zeros_like(elevations)
    for interval_m, half_width_px, line_opacity in CONTOUR_STYLES:
        levels = elevations / interval_m
        spacing_px = interval_m / rise_per_pixel
        coverage = (half_width_px + 0.5 - abs(levels - levels.round()) * spacing_px).clip(0, 1)
        fade = (spacing_px / MIN_CONTOUR_SPACING_PX).clip(0, 1) ** 2
        opacity = np.maximum(opacity, coverage * fade * line_opacity)
    return opacity


def _paint_color(image: Image.Image, color: str, opacity: np.ndarray) -> None:
    mask = Image.fromarray((opacity * 255).astype(np.uint8))
    image.paste(color, mask=mask.resize(image.size, Image.Resampling.BILINEAR))


def _encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=2)
    return output.getvalue()
