"""Loads photos and their captions from a directory."""

from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

from marshmallow import Schema, fields, validate
from werkzeug.security import safe_join

from neve.api.schemas import load_input
from neve.errors import InputError
from neve.inputs.files import name_file_in_errors, read_input_file
from neve.inputs.json_content import parse_json
from neve.photos.errors import name_photo_in_errors
from neve.photos.images import MAX_IMAGE_SIZE_MB, ConvertedImage, convert_image
from neve.photos.models import MAX_CAPTION_LENGTH, Photo
from neve.photos.service import save_converted_photo

CAPTIONS_FILE_NAME = "captions.json"
# Each thread holds one decoded image in memory.
CONVERSION_THREAD_COUNT = 4


class CaptionSchema(Schema):
    file = fields.String(required=True)
    caption_fr = fields.String(validate=validate.Length(max=MAX_CAPTION_LENGTH))
    caption_en = fields.String(validate=validate.Length(max=MAX_CAPTION_LENGTH))


def import_photos(directory: Path, file_names: Collection[str]) -> dict[str, Photo]:
    """Return the photo of each of `file_names`, with its captions from CAPTIONS_FILE_NAME."""
    captions = _read_captions(directory / CAPTIONS_FILE_NAME) if file_names else {}
    with ThreadPoolExecutor(CONVERSION_THREAD_COUNT) as executor:
        images = executor.map(partial(_convert_file, directory), file_names)
        return {
            file_name: save_converted_photo(image, **captions.get(file_name, {}))
            for file_name, image in zip(file_names, images, strict=True)
        }


def _convert_file(directory: Path, file_name: str) -> ConvertedImage:
    path = safe_join(str(directory), file_name)
    with name_photo_in_errors(file_name):
        if path is None or not Path(path).is_file():
            raise InputError("The file is not in %(directory)s.", directory=directory)
        return convert_image(read_input_file(Path(path), MAX_IMAGE_SIZE_MB))


def _read_captions(path: Path) -> dict[str, dict[str, str]]:
    if not path.exists():
        return {}
    with name_file_in_errors(path.name):
        entries = load_input(CaptionSchema(many=True), parse_json(path.read_bytes()))
    return {entry.pop("file"): entry for entry in entries}
