import gzip
import socket
import ssl
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response
from werkzeug.serving import make_ssl_devcert

from neve.errors import InputError
from neve.feeds import http
from neve.feeds.http import fetch_url
from tests.feeds.fixtures import MOCK_HOST

pytestmark = pytest.mark.usefixtures("local_network")


@pytest.fixture
def public_mock_host(monkeypatch):
    """Permits redirects to the mock server, whose address is private."""
    monkeypatch.setattr(http, "resolve_permitted_addresses", lambda *_, **__: [MOCK_HOST])


@pytest.fixture
def tls_server(tmp_path, monkeypatch):
    """A mock server with a trusted certificate for camera.test."""
    certificate_path, key_path = make_ssl_devcert(str(tmp_path / "tls"), host="camera.test")
    monkeypatch.setattr("requests.adapters.DEFAULT_CA_BUNDLE_PATH", certificate_path)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    with HTTPServer(MOCK_HOST, ssl_context=context) as server:
        server.expect_request("/").respond_with_data("image")
        yield server


def test_returns_the_content_and_its_modification_time(serve_content):
    url = serve_content("/a", "image", headers={"Last-Modified": "Tue, 12 Jan 2027 17:50:00 GMT"})

    assert fetch_url(url) == http.FetchResult(b"image", datetime(2027, 1, 12, 17, 50, tzinfo=UTC))


def test_params_replace_those_of_a_pasted_url(serve_content, mock_server):
    fetch_url(serve_content("/a", "") + "?f=html&lang=fr", params={"f": "json"})

    assert mock_server.log[0][0].query_string == b"f=json&lang=fr"


def test_credentials_in_the_url_are_sent_as_basic_authentication(serve_content, mock_server):
    fetch_url(serve_content("/a", "").replace("//", "//camera:secret@"))

    assert mock_server.log[0][0].authorization.password == "secret"


def test_error_message_holds_no_credentials(serve_content):
    url = serve_content("/a", "", status=401).replace("//", "//camera:secret@")

    with pytest.raises(InputError, match=r"^127.0.0.1 answered with HTTP status 401.$"):
        fetch_url(f"{url}?token=secret")


@pytest.mark.parametrize(("status", "expected_request_count"), [(503, 3), (404, 1), (429, 1)])
def test_only_a_server_error_is_retried(serve_content, mock_server, status, expected_request_count):
    with pytest.raises(InputError, match=f"HTTP status {status}"):
        fetch_url(serve_content("/a", "", status=status))

    assert len(mock_server.log) == expected_request_count


def test_retry_recovers_from_one_server_error(serve_content, mock_server):
    mock_server.expect_oneshot_request("/a").respond_with_data("", status=500)

    assert fetch_url(serve_content("/a", "image")).content == b"image"


def test_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(http, "SOCKET_TIMEOUT_S", 0.01)

    with socket.create_server((MOCK_HOST, 0)) as server, pytest.raises(InputError) as error:
        fetch_url(f"http://{MOCK_HOST}:{server.getsockname()[1]}/")

    assert str(error.value) == "The request to 127.0.0.1 timed out."


def send_slowly(server, preamble):
    """Answer one request a byte at a time. Return whether the client disconnected."""
    connection, _ = server.accept()
    with connection:
        try:
            connection.sendall(preamble)
            for _ in range(1000):
                connection.sendall(b"0")
                time.sleep(0.01)
        except ConnectionError:
            return True
    return False


@pytest.mark.parametrize(
    "preamble",
    [
        pytest.param(b"HTTP/1.1 200 OK\r\nServer: ", id="header"),
        pytest.param(b"HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n", id="chunk size"),
        pytest.param(b"HTTP/1.0 200 OK\r\n\r\n", id="body"),
    ],
)
def test_slow_sender_is_disconnected_at_the_total_timeout(monkeypatch, preamble):
    monkeypatch.setattr(http, "TOTAL_TIMEOUT_S", 0.05)

    with socket.create_server((MOCK_HOST, 0)) as server, ThreadPoolExecutor() as executor:
        was_disconnected = executor.submit(send_slowly, server, preamble)
        with pytest.raises(InputError, match="timed out"):
            fetch_url(f"http://{MOCK_HOST}:{server.getsockname()[1]}/")

    assert was_disconnected.result()


def test_body_that_outlasts_the_total_timeout_times_out(serve_content, monkeypatch):
    monkeypatch.setattr(http, "TOTAL_TIMEOUT_S", 0)

    with pytest.raises(InputError, match="timed out"):
        fetch_url(serve_content("/a", "image"))


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(Response(bytes(1_000_001)), id="declared length"),
        pytest.param(Response(bytes(100_000) for _ in range(11)), id="undeclared length"),
        pytest.param(
            Response(gzip.compress(bytes(5_000_000)), headers={"Content-Encoding": "gzip"}),
            id="compressed",
        ),
    ],
)
def test_response_above_the_size_limit_is_refused(mock_server, response):
    mock_server.expect_request("/a").respond_with_response(response)

    with pytest.raises(InputError, match="The response is larger than 1 MB."):
        fetch_url(mock_server.url_for("/a"), max_bytes=1_000_000)


def test_truncated_body_is_a_failure(mock_server):
    response = Response(iter([b"half"]), headers={"Content-Length": "8"})
    mock_server.expect_request("/a").respond_with_response(response)

    with pytest.raises(InputError, match="The connection to 127.0.0.1 failed."):
        fetch_url(mock_server.url_for("/a"))


@pytest.mark.parametrize("url", ["ftp://camera.test/a", "camera.test/a", "http://", "http://[a"])
def test_url_that_is_not_http_is_refused(url):
    with pytest.raises(InputError, match="Expected a URL that starts with http"):
        fetch_url(url)


def test_link_local_host_is_refused(dns_records):
    dns_records["camera.test"] = ["169.254.10.20"]

    with pytest.raises(InputError, match="camera.test has a link-local or reserved address"):
        fetch_url("http://camera.test/a")


def test_redirect_to_a_private_address_is_not_followed(serve_content, mock_server):
    url = serve_content("/a", "", status=302, headers={"Location": serve_content("/private", "")})

    with pytest.raises(InputError, match="private host 127.0.0.1 is not followed"):
        fetch_url(url)

    assert [request.path for request, _ in mock_server.log] == ["/a"]


def test_redirect_to_a_public_address_is_followed(serve_content, public_mock_host):
    serve_content("/b", "image")
    url = serve_content("/a", "", status=302, headers={"Location": "/b"})

    assert fetch_url(url).content == b"image"


def test_redirect_target_receives_no_api_key(serve_content, mock_server, public_mock_host):
    url = serve_content("/a", "", status=302, headers={"Location": serve_content("/b", "")})

    fetch_url(url, headers={"x-api-key": "secret"})

    assert [request.headers.get("x-api-key") for request, _ in mock_server.log] == ["secret", None]


def test_redirect_loop_ends(serve_content, public_mock_host):
    with pytest.raises(InputError, match="The URL redirects more than 3 times."):
        fetch_url(serve_content("/a", "", status=302, headers={"Location": "/a"}))


def test_https_connects_to_the_checked_address_and_verifies_the_hostname(tls_server, dns_records):
    dns_records["camera.test"] = [MOCK_HOST]

    assert fetch_url(f"https://camera.test:{tls_server.port}/").content == b"image"


def test_certificate_of_another_host_is_refused(tls_server, dns_records):
    dns_records["other.test"] = [MOCK_HOST]

    with pytest.raises(InputError, match="TLS connection to other.test could not be verified"):
        fetch_url(f"https://other.test:{tls_server.port}/")
