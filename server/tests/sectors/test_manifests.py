import hashlib
from datetime import timedelta

import pytest

from neve.extensions import db
from neve.files.tasks import prune_files
from neve.sectors.models import SectorMap
from tests.guide.builders import create_guide_page
from tests.maps.builders import build_archive_columns
from tests.photos.builders import create_photo
from tests.routes.builders import create_route, update_route
from tests.sectors.builders import create_sector
from tests.support.queries import record_queries

MANIFEST_PATH = "/sectors/north/manifest"


@pytest.fixture(autouse=True)
def sector(app):
    return create_sector(id="north", has_map=True)


def list_manifest_keys(client):
    return [file["key"] for file in client.get(MANIFEST_PATH).json["files"]]


def test_each_file_has_the_stated_size_and_checksum(client):
    files = client.get(MANIFEST_PATH).json["files"]

    contents = [client.get(f"/files/{file['key']}").data for file in files]

    assert len(files) == 5
    assert [(file["size_bytes"], file["md5"]) for file in files] == [
        (len(content), hashlib.md5(content, usedforsecurity=False).hexdigest())
        for content in contents
    ]


def test_sector_list_states_the_version_and_size_of_the_manifest(client):
    [sector] = client.get("/sectors").json["sectors"]

    assert sector["version"] == client.get(MANIFEST_PATH).json["version"]
    assert sector["size_bytes"] == 326


@pytest.mark.parametrize("sector_id", ["unknown", "without-map"])
def test_manifest_needs_a_sector_with_a_map(client, sector_id):
    create_sector(id="without-map", name="Without Map")

    assert client.get(f"/sectors/{sector_id}/manifest").status_code == 404


def test_route_photo_adds_only_its_own_files(client):
    previous_keys = set(list_manifest_keys(client))
    photo = create_photo()

    create_route("north", photos=[photo])

    assert set(list_manifest_keys(client)) == previous_keys | {photo.key, photo.thumbnail_key}


def test_route_photo_changes_the_version_of_its_sector_alone(client):
    create_sector(id="south", name="South", has_map=True)
    previous_north, previous_south = client.get("/sectors").json["sectors"]

    create_route("north", photos=[create_photo()])

    north, south = client.get("/sectors").json["sectors"]
    assert north["version"] != previous_north["version"]
    assert south["version"] == previous_south["version"]


def test_photo_of_two_routes_is_listed_once(client):
    photo = create_photo()
    create_route("north", id="first", photos=[photo])
    create_route("north", id="second", photos=[photo])

    assert list_manifest_keys(client).count(photo.key) == 1


def test_unpublished_route_leaves_the_sector(client):
    expected_sectors = client.get("/sectors").json["sectors"]
    route = create_route("north", photos=[create_photo()])

    update_route(route, is_published=False)

    assert client.get("/sectors").json["sectors"] == expected_sectors


def test_guidebook_image_is_listed(client):
    photo = create_photo()

    create_guide_page(body_en=f"![Cornice](/files/{photo.key})")

    assert photo.key in list_manifest_keys(client)


def test_text_change_leaves_the_manifest_unmodified(client):
    route = create_route("north")
    etag = client.get(MANIFEST_PATH).headers["ETag"]

    update_route(route, name_en="Renamed")

    assert client.get(MANIFEST_PATH, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (8, 404)])
def test_superseded_archive_is_kept_for_7_days(
    client, sector, time_machine, day_count, expected_status
):
    superseded_key = sector.map.slope_key
    time_machine.move_to("2030-01-01T00:00Z")
    prune_files.run()
    db.session.merge(SectorMap(sector_id="north", **build_archive_columns("rebuilt")))

    time_machine.shift(timedelta(days=day_count))
    prune_files.run()

    assert client.get(f"/files/{superseded_key}").status_code == expected_status
    assert {client.get(f"/files/{key}").status_code for key in list_manifest_keys(client)} == {200}


@pytest.mark.parametrize("path", ["/sectors", MANIFEST_PATH])
def test_query_count_does_not_grow_with_the_content(client, path):
    with record_queries() as initial_statements:
        client.get(path)
    for color in ("red", "green", "blue"):
        photo = create_photo(color)
        create_sector(id=color, name=color, has_map=True)
        create_route("north", id=color, photos=[photo])
        create_guide_page(body_en=f"![Cornice](/files/{photo.key})")

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == len(initial_statements)
