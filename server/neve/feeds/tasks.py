from datetime import timedelta

from celery import shared_task

from neve.console.live import emit_event
from neve.extensions import db
from neve.feeds.models import Source
from neve.feeds.polling import poll_source
from neve.feeds.service import claim_due_source_ids
from neve.reports.service import prune_reports
from neve.stations.service import prune_readings
from neve.webcams.service import prune_frames

DISPATCH_INTERVAL_S = 30
POLL_TIME_LIMIT_S = 180


@shared_task(name="feeds.dispatch")
def dispatch_due_polls() -> None:
    """Queue one task per source, so that a slow or failing source delays no other."""
    source_ids = claim_due_source_ids()
    db.session.commit()
    for source_id in source_ids:
        run_poll.apply_async([source_id], expires=Source.POLL_INTERVAL.total_seconds())


@shared_task(name="feeds.poll", soft_time_limit=POLL_TIME_LIMIT_S)
def run_poll(source_id: str) -> None:
    source = db.session.get(Source, source_id)
    if source is None:
        return
    polled_settings = source.read_settings
    poll_source(source)
    # An editor can save other settings during the request. The flush locks the row.
    db.session.flush()
    db.session.refresh(source)
    if source.read_settings != polled_settings:
        db.session.rollback()
        return
    db.session.commit()
    emit_event("feeds", "polled")


@shared_task(name="feeds.prune")
def prune_history() -> None:
    """Delete old rows. The `files.prune` task then deletes their images."""
    prune_frames()
    prune_readings()
    prune_reports()
    db.session.commit()


BEAT_SCHEDULE = {
    "feeds.dispatch": {
        "task": "feeds.dispatch",
        "schedule": DISPATCH_INTERVAL_S,
        "options": {"expires": DISPATCH_INTERVAL_S},
    },
    "feeds.prune": {"task": "feeds.prune", "schedule": timedelta(hours=1)},
}
