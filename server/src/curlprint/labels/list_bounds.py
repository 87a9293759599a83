"""Separates the ingredient list from the marketing, directions and addresses around it."""

from itertools import takewhile

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.items import ParsedItem, count_recognized
from curlprint.labels.text.names import extract_name_words
from curlprint.labels.text.prose import is_prose

Fragment = list[ParsedItem]
Sentence = list[Fragment]

# With this many recognized names, text is a list even if it also holds prose.
_MIN_NAMES_IN_FRAGMENT = 4
_MIN_NAMES_IN_SENTENCE = 5
_MIN_INGREDIENT_WORD_LENGTH = 5


def select_list_items(sentences: list[Sentence], index: IngredientIndex) -> list[ParsedItem]:
    """Return the items of the list. Unknown text inside the list is kept."""
    name_counts = [_count_listed_names(sentence) for sentence in sentences]
    required_count = min(max(name_counts, default=0), _MIN_NAMES_IN_SENTENCE)
    list_indexes = [
        sentence_index
        for sentence_index, name_count in enumerate(name_counts)
        if name_count >= (required_count if _is_prose_fragment(sentences[sentence_index][0]) else 1)
        and name_count > 0
    ]
    if not list_indexes:
        return _flatten_fragments(
            [
                fragment
                for sentence in sentences
                if not _is_prose_fragment(sentence[0])
                for fragment in sentence
            ]
        )
    start, end = list_indexes[0], list_indexes[-1] + 1
    is_period_separated = end - start > 1 and all(len(s) == 1 for s in sentences[start:end])
    while start > 0 and _extends_list(sentences[start - 1], is_period_separated, index):
        start -= 1
    while end < len(sentences) and _extends_list(sentences[end], is_period_separated, index):
        end += 1
    return _trim_prose([fragment for sentence in sentences[start:end] for fragment in sentence])


def _count_listed_names(sentence: Sentence) -> int:
    return count_recognized(
        _flatten_fragments([fragment for fragment in sentence if not _is_prose_fragment(fragment)])
    )


def _extends_list(sentence: Sentence, is_period_separated: bool, index: IngredientIndex) -> bool:
    """Return whether a sentence of unknown names, next to the list, belongs to it."""
    if any(map(_is_prose_fragment, sentence)):
        return False
    words = extract_name_words(sentence[0][0].name)
    return is_period_separated or index.plants.contains_chemical_word(
        [word for word in words if len(word) >= _MIN_INGREDIENT_WORD_LENGTH]
    )


def _trim_prose(fragments: list[Fragment]) -> list[ParsedItem]:
    """Cut the list at the nearest prose before its first name and after its last."""
    name_indexes = [
        fragment_index
        for fragment_index, fragment in enumerate(fragments)
        if count_recognized(fragment) and not _is_prose_fragment(fragment)
    ]
    items = _flatten_fragments(fragments)
    first_offset = sum(map(len, fragments[: name_indexes[0]]))
    end_offset = sum(map(len, fragments[: name_indexes[-1] + 1]))
    while items[first_offset].match is None:
        first_offset += 1
    while items[end_offset - 1].match is None:
        end_offset -= 1
    leading_items = _take_until_prose(items[:first_offset][::-1])[::-1]
    return leading_items + items[first_offset:end_offset] + _take_until_prose(items[end_offset:])


def _take_until_prose(items: list[ParsedItem]) -> list[ParsedItem]:
    return list(takewhile(lambda item: not _is_prose_item(item), items))


def _flatten_fragments(fragments: list[Fragment]) -> list[ParsedItem]:
    return [item for fragment in fragments for item in fragment]


def _is_prose_fragment(fragment: Fragment) -> bool:
    return (
        any(map(_is_prose_item, fragment)) and count_recognized(fragment) < _MIN_NAMES_IN_FRAGMENT
    )


def _is_prose_item(item: ParsedItem) -> bool:
    return item.match is None and is_prose(item.name)
