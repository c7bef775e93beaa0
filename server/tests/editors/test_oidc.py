import time
from urllib.parse import parse_qsl, urlsplit

import pytest
from joserfc import jwt
from joserfc.jwk import RSAKey

from neve.app import create_app
from tests.console.fixtures import create_console_client
from tests.console.pages import list_errors
from tests.editors.actions import is_signed_in
from tests.editors.builders import create_editor

SIGNING_KEY = RSAKey.generate_key(parameters={"kid": "1"})
FAILURE_MESSAGE = "Sign-in with your organization failed. Try again, or use your password."


@pytest.fixture
def provider(httpserver):
    httpserver.expect_request("/.well-known/openid-configuration").respond_with_json(
        {
            "issuer": httpserver.url_for("/"),
            "authorization_endpoint": httpserver.url_for("/authorize"),
            "token_endpoint": httpserver.url_for("/token"),
            "userinfo_endpoint": httpserver.url_for("/userinfo"),
            "jwks_uri": httpserver.url_for("/keys"),
        }
    )
    httpserver.expect_request("/keys").respond_with_json({"keys": [SIGNING_KEY.as_dict(False)]})
    return httpserver


@pytest.fixture
def client(environment, provider, editor):
    variables = {
        "OIDC_ISSUER": provider.url_for("/"),
        "OIDC_CLIENT_ID": "console",
        "OIDC_CLIENT_SECRET": "secret",
    }
    return create_console_client(create_app(environment | variables))


def sign_in_with_provider(client, provider, *, key=SIGNING_KEY, state=None, **claim_overrides):
    """Run the code flow. A claim whose value is None is left out of the ID token."""
    location = client.get("/console/oidc/start?next=/console/account/").location
    parameters = dict(parse_qsl(urlsplit(location).query))
    claims = {
        "iss": provider.url_for("/"),
        "aud": "console",
        "sub": "1",
        "iat": int(time.time()),
        "exp": int(time.time()) + 300,
        "nonce": parameters["nonce"],
        "email": "Editor@example.org",
        "email_verified": True,
    } | claim_overrides
    claims = {name: value for name, value in claims.items() if value is not None}
    id_token = jwt.encode({"alg": "RS256", "kid": "1"}, claims, key)
    provider.expect_request("/token").respond_with_json(
        {"access_token": "token", "token_type": "Bearer", "id_token": id_token}
    )
    query = {"code": "code", "state": state or parameters["state"]}
    return client.get("/console/oidc/callback", query_string=query, follow_redirects=True)


def test_invited_and_verified_address_reaches_the_requested_page(client, provider):
    response = sign_in_with_provider(client, provider)

    assert (response.status_code, response.request.path) == (200, "/console/account/")


def test_address_may_come_from_the_userinfo_endpoint(client, provider):
    claims = {"sub": "1", "email": "editor@example.org", "email_verified": True}
    provider.expect_request("/userinfo").respond_with_json(claims)

    sign_in_with_provider(client, provider, email=None, email_verified=None)

    assert is_signed_in(client)


@pytest.mark.parametrize("email_verified", [False, "false"])
def test_unverified_address_is_refused(client, provider, email_verified):
    response = sign_in_with_provider(client, provider, email_verified=email_verified)

    assert list_errors(response) == ["Your organization has not verified your email address."]
    assert not is_signed_in(client)


@pytest.mark.parametrize(
    "email", ["other@example.org", "former@example.org", "s\N{KELVIN SIGN}i@example.org"]
)
def test_address_without_access_is_refused(client, provider, email):
    create_editor(email="former@example.org", is_active=False)
    create_editor(email="ski@example.org")

    response = sign_in_with_provider(client, provider, email=email)

    assert list_errors(response) == [f"{email} has no access. Ask an administrator to invite you."]
    assert not is_signed_in(client)


@pytest.mark.parametrize(
    "overrides",
    [
        {"state": "other"},
        {"nonce": "other"},
        {"aud": "other"},
        {"iss": "https://example.org"},
        {"exp": 1},
        {"key": RSAKey.generate_key()},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_invalid_response_is_refused(client, provider, overrides):
    response = sign_in_with_provider(client, provider, **overrides)

    assert list_errors(response) == [FAILURE_MESSAGE]
    assert not is_signed_in(client)


def test_failing_provider_returns_to_the_password_form(client, provider):
    provider.clear()

    response = client.get("/console/oidc/start", follow_redirects=True)

    assert list_errors(response) == [FAILURE_MESSAGE]


def test_sign_in_page_offers_no_provider_by_default(anonymous_client):
    assert "/console/oidc" not in anonymous_client.get("/console/sign-in").text
