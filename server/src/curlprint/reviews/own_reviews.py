"""Reads and writes the reviews of their author."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_PUBLISHED, ProductRow
from curlprint.catalog.references import load_product_references
from curlprint.catalog.service import ProductNotFoundError
from curlprint.errors import ApiError, ErrorCode
from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
from curlprint.media.attachments import PhotoRecord, release_record_photos, set_record_photos
from curlprint.media.schemas import MediaPurpose
from curlprint.reviews.aggregates import update_product_ratings, update_review_visibility
from curlprint.reviews.locks import (
    ReviewNotFoundError,
    lock_products,
    lock_review_and_product,
    lock_reviews,
)
from curlprint.reviews.models import NEWEST_ORDER, ReviewRow
from curlprint.reviews.replacements import restore_moderation_state, save_moderation_state
from curlprint.reviews.schemas import OwnReview, ReviewBase, ReviewChanges, ReviewInput
from curlprint.schemas import apply_changes


async def list_own_reviews(session: AsyncSession, user: UserRow) -> list[OwnReview]:
    statement = select(ReviewRow).filter_by(user_id=user.id).order_by(*NEWEST_ORDER)
    return await _build_own_reviews(session, user, (await session.scalars(statement)).all())


async def save_review(session: AsyncSession, user: UserRow, review_input: ReviewInput) -> OwnReview:
    """Create the review with `review_input.id`, or overwrite its content."""
    review = await _lock_or_insert_review(session, user.id, review_input)
    photo_record = PhotoRecord(user.id, MediaPurpose.REVIEW, review.id)
    photo_ids = await set_record_photos(session, photo_record, review_input.photo_ids)
    for name, value in (_build_column_values(review_input) | {"photo_ids": photo_ids}).items():
        setattr(review, name, value)
    if session.is_modified(review):
        review.updated_at = datetime.now(UTC)
    await restore_moderation_state(session, review)
    await update_review_visibility(session, review)
    await _notify_editors_if_reported(session, review)
    [own_review] = await _build_own_reviews(session, user, [review])
    return own_review


async def update_review(
    session: AsyncSession, user: UserRow, review_id: UUID, changes: ReviewChanges
) -> OwnReview:
    review = await lock_review_and_product(session, review_id)
    if review is None or review.user_id != user.id:
        raise ReviewNotFoundError(review_id)
    review_input = apply_changes(
        ReviewInput.model_validate(review), changes, nullable_field="hair_type"
    )
    return await save_review(session, user, review_input)


async def delete_review(session: AsyncSession, user_id: UUID, review_id: UUID) -> None:
    review = await lock_review_and_product(session, review_id)
    if review is None or review.user_id != user_id:
        return
    await save_moderation_state(session, review)
    await session.delete(review)
    await release_record_photos(session, PhotoRecord(user_id, MediaPurpose.REVIEW, review_id))
    await update_product_ratings(session, [review.product_id])
    await _notify_editors_if_reported(session, review)


async def _notify_editors_if_reported(session: AsyncSession, review: ReviewRow) -> None:
    if review.report_count > 0:
        await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)


async def _lock_or_insert_review(
    session: AsyncSession, user_id: UUID, review_input: ReviewInput
) -> ReviewRow:
    product_id = review_input.product_id
    if not await lock_products(session, ProductRow.id == product_id, IS_PUBLISHED):
        raise ProductNotFoundError(product_id)
    await session.execute(
        insert(ReviewRow)
        .values(user_id=user_id, **_build_column_values(review_input))
        .on_conflict_do_nothing()
    )
    reviews = await lock_reviews(
        session, ReviewRow.product_id == product_id, ReviewRow.user_id == user_id
    )
    if not reviews:
        # The id belongs to the review of another member or product.
        raise ReviewNotFoundError(review_input.id)
    if reviews[0].id != review_input.id:
        message = f"The caller already has review {reviews[0].id} of product {product_id}"
        raise ApiError(ErrorCode.DUPLICATE_REVIEW, message)
    return reviews[0]


def _build_column_values(review_input: ReviewInput) -> dict[str, Any]:
    values = review_input.model_dump(by_alias=False)
    hair_type_values = values.pop("hair_type") or {"curl_pattern": None, "porosity": None}
    return {**values, **hair_type_values}


async def _build_own_reviews(
    session: AsyncSession, user: UserRow, reviews: Sequence[ReviewRow]
) -> list[OwnReview]:
    product_ids = [review.product_id for review in reviews]
    products_by_id = await load_product_references(session, user, product_ids)
    return [
        OwnReview(
            **dict(ReviewBase.model_validate(review)),
            product=products_by_id[review.product_id],
            status=review.status,
            is_hidden_by_editor=review.is_hidden_by_editor,
        )
        for review in reviews
    ]
