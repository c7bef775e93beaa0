from datetime import timedelta
from io import BytesIO

import pytest

from neve.extensions import db
from neve.files.service import get_file_url, prune_unreferenced_files, store_file
from neve.storage import get_storage
from tests.photos.builders import create_photo


@pytest.fixture
def clock(app, time_machine):
    time_machine.move_to("2027-01-13T12:00Z", tick=False)
    return time_machine


def test_store_file_gives_equal_content_one_key(app):
    keys = {store_file(BytesIO(content), "webp").key for content in (b"a", b"a", b"b")}

    assert len(keys) == 2


def test_store_file_records_size_and_checksum(app):
    stored_file = store_file(BytesIO(b"abc"), "webp")

    assert (stored_file.size_bytes, stored_file.md5) == (3, "900150983cd24fb0d6963f7d28e17f72")


def test_prune_deletes_a_file_unreferenced_for_more_than_7_days(clock):
    key = store_file(BytesIO(b"abc"), "webp").key

    clock.shift(timedelta(days=7, seconds=1))
    prune_unreferenced_files()

    with pytest.raises(FileNotFoundError):
        get_storage().read_range(key, 0, 1)


def test_prune_keeps_a_referenced_file(clock, client):
    photo = create_photo()

    clock.shift(timedelta(days=400))
    prune_unreferenced_files()

    assert client.get(get_file_url(photo.thumbnail_key)).status_code == 200


def test_retention_starts_when_the_last_reference_is_removed(clock, client):
    photo = create_photo()
    url = get_file_url(photo.thumbnail_key)
    clock.shift(timedelta(days=400))
    prune_unreferenced_files()

    db.session.delete(photo)
    clock.shift(timedelta(days=6))
    prune_unreferenced_files()

    assert client.get(url).status_code == 200
