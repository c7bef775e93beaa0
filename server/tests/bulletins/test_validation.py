import pytest

from neve.bulletins.service import amend_bulletin
from neve.extensions import db
from tests.bulletins.builders import build_revision_values, create_bulletin
from tests.bulletins.console import (
    get_served_bulletin,
    open_draft,
    prepare_amendment,
    prepare_draft,
    publish_draft,
)
from tests.console.pages import list_texts

pytestmark = pytest.mark.usefixtures("current_bulletin")

REPLACED_BULLETIN_ERROR = "Amendment: The bulletin that it amends has expired or has been replaced."


def list_errors(client, url, timing="now"):
    response = client.get(f"{url}/publish/{timing}", follow_redirects=True)
    return list_texts(response, "#draft-errors li")


def list_warnings(client, url, timing="now"):
    response = client.get(f"{url}/publish/{timing}")
    assert response.status_code == 200
    return list_texts(response, ".confirmations label")


def test_errors_name_each_missing_rating(console_client):
    assert list_errors(console_client, open_draft(console_client)) == [
        "Alpine, Fri Jan 15: Choose a rating.",
        "Treeline, Fri Jan 15: Choose a rating.",
        "Below treeline, Fri Jan 15: Choose a rating.",
    ]


def test_errors_are_translated(french_console_client):
    errors = list_errors(french_console_client, open_draft(french_console_client))

    assert errors[0] == "Alpin, ven. 15 janv. : Choisissez un indice."


def test_errors_name_what_a_problem_lacks(console_client):
    assert list_errors(console_client, prepare_draft(console_client, {"problems-1-type": ""})) == [
        "Problem 2: Choose a type.",
        "Problem 2: Select its aspects and elevations on the rose.",
        "Problem 2: Choose a likelihood.",
        "Problem 2: Choose a size.",
    ]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        (
            {"headline_fr": " ", "headline_en": ""},
            "Headline: Enter this text in at least one language.",
        ),
        ({"valid_until": ""}, "Valid until: Enter a time after the publication."),
        ({"valid_until": "2027-01-12T16:00"}, "Valid until: Enter a time after the publication."),
        ({"valid_until": "2027-01-16T00:01"}, "Valid until: Enter a time within the rated days."),
        ({"first_date": "2027-01-05"}, "Valid until: Enter a time within the rated days."),
        ({"first_date": "2027-01-14"}, "Valid until: Enter a time within the rated days."),
        (
            {"next_update_at": "2027-01-12T16:00"},
            "Next update: Enter a time after the publication.",
        ),
    ],
)
def test_error_blocks_the_publication(console_client, changes, expected_error):
    url = prepare_draft(console_client, changes)

    publish_draft(console_client, url)

    assert list_errors(console_client, url) == [expected_error]
    assert get_served_bulletin(console_client)["id"] == "2027-01-12"


def test_past_time_cannot_be_scheduled(console_client, set_local_time):
    url = prepare_draft(console_client)
    set_local_time("2027-01-12 18:01")

    assert list_errors(console_client, url, "scheduled") == [
        "Scheduled for: Enter a future time, or publish now."
    ]


def test_draft_cannot_be_published_ahead_of_a_scheduled_one_for_its_day(console_client):
    url = prepare_draft(console_client)
    create_bulletin("2027-01-13")

    assert list_errors(console_client, url) == [
        "First rated day: Another bulletin is scheduled for Tue Jan 12, 18:00. "
        "Return it to draft first."
    ]


def test_amendment_needs_a_reason(console_client):
    assert list_errors(console_client, open_draft(console_client, "amendment")) == [
        "Reason for the amendment: Enter this text in at least one language."
    ]


def test_amendment_of_a_replaced_revision_is_refused(console_client, current_bulletin):
    url = prepare_amendment(console_client)
    amend_bulletin(current_bulletin, build_revision_values())
    db.session.commit()

    assert list_errors(console_client, url) == [REPLACED_BULLETIN_ERROR]


def test_amendment_cannot_revive_an_expired_bulletin(console_client, set_local_time):
    url = prepare_amendment(
        console_client, {"valid_until": "2027-01-13T18:00", "next_update_at": ""}
    )
    set_local_time("2027-01-13 08:00")

    assert list_errors(console_client, url) == [REPLACED_BULLETIN_ERROR]


@pytest.mark.parametrize(
    ("changes", "expected_warnings"),
    [
        ({"headline_fr": "Nouveau", "headline_en": "New"}, []),
        ({"headline_fr": "Nouveau"}, ["Headline: Only the French text changed."]),
        ({"problems-0-description_en": "New"}, ["Wind slab: Only the English text changed."]),
        ({"special_warning_fr": "Danger"}, ["Special warning: The English text is empty."]),
    ],
)
def test_change_in_one_language_needs_a_confirmation(console_client, changes, expected_warnings):
    assert (
        list_warnings(console_client, prepare_draft(console_client, changes)) == expected_warnings
    )


@pytest.mark.parametrize(
    ("confirmed", "expected_headline"), [([], "Plaques à vent"), (["headline_en"], "Nouveau")]
)
def test_warning_blocks_the_publication_until_confirmed(
    console_client, confirmed, expected_headline
):
    url = prepare_draft(console_client, {"headline_fr": "Nouveau"})

    publish_draft(console_client, url, confirmed=confirmed)

    assert get_served_bulletin(console_client)["headline_fr"] == expected_headline


def test_skipping_a_day_needs_a_confirmation(console_client):
    url = prepare_draft(
        console_client, {"first_date": "2027-01-14", "valid_until": "2027-01-14T18:00"}
    )

    assert list_warnings(console_client, url) == [
        "First rated day: Skiers will see no rating before Thursday, January 14."
    ]


def test_gap_after_the_current_bulletin_needs_a_confirmation(console_client):
    url = prepare_draft(console_client, {"scheduled_at": "2027-01-12T21:00"})

    assert list_warnings(console_client, url, "scheduled") == [
        "Scheduled for: The current bulletin expires earlier, Tue Jan 12, 18:00."
    ]


def test_copy_that_predates_an_amendment_needs_a_confirmation(console_client):
    url = prepare_draft(console_client)
    publish_draft(console_client, prepare_amendment(console_client))

    assert list_warnings(console_client, url) == [
        "Current bulletin: This draft replaces the bulletin for Tuesday, January 12, "
        "published Tue Jan 12, 17:00. Check that it is at least as recent."
    ]
