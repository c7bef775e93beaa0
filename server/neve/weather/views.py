from flask import Blueprint, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.feeds.forms import SourceForm
from neve.weather.models import FORECAST_SOURCE_ID, ForecastSource
from neve.weather.service import build_forecast_source, find_forecast_source

blueprint = Blueprint(
    "weather", __name__, url_prefix="/feeds/forecast", template_folder="templates"
)


@blueprint.route("", methods=["GET", "POST"])
def edit_source() -> ResponseReturnValue:
    stored_source = find_forecast_source()
    form = SourceForm(obj=stored_source)
    if form.process_submission(stored_source or build_forecast_source()):
        record_action("Configured the public forecast")
        db.session.commit()
        flash(gettext("The feed is saved."))
        return redirect(url_for("console.feeds.list_feeds"))
    return render_form("weather/form.html", form, source=stored_source)


@blueprint.post("/delete")
def delete_source() -> ResponseReturnValue:
    db.session.delete(db.get_or_404(ForecastSource, FORECAST_SOURCE_ID))
    record_action("Deleted the public forecast feed")
    db.session.commit()
    flash(gettext("The feed is deleted."))
    return redirect(url_for("console.feeds.list_feeds"))
