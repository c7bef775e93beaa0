from marshmallow import Schema, fields, validate

from neve.api.schemas import Instant, ResponseSchema
from neve.cells import ASPECTS


class AlpineForecastSchema(Schema):
    id = fields.String(required=True)
    issued_at = Instant(required=True)
    valid_until = Instant(required=True)
    summary_fr = fields.String(required=True)
    summary_en = fields.String(required=True)
    text_fr = fields.String(required=True)
    text_en = fields.String(required=True)
    freezing_level_m = fields.Integer(required=True, allow_none=True)
    ridge_wind_direction = fields.String(
        required=True,
        allow_none=True,
        validate=validate.OneOf(ASPECTS),
        metadata={"description": "Direction that the wind blows from."},
    )
    ridge_wind_kmh = fields.Integer(required=True, allow_none=True)


class AlpineForecastResponseSchema(ResponseSchema):
    forecast = fields.Nested(AlpineForecastSchema, required=True, allow_none=True)
