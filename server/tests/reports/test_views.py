import pytest

from tests.console.pages import list_audit_messages, list_errors, list_texts
from tests.feeds.builders import poll_with_content
from tests.reports.builders import build_submission, create_report_source, encode_submissions

pytestmark = pytest.mark.usefixtures("feed_clock", "live_events", "local_network")

FORM_PATH = "/console/feeds/reports"
TITLE = "<b>Slab</b> {{7*7}} %(a)s"
CONTENT = encode_submissions(build_submission("a", title=TITLE))


def list_report_ids(client):
    return [report["id"] for report in client.get("/reports").json["reports"]]


def test_test_action_lists_the_reports_without_publishing(console_client, serve_content):
    data = {"url": serve_content("/submissions", CONTENT), "action": "test"}

    response = console_client.post(FORM_PATH, data=data)

    assert (list_texts(response, "#preview h3"), list_report_ids(console_client)) == ([TITLE], [])


def test_saved_feed_publishes_its_reports(console_client, serve_content):
    console_client.post(FORM_PATH, data={"url": serve_content("/submissions", CONTENT)})

    assert list_report_ids(console_client) == ["a"]


@pytest.mark.parametrize("api_key", ["key\r\nX-Other: 1", "“key”"])
def test_key_that_is_not_a_header_value_is_rejected(console_client, serve_content, api_key):
    data = {"url": serve_content("/submissions", CONTENT), "api_key": api_key}

    response = console_client.post(FORM_PATH, data=data)

    assert list_errors(response) == ["A key has no accents or line breaks. Paste it again."]


def test_markup_in_a_report_stays_text(console_client):
    poll_with_content(create_report_source(), CONTENT)

    assert list_texts(console_client.get("/console/feeds/"), ".report h3") == [TITLE]


def test_hidden_report_leaves_the_api(console_client):
    poll_with_content(create_report_source(), CONTENT)

    console_client.post(f"{FORM_PATH}/a/hide")

    assert list_report_ids(console_client) == []
    assert list_audit_messages() == [f"Hid the network report “{TITLE}”"]


def test_restored_report_returns_to_the_api(console_client):
    poll_with_content(create_report_source(), CONTENT)
    console_client.post(f"{FORM_PATH}/a/hide")

    console_client.post(f"{FORM_PATH}/a/restore")

    assert list_report_ids(console_client) == ["a"]


def test_deleted_feed_takes_its_reports_out_of_the_api(console_client):
    poll_with_content(create_report_source(), CONTENT)

    console_client.post(f"{FORM_PATH}/delete")

    assert list_report_ids(console_client) == []
