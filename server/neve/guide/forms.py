from collections.abc import Sequence
from dataclasses import fields

from flask_babel import lazy_gettext
from wtforms import SelectChoice, SelectField

from neve.console.fields import LongTextField, TextField, VersionField, require_either_language
from neve.console.formatting import localize_field
from neve.console.forms import ConsoleForm
from neve.guide.content import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, PageContent
from neve.guide.markdown import normalize_markdown
from neve.guide.models import GuideChapter, GuidePage

CONTENT_NAMES = [field.name for field in fields(PageContent)]


class TitleForm(ConsoleForm):
    title_fr = TextField(
        lazy_gettext("Title"), [require_either_language], max_length=MAX_TITLE_LENGTH
    )
    title_en = TextField(max_length=MAX_TITLE_LENGTH)


def create_body_field() -> LongTextField:
    return LongTextField(
        lazy_gettext("Text"), max_length=MAX_BODY_LENGTH, filters=[normalize_markdown]
    )


class PreviewForm(ConsoleForm):
    body = create_body_field()


class PageForm(TitleForm):
    version = VersionField()
    chapter_id = SelectField(lazy_gettext("Chapter"))
    body_fr = create_body_field()
    body_en = create_body_field()

    def __init__(
        self,
        page: GuidePage | None,
        chapters: Sequence[GuideChapter],
        default_chapter_id: str | None,
    ) -> None:
        state = [getattr(page, name, None) for name in (*CONTENT_NAMES, "chapter_id")]
        super().__init__(obj=page, version=state, chapter_id=default_chapter_id)
        self.chapter_id.choices = [
            SelectChoice(chapter.id, f"{chapter.number}. {localize_field(chapter, 'title')}")
            for chapter in chapters
        ]

    @property
    def content(self) -> PageContent:
        return PageContent(**{name: self[name].data for name in CONTENT_NAMES})
