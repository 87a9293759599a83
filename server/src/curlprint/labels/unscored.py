"""Decides whether a product gets no score."""

import re

from curlprint.dictionary.functions import IngredientFunction
from curlprint.labels.match_words import extract_words
from curlprint.labels.schemas import LabelItem, UnscoredReason

_WATER_INCI_NAMES = ("Aqua", "Water")
_RELAXER_NAME = re.compile(r"\b(?:relaxers?|lye|defrisant|defrisage|texturizer (?:kit|system))\b")
_AFTERCARE_NAME = re.compile(r"\b(?:(?:post|pre|after|for) relaxers?|neutrali[sz]ing shampoo$)")


def determine_unscored_reason(
    ingredients: list[LabelItem], may_contain: list[LabelItem], product_name: str
) -> UnscoredReason | None:
    if not ingredients:
        return UnscoredReason.INGREDIENTS_UNKNOWN
    if _is_incomplete(ingredients):
        return UnscoredReason.INCOMPLETE_LABEL
    # A range of dyes often shares one label, with the precursors under "may contain".
    functions = {function for item in ingredients + may_contain for function in item.functions}
    if IngredientFunction.CHEMICAL_TREATMENT in functions or _is_relaxer_name(product_name):
        return UnscoredReason.CHEMICAL_TREATMENT
    return None


def _is_incomplete(ingredients: list[LabelItem]) -> bool:
    unknown_count = len([item for item in ingredients if not item.functions])
    return 2 * unknown_count > len(ingredients) or all(
        item.inci_name in _WATER_INCI_NAMES for item in ingredients
    )


def _is_relaxer_name(product_name: str) -> bool:
    name = " ".join(extract_words(product_name))
    return bool(_RELAXER_NAME.search(name)) and not _AFTERCARE_NAME.search(name)
