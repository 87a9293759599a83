"""Background deletion of credentials that can no longer be used."""

from sqlalchemy import delete, func

from curlprint.auth.models import AuthSessionRow, PasswordResetRow
from curlprint.auth.tokens import TOKEN_LIFETIMES, TokenType
from curlprint.database import SessionFactory


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    oldest_valid_refresh_time = func.now() - TOKEN_LIFETIMES[TokenType.REFRESH]
    async with session_factory.begin() as session:
        await session.execute(
            delete(AuthSessionRow).where(AuthSessionRow.refreshed_at < oldest_valid_refresh_time)
        )
        await session.execute(
            delete(PasswordResetRow).where(PasswordResetRow.expires_at < func.now())
        )
