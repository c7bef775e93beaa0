import pytest

from neve.bulletins.drafts import list_open_drafts
from neve.bulletins.phrases import add_phrase
from tests.bulletins.builders import create_bulletin
from tests.bulletins.console import open_draft, prepare_draft, publish_draft, save_draft
from tests.console.pages import get_field_value, list_audit_messages, list_texts
from tests.support.forms import read_form_values
from tests.support.queries import record_queries

pytestmark = pytest.mark.usefixtures("current_bulletin")


def get_draft():
    [draft] = list_open_drafts()
    return draft


def test_saving_an_untouched_form_changes_nothing(console_client):
    response = save_draft(console_client, open_draft(console_client), {})

    assert (response.status_code, get_draft().version) == (200, 1)


def test_saved_text_is_there_after_a_reload(console_client):
    url = prepare_draft(console_client, {"headline_en": "New <b>slabs</b>"})

    assert get_field_value(console_client.get(url), "headline_en") == "New <b>slabs</b>"


def test_incomplete_problem_is_saved(console_client):
    prepare_draft(console_client, {"problems-1-type": "", "problems-1-description_en": "Notes"})

    assert get_draft().content["problems"][1] == {
        "type": None,
        "cells": [],
        "likelihood": None,
        "size": None,
        "description_fr": "",
        "description_en": "Notes",
    }


def test_save_on_an_old_version_gets_409_and_keeps_both_texts(console_client):
    url = prepare_draft(console_client, {"headline_en": "First"})

    response = save_draft(console_client, url, {"headline_en": "Second"}, client_id="tab-2")

    assert (response.status_code, get_field_value(response, "headline_en")) == (409, "Second")
    assert get_draft().content["headline_en"] == "First"


def test_save_after_publication_gets_409(console_client):
    url = prepare_draft(console_client)
    values = read_form_values(console_client.get(url), "#draft-form")
    publish_draft(console_client, url)

    late_edit = {"headline_en": "Late", "base_version": 2, "client_id": "b", "client_sequence": 1}
    assert console_client.post(url, data=values | late_edit).status_code == 409


@pytest.mark.parametrize(
    "changes",
    [
        {"days-0-alpine-rating": "6"},
        {"problems-0-size": "1.25"},
        {"problems-0-cells": "UP_alpine"},
        {"first_date": "9999-12-31"},
        {"first_date": ""},
        {"valid_until": "2027-03-14T02:30"},
        {"headline_en": "a" * 1001},
        {"client_sequence": 2**31},
        {"base_version": ""},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_invalid_value_is_not_saved(console_client, changes):
    response = save_draft(console_client, open_draft(console_client), changes)

    assert (response.status_code, get_draft().version) == (422, 1)


def test_save_notifies_the_other_editors(console_client, live_events):
    prepare_draft(console_client)

    assert live_events[-1] == {
        "topic": "bulletin-drafts",
        "name": "changed",
        "payload": {"draft_id": get_draft().id, "client_id": "tab-1"},
    }


def test_discarded_draft_is_audited(console_client):
    console_client.post(f"{open_draft(console_client)}/discard")

    assert list_open_drafts() == []
    assert list_audit_messages() == ["Discarded the draft for 2027-01-13"]


@pytest.mark.parametrize(
    ("changes", "expected_change"),
    [
        ({"days-0-alpine-rating": "4"}, "Alpine: 3 → 4"),
        ({"days-0-alpine-rating": "unrated"}, "Alpine: 3 → No rating"),
        ({"days-1-below-rating": "3"}, "Below treeline, Thursday: 1 → 3"),
        ({"problems-0-cells": ["NE_alpine", "E_alpine"]}, "Wind slab: NE treeline removed"),
        ({"problems-0-size": ["1.5", "2.0", "2.5"]}, "Wind slab: size 1 to 2 → 1.5 to 2.5"),
        ({"problems-0-likelihood": "likely"}, "Wind slab: possible to likely → likely"),
        ({"problems-0-type": "cornice"}, "Wind slab: problem removed"),
        ({"special_warning_en": "Stay out"}, "Special warning: text added"),
    ],
)
def test_form_lists_the_changes_since_the_last_bulletin(console_client, changes, expected_change):
    response = save_draft(console_client, open_draft(console_client), changes)

    assert expected_change in list_texts(response, ".changes li")


def test_preview_shows_each_language_with_its_fallback(console_client):
    url = prepare_draft(console_client, {"headline_en": ""})

    assert list_texts(console_client.get(f"{url}/preview"), "article h2") == [
        "Plaques à vent",
        "1. Plaque à vent",
        "Plaques à vent",
        "1. Wind slab",
    ]


def test_preview_gives_unrated_bands_no_danger_colour(console_client):
    url = prepare_draft(console_client, {"days-0-alpine-rating": "unrated"})

    response = console_client.get(f"{url}/preview")

    assert list_texts(response, "article[lang=en] tbody tr:first-child td") == [
        "No rating",
        "2 Moderate",
        "2 Moderate",
    ]


def test_french_form_uses_a_decimal_comma_for_sizes(french_console_client):
    response = french_console_client.get(open_draft(french_console_client))

    assert list_texts(response, "#draft-form #problems-0-size label")[:2] == ["1", "1,5"]


@pytest.mark.parametrize("page", ["list", "draft"])
def test_query_count_does_not_grow_with_the_season(console_client, page):
    url = {"draft": open_draft(console_client), "list": "/console/bulletins/"}[page]
    with record_queries() as initial_statements:
        console_client.get(url)
    for day in range(1, 10):
        create_bulletin(f"2027-01-0{day}")
        add_phrase(f"Conseil {day}", f"Advice {day}")

    with record_queries() as statements:
        console_client.get(url)

    assert len(statements) == len(initial_statements)
