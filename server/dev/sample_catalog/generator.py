"""Generates a fictional catalog. Every brand, formula and barcode is invented."""

from collections.abc import Iterator, Sequence
from itertools import chain, count, islice
from random import Random

from stdnum import ean

from curlprint.catalog.schemas import ProductContent
from dev.sample_catalog.showcase import load_showcase_products
from dev.sample_catalog.templates import (
    INGREDIENT_DATA,
    TEMPLATE_DATA,
    FormulaSlot,
    ProductTemplate,
)

DEFAULT_PRODUCT_COUNT = 1200

_RANDOM_SEED = 1
# GS1 reserves prefix 299 for in-store use. Showcase products have the lower serial numbers.
_BARCODE_PREFIX = "299"
_FIRST_SERIAL_NUMBER = 1000

_SCENTED_PROBABILITY = 0.75
_FREE_OF_CLAIM_PROBABILITY = 0.3
_FEATURED_CLAIM_PROBABILITY = 0.6

_PRICE_TIERS_BY_BRAND = {
    "Amberloom": 3,
    "Bramble & Bloom": 2,
    "Coilhaven": 2,
    "Dewfield": 1,
    "Fernway": 1,
    "Honey Root": 2,
    "Indigo Porch": 2,
    "Juniper Loop": 2,
    "Kinfern": 3,
    "Larkmoor": 3,
    "Maré Alta": 2,
    "Marigold Row": 1,
    "Moss & Meridian": 3,
    "North Bay": 1,
    "Oleander Lane": 2,
    "Plum Thicket": 1,
    "Ringlet Grove": 1,
    "Rosa Bell": 2,
    "Sable Crown": 3,
    "Solène Noé": 3,
    "Sunday Spiral": 2,
    "Tidewell": 1,
    "Verda": 2,
    "Wren & Willow": 2,
}
_EXCLUDED_POOLS_BY_CLAIM = {
    "Sulfate-free": ("harsh_surfactants",),
    "Silicone-free": ("silicones", "serum_silicones"),
    "Fragrance-free": ("fragrances",),
}


def generate_products(product_count: int = DEFAULT_PRODUCT_COUNT) -> Iterator[ProductContent]:
    """Yield the showcase products, then generated ones. A longer catalog extends a shorter one."""
    showcase_products = load_showcase_products().values()
    return islice(chain(showcase_products, _generate_distinct_products()), product_count)


def _generate_distinct_products() -> Iterator[ProductContent]:
    random = Random(_RANDOM_SEED)
    name_counts: dict[tuple[str, str], int] = {}
    for serial_number in count(_FIRST_SERIAL_NUMBER):
        product = _generate_product(random, serial_number)
        name_key = (product.brand, product.name)
        name_counts[name_key] = name_counts.get(name_key, 0) + 1
        if name_counts[name_key] > 1:
            product.name += f" No. {name_counts[name_key]}"
        yield product


def _generate_product(random: Random, serial_number: int) -> ProductContent:
    template = random.choice(TEMPLATE_DATA.templates)
    brand = random.choice(list(_PRICE_TIERS_BY_BRAND))
    featured_ingredients = _choose_featured_ingredients(random, template)
    marketing_names = list(featured_ingredients)
    formula = _generate_formula(random, template, list(featured_ingredients.values()))
    barcode_body = f"{_BARCODE_PREFIX}{serial_number:09d}"
    return ProductContent(
        barcode=barcode_body + ean.calc_check_digit(barcode_body),
        name=_generate_name(random, template, marketing_names),
        brand=brand,
        category=template.category,
        label_text=", ".join(formula),
        claims=_generate_claims(random, template, formula, marketing_names[0]),
        price_tier=_PRICE_TIERS_BY_BRAND[brand],
    )


def _choose_featured_ingredients(random: Random, template: ProductTemplate) -> dict[str, str]:
    candidates = [
        ingredient
        for group in template.featured_groups
        for ingredient in INGREDIENT_DATA.featured[group].items()
    ]
    return dict(random.sample(candidates, random.randint(1, 2)))


def _generate_name(
    random: Random, template: ProductTemplate, marketing_names: Sequence[str]
) -> str:
    type_name = random.choice(template.type_names)
    if len(marketing_names) > 1:
        return f"{' & '.join(marketing_names)} {type_name}"
    return f"{marketing_names[0]} {random.choice(template.descriptors)} {type_name}"


def _generate_formula(
    random: Random, template: ProductTemplate, featured_names: Sequence[str]
) -> list[str]:
    names = _fill_slots(random, template.formula)
    for featured_name in featured_names:
        names.insert(random.randint(len(names) // 2, len(names)), featured_name)
    if template.is_water_based:
        names += _fill_slots(random, TEMPLATE_DATA.preservative_system)
    if random.random() < _SCENTED_PROBABILITY:
        names += _fill_slots(random, TEMPLATE_DATA.fragrance_system)
    return list(dict.fromkeys(names))


def _fill_slots(random: Random, slots: Sequence[FormulaSlot]) -> list[str]:
    return [
        random.choice(INGREDIENT_DATA.pools[slot.pool])
        for slot in slots
        if random.random() < slot.probability
    ]


def _generate_claims(
    random: Random, template: ProductTemplate, formula: Sequence[str], marketing_name: str
) -> list[str]:
    # Benefit claims are drawn without reading the formula, so some are unsupported.
    claims = random.sample(template.claims, random.randint(1, 3))
    for claim, pools in _EXCLUDED_POOLS_BY_CLAIM.items():
        is_true = not any(name in formula for pool in pools for name in INGREDIENT_DATA.pools[pool])
        if is_true and random.random() < _FREE_OF_CLAIM_PROBABILITY:
            claims.append(claim)
    if random.random() < _FEATURED_CLAIM_PROBABILITY:
        claims.append(f"With {marketing_name.lower()}")
    return claims
