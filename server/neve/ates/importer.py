"""Reads ATES zones from a geodata file."""

from collections.abc import Iterable
from typing import NamedTuple

from shapely import Polygon
from slugify import slugify

from neve.ates.models import ATES_RATINGS
from neve.errors import InputError
from neve.geodata.features import Feature
from neve.geodata.reader import read_features

# Avalanche Canada's files have two folder layouts, but the same style ids.
RATINGS_BY_STYLE = {
    "zone_green_style": "simple",
    "zone_blue_style": "challenging",
    "zone_black_style": "complex",
}
OUTLINE_STYLE = "area_styles"
# In order of precedence. Property names are compared as slugs.
RATING_PROPERTIES = ("rating", "ates", "ates-rating", "ates-class", "eeta", "classe", "class")
RATINGS_BY_VALUE = {
    **dict.fromkeys(("1", "simple"), "simple"),
    **dict.fromkeys(("2", "challenging", "exigeant"), "challenging"),
    **dict.fromkeys(("3", "complex", "complexe"), "complex"),
}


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


def count_ratings(zones: Iterable[RatedPolygon]) -> dict[str, int]:
    ratings = [zone.rating for zone in zones]
    return {rating: ratings.count(rating) for rating in ATES_RATINGS}


def _parse_rating(feature: Feature, number: int) -> str:
    label = f"{number} ({feature.name})" if feature.name else number
    style_rating = RATINGS_BY_STYLE.get(feature.style)
    value = _find_rating_value(feature)
    if value is None:
        if style_rating is None:
            raise InputError(
                "Polygon %(label)s has no ATES class. Give it a “rating” property:"
                " simple, challenging or complex.",
                label=label,
            )
        return style_rating

    rating = RATINGS_BY_VALUE.get(value.lower().removesuffix(".0"))
    if rating is None:
        raise InputError(
            "Polygon %(label)s has the unknown ATES class “%(value)s”."
            " Expected simple (1), challenging (2) or complex (3).",
            label=label,
            value=value,
        )
    if style_rating not in (None, rating):
        raise InputError(
            "Polygon %(label)s has the class “%(value)s” but the style of another class.",
            label=label,
            value=value,
        )
    return rating


def _find_rating_value(feature: Feature) -> str | None:
    values = {
        slugify(name): str(value).strip()
        for name, value in feature.properties.items()
        if value is not None
    }
    return next((values[name] for name in RATING_PROPERTIES if values.get(name)), None)
