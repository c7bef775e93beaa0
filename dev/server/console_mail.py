"""An SMTP server on loopback that delivers nothing. Read its mail at /dev/mail."""

from collections import deque
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, render_template

from dev.server.console_settings import SMTP_PORT

blueprint = Blueprint("mail", __name__)
messages: deque[dict[str, str]] = deque(maxlen=100)


class InboxHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        messages.appendleft(
            {
                "to": message["To"],
                "date": message["Date"],
                "subject": message["Subject"],
                "content_type": message.get_content_type(),
                "body": message.get_content(),
            }
        )
        return "250 OK"


def start_smtp_server() -> None:
    Controller(InboxHandler(), hostname="127.0.0.1", port=SMTP_PORT, ready_timeout=30).start()


@blueprint.get("/mail")
def show_inbox() -> str:
    return render_template("mail.html", messages=list(messages))


@blueprint.get("/mail.json")
def list_messages() -> list[dict[str, str]]:
    return list(messages)
