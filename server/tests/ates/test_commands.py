import json

import pytest
from click.testing import CliRunner
from shapely.geometry import Point, Polygon, box, mapping, shape

from neve.ates.commands import cli
from tests.ates.builders import EAST_BOUNDS, create_area, list_published_ratings
from tests.geodata.builders import build_geojson
from tests.sectors.builders import build_rectangle_feature
from tests.support.queries import record_queries
from tests.terrain.builders import BOUNDS, CENTRE


@pytest.fixture
def import_features(cli_runner, mountain_range, tmp_path):
    def run_import(*features, arguments=()):
        path = tmp_path / "mont_boree.geojson"
        path.write_bytes(build_geojson(*features))
        return cli_runner.invoke(cli, ["import", str(path), *arguments], catch_exceptions=False)

    return run_import


def build_zone_feature(polygon):
    return build_rectangle_feature(rating="complex") | {"geometry": mapping(polygon)}


def get_rated_area(client):
    return shape(client.get("/ates").json["rated_area"])


def test_nothing_is_rated_before_an_import(client):
    response = client.get("/ates").json

    assert (response["zones"], response["rated_area"]) == ([], None)


def test_dry_run_prints_the_counts_without_an_application(tmp_path):
    path = tmp_path / "zones.geojson"
    path.write_bytes(build_geojson(build_rectangle_feature(rating="complex")))

    result = CliRunner().invoke(cli, ["import", str(path), "--dry-run"])

    assert json.loads(result.stdout) == {"simple": 0, "challenging": 0, "complex": 1}


def test_import_replaces_only_its_own_area(import_features, client):
    create_area("Mont Borée", "simple")
    create_area("Mont Frimas", "simple", EAST_BOUNDS)

    import_features(build_rectangle_feature(rating="complex"), arguments=["--area", "Mont Borée"])

    assert list_published_ratings(client) == [("Mont Frimas", "simple"), ("Mont Borée", "complex")]


def test_repeated_import_changes_nothing(import_features, client):
    import_features(build_rectangle_feature(rating="complex"))
    expected_etag = client.get("/ates").headers["ETag"]

    result = import_features(build_rectangle_feature(rating="complex"))

    assert (result.exit_code, client.get("/ates").headers["ETag"]) == (0, expected_etag)


def test_revision_under_another_name_is_refused(import_features):
    create_area("Borée 2025")

    result = import_features(build_rectangle_feature(rating="complex"))

    assert "The area “Borée 2025” already rates this terrain" in result.stderr


@pytest.mark.parametrize(
    ("feature", "expected_message"),
    [
        (build_rectangle_feature(rating="4"), "unknown ATES class “4”"),
        (build_rectangle_feature([1, 42, 2, 43], rating="simple"), "No zone is inside the range"),
    ],
)
def test_refused_file_erases_no_rating(import_features, client, feature, expected_message):
    create_area("Mont Borée", "complex")

    result = import_features(feature)

    assert expected_message in result.stderr
    assert list_published_ratings(client) == [("Mont Borée", "complex")]


def test_self_intersecting_polygon_keeps_both_halves(import_features, client):
    crossed_polygon = Polygon([(-63.02, 48.53), (-62.98, 48.57), (-62.98, 48.53), (-63.02, 48.57)])

    import_features(build_zone_feature(crossed_polygon))

    areas = [shape(zone["geometry"]).area for zone in client.get("/ates").json["zones"]]
    assert areas == pytest.approx([0.0004, 0.0004])


def test_hole_stays_unrated(import_features, client):
    import_features(build_zone_feature(box(*BOUNDS) - Point(CENTRE).buffer(0.001)))

    assert not get_rated_area(client).contains(Point(CENTRE))


def test_adjacent_areas_share_one_outline(client, mountain_range):
    create_area("West")
    create_area("East", bounds=EAST_BOUNDS)

    assert get_rated_area(client).equals(box(-63.02, 48.53, -62.94, 48.57))


def test_delete_leaves_the_terrain_unrated(cli_runner, client, mountain_range):
    create_area("Mont Borée")

    cli_runner.invoke(cli, ["delete", "mont boree"])

    assert list_published_ratings(client) == []


def test_query_count_does_not_grow_with_the_areas(client, mountain_range):
    create_area("West")
    with record_queries() as initial_statements:
        client.get("/ates")
    create_area("East", bounds=EAST_BOUNDS)

    with record_queries() as statements:
        client.get("/ates")

    assert len(statements) == len(initial_statements)
