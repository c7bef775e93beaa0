"""The guidebook's Markdown: CommonMark with tables and strikethrough. HTML stays text."""

import re
from collections.abc import Mapping
from unicodedata import normalize

from markdown_it import MarkdownIt
from markdown_it.common.utils import unescapeAll

from neve.errors import InputError

_PARSER = MarkdownIt("js-default")

# Tokens have no source offsets, so targets are found after "](" or in a reference definition.
_TARGET_PATTERN = re.compile(
    r"(?P<prefix>\]\(\s*|^ {0,3}\[[^\]\n]+\]:\s*)"
    r"(?:<(?P<bracketed>[^<>\n]*)>|(?P<bare>(?:[^\s()]|\([^\s()]*\))+))",
    re.MULTILINE,
)
_UNPARSED_IMAGE_PATTERN = re.compile(r"!\[[^\[\]]*\][(\[].{0,80}|<img\b.{0,80}", re.IGNORECASE)
_MARKER_SPACE_PATTERN = re.compile(r"^( *(?:#{1,6}|[-*+>]|\d+[.)]))\xa0", re.MULTILINE)


def normalize_markdown(text: str) -> str:
    """Compose accents, and replace the no-break space that French keyboards type after "#"."""
    return _MARKER_SPACE_PATTERN.sub(r"\1 ", normalize("NFC", text))


def render_html(body: str) -> str:
    return _PARSER.render(body)


def split_leading_heading(text: str) -> tuple[str, str]:
    """Return the plain text of the heading that starts `text`, or "", and the remaining text."""
    tokens = _PARSER.parse(text)
    if not tokens or tokens[0].type != "heading_open" or tokens[0].map is None:
        return "", text
    heading = "".join(token.content for token in tokens[1].children or [])
    _, end_line_index = tokens[0].map
    return heading, "\n".join(text.split("\n")[end_line_index:]).strip()


def list_image_targets(body: str) -> list[str]:
    """Return the percent-encoded target of each image, or raise for one that would show as text."""
    tokens = [token for block in _PARSER.parse(body) for token in block.children or []]
    for token in tokens:
        if token.type == "text" and (match := _UNPARSED_IMAGE_PATTERN.search(token.content)):
            raise InputError(
                "“%(source)s” is not a Markdown image. Write ![caption](path), "
                "or ![caption](<path>) if the path has spaces.",
                source=match[0],
            )
    return [str(token.attrs["src"]) for token in tokens if token.type == "image"]


def replace_image_targets(body: str, urls_by_target: Mapping[str, str]) -> str:
    """Replace each target, as returned by `list_image_targets`, and keep the rest of `body`."""

    def replace_target(match: re.Match[str]) -> str:
        target = _PARSER.normalizeLink(unescapeAll(match["bare"] or match["bracketed"]))
        return match["prefix"] + urls_by_target[target] if target in urls_by_target else match[0]

    return _TARGET_PATTERN.sub(replace_target, body)
