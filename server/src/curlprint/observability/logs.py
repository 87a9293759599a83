"""Structured logging: one JSON object per line on standard error."""

import json
import logging
import traceback
from datetime import UTC, datetime

from curlprint.observability.context import current_request_id, current_user_id


class JsonFormatter(logging.Formatter):
    """Formats a record as JSON. Pass additional keys as `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        exception = record.exc_info[1] if record.exc_info else None
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            # asyncio appends the repr of the failed task, with its exception, on later lines.
            "message": record.getMessage().partition("\n")[0],
            "request_id": current_request_id.get(),
            "user_id": current_user_id.get(),
            "exceptions": describe_exception_chain(exception) if exception else None,
            **getattr(record, "fields", {}),
        }
        return json.dumps({key: value for key, value in entry.items() if value is not None})


def describe_exception_chain(exception: BaseException) -> list[dict[str, object]]:
    """Return the type and stack of `exception` and of each of its causes and group members.

    Exception messages are omitted: psycopg, pydantic and the SMTP client quote user input in them.
    """
    descriptions: list[dict[str, object]] = []
    current: BaseException | None = exception
    while current is not None:
        frames = traceback.extract_tb(current.__traceback__)
        descriptions.append(
            {
                "type": f"{type(current).__module__}.{type(current).__qualname__}",
                "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
            }
        )
        if isinstance(current, BaseExceptionGroup):
            for member in current.exceptions:
                descriptions += describe_exception_chain(member)
        current = current.__context__
    return descriptions


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries log from WARNING up, because their INFO lines contain URLs with query strings.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("curlprint").setLevel(logging.INFO)
