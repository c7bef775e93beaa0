"""Decides which IP addresses an outgoing request can use."""

from ipaddress import IPv4Address, IPv6Address, ip_address
from socket import SOCK_STREAM, getaddrinfo

from neve.errors import InputError


def resolve_permitted_addresses(hostname: str, *, allow_private: bool) -> list[str]:
    """Return the addresses of `hostname`, or raise an InputError if any of them is refused."""
    try:
        records = getaddrinfo(hostname, None, type=SOCK_STREAM)
    except (OSError, UnicodeError) as error:
        raise InputError("The host %(host)s was not found.", host=hostname) from error

    addresses = [_parse_address(str(socket_address[0])) for *_, socket_address in records]
    if any(_is_always_refused(address) for address in addresses):
        raise InputError("The host %(host)s has a link-local or reserved address.", host=hostname)
    if not allow_private and not all(address.is_global for address in addresses):
        raise InputError(
            "A redirect or link to the private host %(host)s is not followed.", host=hostname
        )
    return [str(address) for address in addresses]


def _parse_address(text: str) -> IPv4Address | IPv6Address:
    address = ip_address(text)
    return getattr(address, "ipv4_mapped", None) or address


def _is_always_refused(address: IPv4Address | IPv6Address) -> bool:
    # The reserved IPv6 blocks include the NAT64 prefix, which can embed any IPv4 address.
    is_reserved = address.is_reserved and not address.is_loopback
    return address.is_link_local or address.is_multicast or address.is_unspecified or is_reserved
