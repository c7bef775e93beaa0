import pytest
import time_machine
from sqlalchemy import delete, text
from sqlalchemy.exc import OperationalError

from neve.extensions import db
from neve.photos.service import update_captions
from neve.routes import sync
from neve.routes.changes import find_last_change_time, record_route_changes
from neve.routes.models import Route, RouteChange
from neve.routes.service import delete_route, edit_routes
from tests.photos.builders import create_photo
from tests.routes.builders import create_route, update_route
from tests.support.sessions import run_in_other_session


@pytest.fixture
def route_a(sector):
    return create_route(sector.id, id="a")


@pytest.fixture
def route_b(sector):
    return create_route(sector.id, id="b")


def fetch_delta(client, cursor=""):
    return client.get("/routes", query_string={"updated_since": cursor}).json


def list_ids(delta):
    return [route["id"] for route in delta["routes"]]


def test_first_sync_returns_every_published_route(client, sector, route_a):
    create_route(sector.id, id="draft", is_published=False)

    delta = fetch_delta(client)

    assert (list_ids(delta), delta["deleted_ids"], delta["is_complete"]) == (["a"], [], True)


def test_unchanged_database_returns_the_same_cursor_and_no_routes(client, route_a):
    cursor = fetch_delta(client)["cursor"]

    delta = fetch_delta(client, cursor)

    assert (delta["routes"], delta["cursor"], delta["is_complete"]) == ([], cursor, False)


def test_delta_holds_only_the_edited_route(client, route_a, route_b):
    cursor = fetch_delta(client)["cursor"]

    update_route(route_b, difficulty=4)

    assert list_ids(fetch_delta(client, cursor)) == ["b"]


def test_unpublished_route_is_reported_as_deleted(client, route_a, route_b):
    cursor = fetch_delta(client)["cursor"]

    update_route(route_b, is_published=False)

    assert fetch_delta(client, cursor)["deleted_ids"] == ["b"]


def test_deleted_route_is_still_reported(client, route_a):
    cursor = fetch_delta(client)["cursor"]

    delete_route(update_route(route_a, is_published=False))

    assert fetch_delta(client, cursor)["deleted_ids"] == ["a"]


def test_republished_route_is_not_reported_as_deleted(client, route_a):
    cursor = fetch_delta(client)["cursor"]

    update_route(route_a, is_published=False)
    update_route(route_a, is_published=True)

    delta = fetch_delta(client, cursor)
    assert (list_ids(delta), delta["deleted_ids"]) == (["a"], [])


def test_draft_does_not_advance_the_cursor(client, sector, route_a):
    cursor = fetch_delta(client)["cursor"]

    create_route(sector.id, id="draft", is_published=False)

    assert fetch_delta(client, cursor)["cursor"] == cursor


def test_caption_change_resends_the_routes_of_the_photo(client, sector, route_a):
    photo = create_photo()
    create_route(sector.id, id="illustrated", photos=[photo])
    cursor = fetch_delta(client)["cursor"]

    update_captions(photo, "La corniche", "The cornice")

    [route] = fetch_delta(client, cursor)["routes"]
    assert route["photos"][0]["caption_en"] == "The cornice"


def test_change_by_a_server_with_a_slow_clock_is_not_skipped(client, route_a):
    cursor = fetch_delta(client)["cursor"]

    with time_machine.travel("2020-01-01"):
        update_route(route_a, difficulty=4)

    assert list_ids(fetch_delta(client, cursor)) == ["a"]


def test_change_that_commits_after_a_sync_is_not_skipped(app, client, route_a):
    with edit_routes([route_a]):
        route_a.difficulty = 4
    db.session.flush()
    cursor = run_in_other_session(app, lambda: fetch_delta(app.test_client())["cursor"])

    db.session.commit()

    assert list_ids(fetch_delta(client, cursor)) == ["a"]


def test_change_that_commits_during_a_sync_is_not_skipped(app, client, route_a, monkeypatch):
    list_published_routes = sync._list_published_routes

    def list_routes_then_unpublish():
        routes = list_published_routes()
        run_in_other_session(
            app, lambda: update_route(db.session.get(Route, "a"), is_published=False)
        )
        return routes

    with monkeypatch.context() as patch:
        patch.setattr(sync, "_list_published_routes", list_routes_then_unpublish)
        cursor = fetch_delta(client)["cursor"]

    assert fetch_delta(client, cursor)["deleted_ids"] == ["a"]


def test_second_writer_waits_for_the_first_to_commit(app):
    def record_change_without_waiting():
        db.session.execute(text("SET LOCAL lock_timeout = 1"))
        record_route_changes(["b"])

    record_route_changes(["a"])

    with pytest.raises(OperationalError, match="LockNotAvailable"):
        run_in_other_session(app, record_change_without_waiting)


def test_cursor_lost_in_a_restore_returns_the_whole_set(client, route_a, route_b):
    update_route(route_a, difficulty=4)
    cursor = fetch_delta(client)["cursor"]
    db.session.execute(delete(RouteChange).filter_by(changed_at=find_last_change_time()))
    update_route(route_b, difficulty=4)

    delta = fetch_delta(client, cursor)

    assert (list_ids(delta), delta["is_complete"]) == (["a", "b"], True)


@pytest.mark.parametrize("cursor", ["2099-01-01T00:00:00.000000Z", "yesterday", "\0"])
def test_unknown_cursor_returns_the_whole_set(client, route_a, cursor):
    delta = fetch_delta(client, cursor)

    assert (list_ids(delta), delta["is_complete"]) == (["a"], True)
