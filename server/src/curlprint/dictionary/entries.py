"""Loads the bundled ingredient dictionary from the TOML files in `data/`."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from curlprint.dictionary.functions import IngredientFunction

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True, slots=True)
class IngredientEntry:
    inci_name: str
    common_name: str | None
    aliases: tuple[str, ...]
    functions: tuple[IngredientFunction, ...]
    keywords: tuple[str, ...]
    """Extra words that a custom avoid term matches, such as "paraben" or "gluten"."""
    explanation: str


@cache
def load_bundled_entries() -> tuple[IngredientEntry, ...]:
    """Return every bundled entry. Each TOML table is keyed by its INCI name."""
    return tuple(
        IngredientEntry(
            inci_name=inci_name,
            common_name=table.get("common_name"),
            aliases=tuple(table.get("aliases", ())),
            functions=tuple(IngredientFunction(name) for name in table["functions"]),
            keywords=tuple(table.get("keywords", ())),
            explanation=table["explanation"],
        )
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
        for inci_name, table in tomllib.loads(path.read_text(encoding="utf-8")).items()
    )
