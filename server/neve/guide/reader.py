"""Reads a guidebook from a directory of Markdown files, without a database.

1-welcome/chapter.fr.md       the chapter's title, one file per language
1-welcome/1-the-range.fr.md   a page, one file per language
photos/summit.jpg             an image, anywhere in the directory
"""

import re
from dataclasses import dataclass
from pathlib import Path

from slugify import slugify

from neve.errors import InputError
from neve.guide.documents import EMPTY_DOCUMENT, Document, get_path_key, read_document
from neve.inputs.files import name_file_in_errors

_NUMBERED_NAME_PATTERN = re.compile(r"(?P<number>[0-9]+)(?P<label>.*)")
_FILE_NAME_PATTERN = re.compile(r"(?P<name>.+)[._-](?P<language>fr|en)\.md", re.IGNORECASE)
_CHAPTER_FILE_NAME = "chapter"


@dataclass(frozen=True)
class SourcePage:
    id: str
    french: Document
    english: Document

    @property
    def image_paths(self) -> set[Path]:
        return {*self.french.image_paths.values(), *self.english.image_paths.values()}


@dataclass(frozen=True)
class SourceChapter:
    id: str
    title_fr: str
    title_en: str
    pages: list[SourcePage]


def read_guide_directory(root_directory: Path) -> list[SourceChapter]:
    """Return the chapters in order, or raise an InputError that names the file at fault."""
    root_directory = root_directory.resolve()
    paths_by_key = _index_files(root_directory)
    # Chapter directory name → file name without its language → language → document.
    documents: dict[str, dict[str, dict[str, Document]]] = {}
    for path in _list_markdown_paths(root_directory):
        with name_file_in_errors(path):
            chapter_name, file_name, language = _parse_path(path)
            translations = documents.setdefault(chapter_name, {}).setdefault(file_name, {})
            if language in translations:
                raise InputError("Another file has the same name and language.")
            translations[language] = read_document(root_directory / path, paths_by_key)
    if not documents:
        raise InputError("The directory has no Markdown file.")

    return [
        _build_chapter(chapter_id, name, documents[name])
        for chapter_id, name in _index_numbered_names(list(documents)).items()
    ]


def _index_files(root_directory: Path) -> dict[str, Path]:
    paths_by_key: dict[str, Path] = {}
    for path in filter(Path.is_file, root_directory.rglob("*")):
        if paths_by_key.setdefault(get_path_key(path), path) != path:
            raise InputError(
                "The name of “%(name)s” differs from another file's by case only.", name=path.name
            )
    return paths_by_key


def _list_markdown_paths(root_directory: Path) -> list[Path]:
    paths = (path.relative_to(root_directory) for path in root_directory.rglob("*.[mM][dD]"))
    return sorted(
        path
        for path in paths
        if path.stem.lower() != "readme" and not any(part.startswith(".") for part in path.parts)
    )


def _parse_path(path: Path) -> tuple[str, str, str]:
    match = _FILE_NAME_PATTERN.fullmatch(path.name)
    if len(path.parts) != 2 or match is None:
        raise InputError(
            "Expected a path such as 1-chapter/1-page.fr.md or 1-chapter/1-page.en.md."
        )
    return path.parent.name, match["name"].lower(), match["language"].lower()


def _index_numbered_names(names: list[str]) -> dict[str, str]:
    """Return the names by id, in numeric order. An id omits the number, to survive reordering."""
    entries = []
    for name in names:
        match = _NUMBERED_NAME_PATTERN.fullmatch(name)
        if match is None:
            raise InputError("“%(name)s” must start with a number that gives its order.", name=name)
        entries.append((int(match["number"]), slugify(match["label"]) or match["number"], name))

    names_by_id: dict[str, str] = {}
    names_by_number: dict[int, str] = {}
    for number, entry_id, name in sorted(entries):
        if names_by_number.setdefault(number, name) != name:
            raise InputError(
                "“%(name)s” and “%(other_name)s” have the same number. "
                "The two languages of one page must share one name.",
                name=names_by_number[number],
                other_name=name,
            )
        if entry_id in names_by_id:
            raise InputError(
                "“%(name)s” and “%(other_name)s” must differ by more than their number.",
                name=names_by_id[entry_id],
                other_name=name,
            )
        names_by_id[entry_id] = name
    return names_by_id


def _build_chapter(
    chapter_id: str, directory_name: str, documents: dict[str, dict[str, Document]]
) -> SourceChapter:
    titles = documents.get(_CHAPTER_FILE_NAME, {})
    if not titles or any(document.body for document in titles.values()):
        raise InputError(
            "%(name)s needs chapter.fr.md or chapter.en.md, with the chapter's title and no text.",
            name=directory_name,
        )
    page_names = _index_numbered_names([name for name in documents if name != _CHAPTER_FILE_NAME])
    return SourceChapter(
        id=chapter_id,
        title_fr=titles.get("fr", EMPTY_DOCUMENT).title,
        title_en=titles.get("en", EMPTY_DOCUMENT).title,
        pages=[
            SourcePage(
                id=f"{chapter_id}_{page_id}",
                french=documents[name].get("fr", EMPTY_DOCUMENT),
                english=documents[name].get("en", EMPTY_DOCUMENT),
            )
            for page_id, name in page_names.items()
        ],
    )
