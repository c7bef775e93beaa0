from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from neve.extensions import db
from neve.feeds.polling import poll_source
from neve.reports.models import Report
from tests.feeds.builders import poll_with_content
from tests.feeds.fixtures import MOCK_HOST
from tests.photos.builders import build_image
from tests.reports.builders import build_submission, create_report_source, encode_submissions


@pytest.fixture
def source(mountain_range, feed_clock, mock_server):
    return create_report_source(mock_server.url_for("/submissions"))


@pytest.fixture
def poll_reports(source, mock_server, client):
    """A function that polls a list of submissions, and returns the API's reports."""

    def poll_and_get(*submissions):
        content = encode_submissions(*submissions)
        mock_server.expect_oneshot_request("/submissions").respond_with_data(content)
        poll_source(source)
        db.session.commit()
        return client.get("/reports").json["reports"]

    return poll_and_get


def list_ids(reports):
    return [report["id"] for report in reports]


def test_report_has_only_its_public_fields(poll_reports):
    assert poll_reports(build_submission()) == [
        {
            "id": "a",
            "submitted_at": "2027-01-11T21:20:00Z",
            "observed_on": "2027-01-11",
            "point": [-63.0, 48.5],
            "type": "conditions",
            "title": "Wind slab near the ridge",
            "summary": "Cracking above 900 m.",
            "photo_urls": [],
            "thumbnail_urls": [],
            "url": "https://avalanche.ca/mountain-information-network/submissions/a",
        }
    ]


def test_request_names_the_bounds_and_the_last_14_days(poll_reports, mock_server):
    poll_reports()

    assert mock_server.log[0][0].args.to_dict() == {
        "fromdate": "2026-12-29",
        "todate": "2027-01-12",
        "bbox": "-63.2,48.4,-62.8,48.7",
    }


def test_request_carries_the_api_key(poll_reports, source, mock_server):
    source.api_key = "secret"

    poll_reports()

    assert mock_server.log[0][0].headers["x-api-key"] == "secret"


@pytest.mark.parametrize(
    ("fields", "expected_type"),
    [
        ({"sawAvalanche": "yes", "caught": "yes"}, "incident"),
        ({"sawAvalanche": "yes", "caught": "no"}, "avalanche"),
        ({"avalanches": [{"size": "2"}]}, "avalanche"),
        ({"instability": ["whumpfing"]}, "instability"),
        ({"instability": ["none"]}, "conditions"),
    ],
)
def test_type_is_the_most_serious_observation(poll_reports, fields, expected_type):
    assert poll_reports(build_submission(**fields))[0]["type"] == expected_type


@pytest.mark.parametrize(
    "item",
    [
        None,
        build_submission("b", location=None),
        build_submission("b", date="yesterday"),
        build_submission("../b"),
        build_submission("b", location={"longitude": -116.5, "latitude": 50.4}),
        build_submission("b", date="2026-12-28"),
        build_submission("b", submissionDatetime="2028-01-11T21:20:00Z"),
    ],
)
def test_malformed_distant_or_misdated_item_is_skipped(poll_reports, item):
    assert list_ids(poll_reports(item, build_submission("a"))) == ["a"]


def test_characters_that_postgresql_rejects_are_removed(poll_reports):
    assert poll_reports(build_submission(title="Pow\x00der\ud83d"))[0]["title"] == "Powder"


def test_long_comment_is_truncated_after_a_word(poll_reports):
    summary = poll_reports(build_submission(comments="powder " * 100))[0]["summary"]

    assert (len(summary), summary[-8:]) == (392, " powder…")


def test_edit_is_followed(poll_reports):
    poll_reports(build_submission())

    assert poll_reports(build_submission(title="Edited"))[0]["title"] == "Edited"


def test_removal_is_followed(poll_reports):
    poll_reports(build_submission("a"), build_submission("b"))

    assert list_ids(poll_reports(build_submission("b"))) == ["b"]


def test_report_that_became_malformed_keeps_its_last_version(poll_reports):
    poll_reports(build_submission("a"), build_submission("b"))

    reports = poll_reports(build_submission("a", location=None), build_submission("b"))

    assert list_ids(reports) == ["a", "b"]


@pytest.mark.parametrize(
    "content", [b"", b'{"items": []}', b'{"items": {"data": []}}', b'{"items": [{"id": "a"}]}']
)
def test_empty_or_changed_response_keeps_the_reports(poll_reports, source, client, content):
    poll_reports(build_submission())

    poll_with_content(source, content)

    assert (list_ids(client.get("/reports").json["reports"]), source.state) == (["a"], "failing")


def test_empty_list_is_normal_once_the_reports_are_old(poll_reports, source, feed_clock):
    poll_reports(build_submission())
    feed_clock.shift(timedelta(days=14))

    assert (poll_reports(), source.state) == ([], "ok")


def test_hidden_report_stays_hidden_after_a_poll(poll_reports):
    poll_reports(build_submission())
    db.session.get(Report, "a").is_hidden = True

    assert poll_reports(build_submission(title="Edited")) == []


def test_the_20_newest_reports_are_served_newest_first(poll_reports):
    submissions = [
        build_submission(str(minute), submissionDatetime=f"2027-01-11T21:{minute}:00Z")
        for minute in range(10, 40)
    ]

    report_ids = list_ids(poll_reports(*submissions))

    assert (len(report_ids), report_ids[0], report_ids[-1]) == (20, "39", "20")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_photo_is_resized_into_storage(poll_reports, serve_content, client, image_format):
    url = serve_content("/photo", build_image(size=(3200, 80), image_format=image_format))

    [report] = poll_reports(build_submission(images=[{"url": url}]))

    image = Image.open(BytesIO(client.get(report["photo_urls"][0]).data))
    assert (image.format, image.size) == ("WEBP", (1600, 40))


def test_photo_is_downloaded_once(poll_reports, serve_content, mock_server):
    submission = build_submission(images=[{"url": serve_content("/photo", build_image())}])

    poll_reports(submission)
    poll_reports(submission)

    assert [request.path for request, _ in mock_server.log].count("/photo") == 1


def test_photo_removal_is_followed(poll_reports, serve_content):
    poll_reports(build_submission(images=[{"url": serve_content("/photo", build_image())}]))

    assert poll_reports(build_submission())[0]["photo_urls"] == []


def test_unusable_photo_does_not_discard_the_others(poll_reports, serve_content):
    urls = [
        serve_content("/missing", "", status=404),
        serve_content("/page", "<html>"),
        serve_content("/photo", build_image()),
    ]

    [report] = poll_reports(build_submission(images=[{"url": url} for url in urls]))

    assert len(report["photo_urls"]) == 1


def test_photo_on_another_private_host_is_not_requested(poll_reports, mock_server, dns_records):
    dns_records["internal.test"] = [MOCK_HOST]

    poll_reports(build_submission(images=[{"url": f"http://internal.test:{mock_server.port}/a"}]))

    assert [request.path for request, _ in mock_server.log] == ["/submissions"]
