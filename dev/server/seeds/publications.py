"""Keeps the sample publications current, and leaves what editors published in place."""

import json
from datetime import date, datetime, time, timedelta

from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from neve.alpine_forecasts.models import AlpineForecast
from neve.alpine_forecasts.service import find_latest_forecast, publish_forecast
from neve.bulletins.content import LANGUAGES, build_day, build_empty_content
from neve.bulletins.phrases import add_phrase
from neve.bulletins.service import (
    RevisionValues,
    find_current_revision,
    has_season_ended,
    publish_bulletin,
)
from neve.clock import get_current_time
from neve.closures.models import Closure
from neve.closures.service import publish_closure
from neve.database import JsonObject
from neve.extensions import db
from neve.mountain_range.service import require_range
from neve.routes.models import Route
from neve.sectors.models import Sector
from neve.snow_reports.models import SnowReport
from neve.snow_reports.service import find_latest_snow_report, publish_snow_report

SAMPLE = json.loads((SAMPLE_RANGE_DIRECTORY / "publications.json").read_bytes())
BULLETIN_ISSUE_TIME = time(18)
FORECAST_ISSUE_TIME = time(17)
ADVICE_ITEM_COUNT = 4
ONE_DAY = timedelta(days=1)


def seed_current_publications() -> None:
    now = get_current_time().astimezone(require_range().zone_info)
    is_first_run = find_current_revision() is None
    if is_first_run:
        for phrase in SAMPLE["advice_phrases"]:
            add_phrase(**phrase)
        _seed_closures(now.date())
    _renew_bulletin(now)
    _renew_alpine_forecast(now)
    _renew_snow_report(now.date())
    _renew_closures(now.date())


def get_last_occurrence(time_of_day: time, now: datetime) -> datetime:
    occurrence = datetime.combine(now.date(), time_of_day, now.tzinfo)
    return occurrence if occurrence <= now else occurrence - ONE_DAY


def build_sample_content(first_date: date) -> JsonObject:
    days = [
        build_day(first_date + index * ONE_DAY, ratings)
        for index, ratings in enumerate(SAMPLE["ratings"])
    ]
    phrases = SAMPLE["advice_phrases"][:ADVICE_ITEM_COUNT]
    advice = {
        f"advice_{language}": "\n".join(phrase[f"text_{language}"] for phrase in phrases)
        for language in LANGUAGES
    }
    return build_empty_content() | SAMPLE["bulletin"] | advice | {"days": days}


def _renew_bulletin(now: datetime) -> None:
    issued_at = get_last_occurrence(BULLETIN_ISSUE_TIME, now)
    current = find_current_revision()
    if has_season_ended(current):
        return
    if current and (current.valid_until > now or current.issued_at >= issued_at):
        return
    valid_until = issued_at + ONE_DAY
    content = build_sample_content(valid_until.date())
    values = RevisionValues(content, valid_until, next_update_at=valid_until, author_name="")
    publish_bulletin(f"sample-{valid_until.date()}", issued_at, values)


def _renew_alpine_forecast(now: datetime) -> None:
    issued_at = get_last_occurrence(FORECAST_ISSUE_TIME, now)
    latest = find_latest_forecast()
    if latest and (latest.valid_until > now or latest.issued_at >= issued_at):
        return
    forecast = AlpineForecast(
        id=f"sample-{issued_at.date()}",
        valid_until=issued_at + ONE_DAY,
        **SAMPLE["alpine_forecast"],
    )
    publish_forecast(forecast, issued_at)


def _renew_snow_report(today: date) -> None:
    latest = find_latest_snow_report()
    if latest is None or latest.date < today:
        publish_snow_report(SnowReport(date=today, **SAMPLE["snow_report"]))


def _seed_closures(today: date) -> None:
    for sample in SAMPLE["closures"]:
        values = dict(sample)
        ends_on = today + values.pop("duration_days") * ONE_DAY
        closure = Closure(starts_on=today - ONE_DAY, ends_on=ends_on, **values)
        target_model = Sector if closure.sector_id else Route
        if db.session.get(target_model, closure.sector_id or closure.route_id):
            publish_closure(closure)


def _renew_closures(today: date) -> None:
    """Extend the sample closures that ran their full duration; an editor ended the others."""
    for sample in SAMPLE["closures"]:
        closure = db.session.get(Closure, sample["id"])
        duration = sample["duration_days"] * ONE_DAY
        if closure is None or closure.ends_on != closure.starts_on + ONE_DAY + duration:
            continue
        if closure.ends_on < today:
            closure.starts_on, closure.ends_on = today - ONE_DAY, today + duration
