"""The interface to the store of photo files."""

from typing import Protocol

from curlprint.errors import ApiError, ErrorCode

SIGNED_URL_LIFETIME_SECONDS = 15 * 60


class MediaStorageUnavailableError(ApiError):
    """Answers 503, which the app retries without limit."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "The media storage is unavailable")


class MediaStorage(Protocol):
    """Private JPEG files by key. Methods raise `MediaStorageUnavailableError` in an outage."""

    async def write_file(self, key: str, jpeg: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes | None:
        """Return None if no file has `key`."""

    async def delete_files(self, key_prefix: str) -> None:
        """Delete every file whose key starts with `key_prefix`."""

    def create_signed_url(self, key: str) -> str:
        """Return a URL, absolute or relative to the API, valid for SIGNED_URL_LIFETIME_SECONDS."""
