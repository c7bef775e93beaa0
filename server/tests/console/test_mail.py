import socket
import ssl

import pytest
from aiosmtpd.controller import Controller
from werkzeug.serving import make_ssl_devcert

from neve.console.mail import MailError, send_mail
from tests.console.mail_server import find_free_port
from tests.editors.builders import create_editor

MARKUP = '<b>a</b> & "b" {{ 7 * 7 }} %(c)s'


def send_test_mail(editor, subject="Subject"):
    send_mail(editor, subject, "editors/reset.txt", link="https://localhost/")


@pytest.fixture
def certificate_path(app, inbox, tmp_path):
    """Connects the application to a STARTTLS server that has this self-signed certificate."""
    certificate_path, key_path = make_ssl_devcert(str(tmp_path / "smtp"), host="localhost")
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    port = find_free_port()
    controller = Controller(inbox, "127.0.0.1", port, tls_context=context, ready_timeout=30)
    controller.start()
    vars(app.extensions["mail"]).update(server="localhost", port=port, use_tls=True)
    yield certificate_path
    controller.stop()


def test_markup_stays_text(inbox):
    send_test_mail(create_editor(name=MARKUP))

    [message] = inbox.messages
    assert message.get_content_type() == "text/plain"
    assert message.get_content().splitlines()[0] == f"Hello {MARKUP},"


def test_line_break_in_the_subject_adds_no_header(inbox, editor):
    send_test_mail(editor, "Summit\r\nBcc: other@example.org")

    assert inbox.messages[0]["Subject"] == "Névé · Summit Bcc: other@example.org"


def test_silent_server_times_out(app, inbox, editor, monkeypatch):
    monkeypatch.setattr("neve.console.mail.SMTP_TIMEOUT_S", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        app.extensions["mail"].port = listener.getsockname()[1]

        with pytest.raises(MailError, match="timed out"):
            send_test_mail(editor)


def test_untrusted_certificate_is_refused(certificate_path, editor):
    with pytest.raises(MailError, match="CERTIFICATE_VERIFY_FAILED"):
        send_test_mail(editor)


def test_trusted_certificate_is_accepted(certificate_path, inbox, editor, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

    send_test_mail(editor)

    assert inbox.messages[0]["To"] == "editor@example.org"
