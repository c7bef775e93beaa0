import pytest

from tests.bulletins.builders import parse_local_time


@pytest.fixture
def clock(time_machine):
    """Stops the clock on January 12 at 17:00 in the range's time zone."""
    time_machine.move_to(parse_local_time("2027-01-12 17:00").timestamp(), tick=False)
    return time_machine
