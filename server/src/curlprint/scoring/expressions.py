"""Builds the score and the avoid status as SQL expressions, from the rule table.

A profile sets the parameters of an expression, and as little of its structure as possible, because
SQLAlchemy compiles each structure and keeps it in memory.
"""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, Integer, any_, case, cast, false, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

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
    if profile.avoid or profile.custom_avoid:
        score = _apply_avoid_list(score, model, profile)
    capped_score = func.least(score, SCORING_RULES.max_score)
    return func.greatest(capped_score, SCORING_RULES.min_score, type_=Integer)


def build_compliant_score(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    """Return a cheaper `build_score` for a query that excludes the avoided rows."""
    return build_score(model, profile.model_copy(update={"avoid": [], "custom_avoid": []}))


def build_avoided_condition(model: ScoredModel, profile: HairProfile) -> ColumnElement[bool]:
    """Return whether a row lists, or may contain, an entry of the profile's avoid-list."""
    has_group = _build_group_condition(model, profile.avoid, include_may_contain=True)
    has_term = build_term_condition(model, profile.custom_avoid)
    # With OR, the planner may run the far slower term match first.
    return case((has_group, true()), else_=has_term)


def build_supported_goal_count(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    goal_count: ColumnElement[int] = literal(0)
    for goal in profile.goals:
        goal_count += cast(any_(model.supported_goals) == goal.value, Integer)
    return goal_count


def build_term_condition(model: ScoredModel, terms: Iterable[str]) -> ColumnElement[bool]:
    """Return whether one listed or "may contain" item has every word of one of `terms`."""
    match_query = build_match_query(terms, include_may_contain=True)
    if not match_query:
        return false()
    return model.match_vector.bool_op("@@")(cast(match_query, TSQUERY))


def _build_half_points(model: ScoredModel, profile: HairProfile) -> ColumnElement[int]:
    half_points: ColumnElement[int] = literal(SCORING_RULES.base_score * HALF_POINTS_PER_POINT)
    for rule in SCORING_RULES.rules:
        points = rule.points if is_rule_applicable(rule, profile) else 0
        half_points += getattr(model, get_weight_column_name(rule)) * points
    return half_points


def _apply_avoid_list(
    score: ColumnElement[int], model: ScoredModel, profile: HairProfile
) -> ColumnElement[int]:
    """Subtract a penalty for each avoid-list entry that a row lists, then apply the score caps."""
    violation_count = _build_term_count(model, profile.custom_avoid)
    score_caps = []
    for rule in SCORING_RULES.avoid_groups:
        is_violated = _build_group_condition(model, {rule.group}.intersection(profile.avoid))
        violation_count += cast(is_violated, Integer)
        if rule.score_cap is not None:
            score_caps.append(case((is_violated, rule.score_cap)))
    # LEAST ignores the NULL of a cap that does not apply.
    return func.least(score - violation_count * SCORING_RULES.avoid_penalty, *score_caps)


def _build_term_count(model: ScoredModel, terms: Iterable[str]) -> ColumnElement[int]:
    match_queries = [
        match_query
        for term in terms
        if (match_query := build_match_query([term], include_may_contain=False))
    ]
    if not match_queries:
        return literal(0)
    each_query = func.unnest(cast(match_queries, ARRAY(TSQUERY))).column_valued()
    is_match = model.match_vector.bool_op("@@")(each_query)
    return select(func.count()).where(is_match).correlate(model).scalar_subquery()


def _build_group_condition(
    model: ScoredModel, groups: Iterable[AvoidGroup], *, include_may_contain: bool = False
) -> ColumnElement[bool]:
    row_mask = model.possible_avoid_mask if include_may_contain else model.listed_avoid_mask
    return row_mask.bitwise_and(build_avoid_mask(groups)) != 0
