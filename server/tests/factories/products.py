from functools import cache
from itertools import count

from stdnum import ean

from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.catalog.writing import save_product
from curlprint.dictionary.entries import load_bundled_entries
from curlprint.labels.index import IngredientIndex

_OILS = ("Coconut Oil", "Castor Oil", "Jojoba Oil", "Argan Oil")
_OILS_BY_SCORE = {60: (), 66: _OILS[:1], 72: _OILS[:2], 78: _OILS[:3], 84: _OILS}

_serial_numbers = count(1)


@cache
def get_bundled_index():
    return IngredientIndex(load_bundled_entries())


def generate_barcode():
    digits = f"298{next(_serial_numbers):09d}"
    return digits + ean.calc_check_digit(digits)


def build_product_content(**overrides):
    """Return the content of a product that scores 60 for every profile."""
    defaults = {
        "barcode": generate_barcode(),
        "name": "Test Product",
        "brand": "Test Brand",
        "category": "other",
        "label_text": "Water, Citric Acid, Xanthan Gum",
    }
    return ProductContent.model_validate(defaults | overrides)


async def create_product(session, *, status=ProductStatus.PUBLISHED, **overrides):
    """Save a product. `overrides` holds fields of `ProductContent` and other columns."""
    columns = {
        name: value for name, value in overrides.items() if name not in ProductContent.model_fields
    }
    product = ProductRow(status=ProductStatus(status), **columns)
    await save_product(session, product, build_product_content(**overrides), get_bundled_index())
    await session.commit()
    return product


async def create_product_with_score(session, score, *, extra_ingredient="Citric Acid", **overrides):
    """Save a product that has `score` for a high-porosity profile with no other rule."""
    label_text = ", ".join(["Water", *_OILS_BY_SCORE[score], extra_ingredient])
    return await create_product(session, label_text=label_text, **overrides)


def get_names(products):
    return [product["name"] for product in products]
