import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, func, select
from sqlalchemy.exc import OperationalError

from neve.app import create_app
from neve.bulletins.models import BulletinRevision
from neve.extensions import db
from tests.bulletins.builders import create_bulletin
from tests.bulletins.console import (
    get_served_bulletin,
    prepare_amendment,
    prepare_draft,
    publish_draft,
    save_draft,
)
from tests.console.fixtures import create_console_client
from tests.console.pages import get_field_value, list_audit_messages, list_errors
from tests.support.forms import read_form_values

pytestmark = pytest.mark.usefixtures("current_bulletin")


def count_revisions():
    return db.session.scalar(select(func.count(BulletinRevision.id)))


def schedule_bulletin(client):
    """Return the URLs of the draft and of its scheduled revision."""
    url = prepare_draft(client, {"headline_fr": "Demain", "headline_en": "Tomorrow"})
    return url, publish_draft(client, url, "scheduled").location


def test_published_bulletin_is_served_at_once(console_client):
    publish_draft(console_client, prepare_draft(console_client, {"days-0-alpine-rating": "4"}))

    bulletin = get_served_bulletin(console_client)
    assert bulletin["issued_at"] == "2027-01-12T22:00:00Z"
    assert [(day["date"], day["alpine"]) for day in bulletin["days"]] == [
        ("2027-01-13", 4),
        ("2027-01-14", 2),
        ("2027-01-15", 2),
    ]


def test_unrated_band_is_served_with_its_reason(console_client):
    changes = {"days-0-below-rating": "unrated", "days-0-below-reason": "early_season"}
    publish_draft(console_client, prepare_draft(console_client, changes))

    day = get_served_bulletin(console_client)["days"][0]
    assert (day["alpine"], day["below"], day["below_reason"]) == (3, None, "early_season")


@pytest.mark.parametrize(
    ("steps", "expected_size"),
    [(["1.5", "2.0", "2.5"], {"min": 1.5, "max": 2.5}), (["2.0"], {"min": 2, "max": 2})],
)
def test_size_is_served_with_its_exact_limits(console_client, steps, expected_size):
    publish_draft(console_client, prepare_draft(console_client, {"problems-0-size": steps}))

    assert get_served_bulletin(console_client)["problems"][0]["size"] == expected_size


def test_bulletin_scheduled_before_the_dst_change_lasts_23_hours(
    app, editor, mountain_range, set_local_time
):
    create_bulletin("2027-03-13")
    set_local_time("2027-03-13 17:00")
    client = create_console_client(app, editor)
    schedule_bulletin(client)
    set_local_time("2027-03-13 18:00")

    bulletin = get_served_bulletin(client)
    assert (bulletin["issued_at"], bulletin["valid_until"]) == (
        "2027-03-13T23:00:00Z",
        "2027-03-14T22:00:00Z",
    )


@pytest.mark.parametrize(
    ("local_time", "expected_headline"),
    [("2027-01-12 17:59:59", "Wind slabs"), ("2027-01-12 18:00", "Tomorrow")],
)
def test_scheduled_bulletin_needs_no_worker(
    console_client, set_local_time, local_time, expected_headline
):
    schedule_bulletin(console_client)
    set_local_time(local_time)

    assert get_served_bulletin(console_client)["headline_en"] == expected_headline


def test_amendment_adds_a_revision(console_client):
    publish_draft(console_client, prepare_amendment(console_client, {"days-0-alpine-rating": "4"}))

    bulletin = get_served_bulletin(console_client)
    assert (bulletin["id"], bulletin["revision"], bulletin["days"][0]["alpine"]) == (
        "2027-01-12",
        2,
        4,
    )
    assert list_audit_messages() == ["Amended the bulletin for 2027-01-12"]


def test_version_that_the_editor_did_not_review_is_not_published(console_client):
    url = prepare_draft(console_client)
    reviewed_values = read_form_values(console_client.get(f"{url}/publish/now"), "#publish-form")
    save_draft(console_client, url, {"days-0-alpine-rating": "1"}, 2, "tab-2")

    response = console_client.post(f"{url}/publish/now", data=reviewed_values)

    assert (response.status_code, count_revisions()) == (409, 1)


@pytest.mark.parametrize("prepare", [prepare_draft, prepare_amendment])
def test_simultaneous_submissions_publish_once(app, editor, console_client, prepare):
    url = prepare(console_client)
    clients = [create_console_client(app, editor) for _ in range(4)]

    def publish_in_thread(client):
        with app.app_context():
            return publish_draft(client, url).location

    with ThreadPoolExecutor() as executor:
        revision_urls = set(executor.map(publish_in_thread, clients))

    assert (len(revision_urls), count_revisions(), len(list_audit_messages())) == (1, 2, 1)


@pytest.mark.parametrize("failing_event", ["before_commit", "after_commit"])
def test_retry_after_a_database_failure_publishes_once(console_client, failing_event):
    def raise_connection_error(_session):
        raise OperationalError("COMMIT", None, ConnectionResetError("connection lost"))

    url = prepare_draft(console_client)
    event.listen(db.session, failing_event, raise_connection_error, once=True)

    statuses = [publish_draft(console_client, url).status_code for _ in range(2)]

    assert (statuses, count_revisions()) == ([503, 302], 2)
    assert list_audit_messages() == ["Published the bulletin for 2027-01-13"]


def test_publication_needs_no_redis(environment, editor, mountain_range):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        client = create_console_client(create_app(environment | {"REDIS_URL": redis_url}), editor)

        publish_draft(client, prepare_draft(client))

        assert get_served_bulletin(client)["days"][0]["date"] == "2027-01-13"


def test_next_bulletin_cannot_be_started_twice(console_client):
    schedule_bulletin(console_client)

    response = console_client.post("/console/bulletins/drafts/next", follow_redirects=True)

    assert list_errors(response) == [
        "The next bulletin is already scheduled. Return it to draft to edit it."
    ]


def test_unscheduled_bulletin_returns_to_its_draft(console_client):
    _, revision_url = schedule_bulletin(console_client)

    response = console_client.post(f"{revision_url}/unschedule", follow_redirects=True)

    assert (get_field_value(response, "headline_en"), count_revisions()) == ("Tomorrow", 1)


def test_bulletin_scheduled_without_a_draft_can_be_unscheduled(console_client):
    revision = create_bulletin("2027-01-13", headline_en="Imported")

    url = f"/console/bulletins/revisions/{revision.id}/unschedule"
    response = console_client.post(url, follow_redirects=True)

    assert (get_field_value(response, "headline_en"), count_revisions()) == ("Imported", 1)


def test_repeated_request_does_not_schedule_a_withdrawn_bulletin(console_client):
    draft_url, revision_url = schedule_bulletin(console_client)
    console_client.post(f"{revision_url}/unschedule")

    assert publish_draft(console_client, draft_url, "scheduled").status_code == 409


def test_served_bulletin_cannot_be_unscheduled(console_client, set_local_time):
    _, revision_url = schedule_bulletin(console_client)
    set_local_time("2027-01-12 18:00")

    response = console_client.post(f"{revision_url}/unschedule", follow_redirects=True)

    assert list_errors(response) == ["This bulletin is no longer scheduled."]


def test_ending_the_season_is_served_and_audited(console_client):
    console_client.post("/console/bulletins/season/end")

    assert console_client.get("/bulletin").json["season_ended"] is True
    assert list_audit_messages() == ["Ended the season"]


def test_season_cannot_end_before_a_scheduled_bulletin(console_client):
    schedule_bulletin(console_client)

    response = console_client.post("/console/bulletins/season/end", follow_redirects=True)

    assert list_errors(response) == [
        "A scheduled bulletin would reopen the season. Return it to draft first."
    ]


def test_reopening_undoes_the_end_of_the_season(console_client):
    console_client.post("/console/bulletins/season/end")
    console_client.post("/console/bulletins/season/reopen")

    assert console_client.get("/bulletin").json["season_ended"] is False
