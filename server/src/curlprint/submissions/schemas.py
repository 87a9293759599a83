"""Request and response models of members' submissions and of the editor's queue."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from curlprint.catalog.barcodes import Barcode
from curlprint.catalog.schemas import (
    Claims,
    PriceTier,
    Product,
    ProductCategory,
    ProductStatus,
    ProductSummary,
)
from curlprint.labels.schemas import MAX_LABEL_LENGTH, LabelAnalysis
from curlprint.schemas import STORABLE, ApiModel, Name, PageQuery

MAX_REJECT_REASON_LENGTH = 500

RequiredLabelText = Annotated[str, Field(min_length=1, max_length=MAX_LABEL_LENGTH), STORABLE]


class SubmissionKind(StrEnum):
    PRODUCT = "product"
    CORRECTION = "correction"


class SubmissionInput(ApiModel):
    id: UUID = Field(description="Generated on the device. A new product gets the same id.")
    revision_id: UUID = Field(
        description="Generated on the device for each save. A repeated value changes nothing."
    )
    label_text: RequiredLabelText
    panel_photo_id: UUID | None = None


class ProductIdentity(ApiModel):
    barcode: Barcode
    name: Name
    brand: Name
    category: ProductCategory


class ProductSubmissionInput(SubmissionInput, ProductIdentity):
    front_photo_id: UUID | None = None


class SubmittedProduct(ApiModel):
    id: UUID
    barcode: str | None
    name: str
    brand: str
    category: ProductCategory
    image_url: str | None


class Submission(ApiModel):
    id: UUID
    revision_id: UUID
    kind: SubmissionKind
    status: ProductStatus
    reject_reason: str | None
    product: SubmittedProduct
    label_text: str
    front_photo_id: UUID | None
    panel_photo_id: UUID | None
    submitted_at: datetime


class BarcodeAvailability(ApiModel):
    is_available: bool
    product: ProductSummary | None = Field(
        description="The product that has the barcode. Null for another member's pending product."
    )


class EditorQueueQuery(PageQuery):
    kind: SubmissionKind = SubmissionKind.PRODUCT


class EditorQueueItem(Submission):
    submitter_name: str


class EditorQueuePage(ApiModel):
    items: list[EditorQueueItem]
    next_offset: int | None
    total_count: int


class EditorProduct(Product):
    claims: list[str]


class EditorSubmission(ApiModel):
    submission: EditorQueueItem
    product: EditorProduct = Field(description="Has the catalog's label, for a pending correction.")
    label: LabelAnalysis = Field(description="The submitted text, as the dictionary now reads it.")


class EditorRequest(ApiModel):
    revision_id: UUID = Field(description="The revision that the editor has reviewed.")


class ProductDetails(ProductIdentity):
    claims: Claims
    price_tier: PriceTier | None


class SubmissionEdit(EditorRequest):
    label_text: RequiredLabelText
    details: ProductDetails | None = Field(description="Must be null for a correction.")


class SubmissionApproval(EditorRequest):
    publish_front_photo: bool = Field(description="Copy the front photo to the catalog.")


class SubmissionRejection(EditorRequest):
    reason: Annotated[str, Field(min_length=1, max_length=MAX_REJECT_REASON_LENGTH), STORABLE]
