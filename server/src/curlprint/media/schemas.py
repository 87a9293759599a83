"""Request and response models of the media routes."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from curlprint.schemas import ApiModel


class MediaPurpose(StrEnum):
    PROGRESS = "progress"
    REVIEW = "review"
    SUBMISSION = "submission"


class MediaUpload(ApiModel):
    id: UUID = Field(description="Generated on the device. Repeating an upload has no effect.")
    purpose: MediaPurpose
    file: Annotated[UploadFile, Field(description="A JPEG of at most 5 MB and 1600 px a side.")]


class Media(ApiModel):
    id: UUID
    url: str = Field(description="An absolute signed URL that expires after 15 minutes.")
