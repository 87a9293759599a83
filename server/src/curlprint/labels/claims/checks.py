"""Checks a brand's claims, and the goals that no scoring rule covers, against a label."""

from dataclasses import dataclass

from curlprint.labels.claims.rules import (
    RuleResult,
    check_benefit,
    check_free_of,
    check_named_ingredient,
)
from curlprint.labels.claims.wording import Assertion, parse_claim
from curlprint.labels.index import IngredientIndex
from curlprint.labels.schemas import ClaimCheck, ClaimKind, ClaimReason, ClaimStatus, LabelItem

_GOAL_KINDS = (ClaimKind.REPAIR, ClaimKind.FRIZZ_CONTROL, ClaimKind.VOLUME)
_STATUSES_BY_ASCENDING_SUPPORT = (
    ClaimStatus.UNSUPPORTED,
    ClaimStatus.UNVERIFIABLE,
    ClaimStatus.PARTLY_SUPPORTED,
    ClaimStatus.SUPPORTED,
)


@dataclass(frozen=True, slots=True)
class LabelContents:
    ingredients: list[LabelItem]
    may_contain: list[LabelItem]
    is_complete: bool


def check_claim(claim: str, label: LabelContents, index: IngredientIndex) -> ClaimCheck:
    """Check `claim`. One with several assertions gets the result of its least supported one."""
    assertions = parse_claim(claim, index) or [Assertion(ClaimKind.OTHER)]
    return min(
        (_check_assertion(claim, assertion, label, index) for assertion in assertions),
        key=lambda check: _STATUSES_BY_ASCENDING_SUPPORT.index(check.status),
    )


def check_goals(label: LabelContents, index: IngredientIndex) -> list[ClaimCheck]:
    return [_check_assertion(kind.value, Assertion(kind), label, index) for kind in _GOAL_KINDS]


def _check_assertion(
    claim: str, assertion: Assertion, label: LabelContents, index: IngredientIndex
) -> ClaimCheck:
    result = _apply_rule(assertion, label, index)
    return ClaimCheck(
        claim=claim,
        kind=assertion.kind,
        status=result.status,
        reason=result.reason,
        evidence=result.evidence,
        free_of_group=assertion.free_of_group,
    )


def _apply_rule(assertion: Assertion, label: LabelContents, index: IngredientIndex) -> RuleResult:
    if not label.is_complete and assertion.kind is not ClaimKind.OTHER:
        return RuleResult(ClaimStatus.UNVERIFIABLE, ClaimReason.INCOMPLETE_LABEL)
    if assertion.free_of_group:
        return check_free_of(assertion.free_of_group, label.ingredients, label.may_contain)
    if name := assertion.ingredient_name:
        entry = index.find_entry(name)
        return check_named_ingredient(name, entry.inci_name if entry else None, label.ingredients)
    return check_benefit(assertion.kind, label.ingredients)
