from datetime import timedelta
from uuid import uuid4

from flask_babel import gettext, lazy_gettext
from wtforms import HiddenField, SelectChoice, SelectField, ValidationError
from wtforms.validators import UUID, InputRequired, NumberRange, Optional

from neve.clock import get_current_time
from neve.console.fields import (
    LocalDateTimeField,
    LongTextField,
    TextField,
    WholeNumberField,
    require_either_language,
)
from neve.console.forms import ConsoleForm
from neve.console.labels import ASPECT_LABELS

MAX_VALIDITY = timedelta(days=7)


class AlpineForecastForm(ConsoleForm):
    # Chosen when the form opens, so that a repeated submission finds its own forecast.
    id = HiddenField(validators=[UUID()], default=lambda: str(uuid4()))
    summary_fr = TextField(lazy_gettext("Summary"), [require_either_language], max_length=120)
    summary_en = TextField(max_length=120)
    text_fr = LongTextField(lazy_gettext("Forecast"), [require_either_language])
    text_en = LongTextField()
    freezing_level_m = WholeNumberField(
        lazy_gettext("Freezing level"), [Optional(), NumberRange(0, 7000)]
    )
    ridge_wind_direction = SelectField(
        lazy_gettext("Ridge wind from"),
        choices=[SelectChoice(*item) for item in ({"": "–"} | ASPECT_LABELS).items()],
        coerce=lambda value: value or None,
    )
    ridge_wind_kmh = WholeNumberField(lazy_gettext("Wind speed"), [Optional(), NumberRange(0, 300)])
    valid_until = LocalDateTimeField(lazy_gettext("Valid until"), [InputRequired()])

    def validate_valid_until(self, field: LocalDateTimeField) -> None:
        now = get_current_time()
        if field.data and not now < field.data <= now + MAX_VALIDITY:
            raise ValidationError(
                gettext("Enter a time within the next %(count)s days.", count=MAX_VALIDITY.days)
            )
