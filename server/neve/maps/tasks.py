import logging
from datetime import timedelta

from celery import shared_task
from celery.exceptions import OperationalError

from neve.console.live import emit_event
from neve.extensions import db
from neve.maps.builds import BUILD_TOPIC, claim_next_build, run_build

POLL_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)


@shared_task(name="maps.run_builds")
def run_builds() -> None:
    while build := claim_next_build():
        run_build(build)
        db.session.commit()
        emit_event(BUILD_TOPIC, "finished")
    db.session.rollback()


def notify_worker() -> None:
    """Start the committed builds now. If Redis is down, the schedule starts them later."""
    try:
        # The default connection retries for 6 seconds, during which the editor would wait.
        with run_builds.app.connection_for_write(
            transport_options={"max_retries": 0}
        ) as connection:
            run_builds.apply_async(connection=connection, retry=False)
    except OperationalError:
        logger.warning("Redis is unreachable; the map build stays queued.")


BEAT_SCHEDULE = {
    "maps.run_builds": {
        "task": "maps.run_builds",
        "schedule": POLL_INTERVAL,
        "options": {"expires": POLL_INTERVAL.total_seconds()},
    }
}
