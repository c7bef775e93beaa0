import pytest

from neve.ates.importer import count_ratings, parse_zones
from neve.errors import InputError
from tests.geodata.builders import build_geojson, build_kml, build_zip
from tests.sectors.builders import build_rectangle_feature

POLYGON = """<Polygon><outerBoundaryIs><LinearRing>
<coordinates>-63,48.5 -62.9,48.5 -62.9,48.6 -63,48.5</coordinates>
</LinearRing></outerBoundaryIs></Polygon>"""


def parse_kmz(*styles):
    placemarks = (
        f"<Placemark><styleUrl>#{style}</styleUrl>{POLYGON}</Placemark>" for style in styles
    )
    return parse_zones(build_zip({"doc.kml": build_kml("".join(placemarks))}), "501.kmz")


def parse_rating(properties):
    [zone] = parse_zones(build_geojson(build_rectangle_feature(**properties)), "zones.geojson")
    return zone.rating


def test_avalanche_canada_styles_give_the_classes():
    zones = parse_kmz("area_styles", "zone_green_style", "zone_blue_style", "zone_black_style")

    assert [zone.rating for zone in zones] == ["simple", "challenging", "complex"]


def test_absent_class_is_counted_as_zero():
    zones = parse_kmz("zone_black_style", "zone_black_style")

    assert count_ratings(zones) == {"simple": 0, "challenging": 0, "complex": 2}


def test_file_with_only_an_outline_is_refused():
    with pytest.raises(InputError, match="no polygon with an ATES class"):
        parse_kmz("area_styles")


@pytest.mark.parametrize(
    ("properties", "expected_rating"),
    [
        ({"rating": " Complex "}, "complex"),
        ({"ATES": 2}, "challenging"),
        ({"ATES_class": 1.0}, "simple"),
        ({"ÉETA": "Exigeant"}, "challenging"),
        ({"name": "Complexe"}, "complex"),
        ({"title": "Simple", "class": "Shape"}, "simple"),
    ],
)
def test_class_is_read_as_people_write_it(properties, expected_rating):
    assert parse_rating(properties) == expected_rating


@pytest.mark.parametrize(
    ("properties", "expected_message"),
    [
        ({}, "Polygon 1 has no ATES class"),
        ({"name": "1", "rating": None}, r"Polygon 1 \(1\) has no ATES class"),
        ({"rating": 0}, "unknown ATES class “0”"),
        ({"rating": "extreme", "name": "Complex"}, "unknown ATES class “extreme”"),
        ({"rating": "complex", "name": "Simple"}, "state different ATES classes"),
    ],
)
def test_class_is_never_guessed(properties, expected_message):
    with pytest.raises(InputError, match=expected_message):
        parse_rating(properties)
