from marshmallow import Schema, fields

from neve.api.schemas import Instant, ResponseSchema, create_point_field
from neve.files.schemas import FileUrl


class WebcamImageSchema(Schema):
    taken_at = Instant(required=True)
    url = FileUrl(required=True, attribute="key")
    thumbnail_url = FileUrl(required=True, attribute="thumbnail_key")


class WebcamSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    point = create_point_field()
    images = fields.List(fields.Nested(WebcamImageSchema), required=True, attribute="frames")


class WebcamsResponseSchema(ResponseSchema):
    webcams = fields.List(fields.Nested(WebcamSchema), required=True)
