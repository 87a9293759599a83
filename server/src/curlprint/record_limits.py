"""Bounds the rows of one member, and so their storage, their unpaged lists and their export."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.database import Base
from curlprint.errors import ApiError, ErrorCode

MAX_ROW_COUNTS_BY_TABLE = {
    "progress_entries": 5_000,
    "media": 10_000,
    "archived_steps": 10_000,
    "step_completions": 200_000,
    "wash_schedules": 5_000,
    "wash_day_overrides": 5_000,
}


async def check_record_limit(session: AsyncSession, row_class: type[Base], user_id: UUID) -> None:
    """Call after a write, which the error rolls back. An overwrite at the limit then succeeds."""
    max_row_count = MAX_ROW_COUNTS_BY_TABLE[row_class.__tablename__]
    statement = select(func.count()).select_from(row_class).filter_by(user_id=user_id)
    if (await session.execute(statement)).scalar_one() > max_row_count:
        message = f"A member can have at most {max_row_count} rows in {row_class.__tablename__}"
        raise ApiError(ErrorCode.TOO_MANY_RECORDS, message)
