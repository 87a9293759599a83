"""Turns every exception into an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from curlprint.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponse, FieldError
from curlprint.observability.context import current_request_id
from curlprint.observability.request_logging import REQUEST_ID_HEADER

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(
        ErrorResponse.model_validate(error).model_dump(mode="json"),
        status_code=STATUS_BY_ERROR_CODE[error.code],
        headers=error.headers,
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    # Replaces FastAPI's handler, whose body echoes the input, passwords included.
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = [
            # loc[0] is the request part: "body", "query" or "path".
            FieldError(field=".".join(map(str, detail["loc"][1:])) or "body", message=detail["msg"])
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        message = "; ".join(f"{field.field}: {field.message}" for field in fields)
        return build_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return build_error_response(ApiError(code, error.detail, headers=error.headers))

    # A 503 makes the app retry without limit, where repeated 500s mark an edit as failed.
    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # This handler runs outside the middleware that adds the header to other responses.
        headers = {REQUEST_ID_HEADER: current_request_id.get() or ""}
        return build_error_response(
            ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error", headers=headers)
        )
