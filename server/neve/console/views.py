"""The dashboard."""

from flask import Blueprint, render_template

from neve.alpine_forecasts.service import find_latest_forecast
from neve.bulletins import views as bulletin_views
from neve.bulletins.drafts import list_open_drafts
from neve.bulletins.status import find_expiring_revision, get_bulletin_status
from neve.clock import get_current_time
from neve.closures.service import list_active_closures
from neve.console.alerts import EXPIRY_LEAD_TIME
from neve.console.formatting import get_local_date
from neve.console.navigation import SOURCE_SECTIONS
from neve.editors.audit import select_audit_entries
from neve.extensions import db
from neve.feeds.service import list_sources
from neve.maps.service import find_range_map
from neve.mountain_range.service import require_range
from neve.snow_reports.service import find_latest_snow_report

RECENT_ENTRY_COUNT = 5

blueprint = Blueprint("dashboard", __name__)
blueprint.context_processor(bulletin_views.get_template_context)


@blueprint.get("/")
def show_dashboard() -> str:
    today = get_local_date()
    return render_template(
        "console/dashboard.html",
        now=get_current_time(),
        today=today,
        range_name=require_range().name,
        has_map=find_range_map() is not None,
        status=get_bulletin_status(),
        expiring_revision=find_expiring_revision(EXPIRY_LEAD_TIME),
        drafts=list_open_drafts(),
        forecast=find_latest_forecast(),
        snow_report=find_latest_snow_report(),
        closures=list_active_closures(today),
        sources=sorted(list_sources(), key=lambda source: source.state == "ok"),
        source_sections=SOURCE_SECTIONS,
        entries=db.session.scalars(select_audit_entries().limit(RECENT_ENTRY_COUNT)).all(),
    )
