"""GPX 1.0 and 1.1."""

from xml.etree.ElementTree import Element

from shapely import MultiLineString, Point
from shapely.geometry.base import BaseGeometry

from neve.geodata.features import Feature
from neve.geodata.positions import Position, parse_position


def parse_gpx(root: Element) -> list[Feature]:
    tracks = [
        _create_feature(track, _parse_segments(track.findall("{*}trkseg"), "{*}trkpt"))
        for track in root.iterfind("{*}trk")
    ]
    routes = [
        _create_feature(route, _parse_segments([route], "{*}rtept"))
        for route in root.iterfind("{*}rte")
    ]
    waypoints = [
        _create_feature(waypoint, Point(_parse_point(waypoint)))
        for waypoint in root.iterfind("{*}wpt")
    ]
    return tracks + routes + waypoints


def _create_feature(element: Element, geometry: BaseGeometry) -> Feature:
    return Feature(name=element.findtext("{*}name", "").strip(), geometry=geometry)


def _parse_segments(segments: list[Element], point_tag: str) -> MultiLineString:
    lines = [[_parse_point(point) for point in segment.iterfind(point_tag)] for segment in segments]
    return MultiLineString([positions for positions in lines if len(positions) > 1])


def _parse_point(point: Element) -> Position:
    return parse_position([point.get("lon"), point.get("lat")])
