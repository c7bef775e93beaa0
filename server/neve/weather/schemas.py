from marshmallow import Schema, fields, validate

from neve.api.schemas import Instant, ResponseSchema

SKIES = ("clear", "partly_cloudy", "cloudy", "snow", "rain", "mixed", "fog", "wind", "storm")


class WeatherWarningSchema(Schema):
    type = fields.String(
        required=True, metadata={"description": "Usually warning, watch, advisory or statement."}
    )
    title_fr = fields.String(required=True)
    title_en = fields.String(required=True)
    url_fr = fields.String(required=True)
    url_en = fields.String(required=True)
    issued_at = Instant(required=True, allow_none=True)
    expires_at = Instant(required=True, allow_none=True)


class ForecastPeriodSchema(Schema):
    name_fr = fields.String(required=True)
    name_en = fields.String(required=True)
    date = fields.Date(required=True, metadata={"description": "A night has its evening's date."})
    is_night = fields.Boolean(required=True)
    starts_at = Instant(required=True)
    ends_at = Instant(required=True)
    summary_fr = fields.String(required=True)
    summary_en = fields.String(required=True)
    text_fr = fields.String(required=True)
    text_en = fields.String(required=True)
    sky = fields.String(required=True, allow_none=True, validate=validate.OneOf(SKIES))
    temp_c = fields.Float(required=True, allow_none=True)
    pop_pct = fields.Integer(required=True, allow_none=True)
    snow_cm = fields.Float(required=True, allow_none=True)
    rain_mm = fields.Float(required=True, allow_none=True)


class PublicForecastSchema(Schema):
    issued_at = Instant(required=True)
    location_fr = fields.String(required=True)
    location_en = fields.String(required=True)
    sunrise_at = Instant(required=True, allow_none=True)
    sunset_at = Instant(required=True, allow_none=True)
    attribution_fr = fields.String(required=True)
    attribution_en = fields.String(required=True)
    warnings = fields.List(fields.Nested(WeatherWarningSchema), required=True)
    periods = fields.List(fields.Nested(ForecastPeriodSchema), required=True)


class PublicForecastResponseSchema(ResponseSchema):
    forecast = fields.Nested(PublicForecastSchema, required=True, allow_none=True)
