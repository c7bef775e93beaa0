import pytest
from aiosmtpd.controller import Controller
from flask.testing import FlaskClient
from flask_mail import Mail

from neve.extensions import db
from tests.console.mail_server import InboxHandler, find_free_port
from tests.editors.builders import create_editor


class ConsoleClient(FlaskClient):
    """Sends a valid CSRF token, and gives each request its own `g` and database session."""

    sends_csrf_token = True

    def open(self, *args, **kwargs):
        if self.sends_csrf_token and kwargs.get("method", "GET") != "GET":
            token = self.get("/console/session").json["csrf_token"]
            kwargs["headers"] = {"X-CSRFToken": token, **kwargs.get("headers", {})}
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


def create_console_client(app, editor=None, language="en"):
    client = ConsoleClient(app, app.response_class, use_cookies=True)
    client.environ_base["HTTP_ACCEPT_LANGUAGE"] = language
    if editor:
        with client.session_transaction("/console/") as session:
            session["_user_id"] = editor.get_id()
    return client


@pytest.fixture
def editor(app):
    return create_editor()


@pytest.fixture
def anonymous_client(app):
    return create_console_client(app)


@pytest.fixture
def console_client(app, editor, mountain_range):
    return create_console_client(app, editor)


@pytest.fixture
def french_console_client(app, editor, mountain_range):
    return create_console_client(app, editor, language="fr")


@pytest.fixture
def administrator(app):
    return create_editor(
        email="admin@example.org", name="Test Administrator", is_administrator=True
    )


@pytest.fixture
def administrator_client(app, administrator, mountain_range):
    return create_console_client(app, administrator)


@pytest.fixture
def live_events(app, monkeypatch):
    """The {topic, name, payload} of each emitted event."""
    events = []
    monkeypatch.setattr(
        app.extensions["socketio"], "emit", lambda _name, event, to: events.append(event)
    )
    return events


@pytest.fixture
def inbox(app, monkeypatch):
    """Connects the application to a local SMTP server, whose handler keeps the `messages`."""
    controller = Controller(InboxHandler(), "127.0.0.1", find_free_port(), ready_timeout=30)
    controller.start()
    mail_config = {
        "MAIL_SERVER": controller.hostname,
        "MAIL_PORT": controller.port,
        "MAIL_DEFAULT_SENDER": "console@example.org",
    }
    monkeypatch.setitem(app.config, "MAIL_SERVER", controller.hostname)
    monkeypatch.setitem(app.extensions, "mail", Mail().init_mail(mail_config))
    yield controller.handler
    controller.stop()
