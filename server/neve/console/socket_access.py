"""Restricts live connections to signed-in editors, from the handshake until the login ends."""

import time
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_login import current_user
from socketio import Server
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import Unauthorized

from neve.console.config import URL_PREFIX

SOCKET_PATH = f"{URL_PREFIX}/socket.io"
LOGIN_CHECK_INTERVAL_S = 5


def guard_handshake(app: Flask, wsgi_app: WSGIApplication) -> WSGIApplication:
    """Refuse an anonymous WebSocket before the upgrade, since each open one occupies a thread."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith(SOCKET_PATH) and not _has_login(app, environ):
            return Unauthorized()(environ, start_response)
        return wsgi_app(environ, start_response)

    return handle_request


def watch_logins(app: Flask, server: Server) -> None:
    """Poll the database, which works in every process and while Redis is down."""
    while True:
        time.sleep(LOGIN_CHECK_INTERVAL_S)
        close_signed_out_connections(app, server)


def close_signed_out_connections(app: Flask, server: Server) -> None:
    for transport_id, transport in list(server.eio.sockets.items()):
        environ = server.environ.get(transport_id)
        if environ and not _has_login(app, environ):
            # Waiting for the send queue, as `eio.disconnect` does, can block forever.
            transport.close(wait=False)


def _has_login(app: Flask, environ: WSGIEnvironment) -> bool:
    with app.app_context(), app.request_context(environ):
        try:
            return current_user.is_authenticated
        except SQLAlchemyError as error:
            app.logger.error("Checking a socket's login failed: %s", type(error).__name__)
            return False
