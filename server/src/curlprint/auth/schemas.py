"""Request and response models of the auth routes."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from curlprint.schemas import STORABLE, ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_DISPLAY_NAME_LENGTH = 50

Email = Annotated[EmailStr, AfterValidator(str.lower), STORABLE]
DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), STORABLE]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class SignInRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, Field(max_length=2000), STORABLE]


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    is_editor: bool


class AuthResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: User
