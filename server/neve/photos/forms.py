from flask_babel import lazy_gettext
from flask_wtf.file import FileRequired

from neve.console.fields import LongTextField, UploadField, VersionField
from neve.console.forms import ConsoleForm
from neve.photos.images import FILE_EXTENSIONS, MAX_IMAGE_MEGAPIXELS, MAX_IMAGE_SIZE_MB
from neve.photos.models import MAX_CAPTION_LENGTH


class PhotoUploadForm(ConsoleForm):
    file = UploadField(
        validators=[FileRequired()],
        max_bytes=MAX_IMAGE_SIZE_MB * 1_000_000,
        extensions=FILE_EXTENSIONS,
        description=lazy_gettext(
            "JPEG, HEIC, PNG, WebP or GIF, up to %(size)s MB and %(pixels)s megapixels each. "
            "Location and camera data are removed.",
            size=MAX_IMAGE_SIZE_MB,
            pixels=MAX_IMAGE_MEGAPIXELS,
        ),
    )


class CaptionForm(ConsoleForm):
    caption_fr = LongTextField(lazy_gettext("Caption"), max_length=MAX_CAPTION_LENGTH)
    caption_en = LongTextField(max_length=MAX_CAPTION_LENGTH)


class PhotoForm(CaptionForm):
    version = VersionField()
