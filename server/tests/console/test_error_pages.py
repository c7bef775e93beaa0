import pytest

from neve.extensions import db
from tests.console.pages import list_texts
from tests.support.databases import refuse_connections

FIELDS = {"title_fr": "Plaques à vent"}
URL = "/console/guide/chapters/new"


def test_form_sent_after_the_login_expired_returns_its_text(anonymous_client):
    response = anonymous_client.post(URL, data=FIELDS)

    assert (response.status_code, list_texts(response, "textarea")) == (401, ["Plaques à vent"])


def test_form_sent_while_postgresql_is_down_returns_its_text(console_client):
    headers = {"X-CSRFToken": console_client.get("/console/session").json["csrf_token"]}
    console_client.sends_csrf_token = False
    db.session.close()

    with refuse_connections(db.engine.url.database):
        response = console_client.post(URL, data=FIELDS, headers=headers)

    assert (response.status_code, list_texts(response, "textarea")) == (503, ["Plaques à vent"])


@pytest.mark.parametrize("path", ["missing", "guide/pages/missing/edit", "guide/pages/%00/edit"])
def test_unknown_page_is_not_found(console_client, path):
    assert list_texts(console_client.get(f"/console/{path}"), "h1") == ["Page not found"]


@pytest.mark.parametrize("path", ["bulletins/revisions/", "terrain/builds/", "audit-log/?page="])
def test_number_beyond_the_integer_range_is_not_found(console_client, path):
    assert console_client.get(f"/console/{path}{10**20}").status_code == 404
