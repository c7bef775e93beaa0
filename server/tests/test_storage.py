from io import BytesIO

import boto3
import pytest
from moto import mock_aws

from neve.app import create_app
from neve.config import ConfigurationError
from neve.storage import CHUNK_SIZE_BYTES


@pytest.fixture(params=["local", "s3"])
def storage(request, environment, tmp_path, monkeypatch):
    if request.param == "local":
        yield create_app(environment | {"STORAGE_DIRECTORY": str(tmp_path)}).extensions["storage"]
        return
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    with mock_aws():
        boto3.client("s3").create_bucket(Bucket="neve")
        yield create_app(environment | {"S3_BUCKET": "neve"}).extensions["storage"]


def test_read_range_returns_the_requested_bytes(storage):
    storage.write_file("a.webp", BytesIO(b"0123456789"))

    assert b"".join(storage.read_range("a.webp", 2, 5)) == b"234"


def test_read_range_spans_chunk_boundaries(storage):
    content = bytes(range(251)) * (CHUNK_SIZE_BYTES // 100)
    storage.write_file("a.webp", BytesIO(content))

    assert b"".join(storage.read_range("a.webp", 7, len(content) - 7)) == content[7:-7]


def test_read_range_raises_for_a_missing_key(storage):
    with pytest.raises(FileNotFoundError):
        storage.read_range("missing.webp", 0, 1)


def test_delete_file_is_idempotent(storage):
    storage.write_file("a.webp", BytesIO(b"0123456789"))

    storage.delete_file("a.webp")
    storage.delete_file("a.webp")

    with pytest.raises(FileNotFoundError):
        storage.read_range("a.webp", 0, 1)


def test_failed_write_leaves_no_partial_file(storage):
    class FailingSource(BytesIO):
        def read(self, size=-1):
            if self.tell() > 0:
                raise OSError("The source is unreadable.")
            return super().read(4)

    with pytest.raises(Exception, match="unreadable"):
        storage.write_file("a.webp", FailingSource(b"0123456789"))

    with pytest.raises(FileNotFoundError):
        storage.read_range("a.webp", 0, 1)


def test_relative_directory_is_refused(environment):
    with pytest.raises(ConfigurationError, match="STORAGE_DIRECTORY must be absolute, got 'files'"):
        create_app(environment | {"STORAGE_DIRECTORY": "files"})
