"""The lock on a member's row, which every write of that member takes before any other.

A member's writes therefore run one at a time, and entirely before or after their account's
deletion. `key_share=True` is FOR NO KEY UPDATE, which lets other members' rows reference the row.
"""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow

SELECT_LOCKED_USER = select(UserRow).with_for_update(of=UserRow, key_share=True)


async def lock_user_by_email(session: AsyncSession, email: str) -> UserRow | None:
    return (await session.scalars(SELECT_LOCKED_USER.filter_by(email=email))).one_or_none()


async def lock_user_with_unchanged_password(session: AsyncSession, user: UserRow) -> bool:
    """Return False if the password was changed, or the account deleted, since `user` was read."""
    statement = SELECT_LOCKED_USER.filter_by(id=user.id, password_hash=user.password_hash)
    return await session.scalar(statement) is not None
