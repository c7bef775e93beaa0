import json
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from neve.bulletins.content import build_day, build_empty_content
from neve.bulletins.service import RevisionValues, publish_bulletin
from neve.cells import BANDS
from neve.extensions import db

ZONE = ZoneInfo("America/Toronto")


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZONE)


def build_problem(**overrides):
    return {
        "type": "wind_slab",
        "cells": ["NE_alpine", "E_alpine", "NE_treeline"],
        "likelihood": {"min": "possible", "max": "likely"},
        "size": {"min": 1.0, "max": 2.0},
        "description_fr": "Plaques sous les crêtes.",
        "description_en": "Slabs below ridges.",
    } | overrides


def build_content(first_date="2027-01-12", ratings=((3, 3, 2), (3, 2, 1), (2, 2, 1)), **overrides):
    days = [
        build_day(
            date.fromisoformat(first_date) + timedelta(days=index),
            dict(zip(BANDS, values, strict=True)),
        )
        for index, values in enumerate(ratings)
    ]
    defaults = {
        "headline_fr": "Plaques à vent",
        "headline_en": "Wind slabs",
        "days": days,
        "problems": [build_problem()],
    }
    return build_empty_content() | defaults | overrides


def build_revision_values(first_date="2027-01-12", **overrides):
    valid_until = datetime.combine(date.fromisoformat(first_date), time(18), ZONE)
    return RevisionValues(
        build_content(first_date, **overrides), valid_until, valid_until, "Editor"
    )


def create_bulletin(first_date="2027-01-12", **overrides):
    """Publish a bulletin at 18:00 on the day before `first_date`, valid for one day."""
    values = build_revision_values(first_date, **overrides)
    revision = publish_bulletin(first_date, values.valid_until - timedelta(days=1), values)
    db.session.commit()
    return revision


def build_feed_day(instant, codes, treeline_label="Treeline"):
    labels = {"alp": "Alpine", "tln": treeline_label, "btl": "Below Treeline"}
    ratings = {
        band: {"display": label, "rating": {"value": code}}
        for (band, label), code in zip(labels.items(), codes, strict=True)
    }
    return {"date": {"value": instant}, "ratings": ratings}


def build_feed_problem(type_code="windslab", **data):
    return {
        "type": {"value": type_code},
        "comment": "<p>Slabs below ridges.</p>",
        "data": {
            "aspectElevations": ["ne_tln", "e_alp"],
            "likelihood": {"value": "likely_possible"},
            "expectedSize": {"min": "1.0", "max": "2.0"},
        }
        | data,
    }


def build_product(language="en", codes=("considerable", "moderate", "low"), **report):
    """A product issued on January 11 at 19:00 in Toronto, which is January 12 in UTC."""
    label = {"en": "Treeline", "fr": "Limite forestière"}[language]
    return {
        "id": "product-1",
        "owner": {"value": "test-centre"},
        "report": {
            "title": "Test Range",
            "dateIssued": "2027-01-12T00:00:00.000Z",
            "validUntil": "2027-01-13T00:00:00Z",
            "timezone": "America/Toronto",
            "highlights": {"en": "<p>Wind slabs</p>", "fr": "<p>Plaques à vent</p>"}[language],
            "dangerRatings": [
                build_feed_day(f"2027-01-{day}T00:00:00Z", codes, label) for day in (13, 14, 15)
            ],
            "problems": [build_feed_problem()],
        }
        | report,
    }


def encode_product(product):
    return json.dumps(product).encode()
