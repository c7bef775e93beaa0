from neve.database import JsonObject
from neve.extensions import db
from neve.weather.models import FORECAST_SOURCE_ID, ForecastSource
from neve.weather.schemas import PublicForecastSchema


def find_forecast_source() -> ForecastSource | None:
    return db.session.get(ForecastSource, FORECAST_SOURCE_ID)


def build_forecast_source(url: str = "") -> ForecastSource:
    return ForecastSource(id=FORECAST_SOURCE_ID, name="GeoMet", url=url)


def find_public_forecast() -> JsonObject | None:
    source = find_forecast_source()
    return PublicForecastSchema().load(source.forecast) if source and source.forecast else None


def delete_forecast(source: ForecastSource) -> None:
    source.forecast = None
