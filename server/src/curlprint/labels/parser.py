"""Runs the steps that turn label text into ordered, matched names."""

import re
from dataclasses import dataclass

from curlprint.labels.fragments import read_fragment
from curlprint.labels.index import IngredientIndex
from curlprint.labels.list_bounds import Fragment, Sentence, select_list_items
from curlprint.labels.matching.items import ParsedItem, count_recognized
from curlprint.labels.matching.names import match_name
from curlprint.labels.shared_forms import distribute_shared_forms
from curlprint.labels.text.annotations import remove_annotations, separate_statements
from curlprint.labels.text.free_of_statements import remove_free_of_statements
from curlprint.labels.text.names import extract_name_words
from curlprint.labels.text.normalization import normalize_label_text
from curlprint.labels.text.sections import split_sections
from curlprint.labels.text.splitting import split_outside_parentheses, split_sentences

_LINE_BREAK = re.compile("\n")


@dataclass(frozen=True, slots=True)
class ParsedLabel:
    ingredients: list[ParsedItem]
    may_contain: list[ParsedItem]


def parse_label(text: str, index: IngredientIndex) -> ParsedLabel:
    text = remove_annotations(remove_free_of_statements(normalize_label_text(text)))
    sections = split_sections(separate_statements(text))
    return ParsedLabel(
        ingredients=_parse_list(sections.ingredients, index),
        may_contain=_parse_list(sections.may_contain, index),
    )


def _parse_list(text: str, index: IngredientIndex) -> list[ParsedItem]:
    sentences: list[Sentence] = []
    for fragment_texts in split_sentences(text):
        sentences.append([])
        for fragment_text in distribute_shared_forms(fragment_texts, index):
            first_line, *other_lines = _read_lines(fragment_text, index)
            sentences[-1].append(first_line)
            sentences += ([line] for line in other_lines)
    return select_list_items(_rejoin_split_names(sentences, index), index)


def _read_lines(text: str, index: IngredientIndex) -> list[Fragment]:
    """Read `text` as one wrapped line, or as separate lines if that recognizes as many names."""
    items = read_fragment(text, index)
    if "\n" not in text or count_recognized(items) == len(items):
        return [items]
    lines = [read_fragment(line, index) for line in split_outside_parentheses(text, _LINE_BREAK)]
    recognized_count = sum(map(count_recognized, lines))
    return lines if recognized_count >= max(count_recognized(items), 1) else [items]


def _rejoin_split_names(sentences: list[Sentence], index: IngredientIndex) -> list[Sentence]:
    """Undo a stray separator inside a name, as in "Cetearyl, Alcohol". Drop empty fragments."""
    previous_fragment: Fragment = []
    for sentence in sentences:
        for fragment in filter(None, sentence):
            if previous_fragment and (
                item := _join_items(previous_fragment[-1], fragment[0], index)
            ):
                previous_fragment[-1] = item
                del fragment[0]
            previous_fragment = fragment or previous_fragment
    return [list(filter(None, sentence)) for sentence in sentences if any(sentence)]


def _join_items(first: ParsedItem, second: ParsedItem, index: IngredientIndex) -> ParsedItem | None:
    if first.match and second.match:
        return None
    name = f"{first.name} {second.name}"
    item = ParsedItem(name, match_name(extract_name_words(name), index))
    if item.match is None:
        return None
    if known_match := first.match or second.match:
        is_other_entry = item.match.entry is not None and item.match.entry is not known_match.entry
        return item if is_other_entry else None
    return item if item.match.entry or item.warning_functions else None
