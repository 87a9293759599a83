"""Request rate limits, counted per client address or per any other key."""

import hashlib
from dataclasses import dataclass
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItemPerSecond
from limits.aio.strategies import FixedWindowRateLimiter

from curlprint.config import SettingsDependency
from curlprint.errors import ApiError, ErrorCode
from curlprint.services import ServicesDependency


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window_seconds: int


@dataclass(frozen=True)
class RateLimiter:
    strategy: FixedWindowRateLimiter
    multiplier: int
    client_address: str

    async def count_request(self, limit: RateLimit, key: object) -> None:
        """Count one request for `key`, and raise `rate-limited` once it is past `limit`."""
        request_count = limit.request_count * self.multiplier
        item = RateLimitItemPerSecond(request_count, limit.window_seconds)
        # Hashing keeps email and IP addresses out of the counter storage.
        key_digest = hashlib.sha256(str(key).encode()).hexdigest()
        if not await self.strategy.hit(item, limit.name, key_digest):
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"{limit.name} allows {request_count} requests in {limit.window_seconds} s",
                headers={"Retry-After": str(limit.window_seconds)},
            )

    async def count_client_request(self, limit: RateLimit) -> None:
        await self.count_request(limit, self.client_address)


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def get_rate_limiter(
    request: Request, settings: SettingsDependency, services: ServicesDependency
) -> RateLimiter:
    return RateLimiter(
        strategy=FixedWindowRateLimiter(services.rate_limit_storage),
        multiplier=settings.rate_limit_multiplier,
        client_address=normalize_client_address(request.client.host if request.client else ""),
    )


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
