from io import BytesIO

import pytest

from neve.files.service import get_file_url, store_file
from neve.storage import get_storage


@pytest.fixture
def key(app):
    return store_file(BytesIO(b"0123456789"), "pmtiles").key


def test_get_file_returns_the_content(client, key):
    assert client.get(get_file_url(key)).data == b"0123456789"


def test_get_file_allows_permanent_caching(client, key):
    response = client.get(get_file_url(key))

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("byte_range", "expected_body", "expected_range"),
    [
        ("bytes=2-4", b"234", "bytes 2-4/10"),
        ("bytes=8-262143", b"89", "bytes 8-9/10"),
        ("bytes=-3", b"789", "bytes 7-9/10"),
    ],
)
def test_get_file_returns_a_byte_range(client, key, byte_range, expected_body, expected_range):
    response = client.get(get_file_url(key), headers={"Range": byte_range})

    assert (response.status_code, response.data) == (206, expected_body)
    assert response.headers["Content-Range"] == expected_range


def test_get_file_rejects_a_range_past_the_end(client, key):
    assert client.get(get_file_url(key), headers={"Range": "bytes=10-"}).status_code == 416


@pytest.mark.parametrize("path", ["unknown.webp", "%00.webp", "..%2Fconfig.webp"])
def test_get_file_answers_404_for_an_unknown_key(client, path):
    assert client.get(f"/files/{path}").status_code == 404


def test_get_file_answers_404_when_storage_lost_the_file(client, key):
    get_storage().delete_file(key)

    assert client.get(get_file_url(key)).status_code == 404


def test_get_file_does_not_serve_a_source_elevation_model(client):
    stored_file = store_file(BytesIO(b"elevations"), "tif")

    assert client.get(get_file_url(stored_file.key)).status_code == 404
