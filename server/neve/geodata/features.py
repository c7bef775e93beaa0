"""The format-independent result of reading a file."""

from dataclasses import dataclass, field
from typing import Any

from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry, BaseMultipartGeometry


@dataclass(frozen=True)
class Feature:
    """A two-dimensional geometry in WGS 84 with its attributes. Polygons can be invalid."""

    name: str
    geometry: BaseGeometry
    properties: dict[str, Any] = field(default_factory=dict)
    # The id of a KML placemark's style, without "#" and resolved through its StyleMap.
    style: str = ""

    @property
    def id(self) -> str:
        """The `id` property, unless it is a number: QGIS numbers the rows of every file from 1."""
        values = (value for key, value in self.properties.items() if key.strip().lower() == "id")
        text = str(next(values, None) or "")
        return text if any(character.isalpha() for character in text) else ""

    @property
    def lines(self) -> list[LineString]:
        return [part for part in _list_parts(self.geometry) if isinstance(part, LineString)]

    @property
    def polygons(self) -> list[Polygon]:
        return [part for part in _list_parts(self.geometry) if isinstance(part, Polygon)]


def _list_parts(geometry: BaseGeometry) -> list[BaseGeometry]:
    if isinstance(geometry, BaseMultipartGeometry):
        return [part for member in geometry.geoms for part in _list_parts(member)]
    return [] if geometry.is_empty else [geometry]
