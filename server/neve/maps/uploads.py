"""Keeps an editor's upload until it is previewed or built. Pruning removes an unused one."""

from pathlib import PurePath

from flask_babel import LazyString, gettext
from flask_wtf.file import FileRequired
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import NotFound

from neve.console.fields import UploadField
from neve.console.formatting import format_number, format_size
from neve.errors import InputError
from neve.extensions import db
from neve.files.models import StoredFile
from neve.files.service import read_stored_file, store_file
from neve.geodata.limits import MAX_FILE_SIZE_MB, MAX_POINT_COUNT, MAX_UNPACKED_SIZE_MB

POLYGON_EXTENSIONS = ("geojson", "json", "kml", "kmz")


def create_polygon_upload_field(label: LazyString) -> UploadField:
    return UploadField(
        label,
        [FileRequired()],
        description=LazyString(_describe_polygon_limits),
        max_bytes=MAX_FILE_SIZE_MB * 10**6,
        extensions=POLYGON_EXTENSIONS,
    )


def _describe_polygon_limits() -> str:
    return gettext(
        "At most %(count)s points and %(size)s unpacked.",
        count=format_number(MAX_POINT_COUNT),
        size=format_size(MAX_UNPACKED_SIZE_MB * 10**6),
    )


def store_upload(upload: FileStorage) -> str:
    stored_file = store_file(upload.stream, PurePath(upload.filename or "").suffix[1:].lower())
    if stored_file.size_bytes == 0:
        raise InputError("%(file_name)s is empty.", file_name=upload.filename)
    return stored_file.key


def read_polygon_upload(key: str) -> bytes:
    if not key.endswith(POLYGON_EXTENSIONS):
        raise NotFound
    return read_stored_file(db.get_or_404(StoredFile, key))
