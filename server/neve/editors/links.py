"""The invitation and reset links, and the mails that carry them."""

from datetime import timedelta

from flask_babel import lazy_gettext

from neve.console.mail import build_public_url, send_mail
from neve.editors.models import Editor
from neve.editors.passwords import issue_link_token

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)


def issue_link(editor: Editor, lifetime: timedelta) -> str:
    token = issue_link_token(editor, lifetime)
    return build_public_url("console.editors.passwords.choose_password", token=token)


def send_invitation(editor: Editor, link: str, inviter: Editor) -> None:
    subject = lazy_gettext("Your invitation to the editors’ console")
    send_mail(editor, subject, "editors/invitation.txt", link=link, inviter=inviter)


def send_reset_link(editor: Editor, link: str) -> None:
    send_mail(editor, lazy_gettext("Choose a new password"), "editors/reset.txt", link=link)
