from marshmallow import Schema, fields

from neve.api.schemas import create_bounds_field


class ArchiveSchema(Schema):
    """A PMTiles archive, served at /files/{key}."""

    key = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
    min_zoom = fields.Integer(required=True)
    max_zoom = fields.Integer(required=True)


class ArchivesSchema(Schema):
    elevation = fields.Nested(ArchiveSchema, required=True)
    slope = fields.Nested(ArchiveSchema, required=True)
    vector = fields.Nested(ArchiveSchema, required=True)


class RangeMapSchema(Schema):
    bounds = create_bounds_field()
    resolution_m = fields.Float(
        required=True, metadata={"description": "Longer side of a cell of the elevation model."}
    )
    archives = fields.Nested(ArchivesSchema, required=True)
