"""The rule table: the single definition of the score, for both the app and the SQL filters."""

from curlprint.dictionary.functions import IngredientFunction as Function
from curlprint.profiles.schemas import AvoidGroup, CurlPattern, Goal, HairProfile, Porosity, Scalp
from curlprint.scoring.schemas import (
    AvoidGroupRule,
    ProfileField,
    ProfileValue,
    ScoringRule,
    ScoringRuleId,
    ScoringRules,
)

_TIGHT_CURL_PATTERNS: list[ProfileValue] = [CurlPattern(name) for name in ("3C", "4A", "4B", "4C")]

# After a change, increment `version` and run `catalog reanalyze`. A new rule also needs a weight
# column in `scoring.models`.
SCORING_RULES = ScoringRules(
    version=1,
    base_score=60,
    min_score=0,
    max_score=100,
    leading_position_count=5,
    leading_weight=1.0,
    trailing_weight=0.5,
    rules=[
        ScoringRule(
            id=ScoringRuleId.HIGH_POROSITY_BUTTER_OR_OIL,
            profile_field=ProfileField.POROSITY,
            profile_values=[Porosity.HIGH],
            functions=[Function.BUTTER, Function.OIL],
            points=6,
        ),
        ScoringRule(
            id=ScoringRuleId.HIGH_POROSITY_PROTEIN,
            profile_field=ProfileField.POROSITY,
            profile_values=[Porosity.HIGH],
            functions=[Function.PROTEIN],
            points=4,
        ),
        ScoringRule(
            id=ScoringRuleId.LOW_POROSITY_HUMECTANT,
            profile_field=ProfileField.POROSITY,
            profile_values=[Porosity.LOW],
            functions=[Function.HUMECTANT],
            points=5,
        ),
        ScoringRule(
            id=ScoringRuleId.LOW_POROSITY_BUTTER,
            profile_field=ProfileField.POROSITY,
            profile_values=[Porosity.LOW],
            functions=[Function.BUTTER],
            points=-4,
        ),
        ScoringRule(
            id=ScoringRuleId.MOISTURE_HUMECTANT_OR_EMOLLIENT,
            profile_field=ProfileField.GOALS,
            profile_values=[Goal.MOISTURE],
            functions=[Function.HUMECTANT, Function.EMOLLIENT],
            points=4,
        ),
        ScoringRule(
            id=ScoringRuleId.DEFINITION_FATTY_ALCOHOL,
            profile_field=ProfileField.GOALS,
            profile_values=[Goal.DEFINITION],
            functions=[Function.FATTY_ALCOHOL],
            points=3,
        ),
        ScoringRule(
            id=ScoringRuleId.DRY_SCALP_HARSH_SURFACTANT,
            profile_field=ProfileField.SCALP,
            profile_values=[Scalp.DRY],
            functions=[Function.SURFACTANT_HARSH],
            points=-10,
        ),
        ScoringRule(
            id=ScoringRuleId.TIGHT_CURLS_DRYING_ALCOHOL,
            profile_field=ProfileField.CURL_PATTERN,
            profile_values=_TIGHT_CURL_PATTERNS,
            functions=[Function.DRYING_ALCOHOL],
            points=-8,
        ),
        ScoringRule(
            id=ScoringRuleId.TIGHT_CURLS_INSOLUBLE_SILICONE,
            profile_field=ProfileField.CURL_PATTERN,
            profile_values=_TIGHT_CURL_PATTERNS,
            functions=[Function.SILICONE_INSOLUBLE],
            points=-6,
        ),
    ],
    avoid_groups=[
        AvoidGroupRule(
            group=AvoidGroup.SULFATES, functions=[Function.SURFACTANT_HARSH], score_cap=50
        ),
        AvoidGroupRule(
            group=AvoidGroup.SILICONES,
            functions=[Function.SILICONE_INSOLUBLE, Function.SILICONE_SOLUBLE],
            score_cap=None,
        ),
        AvoidGroupRule(group=AvoidGroup.FRAGRANCE, functions=[Function.FRAGRANCE], score_cap=None),
        AvoidGroupRule(group=AvoidGroup.PROTEIN, functions=[Function.PROTEIN], score_cap=None),
        AvoidGroupRule(
            group=AvoidGroup.DRYING_ALCOHOLS, functions=[Function.DRYING_ALCOHOL], score_cap=None
        ),
    ],
    avoid_penalty=25,
    great_match_min_score=75,
    ok_min_score=50,
    red_flag_max_points=-6,
    caution_functions=[
        Function.SURFACTANT_HARSH,
        Function.DRYING_ALCOHOL,
        Function.SILICONE_INSOLUBLE,
        Function.FRAGRANCE,
    ],
)


def is_rule_applicable(rule: ScoringRule, profile: HairProfile) -> bool:
    values_by_field: dict[ProfileField, set[ProfileValue]] = {
        ProfileField.CURL_PATTERN: {profile.curl_pattern},
        ProfileField.POROSITY: {profile.porosity},
        ProfileField.SCALP: {profile.scalp},
        ProfileField.GOALS: set(profile.goals),
    }
    return not values_by_field[rule.profile_field].isdisjoint(rule.profile_values)
