"""The Feeds page, and the immediate poll of any source."""

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.i18n import translate_error
from neve.extensions import db
from neve.feeds.models import Source
from neve.feeds.polling import poll_source
from neve.reports.service import filter_public_reports, find_report_source, list_reports
from neve.weather.service import find_forecast_source, find_public_forecast

blueprint = Blueprint("feeds", __name__, url_prefix="/feeds", template_folder="templates")

LIST_ENDPOINTS = {
    "forecast": "console.feeds.list_feeds",
    "reports": "console.feeds.list_feeds",
    "station": "console.stations.show_stations",
    "webcam": "console.webcams.show_webcams",
}


@blueprint.get("/")
def list_feeds() -> str:
    reports = list_reports()
    return render_template(
        "feeds/list.html",
        forecast_source=find_forecast_source(),
        forecast=find_public_forecast(),
        report_source=find_report_source(),
        reports=reports,
        public_reports=filter_public_reports(reports),
    )


@blueprint.post("/sources/<source_id>/poll")
def poll_now(source_id: str) -> ResponseReturnValue:
    source = db.get_or_404(Source, source_id)
    poll_source(source)
    db.session.commit()
    if source.error:
        flash(translate_error(source.error), "error")
    else:
        flash(gettext("The source was read."))
    return redirect(url_for(LIST_ENDPOINTS[source.kind]))
