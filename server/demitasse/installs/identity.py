"""Identifies a caller without an account. Only digests are stored."""

import ipaddress
import re
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from passlib.hash import hex_sha256

from demitasse.errors import UnauthorizedError

_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32,128}")

_bearer_scheme = HTTPBearer(scheme_name="InstallToken", auto_error=False)


def hash_secret(secret: str) -> str:
    """Returns 64 hex digits. Tokens and sync keys are random, so they need no salt."""
    return str(hex_sha256.hash(secret))


async def get_install_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    """Returns the digest of the install token."""
    if credentials is None or not _TOKEN_PATTERN.fullmatch(credentials.credentials):
        raise UnauthorizedError(
            "Authorization: expected a bearer token of 32 to 128 URL-safe characters",
            {"WWW-Authenticate": "Bearer"},
        )
    return hash_secret(credentials.credentials)


async def get_address_id(request: Request) -> str:
    """Returns the digest of the client's IPv4 address or IPv6 /64 network, for rate limits."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.ip_address(host)
    except ValueError:
        # The peer of a Unix socket has no address.
        return hash_secret(host)
    if isinstance(address, ipaddress.IPv6Address):
        network = ipaddress.ip_network((address, 64), strict=False)
        return hash_secret(str(address.ipv4_mapped or network))
    return hash_secret(host)


InstallId = Annotated[str, Depends(get_install_id)]
AddressId = Annotated[str, Depends(get_address_id)]
