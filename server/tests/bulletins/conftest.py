import pytest

from tests.bulletins.builders import create_bulletin, parse_local_time


@pytest.fixture(autouse=True)
def set_local_time(time_machine):
    """Sets the clock in the range's time zone. It starts on January 12 at 17:00."""

    def set_time(text):
        time_machine.move_to(parse_local_time(text).timestamp(), tick=False)

    set_time("2027-01-12 17:00")
    return set_time


@pytest.fixture
def current_bulletin(app):
    """Rates January 12 to 14 and expires on January 12 at 18:00."""
    return create_bulletin()
