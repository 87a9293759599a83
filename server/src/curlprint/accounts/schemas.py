"""Request models of the account routes."""

import re
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field

from curlprint.auth.schemas import DisplayName, Email, NewPassword, Password
from curlprint.schemas import ApiModel

RESET_CODE_LENGTH = 6


def _remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


ResetCode = Annotated[
    str, Field(pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$"), BeforeValidator(_remove_separators)
]


class UpdateAccountRequest(ApiModel):
    display_name: DisplayName


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class ResetCodeRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    email: Email
    code: ResetCode = Field(description="Spaces and hyphens are ignored.")
    new_password: NewPassword


class DeleteAccountRequest(ApiModel):
    confirmation: Literal["DELETE"]
    delete_reviews: bool = Field(description="False keeps the member's reviews, anonymously.")
