"""A member's saved products."""

from datetime import UTC, datetime

from pydantic import AwareDatetime, Field

from curlprint.catalog.schemas import ProductSummary
from curlprint.schemas import ApiModel, Note


class FavoriteInput(ApiModel):
    note: Note = ""
    created_at: AwareDatetime | None = Field(
        default=None,
        # Near the limits of `datetime`, a conversion to the database's time zone overflows.
        gt=datetime(1900, 1, 1, tzinfo=UTC),
        lt=datetime(9000, 1, 1, tzinfo=UTC),
        description="Defaults to now, or to the value of the existing favorite.",
    )


class Favorite(ApiModel):
    product: ProductSummary
    note: str
    created_at: datetime
