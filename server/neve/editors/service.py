"""Creates, finds and changes editor accounts."""

from collections.abc import Sequence

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select

from neve.editors.models import Editor, generate_token
from neve.errors import InputError
from neve.extensions import db


def list_editors() -> Sequence[Editor]:
    return db.session.scalars(select(Editor).order_by(Editor.is_active.desc(), Editor.name)).all()


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_editor_by_email(email: str) -> Editor | None:
    return db.session.scalar(select(Editor).filter_by(email=normalize_email(email)))


def find_editor_by_login_token(login_token: str) -> Editor | None:
    return db.session.scalar(select(Editor).filter_by(login_token=login_token, is_active=True))


def add_editor(
    email: str, name: str, *, is_administrator: bool = False, mail_language: str = "fr"
) -> Editor:
    """Create an account without a password."""
    email = normalize_email(email)
    try:
        validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InputError("%(email)s is not a valid email address.", email=email) from error
    if find_editor_by_email(email):
        raise InputError("%(email)s already has an account.", email=email)
    editor = Editor(
        email=email, name=name, is_administrator=is_administrator, mail_language=mail_language
    )
    db.session.add(editor)
    db.session.flush()
    return editor


def revoke_credentials(editor: Editor) -> None:
    """End the login sessions of `editor` and invalidate any invitation or reset link."""
    editor.login_token = generate_token()
    editor.link_token_hash = editor.link_expires_at = None


def set_access(editor: Editor, *, is_active: bool, is_administrator: bool) -> None:
    # The row locks keep two administrators from demoting each other concurrently.
    administrator_ids = db.session.scalars(
        select(Editor.id)
        .filter_by(is_active=True, is_administrator=True)
        .order_by(Editor.id)
        .with_for_update()
    ).all()
    if administrator_ids == [editor.id] and not (is_active and is_administrator):
        raise InputError("%(name)s is the only administrator.", name=editor.name)
    if not is_active:
        revoke_credentials(editor)
    editor.is_active = is_active
    editor.is_administrator = is_administrator
