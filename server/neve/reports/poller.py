import logging
import time
from dataclasses import replace
from urllib.parse import urljoin

from sqlalchemy import select

from neve.clock import get_current_time
from neve.errors import InputError
from neve.extensions import db
from neve.feeds.history import is_in_future
from neve.feeds.http import Fetch
from neve.mountain_range.service import require_range
from neve.photos.images import MAX_IMAGE_SIZE_MB, store_image
from neve.reports.models import Report, ReportPhoto, ReportSource
from neve.reports.service import get_window_start_date, list_public_reports, list_reports
from neve.reports.submissions import Submission, SubmissionList, parse_submissions

logger = logging.getLogger(__name__)

PHOTO_SIDE_PX = 1600
# No photo download starts after this time. The next poll copies the remaining photos.
PHOTO_TIME_LIMIT_S = 20


def fetch_submissions(source: ReportSource, fetch: Fetch) -> SubmissionList:
    """Return the submissions observed inside the range's bounds within REPORT_WINDOW."""
    mountain_range = require_range()
    west, south, east, north = mountain_range.bounds
    start_date = get_window_start_date()
    today = get_current_time().astimezone(mountain_range.zone_info).date()
    response = fetch(
        source.url,
        params={
            "fromdate": start_date.isoformat(),
            "todate": today.isoformat(),
            "bbox": f"{west},{south},{east},{north}",
        },
        headers={"x-api-key": source.api_key} if source.api_key else None,
    )
    listing = parse_submissions(response.content)
    # The endpoint is undocumented, so its filters are not relied on.
    submissions = [
        submission
        for submission in listing.submissions
        if west <= submission.longitude <= east
        and south <= submission.latitude <= north
        and start_date <= submission.observed_on <= today
        and not is_in_future(submission.submitted_at)
    ]
    return replace(listing, submissions=submissions)


def poll_reports(source: ReportSource, fetch: Fetch) -> None:
    listing = fetch_submissions(source, fetch)
    if not listing.submissions:
        if list_public_reports():
            raise InputError("The source lists no report. Hide any that its author has removed.")
        return

    submissions_by_id = {submission.id: submission for submission in listing.submissions}
    for report in list_reports():
        # A hidden report stays stored, so that it is still hidden if the source lists it again.
        is_listed = report.id in submissions_by_id or report.id in listing.unreadable_ids
        if not is_listed and not report.is_hidden:
            db.session.delete(report)
    _save_reports(listing.submissions)

    deadline = time.monotonic() + PHOTO_TIME_LIMIT_S
    for report in list_public_reports():
        if report.id in submissions_by_id:
            photo_urls = submissions_by_id[report.id].photo_urls
            _synchronize_photos(report, photo_urls, source, fetch, deadline)
    source.latest_data_at = max(submission.submitted_at for submission in listing.submissions)


def _save_reports(submissions: list[Submission]) -> None:
    query = select(Report).where(Report.id.in_([submission.id for submission in submissions]))
    stored_reports = {report.id: report for report in db.session.scalars(query)}
    for submission in submissions:
        report = stored_reports.get(submission.id) or Report(id=submission.id, photos=[])
        report.submitted_at = submission.submitted_at
        report.observed_on = submission.observed_on
        report.longitude = submission.longitude
        report.latitude = submission.latitude
        report.type = submission.type
        report.title = submission.title
        report.summary = submission.summary
        db.session.add(report)


def _synchronize_photos(
    report: Report, photo_urls: list[str], source: ReportSource, fetch: Fetch, deadline: float
) -> None:
    stored_photos = {photo.source_url: photo for photo in report.photos}
    photos = []
    for position, url in enumerate(photo_urls):
        photo = stored_photos.get(url)
        if photo is None and time.monotonic() < deadline:
            photo = _copy_photo(url, source, fetch)
        if photo:
            photo.position = position
            photos.append(photo)
    report.photos = photos


def _copy_photo(url: str, source: ReportSource, fetch: Fetch) -> ReportPhoto | None:
    # Staff did not choose `url`, so it can be private only on the host that they configured.
    is_on_source_host = url.startswith(urljoin(source.url, "/"))
    try:
        response = fetch(
            url, max_bytes=MAX_IMAGE_SIZE_MB * 1_000_000, allow_private=is_on_source_host
        )
        image = store_image(response.content, max_side_px=PHOTO_SIDE_PX)
    except InputError as error:
        logger.warning("Skipped a report photo: %s", error)
        return None
    return ReportPhoto(source_url=url, key=image.key, thumbnail_key=image.thumbnail_key)
