import pytest
import simple_websocket

from neve.app import create_app
from neve.console.socket_access import close_signed_out_connections
from neve.editors.service import revoke_credentials
from neve.extensions import db
from tests.console.fixtures import create_console_client
from tests.console.mail_server import find_free_port
from tests.console.sockets import open_socket
from tests.support.forms import submit_form

LIFECYCLE_EVENTS = {"connect", "disconnect"}
ACTIVITY_EVENT = {"topic": "activity", "name": "changed", "payload": {}}


def rename_editor(client):
    return client.post("/console/account/", data={"name": "Forecaster", "mail_language": "en"})


def end_login(editor):
    revoke_credentials(editor)
    db.session.commit()


def test_handshake_refuses_an_anonymous_caller(app):
    with pytest.raises(simple_websocket.ConnectionError, match="401"), open_socket(app):
        pass


def test_handshake_refuses_another_origin(app, editor):
    with (
        pytest.raises(simple_websocket.ConnectionError, match="400"),
        open_socket(app, editor, Origin="https://example.org"),
    ):
        pass


def test_every_event_refuses_a_caller_without_login(app, editor):
    acceptance_by_event = {}
    for name in app.extensions["socketio"].server.handlers["/"].keys() - LIFECYCLE_EVENTS:
        with open_socket(app, editor) as socket:
            end_login(editor)
            acceptance_by_event[name] = socket.send_event(name, "activity")

    assert acceptance_by_event == {"subscribe": False, "announce": False}


def test_login_check_closes_only_the_sockets_of_an_ended_login(app, editor, administrator):
    with open_socket(app, editor) as socket, open_socket(app, administrator) as other_socket:
        end_login(editor)

        close_signed_out_connections(app, app.extensions["socketio"].server)

        with pytest.raises(simple_websocket.ConnectionClosed):
            socket.receive_event()
        assert other_socket.send_event("subscribe", "activity")


def test_audited_action_reaches_a_subscriber(app, console_client, administrator):
    with open_socket(app, administrator) as socket:
        socket.send_event("subscribe", "activity")

        rename_editor(console_client)

        assert socket.receive_event() == ACTIVITY_EVENT


def test_presence_names_the_editor_until_the_socket_closes(app, editor, administrator):
    with open_socket(app, administrator) as socket:
        socket.send_event("subscribe", "draft")
        with open_socket(app, editor) as other_socket:
            other_socket.send_event("subscribe", "draft")
            other_socket.send_event("announce", "draft")

        arrival, departure = socket.receive_event(), socket.receive_event()

    assert (arrival["payload"]["name"], departure["name"]) == ("Test Editor", "absent")


def test_publication_succeeds_while_redis_is_down(environment, editor, mountain_range):
    app = create_app(environment | {"REDIS_URL": f"redis://127.0.0.1:{find_free_port()}"})
    client = create_console_client(app, editor)

    submit_form(client, "/console/snow-reports/", new24_cm="12")

    assert client.get("/snow-report").json["report"]["new24_cm"] == 12
