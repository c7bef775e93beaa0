import pytest
import shapely

from neve.terrain.geodesy import project_to_world, unproject_from_world
from tests.terrain.archives import build_test_archives, read_vector_features
from tests.terrain.builders import (
    CENTRE,
    LOCAL_PROJECTION,
    add_void,
    define_plane,
    write_model,
    write_osm,
)

PLANE = define_plane(10, aspect_deg=30)
ZOOM_13_TILE_WIDTH_M = 3240
SQUARE = [(400, 400), (900, 400), (900, 900), (400, 900), (400, 400)]


@pytest.fixture(scope="module")
def archive(tmp_path_factory):
    directory = tmp_path_factory.mktemp("vector")
    osm_path = write_osm(
        directory / "base.osm",
        ({"natural": "peak", "name": "Mont Borée", "ele": "1268"}, [(-500, 0)]),
        ({"natural": "wood"}, SQUARE),
        ({"highway": "path"}, [(-900, -900), (-600, -700)]),
    )
    model_path = write_model(directory / "plane.tif", add_void(PLANE))
    return build_test_archives(model_path, osm_path, [-63.019, 48.531, -62.981, 48.569])["vector"]


def list_contour_levels(archive, zoom):
    features = read_vector_features(archive, "contour", zoom)
    return sorted({(properties["ele"], properties["is_index"]) for *_, properties in features})


def test_contours_lie_at_their_elevation(archive):
    errors_m = []
    for _, geometry, properties in read_vector_features(archive, "contour"):
        positions = unproject_from_world(*shapely.get_coordinates(geometry).T / 2**13)
        errors_m.extend(PLANE(*LOCAL_PROJECTION(*positions)) - properties["ele"])

    assert max(map(abs, errors_m)) < 1


def test_every_fifth_contour_is_an_index_contour(archive):
    levels = [level for level in list_contour_levels(archive, 13) if 880 <= level[0] <= 920]

    assert levels == [(880, False), (900, True), (920, False)]


def test_overview_has_only_index_contours(archive):
    assert {is_index for _, is_index in list_contour_levels(archive, 11)} == {True}


def test_contours_meet_at_tile_edges(archive):
    features = read_vector_features(archive, "contour")
    edge_y = max(tile.y for tile, *_ in features)
    edge = shapely.LineString([(0, edge_y), (2**13, edge_y)])

    north_crossings, south_crossings = (
        {
            (tile.x, properties["ele"]): geometry.intersection(edge).centroid.x
            for tile, geometry, properties in features
            if tile.y == tile_y and geometry.crosses(edge)
        }
        for tile_y in (edge_y - 1, edge_y)
    )

    assert len(north_crossings) > 10
    assert north_crossings == pytest.approx(south_crossings, abs=3 / ZOOM_13_TILE_WIDTH_M)


def test_contours_stop_at_a_void(archive):
    centre = shapely.Point([value * 2**13 for value in project_to_world(*CENTRE)])

    contours = [geometry for _, geometry, _ in read_vector_features(archive, "contour")]

    assert shapely.distance(centre, contours).min() * ZOOM_13_TILE_WIDTH_M > 170


def test_peak_has_its_name_and_elevation(archive):
    [(_, _, properties)] = read_vector_features(archive, "poi", zoom=9)

    assert properties == {"kind": "peak", "name": "Mont Borée", "ele": 1268}


def test_forest_keeps_its_area(archive):
    parts = [geometry for _, geometry, _ in read_vector_features(archive, "landcover")]

    area_m2 = shapely.union_all(parts).area * ZOOM_13_TILE_WIDTH_M**2
    assert area_m2 == pytest.approx(250_000, rel=0.02)


@pytest.mark.parametrize(("zoom", "expected_count"), [(11, 0), (12, 1)])
def test_trail_appears_from_zoom_12(archive, zoom, expected_count):
    assert len(read_vector_features(archive, "trail", zoom)) == expected_count
