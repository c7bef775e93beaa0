from neve.reports.service import build_report_source
from tests.feeds.builders import encode_json, save_source


def build_submission(submission_id="a", **overrides):
    return {
        "submissionID": submission_id,
        "username": "test-username",
        "userID": "test-user-id",
        "title": "Wind slab near the ridge",
        "comments": "Cracking above 900 m.",
        "date": "2027-01-11",
        "submissionDatetime": "2027-01-11T21:20:00.000Z",
        "location": {"longitude": -63.0, "latitude": 48.5},
        "sawAvalanche": "no",
    } | overrides


def encode_submissions(*submissions):
    return encode_json({"items": submissions})


def create_report_source(url="https://reports.test/min/submissions"):
    return save_source(build_report_source(url))
