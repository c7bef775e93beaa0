from io import BytesIO

from tests.console.pages import get_field_value, list_audit_messages, list_errors, list_texts
from tests.geodata.builders import build_geojson
from tests.routes.builders import create_route
from tests.sectors.builders import build_rectangle_feature, create_sector
from tests.support.queries import record_queries


def upload_features(client, *features):
    upload = (BytesIO(build_geojson(*features)), "secteurs & zones.geojson")
    return client.post("/console/sectors/", data={"file": upload})


def list_published_names(client):
    return [sector["name"] for sector in client.get("/sectors").json["sectors"]]


def test_empty_list_explains_the_next_step(console_client):
    response = console_client.get("/console/sectors/")

    assert list_texts(response, ".empty-state h2") == ["No sectors yet"]


def test_list_marks_a_sector_without_a_map(console_client):
    create_route(create_sector().id)

    response = console_client.get("/console/sectors/")

    assert list_texts(response, "#sectors li") == ["North Bowls 1 published route Needs terrain"]


def test_preview_names_each_change(console_client):
    create_sector(id="north", name="North Bowls")
    response = upload_features(
        console_client,
        build_rectangle_feature([-63.1, 48.5, -63.0, 48.6], id="north", name="Nord"),
        build_rectangle_feature(name="Sud"),
    )

    assert list_texts(console_client.get(response.location), "#changes li") == [
        "Nord Replaces “North Bowls” New outline",
        "Sud New sector",
    ]


def test_preview_publishes_nothing(console_client, run_worker):
    response = upload_features(console_client, build_rectangle_feature(name="Sud"))

    console_client.get(response.location)
    run_worker()

    assert list_published_names(console_client) == []


def test_confirmed_upload_is_published_by_the_worker(console_client, run_worker):
    response = upload_features(console_client, build_rectangle_feature(name="Sud"))

    console_client.post(response.location)
    run_worker()

    assert list_published_names(console_client) == ["Sud"]
    assert list_audit_messages() == ["Started a sector build from secteurs & zones.geojson"]


def test_invalid_file_is_refused_beside_the_field(console_client):
    response = upload_features(console_client, build_rectangle_feature([1, 42, 2, 43], name="Far"))

    assert list_errors(response) == [
        "The sector “Far” is outside the range, -63.2000,48.4000,-62.8000,48.7000."
    ]


def test_pruned_upload_is_not_found(console_client):
    response = console_client.get("/console/sectors/uploads/0123.kml?file_name=a.kml")

    assert response.status_code == 404


def test_new_name_is_published(console_client):
    create_sector()

    console_client.post("/console/sectors/north", data={"name": "Cuves nord"})

    assert list_published_names(console_client) == ["Cuves nord"]
    assert list_audit_messages() == ["Renamed the sector “North Bowls” to “Cuves nord”"]


def test_duplicate_name_is_refused_and_kept_in_the_form(console_client):
    create_sector()
    create_sector(id="south", name="Sud")

    response = console_client.post("/console/sectors/north", data={"name": "Sud"})

    assert list_errors(response) == ["Two sectors have the name “Sud”."]
    assert get_field_value(response, "name") == "Sud"


def test_deleted_sector_leaves_the_api(console_client):
    create_sector(has_map=True)

    console_client.post("/console/sectors/north/delete")

    assert list_published_names(console_client) == []
    assert list_audit_messages() == ["Deleted the sector “North Bowls”"]


def test_query_count_does_not_grow_with_the_sectors(console_client):
    create_sector(has_map=True)
    with record_queries() as initial_statements:
        console_client.get("/console/sectors/")
    for name in ("east", "south", "west"):
        create_route(create_sector(id=name, name=name, has_map=True).id, id=name)

    with record_queries() as statements:
        console_client.get("/console/sectors/")

    assert len(statements) == len(initial_statements)
