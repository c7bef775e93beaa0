"""The rules for the text of chapters and pages. They need no database."""

from dataclasses import dataclass

from neve.errors import InputError

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 50_000


@dataclass(frozen=True)
class PageContent:
    title_fr: str = ""
    title_en: str = ""
    body_fr: str = ""
    body_en: str = ""


def validate_text(text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise InputError(
            "“%(start)s…” has %(length)s characters. The limit is %(max_length)s.",
            start=text[:30],
            length=len(text),
            max_length=max_length,
        )
    if "\0" in text:
        raise InputError("The text contains a null character.")


def validate_titles(title_fr: str, title_en: str) -> None:
    if not (title_fr.strip() or title_en.strip()):
        raise InputError("A title is required in at least one language.")
    for title in (title_fr, title_en):
        validate_text(title, MAX_TITLE_LENGTH)


def validate_page_content(content: PageContent) -> None:
    validate_titles(content.title_fr, content.title_en)
    for body in (content.body_fr, content.body_en):
        validate_text(body, MAX_BODY_LENGTH)
