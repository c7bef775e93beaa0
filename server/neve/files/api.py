from pathlib import PurePosixPath

from flask import Response, request
from werkzeug.datastructures import ContentRange
from werkzeug.exceptions import NotFound, RequestedRangeNotSatisfiable

from neve.api.blueprint import ApiBlueprint
from neve.extensions import db
from neve.files.models import StoredFile
from neve.storage import get_storage

blueprint = ApiBlueprint("files_api", __name__)

# Other stored files, such as source elevation models, are not public.
PUBLIC_CONTENT_TYPES = {".webp": "image/webp", ".pmtiles": "application/vnd.pmtiles"}
BINARY_CONTENT = {
    content_type: {"schema": {"type": "string", "format": "binary"}}
    for content_type in PUBLIC_CONTENT_TYPES.values()
}


@blueprint.get("/files/<key>")
@blueprint.doc(
    responses={
        "200": {"description": "The whole file.", "content": BINARY_CONTENT},
        "206": {"description": "The bytes that the Range header names.", "content": BINARY_CONTENT},
    }
)
def get_file(key: str) -> Response:
    """Return an immutable archive or image, or one byte range of it."""
    content_type = PUBLIC_CONTENT_TYPES.get(PurePosixPath(key).suffix)
    stored_file = db.session.get(StoredFile, key) if content_type and key.isprintable() else None
    if stored_file is None:
        raise NotFound("No file has this key.")

    byte_range = _get_requested_range(stored_file.size_bytes)
    start, stop = byte_range or (0, stored_file.size_bytes)
    try:
        response = Response(get_storage().read_range(key, start, stop), content_type=content_type)
    except FileNotFoundError as error:
        raise NotFound("The file is missing from storage.") from error
    response.content_length = stop - start
    response.accept_ranges = "bytes"
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    response.set_etag(stored_file.md5)
    if byte_range:
        response.status_code = 206
        response.content_range = ContentRange("bytes", start, stop, stored_file.size_bytes)
    return response


def _get_requested_range(size_bytes: int) -> tuple[int, int] | None:
    if request.range is None:
        return None
    byte_range = request.range.range_for_length(size_bytes)
    if byte_range is None:
        raise RequestedRangeNotSatisfiable(length=size_bytes)
    return byte_range
