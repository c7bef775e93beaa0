import json

from click.testing import CliRunner

from neve.routes.commands import cli
from tests.geodata.builders import build_geojson, build_gpx, build_gpx_track
from tests.routes.builders import build_route_feature


def write_routes(directory, *features):
    path = directory / "routes.geojson"
    path.write_bytes(build_geojson(*features))
    return str(path)


def test_dry_run_prints_unsimplified_figures_without_an_application(tmp_path):
    path = tmp_path / "tour.gpx"
    path.write_bytes(build_gpx(build_gpx_track([(7, 46), (7, 46.005), (7, 46.01)], name="Ridge")))

    result = CliRunner().invoke(cli, ["import", str(path), "--dry-run"])

    assert json.loads(result.stdout) == [{"name": "Ridge", "point_count": 3, "length_m": 1111.95}]


def test_import_names_what_each_draft_lacks(cli_runner, range_map, tmp_path):
    path = write_routes(tmp_path, build_route_feature(), build_route_feature(id="gully", ates=None))

    result = cli_runner.invoke(cli, ["import", path])

    assert result.stdout == "Imported routes: 1 published, 1 in draft.\n  gully: no ates\n"


def test_one_invalid_route_cancels_the_whole_import(cli_runner, client, range_map, tmp_path):
    path = write_routes(tmp_path, build_route_feature(), build_route_feature(sector_id="valley"))

    result = cli_runner.invoke(cli, ["import", path])

    assert (result.exit_code, client.get("/routes").json["routes"]) == (1, [])


def test_import_without_terrain_names_the_missing_step(cli_runner, sector, tmp_path):
    result = cli_runner.invoke(cli, ["import", write_routes(tmp_path, build_route_feature())])

    assert "Import the terrain first" in result.stderr
