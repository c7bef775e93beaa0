"""Polls one source of any kind."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from neve.clock import get_current_time
from neve.errors import InputError
from neve.extensions import db
from neve.feeds.http import Fetch, fetch_url
from neve.feeds.models import Source
from neve.feeds.service import record_failure, record_success
from neve.reports.poller import fetch_submissions, poll_reports
from neve.stations.poller import fetch_readings, poll_station
from neve.stations.service import delete_readings
from neve.weather.poller import fetch_forecast, poll_forecast
from neve.weather.service import delete_forecast
from neve.webcams.poller import fetch_frame, poll_webcam
from neve.webcams.service import delete_frames

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Poller:
    """The functions of one kind of source. Each takes the source."""

    fetch_data: Callable[[Any, Fetch], object]
    update_data: Callable[[Any, Fetch], None]
    delete_data: Callable[[Any], None] | None


POLLERS = {
    "forecast": Poller(fetch_forecast, poll_forecast, delete_forecast),
    # Each poll replaces the list of reports, and hidden reports must stay hidden.
    "reports": Poller(fetch_submissions, poll_reports, delete_data=None),
    "station": Poller(fetch_readings, poll_station, delete_readings),
    "webcam": Poller(fetch_frame, poll_webcam, delete_frames),
}


def poll_source(source: Source, fetch: Fetch = fetch_url) -> None:
    """Store the source's current data. A failure changes nothing but the source's status."""
    try:
        with db.session.begin_nested():
            POLLERS[source.kind].update_data(source, fetch)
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


def preview_source(source: Source) -> object:
    """Return what a poll would read, without publishing it."""
    return POLLERS[source.kind].fetch_data(source, fetch_url)


def reset_source(source: Source) -> None:
    """Delete the data and the status that came from the source's previous `read_settings`."""
    if delete_data := POLLERS[source.kind].delete_data:
        delete_data(source)
    source.last_success_at = source.latest_data_at = source.failing_since = None
    source.error_details = None
    source.next_poll_at = get_current_time()
