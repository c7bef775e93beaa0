from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.stations.forms import StationForm
from neve.stations.models import Station
from neve.stations.service import list_station_histories, list_stations

blueprint = Blueprint("stations", __name__, url_prefix="/stations", template_folder="templates")


@blueprint.get("/")
def show_stations() -> str:
    readings = {history.id: history.readings for history in list_station_histories()}
    return render_template("stations/list.html", stations=list_stations(), readings_by_id=readings)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<station_id>", methods=["GET", "POST"])
def edit_station(station_id: str | None = None) -> ResponseReturnValue:
    stored_station = db.get_or_404(Station, station_id) if station_id else None
    form = StationForm(obj=stored_station)
    if form.process_submission(stored_station or Station()):
        record_action("Saved the station “%(name)s”", name=form.name.data)
        db.session.commit()
        flash(gettext("The station is saved."))
        return redirect(url_for(".show_stations"))
    return render_form("stations/form.html", form, source=stored_station)


@blueprint.post("/<station_id>/delete")
def delete_station(station_id: str) -> ResponseReturnValue:
    station = db.get_or_404(Station, station_id)
    record_action("Deleted the station “%(name)s”", name=station.name)
    db.session.delete(station)
    db.session.commit()
    flash(gettext("The station is deleted."))
    return redirect(url_for(".show_stations"))
