from marshmallow import Schema, fields, validate

from neve.api.schemas import AreaSchema, ResponseSchema
from neve.ates.models import ATES_RATINGS


class PolygonSchema(Schema):
    """A GeoJSON Polygon in WGS 84."""

    type = fields.String(required=True, validate=validate.OneOf(["Polygon"]))
    coordinates = fields.List(fields.Raw(), required=True)


class AtesZoneSchema(Schema):
    id = fields.String(required=True)
    area = fields.String(required=True)
    rating = fields.String(required=True, validate=validate.OneOf(ATES_RATINGS))
    geometry = fields.Nested(PolygonSchema, required=True)


class AtesResponseSchema(ResponseSchema):
    zones = fields.List(
        fields.Nested(AtesZoneSchema),
        required=True,
        metadata={"description": "From simple to complex. Zones can overlap."},
    )
    rated_area = fields.Nested(
        AreaSchema, required=True, allow_none=True, metadata={"description": "Union of the zones."}
    )
