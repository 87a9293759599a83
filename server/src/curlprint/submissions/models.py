"""Members' new products and label corrections."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductStatus
from curlprint.database import Base
from curlprint.submissions.schemas import SubmissionKind

MAX_STORED_REVISION_COUNT = 100


class SubmissionRow(Base):
    __tablename__ = "submissions"
    __table_args__ = (Index("ix_submissions_queue", "status", "kind", "submitted_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(UserRow.id, ondelete="CASCADE"), index=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey(ProductRow.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[SubmissionKind]
    status: Mapped[ProductStatus]
    """A new product has the same status. The product of a correction is always published."""
    reject_reason: Mapped[str | None]
    label_text: Mapped[str]
    front_photo_id: Mapped[UUID | None]
    panel_photo_id: Mapped[UUID | None]
    revision_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """The ids of the applied saves, oldest first. They identify a replayed request."""
    submitted_at: Mapped[datetime]

    product: Mapped[ProductRow] = relationship(lazy="joined", innerjoin=True)
    submitter: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)

    @property
    def revision_id(self) -> UUID:
        return self.revision_ids[-1]

    @property
    def submitter_name(self) -> str:
        return self.submitter.display_name

    def add_revision(self, revision_id: UUID) -> None:
        self.revision_ids = [*self.revision_ids, revision_id][-MAX_STORED_REVISION_COUNT:]
