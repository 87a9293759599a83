"""Media storage in a private bucket of Amazon S3 or a compatible server."""

import logging
from collections.abc import Callable
from typing import TYPE_CHECKING, TypeVar

import boto3
from anyio import CapacityLimiter, to_thread
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import HttpUrl

from curlprint.media.storage import SIGNED_URL_LIFETIME_SECONDS, MediaStorageUnavailableError
from curlprint.production_config import ProductionSettings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

MAX_CONCURRENT_REQUESTS = 16


class S3MediaStorage:
    def __init__(self, settings: ProductionSettings) -> None:
        self._bucket = settings.s3_bucket
        self._client = _create_client(settings, settings.s3_endpoint_url)
        # A signature covers the host name, so URLs are signed for the address that phones use.
        self._signing_client = _create_client(
            settings, settings.s3_public_endpoint_url or settings.s3_endpoint_url
        )
        # With its own limiter, an S3 outage cannot occupy the threads that hash passwords.
        self._thread_limiter = CapacityLimiter(MAX_CONCURRENT_REQUESTS)

    async def write_file(self, key: str, jpeg: bytes) -> None:
        await self._run_in_thread(
            lambda: self._client.put_object(
                Bucket=self._bucket,
                Key=key,
                Body=jpeg,
                ContentType="image/jpeg",
                CacheControl=f"private, max-age={SIGNED_URL_LIFETIME_SECONDS}",
            )
        )

    async def read_file(self, key: str) -> bytes | None:
        return await self._run_in_thread(lambda: self._read_object(key))

    async def delete_files(self, key_prefix: str) -> None:
        await self._run_in_thread(lambda: self._delete_objects(key_prefix))

    def create_signed_url(self, key: str) -> str:
        return self._signing_client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=SIGNED_URL_LIFETIME_SECONDS,
        )

    def _read_object(self, key: str) -> bytes | None:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey:
            return None

    def _delete_objects(self, key_prefix: str) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=key_prefix):
            for stored_object in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=stored_object["Key"])

    async def _run_in_thread(self, operation: Callable[[], ResultT]) -> ResultT:
        try:
            return await to_thread.run_sync(operation, limiter=self._thread_limiter)
        except (BotoCoreError, ClientError) as error:
            logger.exception("The S3 request failed")
            raise MediaStorageUnavailableError from error


def _create_client(settings: ProductionSettings, endpoint_url: HttpUrl | None) -> "S3Client":
    return boto3.client(
        "s3",
        endpoint_url=str(endpoint_url) if endpoint_url else None,
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        config=Config(
            signature_version="s3v4",
            connect_timeout=3,
            read_timeout=10,
            retries={"mode": "standard", "total_max_attempts": 2},
            max_pool_connections=MAX_CONCURRENT_REQUESTS,
        ),
    )
