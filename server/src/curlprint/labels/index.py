"""Looks up dictionary entries by name."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

from curlprint.dictionary.entries import IngredientEntry
from curlprint.labels.match_words import extract_match_words, extract_words
from curlprint.labels.matching.items import Match, ParsedItem
from curlprint.labels.matching.plants import PlantVocabulary, get_plant_words
from curlprint.labels.matching.spellings import IndexedName, list_combined_spellings, list_names

# Characters that text recognition confuses, as in "PEG-4O" and "Cl 77891".
_HOMOGLYPHS = str.maketrans("01l", "oii")


class IngredientIndex:
    """An immutable index. Names compare by their letters and digits, whatever lies between."""

    def __init__(self, entries: Iterable[IngredientEntry]) -> None:
        entries = list(entries)
        names = list_names(entries)
        self._index_keys(names)
        self._index_words(names)
        self._index_spellings(entries, names)
        self.words = frozenset(self._inci_names_by_word)
        self.first_words = frozenset(name.words[0] for name in names)
        self.final_words = frozenset(name.words[-1] for name in names)
        self.plants = PlantVocabulary((name.words, name.entry) for name in names)

    def find_entry(self, name: str) -> IngredientEntry | None:
        """Return the entry that has `name` as its INCI name, common name or alias."""
        return self.find_entry_by_words(extract_words(name))

    def find_item_by_spelling(self, name: str) -> ParsedItem | None:
        """Read most printed names in one lookup: those that differ from ours only in case."""
        item = self._items_by_spelling.get(name.lower())
        return ParsedItem(name, item.match, item.match_words) if item else None

    def find_entry_by_words(self, words: list[str]) -> IngredientEntry | None:
        name = self._names_by_key.get(_build_key(words))
        return name.entry if name else None

    def find_entry_by_homoglyphs(self, words: list[str]) -> IngredientEntry | None:
        """Return the entry with a name that looks like `words`, as "PEG-40" does "PEG-4O"."""
        return self._entries_by_homoglyph_key.get(_build_key(words).translate(_HOMOGLYPHS))

    def find_entry_by_mixed_names(self, words: list[str]) -> IngredientEntry | None:
        """Return the entry for one of its names mixed with words of its other names.

        Examples are "water aqua eau" and "cocos nucifera coconut oil".
        """
        if not words or not self.words.issuperset(words):
            return None
        word_set = set(words)
        inci_names = set.intersection(*[self._inci_names_by_word[word] for word in words])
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

    def build_item_match_words(self, name: str, entry: IngredientEntry) -> list[str]:
        """Return the match words of the printed `name` and of `entry`, to which it was matched."""
        return sorted({*extract_match_words(name), *self.get_entry_match_words(entry)})

    def _index_keys(self, names: list[IndexedName]) -> None:
        self._names_by_key = {_build_key(name.words): name for name in names}
        self._entries_by_homoglyph_key = {
            key.translate(_HOMOGLYPHS): name.entry for key, name in self._names_by_key.items()
        }
        self._keys_by_length: dict[int, list[str]] = defaultdict(list)
        for key in self._names_by_key:
            self._keys_by_length[len(key)].append(key)

    def _index_words(self, names: list[IndexedName]) -> None:
        self._names_by_inci_name: dict[str, list[IndexedName]] = defaultdict(list)
        self._keys_by_word: dict[str, list[str]] = defaultdict(list)
        self._inci_names_by_word: dict[str, set[str]] = defaultdict(set)
        for name in names:
            self._names_by_inci_name[name.entry.inci_name].append(name)
            for word in name.words:
                self._keys_by_word[word].append(_build_key(name.words))
                self._inci_names_by_word[word].add(name.entry.inci_name)

    def _index_spellings(self, entries: list[IngredientEntry], names: list[IndexedName]) -> None:
        self._match_words_by_inci_name = {
            entry.inci_name: extract_entry_match_words(entry) for entry in entries
        }
        entries_by_spelling = {
            spelling.lower(): entry
            for entry in entries
            for spelling in list_combined_spellings(entry)
        }
        for name in names:
            entry = self._names_by_key[_build_key(name.words)].entry
            entries_by_spelling[name.text.lower()] = entry
        self._items_by_spelling = {
            text: ParsedItem(
                text, Match.from_entry(entry), self.build_item_match_words(text, entry)
            )
            for text, entry in entries_by_spelling.items()
        }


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
