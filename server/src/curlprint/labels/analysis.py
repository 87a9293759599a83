"""Turns label text into a `LabelAnalysis`."""

from collections.abc import Sequence

from curlprint.errors import ErrorCode
from curlprint.labels.claims.checks import LabelContents, check_claim, check_goals
from curlprint.labels.errors import LabelLimitError
from curlprint.labels.index import IngredientIndex
from curlprint.labels.keywords import infer_keywords
from curlprint.labels.match_words import extract_match_words
from curlprint.labels.matching.items import Match, ParsedItem
from curlprint.labels.parser import ParsedLabel, parse_label
from curlprint.labels.schemas import (
    MAX_INGREDIENT_COUNT,
    MAX_LABEL_LENGTH,
    LabelAnalysis,
    LabelItem,
    MatchKind,
    UnscoredReason,
)
from curlprint.labels.unscored import determine_unscored_reason

PARSER_VERSION = 4
"""Increment when the same text and dictionary give a different analysis."""


def analyze_label(
    text: str, index: IngredientIndex, *, product_name: str = "", claims: Sequence[str] = ()
) -> LabelAnalysis:
    """Read `text` and check `claims` against it. Raise `LabelLimitError` past a limit."""
    parsed_label = _parse_within_limits(text, index)
    ingredients = [_build_label_item(item, index) for item in parsed_label.ingredients]
    may_contain = [_build_label_item(item, index) for item in parsed_label.may_contain]
    unscored_reason = determine_unscored_reason(ingredients, may_contain, product_name)
    is_complete = unscored_reason in (None, UnscoredReason.CHEMICAL_TREATMENT)
    contents = LabelContents(ingredients, may_contain, is_complete)
    return LabelAnalysis(
        ingredients=ingredients,
        may_contain=may_contain,
        unscored_reason=unscored_reason,
        claim_checks=[check_claim(claim, contents, index) for claim in claims],
        goal_checks=check_goals(contents, index),
    )


def _parse_within_limits(text: str, index: IngredientIndex) -> ParsedLabel:
    if len(text) > MAX_LABEL_LENGTH:
        raise LabelLimitError(
            ErrorCode.LABEL_TOO_LONG,
            f"label text must have <= {MAX_LABEL_LENGTH} characters, got {len(text)}",
        )
    parsed_label = parse_label(text, index)
    item_count = len(parsed_label.ingredients) + len(parsed_label.may_contain)
    if item_count > MAX_INGREDIENT_COUNT:
        raise LabelLimitError(
            ErrorCode.TOO_MANY_INGREDIENTS,
            f"label text must have <= {MAX_INGREDIENT_COUNT} ingredients, got {item_count}",
        )
    return parsed_label


def _build_label_item(item: ParsedItem, index: IngredientIndex) -> LabelItem:
    match = item.match
    if match is None or match.entry is None:
        return _build_item_without_entry(item.name, match)
    return LabelItem(
        name=item.name,
        functions=list(match.functions),
        match_words=list(item.match_words or index.build_item_match_words(item.name, match.entry)),
        inci_name=match.entry.inci_name,
        common_name=match.entry.common_name,
        explanation=match.explanation,
        match_kind=match.kind,
    )


def _build_item_without_entry(name: str, match: Match | None) -> LabelItem:
    return LabelItem(
        name=name,
        functions=list(match.functions) if match else [],
        match_words=sorted({*extract_match_words(name), *infer_keywords(name)}),
        inci_name=None,
        common_name=None,
        explanation=match.explanation if match else None,
        match_kind=match.kind if match else MatchKind.UNKNOWN,
    )
