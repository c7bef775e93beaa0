import pytest
from click.testing import CliRunner

from neve.maps.commands import cli
from neve.terrain.archives import read_tiles
from tests.routes.builders import create_route
from tests.sectors.builders import create_sector
from tests.terrain.builders import define_hills, define_plane, write_model, write_osm


@pytest.fixture
def import_model(cli_runner, mountain_range, tmp_path):
    def run_import(surface, *arguments, **options):
        path = write_model(tmp_path / "model.tif", surface, **options)
        return cli_runner.invoke(cli, ["import", str(path), *arguments], catch_exceptions=False)

    return run_import


def get_range_map(client):
    return client.get("/range").json["range"]["map"]


def download_tiles(client, archives, directory):
    """Return the content of each tile by archive name and coordinates."""
    tiles = {}
    for name, archive in archives.items():
        path = directory / archive["key"]
        path.write_bytes(client.get(f"/files/{archive['key']}").data)
        tiles |= {(name, tile): content for tile, content in read_tiles(path)}
    return tiles


def test_build_writes_three_archives_without_an_application(tmp_path):
    model_path = write_model(tmp_path / "model.tif", define_plane(10))
    output_directory = tmp_path / "new" / "archives"

    CliRunner().invoke(cli, ["build", str(model_path), "--output-directory", str(output_directory)])

    names = sorted(path.name for path in output_directory.iterdir())
    assert names == ["elevation.pmtiles", "slope.pmtiles", "vector.pmtiles"]


@pytest.mark.parametrize("bbox", ["1,2,3", "-62,48,-63,49", "a,b,c,d", "nan,48,-63,49"])
def test_invalid_bbox_is_refused(import_model, bbox):
    result = import_model(define_plane(10), "--bbox", bbox)

    assert "Expected west,south,east,north in degrees" in result.stderr


def test_imported_map_reaches_the_api(import_model, client):
    import_model(define_plane(10), "--bbox", "-63.01, 48.54, -62.99, 48.56")

    range_map = get_range_map(client)
    assert (range_map["bounds"], range_map["resolution_m"]) == (
        [-63.01, 48.54, -62.99, 48.56],
        29.7,
    )


def test_repeated_import_changes_no_file(import_model, client):
    create_sector()
    import_model(define_plane(10))
    expected = (get_range_map(client), client.get("/sectors").json["sectors"])

    import_model(define_plane(10))

    assert (get_range_map(client), client.get("/sectors").json["sectors"]) == expected


def test_import_replaces_every_map_file_of_a_sector(import_model, client):
    previous_keys = set(create_sector(has_map=True).map.file_keys)

    import_model(define_plane(10))

    keys = {file["key"] for file in client.get("/sectors/north/manifest").json["files"]}
    assert (len(keys), keys & previous_keys) == (5, set())


def test_overlapping_sectors_hold_the_tiles_of_the_range(import_model, client, tmp_path):
    create_sector(id="west", name="West", bbox=[-63.02, 48.53, -62.995, 48.535])
    create_sector(id="east", name="East", bbox=[-63.005, 48.53, -63.0, 48.57])
    import_model(define_hills())

    range_tiles = download_tiles(client, get_range_map(client)["archives"], tmp_path)
    west_tiles, east_tiles = (
        download_tiles(client, client.get(f"/sectors/{name}/manifest").json["archives"], tmp_path)
        for name in ("west", "east")
    )

    assert any(tile.zoom == 14 for _, tile in west_tiles.keys() & east_tiles.keys())
    assert west_tiles.items() < range_tiles.items()
    assert east_tiles.items() < range_tiles.items()


def test_import_measures_the_routes_again(import_model, client):
    create_route(create_sector().id, max_slope_deg=35)

    import_model(define_plane(20))

    assert client.get("/routes").json["routes"][0]["max_slope_deg"] == 20


def test_import_without_an_extract_keeps_the_previous_one(import_model, client, tmp_path):
    osm_path = write_osm(tmp_path / "base.osm", ({"natural": "peak"}, [(0, 0)]))
    import_model(define_plane(10), "--osm", str(osm_path))
    expected_archive = get_range_map(client)["archives"]["vector"]

    import_model(define_plane(10))

    assert get_range_map(client)["archives"]["vector"] == expected_archive


def test_model_outside_the_range_is_refused(import_model):
    result = import_model(define_plane(0), bounds=[-64.02, 48.53, -63.98, 48.57])

    assert "which is outside -63.2000,48.4000,-62.8000,48.7000" in result.stderr


def test_model_that_misses_a_sector_is_refused(import_model):
    create_sector(name="Far Ridge", bbox=[-63.2, 48.4, -63.1, 48.45])

    result = import_model(define_plane(10))

    assert "The sector “Far Ridge” is outside the elevation model" in result.stderr


def test_model_that_misses_a_route_changes_nothing(import_model, client):
    create_route(create_sector(has_map=True).id)
    expected_sectors = client.get("/sectors").json["sectors"]

    result = import_model(define_plane(10), bounds=[-63.02, 48.53, -63.01, 48.54], size=30)

    assert "leaves the area of the elevation model" in result.stderr
    assert get_range_map(client) is None
    assert client.get("/sectors").json["sectors"] == expected_sectors
