import pytest

from neve.extensions import db
from neve.routes.models import Route
from tests.console.pages import (
    get_field_value,
    list_audit_messages,
    list_errors,
    list_texts,
    parse_page,
)
from tests.photos.builders import create_photo
from tests.routes.builders import DESCENT, create_route, update_route
from tests.sectors.builders import create_sector
from tests.support.queries import record_queries

FORM_URL = "/console/routes/north-bowl/edit"


@pytest.fixture
def route(sector):
    return create_route(sector.id)


@pytest.fixture
def draft(sector):
    return create_route(sector.id, is_published=False, ates=None, difficulty=None)


def read_form(response):
    """Return the values that a browser would submit, as lists by field name."""
    values = {}
    for element in parse_page(response).select("#form [name]:not([form])"):
        if element.get("type") in ("radio", "checkbox") and not element.has_attr("checked"):
            continue
        source = element.select_one("[selected]") or element
        values.setdefault(element["name"], []).append(source.get("value", source.text))
    return values


def save_draft(client, **changes):
    return client.post(FORM_URL, data=read_form(client.get(FORM_URL)) | changes)


def publish_route(client, **changes):
    return save_draft(client, publish="", **changes)


def fetch_routes(client):
    return client.get("/routes").json["routes"]


def test_shows_the_computed_figures(console_client, route):
    figures = list_texts(console_client.get(FORM_URL), ".facts dd")

    assert figures[:3] == ["0.15 km", "0 m", "103 m"]


def test_published_draft_reaches_the_api(console_client, draft):
    publish_route(console_client, ates="simple", difficulty="2")

    [route] = fetch_routes(console_client)
    assert (route["ates"], route["difficulty"]) == ("simple", 2)


def test_saved_draft_stays_out_of_the_api(console_client, draft):
    save_draft(console_client, ates="simple", difficulty="2")

    assert (draft.ates, fetch_routes(console_client)) == ("simple", [])


def test_saving_a_draft_invents_no_rating(console_client, draft):
    save_draft(console_client, name_en="Gully")

    assert (draft.name_en, draft.ates, draft.difficulty) == ("Gully", None, None)


@pytest.mark.parametrize("field_name", ["ates", "difficulty", "sector_id"])
def test_publishing_marks_a_missing_value(console_client, draft, field_name):
    response = publish_route(console_client, sector_id="")

    messages = list_texts(response, f"#{field_name}-messages")
    assert (messages, draft.is_published) == (["A published route needs this value."], False)


def test_rejects_a_sector_that_does_not_contain_the_line(console_client, route):
    create_sector(id="valley", bbox=[-62.95, 48.5, -62.9, 48.52])

    response = publish_route(console_client, sector_id="valley")

    assert (response.status_code, route.sector_id) == (422, "summit")


def test_warns_of_a_line_that_leaves_its_sector(console_client, mountain_range):
    create_route(create_sector(bbox=[-63.01, 48.54, -62.999, 48.56]).id)

    assert "Part of the line is outside its sector" in console_client.get(FORM_URL).text


def test_rejected_form_keeps_text_cells_photos_and_captions(console_client, draft):
    photo = create_photo()
    changes = {
        "name_en": ["<b>Gully</b>"],
        "overhead_cells": ["N_alpine"],
        "photo_ids": [photo.id],
    }
    caption_name = f"photo-{photo.id}-caption_fr"

    response = publish_route(console_client, **changes, **{caption_name: "La corniche"})

    assert changes.items() <= read_form(response).items()
    assert get_field_value(response, caption_name) == "La corniche"


def test_unchanged_form_sends_nothing_to_phones(console_client, route):
    cursor = console_client.get("/routes").json["cursor"]

    publish_route(console_client)

    assert (console_client.get("/routes").json["cursor"], route.edited_cells) == (cursor, None)


def test_saves_own_and_overhead_cells(console_client, route):
    publish_route(console_client, cells=["E_below"], overhead_cells=["E_alpine", "N_alpine"])

    assert (route.cells, route.overhead_cells) == (["E_below"], ["N_alpine", "E_alpine"])


def test_clears_the_overhead_cells(console_client, route):
    update_route(route, overhead_cells=["N_alpine"])

    publish_route(console_client, overhead_cells=[])

    assert route.overhead_cells == []


def test_rejects_a_route_without_cells(console_client, route):
    response = publish_route(console_client, cells=[])

    assert list_errors(response) == ["Select at least one aspect and elevation."]


def test_descent_turned_into_an_ascent_is_reversed(console_client, range_map, route):
    publish_route(console_client, kind="ascent")

    assert (route.geometry["coordinates"], route.elevation_gain_m) == (DESCENT[::-1], 103)


def test_saves_the_order_of_photos(console_client, sector):
    top, bottom = create_photo("red"), create_photo("blue")
    create_route(sector.id, photos=[top, bottom])

    publish_route(console_client, photo_ids=[bottom.id, top.id])

    assert fetch_routes(console_client)[0]["photo_ids"] == [bottom.id, top.id]


def test_saves_a_caption(console_client, sector):
    photo = create_photo(caption_fr="Le sommet")
    create_route(sector.id, photos=[photo])

    publish_route(console_client, **{f"photo-{photo.id}-caption_en": "The summit"})

    assert (photo.caption_fr, photo.caption_en) == ("Le sommet", "The summit")


def test_rejects_a_caption_above_the_limit(console_client, sector):
    photo = create_photo()
    create_route(sector.id, photos=[photo])

    response = publish_route(console_client, **{f"photo-{photo.id}-caption_en": "a" * 501})

    assert list_errors(response) == ["This text has 501 characters; the limit is 500."]


def test_added_photo_enters_the_manifest(console_client):
    create_route(create_sector(id="summit", has_map=True).id)
    photo = create_photo()

    publish_route(console_client, photo_ids=[photo.id])

    files = console_client.get("/sectors/summit/manifest").json["files"]
    assert {photo.key, photo.thumbnail_key} <= {file["key"] for file in files}


def test_outdated_form_is_refused_and_keeps_its_text(console_client, route):
    values = read_form(console_client.get(FORM_URL))
    update_route(route, difficulty=4)

    response = console_client.post(FORM_URL, data=values | {"name_en": "Gully"})

    assert (response.status_code, route.difficulty) == (409, 4)
    assert get_field_value(response, "name_en") == "Gully"


def test_outdated_form_does_not_republish_a_withdrawn_route(console_client, route):
    values = read_form(console_client.get(FORM_URL))
    update_route(route, is_published=False)

    console_client.post(FORM_URL, data=values | {"publish": ""})

    assert not route.is_published


def test_saving_again_after_a_conflict_keeps_the_cells_of_both_versions(console_client, route):
    values = read_form(console_client.get(FORM_URL))
    update_route(route, overhead_cells=["N_alpine"])
    conflict_response = console_client.post(FORM_URL, data=values | {"overhead_cells": "E_alpine"})

    console_client.post(FORM_URL, data=read_form(conflict_response))

    assert route.overhead_cells == ["N_alpine", "E_alpine"]


def test_unpublished_route_is_reported_as_deleted(console_client, route):
    cursor = console_client.get("/routes").json["cursor"]

    console_client.post("/console/routes/north-bowl/unpublish")

    delta = console_client.get("/routes", query_string={"updated_since": cursor}).json
    assert delta["deleted_ids"] == ["north-bowl"]


def test_deletes_a_draft(console_client, draft):
    console_client.post("/console/routes/north-bowl/delete")

    assert db.session.get(Route, "north-bowl") is None


def test_refuses_to_delete_a_published_route(console_client, route):
    response = console_client.post("/console/routes/north-bowl/delete")

    assert (response.status_code, len(fetch_routes(console_client))) == (422, 1)


def test_audit_log_names_each_action(console_client, draft):
    save_draft(console_client, ates="simple", difficulty="2")
    publish_route(console_client)
    console_client.post("/console/routes/north-bowl/unpublish")
    console_client.post("/console/routes/north-bowl/delete")

    assert list_audit_messages() == [
        "Edited the route “North Bowl”",
        "Published the route “North Bowl”",
        "Unpublished the route “North Bowl”",
        "Deleted the route “North Bowl”",
    ]


def test_query_count_does_not_grow_with_photos(console_client, route):
    photo_ids = [create_photo(color).id for color in ("red", "green", "blue")]
    query_counts = []
    for photo_count in (1, 3):
        publish_route(console_client, photo_ids=photo_ids[:photo_count])
        with record_queries() as statements:
            console_client.get(FORM_URL)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
