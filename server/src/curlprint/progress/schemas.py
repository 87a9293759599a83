"""Request and response models of the progress routes."""

import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from curlprint.catalog.references import ProductReference
from curlprint.schemas import UNIQUE, ApiModel, Note

MAX_PHOTO_COUNT = 4
MAX_PRODUCT_COUNT = 50
MAX_LENGTH_CM = 300

Rating = Annotated[int, Field(ge=1, le=5)]
LengthCm = Annotated[float, Field(ge=0, le=MAX_LENGTH_CM)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT), UNIQUE]
ProductIds = Annotated[list[UUID], Field(max_length=MAX_PRODUCT_COUNT), UNIQUE]


class ProgressEntryInput(ApiModel):
    id: UUID = Field(description="Generated on the device.")
    date: datetime.date = Field(description="The member's local calendar date.")
    photo_ids: PhotoIds
    moisture: Rating
    definition: Rating
    frizz: Rating = Field(description="1 (none) to 5 (a lot).")
    length_cm: LengthCm | None
    note: Note
    product_ids: ProductIds


class ProgressEntryChanges(ApiModel):
    """An absent or null field keeps its value, except that a null `lengthCm` clears the length."""

    date: datetime.date | None = None
    photo_ids: PhotoIds | None = None
    moisture: Rating | None = None
    definition: Rating | None = None
    frizz: Rating | None = None
    length_cm: LengthCm | None = None
    note: Note | None = None
    product_ids: ProductIds | None = None


class ProgressEntry(ProgressEntryInput):
    products: list[ProductReference] = Field(
        description="The products of `productIds` that the member can see, in the same order."
    )
    created_at: datetime.datetime
