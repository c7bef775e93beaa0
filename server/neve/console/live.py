"""Live updates of console pages over Socket.IO. A topic is a Socket.IO room."""

import time
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from flask import Flask, current_app, request
from flask_login import current_user
from flask_socketio import SocketIO, disconnect, join_room, rooms
from socketio import RedisManager

from neve.console.socket_access import SOCKET_PATH, guard_handshake, watch_logins
from neve.database import JsonObject

MAX_EVENT_AGE_S = 5
MAX_MESSAGE_BYTES = 4096
REDIS_CONNECT_TIMEOUT_S = 1


class ConsoleClientManager(RedisManager):
    """Publishes from a thread, so that an unreachable Redis never delays the caller."""

    def __init__(self, app: Flask) -> None:
        channel = f"{app.config['REDIS_KEY_PREFIX']}console"
        options = {"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_S, "socket_timeout": None}
        super().__init__(app.config["REDIS_URL"], channel, redis_options=options)
        self.app = app
        self.executor = ThreadPoolExecutor(max_workers=1)

    def initialize(self) -> None:
        """Run once per process, at its first connection."""
        super().initialize()
        self.server.start_background_task(watch_logins, self.app, self.server)

    def _publish(self, data: JsonObject) -> None:
        self.executor.submit(self._publish_before, data, time.monotonic() + MAX_EVENT_AGE_S)

    def _publish_before(self, data: JsonObject, deadline: float) -> None:
        if time.monotonic() < deadline:
            super()._publish(data)


def init_live_updates(app: Flask) -> None:
    socketio = SocketIO(
        app,
        path=SOCKET_PATH,
        async_mode="threading",
        # Long polling would require sticky sessions in front of several processes.
        transports=["websocket"],
        cors_allowed_origins=_is_same_origin,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        client_manager=ConsoleClientManager(app),
        # A page's "announce" must be handled after its "subscribe", or it misses the replies.
        async_handlers=False,
    )
    app.wsgi_app = guard_handshake(app, app.wsgi_app)  # type: ignore[method-assign, assignment]
    socketio.on_event("connect", _accept_connection)
    socketio.on_event("subscribe", _subscribe_to_topic)
    socketio.on_event("announce", _announce_presence)
    socketio.on_event("disconnect", _announce_departure)


def emit_event(topic: str, name: str, payload: JsonObject | None = None) -> None:
    """Send an event to the pages that subscribe to `topic`, from a view, command or task."""
    event = {"topic": topic, "name": name, "payload": payload or {}}
    current_app.extensions["socketio"].emit("event", event, to=topic)


def _is_same_origin(origin: str | None, environ: dict[str, Any]) -> bool:
    """Accept PUBLIC_URL or the requested host; a reverse proxy may have changed the scheme."""
    host = environ.get("HTTP_HOST")
    return origin in (
        environ["flask.app"].config["PUBLIC_URL"],
        f"https://{host}",
        f"http://{host}",
    )


def _get_connection_id() -> str:
    return request.sid  # type: ignore[attr-defined]


def _accept_connection(auth: object = None) -> bool:
    return current_user.is_authenticated


def _subscribe_to_topic(topic: object) -> None:
    if current_user.is_authenticated:
        join_room(str(topic))
    else:
        disconnect()


def _announce_presence(topic: object) -> None:
    if current_user.is_authenticated:
        editor = {"editor_id": current_user.id, "name": current_user.name}
        emit_event(str(topic), "present", {"connection_id": _get_connection_id(), **editor})
    else:
        disconnect()


def _announce_departure(reason: object = None) -> None:
    connection_id = _get_connection_id()
    for topic in set(rooms()) - {connection_id}:
        emit_event(topic, "absent", {"connection_id": connection_id})
