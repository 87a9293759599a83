"""Overlaps requests with each other, or with the test's own transaction."""

import asyncio
from collections import Counter

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.01
SELECT_HAS_BLOCKED_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def count_status_codes(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def commit_during_request(session, request):
    """Commit `session` once `request` has ended or waits for its locks. Return the response."""
    task = asyncio.create_task(request)
    while not (task.done() or await session.scalar(SELECT_HAS_BLOCKED_TRANSACTION)):
        await asyncio.wait([task], timeout=POLL_INTERVAL_SECONDS)
    await session.commit()
    return await task
