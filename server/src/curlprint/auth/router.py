"""Sign-up, sign-in, token refresh and sign-out."""

from fastapi import APIRouter

from curlprint.auth import service
from curlprint.auth.schemas import AuthResponse, RefreshTokenRequest, SignInRequest, SignUpRequest
from curlprint.auth.tokens import TokenType, UnauthenticatedError, decode_token
from curlprint.config import SettingsDependency
from curlprint.database import SessionDependency
from curlprint.rate_limits import RateLimit, RateLimiterDependency

SIGN_UP_LIMIT = RateLimit("sign-up", request_count=30, window_seconds=3600)
SIGN_IN_CLIENT_LIMIT = RateLimit("sign-in-by-client", request_count=60, window_seconds=300)
SIGN_IN_EMAIL_LIMIT = RateLimit("sign-in-by-email", request_count=10, window_seconds=300)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(
    body: SignUpRequest,
    session: SessionDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> AuthResponse:
    await rate_limiter.count_client_request(SIGN_UP_LIMIT)
    user = await service.register_user(session, body)
    return await service.start_auth_session(session, user, settings.token_secret)


@router.post("/signin")
async def sign_in(
    body: SignInRequest,
    session: SessionDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> AuthResponse:
    await rate_limiter.count_client_request(SIGN_IN_CLIENT_LIMIT)
    await rate_limiter.count_request(SIGN_IN_EMAIL_LIMIT, body.email)
    claimed_user = await service.find_user_by_email(session, body.email)
    # Return the connection to the pool during the slow hash, so that sign-ins do not block scans.
    await session.commit()
    user = await service.authenticate_password(session, claimed_user, body.password)
    return await service.start_auth_session(session, user, settings.token_secret)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, session: SessionDependency, settings: SettingsDependency
) -> AuthResponse:
    claims = decode_token(body.refresh_token, TokenType.REFRESH, settings.token_secret)
    response = await service.rotate_tokens(session, claims, settings.token_secret)
    if response is None:
        # A superseded token may be stolen. Commit the revocation, which raising would roll back.
        await service.revoke_auth_session(session, claims)
        await session.commit()
        raise UnauthenticatedError("The session was revoked")
    return response


@router.post("/signout", status_code=204)
async def sign_out(
    body: RefreshTokenRequest, session: SessionDependency, settings: SettingsDependency
) -> None:
    claims = decode_token(body.refresh_token, TokenType.REFRESH, settings.token_secret)
    await service.revoke_auth_session(session, claims)
