from datetime import timedelta

from celery import shared_task

from neve.extensions import db
from neve.files.service import prune_unreferenced_files


@shared_task(name="files.prune")
def prune_files() -> None:
    prune_unreferenced_files()
    db.session.commit()


BEAT_SCHEDULE = {"files.prune": {"task": "files.prune", "schedule": timedelta(hours=1)}}
