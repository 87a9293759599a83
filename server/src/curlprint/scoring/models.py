"""The per-product columns from which SQL calculates a score without reading the label."""

from collections.abc import Sequence

from sqlalchemy import SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from curlprint.labels.schemas import ClaimStatus, LabelAnalysis, LabelItem
from curlprint.scoring.match_vector import build_match_vector
from curlprint.scoring.rules import SCORING_RULES
from curlprint.scoring.schemas import ScoringRule

HALF_POINTS_PER_POINT = 2


class ScoringColumnsMixin:
    is_scorable: Mapped[bool]
    rule_weights: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger, zero_indexes=True))
    """For each rule in table order, the position weights of its ingredients, in half points."""
    listed_avoid_groups: Mapped[list[str]] = mapped_column(ARRAY(Text))
    all_avoid_groups: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """`listed_avoid_groups` and the groups of the "may contain" items."""
    supported_goals: Mapped[list[str]] = mapped_column(ARRAY(Text))
    match_vector: Mapped[str] = mapped_column(TSVECTOR)

    def set_scoring_columns(self, analysis: LabelAnalysis) -> None:
        self.is_scorable = analysis.unscored_reason is None
        self.rule_weights = [
            _sum_rule_weights(rule, analysis.ingredients) for rule in SCORING_RULES.rules
        ]
        self.listed_avoid_groups = _find_avoid_groups(analysis.ingredients)
        self.all_avoid_groups = _find_avoid_groups([*analysis.ingredients, *analysis.may_contain])
        self.supported_goals = [
            check.kind.value
            for check in analysis.goal_checks
            if check.status is ClaimStatus.SUPPORTED
        ]
        self.match_vector = build_match_vector(analysis)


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


def _find_avoid_groups(items: Sequence[LabelItem]) -> list[str]:
    functions = {function for item in items for function in item.functions}
    return [
        group_rule.group.value
        for group_rule in SCORING_RULES.avoid_groups
        if not functions.isdisjoint(group_rule.functions)
    ]
