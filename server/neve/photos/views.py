"""The photo library."""

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.formatting import localize_field
from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.files.service import get_file_url
from neve.photos import library
from neve.photos.errors import name_photo_in_errors
from neve.photos.forms import PhotoForm, PhotoUploadForm
from neve.photos.models import Photo
from neve.photos.service import save_photo, update_captions

LIBRARY_PAGE_SIZE = 24
PICKER_PAGE_SIZE = 12

blueprint = Blueprint("photos", __name__, url_prefix="/photos", template_folder="templates")
blueprint.add_app_template_global(get_file_url)
blueprint.add_app_template_global(PhotoUploadForm)


@blueprint.get("/")
def list_photos() -> str:
    return render_template(
        "photos/list.html",
        page=library.paginate_photos(request.args.get("query", ""), LIBRARY_PAGE_SIZE),
        used_ids=library.list_used_photo_ids(),
    )


@blueprint.get("/choices")
def list_choices() -> str:
    """Return the fragment that the picker dialog shows."""
    page = library.paginate_photos(request.args.get("query", ""), PICKER_PAGE_SIZE)
    return render_template("photos/choices.html", page=page)


@blueprint.post("/")
def upload_photo() -> ResponseReturnValue:
    """Store one image. A request per file keeps a refused file from cancelling the others."""
    form = PhotoUploadForm()
    if not form.validate():
        return {"message": form.file.errors[0]}, 422
    upload = form.file.data
    with name_photo_in_errors(upload.filename):
        photo = save_photo(upload.read())
    record_action("Uploaded the photo %(name)s", name=upload.filename)
    db.session.commit()
    return {"id": photo.id}


@blueprint.route("/<photo_id>/edit", methods=["GET", "POST"])
def edit_photo(photo_id: str) -> ResponseReturnValue:
    photo = db.get_or_404(Photo, photo_id)
    form = PhotoForm(obj=photo, version=[photo.caption_fr, photo.caption_en])
    if form.validate_on_submit():
        update_captions(photo, form.caption_fr.data, form.caption_en.data)
        record_action("Edited the photo “%(name)s”", name=_get_photo_name(photo))
        db.session.commit()
        flash(gettext("The caption is saved."))
        return redirect(url_for(".edit_photo", photo_id=photo.id))
    return render_form("photos/edit.html", form, photo=photo, usage=library.find_photo_usage(photo))


@blueprint.post("/<photo_id>/delete")
def delete_photo(photo_id: str) -> ResponseReturnValue:
    photo = db.get_or_404(Photo, photo_id)
    library.delete_photo(photo)
    record_action("Deleted the photo “%(name)s”", name=_get_photo_name(photo))
    db.session.commit()
    flash(gettext("The photo is deleted."))
    return redirect(url_for(".list_photos"))


def _get_photo_name(photo: Photo) -> str:
    return localize_field(photo, "caption") or photo.key
