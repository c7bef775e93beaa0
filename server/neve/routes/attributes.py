"""The feature properties that an import reads, as people type them in an attribute table.

The fields raise InputError, because the console cannot translate a ValidationError.
"""

import re
from collections.abc import Mapping
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, pre_load
from slugify import slugify

from neve.ates.importer import RATINGS_BY_VALUE
from neve.cells import CELLS
from neve.database import JsonObject
from neve.errors import InputError
from neve.inputs.text import UNSTORABLE_CHARACTERS
from neve.routes.models import DIFFICULTIES, MAX_CHARACTERISTICS_LENGTH, MAX_NAME_LENGTH

# The keys of these tables are slugs.
KINDS_BY_SPELLING = {
    "ascent": "ascent",
    "montee": "ascent",
    "descent": "descent",
    "descente": "descent",
}
DIFFICULTIES_BY_SPELLING = {str(difficulty): difficulty for difficulty in DIFFICULTIES}
BOOLEANS_BY_SPELLING = {
    **dict.fromkeys(["true", "vrai", "yes", "oui", "1"], True),
    **dict.fromkeys(["false", "faux", "no", "non", "0"], False),
}
CELLS_BY_SPELLING = {slugify(cell): cell for cell in CELLS}


class Choice(fields.Field):
    """One of a few values, in any of its spellings and regardless of case and accents."""

    def __init__(self, values_by_spelling: Mapping[str, Any]) -> None:
        super().__init__()
        self.values_by_spelling = values_by_spelling

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        text = re.sub(r"[.,]0+$", "", str(value))
        spelling = slugify(text) if text[:1].isalpha() else text
        if spelling not in self.values_by_spelling:
            raise InputError(
                "%(name)s: Expected one of %(choices)s, got %(value)s.",
                name=attr,
                choices=", ".join(map(str, dict.fromkeys(self.values_by_spelling.values()))),
                value=repr(value),
            )
        return self.values_by_spelling[spelling]


class DelimitedList(fields.List):
    """A JSON array, or text separated by commas or semicolons, since KML has no arrays."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        items = value if isinstance(value, list) else map(str.strip, re.split("[,;]", str(value)))
        return [self.inner.deserialize(item, attr) for item in items if item not in (None, "")]


class Text(fields.Field):
    """Text that PostgreSQL can store."""

    def __init__(self, max_length: int) -> None:
        super().__init__()
        self.max_length = max_length

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        if not isinstance(value, str) or len(value) > self.max_length:
            raise InputError(
                "%(name)s: Expected text of at most %(limit)s characters.",
                name=attr,
                limit=self.max_length,
            )
        if UNSTORABLE_CHARACTERS.search(value):
            raise InputError("%(name)s: Must not contain NUL or an unpaired surrogate.", name=attr)
        return value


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
    kind = Choice(KINDS_BY_SPELLING)
    ates = Choice(RATINGS_BY_VALUE)
    difficulty = Choice(DIFFICULTIES_BY_SPELLING)
    premium = Choice(BOOLEANS_BY_SPELLING)
    overhead_cells = DelimitedList(Choice(CELLS_BY_SPELLING))
    photos = DelimitedList(Text(MAX_NAME_LENGTH))

    @pre_load
    def drop_empty_properties(self, properties: JsonObject, **_: Any) -> JsonObject:
        """An empty property is an absent one, so it never erases a stored value."""
        values = {
            key: value.strip() if isinstance(value, str) else value
            for key, value in properties.items()
        }
        return {key: value for key, value in values.items() if value not in (None, "", [])}
