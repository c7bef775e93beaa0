from dataclasses import replace
from datetime import UTC, datetime

import pytest

from neve.bulletins.drafts import (
    DraftConflictError,
    SaveRequest,
    get_draft_values,
    save_draft,
    start_amendment,
    start_next_draft,
)
from neve.bulletins.service import record_season_end
from neve.errors import InputError
from tests.bulletins.builders import create_bulletin, parse_local_time

pytestmark = pytest.mark.usefixtures("mountain_range")


def save_headline(draft, headline, base_version=1, client_id="tab-1", sequence=1):
    values = replace(get_draft_values(draft), content=draft.content | {"headline_en": headline})
    return save_draft(draft, SaveRequest(values, "Editor", base_version, client_id, sequence))


def list_alpine_ratings(draft):
    return [(day["date"], day["alpine"]) for day in draft.content["days"]]


def test_copy_keeps_each_rating_with_its_date():
    create_bulletin(ratings=[(4, 3, 2), (3, 2, 1), (2, 2, 1)])

    assert list_alpine_ratings(start_next_draft("Editor")) == [
        ("2027-01-13", 3),
        ("2027-01-14", 2),
        ("2027-01-15", None),
    ]


def test_copy_of_an_old_bulletin_carries_no_rating():
    create_bulletin("2027-01-05")

    assert list_alpine_ratings(start_next_draft("Editor")) == [
        ("2027-01-13", None),
        ("2027-01-14", None),
        ("2027-01-15", None),
    ]


def test_morning_draft_starts_today_if_no_bulletin_does(set_local_time):
    create_bulletin("2027-01-11")
    set_local_time("2027-01-12 06:00")

    assert start_next_draft("Editor").first_date.isoformat() == "2027-01-12"


@pytest.mark.parametrize(
    ("today", "expected_valid_until"),
    [
        ("2027-03-13", datetime(2027, 3, 14, 22, tzinfo=UTC)),
        ("2027-11-06", datetime(2027, 11, 7, 23, tzinfo=UTC)),
    ],
)
def test_copy_expires_at_18_local_time_across_a_dst_change(
    set_local_time, today, expected_valid_until
):
    create_bulletin(today)
    set_local_time(f"{today} 17:00")

    assert start_next_draft("Editor").valid_until == expected_valid_until


def test_copy_clears_the_special_warning_and_the_amendment():
    create_bulletin(special_warning_fr="Avertissement", amendment_en="Raised")

    content = start_next_draft("Editor").content
    assert (content["special_warning_fr"], content["amendment_en"]) == ("", "")


def test_first_draft_of_a_season_is_blank():
    create_bulletin("2026-04-30")
    record_season_end(parse_local_time("2026-05-01 12:00"))

    assert start_next_draft("Editor").content["headline_en"] == ""


@pytest.mark.parametrize("start_draft", [start_next_draft, start_amendment])
def test_second_editor_gets_the_same_draft(start_draft):
    create_bulletin()

    assert start_draft("First").id == start_draft("Second").id


def test_expired_bulletin_cannot_be_amended():
    create_bulletin("2027-01-11")

    with pytest.raises(InputError, match="Only a valid bulletin can be amended"):
        start_amendment("Editor")


def test_save_on_an_old_version_is_refused():
    draft = start_next_draft("Editor")
    save_headline(draft, "First")

    with pytest.raises(DraftConflictError):
        save_headline(draft, "Second", client_id="tab-2")


def test_save_after_a_lost_response_is_accepted():
    draft = start_next_draft("Editor")
    save_headline(draft, "A", sequence=1)
    save_headline(draft, "AB", sequence=2)

    assert draft.content["headline_en"] == "AB"


def test_delayed_save_does_not_replace_a_later_one():
    draft = start_next_draft("Editor")
    save_headline(draft, "AB", sequence=2)

    with pytest.raises(DraftConflictError):
        save_headline(draft, "A", sequence=1)


def test_repeated_save_adds_no_version():
    draft = start_next_draft("Editor")
    save_headline(draft, "A")
    save_headline(draft, "A")

    assert draft.version == 2
