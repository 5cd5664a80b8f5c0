"""Derives the rate limiter's client key from a network address."""

import hmac
from ipaddress import IPv4Address, ip_address

# A single subscriber can hold a whole /48, so every address in it is one client.
IPV6_PREFIX_BYTE_COUNT = 48 // 8


def get_network_prefix(host: str) -> bytes:
    try:
        address = ip_address(host)
    except ValueError:
        # A proxy may forward a value such as "unknown". All such requests share one quota.
        return b""
    if isinstance(address, IPv4Address):
        return address.packed
    # A dual-stack socket reports IPv4 peers as ::ffff:a.b.c.d, which would all fall in one /48.
    return address.ipv4_mapped.packed if address.ipv4_mapped else address.packed[:IPV6_PREFIX_BYTE_COUNT]


def compute_client_key(host: str, secret: str) -> bytes:
    return hmac.digest(secret.encode(), get_network_prefix(host), "sha256")
