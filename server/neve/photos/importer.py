"""Loads photos and their captions from a directory."""

import json
from collections.abc import Collection
from pathlib import Path

from marshmallow import Schema, fields, validate
from werkzeug.security import safe_join

from neve.api.schemas import load_input
from neve.errors import InputError
from neve.photos.errors import name_photo_in_errors
from neve.photos.models import MAX_CAPTION_LENGTH, Photo
from neve.photos.service import save_photo

CAPTIONS_FILE_NAME = "captions.json"


class CaptionSchema(Schema):
    file = fields.String(required=True)
    caption_fr = fields.String(validate=validate.Length(max=MAX_CAPTION_LENGTH))
    caption_en = fields.String(validate=validate.Length(max=MAX_CAPTION_LENGTH))


def import_photos(directory: Path, file_names: Collection[str]) -> dict[str, Photo]:
    """Return the photo of each of `file_names`, with its captions from CAPTIONS_FILE_NAME."""
    captions = _read_captions(directory / CAPTIONS_FILE_NAME) if file_names else {}
    photos = {}
    for file_name in file_names:
        with name_photo_in_errors(file_name):
            content = _read_photo(directory, file_name)
            photos[file_name] = save_photo(content, **captions.get(file_name, {}))
    return photos


def _read_photo(directory: Path, file_name: str) -> bytes:
    path = safe_join(str(directory), file_name)
    if path is None or not Path(path).is_file():
        raise InputError("The file is not in %(directory)s.", directory=directory)
    return Path(path).read_bytes()


def _read_captions(path: Path) -> dict[str, dict[str, str]]:
    if not path.exists():
        return {}
    try:
        entries = load_input(CaptionSchema(many=True), json.loads(path.read_bytes()))
    except ValueError as error:
        raise InputError("%(name)s is invalid: %(cause)s", name=path.name, cause=error) from error
    return {entry.pop("file"): entry for entry in entries}
