"""The signed-in member's favorites. Both writes are idempotent."""

from fastapi import APIRouter, status

from curlprint.auth.dependencies import CurrentUser
from curlprint.catalog.dependencies import ProductId
from curlprint.database import SessionDependency
from curlprint.favorites import service
from curlprint.favorites.schemas import Favorite, FavoriteInput

router = APIRouter(prefix="/favorites", tags=["favorites"])


@router.get("")
async def list_favorites(user: CurrentUser, session: SessionDependency) -> list[Favorite]:
    """Return every favorite, newest first."""
    return await service.list_favorites(session, user)


@router.put("/{productId}", status_code=status.HTTP_204_NO_CONTENT)
async def save_favorite(
    product_id: ProductId,
    user: CurrentUser,
    session: SessionDependency,
    body: FavoriteInput | None = None,
) -> None:
    await service.save_favorite(session, user, product_id, body or FavoriteInput())


@router.delete("/{productId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_favorite(
    product_id: ProductId, user: CurrentUser, session: SessionDependency
) -> None:
    await service.delete_favorite(session, user.id, product_id)
