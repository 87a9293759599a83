"""Products as the API returns them, and the queries that select them."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, Field

from curlprint.catalog.barcodes import Barcode
from curlprint.labels.schemas import LabelAnalysis, LabelText, ScoringLabel
from curlprint.schemas import UNIQUE, ApiModel, Name, PageQuery, SearchText

MAX_CLAIM_COUNT = 20

Claims = Annotated[list[Name], Field(max_length=MAX_CLAIM_COUNT), UNIQUE]
PriceTier = Annotated[int, Field(ge=1, le=3)]

# A stored label is its model's own JSON. Validating it again would slow every product read, so
# it stays a dict, and the model only describes it in the OpenAPI file.
StoredScoringLabel = Annotated[
    dict[str, Any], BeforeValidator(lambda label: label, json_schema_input_type=ScoringLabel)
]
StoredLabelAnalysis = Annotated[
    dict[str, Any], BeforeValidator(lambda label: label, json_schema_input_type=LabelAnalysis)
]


class ProductCategory(StrEnum):
    SHAMPOO = "shampoo"
    COWASH = "cowash"
    CONDITIONER = "conditioner"
    LEAVE_IN = "leave-in"
    CREAM = "cream"
    GEL = "gel"
    OIL = "oil"
    MASK = "mask"
    OTHER = "other"


class ProductStatus(StrEnum):
    PENDING = "pending"
    PUBLISHED = "published"
    REJECTED = "rejected"


class ProductContent(ApiModel):
    """The fields that a person supplies. The server derives the rest of a product."""

    barcode: Barcode | None = None
    name: Name
    brand: Name
    category: ProductCategory
    label_text: LabelText
    claims: Claims = Field(default_factory=list)
    price_tier: PriceTier | None = None
    image_url: str | None = None
    source: Name | None = None


class ProductBase(ApiModel):
    id: UUID
    barcode: str | None = Field(description="8 or 13 digits; a UPC-A code has a leading zero.")
    name: str
    brand: str
    category: ProductCategory
    image_url: str | None
    price_tier: int | None = Field(description="1 (budget) to 3 (premium).")
    status: ProductStatus
    review_count: int
    rating_avg: float | None = Field(description="Null until the product has a visible review.")
    updated_at: datetime = Field(description="Changes whenever the product or its analysis does.")


class ProductSummary(ProductBase):
    label: StoredScoringLabel


class Product(ProductBase):
    label: StoredLabelAnalysis
    source: str | None = Field(description="Credit for the product's data.")
    rebuy_count: int
    label_updated_at: datetime


class ProductSearchQuery(PageQuery):
    q: SearchText = ""
    category: ProductCategory | None = None
    min_score: int | None = Field(default=None, ge=0, le=100, description="Requires a profile.")
    exclude_avoided: bool = Field(default=False, description="Requires a profile.")


class ProductPage(ApiModel):
    items: list[ProductSummary]
    next_offset: int | None
    is_fuzzy_match: bool = Field(description="Nothing matched `q`, so `items` are similar to it.")


class ProductCount(ApiModel):
    published_count: int
