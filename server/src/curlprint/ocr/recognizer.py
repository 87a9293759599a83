"""Runs the OCR engine outside the API process, within limits on time and concurrency."""

import asyncio
import logging
import os
import subprocess
import sys
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

from pydantic import ValidationError

from curlprint.errors import ApiError, ErrorCode
from curlprint.ocr.engine_output import RecognizedPhoto

logger = logging.getLogger(__name__)

ENGINE_COMMAND = (sys.executable, "-m", "curlprint.ocr.engine")
ENGINE_ENVIRONMENT = {
    # ONNX Runtime sends usage events to Microsoft unless this is set before it is imported.
    "ORT_DISABLE_TELEMETRY": "1",
    "OPENBLAS_NUM_THREADS": "1",
}
TIMEOUT_SECONDS = 45.0
MAX_PENDING_COUNT = 4


class TextRecognizer(Protocol):
    async def recognize_text(self, jpeg: bytes) -> RecognizedPhoto:
        """Return the text in `jpeg`, or raise OCR_BUSY, OCR_TIMEOUT or OCR_UNAVAILABLE."""


class SubprocessTextRecognizer:
    """Reads one photo at a time, each in a new child process.

    Unlike a thread, a process can be killed at the timeout, shares no GIL with request handlers
    and returns its memory (up to 500 MB) when it exits.
    """

    def __init__(
        self,
        command: Sequence[str] = ENGINE_COMMAND,
        timeout_seconds: float = TIMEOUT_SECONDS,
        max_pending_count: int = MAX_PENDING_COUNT,
    ) -> None:
        """`timeout_seconds` and `max_pending_count` both cover waiting and reading."""
        self._command = command
        self._timeout_seconds = timeout_seconds
        self._max_pending_count = max_pending_count
        self._pending_slots = asyncio.Semaphore(max_pending_count)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="ocr")

    async def recognize_text(self, jpeg: bytes) -> RecognizedPhoto:
        if self._pending_slots.locked():
            message = f"the OCR queue is full: max_pending_count is {self._max_pending_count}"
            raise ApiError(ErrorCode.OCR_BUSY, message)
        deadline = time.monotonic() + self._timeout_seconds
        async with self._pending_slots:
            loop = asyncio.get_running_loop()
            return await loop.run_in_executor(self._executor, self._run_engine, jpeg, deadline)

    def _run_engine(self, jpeg: bytes, deadline: float) -> RecognizedPhoto:
        try:
            output = subprocess.check_output(
                self._command,
                input=jpeg,
                timeout=deadline - time.monotonic(),
                env=os.environ | ENGINE_ENVIRONMENT,
            )
            return RecognizedPhoto.model_validate_json(output)
        except subprocess.TimeoutExpired as error:
            message = f"OCR did not finish within {self._timeout_seconds} seconds"
            raise ApiError(ErrorCode.OCR_TIMEOUT, message) from error
        except (OSError, subprocess.CalledProcessError, ValidationError) as error:
            logger.exception("The OCR engine failed")
            raise ApiError(ErrorCode.OCR_UNAVAILABLE, "the OCR engine failed") from error
