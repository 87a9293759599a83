"""The result of analyzing a label, as it is stored with a product and sent to the app."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import Field, with_config

from curlprint.dictionary.functions import IngredientFunction
from curlprint.schemas import MAX_NAME_LENGTH, STORABLE, ApiModel

MAX_LABEL_LENGTH = 10_000
MAX_INGREDIENT_COUNT = 200

LabelText = Annotated[str, Field(max_length=MAX_LABEL_LENGTH), STORABLE]


class MatchKind(StrEnum):
    EXACT = "exact"
    MISSPELLING = "misspelling"
    INFERRED = "inferred"
    UNKNOWN = "unknown"


class UnscoredReason(StrEnum):
    INGREDIENTS_UNKNOWN = "ingredients-unknown"
    INCOMPLETE_LABEL = "incomplete-label"
    CHEMICAL_TREATMENT = "chemical-treatment"


class ClaimStatus(StrEnum):
    SUPPORTED = "supported"
    PARTLY_SUPPORTED = "partly-supported"
    UNSUPPORTED = "unsupported"
    UNVERIFIABLE = "unverifiable"


class ClaimKind(StrEnum):
    MOISTURE = "moisture"
    REPAIR = "repair"
    DEFINITION = "definition"
    FRIZZ_CONTROL = "frizz-control"
    VOLUME = "volume"
    DETANGLING = "detangling"
    FREE_OF = "free-of"
    NAMED_INGREDIENT = "named-ingredient"
    OTHER = "other"


class FreeOfGroup(StrEnum):
    SULFATES = "sulfates"
    SILICONES = "silicones"
    FRAGRANCE = "fragrance"
    PROTEIN = "protein"
    PARABENS = "parabens"
    DRYING_ALCOHOLS = "drying-alcohols"


class ClaimReason(StrEnum):
    """Why a claim has its status, and so what its `evidence` lists."""

    PRESENT = "present"
    IN_FIRST_FIVE = "in-first-five"
    ONLY_AFTER_FIRST_FIVE = "only-after-first-five"
    ABSENT = "absent"
    PROTEIN_ALTERNATIVE = "protein-alternative"
    NO_HEAVY_IN_FIRST_FIVE = "no-heavy-in-first-five"
    HEAVY_IN_FIRST_FIVE = "heavy-in-first-five"
    GROUP_ABSENT = "group-absent"
    SULFONATE_PRESENT = "sulfonate-present"
    FATTY_ALCOHOL_PRESENT = "fatty-alcohol-present"
    CONTRADICTED = "contradicted"
    MAY_CONTAIN = "may-contain"
    UNKNOWN_INGREDIENTS = "unknown-ingredients"
    INCOMPLETE_LABEL = "incomplete-label"
    NOT_CHECKABLE = "not-checkable"


# A label has dozens of items, so these are dataclasses, which cost far less to create than models.
# Pydantic still validates and serializes them as fields of a model.
@with_config(ApiModel.model_config)
@dataclass
class ScoringItem:
    """The fields of a label item that the score needs. An unknown name has no `functions`."""

    name: str
    functions: list[IngredientFunction]
    match_words: list[str]


@dataclass
class LabelItem(ScoringItem):
    inci_name: str | None
    common_name: str | None
    explanation: str | None
    match_kind: MatchKind


@dataclass
class ClaimEvidence:
    name: str
    position: Annotated[int | None, Field(description='1-based. Null for a "may contain" item.')]


class ClaimCheck(ApiModel):
    claim: str
    kind: ClaimKind
    status: ClaimStatus
    reason: ClaimReason
    evidence: list[ClaimEvidence]
    free_of_group: FreeOfGroup | None = Field(description="Set when `kind` is free-of.")


class ScoringLabel(ApiModel):
    """The subset of `LabelAnalysis` that product lists carry."""

    ingredients: list[ScoringItem]
    may_contain: list[ScoringItem]
    unscored_reason: UnscoredReason | None


class LabelAnalysis(ApiModel):
    ingredients: list[LabelItem]
    may_contain: list[LabelItem]
    unscored_reason: UnscoredReason | None
    claim_checks: list[ClaimCheck]
    goal_checks: list[ClaimCheck] = Field(
        description="The repair, frizz-control and volume checks, whatever the brand claims."
    )


class LabelAnalysisRequest(ApiModel):
    text: LabelText
    product_name: Annotated[str, Field(max_length=MAX_NAME_LENGTH), STORABLE] = ""


class DoubtfulName(ApiModel):
    """A printed name that is unknown or was matched as a misspelling."""

    name: str = Field(description="Equals the `name` of the label items that it concerns.")
    suggestions: list[str] = Field(description="Up to three dictionary names, closest first.")


class LabelPreview(LabelAnalysis):
    doubtful_names: list[DoubtfulName]
