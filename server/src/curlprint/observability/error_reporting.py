"""Reports every logged error to Sentry, with the same content as its log line."""

import logging
from typing import Any

import sentry_sdk
from pydantic import HttpUrl
from sentry_sdk.integrations.atexit import AtexitIntegration
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.types import Event, Hint

from curlprint.observability.context import current_request_id, current_user_id

_REPORTED_FRAME_KEYS = ("filename", "module", "function", "lineno", "context_line", "in_app")


def configure_error_reporting(dsn: HttpUrl | None) -> None:
    if dsn is None:
        return
    sentry_sdk.init(
        str(dsn),
        # The framework integrations attach URLs, request bodies and SQL statements.
        default_integrations=False,
        auto_enabling_integrations=False,
        integrations=[
            AtexitIntegration(),
            LoggingIntegration(level=None, breadcrumb_level=None, event_level=logging.ERROR),
        ],
        auto_session_tracking=False,
        before_send=scrub_event,
    )


def scrub_event(event: Event, _hint: Hint) -> Event:
    """Rebuild `event` from an allowlist, so that a field added by a new SDK version is not sent."""
    exceptions = event.get("exception", {}).get("values", [])
    return {
        "event_id": event["event_id"],
        "timestamp": event["timestamp"],
        "platform": event["platform"],
        "environment": event["environment"],
        "level": event["level"],
        "logger": event["logger"],
        # The format string of the log call, without its arguments.
        "message": str(event["logentry"]["message"]).partition("\n")[0],
        "exception": {"values": [_scrub_exception(exception) for exception in exceptions]},
        "user": {"id": current_user_id.get()},
        "tags": {"request_id": current_request_id.get() or "none"},
    }


def _scrub_exception(exception: dict[str, Any]) -> dict[str, Any]:
    """Keep the type and code locations of `exception`, without its message or local variables."""
    frames = [
        {key: frame[key] for key in _REPORTED_FRAME_KEYS if key in frame}
        for frame in exception.get("stacktrace", {}).get("frames", [])
    ]
    return {
        "type": exception["type"],
        "module": exception["module"],
        "stacktrace": {"frames": frames},
    }
