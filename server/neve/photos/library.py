"""Lists, searches and deletes the photos that routes and guidebook pages share."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import select, union

from neve.console.search import has_search_words, paginate_by_ids
from neve.errors import InputError
from neve.extensions import db
from neve.guide.models import GuidePage, guide_page_photos
from neve.photos.models import Photo
from neve.routes.models import Route, RoutePhoto


@dataclass(frozen=True)
class PhotoUsage:
    routes: Sequence[Route]
    guide_pages: Sequence[GuidePage]

    @property
    def is_used(self) -> bool:
        return bool(self.routes or self.guide_pages)


def paginate_photos(query: str, per_page: int) -> Pagination:
    """Return the requested page of the photos whose captions match `query`, newest first."""
    rows = db.session.execute(
        select(Photo.id, Photo.caption_fr, Photo.caption_en).order_by(
            Photo.created_at.desc(), Photo.id
        )
    )
    photo_ids = [row.id for row in rows if has_search_words(query, row.caption_fr, row.caption_en)]
    return paginate_by_ids(select(Photo), Photo.id, photo_ids, per_page)


def list_used_photo_ids() -> set[str]:
    query = union(select(RoutePhoto.photo_id), select(guide_page_photos.c.photo_id))
    return set(db.session.scalars(query))


def find_photo_usage(photo: Photo) -> PhotoUsage:
    route_query = select(Route).join(RoutePhoto).filter_by(photo_id=photo.id).order_by(Route.id)
    page_query = select(GuidePage).where(GuidePage.photos.contains(photo)).order_by(GuidePage.id)
    return PhotoUsage(db.session.scalars(route_query).all(), db.session.scalars(page_query).all())


def delete_photo(photo: Photo) -> None:
    if find_photo_usage(photo).is_used:
        raise InputError("Remove the photo from its routes and guidebook pages first.")
    db.session.delete(photo)
