from marshmallow import Schema, fields

from neve.api.schemas import Instant, ResponseSchema, create_point_field


class StationReadingSchema(Schema):
    time = Instant(required=True)
    temp_c = fields.Float(required=True, allow_none=True)
    wind_kmh = fields.Float(required=True, allow_none=True)
    gust_kmh = fields.Float(required=True, allow_none=True)
    wind_dir_deg = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Where the wind comes from."}
    )
    snow_depth_cm = fields.Float(required=True, allow_none=True)


class StationSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    elevation_m = fields.Integer(required=True)
    point = create_point_field()
    readings = fields.List(fields.Nested(StationReadingSchema), required=True)


class StationsResponseSchema(ResponseSchema):
    stations = fields.List(fields.Nested(StationSchema), required=True)
