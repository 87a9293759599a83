"""Adds photos to the first review that the most reviewed product's page shows."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.media.attachments import PhotoRecord, set_record_photos
from curlprint.media.schemas import MediaPurpose
from curlprint.profiles.schemas import CurlPattern, Porosity
from curlprint.reviews.aggregates import update_review_visibility
from curlprint.reviews.models import HELPFUL_ORDER, ReviewRow
from dev.seed.hair_photo import HairAppearance, draw_hair_photo
from dev.seed.photos import store_photo

APPEARANCE = HairAppearance(length_cm=27, condition=1)
PHOTO_ZOOMS = (1, 2.2, 1.3)


async def seed_review_photos(session: AsyncSession) -> None:
    result = await session.execute(
        select(ReviewRow, UserRow)
        .join_from(ReviewRow, UserRow)
        .join_from(ReviewRow, ProductRow)
        .order_by(ProductRow.review_count.desc(), *HELPFUL_ORDER)
        .limit(1)
    )
    review, author = result.one()
    jpegs = [draw_hair_photo(APPEARANCE, seed, zoom) for seed, zoom in enumerate(PHOTO_ZOOMS)]
    photo_ids = [await store_photo(session, author, MediaPurpose.REVIEW, jpeg) for jpeg in jpegs]
    record = PhotoRecord(author.id, MediaPurpose.REVIEW, review.id)
    review.photo_ids = await set_record_photos(session, record, photo_ids)
    review.curl_pattern, review.porosity = CurlPattern.TYPE_4A, Porosity.HIGH
    await update_review_visibility(session, review)
