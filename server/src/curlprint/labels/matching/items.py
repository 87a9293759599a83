"""The parser's intermediate results."""

from dataclasses import dataclass

from curlprint.dictionary.entries import IngredientEntry
from curlprint.dictionary.functions import IngredientFunction
from curlprint.labels.schemas import MatchKind

# The functions behind the avoid groups, and the one that withholds the score.
WARNING_FUNCTIONS = frozenset(
    {
        IngredientFunction.SURFACTANT_HARSH,
        IngredientFunction.SILICONE_INSOLUBLE,
        IngredientFunction.SILICONE_SOLUBLE,
        IngredientFunction.FRAGRANCE,
        IngredientFunction.PROTEIN,
        IngredientFunction.DRYING_ALCOHOL,
        IngredientFunction.CHEMICAL_TREATMENT,
    }
)


@dataclass(slots=True)
class Match:
    """What a name was recognized as. `entry` is None when a family rule recognized it."""

    kind: MatchKind
    functions: tuple[IngredientFunction, ...]
    explanation: str
    entry: IngredientEntry | None

    @classmethod
    def from_entry(cls, entry: IngredientEntry, kind: MatchKind = MatchKind.EXACT) -> "Match":
        return cls(kind, entry.functions, entry.explanation, entry)

    @classmethod
    def from_family(cls, description: str, *functions: IngredientFunction) -> "Match":
        return cls(MatchKind.INFERRED, functions, f"Inferred from its name: {description}.", None)


@dataclass(slots=True)
class ParsedItem:
    """A cleaned printed name. `match` is None when the name is unknown."""

    name: str
    match: Match | None
    match_words: list[str] | None = None
    """Set when the index holds them for this spelling."""

    @property
    def warning_functions(self) -> frozenset[IngredientFunction]:
        return WARNING_FUNCTIONS.intersection(self.match.functions if self.match else ())


Fragment = list[ParsedItem]
"""The items between two separators."""

Sentence = list[Fragment]


def flatten_fragments(fragments: list[Fragment]) -> list[ParsedItem]:
    return [item for fragment in fragments for item in fragment]


def count_recognized(items: list[ParsedItem]) -> int:
    return len([item for item in items if item.match])
