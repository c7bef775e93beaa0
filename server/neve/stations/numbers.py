"""Parses the numbers of a station file, with either decimal mark."""

import re
from collections.abc import Iterable

from neve.errors import InputError

NUMBER_PATTERN = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?")
# The last mark of a number, when the digits around it cannot be thousands groups.
DECIMAL_MARK_PATTERN = re.compile(
    r"[+-]?(?![1-9]\d{0,2}[.,]\d{3}$)[\d.,]*?([.,])\d+([eE][+-]?\d+)?"
)
GROUPED_BY_COMMA_PATTERN = re.compile(r"[+-]?\d{1,3},\d{3}")
GROUP_SEPARATOR_PATTERNS = {".": re.compile(r",(?=\d{3}\b)"), ",": re.compile(r"\.(?=\d{3}\b)")}
SPACING_PATTERN = re.compile(r"[\s'’]")


def infer_decimal_mark(texts: Iterable[str]) -> str:
    cleaned_texts = [_clean_text(text) for text in texts]
    marks = [match[1] for text in cleaned_texts if (match := DECIMAL_MARK_PATTERN.fullmatch(text))]
    if marks:
        return max(".,", key=marks.count)
    if ambiguous_text := next(filter(GROUPED_BY_COMMA_PATTERN.fullmatch, cleaned_texts), None):
        raise InputError(
            "The comma in “%(text)s” can be a decimal mark or a thousands separator. "
            "Save the file with decimal points and no thousands separator.",
            text=ambiguous_text,
        )
    return "."


def parse_number(text: str, decimal_mark: str) -> float | None:
    """Return None for a text that is not a number, such as NAN or ////."""
    text = GROUP_SEPARATOR_PATTERNS[decimal_mark].sub("", _clean_text(text)).replace(",", ".")
    return float(text) if NUMBER_PATTERN.fullmatch(text) else None


def _clean_text(text: str) -> str:
    text = SPACING_PATTERN.sub("", text).replace("\N{MINUS SIGN}", "-")
    # Spreadsheets can format -7.5 as (7.5) or 7.5-.
    return f"-{text.strip('()-')}" if text.endswith((")", "-")) else text
