"""Building blocks of the operator commands."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import click
from botocore.exceptions import BotoCoreError, ClientError
from flask.cli import ScriptInfo
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import DBAPIError, OperationalError, ProgrammingError

from neve.config import ConfigurationError
from neve.errors import InputError
from neve.extensions import db


class AbsolutePath(click.Path):
    """Messages show where a relative path leads: `poetry -C` changes the working directory."""

    def convert(self, value: Any, param: click.Parameter | None, ctx: click.Context | None) -> Any:
        return super().convert(Path(value).absolute(), param, ctx)


INPUT_FILE = AbsolutePath(exists=True, dir_okay=False)
INPUT_DIRECTORY = AbsolutePath(exists=True, file_okay=False)
OUTPUT_DIRECTORY = AbsolutePath(file_okay=False, writable=True)

dry_run_option = click.option(
    "--dry-run", is_flag=True, help="Print what was read as JSON and change nothing."
)


class CommandGroup(click.Group):
    def invoke(self, ctx: click.Context) -> Any:
        with report_failures():
            return super().invoke(ctx)


@contextmanager
def report_failures() -> Iterator[None]:
    """Report an expected failure as one line on standard error, without a traceback."""
    try:
        yield
    except BrokenPipeError:
        # Click exits quietly when the reader of standard output closes it.
        raise
    except (InputError, ConfigurationError, OSError) as error:
        raise click.ClickException(str(error)) from error
    except (OperationalError, ProgrammingError) as error:
        raise click.ClickException(_describe_database_error(error)) from error
    except (BotoCoreError, ClientError) as error:
        raise click.ClickException(f"The storage at S3_BUCKET failed: {error}") from error


def _describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable | UndefinedColumn):
        return "The database is not migrated. Run `flask --app neve.app db upgrade` first."
    return f"PostgreSQL at DATABASE_URL failed: {str(error.orig).splitlines()[0]}"


@contextmanager
def open_transaction() -> Iterator[None]:
    """Create the application, and commit only if the block succeeds."""
    app = click.get_current_context().ensure_object(ScriptInfo).load_app()
    with app.app_context():
        yield
        db.session.commit()


def print_json(value: object) -> None:
    click.echo(json.dumps(value, ensure_ascii=False, indent=2))
