from marshmallow import Schema, fields

from neve.files.schemas import FileUrl


class PhotoSchema(Schema):
    id = fields.String(required=True)
    url = FileUrl(required=True, attribute="key")
    thumbnail_url = FileUrl(required=True, attribute="thumbnail_key")
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
    caption_fr = fields.String(required=True)
    caption_en = fields.String(required=True)
