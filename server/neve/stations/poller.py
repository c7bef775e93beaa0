from dataclasses import replace
from urllib.parse import urlsplit

from neve.clock import get_current_time
from neve.feeds.history import HISTORY_RETENTION
from neve.feeds.http import Fetch
from neve.stations.models import Station
from neve.stations.parser import ParsedFile, parse_station_file
from neve.stations.service import filter_recent_readings, get_parser_options, save_readings
from neve.stations.table import MAX_FILE_SIZE_MB


def fetch_readings(station: Station, fetch: Fetch) -> ParsedFile:
    """Return the station's file, reduced to the readings that a poll stores."""
    response = fetch(
        station.url, params=_build_params(station.url), max_bytes=MAX_FILE_SIZE_MB * 1_000_000
    )
    parsed_file = parse_station_file(response.content, get_parser_options(station))
    return replace(parsed_file, readings=filter_recent_readings(parsed_file.readings))


def poll_station(station: Station, fetch: Fetch) -> None:
    save_readings(station, fetch_readings(station, fetch).readings)


def _build_params(url: str) -> dict[str, str] | None:
    """Return the time range that Avalanche Canada's endpoint takes. Files take no parameter."""
    if not urlsplit(url).path.rstrip("/").endswith("/measurements"):
        return None
    now = get_current_time()
    return {
        "fromDate": f"{now - HISTORY_RETENTION:%Y-%m-%dT%H:%M:%SZ}",
        "toDate": f"{now:%Y-%m-%dT%H:%M:%SZ}",
    }
