"""Adds sample reviews, helpful votes and reports to the sample catalog."""

from collections.abc import Sequence
from random import Random

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_PUBLISHED, ProductRow
from curlprint.database import Base
from curlprint.reviews.aggregates import update_helpful_counts, update_product_ratings
from curlprint.reviews.feedback import report_review
from curlprint.reviews.models import HelpfulVoteRow, ReviewRow
from curlprint.reviews.schemas import ReportReason
from dev.sample_catalog.showcase import load_showcase_products
from dev.seed.logins import SAMPLE_PROFILE
from dev.seed.review_generator import (
    ColumnValues,
    ReviewedProduct,
    Reviewer,
    generate_review,
    generate_reviewer,
)
from dev.seed.review_photos import seed_review_photos

RANDOM_SEED = 7
REVIEWER_COUNT = 80
MEMBER_REVIEW_COUNT = 3
REVIEW_COUNT_CHOICES = (0, 1, 1, 2, 2, 2, 3, 3, 4, 9)
VOTE_RATE = 1 / 12
"""A review's mean vote count, as a fraction of its product's review count."""
MIN_VOTED_REVIEW_COUNT = 9
"""Only products with this many reviews get votes, which keeps the seed quick."""

# The review count and mean stars by showcase key. One product shows the empty state.
SHOWCASE_RATINGS = {
    "greatMatchCream": (64, 4.7),
    "sulfateShampoo": (26, 2.9),
    "ingredientsUnknown": (0, 0.0),
}
DEFAULT_SHOWCASE_RATING = (22, 4.0)

REPORT_REASONS_BY_TEXT = {
    "Don’t waste your money! My growth oil is half price this week. Message me to order.": (
        ReportReason.SPAM,
        ReportReason.SPAM,
        ReportReason.OFF_TOPIC,
    ),
    "Anyone who rates this five stars is clueless and shouldn’t be let near a comb.": (
        ReportReason.ABUSIVE,
        ReportReason.ABUSIVE,
    ),
    "It did nothing for me. I really don’t understand the hype.": (ReportReason.OTHER,),
}


async def seed_reviews(session: AsyncSession, member: UserRow) -> None:
    random = Random(RANDOM_SEED)
    reviewers = [generate_reviewer(random, number) for number in range(1, REVIEWER_COUNT + 1)]
    await insert_reviewers(session, reviewers, member.password_hash)
    products = await _plan_product_ratings(session, random)

    reviews: list[ColumnValues] = []
    votes: list[ColumnValues] = []
    for product in products:
        mean_vote_count = product.review_count * VOTE_RATE
        for author in random.sample(reviewers, product.review_count):
            reviews.append(generate_review(random, product, author))
            if product.review_count >= MIN_VOTED_REVIEW_COUNT:
                votes += _generate_votes(random, reviews[-1], reviewers, mean_vote_count)

    member_author = Reviewer(
        member.id, member.display_name, SAMPLE_PROFILE.curl_pattern, SAMPLE_PROFILE.porosity
    )
    voted_products = [item for item in products if item.review_count == MIN_VOTED_REVIEW_COUNT]
    for product in voted_products[:MEMBER_REVIEW_COUNT]:
        reviews.append(generate_review(random, product, member_author))
        votes += _generate_votes(random, reviews[-1], reviewers, mean_vote_count=6)

    await _insert_reviews(session, reviews, reviewers)
    await insert_rows(session, HelpfulVoteRow, votes)
    await update_helpful_counts(session, {vote["review_id"] for vote in votes})
    await update_product_ratings(session, {review["product_id"] for review in reviews})
    await seed_review_photos(session)


async def insert_reviewers(
    session: AsyncSession, reviewers: Sequence[Reviewer], password_hash: str
) -> None:
    users = [
        {
            "id": reviewer.id,
            "email": f"{reviewer.handle}@example.com",
            "display_name": reviewer.handle,
            "password_hash": password_hash,
        }
        for reviewer in reviewers
    ]
    await insert_rows(session, UserRow, users)


async def _plan_product_ratings(session: AsyncSession, random: Random) -> list[ReviewedProduct]:
    ratings_by_barcode = {
        content.barcode: SHOWCASE_RATINGS.get(key, DEFAULT_SHOWCASE_RATING)
        for key, content in load_showcase_products().items()
    }
    rows = await session.execute(
        select(ProductRow.id, ProductRow.category, ProductRow.barcode)
        .where(IS_PUBLISHED)
        .order_by(ProductRow.id)
    )
    products = []
    for product_id, category, barcode in rows:
        random_rating = (random.choice(REVIEW_COUNT_CHOICES), random.triangular(2.4, 4.9, 4.4))
        rating = ratings_by_barcode.get(barcode, random_rating)
        products.append(ReviewedProduct(product_id, category, *rating))
    return products


def _generate_votes(
    random: Random, review: ColumnValues, reviewers: Sequence[Reviewer], mean_vote_count: float
) -> list[ColumnValues]:
    vote_count = min(int(random.expovariate(1 / mean_vote_count)), len(reviewers))
    return [
        {"review_id": review["id"], "user_id": voter.id}
        for voter in random.sample(reviewers, vote_count)
        if voter.id != review["user_id"]
    ]


async def _insert_reviews(
    session: AsyncSession, reviews: Sequence[ColumnValues], reviewers: Sequence[Reviewer]
) -> None:
    """Insert `reviews`, the first of which are rewritten and reported for the editor queue."""
    reported_reviews = reviews[: len(REPORT_REASONS_BY_TEXT)]
    for review, text in zip(reported_reviews, REPORT_REASONS_BY_TEXT, strict=True):
        review.update(text=text, stars=1, would_rebuy=False)
    await insert_rows(session, ReviewRow, reviews)

    for review in reported_reviews:
        reporters = (reviewer for reviewer in reviewers if reviewer.id != review["user_id"])
        for reason in REPORT_REASONS_BY_TEXT[review["text"]]:
            await report_review(session, next(reporters).id, review["id"], reason)


async def insert_rows(
    session: AsyncSession, row_class: type[Base], rows: Sequence[ColumnValues]
) -> None:
    # Without render_nulls, rows that differ in their null columns are sent in separate batches.
    await session.execute(insert(row_class).execution_options(render_nulls=True), rows)
