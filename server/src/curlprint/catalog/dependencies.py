"""Route parameters shared by the routes that concern a product."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.errors import ApiError, ErrorCode
from curlprint.profiles.schemas import HairProfile
from curlprint.profiles.service import find_profile

ProductId = Annotated[UUID, Path(alias="productId")]


async def require_profile(user: CurrentUser, session: SessionDependency) -> HairProfile:
    profile = await find_profile(session, user.id)
    if profile is None:
        raise ApiError(ErrorCode.PROFILE_REQUIRED, "This request requires a saved hair profile")
    return profile


CurrentProfile = Annotated[HairProfile, Depends(require_profile)]
