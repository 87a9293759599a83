"""Runs the steps that turn label text into ordered, matched names."""

import re
from dataclasses import dataclass

from curlprint.labels.fragments import read_fragment
from curlprint.labels.index import IngredientIndex
from curlprint.labels.list_bounds import has_technical_names, select_list_items
from curlprint.labels.matching.items import (
    Fragment,
    ParsedItem,
    Sentence,
    count_recognized,
    flatten_fragments,
)
from curlprint.labels.rejoining import rejoin_hyphenated_words, rejoin_split_names
from curlprint.labels.shared_forms import distribute_shared_forms, expand_vitamin_lists
from curlprint.labels.text.annotations import remove_annotations, separate_statements
from curlprint.labels.text.free_of_statements import remove_free_of_statements
from curlprint.labels.text.list_numbers import replace_list_numbers
from curlprint.labels.text.normalization import normalize_label_text
from curlprint.labels.text.prose import contains_predicate
from curlprint.labels.text.sections import split_at_headings, split_may_contain
from curlprint.labels.text.splitting import split_outside_parentheses, split_sentences

_LINE_BREAK = re.compile("\n")
_WATER_NAME = re.compile(r"(?:aqua|water)\b", re.IGNORECASE)
_MIN_NAMES_UNDER_HEADING = 2
_MIN_NAMES_IN_PREAMBLE = 4


@dataclass(frozen=True, slots=True)
class ParsedLabel:
    ingredients: list[ParsedItem]
    may_contain: list[ParsedItem]


def parse_label(text: str, index: IngredientIndex) -> ParsedLabel:
    text = rejoin_hyphenated_words(normalize_label_text(text), index)
    text = remove_annotations(remove_free_of_statements(text))
    text = separate_statements(replace_list_numbers(text))
    section_texts = split_at_headings(text)
    if len(section_texts) == 1:
        return _parse_section(text, index)
    preamble, *sections = (_parse_section(section_text, index) for section_text in section_texts)
    if _is_preamble_a_list(section_texts[0], preamble, sections):
        sections.insert(0, preamble)
    return ParsedLabel(
        ingredients=[item for section in sections for item in section.ingredients],
        may_contain=[item for section in sections for item in section.may_contain],
    )


def _is_preamble_a_list(text: str, preamble: ParsedLabel, sections: list[ParsedLabel]) -> bool:
    """Tell a list with no heading from marketing or a title such as "Shea Butter & Keratin"."""
    headed_name_count = sum(count_recognized(section.ingredients) for section in sections)
    if headed_name_count < _MIN_NAMES_UNDER_HEADING:
        return True
    if any(_WATER_NAME.match(item.name) for item in preamble.ingredients):
        return True
    if count_recognized(preamble.ingredients) < _MIN_NAMES_IN_PREAMBLE:
        return False
    return has_technical_names(preamble.ingredients) or not contains_predicate(text)


def _parse_section(text: str, index: IngredientIndex) -> ParsedLabel:
    main_list, may_contain_lists = split_may_contain(text)
    return ParsedLabel(
        ingredients=_parse_list(main_list, index),
        may_contain=[item for names in may_contain_lists for item in _parse_list(names, index)],
    )


def _parse_list(text: str, index: IngredientIndex) -> list[ParsedItem]:
    sentences = _read_sentences(text, index)
    items = [item for sentence in sentences for item in flatten_fragments(sentence)]
    if count_recognized(items) == len(items):
        return items
    return select_list_items(rejoin_split_names(sentences, index), index)


def _read_sentences(text: str, index: IngredientIndex) -> list[Sentence]:
    sentences: list[Sentence] = []
    for fragment_texts in split_sentences(expand_vitamin_lists(text)):
        sentences.append([])
        for fragment_text in distribute_shared_forms(fragment_texts, index):
            if "\n" in fragment_text:
                first_line, *other_lines = _read_lines(fragment_text, index)
                sentences[-1].append(first_line)
                sentences += ([line] for line in other_lines)
            else:
                sentences[-1].append(read_fragment(fragment_text, index))
    return sentences


def _read_lines(text: str, index: IngredientIndex) -> list[Fragment]:
    """Read `text` as one wrapped line, or as separate lines if that recognizes as many names."""
    items = read_fragment(text, index)
    if count_recognized(items) == len(items):
        return [items]
    lines = [read_fragment(line, index) for line in split_outside_parentheses(text, _LINE_BREAK)]
    recognized_count = sum(map(count_recognized, lines))
    return lines if recognized_count >= max(count_recognized(items), 1) else [items]
