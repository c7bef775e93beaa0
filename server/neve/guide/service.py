"""Reads and edits the guidebook. Chapter numbers and page orders count from 1 without gaps."""

from collections.abc import Sequence

from slugify import slugify
from sqlalchemy import select

from neve.errors import InputError
from neve.extensions import db
from neve.files.service import get_file_url
from neve.guide.content import PageContent, validate_page_content, validate_titles
from neve.guide.markdown import list_image_targets
from neve.guide.models import GuideChapter, GuidePage, guide_page_photos
from neve.ids import generate_unique_id
from neve.locks import acquire_lock
from neve.photos.models import Photo


def lock_guide() -> None:
    """Serialize changes, so that two transactions cannot assign one number twice."""
    acquire_lock("guide")


def list_chapters() -> list[GuideChapter]:
    """Return the chapters in order, with their pages and photos."""
    return list(db.session.scalars(select(GuideChapter).order_by(GuideChapter.number)))


def list_guide_file_keys() -> list[str]:
    """Return the keys of both sizes of each image in the guidebook, sorted."""
    rows = db.session.execute(select(Photo.key, Photo.thumbnail_key).join(guide_page_photos))
    return sorted({key for row in rows for key in row})


def create_chapter(title_fr: str, title_en: str, chapter_id: str | None = None) -> GuideChapter:
    """Append a chapter. Its id defaults to a slug of its title."""
    chapter = GuideChapter(
        id=chapter_id or _generate_id(GuideChapter, title_en or title_fr),
        number=len(list_chapters()) + 1,
    )
    update_chapter(chapter, title_fr, title_en)
    db.session.add(chapter)
    return chapter


def update_chapter(chapter: GuideChapter, title_fr: str, title_en: str) -> None:
    validate_titles(title_fr, title_en)
    chapter.title_fr = title_fr
    chapter.title_en = title_en


def move_chapter(chapter: GuideChapter, number: int) -> None:
    """Give `chapter` the nearest valid `number`, and shift the other chapters."""
    chapters = [other for other in list_chapters() if other is not chapter]
    chapters.insert(max(number - 1, 0), chapter)
    _renumber_chapters(chapters)


def delete_chapter(chapter: GuideChapter) -> None:
    if chapter.pages:
        raise InputError("Move or delete the chapter's pages first.")
    db.session.delete(chapter)
    _renumber_chapters(list_chapters())


def create_page(
    chapter: GuideChapter, content: PageContent, page_id: str | None = None
) -> GuidePage:
    """Append a page to `chapter`. Its id defaults to a slug of its title."""
    page = GuidePage(
        id=page_id or _generate_id(GuidePage, content.title_en or content.title_fr),
        order=len(chapter.pages) + 1,
    )
    update_page(page, content)
    chapter.pages.append(page)
    return page


def update_page(page: GuidePage, content: PageContent) -> None:
    """Replace the text of `page`. Its photos become those that the bodies show."""
    validate_page_content(content)
    page.photos = require_photos(
        list_image_targets(content.body_fr) + list_image_targets(content.body_en)
    )
    page.title_fr = content.title_fr
    page.title_en = content.title_en
    page.body_fr = content.body_fr
    page.body_en = content.body_en


def move_page(page: GuidePage, chapter: GuideChapter, order: int) -> None:
    """Give `page` the nearest valid `order` in `chapter`, and shift the other pages."""
    source_pages = page.chapter.pages
    destination_pages = chapter.pages
    source_pages.remove(page)
    destination_pages.insert(max(order - 1, 0), page)
    _renumber_pages(source_pages)
    _renumber_pages(destination_pages)


def delete_page(page: GuidePage) -> None:
    pages = page.chapter.pages
    db.session.delete(page)
    pages.remove(page)
    _renumber_pages(pages)


def require_photos(urls: list[str]) -> list[Photo]:
    """Refuse any other target than a stored photo, so that phones contact no other host."""
    keys = [url.rpartition("/")[2] for url in urls]
    photos = list(db.session.scalars(select(Photo).where(Photo.key.in_(keys))))
    stored_urls = {get_file_url(photo.key) for photo in photos}
    for url in urls:
        if url not in stored_urls:
            raise InputError("The image “%(url)s” is not an uploaded image.", url=url)
    return photos


def _generate_id(model: type[GuideChapter] | type[GuidePage], title: str) -> str:
    slug = slugify(title, max_length=60) or "untitled"
    return generate_unique_id(slug, set(db.session.scalars(select(model.id))))


def _renumber_chapters(chapters: Sequence[GuideChapter]) -> None:
    for number, chapter in enumerate(chapters, start=1):
        chapter.number = number


def _renumber_pages(pages: Sequence[GuidePage]) -> None:
    for order, page in enumerate(pages, start=1):
        page.order = order
