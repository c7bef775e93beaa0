from marshmallow import Schema, fields

from neve.api.schemas import ResponseSchema, create_bounds_field
from neve.files.schemas import FileUrl
from neve.maps.schemas import ArchivesSchema


class SectorSchema(Schema):
    id = fields.String(attribute="sector.id", required=True)
    name = fields.String(attribute="sector.name", required=True)
    bbox = create_bounds_field()
    route_ids = fields.List(fields.String(), required=True)
    tile_size_mb = fields.Float(required=True)
    size_bytes = fields.Integer(
        required=True, metadata={"description": "Total size of the manifest's files."}
    )
    version = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The manifest's version; null until the sector's map is built."},
    )
    map_image_url = FileUrl(
        attribute="image_key",
        required=True,
        allow_none=True,
        metadata={"description": "A topographic image that covers exactly bbox in Web Mercator."},
    )
    thumbnail_url = FileUrl(attribute="thumbnail_key", required=True, allow_none=True)


class SectorsResponseSchema(ResponseSchema):
    sectors = fields.List(fields.Nested(SectorSchema), required=True)


class ManifestFileSchema(Schema):
    key = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
    md5 = fields.String(required=True)


class ManifestResponseSchema(ResponseSchema):
    sector_id = fields.String(attribute="sector.id", required=True)
    version = fields.String(required=True, metadata={"description": "A hash of the files' keys."})
    bbox = create_bounds_field()
    size_bytes = fields.Integer(required=True)
    archives = fields.Nested(ArchivesSchema, required=True)
    files = fields.List(fields.Nested(ManifestFileSchema), required=True)
