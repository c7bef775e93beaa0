"""Published bulletins and the season."""

from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import insert

from neve.bulletins.models import BulletinRevision, SeasonEnd
from neve.clock import get_current_time
from neve.database import JsonObject
from neve.extensions import db
from neve.locks import acquire_lock


@dataclass(frozen=True)
class RevisionValues:
    content: JsonObject
    valid_until: datetime
    next_update_at: datetime | None
    author_name: str


def lock_bulletins() -> None:
    """Serialize changes to drafts and revisions until the transaction ends."""
    acquire_lock("bulletins")


def select_revisions() -> Select[BulletinRevision]:
    """Select newest first. An amendment never ranks above a bulletin that was issued later."""
    return select(BulletinRevision).order_by(
        BulletinRevision.issued_at.desc(), BulletinRevision.id.desc()
    )


def select_published_revisions() -> Select[BulletinRevision]:
    return select_revisions().where(BulletinRevision.publish_at <= get_current_time())


def find_current_revision() -> BulletinRevision | None:
    """Return the revision that the API serves, which may have expired."""
    return db.session.scalar(select_published_revisions().limit(1))


def find_scheduled_revision() -> BulletinRevision | None:
    is_scheduled = BulletinRevision.publish_at > get_current_time()
    return db.session.scalar(
        select(BulletinRevision).where(is_scheduled).order_by(BulletinRevision.publish_at).limit(1)
    )


def has_season_ended(current_revision: BulletinRevision | None) -> bool:
    conditions = [SeasonEnd.ended_at <= get_current_time()]
    if current_revision:
        conditions.append(SeasonEnd.ended_at >= current_revision.issued_at)
    return bool(db.session.scalar(select(exists().where(*conditions))))


def build_first_revision(
    bulletin_id: str, issued_at: datetime, values: RevisionValues
) -> BulletinRevision:
    return BulletinRevision(
        bulletin_id=bulletin_id,
        number=1,
        issued_at=issued_at,
        publish_at=issued_at,
        **asdict(values),
    )


def publish_bulletin(
    bulletin_id: str, issued_at: datetime, values: RevisionValues
) -> BulletinRevision:
    """Add a bulletin, which the API serves from `issued_at` on."""
    revision = build_first_revision(bulletin_id, issued_at, values)
    db.session.add(revision)
    return revision


def amend_bulletin(previous: BulletinRevision, values: RevisionValues) -> BulletinRevision:
    revision = BulletinRevision(
        bulletin_id=previous.bulletin_id,
        number=previous.number + 1,
        issued_at=previous.issued_at,
        publish_at=max(get_current_time(), previous.publish_at),
        **asdict(values),
    )
    db.session.add(revision)
    return revision


def record_season_end(ended_at: datetime) -> None:
    db.session.execute(insert(SeasonEnd).values(ended_at=ended_at).on_conflict_do_nothing())
