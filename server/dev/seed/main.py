"""Fills an empty development database with test logins and sample data."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.catalog.reanalysis import build_outdated_condition, reanalyze_products
from curlprint.dictionary.entries import load_bundled_entries
from curlprint.ingredients.bundled_sync import sync_bundled_entries
from dev.sample_catalog.seed import seed_sample_catalog
from dev.seed.favorites import seed_favorites
from dev.seed.logins import seed_logins
from dev.seed.progress import seed_progress
from dev.seed.reviews import seed_reviews
from dev.seed.routines import seed_routines
from dev.seed.submissions import seed_submissions


async def seed_database(session: AsyncSession) -> None:
    """Seed an empty database. A seeded one only receives dictionary and parser changes."""
    if await session.scalar(select(ProductRow.id).limit(1)):
        await sync_bundled_entries(session, load_bundled_entries())
        await reanalyze_products(session, build_outdated_condition())
        return
    await seed_sample_catalog(session)
    users = await seed_logins(session)
    await seed_progress(session, users.member)
    await seed_routines(session, users.member)
    await seed_favorites(session, users.member)
    await seed_reviews(session, users.member)
    await seed_submissions(session, users.member)
