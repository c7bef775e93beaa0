"""Creates and saves drafts. No function here changes what the API serves."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from neve.bulletins.content import (
    DAY_COUNT,
    build_day,
    build_empty_content,
    clear_texts,
    get_day_date,
)
from neve.bulletins.models import BulletinDraft, BulletinRevision
from neve.bulletins.service import lock_bulletins
from neve.bulletins.status import get_bulletin_status
from neve.clock import get_current_time
from neve.database import JsonObject
from neve.errors import InputError
from neve.extensions import db
from neve.mountain_range.service import require_range

DEFAULT_ISSUE_TIME = time(18)
NOON = time(12)
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DraftValues:
    content: JsonObject
    scheduled_at: datetime | None
    valid_until: datetime | None
    next_update_at: datetime | None


@dataclass(frozen=True)
class SaveRequest:
    values: DraftValues
    editor_name: str
    base_version: int
    client_id: str
    client_sequence: int


class DraftConflictError(Exception):
    """The draft was saved or published after the version that a save request is based on."""


def list_open_drafts() -> Sequence[BulletinDraft]:
    return db.session.scalars(
        select(BulletinDraft)
        .where(BulletinDraft.published_revision_id.is_(None))
        .options(joinedload(BulletinDraft.base_revision))
        .order_by(BulletinDraft.saved_at.desc())
    ).all()


def lock_draft(draft_id: int) -> BulletinDraft | None:
    """Load a draft for saving, publishing or discarding; other changes wait for the commit."""
    lock_bulletins()
    return db.session.get(BulletinDraft, draft_id, populate_existing=True)


def get_draft_values(draft: BulletinDraft) -> DraftValues:
    return DraftValues(draft.content, draft.scheduled_at, draft.valid_until, draft.next_update_at)


def start_next_draft(editor_name: str) -> BulletinDraft:
    """Return the open draft of the next bulletin, copying the current one if there is none."""
    lock_bulletins()
    zone = require_range().zone_info
    status = get_bulletin_status()
    previous = status.latest_of_season
    first_date = get_usual_first_date(get_current_time().astimezone(zone))
    if previous:
        first_date = max(first_date, previous.first_date + ONE_DAY)
    if status.scheduled:
        raise InputError("The next bulletin is already scheduled. Return it to draft to edit it.")
    for draft in list_open_drafts():
        if not draft.is_amendment and draft.first_date == first_date:
            return draft

    content = previous.content if previous else build_empty_content()
    content = shift_days(clear_texts(content, "special_warning", "amendment"), first_date)
    issue_time = previous.valid_until.astimezone(zone).time() if previous else DEFAULT_ISSUE_TIME
    issue_date = first_date if issue_time < NOON else first_date - ONE_DAY
    scheduled_at = datetime.combine(issue_date, issue_time, zone)
    valid_until = datetime.combine(issue_date + ONE_DAY, issue_time, zone)
    is_late = scheduled_at <= get_current_time()
    values = DraftValues(content, None if is_late else scheduled_at, valid_until, valid_until)
    return create_draft("copy" if previous else "blank", previous, values, editor_name)


def start_amendment(editor_name: str) -> BulletinDraft:
    """Return the open amendment of the current bulletin, creating it if there is none."""
    lock_bulletins()
    status = get_bulletin_status()
    current = status.current
    if current is None or status.state != "valid":
        raise InputError("Only a valid bulletin can be amended. Write a new bulletin.")
    for draft in list_open_drafts():
        if draft.is_amendment and draft.base_revision_id == current.id:
            return draft
    content = shift_days(clear_texts(current.content, "amendment"), current.first_date)
    values = DraftValues(content, None, current.valid_until, current.next_update_at)
    return create_draft("amendment", current, values, editor_name)


def get_usual_first_date(local_time: datetime) -> date:
    """A bulletin issued in the morning rates the same day; one issued later rates the next day."""
    return local_time.date() if local_time.time() < NOON else local_time.date() + ONE_DAY


def shift_days(content: JsonObject, first_date: date) -> JsonObject:
    """Start the days at `first_date`. A rating stays with its date; a new day has none."""
    days_by_date = {get_day_date(day): day for day in content["days"]}
    dates = [first_date + index * ONE_DAY for index in range(DAY_COUNT)]
    days = [days_by_date.get(day_date) or build_day(day_date, {}) for day_date in dates]
    return content | {"days": days}


def create_draft(
    origin: str, base_revision: BulletinRevision | None, values: DraftValues, editor_name: str
) -> BulletinDraft:
    draft = BulletinDraft(
        origin=origin,
        base_revision=base_revision,
        saved_at=get_current_time(),
        saved_by=editor_name,
        initial_content=values.content,
        **asdict(values),
    )
    db.session.add(draft)
    db.session.flush()
    return draft


def save_draft(draft: BulletinDraft, request: SaveRequest) -> None:
    if request.values == get_draft_values(draft):
        return
    if draft.published_revision or not _is_based_on_last_save(draft, request):
        raise DraftConflictError
    for name, value in asdict(request.values).items():
        setattr(draft, name, value)
    draft.version += 1
    draft.saved_at = get_current_time()
    draft.saved_by = request.editor_name
    draft.client_id = request.client_id
    draft.client_sequence = request.client_sequence


def discard_draft(draft: BulletinDraft) -> None:
    if draft.published_revision:
        raise InputError("This draft has been published and cannot be discarded.")
    db.session.delete(draft)


def _is_based_on_last_save(draft: BulletinDraft, request: SaveRequest) -> bool:
    # A client that lost the response to its own save still holds the previous version number.
    if request.client_id == draft.client_id:
        return request.client_sequence > draft.client_sequence
    return request.base_version == draft.version
