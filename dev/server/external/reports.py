"""The Mountain Information Network, with the invented reports of `reports.json`."""

import json
from datetime import datetime, time, timedelta
from pathlib import Path

from flask import Blueprint, Response, send_from_directory, url_for

from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from dev.server.external.timeline import RANGE_ZONE, format_instant
from neve.clock import get_current_time
from neve.database import JsonObject

blueprint = Blueprint("external_reports", __name__)


@blueprint.get("/min/submissions")
def list_submissions() -> JsonObject:
    samples = json.loads(Path(__file__).with_suffix(".json").read_bytes())
    return {"items": [build_submission(sample, index) for index, sample in enumerate(samples)]}


@blueprint.get("/min/images/<name>")
def get_image(name: str) -> Response:
    return send_from_directory(SAMPLE_RANGE_DIRECTORY / "photos", name)


def build_submission(sample: JsonObject, index: int) -> JsonObject:
    day = get_current_time().astimezone(RANGE_ZONE).date() - timedelta(days=sample["age_days"])
    submitted_at = datetime.combine(day, time.fromisoformat(sample["time"]), RANGE_ZONE)
    images = [
        {"id": name, "url": url_for(".get_image", name=name, _external=True)}
        for name in sample["photos"]
    ]
    return {
        "submissionID": f"00000000-0000-4000-8000-{index:012}",
        "schemaVersions": {"dataSchemaId": "data_3.0.0"},
        "username": f"sample-user-{index}",
        "userID": f"sample|{index}",
        "date": day.isoformat(),
        "submissionDatetime": format_instant(submitted_at),
        "activities": ["skiing"],
        **sample["fields"],
        **({"images": images} if images else {}),
    }
