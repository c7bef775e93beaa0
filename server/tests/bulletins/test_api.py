import pytest
from sqlalchemy.exc import DBAPIError

from neve.bulletins.drafts import start_next_draft
from neve.bulletins.service import amend_bulletin, record_season_end
from neve.extensions import db
from tests.bulletins.builders import (
    build_problem,
    build_revision_values,
    create_bulletin,
    parse_local_time,
)


def get_bulletin(client):
    return client.get("/bulletin").json["bulletin"]


def test_empty_database_has_no_bulletin(client):
    assert client.get("/bulletin").json == {
        "fetched_at": "2027-01-12T22:00:00Z",
        "time_zone": None,
        "season_ended": False,
        "bulletin": None,
    }


def test_response_names_the_time_zone(client, mountain_range):
    assert client.get("/bulletin").json["time_zone"] == "America/Toronto"


def test_unrated_bands_are_null_with_their_reason(client):
    create_bulletin(ratings=[(3, "no_rating", "spring")])

    assert get_bulletin(client)["days"][0] == {
        "date": "2027-01-12",
        "alpine": 3,
        "alpine_reason": None,
        "treeline": None,
        "treeline_reason": "no_rating",
        "below": None,
        "below_reason": "spring",
    }


def test_aspects_and_elevations_derive_from_cells(client):
    create_bulletin(problems=[build_problem(cells=["NW_alpine", "NE_below"])])

    [problem] = get_bulletin(client)["problems"]
    assert (problem["aspects"], problem["elevations"]) == (["NE", "NW"], ["alpine", "below"])


@pytest.mark.parametrize(
    ("local_time", "expected_id"),
    [("2027-01-12 17:59:59", "2027-01-12"), ("2027-01-12 18:00:00", "2027-01-13")],
)
def test_scheduled_bulletin_appears_at_its_time(client, set_local_time, local_time, expected_id):
    create_bulletin("2027-01-12")
    create_bulletin("2027-01-13")
    set_local_time(local_time)

    assert get_bulletin(client)["id"] == expected_id


def test_draft_is_not_served(client, mountain_range):
    start_next_draft("Editor")
    db.session.commit()

    assert get_bulletin(client) is None


def test_amendment_keeps_the_issue_time(client):
    amend_bulletin(create_bulletin(), build_revision_values())

    bulletin = get_bulletin(client)
    assert (bulletin["revision"], bulletin["issued_at"], bulletin["amended_at"]) == (
        2,
        "2027-01-11T23:00:00Z",
        "2027-01-12T22:00:00Z",
    )


def test_amendment_of_an_old_bulletin_does_not_replace_a_later_one(client):
    old_revision = create_bulletin("2027-01-11")
    create_bulletin("2027-01-12")
    amend_bulletin(old_revision, build_revision_values("2027-01-11"))

    assert get_bulletin(client)["id"] == "2027-01-12"


def test_expiry_does_not_end_the_season(client, set_local_time):
    create_bulletin()
    set_local_time("2027-07-01 12:00")

    assert client.get("/bulletin").json["season_ended"] is False


def test_ended_season_keeps_the_last_bulletin(client):
    create_bulletin()
    record_season_end(parse_local_time("2027-01-12 16:00"))

    response = client.get("/bulletin").json
    assert (response["season_ended"], response["bulletin"]["id"]) == (True, "2027-01-12")


def test_new_bulletin_opens_the_season(client):
    record_season_end(parse_local_time("2026-05-01 12:00"))
    create_bulletin()

    assert client.get("/bulletin").json["season_ended"] is False


def test_database_rejects_a_change_to_a_revision(app):
    revision = create_bulletin()
    revision.content = revision.content | {"headline_en": "Changed"}

    with pytest.raises(DBAPIError, match="immutable"):
        db.session.commit()
