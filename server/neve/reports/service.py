from datetime import date, timedelta

from sqlalchemy import delete, select

from neve.clock import get_current_time
from neve.extensions import db
from neve.reports.models import REPORT_SOURCE_ID, Report, ReportSource

REPORT_WINDOW = timedelta(days=14)
MAX_PUBLIC_REPORT_COUNT = 20


def find_report_source() -> ReportSource | None:
    return db.session.get(ReportSource, REPORT_SOURCE_ID)


def build_report_source(url: str = "") -> ReportSource:
    return ReportSource(id=REPORT_SOURCE_ID, name="Mountain Information Network", url=url)


def get_window_start_date() -> date:
    return (get_current_time() - REPORT_WINDOW).date()


def list_reports() -> list[Report]:
    """Return the reports observed within REPORT_WINDOW, hidden ones included, newest first."""
    query = (
        select(Report)
        .where(Report.observed_on >= get_window_start_date())
        .order_by(Report.submitted_at.desc(), Report.id)
    )
    return list(db.session.scalars(query))


def filter_public_reports(reports: list[Report]) -> list[Report]:
    return [report for report in reports if not report.is_hidden][:MAX_PUBLIC_REPORT_COUNT]


def list_public_reports() -> list[Report]:
    return filter_public_reports(list_reports())


def prune_reports() -> None:
    db.session.execute(delete(Report).where(Report.observed_on < get_window_start_date()))
