from io import BytesIO

from PIL import Image

from neve.extensions import db
from neve.photos.service import save_photo


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(color="blue", size=(64, 48), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, color), image_format, **options)


def create_photo(color="blue", **captions):
    photo = save_photo(build_image(color), **captions)
    db.session.commit()
    return photo
