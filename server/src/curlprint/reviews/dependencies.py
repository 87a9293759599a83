"""Route parameters shared by the review routers."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.auth.models import UserRow
from curlprint.auth.tokens import UnauthenticatedError
from curlprint.database import SessionDependency
from curlprint.reviews.locks import lock_member

ReviewId = Annotated[UUID, Path(alias="reviewId")]


async def lock_current_user(user: CurrentUser, session: SessionDependency) -> UserRow:
    if not await lock_member(session, user.id):
        raise UnauthenticatedError("The account was deleted")
    return user


LockedUser = Annotated[UserRow, Depends(lock_current_user)]
"""The caller of a write, which then runs entirely before or after their account's deletion."""
