"""The settings form. RangeSettingsSchema holds the rules; this module words them for editors."""

from collections.abc import Iterator
from typing import Any

from flask_babel import gettext, lazy_gettext
from marshmallow import ValidationError
from wtforms import BooleanField, Field, FieldList, FormField
from wtforms.validators import InputRequired, NumberRange
from wtforms.widgets import TelInput, URLInput

from neve.console.fields import NumberField, TextField, UploadField, VersionField, WholeNumberField
from neve.console.forms import ConsoleForm
from neve.database import JsonObject
from neve.geodata.limits import MAX_FILE_SIZE_MB
from neve.mountain_range.forecast_area import read_forecast_area
from neve.mountain_range.schemas import RangeSettingsSchema

BOUND_NAMES = ("west", "south", "east", "north")
ELEVATION_VALIDATORS = [InputRequired(), NumberRange(0, 9000)]
EITHER_LANGUAGE_MESSAGE = lazy_gettext("Enter this text in at least one language.")
MESSAGES_BY_SETTING = {
    "time_zone": lazy_gettext("Choose a time zone from the list, such as America/Toronto."),
    "bounds": lazy_gettext(
        "West must be less than east (−180 to 180), and south less than north (−85 to 85)."
    ),
    "alpine_elevation_m": lazy_gettext("The alpine must start above the treeline."),
    "forecast_area": lazy_gettext("The bulletin’s area is outside the limits of the range."),
    "name_fr": EITHER_LANGUAGE_MESSAGE,
    "text_fr": EITHER_LANGUAGE_MESSAGE,
    "phone": lazy_gettext("Enter a number that a phone can dial, such as 418 555-0142."),
    "url": lazy_gettext("Enter a web address that starts with https://."),
}


class BoundsForm(ConsoleForm):
    west = NumberField(lazy_gettext("West"), [InputRequired()])
    east = NumberField(lazy_gettext("East"), [InputRequired()])
    south = NumberField(lazy_gettext("South"), [InputRequired()])
    north = NumberField(lazy_gettext("North"), [InputRequired()])


class ContactForm(ConsoleForm):
    name_fr = TextField(lazy_gettext("Name"), max_length=100)
    name_en = TextField(max_length=100)
    phone = TextField(lazy_gettext("Telephone"), max_length=30, widget=TelInput())


class AttributionForm(ConsoleForm):
    text_fr = TextField(lazy_gettext("Credit"))
    text_en = TextField()
    url = TextField(lazy_gettext("Link (optional)"), widget=URLInput())


class RangeForm(ConsoleForm):
    version = VersionField()
    name = TextField(lazy_gettext("Name"), [InputRequired()], max_length=100)
    time_zone = TextField(lazy_gettext("Time zone"), [InputRequired()])
    bounds = FormField(BoundsForm)
    treeline_elevation_m = WholeNumberField(
        lazy_gettext("Treeline starts at"), ELEVATION_VALIDATORS
    )
    alpine_elevation_m = WholeNumberField(lazy_gettext("Alpine starts at"), ELEVATION_VALIDATORS)
    forecast_area = UploadField(
        lazy_gettext("New outline"),
        max_bytes=MAX_FILE_SIZE_MB * 1_000_000,
        extensions=("kml", "kmz", "geojson", "json"),
    )
    covers_whole_range = BooleanField(lazy_gettext("The bulletin covers the whole range"))
    emergency_contacts = FieldList(FormField(ContactForm))
    attributions = FieldList(FormField(AttributionForm))

    def __init__(self, settings: JsonObject) -> None:
        self.saved_area = settings.get("forecast_area")
        initial_values = {
            "version": settings,
            "bounds": dict(zip(BOUND_NAMES, settings.get("bounds", []), strict=False)),
            "forecast_area": None,
        }
        super().__init__(data=settings | initial_values)

    def create_blank_row(self, rows: FieldList) -> ConsoleForm:
        form_class = ContactForm if rows is self.emergency_contacts else AttributionForm
        return form_class(formdata=None, prefix=f"{rows.name}-ROW_INDEX")

    def load_settings(self) -> JsonObject | None:
        """Return the settings of a validated form, or add errors and return None."""
        with self.catch_input_error(self.forecast_area):
            try:
                return RangeSettingsSchema().load(self._build_document())
            except ValidationError as error:
                for field in _iterate_invalid_fields(self, error.messages):
                    self._add_setting_error(field)
        return None

    def _build_document(self) -> JsonObject:
        return {
            "name": self.name.data,
            "time_zone": self.time_zone.data,
            "bounds": [self.bounds[name].data for name in BOUND_NAMES],
            "treeline_elevation_m": self.treeline_elevation_m.data,
            "alpine_elevation_m": self.alpine_elevation_m.data,
            "forecast_area": self._read_area(),
            "emergency_contacts": self.emergency_contacts.data,
            "attributions": [row | {"url": row["url"] or None} for row in self.attributions.data],
        }

    def _read_area(self) -> JsonObject | None:
        if upload := self.forecast_area.data:
            return read_forecast_area(upload.read(), upload.filename)
        return None if self.covers_whole_range.data else self.saved_area

    def _add_setting_error(self, field: Field) -> None:
        message = str(MESSAGES_BY_SETTING[field.short_name])
        if field is self.bounds:
            self.bounds.add_error(message)
        else:
            self.add_error(message, field)
        # A FieldList does not report the errors that are added to its rows after validation.
        self.form_errors = [gettext("Nothing was saved. Correct the marked fields.")]


def _iterate_invalid_fields(container: Any, messages: Any) -> Iterator[Field]:
    """Follow the schema's nested `messages`, whose keys are field names and row indices."""
    if not isinstance(messages, dict):
        yield container
        return
    for key, nested_messages in messages.items():
        yield from _iterate_invalid_fields(container[key], nested_messages)
