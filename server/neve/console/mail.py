"""Sends mail to editors. It is plain text, so no value in it can act as markup."""

import smtplib
import ssl
from typing import Any

from flask import current_app, render_template, request
from flask_babel import LazyString, force_locale
from flask_mail import Connection, Message

from neve.editors.models import Editor

SMTP_TIMEOUT_S = 10


class MailError(RuntimeError):
    """MAIL_SERVER is unset or unreachable, or it refused the message."""


class VerifiedConnection(Connection):
    """Adds what Flask-Mail has no setting for: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_S, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_S)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username:
            host.login(mail.username, mail.password)
        return host


def send_mail(editor: Editor, subject: LazyString, template_name: str, **context: Any) -> None:
    """Render `subject` and the template in the language of `editor`, and send them."""
    if not current_app.config["MAIL_SERVER"]:
        raise MailError("MAIL_SERVER is not set.")
    with force_locale(editor.mail_language):
        message = Message(
            subject=" ".join(f"Névé · {subject}".split()),
            recipients=[editor.email],
            body=render_template(template_name, editor=editor, **context),
        )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        current_app.logger.error("Sending mail to editor %s failed: %s", editor.id, error)
        raise MailError(str(error)) from error


def build_public_url(endpoint: str, **values: Any) -> str:
    """Return an absolute URL. Mail requires PUBLIC_URL, so no mailed link uses the Host header."""
    origin = current_app.config["PUBLIC_URL"] or request.host_url.rstrip("/")
    return origin + current_app.url_map.bind("").build(endpoint, values)
