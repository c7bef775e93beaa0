"""Features of the vector map."""

from dataclasses import dataclass
from typing import Any

import shapely

LAYER_NAMES = (
    "contour",
    "landcover",
    "water",
    "water_label",
    "waterway",
    "road",
    "trail",
    "lift",
    "cliff",
    "poi",
    "place",
)


@dataclass(frozen=True)
class MapFeature:
    layer: str
    # In Web Mercator world coordinates.
    geometry: shapely.Geometry
    properties: dict[str, Any]
    min_zoom: int = 0


class FeatureIndex:
    def __init__(self, features: list[MapFeature]) -> None:
        self._features = features
        self._tree = shapely.STRtree([feature.geometry for feature in features])

    def find_features(self, area: shapely.Polygon, zoom: int) -> list[MapFeature]:
        features = (self._features[index] for index in sorted(self._tree.query(area)))
        return [feature for feature in features if feature.min_zoom <= zoom]
