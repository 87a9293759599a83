"""Looks up dictionary entries by name."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from curlprint.ingredients.dictionary import IngredientEntry
from curlprint.labels.match_words import extract_match_words, extract_words
from curlprint.labels.matching.plants import PlantVocabulary, get_plant_words
from curlprint.labels.text.splitting import PARENTHETICAL


@dataclass(frozen=True, slots=True)
class IndexedName:
    """One of an entry's names: its INCI name, its common name or an alias."""

    text: str
    words: list[str]
    entry: IngredientEntry


class IngredientIndex:
    """An immutable index. Names compare by their letters and digits, whatever lies between."""

    def __init__(self, entries: Iterable[IngredientEntry]) -> None:
        entries = list(entries)
        names = _list_names(entries)
        self._names_by_key = {_build_key(name.words): name for name in names}
        self._keys_by_length: dict[int, list[str]] = defaultdict(list)
        for key in self._names_by_key:
            self._keys_by_length[len(key)].append(key)
        self._names_by_inci_name: dict[str, list[IndexedName]] = defaultdict(list)
        self._keys_by_word: dict[str, list[str]] = defaultdict(list)
        self._inci_names_by_word: dict[str, set[str]] = defaultdict(set)
        for name in names:
            self._names_by_inci_name[name.entry.inci_name].append(name)
            for word in name.words:
                self._keys_by_word[word].append(_build_key(name.words))
                self._inci_names_by_word[word].add(name.entry.inci_name)
        self._match_words_by_inci_name = {
            entry.inci_name: extract_entry_match_words(entry) for entry in entries
        }
        self._entries_by_spelling = {
            name.text.lower(): self._names_by_key[_build_key(name.words)].entry for name in names
        }
        self._match_words_by_spelling = {
            spelling: self._build_item_match_words(spelling, entry)
            for spelling, entry in self._entries_by_spelling.items()
        }
        self.words = frozenset(self._inci_names_by_word)
        self.first_words = frozenset(name.words[0] for name in names)
        self.final_words = frozenset(name.words[-1] for name in names)
        self.plants = PlantVocabulary((name.words, name.entry) for name in names)

    def find_entry(self, name: str) -> IngredientEntry | None:
        """Return the entry that has `name` as its INCI name, common name or alias."""
        return self.find_entry_by_words(extract_words(name))

    def find_entry_by_spelling(self, name: str) -> IngredientEntry | None:
        """A faster `find_entry` for a `name` that differs from the dictionary's only in case."""
        return self._entries_by_spelling.get(name.lower())

    def find_entry_by_words(self, words: list[str]) -> IngredientEntry | None:
        name = self._names_by_key.get(_build_key(words))
        return name.entry if name else None

    def find_entry_by_mixed_names(self, words: list[str]) -> IngredientEntry | None:
        """Return the entry for one of its names mixed with words of its other names.

        Examples are "water aqua eau" and "cocos nucifera coconut oil".
        """
        word_set = set(words)
        if not word_set or not word_set <= self.words:
            return None
        inci_names = set.intersection(*(self._inci_names_by_word[word] for word in word_set))
        for inci_name in sorted(inci_names):
            for name in self._names_by_inci_name[inci_name]:
                if word_set.issuperset(name.words):
                    return name.entry
        return None

    def find_similar_names(
        self, words: list[str], max_distance: int, *, correct_words: Sequence[str] = ()
    ) -> list[tuple[IndexedName, int]]:
        """Return the names within `max_distance` edits and their distances, closest first.

        `correct_words`, a subset of `self.words`, limits the search to names with their rarest.
        """
        key = _build_key(words)
        if correct_words:
            candidate_keys = min((self._keys_by_word[word] for word in correct_words), key=len)
        else:
            candidate_keys = []
            for length in range(len(key) - max_distance, len(key) + max_distance + 1):
                candidate_keys += self._keys_by_length.get(length, ())
        results = process.extract(
            key, candidate_keys, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        return [(self._names_by_key[key], int(distance)) for key, distance, _ in results]

    def get_entry_match_words(self, entry: IngredientEntry) -> list[str]:
        return self._match_words_by_inci_name[entry.inci_name]

    def get_item_match_words(self, name: str, entry: IngredientEntry) -> list[str]:
        """Return the match words of the printed `name` and of `entry`, to which it was matched."""
        match_words = self._match_words_by_spelling.get(name.lower())
        return match_words or self._build_item_match_words(name, entry)

    def _build_item_match_words(self, name: str, entry: IngredientEntry) -> list[str]:
        return sorted({*extract_match_words(name), *self.get_entry_match_words(entry)})


def extract_entry_match_words(entry: IngredientEntry) -> list[str]:
    """Return the match words that `entry` contributes to a label item."""
    # Only aliases with one distinctive word count ("SLS", "Linseed Oil"). The words of longer ones
    # combine into other names: "Black Castor Oil" would make castor seed oil a black seed oil.
    alias_words = [get_plant_words(extract_words(alias)) for alias in entry.aliases]
    distinctive_words = [words[0] for words in alias_words if len(words) == 1]
    return extract_match_words(
        " ".join([entry.inci_name, entry.common_name or "", *entry.keywords, *distinctive_words])
    )


def _build_key(words: list[str]) -> str:
    return "".join(words).replace("hydrolysed", "hydrolyzed")


def _list_names(entries: list[IngredientEntry]) -> list[IndexedName]:
    """Return every name, in ascending priority for a key that several entries share."""
    texts = [
        *((entry.common_name, entry) for entry in entries if entry.common_name),
        *((alias, entry) for entry in entries for alias in entry.aliases),
        *((entry.inci_name, entry) for entry in entries),
    ]
    shortened_texts = [
        (" ".join(PARENTHETICAL.sub(" ", text).split()), entry)
        for text, entry in texts
        if " (" in text
    ]
    names = (
        IndexedName(text, extract_words(text), entry) for text, entry in shortened_texts + texts
    )
    return [name for name in names if name.words]
