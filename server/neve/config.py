"""Reads the Flask configuration from environment variables."""

from collections.abc import Mapping
from typing import Any

import orjson
from flask.cli import NoAppException
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY")
AVALANCHE_CANADA_URL = "https://api.avalanche.ca"
DATABASE_TIMEOUT_S = 2
UNRESPONSIVE_HOST_TIMEOUT_MS = 5000
DEFAULT_RESPONSE_CACHE_TTL_S = 5


class ConfigurationError(NoAppException):
    """An environment variable is missing or invalid. The `flask` command prints no traceback."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}.")
    if not environment["REDIS_URL"].startswith(("redis://", "rediss://")):
        raise ConfigurationError("REDIS_URL must have the form redis://host:port.")
    cache_ttl_s = environment.get("RESPONSE_CACHE_TTL_S") or str(DEFAULT_RESPONSE_CACHE_TTL_S)
    if not cache_ttl_s.isdecimal():
        raise ConfigurationError(
            f"RESPONSE_CACHE_TTL_S must be whole seconds, got {cache_ttl_s!r}."
        )

    database_url = _parse_database_url(environment["DATABASE_URL"])
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Parameters hold password hashes, login tokens and the credentials of feeds.
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
            "pool_pre_ping": True,
            "pool_timeout": DATABASE_TIMEOUT_S,
            "connect_args": {
                "connect_timeout": DATABASE_TIMEOUT_S,
                "tcp_user_timeout": UNRESPONSIVE_HOST_TIMEOUT_MS,
            },
        },
        "REDIS_URL": environment["REDIS_URL"],
        # Deployments that share a Redis server must not consume each other's tasks or events.
        "REDIS_KEY_PREFIX": f"{database_url.database}:",
        "STORAGE_DIRECTORY": environment.get("STORAGE_DIRECTORY"),
        "S3_BUCKET": environment.get("S3_BUCKET"),
        "S3_ENDPOINT_URL": environment.get("S3_ENDPOINT_URL"),
        "AVALANCHE_CANADA_URL": environment.get("AVALANCHE_CANADA_URL") or AVALANCHE_CANADA_URL,
        "RESPONSE_CACHE_TTL_S": int(cache_ttl_s),
    }


def _parse_database_url(text: str) -> URL:
    message = "DATABASE_URL must have the form postgresql://user:password@host:port/database."
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        # The parser's message can quote the password.
        raise ConfigurationError(message) from None
    if url.get_backend_name() not in ("postgres", "postgresql"):
        raise ConfigurationError(message)
    return url.set(drivername="postgresql+psycopg")
