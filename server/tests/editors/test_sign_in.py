from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.console.pages import get_field_value, list_errors
from tests.editors.actions import PASSWORD, is_signed_in, sign_in
from tests.editors.builders import create_editor


@pytest.mark.parametrize("email", ["editor@example.org", " Editor@Example.ORG "])
def test_sign_in_accepts_the_password(anonymous_client, email):
    create_editor(PASSWORD)

    sign_in(anonymous_client, email)

    assert is_signed_in(anonymous_client)


def test_sign_in_accepts_either_encoding_of_an_accent(anonymous_client):
    create_editor("mot-de-passe-n\u00e9v\u00e9")

    sign_in(anonymous_client, password="mot-de-passe-ne\u0301ve\u0301")

    assert is_signed_in(anonymous_client)


@pytest.mark.parametrize(
    "account",
    [
        {"password": "another-test-password"},
        {"password": None},
        {"password": PASSWORD, "is_active": False},
        {"password": PASSWORD, "email": "other@example.org"},
    ],
)
def test_every_refusal_has_the_same_message(anonymous_client, account):
    create_editor(**account)

    response = sign_in(anonymous_client)

    assert list_errors(response) == ["The email or the password is incorrect."]
    assert not is_signed_in(anonymous_client)


def test_refused_form_keeps_the_email_but_not_the_password(anonymous_client):
    response = sign_in(anonymous_client)

    assert get_field_value(response, "email") == "editor@example.org"
    assert PASSWORD not in response.text


@pytest.mark.parametrize(
    ("next_path", "expected_location"),
    [
        ("/console/audit-log/?page=2", "/console/audit-log/?page=2"),
        ("https://example.org/console/", "/console/"),
        ("//example.org/console/", "/console/"),
    ],
)
def test_sign_in_redirects_only_into_the_console(anonymous_client, next_path, expected_location):
    create_editor(PASSWORD)

    response = sign_in(anonymous_client, query_string={"next": next_path})

    assert response.location == expected_location


def test_login_cookie_is_secure(anonymous_client):
    create_editor(PASSWORD)

    attributes = sign_in(anonymous_client).headers["Set-Cookie"].split("; ")

    assert {"Secure", "HttpOnly", "SameSite=Lax", "Path=/console"} <= set(attributes)


def test_login_expires_after_seven_days(console_client):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=7, minutes=1)):
        assert not is_signed_in(console_client)


def test_sign_out_ends_the_login(console_client):
    console_client.post("/console/sign-out")

    assert not is_signed_in(console_client)
