from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from neve.console.forms import render_form
from neve.console.security import allow_request_size
from neve.editors.audit import record_action
from neve.extensions import db
from neve.maps.builds import add_build, list_recent_builds
from neve.maps.forms import MAX_REQUEST_BYTES, TerrainForm
from neve.maps.models import MapBuild
from neve.maps.service import find_range_map
from neve.maps.tasks import notify_worker
from neve.maps.uploads import store_upload
from neve.terrain.model_source import MAX_CELL_SIZE_M, MAX_SIDE_LENGTH_KM, MAX_UNPACKED_SIZE_MB

blueprint = Blueprint("terrain", __name__, url_prefix="/terrain", template_folder="templates")


@blueprint.route("/", methods=["GET", "POST"])
@allow_request_size(MAX_REQUEST_BYTES)
def show_terrain() -> ResponseReturnValue:
    form = TerrainForm()
    if form.validate_on_submit():
        with form.catch_input_error():
            model, extract = form.model.data, form.extract.data
            osm_key = store_upload(extract) if extract else None
            build = add_build("terrain", model.filename, store_upload(model), osm_key)
            record_action("Started a terrain build from %(file_name)s", file_name=model.filename)
            db.session.commit()
            notify_worker()
            return redirect(url_for(".show_build", build_id=build.id))
    return render_form(
        "maps/terrain.html",
        form,
        range_map=find_range_map(),
        builds=list_recent_builds(),
        max_cell_size_m=MAX_CELL_SIZE_M,
        max_side_length_km=MAX_SIDE_LENGTH_KM,
        max_unpacked_size_mb=MAX_UNPACKED_SIZE_MB,
    )


@blueprint.get("/builds/<int:build_id>")
def show_build(build_id: int) -> ResponseReturnValue:
    return render_template("maps/build.html", build=db.get_or_404(MapBuild, build_id))
