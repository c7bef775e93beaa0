"""Creates the real application with the development configuration."""

import os

from flask import Flask

from dev.server.console_settings import CONSOLE_ENVIRONMENT
from dev.server.environment import BASE_URL, DATA_DIRECTORY, DATABASE_URL, REDIS_URL
from neve.app import create_app


def create_dev_app() -> Flask:
    defaults = {
        "DATABASE_URL": DATABASE_URL,
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": "development-secret-key-for-loopback-only",
        "PUBLIC_URL": BASE_URL,
        "AVALANCHE_CANADA_URL": f"{BASE_URL}/dev/external",
        "STORAGE_DIRECTORY": str(DATA_DIRECTORY / "files"),
    }
    return create_app(defaults | CONSOLE_ENVIRONMENT | dict(os.environ))
