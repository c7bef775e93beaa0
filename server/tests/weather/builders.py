from neve.weather.service import build_forecast_source
from tests.feeds.builders import encode_json, save_source


def build_pair(english, french=None):
    return {"en": english, "fr": english if french is None else french}


def build_period(day="Tuesday", text="Sunny.", temperatures=(("high", -11),), **overrides):
    return {
        "period": {
            "value": build_pair(day),
            "textForecastName": build_pair("Today", "Aujourd'hui"),
        },
        "textSummary": build_pair(text, "Ensoleillé."),
        "abbreviatedForecast": {
            "icon": {"value": 0},
            "textSummary": build_pair("Sunny", "Ensoleillé"),
        },
        "temperatures": {
            "temperature": [
                {"class": build_pair(name), "value": build_pair(value)}
                for name, value in temperatures
            ]
        },
    } | overrides


def build_warning(warning_type="warning", url="https://weather.test/warnings"):
    return {
        "type": build_pair(warning_type),
        "description": build_pair("WIND WARNING", "AVERTISSEMENT DE VENT"),
        "url": build_pair(url),
        "eventIssue": build_pair("2027-01-12T16:00:00Z"),
        "expiryTime": build_pair("2027-01-13T08:00:00Z"),
    }


def encode_forecast(periods=None, issued_at="2027-01-12T16:30:00Z", warnings=(), name="Test Site"):
    properties = {
        "lastUpdated": "2027-01-12T17:59:00Z",
        "name": build_pair(name),
        "forecastGroup": {
            "timestamp": build_pair(issued_at),
            "forecasts": [build_period()] if periods is None else periods,
        },
        "riseSet": {
            "sunrise": build_pair("2027-01-12T12:09:00Z"),
            "sunset": build_pair("2027-01-12T20:48:00Z"),
        },
        "warnings": warnings,
    }
    return encode_json({"type": "Feature", "properties": properties})


def create_forecast_source(url="https://weather.test/items/qc-1"):
    return save_source(build_forecast_source(url))
