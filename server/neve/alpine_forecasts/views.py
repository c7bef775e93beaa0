from datetime import timedelta

from flask import Blueprint, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.alpine_forecasts.forms import AlpineForecastForm
from neve.alpine_forecasts.models import AlpineForecast
from neve.alpine_forecasts.service import find_latest_forecast, publish_forecast, select_forecasts
from neve.clock import get_current_time
from neve.console.formatting import get_range_zone, localize_field
from neve.console.forms import render_form
from neve.database import JsonObject
from neve.editors.audit import record_action
from neve.extensions import db

PAGE_SIZE = 5
# From the start of the current hour, so that it lasts until the next day's forecast.
DEFAULT_VALIDITY = timedelta(hours=25)
COPIED_NAMES = (
    "summary_fr",
    "summary_en",
    "text_fr",
    "text_en",
    "freezing_level_m",
    "ridge_wind_direction",
    "ridge_wind_kmh",
)

blueprint = Blueprint(
    "alpine_forecasts", __name__, url_prefix="/alpine-forecasts", template_folder="templates"
)


@blueprint.route("/", methods=["GET", "POST"])
def edit_forecast() -> ResponseReturnValue:
    latest = find_latest_forecast()
    form = AlpineForecastForm(data=_build_form_data(latest if "copy" in request.args else None))
    if form.validate_on_submit():
        forecast = AlpineForecast(**form.data)
        if publish_forecast(forecast, get_current_time()):
            summary = localize_field(forecast, "summary")
            record_action("Published the alpine forecast “%(summary)s”", summary=summary)
        db.session.commit()
        flash(gettext("The alpine forecast is published."))
        return redirect(url_for(".edit_forecast"))
    return render_form(
        "alpine_forecasts/form.html",
        form,
        latest=latest,
        is_expired=latest is not None and latest.valid_until < get_current_time(),
        page=db.paginate(select_forecasts(), per_page=PAGE_SIZE),
    )


def _build_form_data(source: AlpineForecast | None) -> JsonObject:
    now = get_current_time().astimezone(get_range_zone())
    copied_values = {name: getattr(source, name) for name in COPIED_NAMES} if source else {}
    return copied_values | {"valid_until": now.replace(minute=0) + DEFAULT_VALIDITY}
