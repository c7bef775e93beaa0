import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from neve.app import create_app
from neve.extensions import db
from tests.support.databases import create_temporary_database


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_downgrade_removes_every_table(environment):
    with create_temporary_database() as database_url:
        app = create_app(environment | {"DATABASE_URL": database_url})
        with app.app_context():
            flask_migrate.upgrade()
            flask_migrate.downgrade(revision="base")

            assert inspect(db.engine).get_table_names() == ["alembic_version"]
