"""Reads the console's configuration from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit

from neve.config import ConfigurationError

URL_PREFIX = "/console"
LOGIN_LIFETIME = timedelta(days=7)
DEFAULT_MAIL_PORTS = {"starttls": 587, "tls": 465, "none": 25}
OIDC_VARIABLES = ("OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET")


def load_console_config(environment: Mapping[str, str]) -> dict[str, Any]:
    public_url = _read_public_url(environment)
    _require_with(environment, "OIDC_ISSUER", (*OIDC_VARIABLES, "PUBLIC_URL"))
    return {
        "PUBLIC_URL": public_url,
        "PROXY_COUNT": _read_integer(environment, "PROXY_COUNT", default=0),
        "SESSION_COOKIE_NAME": "neve_console",
        "SESSION_COOKIE_PATH": URL_PREFIX,
        "SESSION_COOKIE_SAMESITE": "Lax",
        "SESSION_COOKIE_SECURE": not public_url.startswith("http://"),
        # A response that is in flight during sign-out must not restore the cookie.
        "SESSION_REFRESH_EACH_REQUEST": False,
        "PERMANENT_SESSION_LIFETIME": LOGIN_LIFETIME,
        "WTF_CSRF_TIME_LIMIT": None,
        **{name: environment.get(name) for name in OIDC_VARIABLES},
        **_read_mail_config(environment),
    }


def _read_public_url(environment: Mapping[str, str]) -> str:
    public_url = environment.get("PUBLIC_URL", "").rstrip("/")
    parts = urlsplit(public_url)
    if public_url and (parts.scheme not in ("http", "https") or not parts.netloc or parts.path):
        raise ConfigurationError(
            f"PUBLIC_URL must be an origin such as https://example.org, got {public_url!r}."
        )
    return public_url


def _read_mail_config(environment: Mapping[str, str]) -> dict[str, Any]:
    _require_with(environment, "MAIL_SERVER", ("MAIL_SENDER", "PUBLIC_URL"))
    _require_with(environment, "MAIL_USERNAME", ("MAIL_PASSWORD",))
    security = environment.get("MAIL_SECURITY") or "starttls"
    if security not in DEFAULT_MAIL_PORTS:
        raise ConfigurationError(f"MAIL_SECURITY must be starttls, tls or none, got {security!r}.")
    return {
        "MAIL_SERVER": environment.get("MAIL_SERVER"),
        "MAIL_PORT": _read_integer(environment, "MAIL_PORT", default=DEFAULT_MAIL_PORTS[security]),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_SENDER"),
    }


def _read_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    text = environment.get(name) or str(default)
    if not text.isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer, got {text!r}.")
    return int(text)


def _require_with(environment: Mapping[str, str], name: str, required: tuple[str, ...]) -> None:
    missing_names = [other for other in required if not environment.get(other)]
    if environment.get(name) and missing_names:
        raise ConfigurationError(f"{name} also requires: {', '.join(missing_names)}.")
