"""The signed-in member's hair profile."""

from fastapi import APIRouter

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.profiles import service
from curlprint.profiles.schemas import HairProfile

router = APIRouter(prefix="/me/profile", tags=["profile"])


@router.get("")
async def get_profile(user: CurrentUser, session: SessionDependency) -> HairProfile | None:
    """Return null until the member has completed profile setup."""
    return await service.find_profile(session, user.id)


@router.put("")
async def save_profile(
    body: HairProfile, user: CurrentUser, session: SessionDependency
) -> HairProfile:
    await service.save_profile(session, user.id, body)
    return body
