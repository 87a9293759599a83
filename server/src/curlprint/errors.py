"""The API's error codes and its one error shape."""

from collections.abc import Mapping
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from curlprint.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad-request"
    INVALID_RESET_CODE = "invalid-reset-code"
    WRONG_PASSWORD = "wrong-password"
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CREDENTIALS = "invalid-credentials"
    FORBIDDEN = "forbidden"
    OWN_REVIEW = "own-review"
    NOT_FOUND = "not-found"
    METHOD_NOT_ALLOWED = "method-not-allowed"
    EMAIL_TAKEN = "email-taken"
    PROFILE_REQUIRED = "profile-required"
    DUPLICATE_BARCODE = "duplicate-barcode"
    BARCODE_AWAITING_REVIEW = "barcode-awaiting-review"
    DUPLICATE_REVIEW = "duplicate-review"
    DUPLICATE_INGREDIENT = "duplicate-ingredient"
    TOO_MANY_PENDING_SUBMISSIONS = "too-many-pending-submissions"
    TOO_MANY_ROUTINES = "too-many-routines"
    TOO_MANY_RECORDS = "too-many-records"
    ALREADY_DECIDED = "already-decided"
    SUBMISSION_CHANGED = "submission-changed"
    BODY_TOO_LARGE = "body-too-large"
    VALIDATION_FAILED = "validation-failed"
    INVALID_BARCODE = "invalid-barcode"
    INVALID_IMAGE = "invalid-image"
    INVALID_PHOTO_REFERENCE = "invalid-photo-reference"
    FUTURE_DATE = "future-date"
    LABEL_TOO_LONG = "label-too-long"
    TOO_MANY_INGREDIENTS = "too-many-ingredients"
    RATE_LIMITED = "rate-limited"
    INTERNAL_ERROR = "internal-error"
    SERVICE_UNAVAILABLE = "service-unavailable"
    OCR_UNAVAILABLE = "ocr-unavailable"
    OCR_BUSY = "ocr-busy"
    OCR_TIMEOUT = "ocr-timeout"


STATUS_BY_ERROR_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.WRONG_PASSWORD: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.OWN_REVIEW: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.PROFILE_REQUIRED: 409,
    ErrorCode.DUPLICATE_BARCODE: 409,
    ErrorCode.BARCODE_AWAITING_REVIEW: 409,
    ErrorCode.DUPLICATE_REVIEW: 409,
    ErrorCode.DUPLICATE_INGREDIENT: 409,
    ErrorCode.TOO_MANY_PENDING_SUBMISSIONS: 409,
    ErrorCode.TOO_MANY_ROUTINES: 409,
    ErrorCode.TOO_MANY_RECORDS: 409,
    ErrorCode.ALREADY_DECIDED: 409,
    ErrorCode.SUBMISSION_CHANGED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_BARCODE: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.INVALID_PHOTO_REFERENCE: 422,
    ErrorCode.FUTURE_DATE: 422,
    ErrorCode.LABEL_TOO_LONG: 422,
    ErrorCode.TOO_MANY_INGREDIENTS: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.OCR_UNAVAILABLE: 503,
    ErrorCode.OCR_BUSY: 503,
    ErrorCode.OCR_TIMEOUT: 503,
}


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app words each `code` itself.")
    fields: list[FieldError]
    product_id: UUID | None = Field(description="The existing product, for `duplicate-barcode`.")


class ApiError(Exception):
    """An expected failure. Raising it rolls the request's transaction back."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: list[FieldError] | None = None,
        product_id: UUID | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or []
        self.product_id = product_id
        self.headers = headers
