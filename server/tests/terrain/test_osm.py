import os

import pytest
import shapely

from neve.errors import InputError
from neve.terrain.osm import read_osm_features
from tests.terrain.builders import BOUNDS, write_osm

POINT = [(0, 0)]
LINE = [(0, 0), (100, 0)]
SQUARE = [(0, 0), (100, 0), (100, 100), (0, 100), (0, 0)]


def read_element(directory, tags, offsets):
    index = read_osm_features(write_osm(directory / "base.osm", (tags, offsets)), BOUNDS)
    return index.find_features(shapely.box(0, 0, 1, 1), zoom=14)


@pytest.mark.parametrize(
    ("tags", "offsets", "expected"),
    [
        ({"tourism": "wilderness_hut"}, POINT, ("poi", "hut", "Point")),
        ({"amenity": "parking"}, SQUARE, ("poi", "parking", "Point")),
        ({"waterway": "stream"}, LINE, ("waterway", "stream", "LineString")),
        ({"highway": "secondary"}, LINE, ("road", "major", "LineString")),
        ({"landuse": "forest"}, SQUARE, ("landcover", "forest", "MultiPolygon")),
    ],
)
def test_tags_select_the_layer_and_kind(tmp_path, tags, offsets, expected):
    [feature] = read_element(tmp_path, tags, offsets)

    assert (feature.layer, feature.properties["kind"], feature.geometry.geom_type) == expected


def test_named_lake_gets_a_label_with_its_area(tmp_path):
    _, label = read_element(tmp_path, {"natural": "water", "name": "Lac Gelé"}, SQUARE)

    assert label.layer == "water_label"
    assert label.properties["area_m2"] == pytest.approx(10_000, abs=5)


@pytest.mark.parametrize(
    ("text", "expected_m"),
    [("1268", 1268), ("1268.6 m", 1269), ("1268,4", 1268), ("1,268", None), ("4160 ft", None)],
)
def test_peak_elevation_is_read_only_if_unambiguous(tmp_path, text, expected_m):
    [peak] = read_element(tmp_path, {"natural": "peak", "ele": text}, POINT)

    assert peak.properties.get("ele") == expected_m


def test_extract_of_another_area_is_refused(tmp_path):
    with pytest.raises(InputError, match="no map feature inside -63.0200,48.5300"):
        read_element(tmp_path, {"natural": "peak"}, [(50_000, 0)])


def test_damaged_extract_is_refused(tmp_path):
    path = tmp_path / "base.osm.pbf"
    path.write_text("<html>Not found</html>")

    with pytest.raises(InputError, match="damaged or incomplete"):
        read_osm_features(path, BOUNDS)


def test_oversized_extract_is_refused(tmp_path):
    path = tmp_path / "province.osm.pbf"
    path.touch()
    os.truncate(path, 100_000_001)

    with pytest.raises(InputError, match="larger than 100 MB"):
        read_osm_features(path, BOUNDS)
