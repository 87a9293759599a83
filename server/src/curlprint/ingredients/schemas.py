"""Dictionary entries as the API returns them."""

from uuid import UUID

from pydantic import Field

from curlprint.ingredients.functions import IngredientFunction
from curlprint.schemas import ApiModel, PageQuery, SearchText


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
