"""Converts an image to a full-size and a thumbnail WebP file, upright and without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from neve.errors import InputError
from neve.files.service import store_file
from neve.inputs.files import validate_file_size

MAX_IMAGE_SIZE_MB = 30
MAX_IMAGE_MEGAPIXELS = 70
FULL_SIDE_PX = 2048
THUMBNAIL_SIDE_PX = 480
WEBP_QUALITY = 80
WEBP_METHOD = 2
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "GIF")
FILE_EXTENSIONS = ("jpg", "jpeg", "png", "webp", "heic", "heif", "gif")

register_heif_opener()


@dataclass(frozen=True)
class ConvertedImage:
    full_file: BytesIO
    thumbnail_file: BytesIO
    width: int
    height: int


@dataclass(frozen=True)
class StoredImage:
    key: str
    thumbnail_key: str
    width: int
    height: int


def convert_image(
    content: bytes, max_side_px: int = FULL_SIDE_PX, thumbnail_side_px: int = THUMBNAIL_SIDE_PX
) -> ConvertedImage:
    """Encode both sizes of an image, never enlarged. Raise InputError for unusable `content`."""
    image = _decode_image(content, max_side_px)
    width, height = image.size
    full_file = _encode_webp(image)
    image.thumbnail((thumbnail_side_px, thumbnail_side_px))
    return ConvertedImage(full_file, _encode_webp(image), width, height)


def store_converted_image(image: ConvertedImage) -> StoredImage:
    key = store_file(image.full_file, "webp").key
    thumbnail_key = store_file(image.thumbnail_file, "webp").key
    return StoredImage(key, thumbnail_key, image.width, image.height)


def store_image(
    content: bytes, max_side_px: int = FULL_SIDE_PX, thumbnail_side_px: int = THUMBNAIL_SIDE_PX
) -> StoredImage:
    return store_converted_image(convert_image(content, max_side_px, thumbnail_side_px))


def _decode_image(content: bytes, max_side_px: int) -> Image.Image:
    validate_file_size(len(content), MAX_IMAGE_SIZE_MB)
    try:
        image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
        if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        return _normalize_image(image, max_side_px)
    except Image.DecompressionBombError as error:
        raise InputError(
            "The image has more than %(limit)s megapixels.", limit=MAX_IMAGE_MEGAPIXELS
        ) from error
    except UnidentifiedImageError as error:
        raise InputError("The file is not a JPEG, PNG, WebP, HEIC or GIF image.") from error
    except (OSError, ValueError, EOFError, SyntaxError, RuntimeError) as error:
        raise InputError("The image is damaged or incomplete.") from error


def _normalize_image(image: Image.Image, max_side_px: int) -> Image.Image:
    """Return `image` upright, in RGB and with no side above `max_side_px`."""
    scale = min(1, max_side_px / max(image.size))
    # The JPEG decoder can skip the detail that resizing would discard.
    image.draft(None, (max(1, round(image.width * scale)), max(1, round(image.height * scale))))
    ImageOps.exif_transpose(image, in_place=True)
    rgb_image = _convert_to_rgb(image)
    rgb_image.thumbnail((max_side_px, max_side_px))
    return rgb_image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    rgba_image = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(rgba_image, mask=rgba_image)
    return background


def _encode_webp(image: Image.Image) -> BytesIO:
    # Pillow writes only the metadata that is passed here. Phones need the profile for Display P3.
    output = BytesIO()
    icc_profile = image.info.get("icc_profile")
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD, icc_profile=icc_profile)
    return output
