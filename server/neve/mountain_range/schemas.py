import json
import re
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import (
    Schema,
    ValidationError,
    fields,
    post_load,
    validate,
    validates,
    validates_schema,
)
from shapely import box, is_valid_reason, to_geojson
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from neve.api.schemas import AreaSchema, ResponseSchema, create_bounds_field
from neve.database import JsonObject
from neve.maps.schemas import RangeMapSchema


@cache
def list_time_zones() -> list[str]:
    # The system lists these two files, which are not zones and which phones do not know.
    return sorted(available_timezones() - {"Factory", "localtime"})


class PhoneNumber(fields.String):
    """Replaces the typographic spaces and dashes of a number pasted from a web page."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        return re.sub("[\u2010-\u2015\u2212]", "-", " ".join(text.split()))


def _require_either_language(values: JsonObject, name: str) -> None:
    if not (values[f"{name}_fr"].strip() or values[f"{name}_en"].strip()):
        raise ValidationError(f"Expected text in {name}_fr or {name}_en.", f"{name}_fr")


class EmergencyContactSchema(Schema):
    name_fr = fields.String(required=True)
    name_en = fields.String(required=True)
    phone = PhoneNumber(
        required=True,
        validate=validate.Regexp(
            r"^\+?[0-9(][0-9 ().-]+$", error="Expected a telephone number, got {input!r}."
        ),
    )

    @validates_schema
    def validate_name(self, contact: JsonObject, **_: Any) -> None:
        _require_either_language(contact, "name")


class AttributionSchema(Schema):
    text_fr = fields.String(required=True)
    text_en = fields.String(required=True)
    url = fields.Url(load_default=None, schemes={"http", "https"})

    @validates_schema
    def validate_text(self, attribution: JsonObject, **_: Any) -> None:
        _require_either_language(attribution, "text")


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
        if time_zone not in list_time_zones():
            raise ValidationError(f"Expected an IANA time zone name, got {time_zone!r}.")

    @validates_schema
    def validate_bounds(self, settings: JsonObject, **_: Any) -> None:
        west, south, east, north = bounds = settings["bounds"]
        if not (-180 <= west < east <= 180 and -85 <= south < north <= 85):
            message = f"Expected west, south, east, north in degrees, got {bounds}."
            raise ValidationError(message, "bounds")

    @validates_schema
    def validate_band_order(self, settings: JsonObject, **_: Any) -> None:
        if settings["alpine_elevation_m"] <= settings["treeline_elevation_m"]:
            raise ValidationError("Must be above treeline_elevation_m.", "alpine_elevation_m")

    @post_load
    def load_forecast_area(self, settings: JsonObject, **_: Any) -> JsonObject:
        """Validate the area, and convert its coordinates to numbers."""
        if settings["forecast_area"] is None:
            return settings
        area = _parse_area(settings["forecast_area"])
        if not area.intersects(box(*settings["bounds"])):
            raise ValidationError("Must overlap bounds.", "forecast_area")
        return settings | {"forecast_area": json.loads(to_geojson(area))}


def _parse_area(geojson: JsonObject) -> BaseGeometry:
    try:
        area = shape(geojson)
    except (ValueError, TypeError, LookupError, ShapelyError) as error:
        raise ValidationError(f"Invalid polygon coordinates: {error}", "forecast_area") from error
    if area.is_empty or not area.is_valid:
        raise ValidationError(
            f"Empty or invalid polygon: {is_valid_reason(area)}.", "forecast_area"
        )
    return area


class RangeSchema(RangeSettingsSchema):
    map = fields.Nested(RangeMapSchema, required=True, allow_none=True)


class RangeResponseSchema(ResponseSchema):
    range = fields.Nested(RangeSchema, required=True, allow_none=True)
