from collections.abc import Sequence

from marshmallow import Schema, fields, pre_dump, validate

from neve.api.schemas import Instant, ResponseSchema
from neve.bulletins.content import (
    CONFIDENCE_LEVELS,
    LIKELIHOODS,
    PROBLEM_TYPES,
    SIZES,
    UNRATED_REASONS,
)
from neve.bulletins.models import BulletinRevision
from neve.cells import ASPECTS, BANDS, CELLS
from neve.database import JsonObject


def _create_choice_field(choices: Sequence[str], allow_none: bool = False) -> fields.String:
    return fields.String(required=True, allow_none=allow_none, validate=validate.OneOf(choices))


def _create_rating_field() -> fields.Integer:
    return fields.Integer(required=True, allow_none=True, validate=validate.Range(1, 5))


class BulletinDaySchema(Schema):
    date = fields.String(required=True, metadata={"format": "date"})
    alpine = _create_rating_field()
    treeline = _create_rating_field()
    below = _create_rating_field()
    alpine_reason = _create_choice_field(UNRATED_REASONS, allow_none=True)
    treeline_reason = _create_choice_field(UNRATED_REASONS, allow_none=True)
    below_reason = _create_choice_field(UNRATED_REASONS, allow_none=True)


class LikelihoodRangeSchema(Schema):
    min = _create_choice_field(LIKELIHOODS)
    max = _create_choice_field(LIKELIHOODS)


class SizeRangeSchema(Schema):
    min = fields.Float(required=True, validate=validate.OneOf(SIZES))
    max = fields.Float(required=True, validate=validate.OneOf(SIZES))


class AvalancheProblemSchema(Schema):
    type = _create_choice_field(PROBLEM_TYPES)
    description_fr = fields.String(required=True)
    description_en = fields.String(required=True)
    cells = fields.List(_create_choice_field(CELLS), required=True)
    aspects = fields.List(_create_choice_field(ASPECTS), required=True)
    elevations = fields.List(_create_choice_field(BANDS), required=True)
    likelihood = fields.Nested(LikelihoodRangeSchema, required=True)
    size = fields.Nested(SizeRangeSchema, required=True)

    @pre_dump
    def add_aspects_and_elevations(self, problem: JsonObject, **_: object) -> JsonObject:
        cell_parts = {part for cell in problem["cells"] for part in cell.split("_")}
        return problem | {
            "aspects": [aspect for aspect in ASPECTS if aspect in cell_parts],
            "elevations": [band for band in BANDS if band in cell_parts],
        }


class BulletinSchema(Schema):
    id = fields.String(required=True)
    revision = fields.Integer(required=True)
    issued_at = Instant(required=True)
    valid_until = Instant(required=True)
    next_update_at = Instant(required=True, allow_none=True)
    amended_at = Instant(required=True, allow_none=True)
    amendment_fr = fields.String(required=True)
    amendment_en = fields.String(required=True)
    special_warning_fr = fields.String(required=True)
    special_warning_en = fields.String(required=True)
    confidence = _create_choice_field(CONFIDENCE_LEVELS, allow_none=True)
    headline_fr = fields.String(required=True)
    headline_en = fields.String(required=True)
    days = fields.List(fields.Nested(BulletinDaySchema), required=True)
    problems = fields.List(fields.Nested(AvalancheProblemSchema), required=True)
    advice_fr = fields.String(required=True, metadata={"description": "One item per line."})
    advice_en = fields.String(required=True, metadata={"description": "One item per line."})
    avalanche_summary_fr = fields.String(required=True)
    avalanche_summary_en = fields.String(required=True)
    snowpack_summary_fr = fields.String(required=True)
    snowpack_summary_en = fields.String(required=True)
    weather_summary_fr = fields.String(required=True)
    weather_summary_en = fields.String(required=True)

    @pre_dump
    def flatten_revision(self, revision: BulletinRevision, **_: object) -> JsonObject:
        return revision.content | {
            "id": revision.bulletin_id,
            "revision": revision.number,
            "issued_at": revision.issued_at,
            "valid_until": revision.valid_until,
            "next_update_at": revision.next_update_at,
            "amended_at": revision.amended_at,
        }


class BulletinResponseSchema(ResponseSchema):
    time_zone = fields.String(required=True, allow_none=True)
    season_ended = fields.Boolean(required=True)
    bulletin = fields.Nested(
        BulletinSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The last bulletin issued, also after its expiry or the season."},
    )
