from sqlalchemy import Select, select

from neve.alpine_forecasts.models import AlpineForecast
from neve.extensions import db


def select_forecasts() -> Select[AlpineForecast]:
    return select(AlpineForecast).order_by(AlpineForecast.issued_at.desc())


def find_latest_forecast() -> AlpineForecast | None:
    return db.session.scalar(select_forecasts().limit(1))


def publish_forecast(forecast: AlpineForecast) -> AlpineForecast:
    """Add `forecast`, or replace the one with its id, so that a retry adds no second row."""
    return db.session.merge(forecast)
