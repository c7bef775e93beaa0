"""Outgoing HTTP requests, with a timeout, a size limit, bounded retries and an address check."""

import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from itertools import cycle
from urllib.parse import parse_qs, urlencode, urljoin, urlsplit

import requests
import urllib3
from werkzeug.http import parse_date

from neve.errors import InputError
from neve.feeds.adapter import open_adapter
from neve.feeds.addresses import resolve_permitted_addresses

USER_AGENT = "Neve/1.0 (backcountry ski guide)"
DEFAULT_MAX_BYTES = 5_000_000
SOCKET_TIMEOUT_S = 10
TOTAL_TIMEOUT_S = 30
RETRY_DELAYS_S = (0.5, 1.5)
MAX_REDIRECT_COUNT = 3
CHUNK_SIZE_BYTES = 64 * 1024


@dataclass(frozen=True)
class FetchResult:
    content: bytes
    last_modified: datetime | None = None


@dataclass(frozen=True)
class _Redirect:
    location: str


class _StatusError(Exception):
    def __init__(self, status_code: int) -> None:
        super().__init__(status_code)
        self.status_code = status_code


REQUEST_ERRORS = (_StatusError, requests.RequestException, urllib3.exceptions.HTTPError)

# A function with the signature of `fetch_url`.
Fetch = Callable[..., FetchResult]


def fetch_url(
    url: str,
    *,
    params: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
    max_bytes: int = DEFAULT_MAX_BYTES,
    allow_private: bool = True,
) -> FetchResult:
    """GET `url`. Every failure is an InputError whose message holds no credentials.

    `allow_private` is for a URL that staff configured, such as a camera on their network. It never
    applies to a redirect target, and link-local addresses are always refused.
    """
    deadline = time.monotonic() + TOTAL_TIMEOUT_S
    for _ in range(MAX_REDIRECT_COUNT + 1):
        request = _prepare_request(url, params, headers)
        hostname = urlsplit(str(request.url)).hostname or ""
        addresses = resolve_permitted_addresses(hostname, allow_private=allow_private)
        try:
            result = _send_with_retries(request, addresses, max_bytes, deadline)
        except REQUEST_ERRORS as error:
            raise _convert_error(error, hostname) from error
        if isinstance(result, FetchResult):
            return result
        # `headers` can hold an API key, which a redirect target must not receive.
        url, params, headers, allow_private = result.location, None, None, False
    raise InputError("The URL redirects more than %(limit)s times.", limit=MAX_REDIRECT_COUNT)


def validate_url(url: str) -> None:
    """Raise an InputError if `fetch_url` cannot parse `url`. Sends no request."""
    _prepare_request(url, params=None, headers=None)


def _prepare_request(
    url: str, params: Mapping[str, str] | None, headers: Mapping[str, str] | None
) -> requests.PreparedRequest:
    invalid_url_error = InputError("Expected a URL that starts with http:// or https://.")
    try:
        request = requests.Request("GET", _merge_query(url, params), headers=headers).prepare()
        url_parts = urlsplit(str(request.url))
    except ValueError as error:
        raise invalid_url_error from error
    if url_parts.scheme not in ("http", "https"):
        raise invalid_url_error
    request.headers["Host"] = url_parts.netloc.rpartition("@")[2]
    request.headers["User-Agent"] = USER_AGENT
    request.headers["Accept-Encoding"] = "gzip"
    return request


def _merge_query(url: str, params: Mapping[str, str] | None) -> str:
    """Set `params` in `url`, replacing those of a URL that was pasted with its query."""
    if not params:
        return url
    url_parts = urlsplit(url)
    query = urlencode({**parse_qs(url_parts.query), **params}, doseq=True)
    return url_parts._replace(query=query).geturl()


def _send_with_retries(
    request: requests.PreparedRequest, addresses: list[str], max_bytes: int, deadline: float
) -> FetchResult | _Redirect:
    for delay_s, address in zip(RETRY_DELAYS_S, cycle(addresses)):
        try:
            return _send_request(request, address, max_bytes, deadline)
        except REQUEST_ERRORS as error:
            if not _is_transient(error) or time.monotonic() + delay_s > deadline:
                raise
            time.sleep(delay_s)
    return _send_request(request, addresses[-1], max_bytes, deadline)


def _send_request(
    request: requests.PreparedRequest, address: str, max_bytes: int, deadline: float
) -> FetchResult | _Redirect:
    # A Session would read the body of a redirect without any size limit.
    with (
        open_adapter(address, deadline) as adapter,
        adapter.send(request, stream=True, timeout=SOCKET_TIMEOUT_S) as response,
    ):
        if response.is_redirect:
            return _read_redirect(response)
        if response.status_code != HTTPStatus.OK:
            raise _StatusError(response.status_code)
        content = _read_content(response, max_bytes)
        return FetchResult(content, parse_date(response.headers.get("Last-Modified")))


def _read_redirect(response: requests.Response) -> _Redirect:
    try:
        return _Redirect(urljoin(response.url, response.headers["Location"]))
    except ValueError as error:
        raise InputError("The URL redirects to an invalid address.") from error


def _read_content(response: requests.Response, max_bytes: int) -> bytes:
    content = bytearray()
    while chunk := response.raw.read1(CHUNK_SIZE_BYTES, decode_content=True):
        content += chunk
        if len(content) + (response.raw.length_remaining or 0) > max_bytes:
            limit_mb = max_bytes // 1_000_000
            raise InputError("The response is larger than %(limit)s MB.", limit=limit_mb)
    return bytes(content)


def _is_transient(error: Exception) -> bool:
    if isinstance(error, _StatusError):
        return error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
    return not isinstance(error, requests.exceptions.SSLError)


def _convert_error(error: Exception, host: str) -> InputError:
    if isinstance(error, _StatusError):
        return InputError(
            "%(host)s answered with HTTP status %(status)s.", host=host, status=error.status_code
        )
    if isinstance(error, requests.exceptions.SSLError):
        return InputError("The TLS connection to %(host)s could not be verified.", host=host)
    if isinstance(error, requests.Timeout | urllib3.exceptions.TimeoutError):
        return InputError("The request to %(host)s timed out.", host=host)
    return InputError("The connection to %(host)s failed.", host=host)
