"""Reads and writes a member's favorites."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.queries import SUMMARY_COLUMNS, build_visibility_condition, parse_summary
from curlprint.catalog.service import require_visible_product
from curlprint.favorites.models import FavoriteRow
from curlprint.favorites.schemas import Favorite, FavoriteInput


async def list_favorites(session: AsyncSession, user: UserRow) -> list[Favorite]:
    result = await session.execute(
        select(*SUMMARY_COLUMNS, FavoriteRow.note, FavoriteRow.created_at)
        .join_from(FavoriteRow, ProductRow)
        .where(FavoriteRow.user_id == user.id, build_visibility_condition(user))
        .order_by(FavoriteRow.created_at.desc(), FavoriteRow.product_id)
    )
    return [
        Favorite(product=parse_summary(row), note=row["note"], created_at=row["created_at"])
        for row in result.mappings()
    ]


async def save_favorite(
    session: AsyncSession, user: UserRow, product_id: UUID, favorite: FavoriteInput
) -> None:
    await require_visible_product(session, product_id, user)
    values = favorite.model_dump(by_alias=False, exclude_none=True)
    await session.execute(
        insert(FavoriteRow)
        .values(user_id=user.id, product_id=product_id, **values)
        .on_conflict_do_update(
            index_elements=[FavoriteRow.user_id, FavoriteRow.product_id], set_=values
        )
    )


async def delete_favorite(session: AsyncSession, user_id: UUID, product_id: UUID) -> None:
    await session.execute(
        delete(FavoriteRow).where(
            FavoriteRow.user_id == user_id, FavoriteRow.product_id == product_id
        )
    )
