"""Avalanche Canada's forecast product for a point, built from the sample bulletin."""

from datetime import timedelta

from flask import Blueprint
from markupsafe import escape

from dev.server.external.timeline import RANGE_ZONE, format_instant
from dev.server.seeds.publications import (
    BULLETIN_ISSUE_TIME,
    build_sample_content,
    get_last_occurrence,
)
from neve.bulletins.avalanche_canada import schemas
from neve.bulletins.avalanche_canada.reader import SUMMARY_NAMES
from neve.clock import get_current_time
from neve.database import JsonObject

BAND_NAMES = {
    "en": {"alp": "Alpine", "tln": "Treeline", "btl": "Below Treeline"},
    "fr": {"alp": "Alpin", "tln": "Limite forestière", "btl": "Sous la limite forestière"},
}

blueprint = Blueprint("external_avalanche_canada", __name__)


@blueprint.get("/forecasts/<any(fr, en):language>/products/point")
def get_product(language: str) -> JsonObject:
    issued_at = get_last_occurrence(BULLETIN_ISSUE_TIME, get_current_time().astimezone(RANGE_ZONE))
    valid_until = issued_at + timedelta(days=1)
    content = build_sample_content(valid_until.date())
    report = {
        "title": "Monts Boréaux",
        "dateIssued": format_instant(issued_at),
        "validUntil": format_instant(valid_until),
        "timezone": RANGE_ZONE.key,
        "highlights": format_html(content[f"headline_{language}"]),
        "confidence": {"rating": {"value": content["confidence"]}},
        "summaries": [
            {"type": {"value": code}, "content": format_html(content[f"{name}_{language}"])}
            for code, name in SUMMARY_NAMES.items()
        ],
        "dangerRatings": [
            {
                "date": {"value": format_instant(valid_until + timedelta(days=index))},
                "ratings": build_ratings(day, language),
            }
            for index, day in enumerate(content["days"])
        ],
        "problems": [build_problem(problem, language) for problem in content["problems"]],
        "terrainAndTravelAdvice": content[f"advice_{language}"].splitlines(),
    }
    return {"id": f"product-{valid_until.date()}", "owner": {"value": "sample"}, "report": report}


def build_ratings(day: JsonObject, language: str) -> JsonObject:
    return {
        code: {
            "display": BAND_NAMES[language][code],
            "rating": {"value": find_code(schemas.RATING_CODES, day[band])},
        }
        for code, band in schemas.BAND_CODES.items()
    }


def build_problem(problem: JsonObject, language: str) -> JsonObject:
    likelihoods = (problem["likelihood"]["min"], problem["likelihood"]["max"])
    return {
        "type": {"value": find_code(schemas.PROBLEM_TYPE_CODES, problem["type"])},
        "comment": format_html(problem[f"description_{language}"]),
        "data": {
            "aspectElevations": [find_code(schemas.CELL_CODES, cell) for cell in problem["cells"]],
            "likelihood": {"value": find_code(schemas.LIKELIHOOD_CODES, likelihoods)},
            "expectedSize": {limit: f"{size:.1f}" for limit, size in problem["size"].items()},
        },
    }


def find_code(codes: JsonObject, value: object) -> str:
    return next(code for code in codes if codes[code] == value)


def format_html(text: str) -> str:
    return "".join(f"<p>{escape(paragraph)}</p>" for paragraph in text.split("\n\n"))
