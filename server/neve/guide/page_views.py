"""The editor of a guidebook page."""

import re

from flask import Blueprint, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from neve.console.formatting import localize_field
from neve.console.forms import render_form
from neve.editors.audit import record_action
from neve.extensions import db
from neve.files.service import get_file_url
from neve.guide import service
from neve.guide.forms import PageForm, PreviewForm
from neve.guide.markdown import list_image_targets, render_html
from neve.guide.models import GuideChapter, GuidePage
from neve.photos.models import Photo

CONTENTS_ENDPOINT = "console.guide.show_contents"

blueprint = Blueprint("pages", __name__)


@blueprint.route("/pages/new", methods=["GET", "POST"])
@blueprint.route("/pages/<page_id>/edit", methods=["GET", "POST"])
def edit_page(page_id: str | None = None) -> ResponseReturnValue:
    page = db.get_or_404(GuidePage, page_id) if page_id else None
    form = PageForm(page, service.list_chapters(), request.args.get("chapter"))
    if form.validate_on_submit():
        with form.catch_input_error():
            saved_page = _save_page(page, form)
            title = localize_field(saved_page, "title")
            record_action("Published the guidebook page “%(title)s”", title=title)
            db.session.commit()
            flash(gettext("The page is published."))
            return redirect(url_for(".edit_page", page_id=saved_page.id))
    return render_form("guide/page.html", form, page=page)


@blueprint.post("/pages/<page_id>/move/<int(max=9999):order>")
def move_page(page_id: str, order: int) -> ResponseReturnValue:
    page = db.get_or_404(GuidePage, page_id)
    service.move_page(page, page.chapter, order)
    record_action("Moved the guidebook page “%(title)s”", title=localize_field(page, "title"))
    db.session.commit()
    return redirect(url_for(CONTENTS_ENDPOINT, _anchor=f"chapter-{page.chapter_id}"))


@blueprint.post("/pages/<page_id>/delete")
def delete_page(page_id: str) -> ResponseReturnValue:
    page = db.get_or_404(GuidePage, page_id)
    service.delete_page(page)
    record_action("Deleted the guidebook page “%(title)s”", title=localize_field(page, "title"))
    db.session.commit()
    flash(gettext("The page is deleted."))
    return redirect(url_for(CONTENTS_ENDPOINT))


@blueprint.post("/preview")
def render_preview() -> ResponseReturnValue:
    """Return the HTML of one body, or the message with which publishing would refuse it."""
    form = PreviewForm()
    if not form.validate():
        return {"message": form.body.errors[0]}, 422
    service.require_photos(list_image_targets(form.body.data))
    return {"html": render_html(form.body.data)}


@blueprint.get("/images/<photo_id>")
def get_image_markdown(photo_id: str) -> ResponseReturnValue:
    photo = db.get_or_404(Photo, photo_id)
    url = get_file_url(photo.key)
    return {
        "fr": _format_image(photo.caption_fr or photo.caption_en, url),
        "en": _format_image(photo.caption_en or photo.caption_fr, url),
    }


def _save_page(page: GuidePage | None, form: PageForm) -> GuidePage:
    chapter = db.session.get_one(GuideChapter, form.chapter_id.data)
    if page is None:
        return service.create_page(chapter, form.content)
    service.update_page(page, form.content)
    if page.chapter is not chapter:
        service.move_page(page, chapter, len(chapter.pages) + 1)
    return page


def _format_image(caption: str, url: str) -> str:
    escaped_caption = re.sub(r"[\\`*_~\[\]<&]", r"\\\g<0>", " ".join(caption.split()))
    return f"![{escaped_caption}]({url})"
