"""The feature properties that an import reads, as people type them in an attribute table."""

import re
from collections.abc import Mapping
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, pre_load, validate
from slugify import slugify

from neve.cells import CELLS
from neve.database import JsonObject
from neve.routes.models import DIFFICULTIES, MAX_CHARACTERISTICS_LENGTH, MAX_NAME_LENGTH

KIND_SPELLINGS = {"ascent": ["ascent", "montee"], "descent": ["descent", "descente"]}
ATES_SPELLINGS = {
    "simple": ["simple", "1"],
    "challenging": ["challenging", "exigeant", "2"],
    "complex": ["complex", "complexe", "3"],
}
DIFFICULTY_SPELLINGS = {difficulty: [str(difficulty)] for difficulty in DIFFICULTIES}
BOOLEAN_SPELLINGS = {
    True: ["true", "vrai", "yes", "oui", "1"],
    False: ["false", "faux", "no", "non", "0"],
}


class Choice(fields.Field):
    """One of a few values, in any of its spellings and regardless of case and accents."""

    def __init__(self, spellings: Mapping[Any, list[str]]) -> None:
        super().__init__()
        self.spellings = spellings

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        text = re.sub(r"[.,]0+$", "", str(value))
        spelling = slugify(text) if text[:1].isalpha() else text
        for choice, spellings in self.spellings.items():
            if spelling in spellings:
                return choice
        choices = ", ".join(str(choice).lower() for choice in self.spellings)
        raise ValidationError(f"Expected one of {choices}, got {value!r}.")


class DelimitedList(fields.List):
    """A JSON array, or text separated by commas or semicolons, since KML has no arrays."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, str):
            value = [item.strip() for item in re.split("[,;]", value) if item.strip()]
        return super()._deserialize(value, attr, data, **kwargs)


class Text(fields.String):
    """Text that PostgreSQL can store."""

    def __init__(self, max_length: int) -> None:
        is_storable = validate.Regexp(
            r"[^\0\ud800-\udfff]*\Z", error="Must not contain NUL or an unpaired surrogate."
        )
        super().__init__(validate=[validate.Length(max=max_length), is_storable])


class SingleLineText(Text):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return re.sub(
            r"\s+", " ", super()._deserialize(value, attr, data, **kwargs), flags=re.ASCII
        )


class RouteAttributesSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    name = SingleLineText(MAX_NAME_LENGTH)
    name_fr = SingleLineText(MAX_NAME_LENGTH)
    name_en = SingleLineText(MAX_NAME_LENGTH)
    characteristics_fr = Text(MAX_CHARACTERISTICS_LENGTH)
    characteristics_en = Text(MAX_CHARACTERISTICS_LENGTH)
    sector_id = fields.Function(deserialize=lambda value: str(value))
    kind = Choice(KIND_SPELLINGS)
    ates = Choice(ATES_SPELLINGS)
    difficulty = Choice(DIFFICULTY_SPELLINGS)
    premium = Choice(BOOLEAN_SPELLINGS)
    overhead_cells = DelimitedList(fields.String(validate=validate.OneOf(CELLS)))
    photos = DelimitedList(Text(MAX_NAME_LENGTH))

    @pre_load
    def drop_empty_properties(self, properties: JsonObject, **_: Any) -> JsonObject:
        """An empty property is an absent one, so it never erases a stored value."""
        values = {
            key: value.strip() if isinstance(value, str) else value
            for key, value in properties.items()
        }
        return {key: value for key, value in values.items() if value not in (None, "", [])}
