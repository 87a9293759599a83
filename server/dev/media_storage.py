"""The stand-in for S3: a directory, served through HMAC-signed expiring URLs."""

import hmac
import time
from pathlib import Path

from fastapi import APIRouter, Response
from pydantic import SecretStr

from curlprint.errors import ApiError, ErrorCode
from curlprint.media.storage import SIGNED_URL_LIFETIME_SECONDS

FILE_ROUTE_PREFIX = "/dev/files"


class DirectoryMediaStorage:
    def __init__(self, directory: Path, signing_secret: SecretStr) -> None:
        self.directory = directory
        self._signing_key = signing_secret.get_secret_value().encode()

    async def write_file(self, key: str, jpeg: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg)

    async def read_file(self, key: str) -> bytes | None:
        path = self.directory / key
        return path.read_bytes() if path.exists() else None

    async def delete_files(self, key_prefix: str) -> None:
        for path in self.directory.glob(f"{key_prefix}*"):
            path.unlink(missing_ok=True)

    def create_signed_url(self, key: str) -> str:
        expires = int(time.time()) + SIGNED_URL_LIFETIME_SECONDS
        signature = self._calculate_signature(key, expires)
        return f"{FILE_ROUTE_PREFIX}/{key}?expires={expires}&signature={signature}"

    def create_router(self) -> APIRouter:
        """Return the route that serves the signed URLs."""
        router = APIRouter(prefix=FILE_ROUTE_PREFIX, include_in_schema=False)
        router.add_api_route("/{key:path}", self._serve_file)
        return router

    async def _serve_file(self, key: str, expires: int, signature: str) -> Response:
        expected_signature = self._calculate_signature(key, expires)
        is_signed = hmac.compare_digest(signature.encode(), expected_signature.encode())
        if not is_signed or expires < time.time():
            raise ApiError(ErrorCode.FORBIDDEN, "signature is invalid or expired")
        jpeg = await self.read_file(key)
        if jpeg is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"No file has the key {key}")
        return Response(jpeg, media_type="image/jpeg")

    def _calculate_signature(self, key: str, expires: int) -> str:
        return hmac.new(self._signing_key, f"{key}:{expires}".encode(), "sha256").hexdigest()
