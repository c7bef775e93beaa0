from collections.abc import Sequence
from pathlib import PurePath

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from shapely.geometry import shape

from neve.ates import service
from neve.ates.changes import compute_rating_changes
from neve.ates.forms import AreaUploadForm
from neve.ates.importer import count_ratings, parse_zones
from neve.ates.models import AtesArea
from neve.console.forms import render_form
from neve.database import JsonObject
from neve.editors.audit import record_action
from neve.extensions import db
from neve.map_preview.features import create_feature
from neve.maps.uploads import read_polygon_upload, store_upload

blueprint = Blueprint("ates", __name__, url_prefix="/ates", template_folder="templates")
blueprint.add_app_template_filter(count_ratings)


@blueprint.route("/", methods=["GET", "POST"])
def show_areas() -> ResponseReturnValue:
    form = AreaUploadForm()
    if form.validate_on_submit():
        with form.catch_input_error(form.file):
            upload = form.file.data
            name = form.name.data or PurePath(upload.filename).stem
            service.build_area(name, parse_zones(upload.read(), upload.filename))
            key = store_upload(upload)
            db.session.commit()
            return redirect(url_for(".preview_upload", key=key, name=name))
    areas = service.list_areas()
    return render_form("ates/list.html", form, areas=areas, features=_create_features(areas))


@blueprint.get("/uploads/<key>")
def preview_upload(key: str) -> ResponseReturnValue:
    area = service.build_area(request.args["name"], parse_zones(read_polygon_upload(key), key))
    other_areas = {other.id: other for other in service.list_areas()}
    replaced_area = other_areas.pop(area.id, None)
    return render_template(
        "ates/preview.html",
        area=area,
        replaced_area=replaced_area,
        changes=compute_rating_changes(replaced_area.zones if replaced_area else [], area.zones),
        features=_create_features([*other_areas.values(), area]),
        bounds=shape(area.outline).bounds,
    )


@blueprint.post("/uploads/<key>")
def publish_upload(key: str) -> ResponseReturnValue:
    area = service.import_area(request.args["name"], parse_zones(read_polygon_upload(key), key))
    record_action("Published the ATES zones of “%(name)s”", name=area.name)
    db.session.commit()
    flash(gettext("The zones are published."))
    return redirect(url_for(".show_areas"))


@blueprint.post("/areas/<area_id>/delete")
def delete_area(area_id: str) -> ResponseReturnValue:
    record_action("Deleted the ATES zones of “%(name)s”", name=service.delete_area(area_id).name)
    db.session.commit()
    flash(gettext("The zones are deleted."))
    return redirect(url_for(".show_areas"))


def _create_features(areas: Sequence[AtesArea]) -> list[JsonObject]:
    content = service.describe_zones(areas)
    zones = [create_feature(zone["geometry"], rating=zone["rating"]) for zone in content["zones"]]
    return [*zones, create_feature(content["rated_area"])] if zones else []
