"""The per-product columns from which SQL calculates a score without reading the label."""

from collections.abc import Iterable, Sequence

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.labels.schemas import ClaimStatus, LabelAnalysis, LabelItem
from curlprint.profiles.schemas import AvoidGroup
from curlprint.scoring.match_vector import build_match_vector
from curlprint.scoring.rules import SCORING_RULES
from curlprint.scoring.schemas import ScoringRule

HALF_POINTS_PER_POINT = 2

_BITS_BY_AVOID_GROUP = {
    group_rule.group: 1 << index for index, group_rule in enumerate(SCORING_RULES.avoid_groups)
}


class ScoringColumnsMixin:
    """A ranking reads these for every product, and integers cost half as much as arrays."""

    is_scorable: Mapped[bool]

    # One column per rule: the summed position weights of its ingredients, in half points.
    high_porosity_butter_or_oil_weight: Mapped[int]
    high_porosity_protein_weight: Mapped[int]
    low_porosity_humectant_weight: Mapped[int]
    low_porosity_butter_weight: Mapped[int]
    moisture_humectant_or_emollient_weight: Mapped[int]
    definition_fatty_alcohol_weight: Mapped[int]
    dry_scalp_harsh_surfactant_weight: Mapped[int]
    tight_curls_drying_alcohol_weight: Mapped[int]
    tight_curls_insoluble_silicone_weight: Mapped[int]

    listed_avoid_mask: Mapped[int]
    """A bit for each avoid group that the ingredients belong to."""
    possible_avoid_mask: Mapped[int]
    """`listed_avoid_mask` and the bits of the "may contain" items."""
    supported_goals: Mapped[list[str]] = mapped_column(ARRAY(Text))
    match_vector: Mapped[str] = mapped_column(TSVECTOR)

    def set_scoring_columns(self, analysis: LabelAnalysis) -> None:
        self.is_scorable = analysis.unscored_reason is None
        for rule in SCORING_RULES.rules:
            weight = _sum_rule_weights(rule, analysis.ingredients)
            setattr(self, get_weight_column_name(rule), weight)
        all_items = [*analysis.ingredients, *analysis.may_contain]
        self.listed_avoid_mask = build_avoid_mask(_find_avoid_groups(analysis.ingredients))
        self.possible_avoid_mask = build_avoid_mask(_find_avoid_groups(all_items))
        self.supported_goals = [
            check.kind.value
            for check in analysis.goal_checks
            if check.status is ClaimStatus.SUPPORTED
        ]
        self.match_vector = build_match_vector(analysis)


def get_weight_column_name(rule: ScoringRule) -> str:
    return f"{rule.id.name.lower()}_weight"


def build_avoid_mask(groups: Iterable[AvoidGroup]) -> int:
    return sum(_BITS_BY_AVOID_GROUP[group] for group in set(groups))


def _sum_rule_weights(rule: ScoringRule, items: Sequence[LabelItem]) -> int:
    rule_functions = set(rule.functions)
    weight_sum = sum(
        SCORING_RULES.leading_weight
        if position <= SCORING_RULES.leading_position_count
        else SCORING_RULES.trailing_weight
        for position, item in enumerate(items, start=1)
        if not rule_functions.isdisjoint(item.functions)
    )
    return int(weight_sum * HALF_POINTS_PER_POINT)


def _find_avoid_groups(items: Sequence[LabelItem]) -> list[AvoidGroup]:
    functions = {function for item in items for function in item.functions}
    return [
        group_rule.group
        for group_rule in SCORING_RULES.avoid_groups
        if not functions.isdisjoint(group_rule.functions)
    ]
