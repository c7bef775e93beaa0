from sqlalchemy import Select, select

from neve.extensions import db
from neve.snow_reports.models import SnowReport


def select_snow_reports() -> Select[SnowReport]:
    return select(SnowReport).order_by(SnowReport.date.desc())


def find_latest_snow_report() -> SnowReport | None:
    return db.session.scalar(select_snow_reports().limit(1))


def publish_snow_report(report: SnowReport) -> bool:
    """Add `report`, or replace the one with its date. Return whether anything changed."""
    return db.session.is_modified(db.session.merge(report))
