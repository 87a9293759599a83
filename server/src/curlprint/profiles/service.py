"""Reads and writes a member's hair profile."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.profiles.models import HairProfileRow
from curlprint.profiles.schemas import HairProfile


async def find_profile(session: AsyncSession, user_id: UUID) -> HairProfile | None:
    row = await session.get(HairProfileRow, user_id)
    return HairProfile.model_validate(row) if row else None


async def save_profile(session: AsyncSession, user_id: UUID, profile: HairProfile) -> None:
    values = profile.model_dump(by_alias=False) | {"updated_at": func.now()}
    await session.execute(
        insert(HairProfileRow)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[HairProfileRow.user_id], set_=values)
    )
