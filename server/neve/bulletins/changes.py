"""Describes how a draft differs from the current bulletin."""

from collections.abc import Iterator
from typing import NamedTuple

from flask_babel import gettext

from neve.bulletins import labels
from neve.bulletins.content import LANGUAGES, TEXT_NAMES, get_band_value, get_day_date
from neve.cells import ASPECTS, BANDS, format_cell
from neve.console.formatting import format_date
from neve.console.labels import ASPECT_LABELS, BAND_LABELS
from neve.database import JsonObject


class Change(NamedTuple):
    subject: str
    description: str


def list_changes(old: JsonObject, new: JsonObject) -> list[Change]:
    changes = [
        *_compare_days(old["days"], new["days"]),
        *_compare_problems(old["problems"], new["problems"]),
    ]
    if old["confidence"] != new["confidence"]:
        levels = [labels.format_confidence(content["confidence"]) for content in (old, new)]
        changes.append(Change(gettext("Confidence"), " → ".join(levels)))
    for name in TEXT_NAMES:
        if name != "amendment" and (description := _describe_text_change(old, new, name)):
            changes.append(Change(str(labels.TEXT_LABELS[name]), description))
    return changes


def list_unchanged_texts(old: JsonObject, new: JsonObject) -> list[str]:
    """Return the labels of the texts that `new` repeats, which may describe a past day."""
    return [
        str(labels.TEXT_LABELS[name])
        for name in TEXT_NAMES
        if any(_get_texts(new, name)) and _get_texts(old, name) == _get_texts(new, name)
    ]


def _compare_days(old_days: list[JsonObject], new_days: list[JsonObject]) -> Iterator[Change]:
    """Compare the two first days, then each outlook with the old ratings of its date."""
    yield from _compare_ratings(old_days[0], new_days[0], subject_suffix="")
    old_days_by_date = {day["date"]: day for day in old_days}
    for new_day in new_days[1:]:
        if old_day := old_days_by_date.get(new_day["date"]):
            weekday = format_date(get_day_date(new_day), "weekday")
            yield from _compare_ratings(old_day, new_day, subject_suffix=f", {weekday}")


def _compare_ratings(old: JsonObject, new: JsonObject, subject_suffix: str) -> Iterator[Change]:
    for band in BANDS:
        old_value, new_value = get_band_value(old, band), get_band_value(new, band)
        if new_value is not None and old_value != new_value:
            description = " → ".join(map(labels.format_band_value, (old_value, new_value)))
            yield Change(f"{BAND_LABELS[band]}{subject_suffix}", description)


def _compare_problems(
    old_problems: list[JsonObject], new_problems: list[JsonObject]
) -> Iterator[Change]:
    unmatched_problems = list(old_problems)
    for new in new_problems:
        subject = labels.format_problem_type(new["type"])
        old = next((old for old in unmatched_problems if old["type"] == new["type"]), None)
        if old is None:
            yield Change(subject, gettext("problem added"))
            continue
        unmatched_problems.remove(old)
        for description in _describe_problem_changes(old, new):
            yield Change(subject, description)
    for old in unmatched_problems:
        yield Change(labels.format_problem_type(old["type"]), gettext("problem removed"))


def _describe_problem_changes(old: JsonObject, new: JsonObject) -> Iterator[str]:
    old_cells, new_cells = set(old["cells"]), set(new["cells"])
    if added_cells := new_cells - old_cells:
        yield gettext("%(cells)s added", cells=_format_cells(added_cells))
    if removed_cells := old_cells - new_cells:
        yield gettext("%(cells)s removed", cells=_format_cells(removed_cells))
    if old["likelihood"] != new["likelihood"]:
        ranges = [labels.format_likelihood_range(problem["likelihood"]) for problem in (old, new)]
        yield " → ".join(ranges).lower()
    if old["size"] != new["size"]:
        ranges = [labels.format_size_range(problem["size"]) for problem in (old, new)]
        yield gettext("size %(change)s", change=" → ".join(ranges))
    if description := _describe_text_change(old, new, "description"):
        yield description


def _format_cells(cells: set[str]) -> str:
    band_texts = []
    for band in BANDS:
        aspects = [aspect for aspect in ASPECTS if format_cell(aspect, band) in cells]
        if aspects:
            aspect_text = ", ".join(str(ASPECT_LABELS[aspect]) for aspect in aspects)
            band_texts.append(f"{aspect_text} {BAND_LABELS[band].lower()}")
    return "; ".join(band_texts)


def _describe_text_change(old: JsonObject, new: JsonObject, name: str) -> str | None:
    old_texts, new_texts = _get_texts(old, name), _get_texts(new, name)
    if old_texts == new_texts:
        return None
    if not any(new_texts):
        return gettext("text removed")
    return gettext("text edited") if any(old_texts) else gettext("text added")


def _get_texts(record: JsonObject, name: str) -> list[str]:
    return [record[f"{name}_{language}"] for language in LANGUAGES]
