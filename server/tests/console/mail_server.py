"""A local SMTP server."""

import re
import socket
from email import message_from_bytes, policy


class InboxHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.reply == "250 OK":
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def get_link(message):
    return re.search(r"https://\S+", message.get_content())[0]
