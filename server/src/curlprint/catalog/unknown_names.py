"""Finds the names that the dictionary most needs."""

from sqlalchemy import distinct, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import IS_NOT_REJECTED, ProductRow
from curlprint.schemas import ApiModel


class UnknownName(ApiModel):
    name: str
    product_count: int


async def list_unknown_names(session: AsyncSession, limit: int) -> list[UnknownName]:
    """Return the unrecognized label names, ignoring case, commonest first."""
    names = func.unnest(ProductRow.unknown_names).table_valued("name").render_derived()
    product_count = func.count(distinct(ProductRow.id)).label("product_count")
    rows = await session.execute(
        select(func.min(names.c.name).label("name"), product_count)
        .join_from(ProductRow, names, true())
        .where(IS_NOT_REJECTED)
        .group_by(func.lower(names.c.name))
        .order_by(product_count.desc(), func.lower(names.c.name))
        .limit(limit)
    )
    return [UnknownName.model_validate(row._asdict()) for row in rows]
