"""Looks up single products."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.barcodes import normalize_barcode
from curlprint.catalog.models import IS_NOT_REJECTED, IS_PUBLISHED, ProductRow
from curlprint.catalog.queries import PRODUCT_COLUMNS, build_visibility_condition
from curlprint.catalog.schemas import Product
from curlprint.errors import ApiError, ErrorCode

_SELECT_PRODUCT = select(*PRODUCT_COLUMNS)


class ProductNotFoundError(ApiError):
    def __init__(self, identifier: UUID | str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Product {identifier} was not found")


async def get_product(session: AsyncSession, product_id: UUID, viewer: UserRow | None) -> Product:
    product = await _find_product(session, ProductRow.id == product_id, viewer)
    if product is None:
        raise ProductNotFoundError(product_id)
    return product


async def get_product_by_barcode(
    session: AsyncSession, code: str, viewer: UserRow | None
) -> Product:
    barcode = parse_barcode(code)
    product = await _find_product(
        session, (ProductRow.barcode == barcode) & IS_NOT_REJECTED, viewer
    )
    if product is None:
        raise ProductNotFoundError(barcode)
    return product


async def require_visible_product(
    session: AsyncSession, product_id: UUID, viewer: UserRow | None
) -> None:
    statement = select(ProductRow.id).where(
        ProductRow.id == product_id, build_visibility_condition(viewer)
    )
    if await session.scalar(statement) is None:
        raise ProductNotFoundError(product_id)


async def count_published_products(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).where(IS_PUBLISHED))).scalar_one()


def parse_barcode(code: str) -> str:
    try:
        return normalize_barcode(code)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_BARCODE, str(error)) from error


async def _find_product(
    session: AsyncSession, condition: ColumnElement[bool], viewer: UserRow | None
) -> Product | None:
    statement = _SELECT_PRODUCT.where(condition, build_visibility_condition(viewer))
    row = (await session.execute(statement)).one_or_none()
    return Product.model_validate(row._asdict()) if row else None
