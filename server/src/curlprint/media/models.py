"""Members' photos, catalog photos, and the files waiting for deletion."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.database import Base
from curlprint.media.schemas import MediaPurpose


class MediaStatus(StrEnum):
    AWAITING_UPLOAD = "awaiting-upload"
    STORED = "stored"
    RELEASED = "released"
    """A tombstone, which stops a late upload or a stale edit from restoring the photo."""


def build_member_key_prefix(user_id: UUID) -> str:
    return f"members/{user_id}/"


class MediaRow(Base):
    """A member's photo. Its upload or its record creates the row, whichever arrives first."""

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint("purpose = 'review' OR NOT is_public", name="only_review_photos_public"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[MediaPurpose]
    record_id: Mapped[UUID | None] = mapped_column(index=True)
    """The progress entry, review or submission that holds the photo."""
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.AWAITING_UPLOAD)
    is_public: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    @property
    def storage_key(self) -> str:
        return f"{build_member_key_prefix(self.user_id)}{self.id}.jpg"


class CatalogPhotoRow(Base):
    """A product's public photo, which has no link to the member who took it."""

    __tablename__ = "catalog_photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)

    @property
    def storage_key(self) -> str:
        return f"catalog/{self.id}.jpg"


class FileDeletionRow(Base):
    """Written in the transaction that drops a photo, and removed once its files are deleted."""

    __tablename__ = "file_deletions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key_prefix: Mapped[str]
