from io import BytesIO

from tests.ates.builders import EAST_BOUNDS, create_area, list_published_ratings
from tests.console.pages import get_field_value, list_audit_messages, list_errors, list_texts
from tests.geodata.builders import build_geojson
from tests.sectors.builders import build_rectangle_feature
from tests.support.queries import record_queries
from tests.terrain.builders import locate_offset

SQUARE_KILOMETRE = [*locate_offset(0, 0), *locate_offset(1000, 1000)]
SOUTH_QUARTER = [*locate_offset(0, 0), *locate_offset(1000, 250)]


def upload_features(client, *features, name="Mont Borée"):
    upload = (BytesIO(build_geojson(*features)), "Lyall.GeoJSON")
    return client.post("/console/ates/", data={"file": upload, "name": name})


def list_previewed_changes(client, *features):
    return list_texts(client.get(upload_features(client, *features).location), "#changes li")


def test_empty_list_explains_the_next_step(console_client):
    response = console_client.get("/console/ates/")

    assert list_texts(response, ".empty-state h2") == ["No rated terrain yet"]


def test_preview_measures_the_lowered_and_the_removed_ratings(console_client):
    create_area("Mont Borée", "complex", SQUARE_KILOMETRE)

    changes = list_previewed_changes(
        console_client, build_rectangle_feature(SOUTH_QUARTER, rating="simple")
    )

    assert changes == ["Complex → Simple 25 ha", "Complex → Not rated 75 ha"]


def test_preview_counts_an_overlap_as_its_most_exposed_class(console_client):
    changes = list_previewed_changes(
        console_client,
        build_rectangle_feature(SOUTH_QUARTER, rating="complex"),
        build_rectangle_feature(SQUARE_KILOMETRE, rating="simple"),
    )

    assert changes == ["Not rated → Complex 25 ha", "Not rated → Simple 75 ha"]


def test_preview_of_the_published_file_has_no_changes(console_client):
    create_area("Mont Borée", "simple")

    changes = list_previewed_changes(console_client, build_rectangle_feature(rating="simple"))

    assert changes == ["No rating changes."]


def test_preview_replaces_nothing(console_client):
    create_area("Mont Borée", "complex")

    list_previewed_changes(console_client, build_rectangle_feature(rating="simple"))

    assert list_published_ratings(console_client) == [("Mont Borée", "complex")]


def test_confirmed_upload_replaces_the_area(console_client):
    create_area("Mont Borée", "simple")
    response = upload_features(console_client, build_rectangle_feature(rating="complex"))

    console_client.post(response.location)

    assert list_published_ratings(console_client) == [("Mont Borée", "complex")]
    assert list_audit_messages() == ["Published the ATES zones of “Mont Borée”"]


def test_area_name_defaults_to_the_file_name(console_client):
    response = upload_features(console_client, build_rectangle_feature(rating="complex"), name="")

    console_client.post(response.location)

    assert list_published_ratings(console_client) == [("Lyall", "complex")]


def test_refused_file_keeps_the_typed_name(french_console_client):
    response = upload_features(french_console_client, build_rectangle_feature(rating="4"))

    assert list_errors(response)[0].startswith("Le polygone 1 a la classe ÉETA inconnue « 4 ».")
    assert get_field_value(response, "name") == "Mont Borée"


def test_deleted_area_leaves_the_api(console_client):
    create_area("Mont Borée")

    console_client.post("/console/ates/areas/mont-boree/delete")

    assert list_published_ratings(console_client) == []
    assert list_audit_messages() == ["Deleted the ATES zones of “Mont Borée”"]


def test_query_count_does_not_grow_with_the_areas(console_client):
    create_area("West")
    with record_queries() as initial_statements:
        console_client.get("/console/ates/")
    create_area("East", bounds=EAST_BOUNDS)

    with record_queries() as statements:
        console_client.get("/console/ates/")

    assert len(statements) == len(initial_statements)
