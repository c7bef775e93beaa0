from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.console.mail_server import get_link
from tests.console.pages import get_field_value, list_audit_messages, list_errors, list_texts
from tests.editors.actions import choose_password, is_signed_in
from tests.editors.builders import create_editor


def invite_editor(client, **overrides):
    data = {"email": "new@example.org", "name": "New Editor", "mail_language": "en"} | overrides
    return client.post("/console/editors/", data=data)


def test_invited_editor_signs_in_from_the_mail(administrator_client, anonymous_client, inbox):
    invite_editor(administrator_client)

    choose_password(anonymous_client, get_link(inbox.messages[0]))

    assert is_signed_in(anonymous_client)


def test_invitation_is_in_the_language_of_its_recipient(administrator_client, inbox):
    invite_editor(administrator_client, mail_language="fr")

    [message] = inbox.messages
    assert message["Subject"] == "Névé · Votre invitation à la console de rédaction"
    assert message.get_content().startswith("Bonjour New Editor,")


def test_invitation_expires_after_seven_days(administrator_client, anonymous_client, inbox):
    invite_editor(administrator_client)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=7, minutes=1)):
        assert anonymous_client.get(get_link(inbox.messages[0])).status_code == 410


def test_invitation_is_audited(administrator_client, inbox):
    invite_editor(administrator_client)

    assert list_audit_messages() == ["Invited new@example.org"]


def test_link_is_shown_when_no_mail_server_is_set(administrator_client, anonymous_client):
    link = get_field_value(invite_editor(administrator_client), "link")

    assert list_texts(anonymous_client.get(link), "h1") == ["Choose your password"]


def test_refused_mail_is_reported(administrator_client, inbox):
    inbox.reply = "550 No such mailbox"

    assert list_errors(invite_editor(administrator_client)) == [
        "The email could not be sent. Give this link to New Editor yourself."
    ]


@pytest.mark.parametrize(
    ("email", "expected_error"),
    [
        ("ADMIN@example.org", "admin@example.org already has an account."),
        ("new@example", "new@example is not a valid email address."),
    ],
)
def test_unusable_address_is_refused(administrator_client, email, expected_error):
    assert list_errors(invite_editor(administrator_client, email=email)) == [expected_error]


def test_administrator_gets_no_link_to_an_account_in_use(administrator_client):
    editor = create_editor("first-test-password")

    assert administrator_client.post(f"/console/editors/{editor.id}/invitation").status_code == 409


def test_deactivation_ends_login_sessions(administrator_client, console_client, editor):
    administrator_client.post(f"/console/editors/{editor.id}/deactivate")

    assert not is_signed_in(console_client)


def test_reactivation_does_not_restore_login_sessions(administrator_client, console_client, editor):
    administrator_client.post(f"/console/editors/{editor.id}/deactivate")

    administrator_client.post(f"/console/editors/{editor.id}/role/editor")

    assert (editor.is_active, is_signed_in(console_client)) == (True, False)


def test_deactivation_cancels_an_invitation(administrator_client, anonymous_client, editor, inbox):
    administrator_client.post(f"/console/editors/{editor.id}/invitation")

    administrator_client.post(f"/console/editors/{editor.id}/deactivate")

    assert anonymous_client.get(get_link(inbox.messages[0])).status_code == 410


def test_promoted_editor_can_manage_editors(administrator_client, console_client, editor):
    administrator_client.post(f"/console/editors/{editor.id}/role/administrator")

    assert console_client.get("/console/editors/").status_code == 200


@pytest.mark.parametrize("action", ["deactivate", "role/editor"])
def test_only_administrator_keeps_access(administrator_client, administrator, action):
    response = administrator_client.post(f"/console/editors/{administrator.id}/{action}")

    assert list_texts(response, "main p") == ["Test Administrator is the only administrator."]


@pytest.mark.parametrize("path", ["", "1/invitation", "1/deactivate", "1/role/administrator"])
def test_editor_cannot_manage_editors(console_client, path):
    assert console_client.post(f"/console/editors/{path}").status_code == 403
