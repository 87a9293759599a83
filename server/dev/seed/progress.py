"""Gives the sample member seven months of progress entries that end this week."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_PUBLISHED, ProductRow
from curlprint.catalog.schemas import ProductCategory
from curlprint.media.schemas import MediaPurpose
from curlprint.progress.schemas import ProgressEntryInput
from curlprint.progress.service import save_entry
from dev.seed.hair_photo import HairAppearance, draw_hair_photo
from dev.seed.photos import store_photo

PHOTO_ZOOMS = (1, 2.2, 1.4)
GEL_ROUTINE = (ProductCategory.CONDITIONER, ProductCategory.GEL)
CREAM_ROUTINE = (ProductCategory.LEAVE_IN, ProductCategory.CREAM)
MASK_ROUTINE = (ProductCategory.MASK, ProductCategory.LEAVE_IN, ProductCategory.OIL)


class SampleEntry(NamedTuple):
    days_ago: int
    ratings: tuple[int, int, int]
    """Moisture, definition and frizz."""
    length_cm: float | None
    photo_count: int
    categories: tuple[ProductCategory, ...]
    note: str


SAMPLE_ENTRIES = [
    SampleEntry(212, (1, 1, 5), 16.0, 1, GEL_ROUTINE, "Starting over. Dry by lunchtime."),
    SampleEntry(191, (2, 1, 5), None, 0, GEL_ROUTINE, "The gel flaked on day two."),
    SampleEntry(170, (2, 2, 4), 17.2, 1, (), "Braids go in tomorrow."),
    SampleEntry(86, (2, 1, 5), 18.6, 1, GEL_ROUTINE, "Braids are out, ends trimmed. So thirsty."),
    SampleEntry(74, (2, 3, 4), None, 0, GEL_ROUTINE, "Styled on soaking wet hair. Better clumps."),
    SampleEntry(60, (3, 2, 4), 19.5, 1, CREAM_ROUTINE, "Swapped the gel for a cream."),
    SampleEntry(46, (3, 4, 2), 20.2, 2, MASK_ROUTINE, "Thirty minutes of mask under a warm towel."),
    SampleEntry(32, (4, 3, 2), None, 0, CREAM_ROUTINE, ""),
    SampleEntry(18, (4, 3, 2), 21.1, 1, CREAM_ROUTINE, "A satin bonnet every night this week."),
    SampleEntry(11, (5, 4, 2), 21.5, 0, MASK_ROUTINE, "Sealed my ends with oil. Still soft today."),
    SampleEntry(4, (5, 4, 1), 21.8, 3, MASK_ROUTINE, "Twist-out held for four days."),
]


async def seed_progress(session: AsyncSession, member: UserRow) -> None:
    today = datetime.now().astimezone().date()
    product_ids_by_category = await _select_product_ids(session)
    for sample in SAMPLE_ENTRIES:
        moisture, definition, frizz = sample.ratings
        entry = ProgressEntryInput(
            id=uuid4(),
            date=today - timedelta(days=sample.days_ago),
            photo_ids=[
                await store_photo(session, member, MediaPurpose.PROGRESS, jpeg)
                for jpeg in _draw_photos(sample)
            ],
            moisture=moisture,
            definition=definition,
            frizz=frizz,
            length_cm=sample.length_cm,
            note=sample.note,
            product_ids=[product_ids_by_category[category] for category in sample.categories],
        )
        await save_entry(session, member, entry)


async def _select_product_ids(session: AsyncSession) -> dict[ProductCategory, UUID]:
    """Return one product of each category. The highest barcodes are not showcase products."""
    rows = await session.execute(
        select(ProductRow.category, ProductRow.id)
        .where(IS_PUBLISHED)
        .distinct(ProductRow.category)
        .order_by(ProductRow.category, ProductRow.barcode.desc())
    )
    return {row.category: row.id for row in rows}


def _draw_photos(sample: SampleEntry) -> list[bytes]:
    if sample.length_cm is None:
        return []
    moisture, _, _ = sample.ratings
    appearance = HairAppearance(sample.length_cm, condition=(moisture - 1) / 4)
    return [
        draw_hair_photo(appearance, seed=sample.days_ago, zoom=zoom)
        for zoom in PHOTO_ZOOMS[: sample.photo_count]
    ]
