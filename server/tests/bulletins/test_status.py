from datetime import timedelta

import pytest

from neve.bulletins.service import record_season_end
from neve.bulletins.status import find_expiring_revision, get_bulletin_status
from tests.bulletins.builders import create_bulletin, parse_local_time

pytestmark = pytest.mark.usefixtures("app")


@pytest.mark.parametrize(
    ("local_time", "expected_state"),
    [
        ("2027-01-11 17:59:59", "none"),
        ("2027-01-12 18:00:00", "valid"),
        ("2027-01-12 18:00:01", "expired"),
    ],
)
def test_state_follows_the_clock(set_local_time, local_time, expected_state):
    create_bulletin()
    set_local_time(local_time)

    assert get_bulletin_status().state == expected_state


def test_bulletin_is_expiring_within_the_lead_time():
    revision = create_bulletin()

    assert find_expiring_revision(timedelta(minutes=60)) is revision


def test_bulletin_is_not_expiring_before_the_lead_time():
    create_bulletin()

    assert find_expiring_revision(timedelta(minutes=59)) is None


def test_bulletin_with_a_scheduled_successor_is_not_expiring():
    create_bulletin("2027-01-12")
    create_bulletin("2027-01-13")

    assert find_expiring_revision(timedelta(minutes=60)) is None


def test_bulletin_is_expiring_if_its_successor_leaves_a_gap():
    revision = create_bulletin("2027-01-12")
    create_bulletin("2027-01-14")

    assert find_expiring_revision(timedelta(minutes=60)) is revision


def test_bulletin_is_not_expiring_after_the_season():
    create_bulletin()
    record_season_end(parse_local_time("2027-01-12 16:00"))

    assert find_expiring_revision(timedelta(minutes=60)) is None
