"""Fills an empty development database with test logins and sample data."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from dev.seed.logins import seed_logins


async def seed_database(session: AsyncSession) -> None:
    if await session.scalar(select(UserRow.id).limit(1)):
        return
    await seed_logins(session)
