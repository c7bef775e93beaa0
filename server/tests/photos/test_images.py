from io import BytesIO

import pytest
from PIL import ExifTags, Image

from neve.errors import InputError
from neve.photos.images import store_image
from tests.photos.builders import build_image, encode_image

ROTATE_90_CLOCKWISE = 6


def fetch_image(client, key):
    return Image.open(BytesIO(client.get(f"/files/{key}").data))


def build_phone_photo(image_format):
    """A photo stored on its side, with a position. Upright, its top half is black."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 30.0, 0.0)}
    image = Image.new("RGB", (128, 64), "white")
    image.paste("black", (0, 0, 64, 64))
    return encode_image(image, image_format, exif=exif.tobytes(), xmp=b"<position/>")


def test_stores_a_full_size_and_a_thumbnail(client):
    image = store_image(build_image(size=(3000, 1500)))

    sizes = [fetch_image(client, key).size for key in (image.key, image.thumbnail_key)]
    assert sizes == [(2048, 1024), (480, 240)]


def test_does_not_enlarge_a_small_image(app):
    image = store_image(build_image(size=(64, 48)))

    assert (image.width, image.height) == (64, 48)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
def test_turns_a_phone_photo_upright(client, image_format):
    image = fetch_image(client, store_image(build_phone_photo(image_format)).key).convert("L")

    assert image.size == (64, 128)
    assert [image.getpixel((32, y)) for y in (16, 112)] == pytest.approx([0, 255], abs=5)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
def test_removes_metadata_from_both_sizes(client, image_format):
    image = store_image(build_phone_photo(image_format))

    for key in (image.key, image.thumbnail_key):
        assert fetch_image(client, key).info.keys().isdisjoint({"exif", "xmp"})


@pytest.mark.parametrize(
    ("mode", "color", "expected_level"), [("RGBA", (0, 0, 0, 0), 255), ("I;16", 32768, 128)]
)
def test_converts_transparent_and_16_bit_images(client, mode, color, expected_level):
    image = store_image(encode_image(Image.new(mode, (16, 16), color), "PNG"))

    level = fetch_image(client, image.key).convert("L").getpixel((8, 8))
    assert level == pytest.approx(expected_level, abs=2)


def test_rejects_a_file_that_is_not_an_image():
    with pytest.raises(InputError, match="not a JPEG, PNG, WebP, HEIC or GIF image"):
        store_image(b"<svg/>")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
def test_rejects_a_truncated_image(image_format):
    content = encode_image(Image.radial_gradient("L").convert("RGB"), image_format)

    with pytest.raises(InputError, match="The image is damaged"):
        store_image(content[: len(content) // 2])


def test_rejects_an_image_above_the_size_limit():
    with pytest.raises(InputError, match="larger than 30 MB"):
        store_image(bytes(30_000_001))


def test_rejects_an_image_above_the_pixel_limit():
    with pytest.raises(InputError, match="more than 70 megapixels"):
        store_image(encode_image(Image.new("1", (10_000, 7_001)), "PNG"))
