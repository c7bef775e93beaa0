"""Passwords, and the single-use links that set them."""

import hashlib
import unicodedata
from datetime import timedelta

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from neve.clock import get_current_time
from neve.editors.models import Editor, generate_token
from neve.editors.rate_limits import PASSWORD_LIMITS, clear_attempts, count_attempt
from neve.editors.service import find_editor_by_email, revoke_credentials
from neve.errors import InputError
from neve.extensions import db

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200


def set_password(editor: Editor, password: str) -> None:
    """Replace the password, which ends the login sessions of `editor`."""
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InputError(
            "The password must have %(minimum)s to %(maximum)s characters.",
            minimum=MIN_PASSWORD_LENGTH,
            maximum=MAX_PASSWORD_LENGTH,
        )
    editor.password_hash = generate_password_hash(_normalize_password(password))
    revoke_credentials(editor)


def authenticate_editor(email: str, password: str) -> Editor | None:
    """Check a password within the rate limits of the current request's client."""
    count_attempt(PASSWORD_LIMITS, email)
    editor = find_editor_by_email(email)
    password = _normalize_password(password)
    if editor is None or not editor.is_active or editor.password_hash is None:
        # Hash anyway, so that the response time does not reveal which accounts exist.
        generate_password_hash(password)
        return None
    if not check_password_hash(editor.password_hash, password):
        return None
    clear_attempts(PASSWORD_LIMITS, email)
    return editor


def issue_link_token(editor: Editor, lifetime: timedelta) -> str:
    """Return a token that can set the password once. It replaces any earlier token."""
    token = generate_token()
    editor.link_token_hash = _hash_token(token)
    editor.link_expires_at = get_current_time() + lifetime
    return token


def find_editor_by_link_token(token: str) -> Editor | None:
    """Return the editor with the row locked, so that two requests cannot both use `token`."""
    return db.session.scalar(
        select(Editor)
        .filter_by(link_token_hash=_hash_token(token), is_active=True)
        .where(Editor.link_expires_at > get_current_time())
        .with_for_update()
    )


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode an accented letter.
    return unicodedata.normalize("NFKC", password)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
