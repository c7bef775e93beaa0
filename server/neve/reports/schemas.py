from marshmallow import Schema, fields, validate

from neve.api.schemas import Instant, ResponseSchema, create_point_field
from neve.files.schemas import FileUrl

REPORT_TYPES = ("incident", "avalanche", "instability", "conditions")


class NetworkReportSchema(Schema):
    id = fields.String(required=True)
    submitted_at = Instant(required=True)
    observed_on = fields.Date(required=True)
    point = create_point_field()
    type = fields.String(required=True, validate=validate.OneOf(REPORT_TYPES))
    title = fields.String(required=True)
    summary = fields.String(required=True)
    photo_urls = fields.List(FileUrl(), required=True, attribute="photo_keys")
    thumbnail_urls = fields.List(FileUrl(), required=True, attribute="thumbnail_keys")
    url = fields.String(required=True, metadata={"description": "Web page of the full report."})


class ReportsResponseSchema(ResponseSchema):
    reports = fields.List(fields.Nested(NetworkReportSchema), required=True)
