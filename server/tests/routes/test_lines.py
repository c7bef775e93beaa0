import pytest

from neve.errors import InputError
from neve.routes.lines import read_route_lines
from tests.geodata.builders import build_geojson, build_geojson_line, build_gpx, build_gpx_track

COORDINATES = [[-63, 48.5], [-63, 48.51]]


def read_line(**properties):
    content = build_geojson(build_geojson_line(COORDINATES, **properties))
    return read_route_lines(content, "North Bowl.geojson")[0]


def read_segments(*segments):
    return read_route_lines(build_gpx(build_gpx_track(*segments, name="Tour")), "tour.gpx")


def test_an_unnamed_line_takes_the_name_of_its_file():
    assert read_line().name == "North Bowl"


def test_joins_the_segments_of_a_paused_recording():
    lines = read_segments(COORDINATES, [[-63, 48.5102], [-63, 48.52]])

    assert [(line.name, line.point_count) for line in lines] == [("Tour", 4)]


def test_does_not_join_distant_segments():
    lines = read_segments(COORDINATES, [[-63, 48.511], [-63, 48.52]])

    assert [line.name for line in lines] == ["Tour (1)", "Tour (2)"]


def test_rejects_a_rated_route_in_separate_parts():
    geometry = {"type": "MultiLineString", "coordinates": [COORDINATES, COORDINATES]}
    feature = {"type": "Feature", "properties": {"ates": "simple"}, "geometry": geometry}

    with pytest.raises(InputError, match="has 2 separate parts"):
        read_route_lines(build_geojson(feature), "routes.geojson")


@pytest.mark.parametrize(
    ("properties", "expected_attributes"),
    [
        ({"ATES": " Exigeant "}, {"ates": "challenging"}),
        ({"ates": 3}, {"ates": "complex"}),
        ({"kind": "Montée"}, {"kind": "ascent"}),
        ({"difficulty": 2.0}, {"difficulty": 2}),
        ({"premium": "NON"}, {"premium": False}),
        ({"premium": False}, {"premium": False}),
        ({"overhead_cells": "N_alpine; E_alpine"}, {"overhead_cells": ["N_alpine", "E_alpine"]}),
        ({"overhead_cells": ["nw alpine"]}, {"overhead_cells": ["NW_alpine"]}),
        ({"ates": None, "difficulty": "", "colour": "red"}, {}),
    ],
)
def test_reads_attributes_as_people_type_them(properties, expected_attributes):
    assert read_line(**properties).attributes == expected_attributes


@pytest.mark.parametrize(
    ("properties", "expected_message"),
    [
        ({"ates": "extreme"}, "ates: Expected one of simple, challenging, complex, got 'extreme'"),
        ({"ates": 0}, "ates: Expected one of simple, challenging, complex, got 0"),
        ({"ates": -1}, "ates: Expected one of simple, challenging, complex, got -1"),
        ({"difficulty": 2.5}, "difficulty: Expected one of 1, 2, 3, 4, got 2.5"),
    ],
)
def test_names_the_route_and_the_value_of_an_unknown_rating(properties, expected_message):
    with pytest.raises(InputError, match=f"Route “North Bowl”: {expected_message}"):
        read_line(**properties)


def test_a_name_is_one_line():
    assert read_line(name="North\r\n\tBowl").name == "North Bowl"


@pytest.mark.parametrize("character", ["\0", "\ud83d"], ids=["nul", "surrogate"])
def test_rejects_text_that_cannot_be_stored(character):
    with pytest.raises(InputError, match="characteristics_en: Must not contain NUL"):
        read_line(characteristics_en=f"Steep{character}")


def test_a_row_number_is_not_a_route_id():
    assert read_line(id=1).route_id == ""


def test_rejects_a_repeated_id():
    feature = build_geojson_line(COORDINATES, id="bowl")

    with pytest.raises(InputError, match="2 routes have the id bowl"):
        read_route_lines(build_geojson(feature, feature), "routes.geojson")


def test_rejects_a_file_without_a_line():
    with pytest.raises(InputError, match="The file holds no line"):
        read_route_lines(build_gpx('<wpt lat="48.5" lon="-63"/>'), "hut.gpx")


def test_rejects_a_file_above_the_line_limit():
    features = [build_geojson_line(COORDINATES)] * 2001

    with pytest.raises(InputError, match="The file has 2001 lines; the limit is 2000"):
        read_route_lines(build_geojson(*features), "routes.geojson")
