"""These tests open no socket: `dns_records` answers every lookup."""

import pytest

from neve.errors import InputError
from neve.feeds.addresses import resolve_permitted_addresses

PRIVATE_ADDRESSES = ["127.0.0.1", "10.1.2.3", "192.168.1.20", "100.64.0.9", "::1", "fd12::9"]
LINK_LOCAL_ADDRESSES = ["169.254.10.20", "fe80::20", "::ffff:169.254.10.20", "64:ff9b::a9fe:a14"]


@pytest.mark.parametrize("address", [*LINK_LOCAL_ADDRESSES, "224.0.0.9", "::"])
def test_link_local_or_reserved_address_is_always_refused(dns_records, address):
    dns_records["camera.test"] = [address]

    with pytest.raises(InputError, match="link-local or reserved"):
        resolve_permitted_addresses("camera.test", allow_private=True)


def test_one_refused_address_refuses_the_host(dns_records):
    dns_records["camera.test"] = ["127.0.0.1", "169.254.10.20"]

    with pytest.raises(InputError, match="link-local or reserved"):
        resolve_permitted_addresses("camera.test", allow_private=True)


@pytest.mark.parametrize("address", PRIVATE_ADDRESSES)
def test_private_address_is_permitted_when_allowed(dns_records, address):
    dns_records["camera.test"] = [address]

    assert resolve_permitted_addresses("camera.test", allow_private=True) == [address]


@pytest.mark.parametrize("address", [*PRIVATE_ADDRESSES, "::ffff:10.1.2.3"])
def test_private_address_is_otherwise_refused(dns_records, address):
    dns_records["camera.test"] = [address]

    with pytest.raises(InputError, match="private host camera.test"):
        resolve_permitted_addresses("camera.test", allow_private=False)


def test_unknown_host_is_named(dns_records):
    with pytest.raises(InputError, match="The host camera.test was not found."):
        resolve_permitted_addresses("camera.test", allow_private=True)
