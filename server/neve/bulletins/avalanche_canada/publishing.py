"""Publishes a product without an editor's review."""

from collections.abc import Sequence
from enum import Enum, auto

from neve.bulletins.avalanche_canada.reader import Product
from neve.bulletins.content import (
    LANGUAGES,
    copy_language,
    has_danger_level,
    list_texts,
    remove_texts,
)
from neve.bulletins.models import BulletinRevision
from neve.bulletins.service import (
    RevisionValues,
    amend_bulletin,
    find_current_revision,
    has_season_ended,
    lock_bulletins,
    publish_bulletin,
    record_season_end,
    select_revisions,
)
from neve.clock import get_current_time
from neve.database import JsonObject
from neve.errors import InputError
from neve.extensions import db


class ImportResult(Enum):
    PUBLISHED = auto()
    ARCHIVED = auto()
    AMENDED = auto()
    UNCHANGED = auto()
    SEASON_ENDED = auto()


def import_product(product: Product) -> ImportResult:
    lock_bulletins()
    revisions = db.session.scalars(select_revisions().filter_by(bulletin_id=product.id)).all()
    if revisions and _contains_product(revisions[0], product):
        return ImportResult.UNCHANGED

    current = find_current_revision()
    is_superseded = current is not None and current.issued_at > product.issued_at
    if current and not is_superseded:
        _check_ratings_are_kept(current, product)
    if product.is_off_season:
        if is_superseded or has_season_ended(current):
            return ImportResult.UNCHANGED
        record_season_end(product.issued_at)
        return ImportResult.SEASON_ENDED
    if revisions:
        _amend_imported_bulletin(revisions, product)
        return ImportResult.AMENDED
    publish_bulletin(product.id, product.issued_at, build_revision_values(product, product.content))
    return ImportResult.ARCHIVED if is_superseded else ImportResult.PUBLISHED


def build_revision_values(product: Product, content: JsonObject) -> RevisionValues:
    return RevisionValues(content, product.valid_until, next_update_at=None, author_name="")


def _has_same_forecast(revision: BulletinRevision, product: Product) -> bool:
    has_same_values = remove_texts(revision.content) == remove_texts(product.content)
    return has_same_values and revision.valid_until == product.valid_until


def _contains_product(revision: BulletinRevision, product: Product) -> bool:
    return _has_same_forecast(revision, product) and all(
        list_texts(revision.content, language) == list_texts(product.content, language)
        for language in product.languages
    )


def _check_ratings_are_kept(current: BulletinRevision, product: Product) -> None:
    is_valid = current.valid_until > get_current_time()
    if is_valid and has_danger_level(current.content) and not has_danger_level(product.content):
        raise InputError(
            "The product has no danger rating and would replace ratings that are valid until "
            "%(time)s. Import it after that time, or use the console.",
            time=current.valid_until.isoformat(timespec="minutes"),
        )


def _amend_imported_bulletin(revisions: Sequence[BulletinRevision], product: Product) -> None:
    latest = revisions[0]
    if latest.author_name:
        raise InputError(
            "%(name)s amended this bulletin in the console, and the import would undo that.",
            name=latest.author_name,
        )
    restores_earlier_forecast = not _has_same_forecast(latest, product) and any(
        _has_same_forecast(revision, product) for revision in revisions
    )
    if restores_earlier_forecast or product.issued_at < latest.issued_at:
        raise InputError("A later version of this product has already been imported.")
    content = product.content
    is_translation = _has_same_forecast(latest, product) and not any(
        text for language in product.languages for text in list_texts(latest.content, language)
    )
    # After any other change, the text of an absent language would describe the old forecast.
    if is_translation:
        for language in set(LANGUAGES) - product.languages:
            content = copy_language(content, latest.content, language)
    amend_bulletin(latest, build_revision_values(product, content))
