"""Suggests dictionary names for the printed names that a member should check."""

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.misspellings import find_misspelled_entry
from curlprint.labels.schemas import DoubtfulName, LabelAnalysis, LabelItem, MatchKind
from curlprint.labels.text.names import extract_name_words

_MAX_SUGGESTION_COUNT = 3
_CHARACTERS_PER_EDIT = 3


def list_doubtful_names(analysis: LabelAnalysis, index: IngredientIndex) -> list[DoubtfulName]:
    """Return each distinct unknown or misspelled name with its suggestions, in label order."""
    items_by_name = {
        item.name: item
        for item in analysis.ingredients + analysis.may_contain
        if _is_doubtful(item, index)
    }
    return [
        DoubtfulName(name=name, suggestions=_suggest_names(item, index))
        for name, item in items_by_name.items()
    ]


def _is_doubtful(item: LabelItem, index: IngredientIndex) -> bool:
    if item.match_kind is MatchKind.INFERRED:
        # A family rule also accepts some misspellings, such as "Behetrimonium Chloride".
        return find_misspelled_entry(extract_name_words(item.name), index) is not None
    return item.match_kind is not MatchKind.EXACT


def _suggest_names(item: LabelItem, index: IngredientIndex) -> list[str]:
    """Return the closest name of each of the closest entries."""
    words = extract_name_words(item.name)
    max_distance = sum(map(len, words)) // _CHARACTERS_PER_EDIT
    texts_by_inci_name: dict[str, str] = {}
    for name, _ in index.find_similar_names(words, max_distance):
        texts_by_inci_name.setdefault(name.entry.inci_name, name.text)
    matched_texts = (
        [texts_by_inci_name.pop(item.inci_name, item.inci_name)] if item.inci_name else []
    )
    return [*matched_texts, *texts_by_inci_name.values()][:_MAX_SUGGESTION_COUNT]
