"""The content of a bulletin: a JSON object that drafts and revisions share.

In a draft, a band with neither a rating nor a reason has not been filled in yet.
"""

from datetime import date

from neve.cells import BANDS
from neve.database import JsonObject

LANGUAGES = ("fr", "en")
DAY_COUNT = 3
MAX_PROBLEM_COUNT = 5
DANGER_LEVELS = (1, 2, 3, 4, 5)
UNRATED_REASONS = ("no_rating", "early_season", "spring")
CONFIDENCE_LEVELS = ("low", "moderate", "high")
LIKELIHOODS = ("unlikely", "possible", "likely", "very_likely", "certain")
SIZES = (1.0, 1.5, 2.0, 2.5, 3.0, 3.5, 4.0, 4.5, 5.0)
PROBLEM_TYPES = (
    "storm_slab",
    "wind_slab",
    "persistent_slab",
    "deep_persistent_slab",
    "wet_slab",
    "wet_loose",
    "dry_loose",
    "cornice",
    "glide",
)
TEXT_NAMES = (
    "amendment",
    "special_warning",
    "headline",
    "advice",
    "avalanche_summary",
    "snowpack_summary",
    "weather_summary",
)

# A danger level, one of UNRATED_REASONS, or None for a band that is not filled in.
BandValue = int | str | None


def build_day(day_date: date, band_values: dict[str, BandValue]) -> JsonObject:
    day: JsonObject = {"date": day_date.isoformat()}
    for band in BANDS:
        value = band_values.get(band)
        day[band] = value if isinstance(value, int) else None
        day[f"{band}_reason"] = value if isinstance(value, str) else None
    return day


def get_band_value(day: JsonObject, band: str) -> BandValue:
    return day[band] or day[f"{band}_reason"]


def get_day_date(day: JsonObject) -> date:
    return date.fromisoformat(day["date"])


def build_empty_content() -> JsonObject:
    return clear_texts({"confidence": None, "days": [], "problems": []}, *TEXT_NAMES)


def has_danger_level(content: JsonObject) -> bool:
    return any(day[band] for day in content["days"] for band in BANDS)


def list_texts(content: JsonObject, language: str) -> list[str]:
    return [
        *(content[f"{name}_{language}"] for name in TEXT_NAMES),
        *(problem[f"description_{language}"] for problem in content["problems"]),
    ]


def remove_texts(content: JsonObject) -> JsonObject:
    """Return the values that are the same in every language."""
    problems = [
        {name: problem[name] for name in ("type", "cells", "likelihood", "size")}
        for problem in content["problems"]
    ]
    return {"confidence": content["confidence"], "days": content["days"], "problems": problems}


def copy_language(target: JsonObject, source: JsonObject, language: str) -> JsonObject:
    """Return `target` with the `language` texts of `source`, which has the same problems."""
    texts = {f"{name}_{language}": source[f"{name}_{language}"] for name in TEXT_NAMES}
    key = f"description_{language}"
    problems = [
        problem | {key: source_problem[key]}
        for problem, source_problem in zip(target["problems"], source["problems"], strict=True)
    ]
    return target | texts | {"problems": problems}


def clear_texts(content: JsonObject, *names: str) -> JsonObject:
    return content | {f"{name}_{language}": "" for name in names for language in LANGUAGES}
