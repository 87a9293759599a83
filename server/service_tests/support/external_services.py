"""The addresses of the services under test, and direct access to what they store."""

import email
import email.policy
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import boto3
from pydantic import HttpUrl, RedisDsn
from pydantic_settings import BaseSettings

S3_REGION = "us-east-1"


class ServiceSettings(BaseSettings):
    """The TEST_ prefix keeps a shell that holds production settings from aiming tests at them."""

    test_redis_url: RedisDsn
    test_s3_endpoint_url: HttpUrl
    test_s3_access_key_id: str
    test_s3_secret_access_key: str
    test_smtp_host: str
    test_smtp_port: int
    test_maildir: Path


@contextmanager
def create_temporary_bucket(settings):
    s3 = boto3.resource(
        "s3",
        endpoint_url=str(settings.test_s3_endpoint_url),
        region_name=S3_REGION,
        aws_access_key_id=settings.test_s3_access_key_id,
        aws_secret_access_key=settings.test_s3_secret_access_key,
    )
    bucket = s3.create_bucket(Bucket=f"curlprint-test-{uuid4().hex}")
    yield bucket
    for stored_object in bucket.objects.all():
        stored_object.delete()
    bucket.delete()


@dataclass(frozen=True)
class Maildir:
    """The directory to which the SMTP server delivers every message."""

    directory: Path

    def find_message(self, recipient):
        messages = (
            email.message_from_bytes(path.read_bytes(), policy=email.policy.default)
            for path in self.directory.glob("new/*")
        )
        return next((message for message in messages if recipient in message["To"]), None)
