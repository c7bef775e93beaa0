"""Starts login sessions."""

import re

from flask import session
from flask_login import login_user

from neve.clock import get_current_time
from neve.console.config import URL_PREFIX
from neve.editors.models import Editor


def start_login_session(editor: Editor) -> None:
    # A CSRF token that was issued before sign-in must not be valid after it.
    session.pop("csrf_token", None)
    session.permanent = True
    login_user(editor)
    editor.last_signed_in_at = get_current_time()


def get_redirect_path(requested_path: str | None) -> str:
    """Return `requested_path` if it is a console path, else the dashboard's."""
    if requested_path and re.fullmatch(rf"{URL_PREFIX}/[^\r\n]*", requested_path):
        return requested_path
    return f"{URL_PREFIX}/"
