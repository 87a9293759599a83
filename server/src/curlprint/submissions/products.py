"""Writes the product of a submission, and reports a barcode that is taken."""

from fastapi.concurrency import run_in_threadpool
from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_NOT_REJECTED, ProductRow
from curlprint.catalog.queries import SUMMARY_COLUMNS, build_visibility_condition, parse_summary
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.catalog.writing import flush_products, set_product_content
from curlprint.errors import ApiError, ErrorCode
from curlprint.ingredients.index_cache import load_ingredient_index
from curlprint.submissions.schemas import BarcodeAvailability


async def check_barcode(
    session: AsyncSession, barcode: str, viewer: UserRow
) -> BarcodeAvailability:
    statement = select(
        *SUMMARY_COLUMNS, build_visibility_condition(viewer).label("is_visible")
    ).where(ProductRow.barcode == barcode, IS_NOT_REJECTED)
    row = (await session.execute(statement)).mappings().one_or_none()
    product = parse_summary(row) if row and row["is_visible"] else None
    return BarcodeAvailability(is_available=row is None, product=product)


async def write_product(
    session: AsyncSession,
    product: ProductRow,
    content: ProductContent,
    *,
    status: ProductStatus,
    viewer: UserRow,
) -> None:
    """Insert or update `product`. The error for a taken barcode reveals only what `viewer` sees."""
    index = await load_ingredient_index(session)
    try:
        # The unique index decides between concurrent requests. The savepoint lets the loser read.
        async with session.begin_nested():
            product.status = status
            await run_in_threadpool(set_product_content, product, content, index)
            await flush_products(session, [product])
    except IntegrityError as error:
        if content.barcode and isinstance(error.orig, UniqueViolation):
            raise await _build_duplicate_error(session, content.barcode, viewer) from error
        raise


async def _build_duplicate_error(session: AsyncSession, barcode: str, viewer: UserRow) -> ApiError:
    product = (await check_barcode(session, barcode, viewer)).product
    if product is None:
        return ApiError(ErrorCode.BARCODE_AWAITING_REVIEW, f"barcode {barcode} is awaiting review")
    message = f"barcode {barcode} belongs to product {product.id}"
    return ApiError(ErrorCode.DUPLICATE_BARCODE, message, product_id=product.id)
