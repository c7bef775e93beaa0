"""The forms that test and save a source."""

from typing import Any

from flask import request
from flask_babel import gettext, lazy_gettext
from wtforms import Field, ValidationError
from wtforms.validators import InputRequired

from neve.console.fields import NumberField, TextField
from neve.console.formatting import format_number
from neve.console.forms import ConsoleForm
from neve.console.i18n import translate_error
from neve.errors import InputError
from neve.extensions import db
from neve.feeds.http import validate_url
from neve.feeds.models import Source
from neve.feeds.polling import poll_source, preview_source, reset_source
from neve.mountain_range.service import require_range

# A valley station or a road camera can lie outside the range's bounds.
BOUNDS_MARGIN_DEG = 1


class SourceForm(ConsoleForm):
    """The submit button's `action` is `test`, `save_untested` or, by default, save."""

    url = TextField(lazy_gettext("Address (URL)"), [InputRequired()], max_length=2000)

    # The result of `preview_source`.
    preview: Any = None
    has_read_error = False

    def validate_url(self, field: Field) -> None:
        try:
            validate_url(field.data)
        except InputError as error:
            raise ValidationError(translate_error(error)) from error

    def process_submission(self, source: Source) -> bool:
        """Run the submitted action. Return True if `source` is saved; the caller commits."""
        if not self.validate_on_submit():
            return False
        action = request.form.get("action")
        with self.catch_input_error():
            if action != "test":
                self._save_source(source, should_poll=action != "save_untested")
                return True
            self._test_settings(type(source)())
        self.has_read_error = bool(self.form_errors)
        return False

    def _test_settings(self, transient_source: Source) -> None:
        self.populate_obj(transient_source)
        self.preview = preview_source(transient_source)
        # A webcam's preview is a stored file, which the page then requests.
        db.session.commit()

    def _save_source(self, source: Source, *, should_poll: bool) -> None:
        previous_settings = source.read_settings
        self.populate_obj(source)
        db.session.add(source)
        db.session.flush()
        if source.read_settings == previous_settings:
            return
        reset_source(source)
        if should_poll:
            poll_source(source)
            if source.error:
                raise source.error


class PointSourceForm(SourceForm):
    name = TextField(lazy_gettext("Name"), [InputRequired()], max_length=80)
    latitude = NumberField(lazy_gettext("Latitude"), [InputRequired()])
    longitude = NumberField(lazy_gettext("Longitude"), [InputRequired()])

    def validate_latitude(self, field: Field) -> None:
        _, south, _, north = require_range().bounds
        _validate_coordinate(field.data, south, north)

    def validate_longitude(self, field: Field) -> None:
        west, _, east, _ = require_range().bounds
        _validate_coordinate(field.data, west, east)


def _validate_coordinate(value: float | None, minimum: float, maximum: float) -> None:
    if value is None or minimum - BOUNDS_MARGIN_DEG <= value <= maximum + BOUNDS_MARGIN_DEG:
        return
    raise ValidationError(
        gettext(
            "This is far from the range, which extends from %(minimum)s to %(maximum)s.",
            minimum=format_number(minimum, digit_count=2),
            maximum=format_number(maximum, digit_count=2),
        )
    )
