"""Entry point of Celery: `celery --app neve.worker worker --beat`."""

from neve.app import create_app

celery = create_app().extensions["celery"]
