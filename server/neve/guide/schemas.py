from marshmallow import Schema, fields

from neve.api.schemas import ResponseSchema
from neve.photos.schemas import PhotoSchema

BODY_METADATA = {"description": "Markdown. Each image target is the `url` of one of `images`."}


class GuideChapterSchema(Schema):
    number = fields.Integer(required=True)
    title_fr = fields.String(required=True)
    title_en = fields.String(required=True)


class GuidePageSchema(Schema):
    id = fields.String(required=True)
    chapter = fields.Integer(required=True, attribute="chapter.number")
    order = fields.Integer(required=True)
    title_fr = fields.String(required=True)
    title_en = fields.String(required=True)
    body_fr = fields.String(required=True, metadata=BODY_METADATA)
    body_en = fields.String(required=True, metadata=BODY_METADATA)
    image_ids = fields.List(fields.String(), required=True)
    images = fields.List(fields.Nested(PhotoSchema), required=True)


class GuideResponseSchema(ResponseSchema):
    chapters = fields.List(fields.Nested(GuideChapterSchema), required=True)
    pages = fields.List(
        fields.Nested(GuidePageSchema),
        required=True,
        metadata={"description": "In reading order."},
    )
