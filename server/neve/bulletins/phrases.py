"""Reusable bilingual travel advice."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from neve.bulletins.models import AdvicePhrase
from neve.errors import InputError
from neve.extensions import db


def list_phrases() -> Sequence[AdvicePhrase]:
    return db.session.scalars(select(AdvicePhrase).order_by(AdvicePhrase.id)).all()


def add_phrase(text_fr: str, text_en: str) -> None:
    """Add a phrase, unless an identical one exists."""
    db.session.execute(
        insert(AdvicePhrase).values(text_fr=text_fr, text_en=text_en).on_conflict_do_nothing()
    )


def update_phrase(phrase: AdvicePhrase, text_fr: str, text_en: str) -> None:
    duplicate = db.session.scalar(select(AdvicePhrase).filter_by(text_fr=text_fr, text_en=text_en))
    if duplicate not in (None, phrase):
        raise InputError("This phrase is already in the list.")
    phrase.text_fr, phrase.text_en = text_fr, text_en
