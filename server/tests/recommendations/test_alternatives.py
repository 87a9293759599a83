from tests.factories.products import create_product, create_product_with_score, get_names
from tests.factories.profiles import create_profile


async def fetch_alternative_names(client, product):
    response = await client.get(f"/products/{product.id}/alternatives")
    return get_names(response.raise_for_status().json())


async def test_returns_the_three_best_matches(member_client, session, user):
    await create_profile(session, user, porosity="high")
    product = await create_product_with_score(session, 60)
    for score in (66, 72, 78, 84):
        await create_product_with_score(session, score, name=str(score))

    assert await fetch_alternative_names(member_client, product) == ["84", "78", "72"]


async def test_omits_an_equal_score(member_client, session, user):
    await create_profile(session, user)
    product = await create_product(session)
    await create_product(session)

    assert await fetch_alternative_names(member_client, product) == []


async def test_omits_other_categories(member_client, session, user):
    await create_profile(session, user, porosity="high")
    product = await create_product_with_score(session, 60, category="gel")
    await create_product_with_score(session, 84, category="oil")

    assert await fetch_alternative_names(member_client, product) == []


async def test_lower_score_is_better_than_an_avoided_product(member_client, session, user):
    await create_profile(session, user, porosity="high", avoid=["silicones"])
    label_text = "Water, Coconut Oil, Shea Butter. May contain: Dimethicone"
    product = await create_product(session, label_text=label_text)
    await create_product_with_score(session, 60, name="Compliant")

    assert await fetch_alternative_names(member_client, product) == ["Compliant"]


async def test_unscored_product_has_no_alternatives(member_client, session, user):
    await create_profile(session, user, porosity="high")
    product = await create_product(session, label_text="")
    await create_product_with_score(session, 84)

    assert await fetch_alternative_names(member_client, product) == []


async def test_another_members_pending_product_is_not_found(member_client, session, user):
    await create_profile(session, user)
    product = await create_product(session, status="pending")

    assert (await member_client.get(f"/products/{product.id}/alternatives")).status_code == 404
