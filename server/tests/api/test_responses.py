import gzip
import json
from pathlib import Path

import pytest

from neve.app import create_app
from tests.support.queries import record_queries

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
JSON_PATHS = [path for path in OPENAPI_DOCUMENT["paths"] if "{" not in path]


@pytest.mark.parametrize("path", JSON_PATHS)
def test_response_of_an_empty_database_has_fetched_at(client, time_machine, path):
    time_machine.move_to("2027-01-13T12:00Z", tick=False)

    response = client.get(path)

    assert (response.status_code, response.json["fetched_at"]) == (200, "2027-01-13T12:00:00Z")


@pytest.mark.parametrize("path", JSON_PATHS)
def test_etag_ignores_fetched_at(client, mountain_range, time_machine, path):
    time_machine.move_to("2027-01-13T12:00Z", tick=False)
    etag = client.get(path).headers["ETag"]

    time_machine.shift(60)

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("path", JSON_PATHS)
def test_response_neither_sets_nor_varies_by_a_cookie(client, path):
    headers = client.get(path).headers

    assert (headers.get("Set-Cookie"), headers["Vary"]) == (None, "Accept-Encoding")


def test_changed_content_has_another_etag(client, mountain_range):
    etag = client.get("/range").headers["ETag"]

    mountain_range.name = "Chic-Chocs"

    assert client.get("/range", headers={"If-None-Match": etag}).status_code == 200


def test_response_is_compressed_for_a_client_that_accepts_gzip(client):
    response = client.get("/health", headers={"Accept-Encoding": "gzip, br"})

    assert json.loads(gzip.decompress(response.data))["status"] == "ok"


def test_cached_response_needs_no_query(app, environment):
    caching_app = create_app(environment | {"RESPONSE_CACHE_TTL_S": "3600"})
    with caching_app.app_context():
        caching_app.test_client().get("/bulletin")

        with record_queries() as statements:
            caching_app.test_client().get("/bulletin")

    assert statements == []
