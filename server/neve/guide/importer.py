"""Saves the chapters that `read_guide_directory` returns."""

from pathlib import Path

from neve.extensions import db
from neve.files.service import get_file_url
from neve.guide import service
from neve.guide.content import PageContent
from neve.guide.documents import Document
from neve.guide.markdown import replace_image_targets
from neve.guide.models import GuideChapter, GuidePage
from neve.guide.reader import SourceChapter, SourcePage
from neve.inputs.files import name_file_in_errors, read_input_file
from neve.photos.images import MAX_IMAGE_SIZE_MB
from neve.photos.service import save_photo


def import_guide(source_chapters: list[SourceChapter]) -> None:
    """Create or replace chapters and pages by id. Others are kept, after the imported ones."""
    source_pages = [page for chapter in source_chapters for page in chapter.pages]
    image_paths = {path for page in source_pages for path in page.image_paths}
    image_urls = {path: _store_image(path) for path in sorted(image_paths)}
    service.lock_guide()
    for number, source_chapter in enumerate(source_chapters, start=1):
        chapter = _save_chapter(source_chapter)
        service.move_chapter(chapter, number)
        for order, source_page in enumerate(source_chapter.pages, start=1):
            service.move_page(_save_page(source_page, chapter, image_urls), chapter, order)


def _store_image(path: Path) -> str:
    with name_file_in_errors(path.name):
        return get_file_url(save_photo(read_input_file(path, MAX_IMAGE_SIZE_MB)).key)


def _save_chapter(source: SourceChapter) -> GuideChapter:
    chapter = db.session.get(GuideChapter, source.id)
    if chapter is None:
        return service.create_chapter(source.title_fr, source.title_en, source.id)
    service.update_chapter(chapter, source.title_fr, source.title_en)
    return chapter


def _save_page(source: SourcePage, chapter: GuideChapter, image_urls: dict[Path, str]) -> GuidePage:
    content = PageContent(
        title_fr=source.french.title,
        title_en=source.english.title,
        body_fr=_build_body(source.french, image_urls),
        body_en=_build_body(source.english, image_urls),
    )
    page = db.session.get(GuidePage, source.id)
    if page is None:
        return service.create_page(chapter, content, source.id)
    service.update_page(page, content)
    return page


def _build_body(document: Document, image_urls: dict[Path, str]) -> str:
    urls_by_target = {target: image_urls[path] for target, path in document.image_paths.items()}
    return replace_image_targets(document.body, urls_by_target)
