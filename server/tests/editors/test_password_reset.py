from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.console.mail_server import get_link
from tests.console.pages import list_errors, list_texts
from tests.editors.actions import NEW_PASSWORD, choose_password, is_signed_in, sign_in
from tests.editors.builders import create_editor


def request_reset(client, email="editor@example.org", **request_options):
    return client.post(
        "/console/password/reset", data={"email": email}, follow_redirects=True, **request_options
    )


@pytest.fixture
def reset_link(anonymous_client, editor, inbox):
    request_reset(anonymous_client)
    return get_link(inbox.messages[0])


def test_link_sets_the_password(anonymous_client, reset_link):
    choose_password(anonymous_client, reset_link)

    assert sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 302


def test_link_works_once(anonymous_client, reset_link):
    choose_password(anonymous_client, reset_link)

    assert choose_password(anonymous_client, reset_link).status_code == 410


def test_opening_the_link_does_not_consume_it(anonymous_client, reset_link):
    assert [anonymous_client.get(reset_link).status_code for _ in range(2)] == [200, 200]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (61, 410)])
def test_link_expires_after_one_hour(anonymous_client, reset_link, age_minutes, expected_status):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=age_minutes)):
        assert anonymous_client.get(reset_link).status_code == expected_status


def test_newer_link_replaces_the_older_one(anonymous_client, reset_link):
    request_reset(anonymous_client)

    assert anonymous_client.get(reset_link).status_code == 410


def test_unsent_link_does_not_replace_the_older_one(anonymous_client, reset_link, inbox):
    inbox.reply = "451 Try again later"

    request_reset(anonymous_client)

    assert anonymous_client.get(reset_link).status_code == 200


def test_reset_ends_other_login_sessions(anonymous_client, console_client, reset_link):
    choose_password(anonymous_client, reset_link)

    assert not is_signed_in(console_client)


def test_short_password_is_refused_and_keeps_the_link(anonymous_client, reset_link):
    response = choose_password(anonymous_client, reset_link, "too-short")

    assert list_errors(response) == ["The password must have 12 to 200 characters."]
    assert anonymous_client.get(reset_link).status_code == 200


@pytest.mark.parametrize("account", [{"email": "other@example.org"}, {"is_active": False}])
def test_address_without_access_gets_the_same_answer_and_no_mail(anonymous_client, inbox, account):
    create_editor(**account)

    response = request_reset(anonymous_client)

    assert list_texts(response, ".notice") == [
        "If editor@example.org has an account, a link is on its way."
    ]
    assert inbox.messages == []


def test_link_uses_the_public_url(app, anonymous_client, editor, inbox, monkeypatch):
    monkeypatch.setitem(app.config, "PUBLIC_URL", "https://guide.example.org")

    request_reset(anonymous_client)

    assert get_link(inbox.messages[0]).startswith("https://guide.example.org/console/password/new?")


def test_fourth_request_sends_no_mail(anonymous_client, editor, inbox):
    statuses = [request_reset(anonymous_client).status_code for _ in range(4)]

    assert (statuses, len(inbox.messages)) == ([200, 200, 200, 429], 3)
