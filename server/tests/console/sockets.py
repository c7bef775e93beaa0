"""A Socket.IO client, and a real server for it. Flask-SocketIO's test client excludes Redis."""

import json
from contextlib import contextmanager, suppress
from threading import Thread

from simple_websocket import Client, ConnectionClosed
from werkzeug.serving import make_server

from tests.console.fixtures import create_console_client

RECEIVE_TIMEOUT_S = 20
CONNECT_PACKET = "40"
DISCONNECT_PACKET = "41"
EVENT_PACKET = "42"
ACK_PACKET = "43"


class SocketClient:
    def __init__(self, url, headers):
        self.connection = Client.connect(url, headers=headers)
        self.connection.send(CONNECT_PACKET)
        self.receive_packet(CONNECT_PACKET)

    def receive_packet(self, *packet_types):
        """Return the next packet of one of `packet_types`."""
        while packet := self.connection.receive(RECEIVE_TIMEOUT_S):
            if packet.startswith(packet_types):
                return packet
        raise TimeoutError(f"No packet of type {packet_types} arrived.")

    def receive_event(self):
        return json.loads(self.receive_packet(EVENT_PACKET).removeprefix(EVENT_PACKET))[1]

    def send_event(self, name, topic):
        """Return True if the server acknowledged the event, and False if it disconnected."""
        try:
            self.connection.send(f"{EVENT_PACKET}1{json.dumps([name, topic])}")
            return self.receive_packet(ACK_PACKET, DISCONNECT_PACKET).startswith(ACK_PACKET)
        except ConnectionClosed:
            return False


@contextmanager
def open_socket(app, editor=None, **headers):
    if editor:
        cookie = create_console_client(app, editor).get_cookie("neve_console", path="/console")
        headers["Cookie"] = f"{cookie.key}={cookie.value}"
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    try:
        url = f"ws://127.0.0.1:{server.port}/console/socket.io/?EIO=4&transport=websocket"
        client = SocketClient(url, headers)
        try:
            yield client
        finally:
            with suppress(ConnectionClosed):
                client.connection.close()
    finally:
        server.shutdown()
