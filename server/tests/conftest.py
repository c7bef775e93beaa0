import os

import flask_migrate
import pytest
from hypothesis import settings

from neve.app import create_app
from neve.extensions import db
from tests.mountain_range.builders import create_range
from tests.support.databases import create_temporary_database

pytest_plugins = ["tests.console.fixtures", "tests.feeds.fixtures", "tests.maps.fixtures"]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
            "SECRET_KEY": "test-secret-key-with-at-least-32-characters",
            "PUBLIC_URL": "https://localhost",
            "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("storage")),
            "RESPONSE_CACHE_TTL_S": "0",
        }


@pytest.fixture(scope="session")
def migrated_app(environment):
    app = create_app(environment)
    app.testing = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application with an active context and empty tables."""
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def cli_runner(app):
    return app.test_cli_runner()


@pytest.fixture
def mountain_range(app):
    return create_range()
