"""The preview of a draft, and its publication."""

from flask import Blueprint, abort, flash, render_template, request
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user

from neve.bulletins import publishing
from neve.bulletins.draft_views import commit_draft, redirect_to_draft
from neve.bulletins.drafts import lock_draft
from neve.bulletins.models import BulletinDraft
from neve.bulletins.status import get_bulletin_status
from neve.bulletins.validation import list_errors, list_warnings
from neve.editors.audit import record_action
from neve.extensions import db

blueprint = Blueprint("review", __name__, url_prefix="/drafts/<int:draft_id>")


@blueprint.get("/preview")
def preview_draft(draft_id: int) -> ResponseReturnValue:
    draft = db.get_or_404(BulletinDraft, draft_id)
    if draft.published_revision_id:
        return redirect_to_draft(draft)
    return render_template("bulletins/review.html", draft=draft, timing=None)


@blueprint.get("/publish/<any(now, scheduled):timing>")
def review_draft(draft_id: int, timing: str) -> ResponseReturnValue:
    draft = db.get_or_404(BulletinDraft, draft_id)
    if not _is_publishable(draft, timing):
        return redirect_to_draft(draft, timing)
    return _render_review(draft, timing)


@blueprint.post("/publish/<any(now, scheduled):timing>")
def publish_draft(draft_id: int, timing: str) -> ResponseReturnValue:
    """Publish the reviewed version. A repeated request opens the revision of the first one."""
    draft = lock_draft(draft_id) or abort(404)
    is_scheduled = timing == "scheduled"
    if not _is_publishable(draft, timing):
        return redirect_to_draft(draft, timing)
    if request.form.get("version", type=int) != draft.version:
        message = gettext("The draft changed after you opened this page. Check it again.")
        return _render_review(draft, timing, message), 409
    warnings = list_warnings(draft, get_bulletin_status(), is_scheduled)
    if any(warning.element_id not in request.form.getlist("confirmed") for warning in warnings):
        return _render_review(draft, timing, gettext("Confirm or correct each point below.")), 422

    publishing.publish_draft(draft, is_scheduled, current_user.name)
    if draft.is_amendment:
        record_action("Amended the bulletin for %(date)s", date=draft.first_date)
    elif is_scheduled:
        record_action("Scheduled the bulletin for %(date)s", date=draft.first_date)
    else:
        record_action("Published the bulletin for %(date)s", date=draft.first_date)
    commit_draft(draft)
    if is_scheduled:
        flash(gettext("The bulletin is scheduled."))
    else:
        flash(gettext("The bulletin is published."))
    return redirect_to_draft(draft)


def _is_publishable(draft: BulletinDraft, timing: str) -> bool:
    if draft.published_revision_id:
        return False
    return not list_errors(draft, get_bulletin_status(), timing == "scheduled")


def _render_review(draft: BulletinDraft, timing: str, error_message: str | None = None) -> str:
    return render_template(
        "bulletins/review.html",
        draft=draft,
        timing=timing,
        warnings=list_warnings(draft, get_bulletin_status(), timing == "scheduled"),
        error_message=error_message,
    )
