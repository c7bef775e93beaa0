"""The form of a draft. It accepts incomplete content; `validation` checks a publication."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date, timedelta
from typing import Any

from flask_babel import lazy_gettext
from wtforms import (
    DateField,
    Field,
    FieldList,
    Form,
    FormField,
    IntegerField,
    RadioField,
    SelectChoice,
    SelectField,
    SelectMultipleField,
)
from wtforms.validators import DateRange, InputRequired, NumberRange, Optional

from neve.bulletins import labels
from neve.bulletins.content import (
    DANGER_LEVELS,
    DAY_COUNT,
    LANGUAGES,
    LIKELIHOODS,
    MAX_PROBLEM_COUNT,
    SIZES,
    TEXT_NAMES,
    BandValue,
    build_day,
    get_band_value,
)
from neve.bulletins.drafts import DraftValues, SaveRequest
from neve.bulletins.models import BulletinDraft
from neve.cells import BANDS, CELLS
from neve.console.fields import (
    CellsField,
    LocalDateTimeField,
    LongTextField,
    TextField,
)
from neve.console.forms import ConsoleForm
from neve.database import JsonObject

UNRATED = "unrated"
MAX_SHORT_TEXT_LENGTH = 1000
MAX_COUNTER = 2**31 - 1


def _build_choices(choice_labels: Mapping[Any, Any]) -> list[SelectChoice]:
    return [SelectChoice(value, label) for value, label in choice_labels.items()]


def _list_size_choices() -> list[SelectChoice]:
    return _build_choices({size: labels.format_avalanche_size(size) for size in SIZES})


class BandForm(Form):
    rating = RadioField(choices=[*map(str, DANGER_LEVELS), UNRATED], validators=[Optional()])
    reason = SelectField(choices=_build_choices(labels.UNRATED_LABELS), default="no_rating")


class DayForm(Form):
    alpine = FormField(BandForm)
    treeline = FormField(BandForm)
    below = FormField(BandForm)


class ProblemForm(Form):
    type = SelectField(
        lazy_gettext("Type"),
        choices=_build_choices({"": lazy_gettext("Choose a type")} | labels.PROBLEM_TYPE_LABELS),
    )
    cells = CellsField(lazy_gettext("Aspects and elevations"))
    likelihood = SelectMultipleField(
        lazy_gettext("Likelihood"), choices=_build_choices(labels.LIKELIHOOD_LABELS)
    )
    size = SelectMultipleField(lazy_gettext("Size"), choices=_list_size_choices, coerce=float)
    description_fr = LongTextField(lazy_gettext("Description"))
    description_en = LongTextField()


class DraftForm(ConsoleForm):
    base_version = IntegerField(validators=[NumberRange(1, MAX_COUNTER)])
    client_id = TextField(validators=[InputRequired()])
    client_sequence = IntegerField(validators=[NumberRange(1, MAX_COUNTER)])

    first_date = DateField(
        lazy_gettext("First rated day"),
        [
            InputRequired(),
            DateRange(date(2000, 1, 1), date(2999, 1, 1)),
        ],
    )
    scheduled_at = LocalDateTimeField(lazy_gettext("Scheduled for"), [Optional()])
    valid_until = LocalDateTimeField(lazy_gettext("Valid until"), [Optional()])
    next_update_at = LocalDateTimeField(lazy_gettext("Next update"), [Optional()])

    days = FieldList(FormField(DayForm), min_entries=DAY_COUNT, max_entries=DAY_COUNT)
    problems = FieldList(FormField(ProblemForm), max_entries=MAX_PROBLEM_COUNT)
    confidence = RadioField(
        lazy_gettext("Confidence"),
        [Optional()],
        choices=_build_choices(labels.CONFIDENCE_LABELS | {"": lazy_gettext("Not stated")}),
    )

    amendment_fr = LongTextField(labels.TEXT_LABELS["amendment"], max_length=MAX_SHORT_TEXT_LENGTH)
    amendment_en = LongTextField(max_length=MAX_SHORT_TEXT_LENGTH)
    special_warning_fr = LongTextField(labels.TEXT_LABELS["special_warning"])
    special_warning_en = LongTextField()
    headline_fr = LongTextField(labels.TEXT_LABELS["headline"], max_length=MAX_SHORT_TEXT_LENGTH)
    headline_en = LongTextField(max_length=MAX_SHORT_TEXT_LENGTH)
    advice_fr = LongTextField(labels.TEXT_LABELS["advice"])
    advice_en = LongTextField()
    avalanche_summary_fr = LongTextField(labels.TEXT_LABELS["avalanche_summary"])
    avalanche_summary_en = LongTextField()
    snowpack_summary_fr = LongTextField(labels.TEXT_LABELS["snowpack_summary"])
    snowpack_summary_en = LongTextField()
    weather_summary_fr = LongTextField(labels.TEXT_LABELS["weather_summary"])
    weather_summary_en = LongTextField()


class PhraseForm(ConsoleForm):
    text_fr = TextField("Français", [InputRequired()])
    text_en = TextField("English", [InputRequired()])


def build_form_data(draft: BulletinDraft) -> JsonObject:
    content = draft.content
    return content | {
        "first_date": draft.first_date,
        "scheduled_at": draft.scheduled_at,
        "valid_until": draft.valid_until,
        "next_update_at": draft.next_update_at,
        "confidence": content["confidence"] or "",
        "days": [
            {band: _build_band_data(get_band_value(day, band)) for band in BANDS}
            for day in content["days"]
        ],
        "problems": [_build_problem_data(problem) for problem in content["problems"]],
    }


def build_save_request(form: DraftForm, editor_name: str) -> SaveRequest:
    data = form.data
    text_keys = [f"{name}_{language}" for name in TEXT_NAMES for language in LANGUAGES]
    content = {key: data[key] for key in text_keys} | {
        "confidence": data["confidence"] or None,
        "days": [
            build_day(
                data["first_date"] + timedelta(days=index),
                {band: _parse_band_data(day[band]) for band in BANDS},
            )
            for index, day in enumerate(data["days"])
        ],
        "problems": [_parse_problem_data(problem) for problem in data["problems"]],
    }
    values = DraftValues(content, data["scheduled_at"], data["valid_until"], data["next_update_at"])
    return SaveRequest(
        values, editor_name, data["base_version"], data["client_id"], data["client_sequence"]
    )


def index_fields(fields: Iterable[Field]) -> dict[str, Field]:
    """Return the inputs of a form, including those of its nested forms, by id."""
    fields_by_id: dict[str, Field] = {}
    for field in fields:
        is_container = isinstance(field, FieldList | FormField)
        fields_by_id.update(index_fields(field) if is_container else {field.id: field})
    return fields_by_id


def _build_band_data(value: BandValue) -> JsonObject:
    return {"rating": UNRATED, "reason": value} if isinstance(value, str) else {"rating": value}


def _parse_band_data(data: JsonObject) -> BandValue:
    if data["rating"] == UNRATED:
        return data["reason"]
    return {str(level): level for level in DANGER_LEVELS}.get(data["rating"])


def _build_problem_data(problem: JsonObject) -> JsonObject:
    return problem | {
        "likelihood": _list_steps(problem["likelihood"], LIKELIHOODS),
        "size": _list_steps(problem["size"], SIZES),
    }


def _parse_problem_data(data: JsonObject) -> JsonObject:
    return data | {
        "type": data["type"] or None,
        "cells": [cell for cell in CELLS if cell in data["cells"]],
        "likelihood": _get_limits(data["likelihood"], LIKELIHOODS),
        "size": _get_limits(data["size"], SIZES),
    }


def _list_steps(limits: JsonObject | None, scale: Sequence[Any]) -> Sequence[Any]:
    return scale[scale.index(limits["min"]) : scale.index(limits["max"]) + 1] if limits else []


def _get_limits(steps: Sequence[Any], scale: Sequence[Any]) -> JsonObject | None:
    if not steps:
        return None
    return {"min": min(steps, key=scale.index), "max": max(steps, key=scale.index)}
