import socket

import pytest
import time_machine

from neve.feeds import addresses, http
from tests.feeds.builders import NOW

MOCK_HOST = "127.0.0.1"


@pytest.fixture(scope="session")
def httpserver_listen_address():
    return (MOCK_HOST, 0)


@pytest.fixture
def feed_clock():
    """Stops the clock at NOW."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def dns_records(monkeypatch):
    """The addresses of each hostname. No DNS query is sent for any other name."""
    records = {MOCK_HOST: [MOCK_HOST]}

    def resolve_hostname(hostname, _port, **_options):
        if hostname not in records:
            raise socket.gaierror
        return [(None, None, None, "", (address, 0)) for address in records[hostname]]

    monkeypatch.setattr(addresses, "getaddrinfo", resolve_hostname)
    return records


@pytest.fixture
def local_network(dns_records, monkeypatch):
    """Fails the test, before a socket exists, if a request targets any host but MOCK_HOST."""

    def create_connection(address, timeout, **_options):
        if address[0] != MOCK_HOST:
            pytest.fail(f"Expected no connection to {address[0]}.")
        return socket.create_connection(address, timeout)

    monkeypatch.setattr("urllib3.util.connection.create_connection", create_connection)
    monkeypatch.setattr(http, "RETRY_DELAYS_S", (0,) * len(http.RETRY_DELAYS_S))


@pytest.fixture
def mock_server(httpserver, local_network):
    """The only HTTP server that the test can reach."""
    return httpserver


@pytest.fixture
def serve_content(mock_server):
    """A function that serves `content` at `path`, and returns its URL."""

    def add_response(path, content, **options):
        mock_server.expect_request(path).respond_with_data(content, **options)
        return mock_server.url_for(path)

    return add_response
