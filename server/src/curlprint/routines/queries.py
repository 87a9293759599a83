"""The idempotent write that the routine services share."""

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.routines.models import MemberOwnedRow


async def upsert_row(
    session: AsyncSession, row_class: type[MemberOwnedRow], **values: object
) -> None:
    """Insert a row of `values`, or overwrite the row that has the same primary key."""
    await session.execute(
        insert(row_class)
        .values(values)
        .on_conflict_do_update(index_elements=inspect(row_class).primary_key, set_=values)
    )
