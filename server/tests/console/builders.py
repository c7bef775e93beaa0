from datetime import timedelta

from neve.clock import get_current_time
from tests.stations.builders import create_station


def create_failing_station(duration_minutes=90, **overrides):
    return create_station(
        failing_since=get_current_time() - timedelta(minutes=duration_minutes),
        error_details={"template": "The file is empty.", "values": {}},
        **overrides,
    )
