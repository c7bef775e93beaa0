"""Starts login sessions."""

import re

from flask import session
from flask_login import login_user

from neve.clock import get_current_time
from neve.console.config import URL_PREFIX
from neve.editors.audit import record_action
from neve.editors.models import Editor
from neve.editors.passwords import set_password


def start_login_session(editor: Editor) -> None:
    # A CSRF token that was issued before sign-in must not be valid after it.
    session.pop("csrf_token", None)
    session.permanent = True
    login_user(editor)
    editor.last_signed_in_at = get_current_time()


def replace_own_password(editor: Editor, password: str) -> None:
    """Set the password, and leave this browser as the only one signed in."""
    set_password(editor, password)
    start_login_session(editor)
    record_action("Chose a new password")


def get_redirect_path(requested_path: str | None) -> str:
    """Return `requested_path` if it is a console path, else the dashboard's."""
    if requested_path and re.fullmatch(rf"{URL_PREFIX}/[^\r\n]*", requested_path):
        return requested_path
    return f"{URL_PREFIX}/"
