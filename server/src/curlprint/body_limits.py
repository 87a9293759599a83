"""Limits the size of request bodies.

FastAPI's own `max_body_size` answers in plain text, which the app would take for a proxy's error
page and retry forever.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from curlprint.media.images import MAX_PHOTO_BYTES

MAX_JSON_BODY_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_PHOTO_BODY_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
PHOTO_ROUTE_PATHS = frozenset({"/media", "/labels/photo"})


class BodyLimitMiddleware:
    """Answers 413 as soon as the declared or the received size of a body is past its limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        is_photo_route = scope["path"] in PHOTO_ROUTE_PATHS
        max_size = MAX_PHOTO_BODY_BYTES if is_photo_route else MAX_JSON_BODY_BYTES
        # Uvicorn has already refused a Content-Length that is not a number.
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            _check_body_size(declared_size, max_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            _check_body_size(received_size, max_size)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_body_size(size: int, max_size: int) -> None:
    if size > max_size:
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(413, f"body must be <= {max_size} bytes")
