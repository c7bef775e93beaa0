import json
from io import BytesIO

import pytest
from click.testing import CliRunner
from PIL import Image

from neve.extensions import db
from neve.maps.importer import import_terrain
from neve.sectors.commands import cli
from tests.geodata.builders import build_geojson, build_geojson_line
from tests.routes.builders import DESCENT, create_route
from tests.sectors.builders import build_rectangle_feature, create_sector
from tests.terrain.builders import BOUNDS, define_plane, write_model

SOUTH_BBOX = [-63.02, 48.53, -62.98, 48.54]


@pytest.fixture
def import_features(cli_runner, mountain_range, tmp_path):
    def run_import(*features):
        path = tmp_path / "Mont Sud.geojson"
        path.write_bytes(build_geojson(*features))
        return cli_runner.invoke(cli, ["import", str(path)], catch_exceptions=False)

    return run_import


def list_sector_values(client, *names):
    sectors = client.get("/sectors").json["sectors"]
    return [tuple(sector[name] for name in names) for sector in sectors]


def test_dry_run_prints_the_sectors_without_an_application(tmp_path):
    path = tmp_path / "sectors.geojson"
    path.write_bytes(build_geojson(build_rectangle_feature(name="Mont Borée")))

    result = CliRunner().invoke(cli, ["import", str(path), "--dry-run"])

    assert json.loads(result.stdout) == [{"id": "mont-boree", "name": "Mont Borée", "bbox": BOUNDS}]


def test_import_keeps_the_other_sectors(import_features, client):
    create_sector()

    import_features(build_rectangle_feature(name="Éboulis"))

    assert list_sector_values(client, "name") == [("Éboulis",), ("North Bowls",)]


def test_single_unnamed_polygon_takes_the_file_name(import_features, client):
    import_features(build_rectangle_feature())

    assert list_sector_values(client, "name") == [("Mont Sud",)]


@pytest.mark.parametrize("properties", [{"id": "north", "name": "Nord"}, {"name": "NORTH bowls"}])
def test_same_id_or_name_replaces_the_sector(import_features, client, properties):
    create_sector(id="north", name="North Bowls")

    import_features(build_rectangle_feature(SOUTH_BBOX, **properties))

    assert list_sector_values(client, "id", "bbox") == [("north", SOUTH_BBOX)]


@pytest.mark.parametrize("row_number", [1, "1", "1.0"])
def test_same_row_number_in_two_files_replaces_nothing(import_features, client, row_number):
    import_features(build_rectangle_feature(id=row_number, name="East"))
    import_features(build_rectangle_feature(id=row_number, name="West"))

    assert list_sector_values(client, "id") == [("east",), ("west",)]


def test_sector_imported_after_the_terrain_gets_its_map(import_features, client, tmp_path):
    import_terrain(write_model(tmp_path / "model.tif", define_plane(10)))
    db.session.commit()

    import_features(build_rectangle_feature(SOUTH_BBOX, name="South"))

    [(image_url,)] = list_sector_values(client, "map_image_url")
    assert Image.open(BytesIO(client.get(image_url).data)).size == (1600, 604)


def test_outline_that_cuts_off_a_route_is_refused(import_features):
    create_route(create_sector().id)

    result = import_features(build_rectangle_feature(SOUTH_BBOX, name="North Bowls"))

    assert "The new outline of “North Bowls” cuts off its route “Cuve nord”" in result.stderr


@pytest.mark.parametrize(
    ("feature", "expected_message"),
    [
        (build_rectangle_feature(), "Polygon 2 needs a name"),
        (build_rectangle_feature(name="West\0"), "polygon 2 has a control character"),
        (build_rectangle_feature(name="east"), "Two sectors have the name “east”"),
        (build_rectangle_feature(id="east", name="West"), "Two sectors have the id “east”"),
        (build_rectangle_feature([1, 42, 2, 43], name="Far"), "“Far” is outside the range"),
        (build_rectangle_feature([-63, 48.5, -63, 48.6], name="Thin"), "“Thin” has no area"),
    ],
)
def test_one_invalid_sector_refuses_the_file(import_features, client, feature, expected_message):
    result = import_features(build_rectangle_feature(name="East"), feature)

    assert expected_message in result.stderr
    assert list_sector_values(client, "id") == []


def test_file_without_polygons_is_refused(import_features):
    assert "holds no polygon" in import_features(build_geojson_line(DESCENT)).stderr


def test_delete_removes_the_sector(cli_runner, client):
    create_sector(has_map=True)

    cli_runner.invoke(cli, ["delete", "north"])

    assert list_sector_values(client, "id") == []


def test_delete_refuses_a_sector_with_routes(cli_runner):
    create_route(create_sector().id)

    assert "still has routes (1)" in cli_runner.invoke(cli, ["delete", "north"]).stderr
