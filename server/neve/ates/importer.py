"""Reads ATES zones from a geodata file."""

from collections.abc import Iterable
from typing import NamedTuple

from shapely import Polygon
from slugify import slugify

from neve.ates.models import ATES_RATINGS, AtesZone
from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.reader import read_features

# Avalanche Canada's files have two layouts of KML <Folder> elements, but the same style ids.
RATINGS_BY_STYLE = {
    "zone_green_style": "simple",
    "zone_blue_style": "challenging",
    "zone_black_style": "complex",
}
OUTLINE_STYLE = "area_styles"
# In order of precedence. Property names are compared as slugs.
RATING_PROPERTIES = ("rating", "ates", "ates-rating", "ates-class", "eeta", "classe", "class")
# CalTopo gives every polygon this property.
CALTOPO_PROPERTY = ("class", "Shape")
RATINGS_BY_NAME = {
    "simple": "simple",
    "challenging": "challenging",
    "exigeant": "challenging",
    "complex": "complex",
    "complexe": "complex",
}
RATINGS_BY_VALUE = RATINGS_BY_NAME | {"1": "simple", "2": "challenging", "3": "complex"}


class RatedPolygon(NamedTuple):
    rating: str
    polygon: Polygon


def parse_zones(content: bytes, file_name: str) -> list[RatedPolygon]:
    """Return the polygons as read. A single unknown class refuses the whole file."""
    features = [
        feature
        for feature in read_features(content, file_name)
        if feature.polygons and feature.style != OUTLINE_STYLE
    ]
    if not features:
        raise InputError("The file holds no polygon with an ATES class.")
    return [
        RatedPolygon(_parse_rating(feature, number), polygon)
        for number, feature in enumerate(features, start=1)
        for polygon in feature.polygons
    ]


def count_ratings(zones: Iterable[RatedPolygon | AtesZone]) -> dict[str, int]:
    ratings = [zone.rating for zone in zones]
    return {rating: ratings.count(rating) for rating in ATES_RATINGS}


def _parse_rating(feature: Feature, number: int) -> str:
    """Read the class from a property, the style or the name. Those that state one must agree."""
    label = f"{number} ({feature.name})" if feature.name else number
    value = _find_rating_value(feature)
    property_rating = RATINGS_BY_VALUE.get(value.lower().removesuffix(".0"))
    if value and property_rating is None:
        raise InputError(
            "Polygon %(label)s has the unknown ATES class “%(value)s”."
            " Expected simple (1), challenging (2) or complex (3).",
            label=label,
            value=value,
        )
    style_rating = RATINGS_BY_STYLE.get(feature.style)
    name_rating = RATINGS_BY_NAME.get(feature.name.lower())
    ratings = {rating for rating in (property_rating, style_rating, name_rating) if rating}
    if not ratings:
        raise InputError(
            "Polygon %(label)s has no ATES class. Give it the name or the “rating” property"
            " simple, challenging or complex.",
            label=label,
        )
    if len(ratings) > 1:
        raise InputError(
            "The name, style and properties of polygon %(label)s state different ATES classes.",
            label=label,
        )
    return ratings.pop()


def _find_rating_value(feature: Feature) -> str:
    values = {
        slugify(name): str(value).strip()
        for name, value in feature.properties.items()
        if value is not None and (name, value) != CALTOPO_PROPERTY
    }
    return next((values[name] for name in RATING_PROPERTIES if values.get(name)), "")
