"""Building blocks of the operator commands."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import click
from flask.cli import ScriptInfo
from sqlalchemy.exc import OperationalError

from neve.config import ConfigurationError
from neve.errors import InputError
from neve.extensions import db

INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

dry_run_option = click.option(
    "--dry-run", is_flag=True, help="Print what was read as JSON and change nothing."
)


class CommandGroup(click.Group):
    """Reports expected failures as one line on standard error, without a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except (InputError, ConfigurationError) as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            cause = str(error.orig).splitlines()[0]
            raise click.ClickException(f"PostgreSQL at DATABASE_URL failed: {cause}") from error


@contextmanager
def open_transaction() -> Iterator[None]:
    """Create the application, and commit only if the block succeeds."""
    app = click.get_current_context().ensure_object(ScriptInfo).load_app()
    with app.app_context():
        yield
        db.session.commit()


def print_json(value: object) -> None:
    click.echo(json.dumps(value, ensure_ascii=False, indent=2))
