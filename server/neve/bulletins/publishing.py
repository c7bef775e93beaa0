"""The editors' actions that change what the API serves."""

from uuid import uuid4

from sqlalchemy import delete, select

from neve.bulletins.drafts import DraftValues, create_draft, shift_days
from neve.bulletins.models import BulletinDraft, BulletinRevision, SeasonEnd
from neve.bulletins.service import (
    RevisionValues,
    amend_bulletin,
    lock_bulletins,
    publish_bulletin,
    record_season_end,
)
from neve.bulletins.status import get_bulletin_status
from neve.bulletins.validation import get_publish_time, list_errors
from neve.clock import get_current_time
from neve.errors import InputError
from neve.extensions import db


def publish_draft(draft: BulletinDraft, is_scheduled: bool, editor_name: str) -> None:
    """Publish an open draft that `lock_draft` returned."""
    if draft.valid_until is None or list_errors(draft, get_bulletin_status(), is_scheduled):
        raise InputError("This draft is not ready for publication.")
    values = RevisionValues(draft.content, draft.valid_until, draft.next_update_at, editor_name)
    if draft.is_amendment and draft.base_revision:
        revision = amend_bulletin(draft.base_revision, values)
    else:
        revision = publish_bulletin(uuid4().hex, get_publish_time(draft, is_scheduled), values)
    draft.published_revision = revision


def unschedule_revision(revision_id: int, editor_name: str) -> BulletinDraft:
    """Delete a revision that no phone has received, and return its content as an open draft."""
    lock_bulletins()
    revision = db.session.get(BulletinRevision, revision_id)
    if revision is None or revision.publish_at <= get_current_time():
        raise InputError("This bulletin is no longer scheduled.")
    draft = db.session.scalar(select(BulletinDraft).filter_by(published_revision=revision))
    if draft is None:
        content = shift_days(revision.content, revision.first_date)
        times = (revision.publish_at, revision.valid_until, revision.next_update_at)
        draft = create_draft("import", None, DraftValues(content, *times), editor_name)
    draft.published_revision = None
    # A repeat of the request that scheduled the draft must not schedule it again.
    draft.version += 1
    db.session.delete(revision)
    return draft


def end_season() -> None:
    lock_bulletins()
    status = get_bulletin_status()
    if status.state == "season_ended":
        raise InputError("The season has already ended.")
    if status.scheduled:
        raise InputError("A scheduled bulletin would reopen the season. Return it to draft first.")
    record_season_end(get_current_time())


def reopen_season() -> None:
    """Undo `end_season`. The last bulletin keeps its own expiry."""
    lock_bulletins()
    if get_bulletin_status().state != "season_ended":
        raise InputError("The season is already open.")
    db.session.execute(delete(SeasonEnd))
