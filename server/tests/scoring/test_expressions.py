import pytest
from sqlalchemy import select

from curlprint.catalog.models import ProductRow
from curlprint.profiles.schemas import HairProfile
from curlprint.scoring.expressions import build_avoided_condition, build_score
from tests.factories.products import create_product
from tests.factories.profiles import build_profile_body

NEUTRAL_LABEL = "Water, Citric Acid, Xanthan Gum, Disodium EDTA, Phenoxyethanol"
MOISTURE_LABEL = "Water, Shea Butter, Glycerin, Honey, Panthenol"
MOISTURE_PROFILE = {"porosity": "high", "goals": ["moisture"]}


async def evaluate_label(session, label_text, **profile_fields):
    await create_product(session, label_text=label_text)
    profile = HairProfile.model_validate(build_profile_body(**profile_fields))
    statement = select(
        build_score(ProductRow, profile).label("score"),
        build_avoided_condition(ProductRow, profile).label("is_avoided"),
    )
    return (await session.execute(statement.select_from(ProductRow))).one()


@pytest.mark.parametrize(
    ("profile_fields", "ingredient", "expected_score"),
    [
        ({"porosity": "high"}, "Coconut Oil", 66),
        ({"porosity": "high"}, "Hydrolyzed Keratin", 64),
        ({"porosity": "low"}, "Glycerin", 65),
        ({"porosity": "low"}, "Shea Butter", 56),
        ({"goals": ["volume", "moisture"]}, "Glycerin", 64),
        ({"goals": ["definition"]}, "Cetyl Alcohol", 63),
        ({"scalp": "dry"}, "Sodium Lauryl Sulfate", 50),
        ({"curlPattern": "3C"}, "Alcohol Denat.", 52),
        ({"curlPattern": "4C"}, "Dimethicone", 54),
        ({"curlPattern": "3B"}, "Dimethicone", 60),
    ],
)
async def test_applies_each_rule(session, profile_fields, ingredient, expected_score):
    result = await evaluate_label(session, f"Water, {ingredient}", **profile_fields)

    assert result.score == expected_score


async def test_one_ingredient_meets_several_rules(session):
    result = await evaluate_label(session, MOISTURE_LABEL, curlPattern="4C", **MOISTURE_PROFILE)

    assert result.score == 82


async def test_rounds_the_half_weight_of_position_6_up(session):
    result = await evaluate_label(session, f"{NEUTRAL_LABEL}, Glycerin", porosity="low")

    assert result.score == 63


async def test_several_ingredients_of_one_avoid_group_cost_one_penalty(session):
    label_text = f"{MOISTURE_LABEL}, Dimethicone, Amodimethicone"

    result = await evaluate_label(session, label_text, avoid=["silicones"], **MOISTURE_PROFILE)

    assert result == (57, True)


async def test_caps_the_score_of_an_avoided_sulfate(session):
    label_text = "Water, Sodium Laureth Sulfate, Glycerin, Shea Butter, Coconut Oil"

    result = await evaluate_label(session, label_text, avoid=["sulfates"], **MOISTURE_PROFILE)

    assert result == (50, True)


async def test_clamps_the_score_at_0(session):
    label_text = "Water, Dimethicone, Fragrance, Hydrolyzed Keratin"

    result = await evaluate_label(session, label_text, avoid=["silicones", "fragrance", "protein"])

    assert result.score == 0


async def test_clamps_the_score_at_100(session):
    label_text = "Shea Butter, Coconut Oil, Castor Oil, Jojoba Oil, Argan Oil"

    assert (await evaluate_label(session, label_text, **MOISTURE_PROFILE)).score == 100


@pytest.mark.parametrize("avoid_list", [{"avoid": ["silicones"]}, {"customAvoid": ["dimethicone"]}])
async def test_may_contain_item_is_avoided_without_a_penalty(session, avoid_list):
    label_text = f"{NEUTRAL_LABEL}. May contain: Dimethicone"

    assert await evaluate_label(session, label_text, **avoid_list) == (60, True)


@pytest.mark.parametrize(
    ("term", "ingredients", "expected"),
    [
        ("Jojoba oil", "Simmondsia Chinensis Seed Oil", True),
        ("parabens", "Methylparaben", True),
        ("zorblaxine", "Zorblaxine", True),
        ("oat", "Sodium Benzoate", False),
        ("coconut butter", "Coconut Oil, Shea Butter", False),
        ("!&'", "Glycerin", False),
    ],
)
async def test_custom_term_needs_all_its_words_in_one_item(session, term, ingredients, expected):
    result = await evaluate_label(session, f"Water, {ingredients}, Citric Acid", customAvoid=[term])

    assert result.is_avoided is expected


def test_different_profiles_share_one_statement():
    profile_bodies = [
        build_profile_body(porosity="low", avoid=["sulfates"], customAvoid=["mica"]),
        build_profile_body(curlPattern="4C", customAvoid=["oat", "aloe"], **MOISTURE_PROFILE),
    ]

    statements = {
        str(build_score(ProductRow, HairProfile.model_validate(body))) for body in profile_bodies
    }

    assert len(statements) == 1
