import logging
import time
from http import HTTPStatus
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from curlprint.observability.context import current_request_id, current_user_id

REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger(__name__)


class RequestLoggingMiddleware:
    """Assigns each HTTP request an id and logs one line when it ends.

    The line holds the route template, never the path or query string, which contain user input.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        # The variables are not reset, so that Uvicorn's log of an unhandled exception has them.
        request_id = uuid4().hex
        current_request_id.set(request_id)
        current_user_id.set(None)
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request finished", extra={"fields": fields})
