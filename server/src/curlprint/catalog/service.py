"""Looks up single products."""

from uuid import UUID

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.barcodes import normalize_barcode
from curlprint.catalog.models import IS_NOT_REJECTED, IS_PUBLISHED, ProductRow
from curlprint.catalog.queries import PRODUCT_COLUMNS, build_visibility_condition
from curlprint.catalog.schemas import Product, ProductStatus
from curlprint.errors import ApiError, ErrorCode

# Built once, because building these statements takes as long as running them.
_SELECT_BY_ID = select(*PRODUCT_COLUMNS).where(ProductRow.id == bindparam("identifier"))
_SELECT_BY_BARCODE = select(*PRODUCT_COLUMNS).where(
    ProductRow.barcode == bindparam("identifier"), IS_NOT_REJECTED
)


class ProductNotFoundError(ApiError):
    def __init__(self, identifier: UUID | str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Product {identifier} was not found")


async def get_product(session: AsyncSession, product_id: UUID, viewer: UserRow | None) -> Product:
    return await _fetch_product(session, _SELECT_BY_ID, product_id, viewer)


async def get_product_by_barcode(
    session: AsyncSession, code: str, viewer: UserRow | None
) -> Product:
    return await _fetch_product(session, _SELECT_BY_BARCODE, parse_barcode(code), viewer)


async def require_visible_product(
    session: AsyncSession, product_id: UUID, viewer: UserRow | None
) -> None:
    if not await _is_product_visible(session, product_id, viewer):
        raise ProductNotFoundError(product_id)


async def count_published_products(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).where(IS_PUBLISHED))).scalar_one()


def parse_barcode(code: str) -> str:
    try:
        return normalize_barcode(code)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_BARCODE, str(error)) from error


async def _fetch_product(
    session: AsyncSession, statement: Executable, identifier: UUID | str, viewer: UserRow | None
) -> Product:
    row = (await session.execute(statement, {"identifier": identifier})).one_or_none()
    if row is None:
        raise ProductNotFoundError(identifier)
    is_published = row.status is ProductStatus.PUBLISHED
    if not is_published and not await _is_product_visible(session, row.id, viewer):
        raise ProductNotFoundError(identifier)
    return Product.model_validate(row._asdict())


async def _is_product_visible(
    session: AsyncSession, product_id: UUID, viewer: UserRow | None
) -> bool:
    statement = select(ProductRow.id).where(
        ProductRow.id == product_id, build_visibility_condition(viewer)
    )
    return await session.scalar(statement) is not None
