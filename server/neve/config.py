"""Reads the Flask configuration from environment variables."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import make_url

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY")
AVALANCHE_CANADA_URL = "https://api.avalanche.ca"
DATABASE_TIMEOUT_S = 2
DEFAULT_RESPONSE_CACHE_TTL_S = 5


class ConfigurationError(RuntimeError):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}.")
    if not environment["DATABASE_URL"].startswith(("postgres://", "postgresql://", "postgresql+")):
        raise ConfigurationError(
            "DATABASE_URL must have the form postgresql://user:password@host/database."
        )

    database_url = make_url(environment["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_timeout": DATABASE_TIMEOUT_S,
            "connect_args": {"connect_timeout": DATABASE_TIMEOUT_S},
        },
        "REDIS_URL": environment["REDIS_URL"],
        # Deployments that share a Redis server must not consume each other's tasks or events.
        "REDIS_KEY_PREFIX": f"{database_url.database}:",
        "STORAGE_DIRECTORY": environment.get("STORAGE_DIRECTORY"),
        "S3_BUCKET": environment.get("S3_BUCKET"),
        "S3_ENDPOINT_URL": environment.get("S3_ENDPOINT_URL"),
        "AVALANCHE_CANADA_URL": environment.get("AVALANCHE_CANADA_URL") or AVALANCHE_CANADA_URL,
        "RESPONSE_CACHE_TTL_S": float(
            environment.get("RESPONSE_CACHE_TTL_S", DEFAULT_RESPONSE_CACHE_TTL_S)
        ),
    }
