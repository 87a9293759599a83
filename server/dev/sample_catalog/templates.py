"""Loads the data files from which sample products are generated."""

import tomllib
from pathlib import Path
from typing import Any

from pydantic import BaseModel

from curlprint.catalog.schemas import ProductCategory


class FormulaSlot(BaseModel):
    pool: str
    probability: float = 1.0


class ProductTemplate(BaseModel):
    category: ProductCategory
    type_names: list[str]
    descriptors: list[str]
    featured_groups: list[str]
    claims: list[str]
    is_water_based: bool = True
    formula: list[FormulaSlot]


class TemplateData(BaseModel):
    templates: list[ProductTemplate]
    preservative_system: list[FormulaSlot]
    fragrance_system: list[FormulaSlot]


class IngredientData(BaseModel):
    pools: dict[str, list[str]]
    featured: dict[str, dict[str, str]]


def read_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / file_name).read_text(encoding="utf-8"))


TEMPLATE_DATA = TemplateData.model_validate(read_data_file("templates.toml"))
INGREDIENT_DATA = IngredientData.model_validate(read_data_file("ingredients.toml"))
