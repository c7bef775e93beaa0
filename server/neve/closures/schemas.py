from marshmallow import Schema, fields, validate

from neve.api.schemas import ResponseSchema
from neve.closures.models import CLOSURE_KINDS


class ClosureSchema(Schema):
    id = fields.String(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(CLOSURE_KINDS))
    title_fr = fields.String(required=True)
    title_en = fields.String(required=True)
    text_fr = fields.String(required=True)
    text_en = fields.String(required=True)
    starts_on = fields.Date(required=True)
    ends_on = fields.Date(
        required=True,
        allow_none=True,
        metadata={"description": "Last closed day; null means until further notice."},
    )
    sector_id = fields.String(required=True, allow_none=True)
    route_id = fields.String(required=True, allow_none=True)


class ClosuresResponseSchema(ResponseSchema):
    closures = fields.List(fields.Nested(ClosureSchema), required=True)
