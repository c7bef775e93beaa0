import pytest

from tests.console.fixtures import create_console_client
from tests.console.pages import list_audit_messages, list_errors
from tests.editors.actions import PASSWORD, choose_password, is_signed_in
from tests.editors.builders import create_editor

PASSWORD_URL = "/console/account/password"


@pytest.fixture
def editor(app):
    return create_editor(PASSWORD)


def test_password_change_ends_only_the_other_login_sessions(app, console_client, editor):
    other_client = create_console_client(app, editor)

    choose_password(console_client, PASSWORD_URL, current_password=PASSWORD)

    assert (is_signed_in(console_client), is_signed_in(other_client)) == (True, False)


def test_password_change_requires_the_current_password(console_client):
    response = choose_password(console_client, PASSWORD_URL, current_password="wrong")

    assert list_errors(response) == ["This is not your current password."]


def test_password_change_requires_two_equal_passwords(console_client):
    response = choose_password(
        console_client, PASSWORD_URL, current_password=PASSWORD, repeated_password="different"
    )

    assert list_errors(response) == ["The two passwords differ."]


def test_editor_turns_alerts_off(console_client, editor):
    console_client.post("/console/account/", data={"name": "Test Editor", "mail_language": "en"})

    assert editor.receives_alerts is False


def test_name_change_is_audited(console_client):
    console_client.post("/console/account/", data={"name": "Forecaster", "mail_language": "en"})

    assert list_audit_messages() == ["Changed their name from Test Editor to Forecaster"]
