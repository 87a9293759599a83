"""The result of reading a photo of an ingredient panel."""

from enum import StrEnum

from pydantic import Field

from curlprint.schemas import ApiModel


class LabelPhotoOutcome(StrEnum):
    """`partial` means that an ingredient may be missing from the text."""

    COMPLETE = "complete"
    PARTIAL = "partial"
    BLURRED = "blurred"
    NO_LIST = "no-list"


class LabelDraft(ApiModel):
    outcome: LabelPhotoOutcome
    text: str = Field(
        description="The list as read, with no spelling corrected. Empty for blurred and no-list."
    )
