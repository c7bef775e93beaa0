from celery import shared_task
from flask import current_app

from neve.console.alerts import send_bulletin_alerts, send_feed_alerts

ALERT_INTERVAL_S = 60


@shared_task(name="console.send_alerts")
def send_alerts() -> None:
    if current_app.config["MAIL_SERVER"]:
        send_bulletin_alerts()
        send_feed_alerts()


BEAT_SCHEDULE = {
    "console.send_alerts": {
        "task": "console.send_alerts",
        "schedule": ALERT_INTERVAL_S,
        "options": {"expires": ALERT_INTERVAL_S},
    }
}
