"""The rule by which a label supports each kind of claim."""

from collections.abc import Callable
from dataclasses import dataclass, field

from curlprint.dictionary.functions import IngredientFunction as Function
from curlprint.labels.match_words import extract_match_words
from curlprint.labels.schemas import ClaimEvidence, ClaimKind, FreeOfGroup, LabelItem
from curlprint.labels.schemas import ClaimReason as Reason
from curlprint.labels.schemas import ClaimStatus as Status

_LEADING_COUNT = 5
_SILICONES = {Function.SILICONE_INSOLUBLE, Function.SILICONE_SOLUBLE}
_MOISTURIZERS = {Function.HUMECTANT, Function.EMOLLIENT}
_PROTEIN_ALTERNATIVES = {Function.AMINO_ACID, Function.CERAMIDE, Function.BOND_BUILDER}
_SMOOTHERS = _SILICONES | {
    Function.FILM_FORMER,
    Function.CONDITIONING_AGENT,
    Function.OIL,
    Function.BUTTER,
}
_HEAVY_FUNCTIONS = {Function.BUTTER, Function.OIL, Function.WAX, Function.SILICONE_INSOLUBLE}
# A cleanser or emulsifier made from coconut does not support "with coconut".
_DERIVATIVE_FUNCTIONS = {Function.SURFACTANT_HARSH, Function.SURFACTANT_MILD, Function.EMULSIFIER}
_GROUP_FUNCTIONS = {
    FreeOfGroup.SULFATES: {Function.SURFACTANT_HARSH},
    FreeOfGroup.SILICONES: _SILICONES,
    FreeOfGroup.FRAGRANCE: {Function.FRAGRANCE},
    FreeOfGroup.PROTEIN: {Function.PROTEIN},
    FreeOfGroup.DRYING_ALCOHOLS: {Function.DRYING_ALCOHOL},
}


@dataclass(frozen=True, slots=True)
class RuleResult:
    status: Status
    reason: Reason
    evidence: list[ClaimEvidence] = field(default_factory=list)


def check_benefit(kind: ClaimKind, items: list[LabelItem]) -> RuleResult:
    """Judge by the recognized `items` alone: an unknown name is no evidence of a benefit."""
    match kind:
        case ClaimKind.MOISTURE:
            return _check_moisture(items)
        case ClaimKind.REPAIR:
            return _check_repair(items)
        case ClaimKind.DEFINITION:
            return _check_presence(_find_functions(items, {Function.FILM_FORMER}))
        case ClaimKind.FRIZZ_CONTROL:
            return _check_frizz_control(items)
        case ClaimKind.VOLUME:
            return _check_volume(items)
        case ClaimKind.DETANGLING:
            return _check_presence(_find_functions(items, {Function.CONDITIONING_AGENT}))
        case _:
            return RuleResult(Status.UNVERIFIABLE, Reason.NOT_CHECKABLE)


def check_named_ingredient(name: str, inci_name: str | None, items: list[LabelItem]) -> RuleResult:
    """Look for the claimed `name`. `inci_name` is its dictionary entry, if it has one."""
    words = extract_match_words(name)

    def is_named_ingredient(item: LabelItem) -> bool:
        # A class of ingredients, such as "amino acids", is named like its function.
        if "-".join(words) in item.functions or (inci_name and item.inci_name == inci_name):
            return True
        is_derivative = not _DERIVATIVE_FUNCTIONS.isdisjoint(item.functions)
        return not is_derivative and set(words).issubset(item.match_words)

    if evidence := _find_items(items, is_named_ingredient):
        return RuleResult(Status.SUPPORTED, Reason.PRESENT, evidence)
    return _check_unknown_items(items) or RuleResult(Status.UNSUPPORTED, Reason.ABSENT)


def check_free_of(
    group: FreeOfGroup, items: list[LabelItem], may_contain: list[LabelItem]
) -> RuleResult:
    if members := _find_items(items, lambda item: _is_group_member(item, group)):
        return RuleResult(Status.UNSUPPORTED, Reason.CONTRADICTED, members)
    if names := [item.name for item in may_contain if _is_group_member(item, group)]:
        evidence = [ClaimEvidence(name=name, position=None) for name in names]
        return RuleResult(Status.UNVERIFIABLE, Reason.MAY_CONTAIN, evidence)
    return _check_unknown_items(items) or _describe_absent_group(group, items)


def _describe_absent_group(group: FreeOfGroup, items: list[LabelItem]) -> RuleResult:
    sulfonates = _find_functions(items, {Function.SURFACTANT_HARSH})
    if group is FreeOfGroup.SULFATES and sulfonates:
        return RuleResult(Status.SUPPORTED, Reason.SULFONATE_PRESENT, sulfonates)
    fatty_alcohols = _find_functions(items, {Function.FATTY_ALCOHOL})
    if group is FreeOfGroup.DRYING_ALCOHOLS and fatty_alcohols:
        return RuleResult(Status.SUPPORTED, Reason.FATTY_ALCOHOL_PRESENT, fatty_alcohols)
    return RuleResult(Status.SUPPORTED, Reason.GROUP_ABSENT)


def _is_group_member(item: LabelItem, group: FreeOfGroup) -> bool:
    if group is FreeOfGroup.PARABENS:
        return _has_word_ending(item, "paraben")
    if group is FreeOfGroup.SULFATES and _has_word_ending(item, "sulfonate"):
        return False
    return not _GROUP_FUNCTIONS[group].isdisjoint(item.functions)


def _has_word_ending(item: LabelItem, ending: str) -> bool:
    return any(word.endswith(ending) for word in item.match_words)


def _check_moisture(items: list[LabelItem]) -> RuleResult:
    if evidence := _find_functions(items[:_LEADING_COUNT], _MOISTURIZERS):
        return RuleResult(Status.SUPPORTED, Reason.IN_FIRST_FIVE, evidence)
    evidence = _find_functions(items, _MOISTURIZERS)
    reason = Reason.ONLY_AFTER_FIRST_FIVE if evidence else Reason.ABSENT
    return RuleResult(Status.UNSUPPORTED, reason, evidence)


def _check_repair(items: list[LabelItem]) -> RuleResult:
    proteins = _find_functions(items, {Function.PROTEIN})
    if not proteins and (evidence := _find_functions(items, _PROTEIN_ALTERNATIVES)):
        return RuleResult(Status.PARTLY_SUPPORTED, Reason.PROTEIN_ALTERNATIVE, evidence)
    return _check_presence(proteins)


def _check_frizz_control(items: list[LabelItem]) -> RuleResult:
    if evidence := _find_functions(items[:_LEADING_COUNT], _SMOOTHERS):
        return RuleResult(Status.SUPPORTED, Reason.IN_FIRST_FIVE, evidence)
    if evidence := _find_functions(items, _SMOOTHERS):
        return RuleResult(Status.PARTLY_SUPPORTED, Reason.ONLY_AFTER_FIRST_FIVE, evidence)
    return RuleResult(Status.UNSUPPORTED, Reason.ABSENT)


def _check_volume(items: list[LabelItem]) -> RuleResult:
    if evidence := _find_functions(items[:_LEADING_COUNT], _HEAVY_FUNCTIONS):
        return RuleResult(Status.UNVERIFIABLE, Reason.HEAVY_IN_FIRST_FIVE, evidence)
    return RuleResult(Status.SUPPORTED, Reason.NO_HEAVY_IN_FIRST_FIVE)


def _check_presence(evidence: list[ClaimEvidence]) -> RuleResult:
    if evidence:
        return RuleResult(Status.SUPPORTED, Reason.PRESENT, evidence)
    return RuleResult(Status.UNSUPPORTED, Reason.ABSENT)


def _check_unknown_items(items: list[LabelItem]) -> RuleResult | None:
    """Return an unverifiable result if `items` has unknown names, which prove no absence."""
    evidence = _find_items(items, lambda item: not item.functions)
    return (
        RuleResult(Status.UNVERIFIABLE, Reason.UNKNOWN_INGREDIENTS, evidence) if evidence else None
    )


def _find_functions(items: list[LabelItem], functions: set[Function]) -> list[ClaimEvidence]:
    return [
        ClaimEvidence(name=item.name, position=position)
        for position, item in enumerate(items, start=1)
        if not functions.isdisjoint(item.functions)
    ]


def _find_items(
    items: list[LabelItem], predicate: Callable[[LabelItem], bool]
) -> list[ClaimEvidence]:
    return [
        ClaimEvidence(name=item.name, position=position)
        for position, item in enumerate(items, start=1)
        if predicate(item)
    ]
