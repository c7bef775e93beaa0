"""Outgoing HTTP requests, with a timeout, a size limit, bounded retries and an address check."""

import time
from collections.abc import Callable, Mapping
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from urllib.parse import urljoin, urlsplit

import requests
import urllib3
from requests.adapters import HTTPAdapter
from werkzeug.http import parse_date

from neve.errors import InputError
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


class _TransientError(InputError):
    """A failure that another attempt might not have."""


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
        addresses = resolve_permitted_addresses(_get_hostname(request), allow_private=allow_private)
        result = _send_with_retries(request, addresses, max_bytes, deadline)
        if isinstance(result, FetchResult):
            return result
        # `headers` can hold an API key, which a redirect target must not receive.
        url, params, headers, allow_private = result.location, None, None, False
    raise InputError(f"The address redirects more than {MAX_REDIRECT_COUNT} times.")


class _PinnedAdapter(HTTPAdapter):
    """Connects to a checked address, so that a second DNS answer cannot replace it."""

    def __init__(self, address: str) -> None:
        super().__init__()
        self.address = address

    def build_connection_pool_key_attributes(self, *args: Any, **kwargs: Any) -> Any:
        host_options, pool_options = super().build_connection_pool_key_attributes(*args, **kwargs)
        return (
            {**host_options, "host": self.address},
            {**pool_options, "server_hostname": host_options["host"]},
        )


def _prepare_request(
    url: str, params: Mapping[str, str] | None, headers: Mapping[str, str] | None
) -> requests.PreparedRequest:
    invalid_url_error = InputError("Expected an address that starts with http:// or https://.")
    try:
        request = requests.Request("GET", url, params=params, headers=headers).prepare()
        url_parts = urlsplit(str(request.url))
    except ValueError as error:
        raise invalid_url_error from error
    if url_parts.scheme not in ("http", "https"):
        raise invalid_url_error
    request.headers["Host"] = url_parts.netloc.rpartition("@")[2]
    request.headers["User-Agent"] = USER_AGENT
    request.headers["Accept-Encoding"] = "gzip"
    return request


def _get_hostname(request: requests.PreparedRequest) -> str:
    return urlsplit(str(request.url)).hostname or ""


def _send_with_retries(
    request: requests.PreparedRequest, addresses: list[str], max_bytes: int, deadline: float
) -> FetchResult | _Redirect:
    for attempt_index, delay_s in enumerate(RETRY_DELAYS_S):
        address = addresses[attempt_index % len(addresses)]
        try:
            return _send_request(request, address, max_bytes, deadline)
        except _TransientError:
            if time.monotonic() + delay_s > deadline:
                raise
            time.sleep(delay_s)
    return _send_request(request, addresses[-1], max_bytes, deadline)


def _send_request(
    request: requests.PreparedRequest, address: str, max_bytes: int, deadline: float
) -> FetchResult | _Redirect:
    hostname = _get_hostname(request)
    try:
        # A Session would read the body of a redirect without any size limit.
        with (
            closing(_PinnedAdapter(address)) as adapter,
            adapter.send(request, stream=True, timeout=SOCKET_TIMEOUT_S) as response,
        ):
            if response.is_redirect:
                return _Redirect(urljoin(response.url, response.headers["Location"]))
            if response.status_code != 200:
                error_class = _TransientError if response.status_code >= 500 else InputError
                raise error_class(f"{hostname} answered with HTTP status {response.status_code}.")
            content = _read_content(response, max_bytes, deadline)
            return FetchResult(content, parse_date(response.headers.get("Last-Modified")))
    except requests.exceptions.SSLError as error:
        raise InputError(f"The TLS connection to {hostname} could not be verified.") from error
    except (requests.Timeout, urllib3.exceptions.TimeoutError, TimeoutError) as error:
        raise _TransientError(f"The request to {hostname} timed out.") from error
    except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
        raise _TransientError(f"The connection to {hostname} failed.") from error


def _read_content(response: requests.Response, max_bytes: int, deadline: float) -> bytes:
    content = bytearray()
    # `read1` returns after one socket read, so a slow sender cannot outlast `deadline`.
    while chunk := response.raw.read1(CHUNK_SIZE_BYTES, decode_content=True):
        content += chunk
        if len(content) + (response.raw.length_remaining or 0) > max_bytes:
            raise InputError(f"The response exceeds the limit of {max_bytes / 1e6:g} MB.")
        if time.monotonic() > deadline:
            raise TimeoutError
    return bytes(content)
