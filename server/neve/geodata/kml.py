"""KML, with Google's `gx:Track` extension."""

import re
from xml.etree.ElementTree import Element

from shapely import GeometryCollection, LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.positions import Position, parse_position

MAX_TUPLE_LENGTH = 3
MIN_RING_POINT_COUNT = 3


def parse_kml(roots: list[Element]) -> list[Feature]:
    """Return the placemarks of the documents of one file. Links are never followed."""
    features = [feature for root in roots for feature in _parse_document(root)]
    if not features and any(root.findall(".//{*}NetworkLink") for root in roots):
        raise InputError(
            "The file holds only a link to an online map (NetworkLink). "
            "Export the map's content instead."
        )
    return features


def _parse_document(root: Element) -> list[Feature]:
    placemarks = root.iterfind(".//{*}Placemark")
    normal_styles = {
        style_map.get("id", ""): _parse_style_id(pair)
        for style_map in root.iterfind(".//{*}StyleMap[@id]")
        for pair in style_map.iterfind("{*}Pair")
        if pair.findtext("{*}key", "").strip() == "normal"
    }
    return [_parse_placemark(placemark, normal_styles) for placemark in placemarks]


def _parse_placemark(placemark: Element, normal_styles: dict[str, str]) -> Feature:
    style_id = _parse_style_id(placemark)
    return Feature(
        name=placemark.findtext("{*}name", "").strip(),
        geometry=_parse_geometry(placemark),
        properties=_parse_properties(placemark),
        style=normal_styles.get(style_id, style_id),
    )


def _parse_style_id(element: Element) -> str:
    return element.findtext("{*}styleUrl", "").strip().rpartition("#")[2]


def _parse_properties(placemark: Element) -> dict[str, str]:
    untyped_properties = {
        data.get("name", ""): data.findtext("{*}value", "").strip()
        for data in placemark.iterfind("{*}ExtendedData/{*}Data")
    }
    typed_properties = {
        data.get("name", ""): (data.text or "").strip()
        for data in placemark.iterfind("{*}ExtendedData/{*}SchemaData/{*}SimpleData")
    }
    return untyped_properties | typed_properties


def _parse_geometry(placemark: Element) -> BaseGeometry:
    points = [_parse_coordinates(point) for point in placemark.iterfind(".//{*}Point")]
    lines = [_parse_coordinates(line) for line in placemark.iterfind(".//{*}LineString")]
    tracks = [_parse_track(track) for track in placemark.iterfind(".//{*}Track")]
    parts = [
        *(Point(positions[0]) for positions in points if positions),
        *(LineString(positions) for positions in lines + tracks if len(positions) > 1),
        *(_parse_polygon(polygon) for polygon in placemark.iterfind(".//{*}Polygon")),
    ]
    return parts[0] if len(parts) == 1 else GeometryCollection(parts)


def _parse_polygon(polygon: Element) -> Polygon:
    shells = [_parse_coordinates(ring) for ring in polygon.iterfind("{*}outerBoundaryIs/*")]
    holes = [_parse_coordinates(ring) for ring in polygon.iterfind("{*}innerBoundaryIs/*")]
    if len(shells) != 1 or len(shells[0]) < MIN_RING_POINT_COUNT:
        raise InputError("A polygon needs one outer boundary of at least 3 points.")
    return Polygon(shells[0], [hole for hole in holes if len(hole) >= MIN_RING_POINT_COUNT])


def _parse_track(track: Element) -> list[Position]:
    # An empty `gx:coord` marks a time without a fix.
    tuples = [(coord.text or "").split() for coord in track.iterfind("{*}coord")]
    return [parse_position(values) for values in tuples if values]


def _parse_coordinates(element: Element) -> list[Position]:
    text = " ".join(element.findtext("{*}coordinates", "").split())
    # Google Earth accepts spaces around the commas of a tuple, so edited files have them.
    return [_parse_tuple(tuple_text) for tuple_text in re.sub(" ?, ?", ",", text).split()]


def _parse_tuple(text: str) -> Position:
    values = text.split(",")
    if len(values) > MAX_TUPLE_LENGTH:
        raise InputError(
            "A KML position has %(count)s values. Expected longitude,latitude[,altitude] "
            "with decimal points, and spaces between positions.",
            count=len(values),
        )
    return parse_position(values)
