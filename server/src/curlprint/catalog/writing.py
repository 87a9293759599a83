"""Writes products together with their label analysis and search columns."""

import hashlib
from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.catalog.spelling import add_search_words
from curlprint.dictionary.entries import load_bundled_entries
from curlprint.labels.analysis import PARSER_VERSION, analyze_label
from curlprint.labels.index import IngredientIndex
from curlprint.labels.schemas import MatchKind, ScoringLabel
from curlprint.scoring.rules import SCORING_RULES
from curlprint.text_search import build_search_text

BATCH_SIZE = 200
"""Rows that a bulk write holds in memory at once."""


async def save_product(
    session: AsyncSession, product: ProductRow, content: ProductContent, index: IngredientIndex
) -> None:
    """Insert or update `product` with `content` and its analysis.

    Raises `LabelLimitError`, or `IntegrityError` if a pending or published product has the barcode.
    """
    set_product_content(product, content, index)
    await flush_products(session, [product])


async def flush_products(session: AsyncSession, products: Sequence[ProductRow]) -> None:
    """Write a batch of rows that `set_product_content` has filled."""
    session.add_all(products)
    await session.flush()
    # Search corrects typos to these words, so text that no editor has approved stays out.
    await add_search_words(
        session,
        (product.search_text for product in products if product.status == ProductStatus.PUBLISHED),
    )


async def update_planner_statistics(session: AsyncSession) -> None:
    """Call after a bulk write, so that searches need not wait for autovacuum to be planned well."""
    await session.execute(text("ANALYZE products, search_words"))


def set_product_content(
    product: ProductRow, content: ProductContent, index: IngredientIndex
) -> None:
    """Set the content and every derived column. `LabelLimitError` leaves `product` unchanged."""
    analysis = analyze_label(
        content.label_text, index, product_name=content.name, claims=content.claims
    )
    items = [*analysis.ingredients, *analysis.may_contain]

    product.updated_at = datetime.now(UTC)
    if product.label_text != content.label_text:
        product.label_updated_at = product.updated_at
    for field_name in ProductContent.model_fields:
        setattr(product, field_name, getattr(content, field_name))

    # A hyphenated brand is also stored joined, so that "northbay" finds "North Bay".
    hyphenated_brand = content.brand.replace(" ", "-")
    product.search_text = build_search_text(hyphenated_brand, content.name, content.category)
    product.analysis_version = get_analysis_version()
    product.label = analysis.model_dump(mode="json")
    product.scoring_label = ScoringLabel.model_validate(product.label).model_dump(mode="json")
    product.unknown_names = [item.name for item in items if item.match_kind is MatchKind.UNKNOWN]
    product.has_inexact_match = any(item.match_kind is not MatchKind.EXACT for item in items)
    product.set_scoring_columns(analysis)


@cache
def get_analysis_version() -> str:
    """Identify the parser, rule table and bundled dictionary of this release."""
    dictionary_digest = hashlib.sha256(repr(load_bundled_entries()).encode()).hexdigest()[:12]
    return f"{PARSER_VERSION}.{SCORING_RULES.version}.{dictionary_digest}"
