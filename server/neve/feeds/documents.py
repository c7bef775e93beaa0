"""Reads third-party JSON. A value that is missing or has another type reads as empty."""

from datetime import UTC, datetime
from typing import Any

from neve.inputs.text import sanitize_text

MAX_NUMBER = 1e9


def get_value(document: Any, path: str) -> Any:
    """Return the value at the dotted `path`, or None."""
    for key in path.split("."):
        document = document.get(key) if isinstance(document, dict) else None
    return document


def get_list(document: Any, path: str) -> list[Any]:
    value = get_value(document, path)
    return value if isinstance(value, list) else []


def get_text(document: Any, path: str) -> str:
    value = get_value(document, path)
    return sanitize_text(value) if isinstance(value, str) else ""


def get_number(document: Any, path: str) -> float | None:
    try:
        number = float(str(get_value(document, path)))
    except ValueError:
        return None
    return number if abs(number) < MAX_NUMBER else None


def get_instant(document: Any, path: str) -> datetime | None:
    try:
        instant = datetime.fromisoformat(get_text(document, path))
        return instant.astimezone(UTC) if instant.tzinfo else None
    except (ValueError, OverflowError):
        return None


def get_web_url(document: Any, path: str) -> str:
    url = get_text(document, path)
    return url if url.startswith(("https://", "http://")) else ""
