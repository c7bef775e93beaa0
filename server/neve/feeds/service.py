"""Lists sources and records the outcome of their polls."""

from sqlalchemy import select

from neve.clock import get_current_time
from neve.errors import InputError
from neve.extensions import db
from neve.feeds.models import Source
from neve.inputs.text import sanitize_text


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


def record_success(source: Source) -> None:
    source.last_success_at = get_current_time()
    source.failing_since = None
    source.error_details = None


def record_failure(source: Source, error: InputError) -> None:
    source.failing_since = source.failing_since or get_current_time()
    values = {name: sanitize_text(str(value)) for name, value in error.values.items()}
    source.error_details = {"template": error.template, "values": values}
