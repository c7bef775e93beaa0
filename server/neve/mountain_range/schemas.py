from typing import Any
from zoneinfo import available_timezones

from marshmallow import Schema, ValidationError, fields, validate, validates, validates_schema
from shapely import is_valid_reason
from shapely.errors import ShapelyError
from shapely.geometry import shape

from neve.api.schemas import AreaSchema, ResponseSchema, create_bounds_field
from neve.database import JsonObject
from neve.maps.schemas import RangeMapSchema


class EmergencyContactSchema(Schema):
    name_fr = fields.String(required=True)
    name_en = fields.String(required=True)
    phone = fields.String(
        required=True,
        validate=validate.Regexp(
            r"^\+?[0-9(][0-9 ().-]+$", error="Expected a telephone number, got {input!r}."
        ),
    )


class AttributionSchema(Schema):
    text_fr = fields.String(required=True)
    text_en = fields.String(required=True)
    url = fields.Url(load_default=None, schemes={"http", "https"})


class RangeSettingsSchema(Schema):
    name = fields.String(required=True, validate=validate.Length(min=1, max=100))
    time_zone = fields.String(required=True, metadata={"description": "IANA time zone name."})
    bounds = create_bounds_field()
    treeline_elevation_m = fields.Integer(
        required=True, metadata={"description": "Lower limit of the treeline band."}
    )
    alpine_elevation_m = fields.Integer(
        required=True, metadata={"description": "Lower limit of the alpine band."}
    )
    forecast_area = fields.Nested(
        AreaSchema,
        load_default=None,
        metadata={"description": "Area that the bulletin covers; null means the whole range."},
    )
    emergency_contacts = fields.List(fields.Nested(EmergencyContactSchema), load_default=list)
    attributions = fields.List(fields.Nested(AttributionSchema), load_default=list)

    @validates("time_zone")
    def validate_time_zone(self, time_zone: str, **_: Any) -> None:
        if time_zone not in available_timezones():
            raise ValidationError(f"Expected an IANA time zone name, got {time_zone!r}.")

    @validates("bounds")
    def validate_bounds(self, bounds: list[float], **_: Any) -> None:
        west, south, east, north = bounds
        if not (-180 <= west < east <= 180 and -85 <= south < north <= 85):
            raise ValidationError(f"Expected west, south, east, north in degrees, got {bounds}.")

    @validates("forecast_area")
    def validate_forecast_area(self, area: JsonObject | None, **_: Any) -> None:
        if area is None:
            return
        try:
            geometry = shape(area)
        except (ValueError, TypeError, LookupError, ShapelyError) as error:
            raise ValidationError(f"Invalid polygon coordinates: {error}") from error
        if geometry.is_empty or not geometry.is_valid:
            raise ValidationError(f"Empty or invalid polygon: {is_valid_reason(geometry)}.")

    @validates_schema
    def validate_band_order(self, settings: JsonObject, **_: Any) -> None:
        if settings["alpine_elevation_m"] <= settings["treeline_elevation_m"]:
            raise ValidationError("Must be above treeline_elevation_m.", "alpine_elevation_m")


class RangeSchema(RangeSettingsSchema):
    map = fields.Nested(RangeMapSchema, required=True, allow_none=True)


class RangeResponseSchema(ResponseSchema):
    range = fields.Nested(RangeSchema, required=True, allow_none=True)
