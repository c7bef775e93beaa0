"""Schemas and fields that several endpoints use."""

from datetime import UTC
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from neve.errors import InputError


class Instant(fields.AwareDateTime):
    """An instant, serialized in UTC with a `Z` suffix and whole seconds."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ") if value else None


class ResponseSchema(Schema):
    fetched_at = Instant(required=True)


class ErrorSchema(ResponseSchema):
    code = fields.Integer(required=True)
    message = fields.String(required=True)


class AreaSchema(Schema):
    """A GeoJSON Polygon or MultiPolygon in WGS 84."""

    type = fields.String(required=True, validate=validate.OneOf(["Polygon", "MultiPolygon"]))
    coordinates = fields.List(fields.Raw(), required=True)


def create_point_field() -> fields.List:
    return fields.List(
        fields.Float(),
        required=True,
        validate=validate.Length(equal=2),
        metadata={"description": "Longitude, latitude."},
    )


def create_bounds_field() -> fields.List:
    return fields.List(
        fields.Float(),
        required=True,
        validate=validate.Length(equal=4),
        metadata={"description": "West, south, east, north, in degrees."},
    )


def load_input(schema: Schema, value: Any) -> Any:
    """Deserialize `value`, or raise an InputError that names each invalid field."""
    try:
        return schema.load(value)
    except ValidationError as error:
        raise InputError(" ".join(list_validation_messages(error.messages))) from error


def list_validation_messages(messages: Any, path: tuple[str, ...] = ()) -> list[str]:
    if not isinstance(messages, dict):
        return [f"{'.'.join(path)}: {message}" if path else message for message in messages]
    return [
        message
        for name, nested_messages in messages.items()
        for message in list_validation_messages(
            nested_messages, path if name == "_schema" else (*path, str(name))
        )
    ]
