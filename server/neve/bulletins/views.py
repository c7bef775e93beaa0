"""The list of bulletins, a published revision, and the season."""

from collections.abc import Callable

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import force_locale, gettext
from flask_login import current_user
from markupsafe import Markup

from neve.bulletins import content, draft_views, labels, phrase_views, publishing, review_views
from neve.bulletins.drafts import list_open_drafts
from neve.bulletins.models import BulletinRevision
from neve.bulletins.service import select_published_revisions
from neve.bulletins.status import get_bulletin_status
from neve.console.i18n import translate_error
from neve.database import JsonObject
from neve.editors.audit import record_action
from neve.errors import InputError
from neve.extensions import db

PAGE_SIZE = 15

blueprint = Blueprint("bulletins", __name__, url_prefix="/bulletins", template_folder="templates")
blueprint.register_blueprint(draft_views.blueprint)
blueprint.register_blueprint(review_views.blueprint)
blueprint.register_blueprint(phrase_views.blueprint)


@blueprint.context_processor
def get_template_context() -> JsonObject:
    return {
        "labels": labels,
        "get_band_value": content.get_band_value,
        "get_day_date": content.get_day_date,
        "use_language": _render_in_language,
    }


def _render_in_language(language: str, caller: Callable[[], Markup]) -> Markup:
    """Render the body of a Jinja `call` block in `language`."""
    with force_locale(language):
        return caller()


@blueprint.errorhandler(InputError)
def show_refused_action(error: InputError) -> ResponseReturnValue:
    flash(translate_error(error), "error")
    return redirect(url_for("console.bulletins.list_bulletins"))


@blueprint.get("/")
def list_bulletins() -> str:
    return render_template(
        "bulletins/list.html",
        status=get_bulletin_status(),
        drafts=list_open_drafts(),
        page=db.paginate(select_published_revisions(), per_page=PAGE_SIZE),
    )


@blueprint.get("/revisions/<int:revision_id>")
def show_revision(revision_id: int) -> str:
    revision = db.get_or_404(BulletinRevision, revision_id)
    return render_template(
        "bulletins/revision.html", revision=revision, status=get_bulletin_status()
    )


@blueprint.post("/revisions/<int:revision_id>/unschedule")
def unschedule_revision(revision_id: int) -> ResponseReturnValue:
    draft = publishing.unschedule_revision(revision_id, current_user.name)
    record_action("Returned the bulletin for %(date)s to draft", date=draft.first_date)
    db.session.commit()
    flash(gettext("This bulletin will not appear until you publish or schedule it again."), "info")
    return draft_views.redirect_to_draft(draft)


@blueprint.post("/season/end")
def end_season() -> ResponseReturnValue:
    publishing.end_season()
    record_action("Ended the season")
    db.session.commit()
    return redirect(url_for(".list_bulletins"))


@blueprint.post("/season/reopen")
def reopen_season() -> ResponseReturnValue:
    publishing.reopen_season()
    record_action("Reopened the season")
    db.session.commit()
    return redirect(url_for(".list_bulletins"))
