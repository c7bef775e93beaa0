"""Polls one source of any kind."""

import logging
from collections.abc import Callable
from typing import Any

from neve.clock import get_current_time
from neve.errors import InputError
from neve.extensions import db
from neve.feeds.http import Fetch, fetch_url
from neve.feeds.models import Source
from neve.feeds.service import record_failure, record_success
from neve.reports.poller import poll_reports
from neve.stations.poller import poll_station
from neve.weather.poller import poll_forecast
from neve.webcams.poller import poll_webcam

logger = logging.getLogger(__name__)

POLLERS: dict[str, Callable[[Any, Fetch], None]] = {
    "forecast": poll_forecast,
    "reports": poll_reports,
    "station": poll_station,
    "webcam": poll_webcam,
}


def poll_source(source: Source, fetch: Fetch = fetch_url) -> None:
    """Store the source's current data. A failure changes nothing but the source's status."""
    try:
        with db.session.begin_nested():
            POLLERS[source.kind](source, fetch)
    except InputError as error:
        logger.warning("Poll of source %s failed: %s", source.id, error)
        record_failure(source, error)
    except Exception as error:
        logger.exception("Poll of source %s raised an unexpected error.", source.id)
        cause = InputError("The poll failed unexpectedly (%(type)s).", type=type(error).__name__)
        record_failure(source, cause)
    else:
        record_success(source)
    source.next_poll_at = get_current_time() + source.POLL_INTERVAL
