"""Opens, edits and discards drafts."""

from flask import Blueprint, abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user

from neve.bulletins import drafts
from neve.bulletins.avalanche_canada.drafts import fetch_current_product, start_product_draft
from neve.bulletins.changes import list_changes, list_unchanged_texts
from neve.bulletins.content import MAX_PROBLEM_COUNT
from neve.bulletins.forms import (
    DraftForm,
    ProblemForm,
    build_form_data,
    build_save_request,
    index_fields,
)
from neve.bulletins.models import BulletinDraft
from neve.bulletins.observations import list_station_summaries
from neve.bulletins.phrases import list_phrases
from neve.bulletins.status import get_bulletin_status
from neve.bulletins.validation import list_errors
from neve.console.live import emit_event
from neve.editors.audit import record_action
from neve.extensions import db
from neve.files.service import get_file_url
from neve.webcams.service import list_webcam_histories

DRAFTS_TOPIC = "bulletin-drafts"

blueprint = Blueprint("drafts", __name__, url_prefix="/drafts")


@blueprint.post("/next")
def open_next_draft() -> ResponseReturnValue:
    return _commit_and_open(drafts.start_next_draft(current_user.name))


@blueprint.post("/amendment")
def open_amendment() -> ResponseReturnValue:
    return _commit_and_open(drafts.start_amendment(current_user.name))


@blueprint.post("/import")
def open_imported_draft() -> ResponseReturnValue:
    product = fetch_current_product()
    draft = start_product_draft(product, current_user.name)
    flash(gettext("Imported “%(title)s”. Check it before you publish.", title=product.title))
    return _commit_and_open(draft)


@blueprint.get("/<int:draft_id>")
def edit_draft(draft_id: int) -> ResponseReturnValue:
    draft = db.get_or_404(BulletinDraft, draft_id)
    if draft.published_revision_id:
        return redirect_to_draft(draft)
    return _render_draft(draft, DraftForm(data=build_form_data(draft)), 200)


@blueprint.post("/<int:draft_id>")
def save_draft(draft_id: int) -> ResponseReturnValue:
    """Autosave. The page's script copies the status and the messages out of the response."""
    form = DraftForm()
    if not form.validate():
        return _render_draft(db.get_or_404(BulletinDraft, draft_id), form, 422)
    draft = drafts.lock_draft(draft_id) or abort(404)
    try:
        drafts.save_draft(draft, build_save_request(form, current_user.name))
    except drafts.DraftConflictError:
        return _render_draft(draft, form, 409)
    # After the commit, `draft` would reload and could hold the version of another editor's save.
    response = _render_draft(draft, form, 200)
    commit_draft(draft)
    return response


@blueprint.post("/<int:draft_id>/discard")
def discard_draft(draft_id: int) -> ResponseReturnValue:
    draft = drafts.lock_draft(draft_id) or abort(404)
    drafts.discard_draft(draft)
    record_action("Discarded the draft for %(date)s", date=draft.first_date)
    commit_draft(draft)
    flash(gettext("The draft was discarded."))
    return redirect(url_for("console.bulletins.list_bulletins"))


def commit_draft(draft: BulletinDraft) -> None:
    """Commit the transaction, then notify the pages that show `draft`."""
    payload = {"draft_id": draft.id, "client_id": request.form.get("client_id")}
    db.session.commit()
    emit_event(DRAFTS_TOPIC, "changed", payload)


def redirect_to_draft(draft: BulletinDraft, timing: str | None = None) -> ResponseReturnValue:
    """Open the draft's revision, or its form with the errors that prevent `timing`."""
    if revision_id := draft.published_revision_id:
        return redirect(url_for("console.bulletins.show_revision", revision_id=revision_id))
    return redirect(
        url_for("console.bulletins.drafts.edit_draft", draft_id=draft.id, timing=timing)
    )


def _commit_and_open(draft: BulletinDraft) -> ResponseReturnValue:
    commit_draft(draft)
    return redirect_to_draft(draft)


def _render_draft(draft: BulletinDraft, form: DraftForm, status_code: int) -> ResponseReturnValue:
    status = get_bulletin_status()
    timing = request.args.get("timing")
    errors = list_errors(draft, status, timing == "scheduled") if timing else []
    fields_by_id = index_fields(form)
    for error in errors:
        form.add_error(error.message, fields_by_id[error.element_id])
    previous = status.latest_of_season
    page = render_template(
        "bulletins/draft.html",
        form=form,
        draft=draft,
        status=status,
        errors=errors,
        previous=previous,
        changes=list_changes(previous.content, draft.content) if previous else [],
        unchanged_texts=list_unchanged_texts(previous.content, draft.content) if previous else [],
        blank_problem=ProblemForm(prefix="problems-0-"),
        max_problem_count=MAX_PROBLEM_COUNT,
        phrases=list_phrases(),
        stations=list_station_summaries(),
        webcams=list_webcam_histories(),
        get_file_url=get_file_url,
    )
    # The Back button must not restore the form as it was before the last saves.
    return page, status_code, {"Cache-Control": "no-store"}
