"""Reads what a brand's claim asserts."""

import re
from dataclasses import dataclass

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.schemas import ClaimKind, FreeOfGroup
from curlprint.labels.text.names import remove_qualifiers

_BENEFIT_PATTERNS = {
    ClaimKind.MOISTURE: re.compile(r"\b(?:moistur|hydrat)"),
    ClaimKind.REPAIR: re.compile(r"\b(?:repair|repar|strength|reconstruct|fortif|anti ?breakage)"),
    ClaimKind.DEFINITION: re.compile(r"\b(?:defin(?:e|ing|ition)|hold\b|curl enhanc)"),
    ClaimKind.FRIZZ_CONTROL: re.compile(r"frizz|\bsmooth"),
    ClaimKind.VOLUME: re.compile(r"\b(?:volum|light ?weight|weightless)"),
    ClaimKind.DETANGLING: re.compile(r"\b(?:de ?tangl|tangle free)"),
}
_GROUP_PATTERNS = {
    FreeOfGroup.SULFATES: re.compile(r"\bsulfates?\b"),
    FreeOfGroup.SILICONES: re.compile(r"\b(?:silicone?|cone)s?\b"),
    FreeOfGroup.FRAGRANCE: re.compile(
        r"(?<!synthetic )(?<!artificial )\b(?:fragrance|perfume|parfum)s?\b"
    ),
    FreeOfGroup.PROTEIN: re.compile(r"(?<!wheat )(?<!animal )\bproteins?\b"),
    FreeOfGroup.PARABENS: re.compile(r"\bparabene?s?\b"),
    FreeOfGroup.DRYING_ALCOHOLS: re.compile(r"\balcoh?ols?\b"),
}
_CLAUSE_BOUNDARY = re.compile(r"\b(?:with|(?<!not )contains?|(?:rich|high) in)\b(?! no\b)")
_NEGATED_TEXT = re.compile(
    r"\b(?:no|non|zero|0|without|sans|not contain|free (?:of|from))\b.*|^.*free\b(?! of| from)"
)
_NAME_SEPARATOR = re.compile(r"[,&+]|\band\b", re.IGNORECASE)
_NAME_DECORATION = re.compile(r"\b(?:infused|enriched|rich|based|added|real)\b")


@dataclass(frozen=True, slots=True)
class Assertion:
    """One checkable statement. "Sulfate- and paraben-free" holds two."""

    kind: ClaimKind
    free_of_group: FreeOfGroup | None = None
    ingredient_name: str | None = None


def parse_claim(claim: str, index: IngredientIndex) -> list[Assertion]:
    """Return the assertions of `claim` that a label can confirm or contradict."""
    text = " ".join(extract_words(_NAME_SEPARATOR.sub(" and ", claim)))
    assertions = [
        Assertion(kind) for kind, pattern in _BENEFIT_PATTERNS.items() if pattern.search(text)
    ]
    for clause in _CLAUSE_BOUNDARY.split(text):
        negated_text = " ".join(_NEGATED_TEXT.findall(clause)).replace("free", " ")
        assertions += [
            Assertion(ClaimKind.FREE_OF, free_of_group=group)
            for group, pattern in _GROUP_PATTERNS.items()
            if pattern.search(negated_text)
        ]
        assertions += [
            Assertion(ClaimKind.NAMED_INGREDIENT, ingredient_name=name)
            for name in _find_ingredient_names(_NEGATED_TEXT.sub("", clause), index)
        ]
    return assertions


def _find_ingredient_names(text: str, index: IngredientIndex) -> list[str]:
    candidates = (
        remove_qualifiers(part.split())
        for part in _NAME_SEPARATOR.split(_NAME_DECORATION.sub("", text))
    )
    return [
        " ".join(words)
        for words in candidates
        if index.find_entry_by_words(words)
        or index.plants.is_plant_name(words)
        or words in (["protein"], ["ceramides"], ["amino", "acids"])
    ]
