import pytest

from neve.errors import InputError
from neve.geodata.reader import read_features
from tests.geodata.builders import build_gpx, build_gpx_track

POSITIONS = [(-63.0, 48.5), (-63.1, 48.6)]


def read_lines(content):
    features = read_features(content, "tour.gpx")
    return [list(line.coords) for feature in features for line in feature.lines]


@pytest.mark.parametrize("version", ["1/0", "1/1"])
def test_reads_a_track(version):
    assert read_lines(build_gpx(build_gpx_track(POSITIONS), version)) == [POSITIONS]


def test_reads_a_planned_route():
    route = '<rte><rtept lat="48.5" lon="-63"><ele/></rtept><rtept lat="48.6" lon="-63.1"/></rte>'

    assert read_lines(build_gpx(route)) == [POSITIONS]


def test_skips_segments_of_fewer_than_two_points():
    assert read_lines(build_gpx(build_gpx_track([], POSITIONS[:1], POSITIONS))) == [POSITIONS]


def test_reads_a_waypoint_as_a_point():
    [feature] = read_features(build_gpx('<wpt lat="48.5" lon="-63"/>'), "hut.gpx")

    assert feature.geometry.wkt == "POINT (-63 48.5)"


@pytest.mark.parametrize(
    ("declared_encoding", "codec"),
    [("UTF-8", "utf-8-sig"), ("UTF-16", "utf-16"), ("windows-1252", "cp1252")],
)
def test_decodes_names_in_the_declared_encoding(declared_encoding, codec):
    document = build_gpx(build_gpx_track(POSITIONS, name="Crête de l’Est")).decode()
    content = f'<?xml version="1.0" encoding="{declared_encoding}"?>{document}'.encode(codec)

    assert read_features(content, "tour.gpx")[0].name == "Crête de l’Est"


@pytest.mark.parametrize("latitude", ["", "north", "NaN"])
def test_names_an_invalid_position(latitude):
    content = build_gpx(build_gpx_track([(-63, 48.5), (-63, latitude)]))

    with pytest.raises(InputError, match=rf"latitude, got \['-63', '{latitude}'\]"):
        read_lines(content)
