from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.feeds.forms import PointSourceForm
from neve.webcams.models import Webcam
from neve.webcams.service import list_webcam_histories, list_webcams

blueprint = Blueprint("webcams", __name__, url_prefix="/webcams", template_folder="templates")


@blueprint.get("/")
def show_webcams() -> str:
    frames = {history.id: history.frames for history in list_webcam_histories()}
    return render_template("webcams/list.html", webcams=list_webcams(), frames_by_id=frames)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<webcam_id>", methods=["GET", "POST"])
def edit_webcam(webcam_id: str | None = None) -> ResponseReturnValue:
    stored_webcam = db.get_or_404(Webcam, webcam_id) if webcam_id else None
    form = PointSourceForm(obj=stored_webcam)
    if form.process_submission(stored_webcam or Webcam()):
        record_action("Saved the webcam “%(name)s”", name=form.name.data)
        db.session.commit()
        flash(gettext("The webcam is saved."))
        return redirect(url_for(".show_webcams"))
    return render_form("webcams/form.html", form, source=stored_webcam)


@blueprint.post("/<webcam_id>/delete")
def delete_webcam(webcam_id: str) -> ResponseReturnValue:
    webcam = db.get_or_404(Webcam, webcam_id)
    record_action("Deleted the webcam “%(name)s”", name=webcam.name)
    db.session.delete(webcam)
    db.session.commit()
    flash(gettext("The webcam is deleted."))
    return redirect(url_for(".show_webcams"))
