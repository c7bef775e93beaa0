import pytest

from neve.errors import InputError
from neve.geodata.reader import read_features
from tests.geodata.builders import build_kml, build_zip

LINE = "<LineString><coordinates>-63,48.5,0\n\t-63.1,48.6,0</coordinates></LineString>"
LINE_WKT = "LINESTRING (-63 48.5, -63.1 48.6)"
NETWORK_LINK = "<NetworkLink><Link><href>layers/routes.kml</href></Link></NetworkLink>"


def read_placemark(body, styles=""):
    [feature] = read_features(build_kml(f"{styles}<Placemark>{body}</Placemark>"), "map.kml")
    return feature


def build_ring(coordinates):
    return f"<LinearRing><coordinates>{coordinates}</coordinates></LinearRing>"


def build_polygon(inner_boundaries=""):
    shell = build_ring("0,0 4,0 4,4 0,4 0,0")
    return f"<Polygon><outerBoundaryIs>{shell}</outerBoundaryIs>{inner_boundaries}</Polygon>"


def test_drops_the_altitude_of_a_line():
    assert read_placemark(LINE).geometry.wkt == LINE_WKT


def test_accepts_spaces_after_commas():
    assert read_placemark(LINE.replace(",", ", ")).geometry.wkt == LINE_WKT


def test_rejects_decimal_commas():
    with pytest.raises(InputError, match="A KML position has 4 values"):
        read_placemark(LINE.replace(".", ","))


def test_reads_a_track_with_a_missing_fix():
    coords = "<gx:coord>-63 48.5 9</gx:coord><gx:coord/><gx:coord>-63.1 48.6 9</gx:coord>"
    feature = read_placemark(f"<gx:MultiTrack><gx:Track>{coords}</gx:Track></gx:MultiTrack>")

    assert feature.geometry.wkt == LINE_WKT


def test_finds_the_polygon_beside_a_label_point():
    label = "<Point><coordinates>2,2</coordinates></Point>"
    feature = read_placemark(f"<MultiGeometry>{label}{build_polygon()}</MultiGeometry>")

    assert [polygon.area for polygon in feature.polygons] == [16]


def test_keeps_every_hole_of_one_inner_boundary():
    holes = build_ring("1,1 2,1 2,2 1,1") + build_ring("2,3 3,3 3,2 2,3")
    feature = read_placemark(build_polygon(f"<innerBoundaryIs>{holes}</innerBoundaryIs>"))

    assert feature.geometry.area == 15


def test_resolves_a_style_map_to_its_normal_style():
    styles = """<StyleMap id="zone">
        <Pair><key>normal</key><styleUrl>#blue</styleUrl></Pair>
        <Pair><key>highlight</key><styleUrl>#bright</styleUrl></Pair>
    </StyleMap>"""

    assert read_placemark(f"<styleUrl>#zone</styleUrl>{LINE}", styles).style == "blue"


def test_reads_typed_and_untyped_properties():
    extended_data = """<ExtendedData>
        <Data name="kind"><value>ascent</value></Data>
        <SchemaData><SimpleData name="ates">simple</SimpleData></SchemaData>
    </ExtendedData>"""

    assert read_placemark(extended_data + LINE).properties == {"kind": "ascent", "ates": "simple"}


def test_explains_a_file_with_only_a_network_link():
    with pytest.raises(InputError, match="only a link to an online map"):
        read_features(build_kml(NETWORK_LINK), "map.kml")


def test_kmz_reads_a_layer_that_the_main_document_links_to():
    content = build_zip(
        {
            "doc.kml": build_kml(NETWORK_LINK),
            "layers/routes.kml": build_kml(f"<Placemark>{LINE}</Placemark>"),
            "__MACOSX/._doc.kml": b"\x00\x05",
        }
    )

    assert [feature.geometry.wkt for feature in read_features(content, "map.kmz")] == [LINE_WKT]
