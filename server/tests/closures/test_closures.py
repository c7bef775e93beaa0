from datetime import UTC, datetime

import pytest

from tests.console.pages import get_field_value, list_audit_messages, list_errors, list_texts
from tests.routes.builders import create_route
from tests.sectors.builders import create_sector
from tests.support.forms import read_form_values, submit_form
from tests.support.queries import record_queries

# January 12 at 23:30 in the range.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 13, 4, 30, tzinfo=UTC), tick=False)

URL = "/console/closures/"


@pytest.fixture(autouse=True)
def route(app):
    return create_route(create_sector().id)


def publish_closure(client, **changes):
    defaults = {"target": "sector:north", "kind": "wildlife", "title_en": "Caribou"}
    return submit_form(client, f"{URL}new", **defaults | changes)


def list_served_closures(client):
    return client.get("/closures").json["closures"]


def test_api_serves_no_closure_without_a_range(client):
    assert list_served_closures(client) == []


def test_api_serves_a_published_closure(console_client):
    publish_closure(console_client, id="caribou", text_fr="Aire d’hivernage")

    assert list_served_closures(console_client) == [
        {
            "id": "caribou",
            "kind": "wildlife",
            "title_fr": "",
            "title_en": "Caribou",
            "text_fr": "Aire d’hivernage",
            "text_en": "",
            "starts_on": "2027-01-12",
            "ends_on": None,
            "sector_id": "north",
            "route_id": None,
        }
    ]


@pytest.mark.parametrize(
    ("starts_on", "ends_on", "expected_count"),
    [("2027-01-01", "2027-01-11", 0), ("2027-01-01", "2027-01-12", 1), ("2027-02-01", "", 1)],
)
def test_closure_is_served_through_its_last_local_day(
    console_client, starts_on, ends_on, expected_count
):
    publish_closure(console_client, starts_on=starts_on, ends_on=ends_on)

    assert len(list_served_closures(console_client)) == expected_count


def test_edit_moves_a_closure_from_a_sector_to_a_route(console_client):
    publish_closure(console_client, id="caribou")

    submit_form(console_client, f"{URL}caribou/edit", target="route:north-bowl")

    [closure] = list_served_closures(console_client)
    assert (closure["sector_id"], closure["route_id"]) == (None, "north-bowl")


def test_edit_can_clear_the_last_day(console_client):
    publish_closure(console_client, id="caribou", ends_on="2027-02-01")

    submit_form(console_client, f"{URL}caribou/edit", ends_on="")

    assert list_served_closures(console_client)[0]["ends_on"] is None


def test_outdated_form_does_not_undo_an_extension(console_client):
    publish_closure(console_client, id="caribou", ends_on="2027-02-01")
    outdated_values = read_form_values(console_client.get(f"{URL}caribou/edit"))
    submit_form(console_client, f"{URL}caribou/edit", ends_on="2027-03-01")

    response = console_client.post(f"{URL}caribou/edit", data=outdated_values)

    assert response.status_code == 409
    assert list_served_closures(console_client)[0]["ends_on"] == "2027-03-01"


@pytest.mark.parametrize("submission_count", [1, 2])
def test_reused_form_adds_a_closure_and_keeps_the_first(console_client, submission_count):
    publish_closure(console_client, id="caribou")

    for _ in range(submission_count):
        publish_closure(console_client, id="caribou", target="route:north-bowl", title_en="Bowl")

    titles = [closure["title_en"] for closure in list_served_closures(console_client)]
    assert sorted(titles) == ["Bowl", "Caribou"]


def test_repeated_submission_publishes_once(console_client):
    publish_closure(console_client, id="caribou")
    publish_closure(console_client, id="caribou")

    assert len(list_served_closures(console_client)) == 1
    assert list_audit_messages() == ["Published the closure “Caribou”"]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"ends_on": "2027-01-11"}, "The last day cannot be before the first."),
        ({"target": "route:deleted"}, "Not a valid choice."),
        ({"title_en": ""}, "Enter this text in at least one language."),
    ],
)
def test_rejected_form_keeps_the_text(console_client, changes, expected_error):
    response = publish_closure(console_client, text_en="Keep out", **changes)

    assert list_errors(response) == [expected_error]
    assert get_field_value(response, "text_en") == "Keep out"


def test_deleted_closure_is_no_longer_served(console_client):
    publish_closure(console_client, id="caribou")

    console_client.post(f"{URL}caribou/delete")

    assert list_served_closures(console_client) == []


def test_list_names_the_route_and_the_dates(french_console_client):
    publish_closure(french_console_client, target="route:north-bowl", starts_on="2027-02-02")

    assert list_texts(french_console_client.get(URL), "#closures li") == [
        "Caribou Cuve nord · Faune À partir du 2 févr. 2027, jusqu’à nouvel ordre À venir"
    ]


@pytest.mark.parametrize("url", [URL, f"{URL}new", "/closures"])
def test_query_count_does_not_grow_with_closures_or_routes(console_client, url):
    publish_closure(console_client)
    with record_queries() as initial_statements:
        console_client.get(url)
    for index in range(3):
        create_route("north", id=f"route-{index}")
        publish_closure(console_client, target=f"route:route-{index}")

    with record_queries() as statements:
        console_client.get(url)

    assert len(statements) == len(initial_statements)
