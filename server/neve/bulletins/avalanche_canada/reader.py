"""Converts product JSON to the content of a bulletin."""

import textwrap
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from neve.api.schemas import load_input
from neve.bulletins.avalanche_canada.schemas import (
    BAND_CODES,
    OFF_SEASON,
    ProductIdentitySchema,
    ProductSchema,
)
from neve.bulletins.content import (
    build_day,
    build_empty_content,
    copy_language,
    get_day_date,
    has_danger_level,
    remove_texts,
)
from neve.cells import CELLS, format_cell
from neve.database import JsonObject
from neve.errors import InputError
from neve.inputs.files import validate_file_size
from neve.inputs.json_content import parse_json

MAX_PRODUCT_SIZE_MB = 5
MAX_LISTED_TITLE_LENGTH = 40
# A product does not state its language, but its band labels are translated.
LANGUAGE_BY_TREELINE_LABEL = {"treeline": "en", "limite forestière": "fr"}
SUMMARY_NAMES = {
    "avalanche-summary": "avalanche_summary",
    "snowpack-summary": "snowpack_summary",
    "weather-summary": "weather_summary",
}


@dataclass(frozen=True)
class Product:
    id: str
    title: str
    languages: frozenset[str]
    issued_at: datetime
    valid_until: datetime
    is_off_season: bool
    content: JsonObject


def parse_product(
    content: bytes, selector: str | None = None, default_time_zone: str | None = None
) -> Product:
    """Read one product. `selector` is the id, owner or title that picks it from a list."""
    validate_file_size(len(content), MAX_PRODUCT_SIZE_MB)
    document = parse_json(content)
    if isinstance(document, list):
        document = _select_product(document, selector)
    elif selector:
        document = _select_product([document], selector)
    if isinstance(document, dict) and document.get("id") == "":
        raise InputError("The product is empty: Avalanche Canada has no forecast for that point.")
    product = load_input(ProductSchema(), document)
    return _convert_report(product["id"], product["report"], default_time_zone)


def merge_languages(products: Sequence[Product]) -> Product:
    """Combine the French and English versions of one product."""
    merged, *translations = products
    for translation in translations:
        if translation.id != merged.id:
            raise InputError("The files hold different products. Import one product at a time.")
        if translation.languages & merged.languages:
            raise InputError("Two files have the same language. Pass one file per language.")
        if _get_forecast_values(translation) != _get_forecast_values(merged):
            raise InputError(
                "The French and English products differ in their times, ratings or problems. "
                "Download both again."
            )
        [language] = translation.languages
        content = copy_language(merged.content, translation.content, language)
        merged = replace(merged, content=content, languages=merged.languages | {language})
    return merged


def _get_forecast_values(product: Product) -> tuple[datetime, datetime, JsonObject]:
    return product.issued_at, product.valid_until, remove_texts(product.content)


def _select_product(documents: list[JsonObject], selector: str | None) -> JsonObject:
    if not documents:
        raise InputError("The list of products is empty.")
    identities = load_input(ProductIdentitySchema(many=True), documents)
    matches = [
        document
        for document, identity in zip(documents, identities, strict=True)
        if selector
        in (None, identity["id"], identity["owner"]["value"], identity["report"]["title"])
    ]
    if len(matches) != 1:
        raise InputError(
            "Expected one product, found %(count)s. "
            "Pass --product with the owner, title or id of one of: %(names)s.",
            count=len(matches),
            names=", ".join(_format_identity(identity) for identity in identities),
        )
    return matches[0]


def _format_identity(identity: JsonObject) -> str:
    title = textwrap.shorten(identity["report"]["title"], MAX_LISTED_TITLE_LENGTH, placeholder="…")
    return f"{identity['owner']['value']} ({title})"


def _convert_report(product_id: str, report: JsonObject, default_time_zone: str | None) -> Product:
    if report["valid_until"] <= report["issued_at"]:
        raise InputError("report.validUntil must be later than report.dateIssued.")
    language = _get_language(report)
    texts = {
        "headline": report["highlights"],
        "advice": "\n".join(" ".join(item.split()) for item in report["advice"] or []),
    } | {
        SUMMARY_NAMES[summary["type"]["value"]]: summary["content"]
        for summary in report["summaries"] or []
        if summary["type"]["value"] in SUMMARY_NAMES
    }
    content = build_empty_content() | {
        **{f"{name}_{language}": text or "" for name, text in texts.items()},
        "confidence": report["confidence"]["rating"]["value"] if report["confidence"] else None,
        "days": _convert_days(report["days"], report["timezone"] or default_time_zone),
        "problems": [_convert_problem(problem, language) for problem in report["problems"] or []],
    }
    has_off_season_band = any(
        band["rating"]["value"] == OFF_SEASON
        for day in report["days"]
        for band in day["ratings"].values()
    )
    return Product(
        id=product_id,
        title=report["title"] or "",
        languages=frozenset({language}),
        issued_at=report["issued_at"],
        valid_until=report["valid_until"],
        is_off_season=has_off_season_band and not has_danger_level(content),
        content=content,
    )


def _get_language(report: JsonObject) -> str:
    label = report["days"][0]["ratings"]["tln"]["display"]
    language = LANGUAGE_BY_TREELINE_LABEL.get(label.strip().lower())
    if language is None:
        raise InputError("The band label “%(label)s” is neither French nor English.", label=label)
    return language


def _load_time_zone(name: str | None) -> ZoneInfo:
    if not name:
        raise InputError(
            "The product has no time zone, so the days of its ratings are ambiguous. "
            "Pass --time-zone."
        )
    try:
        return ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError) as error:
        raise InputError("“%(name)s” is not an IANA time zone name.", name=name) from error


def _convert_days(feed_days: list[JsonObject], time_zone: str | None) -> list[JsonObject]:
    zone = _load_time_zone(time_zone)
    days = sorted((_convert_day(feed_day, zone) for feed_day in feed_days), key=get_day_date)
    for day, next_day in pairwise(days):
        if get_day_date(next_day) - get_day_date(day) != timedelta(days=1):
            raise InputError(
                "The ratings are not for consecutive days: %(dates)s.",
                dates=", ".join(day["date"] for day in days),
            )
    return days


def _convert_day(feed_day: JsonObject, zone: ZoneInfo) -> JsonObject:
    band_values = {}
    for code, band in BAND_CODES.items():
        value = feed_day["ratings"][code]["rating"]["value"]
        band_values[band] = "no_rating" if value == OFF_SEASON else value
    # The feed gives an instant, whose UTC date can be the day after the rated one.
    return build_day(feed_day["date"]["value"].astimezone(zone).date(), band_values)


def _convert_problem(problem: JsonObject, language: str) -> JsonObject:
    data = problem["data"]
    problem_type = problem["type"]["value"]
    cells = data["cells"] or [
        format_cell(aspect["value"], band["value"])
        for aspect in data["aspects"] or []
        for band in data["elevations"] or []
    ]
    if not cells:
        raise InputError("The problem %(type)s has no aspect or elevation.", type=problem_type)
    min_likelihood, max_likelihood = data["likelihood"]["value"]
    min_size, max_size = sorted(data["size"].values())
    return {
        "type": problem_type,
        "cells": [cell for cell in CELLS if cell in cells],
        "likelihood": {"min": min_likelihood, "max": max_likelihood},
        "size": {"min": min_size, "max": max_size},
        "description_fr": "",
        "description_en": "",
    } | {f"description_{language}": problem["comment"] or ""}
