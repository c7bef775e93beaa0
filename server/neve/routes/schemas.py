from typing import Any

from marshmallow import Schema, fields, validate

from neve.api.schemas import Instant, ResponseSchema, create_point_field
from neve.ates.models import ATES_RATINGS
from neve.cells import ASPECTS, CELLS
from neve.photos.schemas import PhotoSchema
from neve.routes.models import DIFFICULTIES, KINDS


class JsonList(fields.List):
    """A list from a JSONB column. It is documented item by item, but serialized as it is."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> list[Any]:
        return value


def _create_cells_field(description: str) -> JsonList:
    return JsonList(
        fields.String(validate=validate.OneOf(CELLS)),
        required=True,
        metadata={"description": description},
    )


class LineStringSchema(Schema):
    type = fields.String(required=True, validate=validate.OneOf(["LineString"]))
    coordinates = JsonList(create_point_field(), required=True, validate=validate.Length(min=2))


class RouteSchema(Schema):
    id = fields.String(required=True)
    sector_id = fields.String(required=True)
    name_fr = fields.String(required=True)
    name_en = fields.String(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(KINDS))
    difficulty = fields.Integer(required=True, validate=validate.OneOf(DIFFICULTIES))
    ates = fields.String(required=True, validate=validate.OneOf(ATES_RATINGS))
    characteristics_fr = fields.String(required=True)
    characteristics_en = fields.String(required=True)
    elevation_gain_m = fields.Integer(required=True)
    elevation_loss_m = fields.Integer(required=True)
    length_km = fields.Float(required=True)
    max_slope_deg = fields.Integer(required=True, allow_none=True)
    aspect = fields.String(
        required=True,
        allow_none=True,
        validate=validate.OneOf(ASPECTS),
        metadata={"description": "Main aspect of the terrain under the line; null if it is flat."},
    )
    profile = JsonList(
        fields.List(fields.Float(allow_none=True), validate=validate.Length(equal=3)),
        required=True,
        metadata={"description": "Rows of distance (m), elevation (m) and slope (° or null)."},
    )
    cells = _create_cells_field("Aspect × band cells of the terrain on and beside the line.")
    overhead_cells = _create_cells_field("Cells of the slopes that threaten the route from above.")
    in_forecast_area = fields.Boolean(
        required=True, metadata={"description": "Whether the bulletin covers the whole line."}
    )
    geometry = fields.Nested(LineStringSchema, required=True)
    photo_ids = fields.List(fields.String(), required=True)
    photos = fields.List(fields.Nested(PhotoSchema), required=True)
    premium = fields.Boolean(required=True)
    updated_at = Instant(required=True)


class RoutesQuerySchema(Schema):
    updated_since = fields.String(
        load_default="", metadata={"description": "The `cursor` of the previous response."}
    )


class RoutesResponseSchema(ResponseSchema):
    routes = fields.List(fields.Nested(RouteSchema), required=True)
    deleted_ids = fields.List(fields.String(), required=True)
    cursor = fields.String(required=True)
    is_complete = fields.Boolean(
        required=True,
        metadata={"description": "Whether `routes` is the whole set and replaces stored routes."},
    )
