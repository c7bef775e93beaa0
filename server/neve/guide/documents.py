"""Reads one Markdown file of a guidebook directory."""

import os
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from unicodedata import normalize
from urllib.parse import unquote

import frontmatter
from yaml import YAMLError

from neve.errors import InputError
from neve.guide.content import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, validate_text
from neve.guide.markdown import list_image_targets, normalize_markdown, split_leading_heading

MAX_FILE_SIZE_KB = 250


@dataclass(frozen=True)
class Document:
    """`image_paths` maps each image target of `body` to its file."""

    title: str
    body: str
    image_paths: dict[str, Path]


EMPTY_DOCUMENT = Document(title="", body="", image_paths={})


def get_path_key(path: Path) -> str:
    """Ignore case and Unicode composition, as the file system of macOS does."""
    return normalize("NFC", os.path.normpath(path)).lower()


def read_document(path: Path, paths_by_key: Mapping[str, Path]) -> Document:
    """`paths_by_key` holds the files that an image can name, by `get_path_key`."""
    text = normalize_markdown(_read_text(path))
    validate_text(text, MAX_BODY_LENGTH)
    title, body = _split_title(text)
    validate_text(title, MAX_TITLE_LENGTH)
    image_paths = {
        target: _resolve_image_path(target, path.parent, paths_by_key)
        for target in list_image_targets(body)
    }
    return Document(title, body, image_paths)


def _read_text(path: Path) -> str:
    if path.stat().st_size > MAX_FILE_SIZE_KB * 1000:
        raise InputError("The file exceeds %(size)s kB.", size=MAX_FILE_SIZE_KB)
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise InputError("The file is not UTF-8 text. Save it with the UTF-8 encoding.") from error


def _split_title(text: str) -> tuple[str, str]:
    """The title is the front matter's `title`, or else the leading heading."""
    try:
        metadata, content = frontmatter.parse(text)
    except (YAMLError, ValueError) as error:
        raise InputError("The front matter is not valid YAML: %(cause)s", cause=error) from error
    heading, body = split_leading_heading(content)
    title = str(metadata.get("title") or heading)
    if not title:
        raise InputError("The file must start with its title, as in “# Title”.")
    return title, body if heading == title else content


def _resolve_image_path(
    target: str, page_directory: Path, paths_by_key: Mapping[str, Path]
) -> Path:
    relative_path = unquote(target).replace("\\", "/")
    path = paths_by_key.get(get_path_key(page_directory / relative_path))
    if path is None:
        raise InputError(
            "The image “%(target)s” is not a file in the guidebook's directory.",
            target=relative_path[:100],
        )
    return path
