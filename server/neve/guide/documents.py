"""Reads one Markdown file of a guidebook directory."""

import os
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote

import frontmatter
from yaml import YAMLError

from neve.errors import InputError
from neve.guide.content import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, validate_text
from neve.guide.markdown import list_image_targets, split_leading_heading

MAX_FILE_SIZE_KB = 250


@dataclass(frozen=True)
class Document:
    """`image_paths` maps each image target of `body` to its file."""

    title: str
    body: str
    image_paths: dict[str, Path]


EMPTY_DOCUMENT = Document(title="", body="", image_paths={})


def read_document(path: Path, root_directory: Path) -> Document:
    title, body = _split_title(_read_text(path))
    validate_text(title, MAX_TITLE_LENGTH)
    validate_text(body, MAX_BODY_LENGTH)
    image_paths = {
        target: _resolve_image_path(target, path.parent, root_directory)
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
    except YAMLError as error:
        raise InputError("The front matter is not valid YAML: %(cause)s", cause=error) from error
    heading, body = split_leading_heading(content)
    title = str(metadata.get("title") or heading)
    if not title:
        raise InputError("The file must start with its title, as in “# Title”.")
    return title, body if heading == title else content


def _resolve_image_path(target: str, page_directory: Path, root_directory: Path) -> Path:
    relative_path = unquote(target).replace("\\", "/")
    path = Path(os.path.normpath(page_directory / relative_path))
    # Path.is_file raises for a name as long as a data: URL.
    if not (path.is_relative_to(root_directory) and os.path.isfile(path)):  # noqa: PTH113
        raise InputError(
            "The image “%(target)s” is not a file in the guidebook's directory.",
            target=relative_path[:100],
        )
    return path
