"""Route dependencies that identify the caller from the Authorization header."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from curlprint.auth.models import UserRow
from curlprint.auth.service import authenticate_access_token
from curlprint.auth.tokens import TokenClaims, TokenType, UnauthenticatedError, decode_token
from curlprint.config import SettingsDependency
from curlprint.database import SessionDependency
from curlprint.errors import ApiError, ErrorCode
from curlprint.observability.context import current_user_id

_BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_user(
    request: Request,
    credentials: _BearerCredentials,
    session: SessionDependency,
    settings: SettingsDependency,
) -> UserRow | None:
    """Return None for a guest. An invalid token is a 401, so that the app refreshes it.

    Every request but a GET locks the member's row: see `auth.locks`.
    """
    if credentials is None:
        return None
    user = await authenticate_access_token(
        session, credentials.credentials, settings.token_secret, lock_user=request.method != "GET"
    )
    current_user_id.set(str(user.id))
    return user


OptionalUser = Annotated[UserRow | None, Depends(get_optional_user)]


async def require_user(user: OptionalUser) -> UserRow:
    if user is None:
        raise UnauthenticatedError("The Authorization header is missing")
    return user


CurrentUser = Annotated[UserRow, Depends(require_user)]


async def require_editor(user: CurrentUser) -> UserRow:
    if not user.is_editor:
        raise ApiError(ErrorCode.FORBIDDEN, "This route requires the editor flag")
    return user


async def require_token_claims(
    credentials: _BearerCredentials, settings: SettingsDependency
) -> TokenClaims:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header is missing")
    return decode_token(credentials.credentials, TokenType.ACCESS, settings.token_secret)


CurrentTokenClaims = Annotated[TokenClaims, Depends(require_token_claims)]
