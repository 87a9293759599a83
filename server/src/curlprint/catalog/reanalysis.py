"""Brings parser and dictionary changes to the stored products."""

import logging
from collections.abc import Iterable

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductContent
from curlprint.catalog.writing import (
    BATCH_SIZE,
    flush_products,
    get_analysis_version,
    set_product_content,
)
from curlprint.ingredients.index_cache import load_ingredient_index
from curlprint.labels.errors import LabelLimitError
from curlprint.labels.index import IngredientIndex
from curlprint.scoring.expressions import build_term_condition

logger = logging.getLogger(__name__)


def build_outdated_condition() -> ColumnElement[bool]:
    """Select the products that an earlier release analyzed."""
    return ProductRow.analysis_version != get_analysis_version()


def build_affected_condition(ingredient_names: Iterable[str]) -> ColumnElement[bool]:
    """Select the products whose analysis an edit of one dictionary entry can change.

    `ingredient_names` holds the entry's names and aliases from before and after the edit.
    """
    return or_(ProductRow.has_inexact_match, build_term_condition(ProductRow, ingredient_names))


async def reanalyze_products(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    """Analyze the label of each product that meets `condition`, and return their count."""
    index = await load_ingredient_index(session)
    product_ids = list(
        await session.scalars(select(ProductRow.id).where(condition).order_by(ProductRow.id))
    )
    for start in range(0, len(product_ids), BATCH_SIZE):
        # The lock keeps a concurrent edit from getting the analysis of its previous label.
        statement = (
            select(ProductRow)
            .where(ProductRow.id.in_(product_ids[start : start + BATCH_SIZE]))
            .order_by(ProductRow.id)
            .with_for_update(key_share=True)
        )
        products = (await session.scalars(statement)).all()
        for product in products:
            _reanalyze_product(product, index)
        await flush_products(session, products)
    return len(product_ids)


def _reanalyze_product(product: ProductRow, index: IngredientIndex) -> None:
    try:
        set_product_content(product, ProductContent.model_validate(product), index)
    except LabelLimitError as error:
        # A new dictionary entry can split a label into more items than the limit allows.
        logger.warning("Product %s keeps its previous analysis: %s", product.id, error)
