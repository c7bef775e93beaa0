"""Keeps an uploaded file while an editor chooses one of its lines.

No row references the stored file, so pruning removes it.
"""

from dataclasses import dataclass
from io import BytesIO

from neve.errors import InputError
from neve.extensions import db
from neve.files.models import StoredFile
from neve.files.service import read_stored_file, store_file
from neve.mountain_range.service import require_range
from neve.routes.geometry import validate_line
from neve.routes.lines import RouteLine, read_route_lines

UPLOAD_EXTENSION = "route-upload"


@dataclass(frozen=True)
class LineCandidates:
    usable_lines: list[RouteLine]
    refused_lines: list[tuple[RouteLine, InputError]]


def store_upload(content: bytes) -> str:
    return store_file(BytesIO(content), UPLOAD_EXTENSION).key


def read_upload(key: str) -> bytes:
    stored_file = db.session.get(StoredFile, key) if key.endswith(UPLOAD_EXTENSION) else None
    if stored_file is None:
        raise InputError("This upload has expired. Upload the file again.")
    return read_stored_file(stored_file)


def read_line_candidates(content: bytes, file_name: str) -> LineCandidates:
    """Sort the file's lines into usable and refused. Raise InputError if none is usable."""
    mountain_range = require_range()
    candidates = LineCandidates([], [])
    for line in read_route_lines(content, file_name):
        try:
            validate_line(line.geometry, mountain_range)
        except InputError as error:
            candidates.refused_lines.append((line, error))
        else:
            candidates.usable_lines.append(line)
    if not candidates.usable_lines:
        _line, first_error = candidates.refused_lines[0]
        raise first_error
    return candidates
