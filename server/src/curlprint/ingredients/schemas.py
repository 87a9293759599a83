"""Dictionary entries as the API returns them, and as editors write them."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from curlprint.dictionary.functions import IngredientFunction
from curlprint.labels.match_words import extract_words
from curlprint.schemas import STORABLE, UNIQUE, ApiModel, Name, PageQuery, SearchText

MAX_ALIAS_COUNT = 50
MAX_KEYWORD_COUNT = 20
MAX_EXPLANATION_LENGTH = 400


def require_words(name: str) -> str:
    if not extract_words(name):
        raise ValueError("name must contain a letter or a digit")
    return name


IngredientName = Annotated[Name, AfterValidator(require_words)]


class IngredientInput(ApiModel):
    inci_name: IngredientName
    common_name: IngredientName | None
    aliases: Annotated[list[IngredientName], Field(max_length=MAX_ALIAS_COUNT), UNIQUE]
    functions: Annotated[
        list[IngredientFunction], Field(min_length=1, max_length=len(IngredientFunction)), UNIQUE
    ]
    keywords: Annotated[list[IngredientName], Field(max_length=MAX_KEYWORD_COUNT), UNIQUE]
    explanation: Annotated[str, Field(min_length=1, max_length=MAX_EXPLANATION_LENGTH), STORABLE]


class Ingredient(ApiModel):
    id: UUID
    inci_name: str
    common_name: str | None
    aliases: list[str]
    functions: list[IngredientFunction]
    keywords: list[str]
    explanation: str
    is_editor_modified: bool


class IngredientSearchQuery(PageQuery):
    q: SearchText = ""


class IngredientPage(ApiModel):
    items: list[Ingredient]
    next_offset: int | None


class AvoidTermPreview(ApiModel):
    match_count: int = Field(description="Dictionary entries that the term matches.")
    example_names: list[str] = Field(description="INCI names of the closest matches.")
