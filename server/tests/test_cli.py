import pytest
from botocore.exceptions import NoCredentialsError
from click.testing import CliRunner
from flask_migrate.cli import db as database_cli
from sqlalchemy import make_url

from neve.app import create_app
from neve.cli import CommandGroup
from neve.sectors.commands import cli as sectors_cli
from tests.support.databases import create_temporary_database


def invoke_failing_command(error):
    group = CommandGroup()

    @group.command("import")
    def raise_error():
        raise error

    return CliRunner().invoke(group, ["import"])


def invoke_on_database(environment, database_url, cli, arguments):
    app = create_app(environment | {"DATABASE_URL": database_url})
    with app.app_context():
        return app.test_cli_runner().invoke(cli, arguments)


def test_unmigrated_database_names_the_missing_step(environment):
    with create_temporary_database() as database_url:
        result = invoke_on_database(environment, database_url, sectors_cli, ["delete", "north"])

    assert result.stderr == (
        "Error: The database is not migrated. Run `flask --app neve.app db upgrade` first.\n"
    )


def test_migration_names_a_missing_database(environment):
    url = make_url(environment["DATABASE_URL"]).set(database="neve_test_absent")
    database_url = url.render_as_string(hide_password=False)

    result = invoke_on_database(environment, database_url, database_cli, ["upgrade"])

    assert 'database "neve_test_absent" does not exist' in result.stderr


def test_missing_file_is_named_by_its_absolute_path(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    result = CliRunner().invoke(sectors_cli, ["import", "sectors.kml"])

    assert f"'{tmp_path}/sectors.kml' does not exist" in result.stderr


@pytest.mark.parametrize(
    ("error", "expected_message"),
    [
        (
            PermissionError(13, "Permission denied", "/files"),
            "[Errno 13] Permission denied: '/files'",
        ),
        (NoCredentialsError(), "The storage at S3_BUCKET failed: Unable to locate credentials"),
    ],
)
def test_storage_failure_is_one_line(error, expected_message):
    assert invoke_failing_command(error).stderr == f"Error: {expected_message}\n"
