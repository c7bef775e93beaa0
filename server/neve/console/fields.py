"""Form fields and validators that several packages use."""

import hashlib
import json
import os
import re
import unicodedata
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import PurePath
from typing import Any

from flask_babel import format_decimal, gettext
from flask_wtf.file import FileField
from wtforms import (
    DateTimeLocalField,
    Field,
    HiddenField,
    SelectMultipleField,
    StringField,
    ValidationError,
)
from wtforms.form import BaseForm
from wtforms.widgets import TextArea, TextInput

from neve.cells import CELLS
from neve.console.formatting import format_size, get_range_zone


class TextField(StringField):
    """One line of trimmed text. An empty field is "", never None."""

    max_length = 300

    def __init__(self, *args: Any, max_length: int | None = None, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.max_length = max_length or self.max_length

    def process_data(self, value: str | None) -> None:
        self.data = value or ""

    def process_formdata(self, valuelist: list[str]) -> None:
        if valuelist:
            text = valuelist[0].replace("\r\n", "\n").replace("\0", "")
            self.data = unicodedata.normalize("NFC", text).strip()
            # InputRequired and Optional read `raw_data`.
            self.raw_data = [self.data]

    def pre_validate(self, form: BaseForm) -> None:
        # A `maxlength` attribute would silently truncate pasted text.
        if len(self.data) > self.max_length:
            raise ValidationError(
                gettext(
                    "This text has %(length)s characters; the limit is %(limit)s.",
                    length=len(self.data),
                    limit=self.max_length,
                )
            )


class LongTextField(TextField):
    widget = TextArea()
    max_length = 10_000


class NumberField(Field):
    """A float with a decimal point or comma. An empty field is None."""

    widget = TextInput()
    data: float | None

    def _value(self) -> str:
        if self.raw_data:
            return self.raw_data[0]
        if self.data is None:
            return ""
        return format_decimal(self.data, decimal_quantization=False, group_separator=False)

    def process_formdata(self, valuelist: list[str]) -> None:
        if not valuelist:
            return
        self.data = None
        text = re.sub(r"(?<=\d)\s(?=\d{3}\b)", "", valuelist[0].strip())
        if text:
            self.data = self.parse_number(re.sub("[−–]", "-", text))

    def parse_number(self, text: str) -> float:
        if not re.fullmatch(r"[-+]?(\d{1,9}[.,]?|\d{0,9}[.,]\d+)", text):
            raise ValueError(gettext("Enter a number, such as 12 or -3.5."))
        return float(text.replace(",", "."))


class WholeNumberField(NumberField):
    def parse_number(self, text: str) -> int:
        # "1,000" is 1 in French and 1000 in English, so no separator is accepted.
        if not re.fullmatch(r"[-+]?\d{1,9}", text):
            raise ValueError(gettext("Enter a whole number, without a comma or a point."))
        return int(text)


class LocalDateTimeField(DateTimeLocalField):
    """An instant, typed in the range's time zone. `data` is an aware datetime."""

    data: datetime | None

    def _value(self) -> str:
        if self.raw_data:
            return self.raw_data[0]
        return f"{self.data.astimezone(get_range_zone()):%Y-%m-%dT%H:%M}" if self.data else ""

    def process_formdata(self, valuelist: list[str]) -> None:
        if not valuelist:
            return
        with suppress(ValueError):
            super().process_formdata(valuelist)
        naive_time, self.data = self.data, None
        if naive_time is None or not 1900 < naive_time.year < 3000:
            raise ValueError(gettext("Enter a date with a four-digit year, and a time."))
        local_time = naive_time.replace(tzinfo=get_range_zone())
        if local_time.utcoffset() != local_time.replace(fold=1).utcoffset():
            raise ValueError(
                gettext("The clock change skips or repeats this time. Choose another time.")
            )
        self.data = local_time.astimezone(UTC)


class CellsField(SelectMultipleField):
    """A list of aspect × band cells, rendered by the `rose` macro."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, choices=CELLS, **kwargs)

    def process_data(self, value: Sequence[str] | None) -> None:
        self.data = list(value or [])


class VersionField(HiddenField):
    """Refuses a save, once, if the record changed after the form was opened.

    Its initial value is any JSON-serializable state of the record.
    """

    def process_data(self, value: object) -> None:
        self.current_version = hashlib.sha256(
            json.dumps(value, sort_keys=True).encode()
        ).hexdigest()
        self.data = self.current_version

    def _value(self) -> str:
        return self.current_version

    def pre_validate(self, form: BaseForm) -> None:
        if self.data != self.current_version:
            raise ValidationError(
                gettext(
                    "Someone else saved this page after you opened it. What you typed is still "
                    "below. Saving again replaces their version."
                )
            )


class UploadField(FileField):
    """One file of at most `max_bytes`. `extensions` are lowercase and have no dot."""

    def __init__(
        self, *args: Any, max_bytes: int, extensions: Sequence[str], **kwargs: Any
    ) -> None:
        super().__init__(*args, **kwargs)
        self.max_bytes = max_bytes
        self.extensions = extensions

    def pre_validate(self, form: BaseForm) -> None:
        upload = self.data
        if not upload:
            return
        if PurePath(upload.filename).suffix[1:].lower() not in self.extensions:
            raise ValidationError(
                gettext(
                    "%(file_name)s is not one of these file types: %(types)s.",
                    file_name=upload.filename,
                    types=", ".join(self.extensions).upper(),
                )
            )
        size_bytes = upload.stream.seek(0, os.SEEK_END)
        upload.stream.seek(0)
        if size_bytes > self.max_bytes:
            raise ValidationError(self.format_size_error(upload.filename))

    def format_size_error(self, file_name: str | None) -> str:
        return gettext(
            "%(file_name)s is larger than %(limit)s.",
            file_name=file_name,
            limit=format_size(self.max_bytes),
        )


def require_either_language(form: BaseForm, french_field: Field) -> None:
    """Validate a `_fr` field: it or its `_en` counterpart must have text."""
    english_field = form[french_field.short_name.removesuffix("_fr") + "_en"]
    if not french_field.data and not english_field.data:
        raise ValidationError(gettext("Enter this text in at least one language."))
