from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from shapely.geometry import box, mapping

from neve.console.forms import render_form
from neve.database import JsonObject
from neve.editors.audit import record_action
from neve.extensions import db
from neve.map_preview.features import create_feature
from neve.maps.builds import add_build, list_recent_builds
from neve.maps.tasks import notify_worker
from neve.maps.uploads import read_polygon_upload, store_upload
from neve.sectors import service
from neve.sectors.forms import SectorForm, SectorUploadForm
from neve.sectors.importer import parse_sectors
from neve.sectors.manifests import build_manifests
from neve.sectors.models import Sector

blueprint = Blueprint("sectors", __name__, url_prefix="/sectors", template_folder="templates")


@blueprint.route("/", methods=["GET", "POST"])
def show_sectors() -> ResponseReturnValue:
    form = SectorUploadForm()
    if form.validate_on_submit():
        with form.catch_input_error(form.file):
            upload = form.file.data
            service.resolve_sectors(parse_sectors(upload.read(), upload.filename))
            key = store_upload(upload)
            db.session.commit()
            return redirect(url_for(".preview_upload", key=key, file_name=upload.filename))
    sectors = service.list_sectors()
    return render_form(
        "sectors/list.html",
        form,
        manifests=build_manifests(sectors),
        builds=list_recent_builds(),
        features=[
            _create_sector_feature(sector, url=url_for(".edit_sector", sector_id=sector.id))
            for sector in sectors
        ],
    )


@blueprint.route("/uploads/<key>", methods=["GET", "POST"])
def preview_upload(key: str) -> ResponseReturnValue:
    file_name = request.args["file_name"]
    sectors = service.resolve_sectors(parse_sectors(read_polygon_upload(key), file_name))
    if request.method == "POST":
        build = add_build("sectors", file_name, key)
        record_action("Started a sector build from %(file_name)s", file_name=file_name)
        db.session.commit()
        notify_worker()
        return redirect(url_for("console.terrain.show_build", build_id=build.id))

    stored_sectors = {sector.id: sector for sector in service.list_sectors()}
    resulting_sectors = stored_sectors | {sector.id: sector for sector in sectors}
    return render_template(
        "sectors/preview.html",
        file_name=file_name,
        sectors=sectors,
        stored_sectors=stored_sectors,
        features=[
            _create_sector_feature(sector, is_highlighted=sector in sectors)
            for sector in resulting_sectors.values()
        ],
    )


@blueprint.route("/<sector_id>", methods=["GET", "POST"])
def edit_sector(sector_id: str) -> ResponseReturnValue:
    sector = db.get_or_404(Sector, sector_id)
    form = SectorForm(obj=sector)
    if form.validate_on_submit():
        with form.catch_input_error(form.name):
            if form.name.data != sector.name:
                record_action(
                    "Renamed the sector “%(old)s” to “%(new)s”", old=sector.name, new=form.name.data
                )
                service.rename_sector(sector, form.name.data)
                db.session.commit()
            flash(gettext("The sector is saved."))
            return redirect(url_for(".show_sectors"))
    return render_form(
        "sectors/form.html",
        form,
        sector=sector,
        manifest=build_manifests([sector])[0],
        features=[_create_sector_feature(sector, is_highlighted=True)],
    )


@blueprint.post("/<sector_id>/delete")
def delete_sector(sector_id: str) -> ResponseReturnValue:
    record_action("Deleted the sector “%(name)s”", name=service.delete_sector(sector_id).name)
    db.session.commit()
    flash(gettext("The sector is deleted."))
    return redirect(url_for(".show_sectors"))


def _create_sector_feature(sector: Sector, **properties: object) -> JsonObject:
    return create_feature(mapping(box(*sector.bbox)), name=sector.name, **properties)
