"""Parses the numbers of a station file, with either decimal mark."""

import re
from collections.abc import Iterable

from neve.errors import InputError

# Values that loggers write for a failed or out-of-range measurement.
MISSING_VALUE_MARKERS = {6999, 7999, 9999, 99999}
NUMBER_PATTERN = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?")
# The last mark of a number, when the digits around it cannot be thousands groups.
DECIMAL_MARK_PATTERN = re.compile(
    r"[+-]?(?![1-9]\d{0,2}[.,]\d{3}$)[\d.,]*?([.,])\d+([eE][+-]?\d+)?"
)
GROUPED_BY_COMMA_PATTERN = re.compile(r"[+-]?\d{1,3},\d{3}")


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
    """Return None for a missing-value marker and for any text that is not a number."""
    group_separator = "," if decimal_mark == "." else "."
    text = re.sub(rf"[{group_separator}](?=\d{{3}}\b)", "", _clean_text(text)).replace(",", ".")
    if not NUMBER_PATTERN.fullmatch(text):
        return None
    number = float(text)
    return None if abs(number) in MISSING_VALUE_MARKERS else number


def _clean_text(text: str) -> str:
    return re.sub(r"[\s'’]", "", text).replace("\N{MINUS SIGN}", "-")
