from marshmallow import Schema, fields

from neve.api.schemas import ResponseSchema


class SnowReportSchema(Schema):
    date = fields.Date(required=True)
    new24_cm = fields.Integer(required=True, allow_none=True)
    new72_cm = fields.Integer(required=True, allow_none=True)
    base_cm = fields.Integer(required=True, allow_none=True)
    surface_fr = fields.String(required=True)
    surface_en = fields.String(required=True)
    notes_fr = fields.String(required=True)
    notes_en = fields.String(required=True)


class SnowReportResponseSchema(ResponseSchema):
    report = fields.Nested(SnowReportSchema, required=True, allow_none=True)
