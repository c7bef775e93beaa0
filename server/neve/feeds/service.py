"""Lists sources and records the outcome of their polls."""

from sqlalchemy import select

from neve.clock import get_current_time
from neve.extensions import db
from neve.feeds.models import Source


def list_sources() -> list[Source]:
    return list(db.session.scalars(select(Source).order_by(Source.kind, Source.name)))


def claim_due_source_ids() -> list[str]:
    """Return the sources whose `next_poll_at` has passed, and schedule their following poll."""
    now = get_current_time()
    sources = db.session.scalars(
        select(Source).where(Source.next_poll_at <= now).with_for_update(skip_locked=True)
    ).all()
    for source in sources:
        source.next_poll_at = now + source.POLL_INTERVAL
    return [source.id for source in sources]
