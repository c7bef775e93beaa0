"""Checks a draft before publication. An error blocks it; a warning needs a confirmation."""

from collections.abc import Iterator
from datetime import datetime, time
from typing import NamedTuple

from flask_babel import gettext

from neve.bulletins.content import (
    LANGUAGES,
    TEXT_NAMES,
    get_band_value,
    get_day_date,
    has_danger_level,
)
from neve.bulletins.drafts import ONE_DAY, get_usual_first_date
from neve.bulletins.labels import TEXT_LABELS, format_problem_type
from neve.bulletins.models import BulletinDraft
from neve.bulletins.status import BulletinStatus
from neve.cells import BANDS
from neve.clock import get_current_time
from neve.console.formatting import format_date, format_instant, get_range_zone
from neve.console.labels import BAND_LABELS
from neve.database import JsonObject


class Violation(NamedTuple):
    # The id of the form field or card to correct.
    element_id: str
    subject: str
    message: str


def list_errors(
    draft: BulletinDraft, status: BulletinStatus, is_scheduled: bool
) -> list[Violation]:
    publish_at = get_publish_time(draft, is_scheduled)
    return [
        *_check_texts(draft),
        *_check_ratings(draft.content),
        *_check_problems(draft.content),
        *(_check_schedule(draft) if is_scheduled else []),
        *(_check_order(draft, status, is_scheduled) if not draft.is_amendment else []),
        *(_check_amended_bulletin(draft, status) if draft.is_amendment else []),
        *_check_validity(draft, publish_at),
    ]


def list_warnings(
    draft: BulletinDraft, status: BulletinStatus, is_scheduled: bool
) -> list[Violation]:
    publish_at = get_publish_time(draft, is_scheduled)
    return [
        *_check_translations(draft.initial_content, draft.content),
        *(_check_succession(draft, status, publish_at) if not draft.is_amendment else []),
    ]


def get_publish_time(draft: BulletinDraft, is_scheduled: bool) -> datetime:
    now = get_current_time()
    return max(draft.scheduled_at, now) if is_scheduled and draft.scheduled_at else now


def _check_texts(draft: BulletinDraft) -> Iterator[Violation]:
    for name in ("amendment", "headline") if draft.is_amendment else ("headline",):
        if not any(draft.content[f"{name}_{language}"] for language in LANGUAGES):
            message = gettext("Enter this text in at least one language.")
            yield Violation(f"{name}_fr", str(TEXT_LABELS[name]), message)


def _check_ratings(content: JsonObject) -> Iterator[Violation]:
    for index, day in enumerate(content["days"]):
        for band in BANDS:
            if get_band_value(day, band) is None:
                subject = f"{BAND_LABELS[band]}, {format_date(get_day_date(day))}"
                yield Violation(f"days-{index}-{band}-rating", subject, gettext("Choose a rating."))


def _check_problems(content: JsonObject) -> Iterator[Violation]:
    messages = {
        "type": gettext("Choose a type."),
        "cells": gettext("Select its aspects and elevations on the rose."),
        "likelihood": gettext("Choose a likelihood."),
        "size": gettext("Choose a size."),
    }
    for index, problem in enumerate(content["problems"]):
        for name, message in messages.items():
            if not problem[name]:
                subject = gettext("Problem %(number)s", number=index + 1)
                yield Violation(f"problems-{index}-{name}", subject, message)


def _check_schedule(draft: BulletinDraft) -> Iterator[Violation]:
    if not draft.can_be_scheduled:
        message = gettext("Enter a future time, or publish now.")
        yield Violation("scheduled_at", gettext("Scheduled for"), message)


def _check_order(
    draft: BulletinDraft, status: BulletinStatus, is_scheduled: bool
) -> Iterator[Violation]:
    """The API serves the bulletin that was issued last, so it must also be the newest one."""
    subject = gettext("First rated day")
    if status.scheduled and (is_scheduled or status.scheduled.first_date <= draft.first_date):
        message = gettext(
            "Another bulletin is scheduled for %(time)s. Return it to draft first.",
            time=format_instant(status.scheduled.publish_at),
        )
        yield Violation("first_date", subject, message)


def _check_amended_bulletin(draft: BulletinDraft, status: BulletinStatus) -> Iterator[Violation]:
    subject = gettext("Amendment")
    if status.current is None or status.state != "valid" or status.current != draft.base_revision:
        message = gettext("The bulletin that it amends has expired or has been replaced.")
        yield Violation("amendment_fr", subject, message)
    elif draft.first_date != status.current.first_date:
        yield Violation("first_date", subject, gettext("It must rate the days of its bulletin."))


def _check_validity(draft: BulletinDraft, publish_at: datetime) -> Iterator[Violation]:
    subject = gettext("Valid until")
    too_early_message = gettext("Enter a time after the publication.")
    last_date = get_day_date(draft.content["days"][-1])
    starts_at = datetime.combine(draft.first_date, time(), get_range_zone())
    ends_at = datetime.combine(last_date + ONE_DAY, time(), get_range_zone())
    if draft.valid_until is None or draft.valid_until <= publish_at:
        yield Violation("valid_until", subject, too_early_message)
    elif has_danger_level(draft.content) and not starts_at < draft.valid_until <= ends_at:
        yield Violation("valid_until", subject, gettext("Enter a time within the rated days."))
    if draft.next_update_at and draft.next_update_at <= publish_at:
        yield Violation("next_update_at", gettext("Next update"), too_early_message)


def _check_succession(
    draft: BulletinDraft, status: BulletinStatus, publish_at: datetime
) -> Iterator[Violation]:
    subject = gettext("First rated day")
    local_time = publish_at.astimezone(get_range_zone())
    if draft.first_date < local_time.date():
        yield Violation("first_date", subject, gettext("It is before the day of publication."))
    if draft.first_date > get_usual_first_date(local_time):
        message = gettext(
            "Skiers will see no rating before %(date)s.", date=format_date(draft.first_date, "long")
        )
        yield Violation("first_date", subject, message)

    current = status.current
    if current is None or status.state != "valid":
        return
    is_based_on_current = draft.origin == "import" or draft.base_revision == current
    if draft.first_date <= current.first_date or not is_based_on_current:
        message = gettext(
            "This draft replaces the bulletin for %(date)s, published %(time)s. "
            "Check that it is at least as recent.",
            date=format_date(current.first_date, "long"),
            time=format_instant(current.publish_at),
        )
        yield Violation("ratings", gettext("Current bulletin"), message)
    if publish_at > current.valid_until:
        message = gettext(
            "The current bulletin expires earlier, %(time)s.",
            time=format_instant(current.valid_until),
        )
        yield Violation("scheduled_at", gettext("Scheduled for"), message)


def _check_translations(initial: JsonObject, content: JsonObject) -> Iterator[Violation]:
    for name in TEXT_NAMES:
        if language := _find_outdated_language(content, [initial], name):
            message = _format_translation_warning(content[f"{name}_{language}"], language)
            yield Violation(f"{name}_{language}", str(TEXT_LABELS[name]), message)
    for index, problem in enumerate(content["problems"]):
        if language := _find_outdated_language(problem, initial["problems"], "description"):
            key = f"description_{language}"
            message = _format_translation_warning(problem[key], language)
            subject = format_problem_type(problem["type"])
            yield Violation(f"problems-{index}-{key}", subject, message)


def _find_outdated_language(
    record: JsonObject, initial_records: list[JsonObject], name: str
) -> str | None:
    """Return the only language in which the text `name` is empty, or else unchanged."""
    empty_languages = [language for language in LANGUAGES if not record[f"{name}_{language}"]]
    unchanged_languages = [
        language
        for language in LANGUAGES
        if record[f"{name}_{language}"] in [old[f"{name}_{language}"] for old in initial_records]
    ]
    languages = empty_languages or unchanged_languages
    return languages[0] if len(languages) == 1 else None


def _format_translation_warning(outdated_text: str, language: str) -> str:
    if not outdated_text:
        messages = {
            "fr": gettext("The French text is empty."),
            "en": gettext("The English text is empty."),
        }
    else:
        messages = {
            "fr": gettext("Only the English text changed."),
            "en": gettext("Only the French text changed."),
        }
    return messages[language]
