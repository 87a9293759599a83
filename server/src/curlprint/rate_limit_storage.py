"""The production storage of rate-limit counters."""

import asyncio
import logging
import time

from limits.aio.storage import MemoryStorage, RedisStorage
from redis import RedisError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1
REDIS_RETRY_INTERVAL_SECONDS = 5


class FailoverRedisStorage(RedisStorage):
    """Counts in Redis, and in this process's memory while Redis is unavailable.

    An outage then neither blocks requests nor leaves password guessing unlimited.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(redis_url, implementation="redispy")
        self._local_storage = MemoryStorage()
        self._next_redis_attempt_time = 0.0

    async def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        if time.monotonic() >= self._next_redis_attempt_time:
            try:
                async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                    return await super().incr(key, expiry, amount)
            except (RedisError, TimeoutError):
                logger.warning("Redis is unavailable; rate limits are counted per process")
                self._next_redis_attempt_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        return await self._local_storage.incr(key, expiry, amount)
