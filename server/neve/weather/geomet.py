"""Parses one item of GeoMet's `citypageweather-realtime` collection."""

import re
from datetime import date, datetime, time, timedelta, tzinfo
from typing import Any

from neve.database import JsonObject
from neve.errors import InputError
from neve.feeds.documents import (
    get_instant,
    get_list,
    get_number,
    get_text,
    get_web_url,
)
from neve.inputs.json_content import parse_json

# The licence prescribes this wording.
ATTRIBUTION_FR = "Source des données : Environnement et Changement climatique Canada"
ATTRIBUTION_EN = "Data Source: Environment and Climate Change Canada"

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
DAY_START = time(6)
NIGHT_START = time(18)
PERIOD_LENGTH = timedelta(hours=12)
ICON_CODES_BY_SKY = {
    "clear": (0, 1, 30, 31),
    "partly_cloudy": (2, 4, 5, 22, 32, 34, 35),
    "cloudy": (3, 10, 33),
    "snow": (8, 16, 17, 18, 26, 38),
    "rain": (6, 11, 12, 13, 28, 36),
    "mixed": (7, 14, 15, 27, 37),
    "fog": (20, 21, 23, 24, 44),
    "wind": (25, 40, 43, 45),
    "storm": (9, 19, 39, 41, 42, 46, 47, 48),
}


def parse_forecast(content: bytes, zone: tzinfo) -> JsonObject:
    """Return the forecast in the shape of PublicForecastSchema, with periods dated in `zone`."""
    feature = parse_json(content)
    issued_at = get_instant(feature, "properties.forecastGroup.timestamp.en")
    if issued_at is None:
        raise InputError("The response is not a GeoMet city forecast: it has no issue time.")

    local_issue_time = issued_at.astimezone(zone)
    periods = [
        period
        for index, item in enumerate(get_list(feature, "properties.forecastGroup.forecasts"))
        if (period := _parse_period(item, index, local_issue_time))
    ]
    if not periods:
        raise InputError("The forecast has no readable period.")

    return {
        "issued_at": issued_at,
        **_read_text_pair(feature, "properties.name", "location"),
        "sunrise_at": get_instant(feature, "properties.riseSet.sunrise.en"),
        "sunset_at": get_instant(feature, "properties.riseSet.sunset.en"),
        "attribution_fr": ATTRIBUTION_FR,
        "attribution_en": ATTRIBUTION_EN,
        "warnings": _parse_warnings(get_list(feature, "properties.warnings")),
        "periods": periods,
    }


def _read_text_pair(item: Any, path: str, name: str) -> dict[str, str]:
    return {f"{name}_{language}": get_text(item, f"{path}.{language}") for language in ("fr", "en")}


def _parse_warnings(items: list[Any]) -> list[JsonObject]:
    warnings: list[JsonObject] = [
        {
            "type": get_text(item, "type.en").lower(),
            **_read_text_pair(item, "description", "title"),
            "url_fr": get_web_url(item, "url.fr"),
            "url_en": get_web_url(item, "url.en"),
            "issued_at": get_instant(item, "eventIssue.en"),
            "expires_at": get_instant(item, "expiryTime.en"),
        }
        for item in items
    ]
    return [
        warning
        for warning in warnings
        if warning["type"] != "ended" and (warning["title_fr"] or warning["title_en"])
    ]


def _parse_period(item: Any, index: int, local_issue_time: datetime) -> JsonObject | None:
    weekday, _, suffix = get_text(item, "period.value.en").lower().partition(" ")
    texts = _read_text_pair(item, "textSummary", "text")
    if weekday not in WEEKDAYS or not any(texts.values()):
        return None

    # A forecast issued after midnight can still begin with the previous day's night.
    approximate_date = local_issue_time.date() + timedelta(days=index // 2)
    period_date = _find_nearest_date(approximate_date, WEEKDAYS.index(weekday))
    is_night = suffix == "night"
    starts_at = datetime.combine(
        period_date, NIGHT_START if is_night else DAY_START, local_issue_time.tzinfo
    )
    percentages = [int(text) for text in re.findall(r"\b(\d\d?|100) percent", texts["text_en"])]
    return {
        **_read_text_pair(item, "period.textForecastName", "name"),
        "date": period_date,
        "is_night": is_night,
        "starts_at": min(starts_at, local_issue_time) if index == 0 else starts_at,
        # Arithmetic in one zone is wall-clock arithmetic, so a night ends at 06:00 across DST.
        "ends_at": starts_at + PERIOD_LENGTH,
        **_read_text_pair(item, "abbreviatedForecast.textSummary", "summary"),
        **texts,
        "sky": _read_sky(item),
        "temp_c": _read_temperature(item, "low" if is_night else "high"),
        "pop_pct": max(percentages, default=None),
        "snow_cm": _read_accumulation(item, "snow", "cm"),
        "rain_mm": _read_accumulation(item, "rain", "mm"),
    }


def _find_nearest_date(approximate_date: date, weekday_index: int) -> date:
    nearby_dates = (approximate_date + timedelta(days=offset) for offset in range(-3, 4))
    return next(day for day in nearby_dates if day.weekday() == weekday_index)


def _read_sky(item: Any) -> str | None:
    icon_code = get_number(item, "abbreviatedForecast.icon.value")
    return next((sky for sky, codes in ICON_CODES_BY_SKY.items() if icon_code in codes), None)


def _read_temperature(item: Any, preferred_class: str) -> float | None:
    temperatures = get_list(item, "temperatures.temperature")
    preferred = [entry for entry in temperatures if get_text(entry, "class.en") == preferred_class]
    candidates = preferred or temperatures
    return get_number(candidates[0], "value.en") if candidates else None


def _read_accumulation(item: Any, name: str, unit: str) -> float | None:
    path = "precipitation.accumulation"
    kind = (get_text(item, f"{path}.name.en"), get_text(item, f"{path}.amount.units.en"))
    return get_number(item, f"{path}.amount.value.en") if kind == (name, unit) else None
