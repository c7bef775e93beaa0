"""A transport adapter for one request, with a fixed IP address and a deadline."""

import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socket import SHUT_RDWR, socket
from threading import Timer
from typing import Any

import requests
from requests.adapters import HTTPAdapter


@contextmanager
def open_adapter(address: str, deadline: float) -> Iterator[HTTPAdapter]:
    """Raise requests.Timeout if the block ends after `deadline`, a `time.monotonic` value."""
    adapter = _PinnedAdapter(address, deadline)
    try:
        yield adapter
    finally:
        adapter.close()
        # A response without a declared length looks complete after the shutdown.
        if time.monotonic() >= deadline:
            raise requests.Timeout


class _PinnedAdapter(HTTPAdapter):
    def __init__(self, address: str, deadline: float) -> None:
        super().__init__()
        self.address = address
        self.deadline = deadline
        self.shutdown_timer: Timer | None = None

    def build_connection_pool_key_attributes(self, *args: Any, **kwargs: Any) -> Any:
        """Connect to the checked address, so that a second DNS answer cannot replace it."""
        host_options, pool_options = super().build_connection_pool_key_attributes(*args, **kwargs)
        return (
            {**host_options, "host": self.address},
            {**pool_options, "server_hostname": host_options["host"]},
        )

    def get_connection_with_tls_context(self, *args: Any, **kwargs: Any) -> Any:
        """Shut the socket down at the deadline: a socket timeout restarts with every byte."""
        pool: Any = super().get_connection_with_tls_context(*args, **kwargs)
        schedule_shutdown = self.schedule_shutdown

        class Connection(pool.ConnectionCls):
            def connect(self) -> None:
                super().connect()
                schedule_shutdown(self.sock)

        pool.ConnectionCls = Connection
        return pool

    def schedule_shutdown(self, connected_socket: socket) -> None:
        def shut_down_socket() -> None:
            # The request can close the socket first.
            with suppress(OSError):
                connected_socket.shutdown(SHUT_RDWR)

        self.shutdown_timer = Timer(self.deadline - time.monotonic(), shut_down_socket)
        self.shutdown_timer.start()

    def close(self) -> None:
        if self.shutdown_timer:
            self.shutdown_timer.cancel()
        super().close()
