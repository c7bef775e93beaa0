import pytest

from tests.console.pages import list_audit_messages, list_texts
from tests.feeds.builders import poll_with_content
from tests.weather.builders import build_warning, create_forecast_source, encode_forecast

pytestmark = pytest.mark.usefixtures("feed_clock", "live_events", "local_network")

FORM_PATH = "/console/feeds/forecast"


def test_feeds_page_offers_to_set_up_both_feeds(console_client):
    response = console_client.get("/console/feeds/")

    assert list_texts(response, ".empty-state a") == ["Set up", "Set up"]


def test_test_action_shows_the_forecast_in_french(french_console_client, serve_content):
    url = serve_content("/qc-1", encode_forecast(warnings=[build_warning()]))

    response = french_console_client.post(FORM_PATH, data={"url": url, "action": "test"})

    assert list_texts(response, "#preview :is(.chip, li)") == [
        "AVERTISSEMENT DE VENT",
        "mar. 12 janv. Ensoleillé. −11 °C",
    ]


def test_saved_feed_is_listed_with_its_forecast(console_client, serve_content):
    data = {"url": serve_content("/qc-1", encode_forecast())}

    response = console_client.post(FORM_PATH, data=data, follow_redirects=True)

    assert list_texts(response, "#feeds h3") == ["Test Site", "Tue Jan 12"]
    assert list_audit_messages() == ["Configured the public forecast"]


def test_new_site_replaces_a_forecast_that_was_issued_later(console_client, serve_content):
    poll_with_content(create_forecast_source(), encode_forecast())
    content = encode_forecast(name="Other Site", issued_at="2027-01-12T10:00:00Z")

    console_client.post(FORM_PATH, data={"url": serve_content("/qc-2", content)})

    assert console_client.get("/public-forecast").json["forecast"]["location_en"] == "Other Site"


def test_deleted_feed_leaves_the_api(console_client):
    poll_with_content(create_forecast_source(), encode_forecast())

    console_client.post(f"{FORM_PATH}/delete")

    assert console_client.get("/public-forecast").json["forecast"] is None
