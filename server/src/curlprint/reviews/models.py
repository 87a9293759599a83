"""Reviews, the votes and reports on them, and blocked authors."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, UniqueConstraint, Uuid, func, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.database import Base, create_enum_type
from curlprint.profiles.schemas import CurlPattern, Porosity
from curlprint.reviews.schemas import HairType, ReportReason, ReviewStatus


class _ModerationStateMixin:
    is_hidden_by_editor: Mapped[bool] = mapped_column(default=False)
    anonymous_report_reasons: Mapped[list[ReportReason]] = mapped_column(
        ARRAY(create_enum_type(ReportReason)), server_default="{}"
    )
    """The open reports whose rows were deleted, with their reporter or with an earlier review."""


class ReviewRow(_ModerationStateMixin, Base):
    __tablename__ = "reviews"
    __table_args__ = (UniqueConstraint("product_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey(ProductRow.id, ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(UserRow.id, ondelete="SET NULL"), index=True
    )
    stars: Mapped[int] = mapped_column(SmallInteger)
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    would_rebuy: Mapped[bool]
    curl_pattern: Mapped[CurlPattern | None]
    porosity: Mapped[Porosity | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # Derived by `reviews.aggregates`.
    helpful_count: Mapped[int] = mapped_column(default=0)
    report_count: Mapped[int] = mapped_column(default=0)
    """Counts only the open reports."""
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.VISIBLE)

    @property
    def hair_type(self) -> HairType | None:
        return HairType.model_validate(self) if self.curl_pattern else None


class DeletedHiddenReviewRow(_ModerationStateMixin, Base):
    """All that remains of a hidden review that its author deleted. Their next one inherits it."""

    __tablename__ = "deleted_hidden_reviews"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserRow.id, ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey(ProductRow.id, ondelete="CASCADE"), primary_key=True
    )


class _FeedbackKeyMixin:
    """The primary key that allows one row per review and member."""

    review_id: Mapped[UUID] = mapped_column(
        ForeignKey("reviews.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True, sort_order=-1
    )


class HelpfulVoteRow(_FeedbackKeyMixin, Base):
    __tablename__ = "helpful_votes"


class ReviewReportRow(_FeedbackKeyMixin, Base):
    __tablename__ = "review_reports"

    reason: Mapped[ReportReason]
    is_open: Mapped[bool]
    """False once an editor has decided. The row stays, so that its member cannot report again."""


class MemberBlockRow(Base):
    __tablename__ = "member_blocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserRow.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_user_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserRow.id, ondelete="CASCADE"), primary_key=True, index=True
    )


# A prepared statement can use a partial index only if its condition has no parameter.
IS_VISIBLE = ReviewRow.status == literal_column(f"'{ReviewStatus.VISIBLE}'")
IS_REPORTED = ReviewRow.report_count > literal_column("0")

NEWEST_ORDER = (ReviewRow.created_at.desc(), ReviewRow.id.desc())
HELPFUL_ORDER = (ReviewRow.helpful_count.desc(), *NEWEST_ORDER)

for _name, _order in (("ix_reviews_newest", NEWEST_ORDER), ("ix_reviews_helpful", HELPFUL_ORDER)):
    Index(
        _name,
        ReviewRow.product_id,
        *_order,
        postgresql_where=IS_VISIBLE,
        # With the filtered columns included, rows that a page skips are not read from the table.
        postgresql_include=["user_id", "curl_pattern", "porosity"],
    )
Index(
    "ix_reviews_ratings",
    ReviewRow.product_id,
    ReviewRow.stars,
    ReviewRow.would_rebuy,
    postgresql_where=IS_VISIBLE,
)
Index("ix_reviews_reported", ReviewRow.report_count, postgresql_where=IS_REPORTED)
