"""The shape of the rule table, which the app downloads to calculate scores on the device."""

from enum import StrEnum

from pydantic import Field

from curlprint.dictionary.functions import IngredientFunction
from curlprint.profiles.schemas import AvoidGroup, CurlPattern, Goal, Porosity, Scalp
from curlprint.schemas import ApiModel


class ScoringRuleId(StrEnum):
    HIGH_POROSITY_BUTTER_OR_OIL = "high-porosity-butter-or-oil"
    HIGH_POROSITY_PROTEIN = "high-porosity-protein"
    LOW_POROSITY_HUMECTANT = "low-porosity-humectant"
    LOW_POROSITY_BUTTER = "low-porosity-butter"
    MOISTURE_HUMECTANT_OR_EMOLLIENT = "moisture-humectant-or-emollient"
    DEFINITION_FATTY_ALCOHOL = "definition-fatty-alcohol"
    DRY_SCALP_HARSH_SURFACTANT = "dry-scalp-harsh-surfactant"
    TIGHT_CURLS_DRYING_ALCOHOL = "tight-curls-drying-alcohol"
    TIGHT_CURLS_INSOLUBLE_SILICONE = "tight-curls-insoluble-silicone"


class ProfileField(StrEnum):
    CURL_PATTERN = "curlPattern"
    POROSITY = "porosity"
    SCALP = "scalp"
    GOALS = "goals"


ProfileValue = CurlPattern | Porosity | Scalp | Goal


class ScoringRule(ApiModel):
    """Awards `points` once to each ingredient that has any of `functions`.

    The rule applies to a profile whose `profileField` holds any of `profileValues`.
    """

    id: ScoringRuleId
    profile_field: ProfileField
    profile_values: list[ProfileValue]
    functions: list[IngredientFunction]
    points: int


class AvoidGroupRule(ApiModel):
    group: AvoidGroup
    functions: list[IngredientFunction]
    score_cap: int | None = Field(description="Highest score of a product that has this group.")


class ScoringRules(ApiModel):
    version: int = Field(description="Changes with the table, to invalidate cached scores.")
    base_score: int
    min_score: int
    max_score: int
    leading_position_count: int = Field(description="Positions that get `leadingWeight`.")
    leading_weight: float
    trailing_weight: float
    rules: list[ScoringRule]
    avoid_groups: list[AvoidGroupRule]
    avoid_penalty: int = Field(description="Subtracted once for each violated avoid-list entry.")
    great_match_min_score: int
    ok_min_score: int
    red_flag_max_points: int = Field(description="An ingredient with this total or less is red.")
    caution_functions: list[IngredientFunction] = Field(
        description="Functions that are at least amber for every profile."
    )
