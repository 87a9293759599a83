"""The identifiers of the current request, attached to its log lines and error reports."""

from contextvars import ContextVar

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)
current_user_id: ContextVar[str | None] = ContextVar("current_user_id", default=None)
