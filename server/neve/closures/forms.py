from datetime import date
from uuid import uuid4

from flask_babel import gettext, lazy_gettext
from wtforms import DateField, HiddenField, RadioField, SelectChoice, SelectField, ValidationError
from wtforms.validators import DateRange, InputRequired, Optional, Regexp

from neve.closures.targets import list_target_choices
from neve.console.fields import LongTextField, TextField, VersionField, require_either_language
from neve.console.formatting import get_local_date
from neve.console.forms import ConsoleForm

KIND_LABELS = {
    "wildlife": lazy_gettext("Wildlife"),
    "road": lazy_gettext("Road"),
    "other": lazy_gettext("Other"),
}
MIN_DATE = date(2000, 1, 1)


class ClosureForm(ConsoleForm):
    # Chosen when the form opens, so that a repeated submission finds its own closure.
    id = HiddenField(validators=[Regexp(r"[\w-]{1,64}\Z")], default=lambda: str(uuid4()))
    version = VersionField()
    target = SelectField(
        lazy_gettext("Sector or route"),
        [InputRequired()],
        choices=lambda: [SelectChoice("", gettext("Choose…")), *list_target_choices()],
    )
    kind = RadioField(
        lazy_gettext("Reason"),
        [InputRequired()],
        choices=[SelectChoice(*item) for item in KIND_LABELS.items()],
    )
    starts_on = DateField(
        lazy_gettext("First closed day"),
        [InputRequired(), DateRange(min=MIN_DATE)],
        default=get_local_date,
    )
    ends_on = DateField(lazy_gettext("Last closed day"), [Optional()])
    title_fr = TextField(lazy_gettext("Title"), [require_either_language], max_length=120)
    title_en = TextField(max_length=120)
    text_fr = LongTextField(lazy_gettext("Explanation"))
    text_en = LongTextField()

    def validate_ends_on(self, field: DateField) -> None:
        if field.data and self.starts_on.data and field.data < self.starts_on.data:
            raise ValidationError(gettext("The last day cannot be before the first."))
