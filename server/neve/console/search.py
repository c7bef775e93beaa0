"""Searches and paginates the console's lists.

The matching runs in Python, since plain PostgreSQL cannot ignore accents and ligatures.
"""

from typing import Any

from flask_sqlalchemy.pagination import Pagination
from slugify import slugify
from sqlalchemy import ARRAY, Select, Text, any_, func, literal
from sqlalchemy.orm import InstrumentedAttribute

from neve.extensions import db


def normalize_search_text(text: str) -> str:
    """Return `text` in lowercase, without accents, ligatures or punctuation."""
    return slugify(text.replace("’", "'"), separator=" ")


def has_search_words(query: str, *texts: str) -> bool:
    words = normalize_search_text(query).split()
    return all(word in normalize_search_text(" ".join(texts)) for word in words)


def paginate_by_ids(
    query: Select[Any], id_column: InstrumentedAttribute[str], ids: list[str], per_page: int
) -> Pagination:
    """Return the request's page of the rows of `query` that have `ids`, in the order of `ids`."""
    id_array = literal(ids, ARRAY(Text))
    query = query.where(id_column == any_(id_array))
    return db.paginate(query.order_by(func.array_position(id_array, id_column)), per_page=per_page)
