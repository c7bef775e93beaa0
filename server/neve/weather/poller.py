from neve.database import JsonObject
from neve.errors import InputError
from neve.feeds.history import is_in_future
from neve.feeds.http import Fetch
from neve.mountain_range.service import require_range
from neve.weather.geomet import parse_forecast
from neve.weather.models import ForecastSource
from neve.weather.schemas import PublicForecastSchema


def fetch_forecast(source: ForecastSource, fetch: Fetch) -> JsonObject:
    zone = require_range().zone_info
    forecast = parse_forecast(fetch(source.url, params={"f": "json"}).content, zone)
    if is_in_future(forecast["issued_at"]):
        raise InputError("The forecast’s issue time is in the future.")
    return forecast


def poll_forecast(source: ForecastSource, fetch: Fetch) -> None:
    forecast = fetch_forecast(source, fetch)
    if source.latest_data_at is None or forecast["issued_at"] >= source.latest_data_at:
        source.forecast = PublicForecastSchema().dump(forecast)
        source.latest_data_at = forecast["issued_at"]
