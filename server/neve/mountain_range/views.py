"""The range settings page."""

from flask import Blueprint, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.map_preview.features import create_feature
from neve.mountain_range.forms import RangeForm
from neve.mountain_range.schemas import list_time_zones
from neve.mountain_range.service import find_range
from neve.mountain_range.settings import lock_settings, read_settings, replace_settings

ENDPOINT_PREFIXES_WITHOUT_RANGE = ("console.static", "console.editors.", "console.range.")

blueprint = Blueprint("range", __name__, url_prefix="/range", template_folder="templates")


def redirect_until_range_exists() -> ResponseReturnValue | None:
    """Run before every console view: the others need the time zone, bounds or bands."""
    if str(request.endpoint).startswith(ENDPOINT_PREFIXES_WITHOUT_RANGE) or find_range():
        return None
    return redirect(url_for("console.range.edit_settings"))


@blueprint.route("/", methods=["GET", "POST"])
def edit_settings() -> ResponseReturnValue:
    if request.method == "POST":
        lock_settings()
    saved_settings = read_settings()
    form = RangeForm(saved_settings)
    if form.validate_on_submit() and (settings := form.load_settings()):
        with form.catch_input_error():
            replace_settings(settings)
            record_action("Saved the range settings")
            db.session.commit()
            flash(gettext("The settings are saved and published."))
            endpoint = ".edit_settings" if saved_settings else "console.dashboard.show_dashboard"
            return redirect(url_for(endpoint))
    area, label = form.saved_area, gettext("Area of the bulletin")
    return render_form(
        "mountain_range/settings.html",
        form,
        settings=saved_settings,
        area_features=[create_feature(area, name=label, is_highlighted=True)] if area else [],
        time_zones=list_time_zones(),
    )
