"""Family rules for plant oils, butters, waxes and extracts that the dictionary lacks."""

import re

from curlprint.dictionary.functions import IngredientFunction as Function
from curlprint.labels.matching.items import Match
from curlprint.labels.matching.plants import (
    PLANT_FORMS,
    PLANT_PARTS,
    PlantVocabulary,
    get_plant_words,
)
from curlprint.labels.text.prose import PROSE_WORDS

_CARRIER_OIL = Match.from_family(
    "a plant oil, which softens hair and slows moisture loss", Function.OIL, Function.EMOLLIENT
)
_ESSENTIAL_OIL = Match.from_family("an essential oil, used for its scent", Function.FRAGRANCE)
_SCENT = Match.from_family("a perfume made to smell like a plant", Function.FRAGRANCE)
_BUTTER = Match.from_family(
    "a plant butter, which softens hair and seals in moisture", Function.BUTTER, Function.EMOLLIENT
)
_WAX = Match.from_family("a plant wax, which adds body and hold", Function.WAX)
_EXTRACT = Match.from_family(
    "a plant ingredient, usually added in a small amount", Function.BOTANICAL_EXTRACT
)

_MAX_PLANT_WORD_COUNT = 6
# Other forms also begin plant names: "Water Lily", "Milk Thistle".
_FINAL_FORMS = frozenset({"oil", "butter", "extract", "powder", "juice"})
_SCENT_NAME = re.compile(r"(?P<plant>.+) (?:fragrance|scent|flavou?r)(?: oil)?")
_LATIN_BINOMIAL = re.compile(
    r"[a-z]{2,}(?:a|us|um|is|on|es|as|os|ix|ex|ax|go|er|e) [a-z]{2,}(?:a|us|um|is|i|ae|ns|des|le)\b"
)
_FATTY_PARTS = frozenset({"seed", "kernel", "nut", "germ", "bran", "pulp", "bean", "hydrogenated"})
_AROMATIC_PART = re.compile(
    r"\b(?:leaf|flower|blossom|bud|peel|bark|wood|herb|twig|branch|needle|rhizome|resin|balsam)\b"
)
# Genera whose seeds and fruits are distilled for scent, not pressed for fat.
_SPICE_GENUS = re.compile(
    r"\b(?:amomum|anethum|angelica|apium|carum|coriandrum|cuminum|elettaria|foeniculum|illicium"
    r"|juniperus|litsea|myristica|petroselinum|pimenta|pimpinella|piper|schinus|zanthoxylum)\b"
)


def infer_botanical_family(words: list[str], plants: PlantVocabulary) -> Match | None:
    """Return the family of a name made of a plant, then optionally its part and its form."""
    if scent_name := _SCENT_NAME.fullmatch(" ".join(words)):
        return _SCENT if plants.is_plant_name(scent_name["plant"].split()) else None
    if not _is_botanical_name(words, plants):
        return None
    match words[-1]:
        case "oil" | "oils":
            return _classify_oil(words, plants)
        case "absolute":
            return _ESSENTIAL_OIL
        case "butter" | "butters":
            return _BUTTER
        case "wax" | "cera":
            return _WAX
        case _:
            return _EXTRACT


def _is_botanical_name(words: list[str], plants: PlantVocabulary) -> bool:
    if words[-1] not in PLANT_FORMS and words[-1] not in PLANT_PARTS:
        return plants.is_plant_name(words)
    plant_words = get_plant_words(words)
    if (
        not 0 < len(plant_words) <= _MAX_PLANT_WORD_COUNT
        or not all(map(str.isalpha, plant_words))
        or not PROSE_WORDS.isdisjoint(plant_words)
        or plants.contains_chemical_word(plant_words)
        or _continues_after_form(words)
    ):
        return False
    has_part_and_form = words[-1] in PLANT_FORMS and words[-2] in PLANT_PARTS
    return (
        has_part_and_form
        or plants.contains_plant_name(plant_words)
        or _LATIN_BINOMIAL.match(" ".join(plant_words)) is not None
    )


def _continues_after_form(words: list[str]) -> bool:
    """Return whether a second name follows the first, as in "Olive Oil Nettle Extract"."""
    form_index = next((i for i, word in enumerate(words) if word in _FINAL_FORMS), len(words))
    return bool(get_plant_words(words[form_index:]))


def _classify_oil(words: list[str], plants: PlantVocabulary) -> Match | None:
    """Tell a carrier oil from an essential oil. Return None when the name does not show which."""
    name = " ".join(words)
    if "essential" in words or _SPICE_GENUS.search(name):
        return _ESSENTIAL_OIL
    if not _FATTY_PARTS.isdisjoint(words):
        return _CARRIER_OIL
    known_functions = plants.get_oil_functions(get_plant_words(words))
    if Function.FRAGRANCE in known_functions or "citrus" in words:
        return _ESSENTIAL_OIL
    if Function.OIL in known_functions:
        return _CARRIER_OIL
    if _AROMATIC_PART.search(name):
        return _ESSENTIAL_OIL
    return _CARRIER_OIL if "fruit" in words else None
