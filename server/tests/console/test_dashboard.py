from datetime import timedelta

import pytest

from neve.bulletins.service import record_season_end
from neve.clock import get_current_time
from neve.extensions import db
from tests.bulletins.builders import create_bulletin
from tests.console.builders import create_failing_station
from tests.console.pages import list_texts, parse_page
from tests.stations.builders import create_station

pytestmark = pytest.mark.usefixtures("clock")


def read_dashboard(client, selector):
    return list_texts(client.get("/console/"), selector)


@pytest.mark.parametrize(
    ("first_date", "expected_state"), [("2027-01-12", "In the app"), ("2027-01-11", "Expired")]
)
def test_bulletin_shows_its_state(console_client, first_date, expected_state):
    create_bulletin(first_date)

    assert read_dashboard(console_client, "#bulletin .chip") == [expected_state]


def test_bulletin_about_to_expire_shows_a_warning(console_client, clock):
    create_bulletin("2027-01-12")
    clock.shift(timedelta(minutes=45))

    assert read_dashboard(console_client, ".notice-error") == [
        "The bulletin expires at 18:00, and no other is scheduled by then."
    ]


def test_scheduled_bulletin_shows_its_time(console_client):
    create_bulletin("2027-01-13")

    assert read_dashboard(console_client, "#bulletin li .muted") == ["Appears on Tue Jan 12, 18:00"]


def test_ended_season_shows_no_rating(console_client):
    create_bulletin("2027-01-12")
    record_season_end(get_current_time())
    db.session.commit()

    assert read_dashboard(console_client, "#bulletin h2, .danger") == ["The season has ended"]


def test_failing_feed_is_listed_first_with_its_cause(console_client):
    create_station(name="Col", last_success_at=get_current_time())
    create_failing_station(name="Ridge")

    texts = read_dashboard(console_client, "#feeds :is(a, .field-error, .chip)")

    assert texts == ["Ridge", "Failing", "The file is empty.", "Col", "Working"]


def test_every_link_of_an_empty_dashboard_opens_a_page(administrator_client):
    links = parse_page(administrator_client.get("/console/")).select("a[href^='/console']")

    statuses = {link["href"]: administrator_client.get(link["href"]).status_code for link in links}

    assert "/console/terrain/" in statuses
    assert {url: status for url, status in statuses.items() if status != 200} == {}


def test_live_refresh_leaves_a_message_for_the_next_page(console_client):
    console_client.post("/console/account/", data={"name": "Test Editor", "mail_language": "en"})

    console_client.get("/console/", headers={"X-Requested-With": "fetch"})

    assert read_dashboard(console_client, ".notice-success") == ["Your account is saved."]
