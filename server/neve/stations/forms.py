from flask_babel import lazy_gettext
from wtforms import Form, FormField, SelectChoice, SelectField
from wtforms.validators import InputRequired, NumberRange, Optional

from neve.console.fields import NumberField, TextField, WholeNumberField
from neve.feeds.forms import PointSourceForm
from neve.stations.measurements import MEASUREMENTS
from neve.stations.timestamps import MAX_UTC_OFFSET_HOURS, MIN_UTC_OFFSET_HOURS

AUTOMATIC_CHOICE = SelectChoice("", lazy_gettext("Automatic"))


class MappingField(FormField):
    """A subform that is stored as a dictionary of its non-empty values."""

    def populate_obj(self, obj: object, name: str) -> None:
        setattr(obj, name, {key: value for key, value in self.data.items() if value})


def _create_unit_field(key: str) -> SelectField:
    unit_choices = [SelectChoice(unit.symbol) for unit in MEASUREMENTS[key].units]
    return SelectField(choices=[AUTOMATIC_CHOICE, *unit_choices], default="")


class ColumnsForm(Form):
    time = TextField(lazy_gettext("Time"))
    temp_c = TextField(lazy_gettext("Temperature"))
    wind_kmh = TextField(lazy_gettext("Wind"))
    gust_kmh = TextField(lazy_gettext("Gusts"))
    wind_dir_deg = TextField(lazy_gettext("Direction"))
    snow_depth_cm = TextField(lazy_gettext("Snow depth"))


class UnitsForm(Form):
    temp_c = _create_unit_field("temp_c")
    wind_kmh = _create_unit_field("wind_kmh")
    gust_kmh = _create_unit_field("gust_kmh")
    wind_dir_deg = _create_unit_field("wind_dir_deg")
    snow_depth_cm = _create_unit_field("snow_depth_cm")


class StationForm(PointSourceForm):
    elevation_m = WholeNumberField(
        lazy_gettext("Elevation"), [InputRequired(), NumberRange(0, 9000)]
    )
    columns = MappingField(ColumnsForm)
    units = MappingField(UnitsForm)
    utc_offset_hours = NumberField(
        lazy_gettext("UTC offset"),
        [Optional(), NumberRange(MIN_UTC_OFFSET_HOURS, MAX_UTC_OFFSET_HOURS)],
    )
    date_order = SelectField(
        lazy_gettext("Date order"),
        choices=[
            AUTOMATIC_CHOICE,
            SelectChoice("dmy", lazy_gettext("Day, month, year")),
            SelectChoice("mdy", lazy_gettext("Month, day, year")),
            SelectChoice("ymd", lazy_gettext("Year, month, day")),
        ],
        coerce=lambda value: value or None,
    )
