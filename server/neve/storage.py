"""File storage in a local directory or an S3 bucket."""

import os
import shutil
import tempfile
from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO, Protocol

import boto3
from flask import Flask, current_app

from neve.config import ConfigurationError

CHUNK_SIZE_BYTES = 256 * 1024
DEFAULT_DIRECTORY = "~/.local/share/neve/files"


class Storage(Protocol):
    def write_file(self, key: str, source: BinaryIO) -> None:
        """Store `source` under `key`. A reader never sees a partial file."""

    def read_range(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        """Return the bytes in [start, stop), or raise FileNotFoundError before iteration."""

    def delete_file(self, key: str) -> None:
        """Delete `key`. A missing key is not an error."""


class LocalStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_file(self, key: str, source: BinaryIO) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryDirectory(dir=self.directory) as staging_directory:
            staging_path = Path(staging_directory, key)
            with staging_path.open("wb") as destination:
                shutil.copyfileobj(source, destination)
                # The row that refers to the file survives a power failure, so its content must.
                destination.flush()
                os.fsync(destination.fileno())
            staging_path.replace(self.directory / key)

    def read_range(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        path = self.directory / key
        if not path.is_file():
            raise FileNotFoundError(key)
        return _read_chunks(path, start, stop)

    def delete_file(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)


def _read_chunks(path: Path, start: int, stop: int) -> Iterator[bytes]:
    with path.open("rb") as file:
        file.seek(start)
        for offset in range(start, stop, CHUNK_SIZE_BYTES):
            yield file.read(min(CHUNK_SIZE_BYTES, stop - offset))


class S3Storage:
    def __init__(self, bucket: str, endpoint_url: str | None = None) -> None:
        self.bucket = bucket
        self.client = boto3.client("s3", endpoint_url=endpoint_url)

    def write_file(self, key: str, source: BinaryIO) -> None:
        self.client.upload_fileobj(source, self.bucket, key)

    def read_range(self, key: str, start: int, stop: int) -> Iterator[bytes]:
        try:
            response = self.client.get_object(
                Bucket=self.bucket, Key=key, Range=f"bytes={start}-{stop - 1}"
            )
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error
        return response["Body"].iter_chunks(CHUNK_SIZE_BYTES)

    def delete_file(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)


def init_storage(app: Flask) -> None:
    storage: Storage
    if app.config["S3_BUCKET"]:
        storage = S3Storage(app.config["S3_BUCKET"], app.config["S3_ENDPOINT_URL"])
    else:
        directory = Path(app.config["STORAGE_DIRECTORY"] or DEFAULT_DIRECTORY).expanduser()
        # An import run from another working directory would publish a map with no files.
        if not directory.is_absolute():
            raise ConfigurationError(f"STORAGE_DIRECTORY must be absolute, got '{directory}'.")
        storage = LocalStorage(directory)
    app.extensions["storage"] = storage


def get_storage() -> Storage:
    return current_app.extensions["storage"]
