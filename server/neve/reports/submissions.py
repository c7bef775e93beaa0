"""Parses the Mountain Information Network's list of submissions (data schema 3)."""

import re
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from neve.errors import InputError
from neve.feeds.documents import (
    get_instant,
    get_list,
    get_number,
    get_text,
    get_value,
    get_web_url,
)
from neve.inputs.json_content import parse_json

MAX_TITLE_LENGTH = 100
MAX_SUMMARY_LENGTH = 400
MAX_PHOTO_COUNT = 4
COORDINATE_DIGIT_COUNT = 5
ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")


@dataclass(frozen=True)
class Submission:
    """The published part of a submission. The author's name and user ID are never read."""

    id: str
    submitted_at: datetime
    observed_on: date
    longitude: float
    latitude: float
    type: str
    title: str
    summary: str
    photo_urls: list[str]


@dataclass(frozen=True)
class SubmissionList:
    submissions: list[Submission]
    unreadable_ids: set[str]


def parse_submissions(content: bytes) -> SubmissionList:
    items = get_value(parse_json(content), "items")
    if not isinstance(items, list):
        raise InputError("The response is not a list of Mountain Information Network reports.")

    results = {get_text(item, "submissionID"): _parse_submission(item) for item in items}
    submissions = [submission for submission in results.values() if submission]
    if items and not submissions:
        raise InputError("No report in the response is readable.")
    return SubmissionList(submissions, {key for key, value in results.items() if value is None})


def _parse_submission(item: Any) -> Submission | None:
    submission_id = get_text(item, "submissionID")
    submitted_at = get_instant(item, "submissionDatetime")
    longitude = get_number(item, "location.longitude")
    latitude = get_number(item, "location.latitude")
    try:
        observed_on = date.fromisoformat(get_text(item, "date"))
    except ValueError:
        return None
    if not ID_PATTERN.fullmatch(submission_id) or submitted_at is None:
        return None
    if longitude is None or latitude is None:
        return None

    photo_urls = dict.fromkeys(get_web_url(image, "url") for image in get_list(item, "images"))
    return Submission(
        id=submission_id,
        submitted_at=submitted_at,
        observed_on=observed_on,
        longitude=round(longitude, COORDINATE_DIGIT_COUNT),
        latitude=round(latitude, COORDINATE_DIGIT_COUNT),
        type=_derive_type(item),
        title=_truncate_text(get_text(item, "title"), MAX_TITLE_LENGTH),
        summary=_truncate_text(get_text(item, "comments"), MAX_SUMMARY_LENGTH),
        photo_urls=[url for url in photo_urls if url][:MAX_PHOTO_COUNT],
    )


def _derive_type(item: Any) -> str:
    if get_value(item, "caught") not in (None, False, "", "no"):
        return "incident"
    if get_text(item, "sawAvalanche") == "yes" or get_list(item, "avalanches"):
        return "avalanche"
    if any(sign != "none" for sign in get_list(item, "instability")):
        return "instability"
    return "conditions"


def _truncate_text(text: str, max_length: int) -> str:
    # textwrap.shorten would remove the author's paragraph breaks.
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(maxsplit=1)[0] + "…"
