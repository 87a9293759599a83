"""Encodes and decodes the signed access and refresh tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from pydantic import SecretStr

from curlprint.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=180)}


class UnauthenticatedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, message, headers={"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    generation: int


def encode_token(claims: TokenClaims, token_type: TokenType, secret: SecretStr) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "gen": claims.generation,
        "aud": token_type,
        "exp": datetime.now(UTC) + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, _load_key(secret), ALGORITHM)


def decode_token(token: str, token_type: TokenType, secret: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_key(secret), [ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The {token_type} token is invalid or expired") from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["gen"])


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
