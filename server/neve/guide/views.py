"""The guidebook's table of contents and its chapters."""

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.formatting import localize_field
from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.guide import page_views, service
from neve.guide.forms import TitleForm
from neve.guide.models import GuideChapter

blueprint = Blueprint("guide", __name__, url_prefix="/guide", template_folder="templates")
blueprint.register_blueprint(page_views.blueprint)


@blueprint.before_request
def lock_guide_for_change() -> None:
    if request.method == "POST":
        service.lock_guide()


@blueprint.get("/")
def show_contents() -> str:
    return render_template("guide/contents.html", chapters=service.list_chapters())


@blueprint.route("/chapters/new", methods=["GET", "POST"])
@blueprint.route("/chapters/<chapter_id>/edit", methods=["GET", "POST"])
def edit_chapter(chapter_id: str | None = None) -> ResponseReturnValue:
    chapter = db.get_or_404(GuideChapter, chapter_id) if chapter_id else None
    form = TitleForm(obj=chapter)
    if not form.validate_on_submit():
        return render_form("guide/chapter.html", form, chapter=chapter)
    if chapter:
        service.update_chapter(chapter, **form.data)
    else:
        chapter = service.create_chapter(**form.data)
    record_action("Saved the chapter “%(title)s”", title=localize_field(chapter, "title"))
    db.session.commit()
    flash(gettext("The chapter is saved."))
    return redirect(url_for(".show_contents"))


@blueprint.post("/chapters/<chapter_id>/move/<int(max=9999):number>")
def move_chapter(chapter_id: str, number: int) -> ResponseReturnValue:
    chapter = db.get_or_404(GuideChapter, chapter_id)
    service.move_chapter(chapter, number)
    record_action("Moved the chapter “%(title)s”", title=localize_field(chapter, "title"))
    db.session.commit()
    return redirect(url_for(".show_contents", _anchor=f"chapter-{chapter_id}"))


@blueprint.post("/chapters/<chapter_id>/delete")
def delete_chapter(chapter_id: str) -> ResponseReturnValue:
    chapter = db.get_or_404(GuideChapter, chapter_id)
    service.delete_chapter(chapter)
    record_action("Deleted the chapter “%(title)s”", title=localize_field(chapter, "title"))
    db.session.commit()
    flash(gettext("The chapter is deleted."))
    return redirect(url_for(".show_contents"))
