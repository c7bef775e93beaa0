import math
from contextlib import suppress
from typing import Any

from flask_babel import gettext, lazy_gettext
from wtforms import ValidationError
from wtforms.validators import Optional

from neve.console.fields import LongTextField, NumberField, VersionField
from neve.console.forms import ConsoleForm

MAX_NEW_SNOW_CM = 500
# Below 1000, so that a comma or a point is never a thousands separator.
MAX_BASE_CM = 999


class DepthField(NumberField):
    """A depth from 0 to `max_cm`, rounded to the nearest centimetre."""

    def __init__(self, *args: Any, max_cm: int, **kwargs: Any) -> None:
        super().__init__(*args, validators=[Optional()], **kwargs)
        self.max_cm = max_cm

    def parse_number(self, text: str) -> int:
        with suppress(ValueError):
            if 0 <= (depth_cm := super().parse_number(text)) <= self.max_cm:
                # `round` would turn 12.5 into 12 but 13.5 into 14.
                return math.floor(depth_cm + 0.5)
        raise ValueError(gettext("Enter a depth from 0 to %(limit)s cm.", limit=self.max_cm))


class SnowReportForm(ConsoleForm):
    version = VersionField()
    new24_cm = DepthField(lazy_gettext("New in 24 h"), max_cm=MAX_NEW_SNOW_CM)
    new72_cm = DepthField(lazy_gettext("New in 72 h"), max_cm=MAX_NEW_SNOW_CM)
    base_cm = DepthField(lazy_gettext("Base depth"), max_cm=MAX_BASE_CM)
    surface_fr = LongTextField(lazy_gettext("Surface conditions"), max_length=300)
    surface_en = LongTextField(max_length=300)
    notes_fr = LongTextField(lazy_gettext("Notes"))
    notes_en = LongTextField()

    def validate_new24_cm(self, field: DepthField) -> None:
        total_cm = self.new72_cm.data
        if field.data is not None and total_cm is not None and field.data > total_cm:
            raise ValidationError(gettext("It cannot exceed the 72-hour total."))
