import pytest

from tests.factories.products import create_product, create_product_with_score, get_names
from tests.factories.profiles import create_profile

PROFILE_FILTERS = [{"minScore": 0}, {"excludeAvoided": True}]


async def search_names(client, **params):
    response = await client.get("/products", params=params)
    return get_names(response.raise_for_status().json()["items"])


async def test_filters_by_category(guest_client, session):
    await create_product(session, name="Gel", category="gel")
    await create_product(session, name="Mask", category="mask")

    assert await search_names(guest_client, category="gel") == ["Gel"]


async def test_min_score_is_inclusive(member_client, session, user):
    await create_profile(session, user, porosity="high")
    await create_product_with_score(session, 72, name="Equal")
    await create_product_with_score(session, 66, name="Lower")

    assert await search_names(member_client, minScore=72) == ["Equal"]


async def test_avoid_filter_covers_groups_terms_and_may_contain(member_client, session, user):
    await create_profile(session, user, avoid=["silicones"], customAvoid=["coconut"])
    await create_product(session, name="Compliant")
    await create_product(session, label_text="Water, Dimethicone")
    await create_product(session, label_text="Water, Cocos Nucifera Oil")
    await create_product(session, label_text="Water, Glycerin. May contain: Dimethicone")

    assert await search_names(member_client, excludeAvoided=True) == ["Compliant"]


@pytest.mark.parametrize("params", PROFILE_FILTERS)
async def test_unscored_product_passes_no_profile_filter(member_client, session, user, params):
    await create_profile(session, user)
    await create_product(session, label_text="")

    assert await search_names(member_client, **params) == []


@pytest.mark.parametrize("params", PROFILE_FILTERS)
async def test_profile_filter_requires_sign_in(guest_client, params):
    assert (await guest_client.get("/products", params=params)).status_code == 401


@pytest.mark.parametrize("params", PROFILE_FILTERS)
async def test_profile_filter_requires_a_profile(member_client, params):
    response = await member_client.get("/products", params=params)

    assert response.json()["code"] == "profile-required"


async def test_empty_query_ranks_by_review_count_without_a_profile(member_client, session):
    await create_product(session, name="Unscored", label_text="", review_count=9)
    await create_product(session, name="New")
    await create_product(session, name="Popular", review_count=5)

    assert await search_names(member_client) == ["Popular", "New", "Unscored"]


async def test_empty_query_ranks_by_score_with_a_profile(member_client, session, user):
    await create_profile(session, user, porosity="high")
    await create_product(session, name="Unscored", label_text="")
    await create_product_with_score(session, 60, name="Lower", review_count=9)
    await create_product_with_score(session, 78, name="Higher")

    assert await search_names(member_client) == ["Higher", "Lower", "Unscored"]


async def test_empty_query_ranks_an_avoided_product_lower(member_client, session, user):
    await create_profile(session, user, porosity="high", scalp="dry", avoid=["fragrance"])
    await create_product_with_score(session, 84, extra_ingredient="Fragrance", name="Avoided 59")
    await create_product(session, label_text="Water, Sodium Lauryl Sulfate", name="Compliant 50")

    assert await search_names(member_client) == ["Compliant 50", "Avoided 59"]


@pytest.mark.parametrize("limit", [1, 2, 3])
async def test_pages_continue_past_the_last_compliant_product(member_client, session, user, limit):
    await create_profile(session, user, porosity="high", avoid=["fragrance"])
    await create_product_with_score(session, 78, name="Higher")
    await create_product_with_score(session, 66, name="Lower")
    await create_product_with_score(session, 84, extra_ingredient="Fragrance", name="Avoided")
    await create_product(session, name="Unscored", label_text="")

    names, offset = [], 0
    while offset is not None:
        page = (await member_client.get(f"/products?limit={limit}&offset={offset}")).json()
        names += get_names(page["items"])
        offset = page["nextOffset"]

    assert names == ["Higher", "Lower", "Avoided", "Unscored"]


async def test_min_score_counts_the_avoid_penalty(member_client, session, user):
    await create_profile(session, user, porosity="high", avoid=["fragrance"])
    await create_product_with_score(session, 84, extra_ingredient="Fragrance", name="Avoided 59")
    await create_product_with_score(session, 78, extra_ingredient="Fragrance", name="Avoided 53")

    assert await search_names(member_client, minScore=55) == ["Avoided 59"]


async def test_empty_query_accepts_a_profile_that_meets_no_rule(member_client, session, user):
    await create_profile(session, user)
    await create_product(session, name="Only")

    assert await search_names(member_client) == ["Only"]
