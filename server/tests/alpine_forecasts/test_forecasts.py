from datetime import UTC, datetime

import pytest

from tests.console.pages import get_field_value, list_audit_messages, list_errors, list_texts
from tests.support.forms import read_form_values, submit_form
from tests.support.queries import record_queries

# 17:20 in the range.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 12, 22, 20, tzinfo=UTC), tick=False)

URL = "/console/alpine-forecasts/"
TEXTS = {"summary_en": "Flurries", "text_en": "Light snow all day."}


def publish_forecast(client, **changes):
    return submit_form(client, URL, **TEXTS | changes)


def get_served_forecast(client):
    return client.get("/alpine-forecast").json["forecast"]


def test_api_serves_null_before_the_first_forecast(client):
    assert get_served_forecast(client) is None


def test_api_serves_a_published_forecast(console_client):
    publish_forecast(
        console_client,
        id="00000000-0000-0000-0000-000000000001",
        freezing_level_m="1 200",
        ridge_wind_direction="NW",
        ridge_wind_kmh="0",
    )

    assert get_served_forecast(console_client) == {
        "id": "00000000-0000-0000-0000-000000000001",
        "issued_at": "2027-01-12T22:20:00Z",
        "valid_until": "2027-01-13T23:00:00Z",
        "summary_fr": "",
        "summary_en": "Flurries",
        "text_fr": "",
        "text_en": "Light snow all day.",
        "freezing_level_m": 1200,
        "ridge_wind_direction": "NW",
        "ridge_wind_kmh": 0,
    }


@pytest.mark.parametrize("name", ["freezing_level_m", "ridge_wind_direction", "ridge_wind_kmh"])
def test_empty_value_is_null(console_client, name):
    publish_forecast(console_client)

    assert get_served_forecast(console_client)[name] is None


def test_later_forecast_replaces_the_earlier_one(console_client, time_machine):
    publish_forecast(console_client)
    time_machine.shift(60)
    publish_forecast(console_client, summary_en="Clearing")

    assert get_served_forecast(console_client)["summary_en"] == "Clearing"


def test_repeated_submission_publishes_once(console_client, time_machine):
    values = read_form_values(console_client.get(URL)) | TEXTS
    console_client.post(URL, data=values)
    time_machine.shift(60)
    console_client.post(URL, data=values)

    assert get_served_forecast(console_client)["issued_at"] == "2027-01-12T22:20:00Z"
    assert list_audit_messages() == ["Published the alpine forecast “Flurries”"]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"summary_en": ""}, "Enter this text in at least one language."),
        ({"valid_until": "2027-01-12T17:00"}, "Enter a time within the next 7 days."),
        ({"valid_until": "2028-01-13T17:00"}, "Enter a time within the next 7 days."),
        ({"freezing_level_m": "1,200"}, "Enter a whole number, without a comma or a point."),
        ({"ridge_wind_kmh": "-5"}, "Number must be between 0 and 300."),
    ],
)
def test_rejected_form_keeps_the_text(console_client, changes, expected_error):
    response = publish_forecast(console_client, **changes)

    assert list_errors(response)[0] == expected_error
    assert get_field_value(response, "text_en") == "Light snow all day."


def test_copy_fills_the_form_with_the_last_forecast(console_client):
    publish_forecast(console_client)

    assert get_field_value(console_client.get(f"{URL}?copy=1"), "summary_en") == "Flurries"


def test_page_marks_an_expired_forecast(french_console_client, time_machine):
    publish_forecast(french_console_client)
    time_machine.shift(25 * 3600)

    assert list_texts(french_console_client.get(URL), "#forecasts .chip") == ["Expirée"]


@pytest.mark.parametrize("url", [URL, "/alpine-forecast"])
def test_query_count_does_not_grow_with_the_forecasts(console_client, url):
    publish_forecast(console_client)
    with record_queries() as initial_statements:
        console_client.get(url)
    for _ in range(3):
        publish_forecast(console_client)

    with record_queries() as statements:
        console_client.get(url)

    assert len(statements) == len(initial_statements)
