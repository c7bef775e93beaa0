"""Environment and Climate Change Canada's GeoMet city forecast."""

from datetime import datetime, time, timedelta
from typing import Any, NamedTuple

from babel.dates import format_date
from flask import Blueprint

from dev.server.external.timeline import RANGE_ZONE, format_instant
from neve.clock import get_current_time
from neve.database import JsonObject

blueprint = Blueprint("external_geomet", __name__)

ISSUE_TIMES = (time(5), time(11, 30), time(15, 45))


class Outlook(NamedTuple):
    icon_code: int
    temp_c: int
    summary_en: str
    summary_fr: str
    text_en: str = ""
    text_fr: str = ""
    snow_cm: int | None = None


DAY_OUTLOOKS = [
    Outlook(
        8,
        -11,
        "Chance of flurries",
        "Possibilité d'averses de neige",
        "Cloudy with 60 percent chance of flurries. Clearing near noon. "
        "Wind northwest 30 km/h gusting to 50.",
        "Nuageux avec 60 pour cent de probabilité d'averses de neige. Dégagement en mi-journée. "
        "Vents du nord-ouest de 30 km/h avec rafales à 50.",
    ),
    Outlook(0, -13, "Sunny", "Ensoleillé"),
    Outlook(17, -8, "Snow", "Neige", "Snow. Amount 10 cm.", "Neige. Accumulation de 10 cm.", 10),
    Outlook(2, -10, "A mix of sun and cloud", "Alternance de soleil et de nuages"),
    Outlook(10, -6, "Cloudy", "Nuageux"),
    Outlook(16, -4, "Periods of snow", "Neige intermittente"),
    Outlook(1, -12, "Mainly sunny", "Généralement ensoleillé"),
]
NIGHT_OUTLOOKS = [
    Outlook(
        38,
        -21,
        "Chance of flurries",
        "Possibilité d'averses de neige",
        "Partly cloudy with 30 percent chance of flurries. Blowing snow over higher terrain. "
        "Wind northwest 40 km/h gusting to 60.",
        "Partiellement nuageux avec 30 pour cent de probabilité d'averses de neige. Poudrerie sur "
        "les terrains montagneux. Vents du nord-ouest de 40 km/h avec rafales à 60.",
    ),
    Outlook(32, -17, "Cloudy periods", "Passages nuageux"),
    Outlook(
        16,
        -12,
        "Chance of flurries",
        "Possibilité d'averses de neige",
        "Cloudy with 40 percent chance of flurries.",
        "Nuageux avec 40 pour cent de probabilité d'averses de neige.",
    ),
    Outlook(30, -19, "Clear", "Dégagé"),
    Outlook(16, -9, "Periods of snow", "Neige intermittente"),
    Outlook(32, -16, "Cloudy periods", "Passages nuageux"),
]


@blueprint.get("/geomet/collections/citypageweather-realtime/items/qc-z1")
def get_forecast() -> JsonObject:
    issued_at = get_latest_issue_time()
    today = get_current_time().astimezone(RANGE_ZONE).date()
    return {
        "type": "Feature",
        "id": "qc-z1",
        "geometry": {"type": "Point", "coordinates": [-63.0, 48.56]},
        "properties": {
            "lastUpdated": format_instant(get_current_time()),
            "name": build_pair("Monts Boréaux"),
            "forecastGroup": {
                "timestamp": build_time_pair(issued_at),
                "forecasts": build_periods(issued_at),
            },
            "riseSet": {
                "sunrise": build_time_pair(datetime.combine(today, time(7, 9), RANGE_ZONE)),
                "sunset": build_time_pair(datetime.combine(today, time(15, 48), RANGE_ZONE)),
            },
            "warnings": [build_warning(issued_at)],
        },
    }


def get_latest_issue_time() -> datetime:
    now = get_current_time().astimezone(RANGE_ZONE)
    candidates = [
        datetime.combine(day, issue_time, RANGE_ZONE)
        for day in (now.date() - timedelta(days=1), now.date())
        for issue_time in ISSUE_TIMES
    ]
    return max(candidate for candidate in candidates if candidate <= now)


def build_pair(english: Any, french: Any = None) -> JsonObject:
    return {"en": english, "fr": english if french is None else french}


def build_time_pair(instant: datetime) -> JsonObject:
    return build_pair(format_instant(instant))


def build_warning(issued_at: datetime) -> JsonObject:
    return {
        "type": build_pair("warning"),
        "alertColourLevel": build_pair("yellow"),
        "description": build_pair("YELLOW WARNING - WIND", "AVERTISSEMENT JAUNE - VENT"),
        "eventIssue": build_time_pair(issued_at),
        "expiryTime": build_time_pair(issued_at + timedelta(hours=16)),
        "url": build_pair("https://weather.example/warnings", "https://meteo.example/alertes"),
    }


def build_periods(issued_at: datetime) -> list[JsonObject]:
    # The afternoon issue begins with the night.
    first_index = 1 if issued_at.time() == ISSUE_TIMES[-1] else 0
    return [build_period(issued_at, index) for index in range(first_index, 13)]


def build_period(issued_at: datetime, index: int) -> JsonObject:
    day_index, is_night = divmod(index, 2)
    outlook = (NIGHT_OUTLOOKS if is_night else DAY_OUTLOOKS)[day_index]
    extreme_en, extreme_fr = ("Low", "Minimum") if is_night else ("High", "Maximum")
    period = {
        "period": build_period_names(issued_at, index),
        "textSummary": build_pair(
            f"{outlook.text_en or outlook.summary_en + '.'} {extreme_en} minus {-outlook.temp_c}.",
            f"{outlook.text_fr or outlook.summary_fr + '.'} {extreme_fr} moins {-outlook.temp_c}.",
        ),
        "abbreviatedForecast": {
            "icon": {"format": "gif", "value": outlook.icon_code},
            "textSummary": build_pair(outlook.summary_en, outlook.summary_fr),
        },
        "temperatures": {
            "temperature": [
                {"class": build_pair(extreme_en.lower()), "value": build_pair(outlook.temp_c)}
            ]
        },
    }
    if outlook.snow_cm:
        amount = {"units": build_pair("cm"), "value": build_pair(outlook.snow_cm)}
        accumulation = {"name": build_pair("snow", "neige"), "amount": amount}
        period["precipitation"] = {"accumulation": accumulation}
    return period


def build_period_names(issued_at: datetime, index: int) -> JsonObject:
    day_index, is_night = divmod(index, 2)
    day = issued_at.date() + timedelta(days=day_index)
    name_en = format_date(day, "EEEE", "en") + (" night" if is_night else "")
    name_fr = format_date(day, "EEEE", "fr") + (" soir et nuit" if is_night else "")
    relative_names = {0: ("Today", "Aujourd'hui"), 1: ("Tonight", "Ce soir et cette nuit")}
    return {
        "textForecastName": build_pair(*relative_names.get(index, (name_en, name_fr.capitalize()))),
        "value": build_pair(name_en, name_fr),
    }
