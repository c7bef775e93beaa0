"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask

from neve.api.setup import init_api
from neve.config import load_config
from neve.console.setup import init_console
from neve.extensions import db, migrate
from neve.jobs import init_celery
from neve.registry import API_BLUEPRINTS, BEAT_SCHEDULE, CONSOLE_BLUEPRINTS
from neve.storage import init_storage

PACKAGE_DIRECTORY = Path(__file__).parent


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    app = Flask("neve", static_folder=None)
    app.config.update(load_config(environment))
    db.init_app(app)
    migrate.init_app(app, db, directory=str(PACKAGE_DIRECTORY / "migrations"))
    init_storage(app)
    init_celery(app, BEAT_SCHEDULE)
    init_api(app, API_BLUEPRINTS)
    init_console(app, environment, CONSOLE_BLUEPRINTS)
    return app
