from datetime import date

from flask import Blueprint, abort, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.formatting import get_local_date
from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.errors import InputError
from neve.extensions import db
from neve.snow_reports.forms import SnowReportForm
from neve.snow_reports.models import SnowReport
from neve.snow_reports.schemas import SnowReportSchema
from neve.snow_reports.service import publish_snow_report, select_snow_reports

PAGE_SIZE = 7

blueprint = Blueprint(
    "snow_reports", __name__, url_prefix="/snow-reports", template_folder="templates"
)


@blueprint.route("/", methods=["GET", "POST"])
def edit_snow_report() -> ResponseReturnValue:
    report_date = _get_requested_date()
    report = db.session.get(SnowReport, report_date)
    form = SnowReportForm(obj=report, version=SnowReportSchema().dump(report))
    if form.validate_on_submit():
        with form.catch_input_error():
            _publish_report(report_date, form)
            flash(gettext("The snow report is published."))
            return redirect(url_for(".edit_snow_report"))
    return render_form(
        "snow_reports/form.html",
        form,
        report_date=report_date,
        is_published=report is not None,
        today=get_local_date(),
        page=db.paginate(select_snow_reports(), per_page=PAGE_SIZE),
    )


@blueprint.post("/delete")
def delete_snow_report() -> ResponseReturnValue:
    report = db.get_or_404(SnowReport, _get_requested_date())
    db.session.delete(report)
    record_action("Deleted the snow report for %(date)s", date=report.date)
    db.session.commit()
    flash(gettext("The snow report was deleted."))
    return redirect(url_for(".edit_snow_report"))


def _get_requested_date() -> date:
    if "date" not in request.args:
        return get_local_date()
    return request.args.get("date", type=date.fromisoformat) or abort(404)


def _publish_report(report_date: date, form: SnowReportForm) -> None:
    if report_date > get_local_date():
        raise InputError("A snow report cannot have a future date.")
    values = {field.name: field.data for field in form if field is not form.version}
    if all(value in (None, "") for value in values.values()):
        raise InputError("Enter at least one measurement or text.")
    if publish_snow_report(SnowReport(date=report_date, **values)):
        record_action("Published the snow report for %(date)s", date=report_date)
    db.session.commit()
