"""Reads a geodata file of any supported format, within the limits of `limits.py`."""

from pathlib import PurePath
from xml.etree.ElementTree import Element, ParseError

import shapely
from defusedxml import ElementTree

from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.geojson import parse_geojson
from neve.geodata.gpx import parse_gpx
from neve.geodata.kml import parse_kml
from neve.geodata.kmz import extract_kml_documents
from neve.geodata.limits import MAX_FILE_SIZE_MB, MAX_POINT_COUNT
from neve.inputs.files import validate_file_size

FILE_EXTENSIONS = ("gpx", "kml", "kmz", "geojson", "json", "xml")


def read_features(content: bytes, file_name: str) -> list[Feature]:
    """Return the features that have a geometry. The extension of `file_name` selects the format."""
    validate_file_size(len(content), MAX_FILE_SIZE_MB)
    if not content.strip():
        raise InputError("The file is empty.")
    features = _parse_features(content, file_name)
    _validate_coordinates(features)
    return [feature for feature in features if not feature.geometry.is_empty]


def _parse_features(content: bytes, file_name: str) -> list[Feature]:
    match PurePath(file_name).suffix.lower():
        case ".geojson" | ".json":
            return parse_geojson(content)
        case ".kmz":
            return parse_kml([_parse_xml(document) for document in extract_kml_documents(content)])
        # Safari appends ".xml" to the name of a downloaded GPX or KML file.
        case ".gpx" | ".kml" | ".xml":
            return _parse_xml_features(_parse_xml(content))
    raise InputError("Expected a GPX, KML, KMZ or GeoJSON file, got %(name)s.", name=file_name)


def _parse_xml(content: bytes) -> Element:
    try:
        return ElementTree.fromstring(content.lstrip())
    except ParseError as error:
        line, column = error.position
        raise InputError(
            "The file is not valid XML at line %(line)s, column %(column)s.",
            line=line,
            column=column + 1,
        ) from error
    except (ValueError, LookupError) as error:
        raise InputError(
            "The file declares an XML entity or an unsupported encoding (%(type)s).",
            type=type(error).__name__,
        ) from error


def _parse_xml_features(root: Element) -> list[Feature]:
    root_name = root.tag.rpartition("}")[2]
    if root_name == "gpx":
        return parse_gpx(root)
    if root_name == "kml":
        return parse_kml([root])
    raise InputError("Expected the root element gpx or kml, got %(name)s.", name=root_name)


def _validate_coordinates(features: list[Feature]) -> None:
    positions = shapely.get_coordinates([feature.geometry for feature in features])
    if len(positions) > MAX_POINT_COUNT:
        raise InputError(
            "The file has %(count)s points; the limit is %(limit)s.",
            count=len(positions),
            limit=MAX_POINT_COUNT,
        )
    invalid_positions = positions[~(abs(positions) <= (180, 90)).all(axis=1)]
    if len(invalid_positions):
        raise InputError(
            "The position %(position)s is not a longitude and a latitude. "
            "Export in WGS 84 (EPSG:4326).",
            position=invalid_positions[0].tolist(),
        )
