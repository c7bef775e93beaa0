"""The base class of the console's forms."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from flask import render_template
from flask_wtf import FlaskForm
from wtforms import Field

from neve.console.fields import VersionField
from neve.console.i18n import translate_error
from neve.errors import InputError
from neve.extensions import db


class ConsoleForm(FlaskForm):
    class Meta:
        # security.check_request validates the token of every request.
        csrf = False

    def add_error(self, message: str, field: Field | None = None) -> None:
        if field is None:
            self.form_errors.append(message)
        else:
            field.errors = [*field.errors, message]

    @contextmanager
    def catch_input_error(self, field: Field | None = None) -> Iterator[None]:
        """Roll back on an InputError, and show it beside `field` or above the form."""
        try:
            yield
        except InputError as error:
            db.session.rollback()
            self.add_error(translate_error(error), field)


def render_form(template_name: str, form: ConsoleForm, **context: Any) -> tuple[str, int]:
    """Render a page with `form`, with status 409 or 422 if the form was rejected."""
    page = render_template(template_name, form=form, **context)
    if any(isinstance(field, VersionField) and field.errors for field in form):
        return page, 409
    return page, 422 if form.errors else 200
