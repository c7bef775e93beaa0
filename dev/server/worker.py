"""Entry point of the development Celery worker, which also keeps the sample bulletin current."""

from datetime import timedelta

from dev.server.app import create_dev_app
from dev.server.seed import is_sample_range
from dev.server.seeds.publications import seed_current_publications
from neve.extensions import db

celery = create_dev_app().extensions["celery"]


@celery.task
def renew_sample_publications() -> None:
    if is_sample_range():
        seed_current_publications()
        db.session.commit()


celery.add_periodic_task(timedelta(minutes=1), renew_sample_publications.s())
