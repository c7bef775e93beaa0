import pytest

from neve.config import ConfigurationError
from neve.console.config import load_console_config


@pytest.mark.parametrize(
    ("public_url", "is_secure"),
    [("", True), ("https://example.org/", True), ("http://127.0.0.1:8000", False)],
)
def test_cookie_is_secure_unless_the_public_url_is_http(public_url, is_secure):
    assert load_console_config({"PUBLIC_URL": public_url})["SESSION_COOKIE_SECURE"] is is_secure


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"PUBLIC_URL": "example.org"}, "PUBLIC_URL must be an origin"),
        ({"MAIL_SERVER": "localhost"}, "MAIL_SERVER also requires: MAIL_SENDER, PUBLIC_URL."),
        ({"MAIL_SECURITY": "ssl"}, "MAIL_SECURITY must be starttls, tls or none, got 'ssl'."),
        ({"OIDC_ISSUER": "https://example.org"}, "OIDC_ISSUER also requires: OIDC_CLIENT_ID"),
        ({"PROXY_COUNT": "one"}, "PROXY_COUNT must be a non-negative integer, got 'one'."),
    ],
)
def test_invalid_variable_is_named(variables, expected_message):
    with pytest.raises(ConfigurationError, match=expected_message):
        load_console_config(variables)
