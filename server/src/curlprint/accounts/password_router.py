"""Password change and password reset."""

from fastapi import APIRouter

from curlprint.accounts import password_service
from curlprint.accounts.schemas import ChangePasswordRequest, ResetCodeRequest, ResetPasswordRequest
from curlprint.auth.dependencies import CurrentTokenClaims, CurrentUser
from curlprint.auth.schemas import AuthResponse
from curlprint.auth.service import start_auth_session
from curlprint.config import SettingsDependency
from curlprint.database import SessionDependency
from curlprint.errors import ApiError, ErrorCode
from curlprint.rate_limits import RateLimit, RateLimiterDependency
from curlprint.tasks.dependencies import enqueue_after_response
from curlprint.tasks.queue import TaskName

CHANGE_LIMIT = RateLimit("password-change", request_count=10, window_seconds=300)
RESET_CLIENT_LIMIT = RateLimit("password-reset-by-client", request_count=30, window_seconds=900)
RESET_CODE_EMAIL_LIMIT = RateLimit("reset-code-by-email", request_count=5, window_seconds=3600)

router = APIRouter(tags=["account"])


@router.put("/me/password", status_code=204)
async def change_password(
    body: ChangePasswordRequest,
    user: CurrentUser,
    claims: CurrentTokenClaims,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
) -> None:
    """Change the password and sign out every other device."""
    # Return the connection to the pool during the two slow hashes.
    await session.commit()
    await rate_limiter.count_request(CHANGE_LIMIT, user.id)
    await password_service.change_password(session, user, body, claims.auth_session_id)


@router.post(
    "/auth/password-reset",
    status_code=204,
    dependencies=[enqueue_after_response(TaskName.SEND_QUEUED_MAIL)],
)
async def request_reset_code(
    body: ResetCodeRequest,
    session: SessionDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> None:
    """Email a 6-digit code. The response is the same whether or not `email` has an account."""
    await rate_limiter.count_client_request(RESET_CLIENT_LIMIT)
    await rate_limiter.count_request(RESET_CODE_EMAIL_LIMIT, body.email)
    await password_service.issue_reset_code(session, body.email, settings.token_secret)


@router.post("/auth/password-reset/confirm")
async def reset_password(
    body: ResetPasswordRequest,
    session: SessionDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> AuthResponse:
    """Set the new password, sign out every device, and sign in the caller."""
    await rate_limiter.count_client_request(RESET_CLIENT_LIMIT)
    user = await password_service.authenticate_reset_code(
        session, body.email, body.code, settings.token_secret
    )
    if user is None:
        # Commit the counted attempt, which raising would roll back.
        await session.commit()
        raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is incorrect, expired or already used")
    await password_service.reset_password(session, user, body.new_password)
    return await start_auth_session(session, user, settings.token_secret)
