from flask import Blueprint, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.reports.forms import ReportSourceForm
from neve.reports.models import REPORT_SOURCE_ID, Report, ReportSource
from neve.reports.service import build_report_source, find_report_source

blueprint = Blueprint("reports", __name__, url_prefix="/feeds/reports", template_folder="templates")


@blueprint.route("", methods=["GET", "POST"])
def edit_source() -> ResponseReturnValue:
    stored_source = find_report_source()
    form = ReportSourceForm(obj=stored_source)
    if form.process_submission(stored_source or build_report_source()):
        record_action("Configured the network reports")
        return _commit_and_redirect(gettext("The feed is saved."))
    return render_form("reports/form.html", form, source=stored_source)


@blueprint.post("/delete")
def delete_source() -> ResponseReturnValue:
    db.session.delete(db.get_or_404(ReportSource, REPORT_SOURCE_ID))
    record_action("Deleted the network reports feed")
    return _commit_and_redirect(gettext("The feed is deleted."))


@blueprint.post("/<report_id>/hide")
def hide_report(report_id: str) -> ResponseReturnValue:
    report = db.get_or_404(Report, report_id)
    report.is_hidden = True
    record_action("Hid the network report “%(title)s”", title=report.title)
    return _commit_and_redirect(gettext("The report is hidden from the app."))


@blueprint.post("/<report_id>/restore")
def restore_report(report_id: str) -> ResponseReturnValue:
    report = db.get_or_404(Report, report_id)
    report.is_hidden = False
    record_action("Restored the network report “%(title)s”", title=report.title)
    return _commit_and_redirect(gettext("The report is no longer hidden."))


def _commit_and_redirect(message: str) -> ResponseReturnValue:
    db.session.commit()
    flash(message)
    return redirect(url_for("console.feeds.list_feeds"))
