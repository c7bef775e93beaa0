from datetime import UTC, datetime

import pytest

from tests.console.pages import get_field_value, list_audit_messages, list_errors, parse_page
from tests.support.forms import read_form_values, submit_form
from tests.support.queries import record_queries

# January 12 at 23:30 in the range.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 13, 4, 30, tzinfo=UTC), tick=False)

URL = "/console/snow-reports/"


def get_served_report(client):
    return client.get("/snow-report").json["report"]


def test_api_serves_null_before_the_first_report(client):
    assert get_served_report(client) is None


def test_api_serves_a_published_report_with_the_local_date(console_client):
    submit_form(console_client, URL, new24_cm="0", base_cm="164", surface_fr="Poudreuse")

    assert get_served_report(console_client) == {
        "date": "2027-01-12",
        "new24_cm": 0,
        "new72_cm": None,
        "base_cm": 164,
        "surface_fr": "Poudreuse",
        "surface_en": "",
        "notes_fr": "",
        "notes_en": "",
    }


@pytest.mark.parametrize(
    ("text", "expected_depth_cm"), [("12,5", 13), ("12.5", 13), ("3,4", 3), (" 7 ", 7)]
)
def test_depth_takes_a_decimal_comma_or_point(console_client, text, expected_depth_cm):
    submit_form(console_client, URL, new24_cm=text)

    assert get_served_report(console_client)["new24_cm"] == expected_depth_cm


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("-3,5", "Enter a depth from 0 to 500 cm."),
        ("-3.5", "Enter a depth from 0 to 500 cm."),
        ("501", "Enter a depth from 0 to 500 cm."),
        ("lots", "Enter a depth from 0 to 500 cm."),
        ("31", "It cannot exceed the 72-hour total."),
    ],
)
def test_rejected_form_keeps_what_was_typed(console_client, text, expected_error):
    response = submit_form(console_client, URL, new24_cm=text, new72_cm="30")

    assert (list_errors(response), get_field_value(response, "new24_cm")) == (
        [expected_error],
        text,
    )


def test_empty_report_is_rejected(french_console_client):
    assert list_errors(submit_form(french_console_client, URL)) == [
        "Entrez au moins une mesure ou un texte."
    ]


def test_future_report_is_rejected(console_client):
    response = submit_form(console_client, f"{URL}?date=2027-01-13", base_cm="1")

    assert list_errors(response) == ["A snow report cannot have a future date."]


def test_form_sent_after_midnight_keeps_its_date(console_client, time_machine):
    action = parse_page(console_client.get(URL)).select_one("#form")["action"]
    time_machine.shift(3600)

    console_client.post(action, data={"base_cm": "164"})

    assert get_served_report(console_client)["date"] == "2027-01-12"


def test_correction_can_clear_a_value(console_client):
    submit_form(console_client, URL, new24_cm="18", base_cm="164")
    submit_form(console_client, URL, new24_cm="")

    report = get_served_report(console_client)
    assert (report["new24_cm"], report["base_cm"]) == (None, 164)


def test_report_for_an_earlier_day_does_not_replace_the_latest(console_client):
    submit_form(console_client, URL, base_cm="164")
    submit_form(console_client, f"{URL}?date=2027-01-10", base_cm="140")

    assert get_served_report(console_client)["base_cm"] == 164


def test_repeated_submission_is_audited_once(console_client):
    values = read_form_values(console_client.get(URL)) | {"base_cm": "164"}
    console_client.post(URL, data=values)
    console_client.post(URL, data=values)

    assert list_audit_messages() == ["Published the snow report for 2027-01-12"]


def test_outdated_form_does_not_replace_a_later_report(console_client):
    outdated_values = read_form_values(console_client.get(URL)) | {"notes_en": "Windy"}
    submit_form(console_client, URL, base_cm="164")

    response = console_client.post(URL, data=outdated_values)

    assert (response.status_code, get_field_value(response, "notes_en")) == (409, "Windy")
    assert get_served_report(console_client)["base_cm"] == 164


def test_deleted_report_is_no_longer_served(console_client):
    submit_form(console_client, URL, base_cm="164")

    console_client.post(f"{URL}delete?date=2027-01-12")

    assert get_served_report(console_client) is None


@pytest.mark.parametrize("url", [URL, "/snow-report"])
def test_query_count_does_not_grow_with_the_reports(console_client, url):
    submit_form(console_client, URL, base_cm="164")
    with record_queries() as initial_statements:
        console_client.get(url)
    for day in range(1, 4):
        submit_form(console_client, f"{URL}?date=2027-01-0{day}", base_cm="100")

    with record_queries() as statements:
        console_client.get(url)

    assert len(statements) == len(initial_statements)
