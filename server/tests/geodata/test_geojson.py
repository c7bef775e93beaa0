import json

import pytest

from neve.errors import InputError
from neve.geodata.reader import read_features
from tests.geodata.builders import build_geojson, build_geojson_line

LINE = build_geojson_line([[-63, 48.5], [-63.1, 48.6]], title="North Bowl")
LINE_WKT = "LINESTRING (-63 48.5, -63.1 48.6)"
UTM_LINE = build_geojson_line([[500_000, 5_371_875], [500_100, 5_371_875]])


def build_crs(name):
    return {"type": "name", "properties": {"name": name}}


@pytest.mark.parametrize(
    "root", [{"type": "FeatureCollection", "features": [LINE]}, LINE, LINE["geometry"]]
)
def test_accepts_each_type_of_root(root):
    assert read_features(json.dumps(root).encode(), "map.geojson")[0].geometry.wkt == LINE_WKT


def test_takes_the_name_from_the_title():
    assert read_features(build_geojson(LINE), "map.json")[0].name == "North Bowl"


def test_drops_altitude_and_time():
    content = build_geojson(build_geojson_line([[-63, 48.5, 900, 1.7e12], [-63.1, 48.6, None]]))

    assert read_features(content, "map.json")[0].geometry.wkt == LINE_WKT


def test_skips_a_feature_without_geometry():
    content = build_geojson({"type": "Feature", "geometry": None}, LINE)

    assert [feature.name for feature in read_features(content, "map.json")] == ["North Bowl"]


def test_converts_a_declared_projection():
    content = build_geojson(UTM_LINE, crs=build_crs("urn:ogc:def:crs:EPSG::32620"))

    [feature] = read_features(content, "map.geojson")

    assert feature.geometry.coords[0] == pytest.approx((-63, 48.5), abs=1e-4)


def test_rejects_an_undeclared_projection():
    with pytest.raises(InputError, match=r"\[500000.0, 5371875.0\] is not a longitude"):
        read_features(build_geojson(UTM_LINE), "map.geojson")


@pytest.mark.parametrize("name", ["EPSG:999999", "local grid"])
def test_rejects_an_unknown_projection(name):
    with pytest.raises(InputError, match=f"Unknown coordinate system {name}"):
        read_features(build_geojson(UTM_LINE, crs=build_crs(name)), "map.geojson")
