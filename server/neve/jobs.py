"""Celery configuration."""

from typing import Any

from celery import Celery, Task
from flask import Flask

BROKER_TIMEOUT_S = 2


def init_celery(app: Flask, beat_schedule: dict[str, Any]) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={
            "global_keyprefix": app.config["REDIS_KEY_PREFIX"],
            "socket_connect_timeout": BROKER_TIMEOUT_S,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Every task is idempotent, so one that a stopped worker held can be delivered again.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        beat_schedule=beat_schedule,
    )
    celery.set_default()
    app.extensions["celery"] = celery
