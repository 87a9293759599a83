"""Builds the score and the avoid status as SQL expressions, from the rule table."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, Integer, any_, case, cast, false, func, literal, true
from sqlalchemy.dialects.postgresql import TSQUERY

from curlprint.profiles.schemas import AvoidGroup, HairProfile
from curlprint.scoring.match_vector import build_match_query
from curlprint.scoring.models import (
    HALF_POINTS_PER_POINT,
    ScoringColumnsMixin,
    build_avoid_mask,
    get_weight_column_name,
)
from curlprint.scoring.rules import SCORING_RULES, is_rule_applicable

ScoredModel = type[ScoringColumnsMixin]


def build_score(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    """Return the score of a row. It is meaningful only where `is_scorable` is true."""
    # Integer arithmetic rounds half up. Rounding a float would round half to even.
    score: ColumnElement[int] = (_build_half_points(model, profile) + 1) // HALF_POINTS_PER_POINT
    for violation in _build_violations(model, profile):
        score -= case((violation, SCORING_RULES.avoid_penalty), else_=0)

    # LEAST ignores the NULL of a cap that does not apply.
    score_caps = [
        case((_build_group_condition(model, [rule.group]), rule.score_cap))
        for rule in SCORING_RULES.avoid_groups
        if rule.group in profile.avoid and rule.score_cap is not None
    ]
    capped_score = func.least(score, SCORING_RULES.max_score, *score_caps)
    return func.greatest(capped_score, SCORING_RULES.min_score, type_=Integer)


def build_compliant_score(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    """Return a cheaper `build_score` for a query that excludes the avoided rows."""
    return build_score(model, profile.model_copy(update={"avoid": [], "custom_avoid": []}))


def build_avoided_condition(model: ScoredModel, profile: HairProfile) -> ColumnElement[bool]:
    """Return whether a row lists, or may contain, an entry of the profile's avoid-list."""
    has_group = _build_group_condition(model, profile.avoid, include_may_contain=True)
    has_term = build_term_condition(model, profile.custom_avoid, include_may_contain=True)
    # With OR, the planner may run the far slower term match first.
    return case((has_group, true()), else_=has_term)


def build_supported_goal_count(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    goal_count: ColumnElement[int] = literal(0)
    for goal in profile.goals:
        goal_count += cast(any_(model.supported_goals) == goal.value, Integer)
    return goal_count


def build_term_condition(
    model: ScoredModel, terms: Iterable[str], *, include_may_contain: bool = False
) -> ColumnElement[bool]:
    """Return whether one label item of a row has every word of one of `terms`."""
    match_query = build_match_query(terms, include_may_contain=include_may_contain)
    if not match_query:
        return false()
    return model.match_vector.bool_op("@@")(cast(match_query, TSQUERY))


def _build_half_points(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    half_points: ColumnElement[int] = literal(SCORING_RULES.base_score * HALF_POINTS_PER_POINT)
    for rule in SCORING_RULES.rules:
        if is_rule_applicable(rule, profile):
            half_points += getattr(model, get_weight_column_name(rule)) * rule.points
    return half_points


def _build_violations(model: ScoredModel, profile: HairProfile) -> list[ColumnElement[bool]]:
    """Return a condition for each avoid-list entry, because each costs its own penalty."""
    group_violations = [_build_group_condition(model, [group]) for group in profile.avoid]
    term_violations = [build_term_condition(model, [term]) for term in profile.custom_avoid]
    return group_violations + term_violations


def _build_group_condition(
    model: ScoredModel, groups: Iterable[AvoidGroup], *, include_may_contain: bool = False
) -> ColumnElement[bool]:
    row_mask = model.possible_avoid_mask if include_may_contain else model.listed_avoid_mask
    return row_mask.bitwise_and(build_avoid_mask(groups)) != 0
