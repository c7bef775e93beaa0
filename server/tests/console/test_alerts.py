from datetime import timedelta

import pytest

from neve.bulletins.service import amend_bulletin, record_season_end
from neve.clock import get_current_time
from neve.console.tasks import send_alerts
from neve.extensions import db
from tests.bulletins.builders import build_revision_values, create_bulletin
from tests.console.builders import create_failing_station
from tests.editors.builders import create_editor
from tests.stations.builders import create_station


@pytest.fixture(autouse=True)
def recipient(mountain_range, clock):
    return create_editor(last_signed_in_at=get_current_time())


def run_alert_task(count=1):
    db.session.commit()
    for _ in range(count):
        send_alerts.run()


def list_subjects(inbox):
    return [message["Subject"] for message in inbox.messages]


@pytest.mark.parametrize(("minutes_left", "expected_count"), [(31, 0), (30, 1), (-60, 1)])
def test_bulletin_without_successor_sends_one_mail(inbox, clock, minutes_left, expected_count):
    create_bulletin("2027-01-12")
    clock.shift(timedelta(minutes=60 - minutes_left))

    run_alert_task(3)

    assert list_subjects(inbox) == ["Névé · The next bulletin is missing"] * expected_count


def test_expiry_mail_uses_the_language_of_the_editor_and_the_local_time(inbox, recipient):
    recipient.mail_language = "fr"
    create_bulletin("2027-01-11")

    run_alert_task()

    assert "lundi 11 janvier, 18\u00a0h\u00a000" in inbox.messages[0].get_content()


def test_scheduled_successor_sends_no_mail(inbox, clock):
    create_bulletin("2027-01-12")
    create_bulletin("2027-01-13")
    clock.shift(timedelta(minutes=45))

    run_alert_task()

    assert inbox.messages == []


def test_ended_season_sends_no_mail(inbox):
    create_bulletin("2027-01-11")
    record_season_end(get_current_time())

    run_alert_task()

    assert inbox.messages == []


def test_amendment_with_the_same_expiry_sends_no_second_mail(inbox, clock):
    revision = create_bulletin("2027-01-12")
    clock.shift(timedelta(minutes=45))
    run_alert_task()

    amend_bulletin(revision, build_revision_values("2027-01-12"))
    run_alert_task()

    assert len(inbox.messages) == 1


def test_next_bulletin_gets_its_own_mail(inbox):
    create_bulletin("2027-01-10")
    run_alert_task()

    create_bulletin("2027-01-11")
    run_alert_task()

    assert len(inbox.messages) == 2


@pytest.mark.parametrize(("duration_minutes", "expected_count"), [(59, 0), (60, 1)])
def test_feed_that_keeps_failing_sends_one_mail(inbox, duration_minutes, expected_count):
    create_failing_station(duration_minutes)

    run_alert_task(3)

    assert list_subjects(inbox) == ["Névé · A feed keeps failing"] * expected_count


def test_one_mail_lists_failing_and_stale_feeds_with_their_causes(inbox):
    now = get_current_time()
    create_failing_station(name="<b>Ridge</b> & col")
    create_station(name="Valley", last_success_at=now, latest_data_at=now - timedelta(days=1))

    run_alert_task()

    [message] = inbox.messages
    assert message.get_content().splitlines()[4:8] == [
        "- <b>Ridge</b> & col",
        "  The file is empty.",
        "- Valley",
        "  The address answers, but has nothing new.",
    ]


def test_feed_is_reported_again_after_it_recovered(inbox):
    station = create_failing_station()
    failing_since = station.failing_since
    run_alert_task()

    station.failing_since, station.last_success_at = None, get_current_time()
    run_alert_task()
    station.failing_since = failing_since
    run_alert_task()

    assert len(inbox.messages) == 2


def test_refused_mail_is_sent_by_the_next_run(inbox):
    create_failing_station()
    inbox.reply = "451 Try again later"
    run_alert_task()

    inbox.reply = "250 OK"
    run_alert_task(2)

    assert len(inbox.messages) == 1


def test_only_active_editors_who_accept_alerts_get_mail(inbox):
    signed_in = {"last_signed_in_at": get_current_time()}
    create_editor(email="invited@example.org")
    create_editor(email="former@example.org", is_active=False, **signed_in)
    create_editor(email="muted@example.org", receives_alerts=False, **signed_in)
    create_failing_station()

    run_alert_task()

    assert [message["To"] for message in inbox.messages] == ["editor@example.org"]
