from dataclasses import asdict
from pathlib import PurePosixPath

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from neve.extensions import db
from neve.photos.images import ConvertedImage, convert_image, store_converted_image
from neve.photos.models import Photo
from neve.routes.changes import record_photo_change


def save_photo(content: bytes, caption_fr: str = "", caption_en: str = "") -> Photo:
    return save_converted_photo(convert_image(content), caption_fr, caption_en)


def save_converted_photo(
    converted_image: ConvertedImage, caption_fr: str = "", caption_en: str = ""
) -> Photo:
    """Create the photo of an image, or return the existing one. An empty caption erases nothing."""
    image = store_converted_image(converted_image)
    photo_id = PurePosixPath(image.key).stem
    db.session.execute(insert(Photo).values(id=photo_id, **asdict(image)).on_conflict_do_nothing())
    photo = db.session.get_one(Photo, photo_id)
    update_captions(photo, caption_fr or photo.caption_fr, caption_en or photo.caption_en)
    return photo


def find_photos(photo_ids: list[str]) -> list[Photo]:
    """Return the existing photos among `photo_ids`, in that order."""
    photos = db.session.scalars(select(Photo).where(Photo.id.in_(photo_ids)))
    return sorted(photos, key=lambda photo: photo_ids.index(photo.id))


def update_captions(photo: Photo, caption_fr: str, caption_en: str) -> None:
    if (photo.caption_fr, photo.caption_en) == (caption_fr, caption_en):
        return
    record_photo_change(photo.id)
    photo.caption_fr = caption_fr
    photo.caption_en = caption_en
