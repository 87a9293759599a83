"""The authors whose reviews a member has chosen not to see."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.errors import ApiError, ErrorCode
from curlprint.reviews.models import MemberBlockRow
from curlprint.reviews.schemas import ReviewAuthor


async def list_blocked_members(session: AsyncSession, user_id: UUID) -> list[ReviewAuthor]:
    members = await session.execute(
        select(UserRow.id, UserRow.display_name)
        .join(MemberBlockRow, MemberBlockRow.blocked_user_id == UserRow.id)
        .where(MemberBlockRow.user_id == user_id)
        .order_by(UserRow.display_name, UserRow.id)
    )
    return [ReviewAuthor.model_validate(member) for member in members]


async def block_member(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    if blocked_user_id == user_id:
        raise ApiError(ErrorCode.BAD_REQUEST, "memberId must not be the caller's own id")
    # FOR KEY SHARE delays only that member's deletion, so two members can block each other at once.
    blocked_user = await session.get(
        UserRow, blocked_user_id, with_for_update={"read": True, "key_share": True}
    )
    if blocked_user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Member {blocked_user_id} was not found")
    await session.execute(
        insert(MemberBlockRow)
        .values(user_id=user_id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )


async def unblock_member(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.execute(
        delete(MemberBlockRow).filter_by(user_id=user_id, blocked_user_id=blocked_user_id)
    )
