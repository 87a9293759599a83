from collections import Counter
from itertools import product as cartesian_product

import pytest

from curlprint.catalog.schemas import ProductCategory
from curlprint.labels.analysis import analyze_label
from curlprint.profiles.schemas import AvoidGroup, Goal, Porosity
from curlprint.scoring.rules import SCORING_RULES
from dev.sample_catalog.generator import generate_products
from dev.sample_catalog.seed import seed_sample_catalog
from dev.sample_catalog.showcase import load_showcase_products
from dev.sample_catalog.templates import INGREDIENT_DATA
from tests.factories.products import create_product, get_bundled_index
from tests.factories.profiles import create_profile


def analyze_product(content):
    return analyze_label(
        content.label_text, get_bundled_index(), product_name=content.name, claims=content.claims
    )


def get_functions(products):
    items = [item for product in products for item in product["label"]["ingredients"]]
    return {function for item in items for function in item["functions"]}


def test_longer_catalog_extends_a_shorter_one():
    assert list(generate_products(60))[:30] == list(generate_products(30))


def test_barcodes_are_distinct_in_store_codes():
    barcodes = {product.barcode for product in generate_products()}

    assert Counter(barcode[:3] for barcode in barcodes) == {"299": 1200}


def test_names_are_distinct_within_a_brand():
    assert len({(product.brand, product.name) for product in generate_products()}) == 1200


def test_covers_every_category():
    assert {product.category for product in generate_products()} == set(ProductCategory)


def test_parser_recognizes_every_pool_ingredient():
    groups = [*INGREDIENT_DATA.pools.values(), *map(dict.values, INGREDIENT_DATA.featured.values())]
    names = sorted({name for group in groups for name in group})

    items = analyze_label(", ".join(names), get_bundled_index()).ingredients

    assert [item.name for item in items if not item.functions] == []


def test_most_claims_are_supported_and_some_are_not():
    status_counts = Counter(
        check.status
        for product in generate_products(200)
        for check in analyze_product(product).claim_checks
    )

    assert status_counts["supported"] > status_counts["unsupported"] > 10


@pytest.mark.parametrize(
    ("key", "expected_reason"),
    [
        ("ingredientsUnknown", "ingredients-unknown"),
        ("incompleteLabel", "incomplete-label"),
        ("chemicalTreatment", "chemical-treatment"),
        ("greatMatchCream", None),
    ],
)
def test_showcase_has_each_unscored_reason(key, expected_reason):
    assert analyze_product(load_showcase_products()[key]).unscored_reason == expected_reason


def test_showcase_cream_has_one_unknown_name():
    items = analyze_product(load_showcase_products()["greatMatchCream"]).ingredients

    assert [item.name for item in items if not item.functions] == ["Coilsoft Complex"]


def test_showcase_gel_has_may_contain_items():
    items = analyze_product(load_showcase_products()["mayContain"]).may_contain

    assert [item.name for item in items] == ["Mica", "CI 77491", "Dimethicone"]


@pytest.mark.parametrize(("min_score", "expected_count"), [(82, 1), (83, 0)])
async def test_showcase_conditioner_scores_82(
    member_client, session, user, min_score, expected_count
):
    await create_profile(session, user, curlPattern="3A", porosity="high", goals=["moisture"])
    await create_product(session, **dict(load_showcase_products()["siliconeConditioner"]))

    response = await member_client.get("/products", params={"minScore": min_score})

    assert len(response.json()["items"]) == expected_count


async def test_every_porosity_and_goal_gets_three_compliant_suggestions(
    member_client, session, user
):
    await seed_sample_catalog(session)
    avoided_functions = {name for rule in SCORING_RULES.avoid_groups for name in rule.functions}

    for porosity, goal in cartesian_product(Porosity, Goal):
        await create_profile(session, user, porosity=porosity, goals=[goal], avoid=list(AvoidGroup))
        body = (await member_client.get("/recommendations")).json()
        suggestions = body["recommended"] + body["closestMatches"]

        assert len(suggestions) == 3, (porosity, goal)
        assert get_functions(suggestions).isdisjoint(avoided_functions), (porosity, goal)
