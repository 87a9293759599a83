"""The idempotent write that the routine services share."""

from uuid import UUID

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.record_limits import check_record_limit
from curlprint.routines.models import MemberOwnedRow


async def upsert_row(
    session: AsyncSession, row_class: type[MemberOwnedRow], user_id: UUID, **values: object
) -> None:
    """Insert a row of `values`, or overwrite the row that has the same primary key."""
    values["user_id"] = user_id
    await session.execute(
        insert(row_class)
        .values(values)
        .on_conflict_do_update(index_elements=inspect(row_class).primary_key, set_=values)
    )
    await check_record_limit(session, row_class, user_id)
