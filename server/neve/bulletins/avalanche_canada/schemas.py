"""The fields that are read from a product, and their codes."""

import unicodedata
from collections.abc import Mapping
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from neve.bulletins.avalanche_canada.html_text import convert_html_to_text
from neve.bulletins.content import DAY_COUNT, MAX_PROBLEM_COUNT, PROBLEM_TYPES, SIZES
from neve.cells import ASPECTS, format_cell
from neve.inputs.text import sanitize_text

OFF_SEASON = "off_season"
BAND_CODES = {"alp": "alpine", "tln": "treeline", "btl": "below"}
ASPECT_CODES = {aspect.lower(): aspect for aspect in ASPECTS}
CELL_CODES = {
    f"{aspect_code}_{band_code}": format_cell(aspect, band)
    for aspect_code, aspect in ASPECT_CODES.items()
    for band_code, band in BAND_CODES.items()
}
RATING_CODES = {
    "low": 1,
    "moderate": 2,
    "considerable": 3,
    "high": 4,
    "extreme": 5,
    "norating": "no_rating",
    "noforecast": "no_rating",
    "earlyseason": "early_season",
    "spring": "spring",
    "offseason": OFF_SEASON,
}
CONFIDENCE_CODES = {"low": "low", "moderate": "moderate", "high": "high", "noRating": None}
PROBLEM_TYPE_CODES = {problem_type.replace("_", ""): problem_type for problem_type in PROBLEM_TYPES}
LIKELIHOOD_CODES = {
    "unlikely": ("unlikely", "unlikely"),
    "possible_unlikely": ("unlikely", "possible"),
    "possible": ("possible", "possible"),
    "likely_possible": ("possible", "likely"),
    "likely": ("likely", "likely"),
    "veryLikely_likely": ("likely", "very_likely"),
    "veryLikely": ("very_likely", "very_likely"),
    "certain_veryLikely": ("very_likely", "certain"),
    "certain": ("certain", "certain"),
}


class Code(fields.Field[Any]):
    """A key of `codes`, deserialized as its value."""

    def __init__(self, codes: Mapping[str, Any]) -> None:
        super().__init__(required=True)
        self.codes = codes

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        if not isinstance(value, str) or value not in self.codes:
            raise ValidationError(f"Expected one of {', '.join(self.codes)}; got {value!r}.")
        return self.codes[value]


class Text(fields.String):
    """A string with composed accents, as the console stores typed text."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return unicodedata.normalize("NFC", sanitize_text(text))


class Html(Text):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return convert_html_to_text(super()._deserialize(value, attr, data, **kwargs))


def _create_object_field(**members: fields.Field[Any]) -> fields.Nested:
    return fields.Nested(Schema.from_dict(dict(members)), required=True, unknown=EXCLUDE)


class FeedSchema(Schema):
    class Meta:
        unknown = EXCLUDE


class BandSchema(FeedSchema):
    display = Text(required=True)
    rating = _create_object_field(value=Code(RATING_CODES))


class DangerRatingSchema(FeedSchema):
    date = _create_object_field(value=fields.AwareDateTime(required=True))
    ratings = _create_object_field(
        **{code: fields.Nested(BandSchema, required=True) for code in BAND_CODES}
    )


class ExpectedSizeSchema(FeedSchema):
    min = fields.Float(required=True, validate=validate.OneOf(SIZES))
    max = fields.Float(required=True, validate=validate.OneOf(SIZES))


class ProblemDataSchema(FeedSchema):
    elevations = fields.List(_create_object_field(value=Code(BAND_CODES)), load_default=None)
    aspects = fields.List(_create_object_field(value=Code(ASPECT_CODES)), load_default=None)
    cells = fields.List(Code(CELL_CODES), data_key="aspectElevations", load_default=None)
    likelihood = _create_object_field(value=Code(LIKELIHOOD_CODES))
    size = fields.Nested(ExpectedSizeSchema, data_key="expectedSize", required=True)


class ProblemSchema(FeedSchema):
    type = _create_object_field(value=Code(PROBLEM_TYPE_CODES))
    comment = Html(load_default=None)
    data = fields.Nested(ProblemDataSchema, required=True)


class SummarySchema(FeedSchema):
    type = _create_object_field(value=fields.String(required=True))
    content = Html(load_default=None)


class ConfidenceSchema(FeedSchema):
    rating = _create_object_field(value=Code(CONFIDENCE_CODES))


class ReportSchema(FeedSchema):
    title = fields.String(load_default=None)
    issued_at = fields.AwareDateTime(data_key="dateIssued", required=True)
    valid_until = fields.AwareDateTime(data_key="validUntil", required=True)
    timezone = fields.String(load_default=None)
    highlights = Html(load_default=None)
    confidence = fields.Nested(ConfidenceSchema, load_default=None)
    summaries = fields.List(fields.Nested(SummarySchema), load_default=None)
    days = fields.List(
        fields.Nested(DangerRatingSchema),
        data_key="dangerRatings",
        required=True,
        validate=validate.Length(1, DAY_COUNT),
    )
    problems = fields.List(
        fields.Nested(ProblemSchema),
        required=True,
        allow_none=True,
        validate=validate.Length(max=MAX_PROBLEM_COUNT),
    )
    advice = fields.List(Text(), data_key="terrainAndTravelAdvice", load_default=None)


class ProductSchema(FeedSchema):
    id = fields.String(required=True)
    report = fields.Nested(ReportSchema, required=True)


class ProductIdentitySchema(FeedSchema):
    """What tells the products of a list apart."""

    id = fields.String(required=True)
    owner = _create_object_field(value=fields.String(required=True))
    report = _create_object_field(title=fields.String(required=True))
