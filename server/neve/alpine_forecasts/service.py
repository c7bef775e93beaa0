from datetime import datetime

from sqlalchemy import Select, select

from neve.alpine_forecasts.models import AlpineForecast
from neve.extensions import db


def select_forecasts() -> Select[AlpineForecast]:
    return select(AlpineForecast).order_by(AlpineForecast.issued_at.desc())


def find_latest_forecast() -> AlpineForecast | None:
    return db.session.scalar(select_forecasts().limit(1))


def publish_forecast(forecast: AlpineForecast, issued_at: datetime) -> bool:
    """Add `forecast`, or replace the one with its id. Return whether anything changed."""
    stored_forecast = db.session.merge(forecast)
    has_changes = db.session.is_modified(stored_forecast)
    if has_changes:
        stored_forecast.issued_at = issued_at
    return has_changes
