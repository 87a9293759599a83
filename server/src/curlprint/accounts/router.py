"""The signed-in member's account."""

from fastapi import APIRouter

from curlprint.auth.dependencies import CurrentUser
from curlprint.auth.schemas import User

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> User:
    return User.model_validate(user)
