"""Saves sample products as favorites, so that the Favorites screen shows each of its parts."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductCategory
from curlprint.favorites.schemas import FavoriteInput
from curlprint.favorites.service import save_favorite
from dev.sample_catalog.showcase import load_showcase_products

_SAVE_INTERVAL = timedelta(days=6)
_NOTES_BY_SHOWCASE_KEY = {
    "greatMatchCream": "Best on damp hair. My twist-out lasts four days.",
    "siliconeConditioner": "",
    "sulfateShampoo": "Only for clarifying, once a month.",
}
_GENERATED_COUNTS_BY_CATEGORY = {
    ProductCategory.CREAM: 2,
    ProductCategory.MASK: 2,
    ProductCategory.OIL: 2,
    ProductCategory.GEL: 1,
}


async def seed_favorites(session: AsyncSession, member: UserRow) -> None:
    showcase_products = load_showcase_products()
    notes_by_barcode = {
        showcase_products[key].barcode: note for key, note in _NOTES_BY_SHOWCASE_KEY.items()
    }
    is_showcased = ProductRow.barcode.in_(notes_by_barcode)
    products = list(await session.scalars(select(ProductRow).where(is_showcased)))
    for category, product_count in _GENERATED_COUNTS_BY_CATEGORY.items():
        products += await session.scalars(
            select(ProductRow)
            .where(ProductRow.category == category, ProductRow.is_scorable, ~is_showcased)
            .order_by(ProductRow.id)
            .limit(product_count)
        )

    for index, product in enumerate(products):
        favorite = FavoriteInput(
            note=notes_by_barcode.get(product.barcode, ""),
            created_at=datetime.now(UTC) - index * _SAVE_INTERVAL,
        )
        await save_favorite(session, member, product.id, favorite)
