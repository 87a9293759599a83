"""The vocabulary of botanical names, taken from the dictionary's plant entries."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from curlprint.dictionary.entries import IngredientEntry
from curlprint.dictionary.functions import IngredientFunction

_PARTS = """
    seed kernel nut germ bran pulp fruit berry bean leaf leaves flower blossom petal bud peel rind
    bark wood root rhizome stem twig branch needle herb cone bulb tuber shell husk hull sprout shoot
    plant whole aerial parts thallus callus cell culture meristem pod resin gum balsam straw
    seedcake pericarp vine stalk
"""
_FORMS = """
    oil oils butter butters wax cera extract extracts juice water powder flour meal starch gel milk
    sap nectar infusion hydrosol distillate puree vinegar fiber sterols unsaponifiables oleosomes
    oleoresin absolute tincture lysate
"""
PLANT_PARTS = frozenset(_PARTS.split())
PLANT_FORMS = frozenset(_FORMS.split())
_PLANT_FUNCTIONS = frozenset(
    {
        IngredientFunction.BOTANICAL_EXTRACT,
        IngredientFunction.OIL,
        IngredientFunction.BUTTER,
        IngredientFunction.FRAGRANCE,
    }
)
_NON_PLANT_WORDS = PLANT_PARTS | PLANT_FORMS | {"essential", "hydrogenated"}


class PlantVocabulary:
    """Knows which words name plants, and what kind of oil each plant gives."""

    def __init__(self, names: Iterable[tuple[Sequence[str], IngredientEntry]]) -> None:
        self._oil_functions: dict[str, set[IngredientFunction]] = defaultdict(set)
        self._plant_names: set[str] = set()
        final_words: set[str] = set()
        for words, entry in names:
            if not _is_plant_entry(entry):
                final_words.add(words[-1])
            elif words[-1] in PLANT_FORMS and (plant_name := " ".join(get_plant_words(words))):
                self._plant_names.add(plant_name)
                if words[-1] == "oil":
                    self._oil_functions[plant_name].update(entry.functions)
        plant_words = {word for name in self._plant_names for word in name.split()}
        self._chemical_words = final_words - plant_words - _NON_PLANT_WORDS

    def is_plant_name(self, words: Sequence[str]) -> bool:
        """Return whether `words` are one known plant name, or its Latin and common names."""
        return " ".join(words) in self._plant_names or any(
            " ".join(words[:index]) in self._plant_names
            and " ".join(words[index:]) in self._plant_names
            for index in range(1, len(words))
        )

    def contains_plant_name(self, words: Sequence[str]) -> bool:
        return not self._plant_names.isdisjoint(_list_phrases(words))

    def contains_chemical_word(self, words: Sequence[str]) -> bool:
        """Return whether a word ends a name that is no plant's, as "sulfate" does."""
        return not self._chemical_words.isdisjoint(words)

    def get_oil_functions(self, words: Sequence[str]) -> set[IngredientFunction]:
        """Return the functions of the dictionary's oils from the plants named in `words`.

        A plant name inside a longer one, such as "rose" in "rose hip", does not count.
        """
        plant_names = self._oil_functions.keys() & _list_phrases(words)
        return {
            function
            for name in plant_names
            if not any(f" {name} " in f" {other_name} " for other_name in plant_names - {name})
            for function in self._oil_functions[name]
        }


def _is_plant_entry(entry: IngredientEntry) -> bool:
    final_word = entry.inci_name.rpartition(" ")[2].lower()
    return final_word in _NON_PLANT_WORDS and not _PLANT_FUNCTIONS.isdisjoint(entry.functions)


def get_plant_words(words: Sequence[str]) -> list[str]:
    """Return `words` less those for a plant part or a form, such as "seed" and "oil"."""
    return [word for word in words if word not in _NON_PLANT_WORDS]


def _list_phrases(words: Sequence[str]) -> list[str]:
    return [
        " ".join(words[start:end])
        for start in range(len(words))
        for end in range(start + 1, len(words) + 1)
    ]
