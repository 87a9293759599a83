"""Creates accounts, and starts, rotates and revokes their sessions."""

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.locks import SELECT_LOCKED_USER, lock_user_with_unchanged_password
from curlprint.auth.models import AuthSessionRow, UserRow
from curlprint.auth.passwords import hash_password, verify_password
from curlprint.auth.schemas import AuthResponse, SignUpRequest, User
from curlprint.auth.tokens import (
    TokenClaims,
    TokenType,
    UnauthenticatedError,
    decode_token,
    encode_token,
)
from curlprint.errors import ApiError, ErrorCode

# Built once, because every authenticated request runs one of them.
_HAS_AUTH_SESSION = AuthSessionRow.id == bindparam("auth_session_id")
_SELECT_USER_BY_AUTH_SESSION = select(UserRow).join(AuthSessionRow).where(_HAS_AUTH_SESSION)
_LOCK_USER_BY_AUTH_SESSION = SELECT_LOCKED_USER.join(AuthSessionRow).where(_HAS_AUTH_SESSION)


async def register_user(session: AsyncSession, request: SignUpRequest) -> UserRow:
    password_hash = await hash_password(request.password)
    user = await session.scalar(
        insert(UserRow)
        .values(email=request.email, password_hash=password_hash, display_name=request.display_name)
        .on_conflict_do_nothing(index_elements=[UserRow.email])
        .returning(UserRow)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email already exists")
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> UserRow | None:
    return (await session.scalars(select(UserRow).filter_by(email=email))).one_or_none()


async def authenticate_password(
    session: AsyncSession, user: UserRow | None, password: str
) -> UserRow:
    is_valid = await verify_password(password, user.password_hash if user else None)
    if not (user and is_valid and await lock_user_with_unchanged_password(session, user)):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
    return user


async def authenticate_access_token(
    session: AsyncSession, access_token: str, secret: SecretStr, *, lock_user: bool = False
) -> UserRow:
    claims = decode_token(access_token, TokenType.ACCESS, secret)
    statement = _LOCK_USER_BY_AUTH_SESSION if lock_user else _SELECT_USER_BY_AUTH_SESSION
    user = await session.scalar(statement, {"auth_session_id": claims.auth_session_id})
    if user is None:
        raise UnauthenticatedError("The session was revoked")
    return user


async def start_auth_session(
    session: AsyncSession, user: UserRow, secret: SecretStr
) -> AuthResponse:
    auth_session = AuthSessionRow(user_id=user.id)
    session.add(auth_session)
    await session.flush()
    return _issue_tokens(user, auth_session, secret)


async def rotate_tokens(
    session: AsyncSession, claims: TokenClaims, secret: SecretStr
) -> AuthResponse | None:
    """Exchange a refresh token for its successor. Return None if it is revoked or superseded.

    A token stays valid until its successor is first used, so a lost response signs no one out.
    """
    auth_session = await session.scalar(
        update(AuthSessionRow)
        .where(
            AuthSessionRow.id == claims.auth_session_id,
            AuthSessionRow.last_used_generation <= claims.generation,
        )
        .values(last_used_generation=claims.generation, refreshed_at=func.now())
        .returning(AuthSessionRow)
    )
    if auth_session is None:
        return None
    user = await session.get_one(UserRow, auth_session.user_id)
    return _issue_tokens(user, auth_session, secret)


async def revoke_auth_session(session: AsyncSession, claims: TokenClaims) -> None:
    await session.execute(delete(AuthSessionRow).where(AuthSessionRow.id == claims.auth_session_id))


def _issue_tokens(user: UserRow, auth_session: AuthSessionRow, secret: SecretStr) -> AuthResponse:
    claims = TokenClaims(user.id, auth_session.id, auth_session.last_used_generation + 1)
    return AuthResponse(
        access_token=encode_token(claims, TokenType.ACCESS, secret),
        refresh_token=encode_token(claims, TokenType.REFRESH, secret),
        user=User.model_validate(user),
    )
