"""Readable identifiers."""

from collections.abc import Container
from itertools import chain, count


def generate_unique_id(slug: str, used_ids: Container[str]) -> str:
    """Return the first of `slug`, `slug`-2, `slug`-3 and so on that is not in `used_ids`."""
    candidate_ids = chain([slug], (f"{slug}-{number}" for number in count(2)))
    return next(candidate_id for candidate_id in candidate_ids if candidate_id not in used_ids)
