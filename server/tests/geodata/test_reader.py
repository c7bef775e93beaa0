import pytest

from neve.errors import InputError
from neve.geodata import reader
from neve.geodata.reader import read_features
from tests.geodata.builders import (
    build_geojson,
    build_geojson_line,
    build_gpx,
    build_gpx_track,
    build_zip,
)

GPX = build_gpx(build_gpx_track([(-63, 48.5), (-63, 48.6), (-63, 48.7)], name="Ridge"))


@pytest.mark.parametrize("file_name", ["RIDGE.GPX", "ridge.gpx.xml"])
def test_accepts_other_spellings_of_the_extension(file_name):
    assert read_features(GPX, file_name)[0].name == "Ridge"


@pytest.mark.parametrize(
    ("content", "file_name", "expected_message"),
    [
        (b"\n", "empty.gpx", "The file is empty"),
        (GPX, "tour.fit", "Expected a GPX, KML, KMZ or GeoJSON file, got tour.fit"),
        (GPX[:-9], "truncated.gpx", "not valid XML at line 1"),
        (b"<html/>", "login.gpx", "Expected the root element gpx or kml, got html"),
        (b'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "entity.gpx", "EntitiesForbidden"),
        (GPX, "plain.kmz", "not a readable KMZ archive"),
        (build_zip({"icon.png": b""}), "icons.kmz", "holds no KML document"),
        (b'{"type":', "truncated.json", "not valid JSON at line 1, column 9"),
        ('{"name": "Crête"}'.encode("cp1252"), "windows.json", "it is not UTF-8 text"),
        (
            build_geojson({"geometry": {"type": "Point"}}),
            "a.json",
            r"`features\[0\]` is incomplete",
        ),
        (b"[]", "list.json", "JSON but not GeoJSON"),
        (b'{"type": "LineString"}', "incomplete.json", "not valid GeoJSON"),
        (build_geojson(build_geojson_line([[1], [2]])), "short.json", r"latitude, got \[1\]"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_names_the_cause_of_an_unusable_file(content, file_name, expected_message):
    with pytest.raises(InputError, match=expected_message):
        read_features(content, file_name)


def test_rejects_a_file_above_the_size_limit():
    with pytest.raises(InputError, match="larger than 20 MB"):
        read_features(bytes(20_000_001), "large.gpx")


def test_rejects_an_archive_above_the_unpacked_size_limit():
    with pytest.raises(InputError, match="unpacks to more than 20 MB"):
        read_features(build_zip({"doc.kml": bytes(20_000_001)}), "large.kmz")


def test_rejects_a_file_above_the_point_limit(monkeypatch):
    monkeypatch.setattr(reader, "MAX_POINT_COUNT", 2)

    with pytest.raises(InputError, match="The file has 3 points; the limit is 2"):
        read_features(GPX, "ridge.gpx")
