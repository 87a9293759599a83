"""Changes a password, given the current one or an emailed reset code."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.accounts.mail_messages import build_reset_code_message
from curlprint.accounts.schemas import RESET_CODE_LENGTH, ChangePasswordRequest
from curlprint.auth.locks import lock_user_by_email, lock_user_with_unchanged_password
from curlprint.auth.models import AuthSessionRow, PasswordResetRow, UserRow
from curlprint.auth.passwords import hash_password, verify_password
from curlprint.errors import ApiError, ErrorCode
from curlprint.mail.delivery import queue_mail

RESET_CODE_LIFETIME_MINUTES = 15
MAX_RESET_ATTEMPT_COUNT = 5


async def change_password(
    session: AsyncSession, user: UserRow, request: ChangePasswordRequest, auth_session_id: UUID
) -> None:
    if not await verify_password(request.current_password, user.password_hash):
        # Not a 401, which the app answers by refreshing its tokens.
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword does not match the account")
    password_hash = await hash_password(request.new_password)
    if not await lock_user_with_unchanged_password(session, user):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "The password changed during the request")
    await _replace_password_hash(session, user, password_hash, auth_session_id)


async def reset_password(session: AsyncSession, user: UserRow, password: str) -> None:
    password_hash = await hash_password(password)
    await _replace_password_hash(session, user, password_hash, kept_auth_session_id=None)


async def issue_reset_code(session: AsyncSession, email: str, secret: SecretStr) -> None:
    """Queue a mail with a new code if `email` has an account, and otherwise do nothing."""
    user = await lock_user_by_email(session, email)
    if user is None:
        return
    code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    lifetime = timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    values = {
        "code_hash": _hash_reset_code(email, code, secret),
        "attempt_count": 0,
        "expires_at": func.now() + lifetime,
    }
    await session.execute(
        insert(PasswordResetRow)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetRow.user_id], set_=values)
    )
    message = build_reset_code_message(email, code, RESET_CODE_LIFETIME_MINUTES)
    queue_mail(session, message, lifetime)


async def authenticate_reset_code(
    session: AsyncSession, email: str, code: str, secret: SecretStr
) -> UserRow | None:
    """Count one attempt, and return the account if `code` is its valid reset code."""
    user = await lock_user_by_email(session, email)
    if user is None:
        return None
    reset = await session.scalar(
        update(PasswordResetRow)
        .where(
            PasswordResetRow.user_id == user.id,
            PasswordResetRow.attempt_count < MAX_RESET_ATTEMPT_COUNT,
            PasswordResetRow.expires_at > func.now(),
        )
        .values(attempt_count=PasswordResetRow.attempt_count + 1)
        .returning(PasswordResetRow)
    )
    code_hash = _hash_reset_code(email, code, secret)
    return user if reset and hmac.compare_digest(reset.code_hash, code_hash) else None


async def _replace_password_hash(
    session: AsyncSession, user: UserRow, password_hash: str, kept_auth_session_id: UUID | None
) -> None:
    """Set the hash, and revoke the reset code and all sessions but `kept_auth_session_id`."""
    user.password_hash = password_hash
    await session.execute(delete(PasswordResetRow).filter_by(user_id=user.id))
    await session.execute(
        delete(AuthSessionRow).where(
            AuthSessionRow.user_id == user.id,
            AuthSessionRow.id.is_distinct_from(kept_auth_session_id),
        )
    )


def _hash_reset_code(email: str, code: str, secret: SecretStr) -> str:
    """The hash is keyed, because every 6-digit code could be tried against a plain one."""
    message = f"password-reset:{email}:{code}".encode()
    return hmac.new(secret.get_secret_value().encode(), message, "sha256").hexdigest()
