"""Products, and the vocabulary of their names."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey, Index, SmallInteger, Text, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.auth.models import UserRow
from curlprint.catalog.schemas import ProductCategory, ProductStatus
from curlprint.database import Base
from curlprint.scoring.models import ScoringColumnsMixin


class ProductRow(ScoringColumnsMixin, Base):
    """Write it through `catalog.writing.save_product`, which fills the derived columns."""

    __tablename__ = "products"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    status: Mapped[ProductStatus]
    submitted_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(UserRow.id, ondelete="SET NULL"), index=True
    )
    is_editor_modified: Mapped[bool] = mapped_column(default=False)
    """An import leaves the product unchanged when this is set."""
    review_count: Mapped[int] = mapped_column(default=0)
    rebuy_count: Mapped[int] = mapped_column(default=0)
    rating_avg: Mapped[float | None]
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))

    # The fields of `ProductContent`.
    barcode: Mapped[str | None]
    name: Mapped[str]
    brand: Mapped[str]
    category: Mapped[ProductCategory] = mapped_column(index=True)
    label_text: Mapped[str]
    claims: Mapped[list[str]] = mapped_column(ARRAY(Text))
    price_tier: Mapped[int | None] = mapped_column(SmallInteger)
    image_url: Mapped[str | None]
    source: Mapped[str | None]

    # Derived from the content.
    updated_at: Mapped[datetime]
    label_updated_at: Mapped[datetime]
    search_text: Mapped[str]
    analysis_version: Mapped[str]
    label: Mapped[dict[str, Any]] = mapped_column(JSON)
    scoring_label: Mapped[dict[str, Any]] = mapped_column(JSON)
    """The part of `label` that lists return, stored apart so that they read less."""
    unknown_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    has_inexact_match: Mapped[bool]
    """Whether a label item is unknown, misspelled or inferred from its name."""


class SearchWordRow(Base):
    """A word of a published product's `search_text`. Search corrects typos to these words."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(primary_key=True)


# A prepared statement can use a partial index only if the status is a literal, not a parameter.
IS_PUBLISHED = ProductRow.status == literal_column(f"'{ProductStatus.PUBLISHED}'")
IS_NOT_REJECTED = ProductRow.status != literal_column(f"'{ProductStatus.REJECTED}'")

POPULARITY_ORDER = (ProductRow.is_scorable.desc(), ProductRow.review_count.desc(), ProductRow.id)

Index("uq_products_barcode", ProductRow.barcode, unique=True, postgresql_where=IS_NOT_REJECTED)
Index("ix_products_popularity", *POPULARITY_ORDER, postgresql_where=IS_PUBLISHED)
Index(
    "ix_products_search_text",
    ProductRow.search_text,
    postgresql_using="gin",
    postgresql_ops={"search_text": "gin_trgm_ops"},
    # Every search would scan the pending list that an import leaves behind.
    postgresql_with={"fastupdate": "off"},
)
Index(
    "ix_search_words_word",
    SearchWordRow.word,
    postgresql_using="gist",
    postgresql_ops={"word": "gist_trgm_ops"},
)
