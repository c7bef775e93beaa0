"""The application factory."""

import os
from collections.abc import Mapping
from importlib import import_module
from pathlib import Path
from types import ModuleType

from flask import Flask

from neve.api import health
from neve.api.setup import init_api
from neve.config import load_config
from neve.console.setup import init_console
from neve.extensions import db, migrate
from neve.jobs import init_celery
from neve.storage import init_storage

PACKAGE_DIRECTORY = Path(__file__).parent


def _import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `neve.<package>.<module_name>` from each package that has it."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/{module_name}.py"))
    return [import_module(f"neve.{path.parent.name}.{module_name}") for path in paths]


_import_domain_modules("models")
API_BLUEPRINTS = [health.blueprint, *(api.blueprint for api in _import_domain_modules("api"))]
CONSOLE_BLUEPRINTS = [views.blueprint for views in _import_domain_modules("views")]
BEAT_SCHEDULE = {
    name: entry
    for tasks in _import_domain_modules("tasks")
    for name, entry in getattr(tasks, "BEAT_SCHEDULE", {}).items()
}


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
