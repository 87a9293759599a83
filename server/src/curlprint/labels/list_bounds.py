"""Separates the ingredient list from the marketing, directions and addresses around it."""

from itertools import takewhile

from curlprint.dictionary.functions import IngredientFunction as Function
from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.items import (
    Fragment,
    ParsedItem,
    Sentence,
    count_recognized,
    flatten_fragments,
)
from curlprint.labels.text.names import extract_name_words
from curlprint.labels.text.prose import begins_with_predicate, contains_predicate, is_prose

# Marketing names oils, proteins and vitamins, but seldom ingredients with these functions.
_TECHNICAL_FUNCTIONS = frozenset(
    {
        Function.SOLVENT,
        Function.SURFACTANT_HARSH,
        Function.SURFACTANT_MILD,
        Function.PRESERVATIVE,
        Function.EMULSIFIER,
        Function.THICKENER,
        Function.CONDITIONING_AGENT,
        Function.CHELATOR,
        Function.PH_ADJUSTER,
    }
)
# With this many recognized names, or technical ones, text is a list even if it also holds prose.
_MIN_NAMES_IN_FRAGMENT = 4
_MIN_NAMES_IN_SENTENCE = 5
_MIN_TECHNICAL_NAMES = 2
_MIN_NAMES_BESIDE_BENEFIT_STATEMENT = 3
_MAX_NAMES_IN_BENEFIT_STATEMENT = 8
_MIN_INGREDIENT_WORD_LENGTH = 5


def select_list_items(sentences: list[Sentence], index: IngredientIndex) -> list[ParsedItem]:
    """Return the items of the list. Unknown text inside the list is kept."""
    sentences = _remove_summaries(_remove_benefit_statements(sentences))
    list_indexes = _find_list_sentences(sentences)
    if not list_indexes:
        return [
            item
            for sentence in sentences
            if not _is_prose_fragment(sentence[0])
            for item in flatten_fragments(sentence)
        ]
    start, end = list_indexes[0], list_indexes[-1] + 1
    is_period_separated = end - start > 1 and max(map(len, sentences[start:end])) == 1
    while start > 0 and _extends_list(sentences[start - 1], is_period_separated, index):
        start -= 1
    while end < len(sentences) and _extends_list(sentences[end], is_period_separated, index):
        end += 1
    return _trim_prose([fragment for sentence in sentences[start:end] for fragment in sentence])


def _remove_benefit_statements(sentences: list[Sentence]) -> list[Sentence]:
    """Remove them only beside a plain list, since some labels describe each of their names."""
    other_sentences = [sentence for sentence in sentences if not _is_benefit_statement(sentence)]
    has_plain_list = any(
        count_recognized(flatten_fragments(sentence)) >= _MIN_NAMES_BESIDE_BENEFIT_STATEMENT
        for sentence in other_sentences
    )
    return other_sentences if has_plain_list else sentences


def _is_benefit_statement(sentence: Sentence) -> bool:
    """Detect "Shea butter, keratin and honey nourish hair" and "Keratin: a protein that helps"."""
    items = flatten_fragments(sentence)
    name_count = count_recognized(items)
    if not 0 < name_count <= _MAX_NAMES_IN_BENEFIT_STATEMENT or has_technical_names(items):
        return False
    prose_texts = [item.name for item in items if _is_prose_item(item)]
    if not prose_texts:
        return False
    if name_count == 1 and contains_predicate(" ".join(prose_texts)):
        return True
    # Other prose may be a new sentence, after the end of a list that lacks its period.
    return begins_with_predicate(prose_texts[0], is_mixed_case=not items[0].name.islower())


def _remove_summaries(sentences: list[Sentence]) -> list[Sentence]:
    """Remove each sentence that opens as prose and then only repeats earlier ingredients."""
    kept_sentences = []
    listed_inci_names: set[str] = set()
    for sentence in sentences:
        first_item, *other_items = items = flatten_fragments(sentence)
        is_repetition = all(_get_inci_name(item) in listed_inci_names for item in other_items)
        opens_as_prose = _is_prose_item(first_item)
        if not (opens_as_prose and other_items and is_repetition):
            kept_sentences.append(sentence)
        # Names in prose may be trimmed later, so they do not count as listed.
        if not opens_as_prose:
            listed_inci_names.update(filter(None, map(_get_inci_name, items)))
    return kept_sentences


def _get_inci_name(item: ParsedItem) -> str | None:
    return item.match.entry.inci_name if item.match and item.match.entry else None


def _find_list_sentences(sentences: list[Sentence]) -> list[int]:
    """Return the indexes of the sentences that list names. One that opens as prose needs many."""
    listed_items = [
        flatten_fragments([fragment for fragment in sentence if not _is_prose_fragment(fragment)])
        for sentence in sentences
    ]
    name_counts = list(map(count_recognized, listed_items))
    longest_index = name_counts.index(max(name_counts)) if name_counts else None
    return [
        sentence_index
        for sentence_index, name_count in enumerate(name_counts)
        if name_count > 0
        and (
            sentence_index == longest_index
            or name_count >= _MIN_NAMES_IN_SENTENCE
            or not _is_prose_fragment(sentences[sentence_index][0])
            or has_technical_names(listed_items[sentence_index])
        )
    ]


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
    items = flatten_fragments(fragments)
    start = sum(map(len, fragments[: name_indexes[0]]))
    end = sum(map(len, fragments[: name_indexes[-1] + 1]))
    while items[start].match is None:
        start += 1
    while items[end - 1].match is None:
        end -= 1
    leading_items = _take_until_prose(items[:start][::-1])[::-1]
    return leading_items + items[start:end] + _take_until_prose(items[end:])


def _take_until_prose(items: list[ParsedItem]) -> list[ParsedItem]:
    return list(takewhile(lambda item: not _is_prose_item(item), items))


def _is_prose_fragment(fragment: Fragment) -> bool:
    return (
        any(map(_is_prose_item, fragment))
        and count_recognized(fragment) < _MIN_NAMES_IN_FRAGMENT
        and not has_technical_names(fragment)
    )


def has_technical_names(items: list[ParsedItem]) -> bool:
    technical_names = {
        item.name.lower()
        for item in items
        if item.match and not _TECHNICAL_FUNCTIONS.isdisjoint(item.match.functions)
    }
    return len(technical_names) >= _MIN_TECHNICAL_NAMES


def _is_prose_item(item: ParsedItem) -> bool:
    return item.match is None and is_prose(item.name)
