"""These tests also cover what the forms of all sources share."""

import pytest

from neve.webcams.service import list_webcams
from tests.console.pages import (
    get_field_value,
    list_audit_messages,
    list_errors,
    list_texts,
    parse_page,
)
from tests.feeds.builders import poll_with_content
from tests.webcams.builders import build_frame, create_webcam, poll_hourly_frames

pytestmark = pytest.mark.usefixtures("feed_clock", "live_events", "local_network")


@pytest.fixture
def form_data(serve_content):
    url = serve_content("/latest.jpg", build_frame(99))
    return {"name": "Col", "latitude": "48,55", "longitude": "-63.1", "url": url}


def get_webcams(client):
    return client.get("/webcams").json["webcams"]


def test_empty_list_says_what_to_add(console_client):
    response = console_client.get("/console/webcams/")

    assert list_texts(response, ".empty-state h2") == ["No webcam yet"]


def test_saved_webcam_is_served_with_its_first_image(console_client, form_data):
    console_client.post("/console/webcams/new", data=form_data)

    [webcam] = get_webcams(console_client)
    assert (webcam["name"], webcam["point"], len(webcam["images"])) == ("Col", [-63.1, 48.55], 1)


def test_save_is_in_the_audit_log(console_client, form_data):
    console_client.post("/console/webcams/new", data=form_data)

    assert list_audit_messages() == ["Saved the webcam “Col”"]


def test_test_action_shows_the_image(console_client, form_data):
    response = console_client.post("/console/webcams/new", data=form_data | {"action": "test"})

    image_url = parse_page(response).select_one("#preview img")["src"]
    assert console_client.head(image_url).content_type == "image/webp"


def test_test_action_changes_nothing(console_client, form_data):
    webcam = create_webcam()
    expected_webcams = get_webcams(console_client)

    console_client.post(f"/console/webcams/{webcam.id}", data=form_data | {"action": "test"})

    assert get_webcams(console_client) == expected_webcams


@pytest.mark.parametrize(
    ("name", "text", "expected_error"),
    [
        ("longitude", "63.1", "This is far from the range, which extends from −63.2 to −62.8."),
        ("latitude", "48° 33′", "Enter a number, such as 12 or -3.5."),
        ("url", "camera.test/a.jpg", "Expected a URL that starts with http:// or https://."),
    ],
)
def test_rejected_form_keeps_what_was_typed(console_client, form_data, name, text, expected_error):
    typed_values = form_data | {name: text}

    response = console_client.post("/console/webcams/new", data=typed_values)

    assert list_errors(response) == [expected_error]
    assert {key: get_field_value(response, key) for key in typed_values} == typed_values


@pytest.mark.parametrize("action", ["test", "save"])
def test_link_local_address_is_refused(console_client, form_data, dns_records, action):
    dns_records["camera.test"] = ["169.254.10.20"]
    data = form_data | {"url": "http://camera.test/a.jpg", "action": action}

    response = console_client.post("/console/webcams/new", data=data)

    assert list_errors(response) == ["The host camera.test has a link-local or reserved address."]


def test_read_error_is_translated(french_console_client, form_data, serve_content):
    data = form_data | {"url": serve_content("/typo.jpg", "", status=404)}

    response = french_console_client.post("/console/webcams/new", data=data)

    assert list_errors(response) == ["127.0.0.1 a répondu avec le code HTTP 404."]


def test_unreadable_address_loses_no_setting_or_image(console_client, form_data, serve_content):
    webcam = create_webcam()
    poll_hourly_frames(webcam, 3)
    expected_webcams = get_webcams(console_client)
    data = form_data | {"url": serve_content("/typo.jpg", "", status=404)}

    response = console_client.post(f"/console/webcams/{webcam.id}", data=data)

    assert (response.status_code, get_webcams(console_client)) == (422, expected_webcams)


def test_untested_save_sends_no_request(console_client, form_data, mock_server):
    console_client.post("/console/webcams/new", data=form_data | {"action": "save_untested"})

    assert (list_webcams()[0].state, mock_server.log) == ("pending", [])


def test_new_address_replaces_the_images(console_client, form_data):
    webcam = create_webcam()
    poll_hourly_frames(webcam, 3)

    console_client.post(f"/console/webcams/{webcam.id}", data=form_data)

    assert len(get_webcams(console_client)[0]["images"]) == 1


def test_new_name_keeps_the_images(console_client, form_data):
    webcam = create_webcam()
    poll_hourly_frames(webcam, 3)

    console_client.post(f"/console/webcams/{webcam.id}", data=form_data | {"url": webcam.url})

    [served_webcam] = get_webcams(console_client)
    assert (served_webcam["name"], len(served_webcam["images"])) == ("Col", 3)


def test_deleted_webcam_leaves_the_api(console_client):
    webcam = create_webcam()
    poll_hourly_frames(webcam, 2)

    console_client.post(f"/console/webcams/{webcam.id}/delete")

    assert get_webcams(console_client) == []
    assert list_audit_messages() == ["Deleted the webcam “Summit”"]


def test_read_now_polls_without_a_worker(console_client, form_data):
    webcam = create_webcam(url=form_data["url"])

    response = console_client.post(
        f"/console/feeds/sources/{webcam.id}/poll", follow_redirects=True
    )

    assert list_texts(response, "#webcams .chip") == ["Working"]


def test_read_now_reports_a_failure(console_client, serve_content):
    webcam = create_webcam(url=serve_content("/typo.jpg", "", status=404))

    response = console_client.post(
        f"/console/feeds/sources/{webcam.id}/poll", follow_redirects=True
    )

    assert list_texts(response, ".notice-error") == ["127.0.0.1 answered with HTTP status 404."]


def test_list_shows_the_cause_of_a_failure(console_client):
    poll_with_content(create_webcam(), b"<html>")

    assert list_errors(console_client.get("/console/webcams/")) == [
        "The file is not a JPEG, PNG, WebP, HEIC or GIF image."
    ]


def test_list_shows_no_credentials(console_client):
    create_webcam(url="https://user:secret@camera.test/a.jpg?token=secret")

    assert "secret" not in console_client.get("/console/webcams/").text
