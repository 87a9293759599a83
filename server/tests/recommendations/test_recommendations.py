from tests.factories.products import create_product, create_product_with_score, get_names
from tests.factories.profiles import create_profile


async def fetch_names(client, **params):
    response = await client.get("/recommendations", params=params)
    return {key: get_names(items) for key, items in response.raise_for_status().json().items()}


async def test_ranks_great_matches_by_score_then_rating(member_client, session, user):
    await create_profile(session, user, porosity="high")
    await create_product_with_score(session, 78, name="Unrated")
    await create_product_with_score(session, 78, name="Third", rating_avg=3.0)
    await create_product_with_score(session, 78, name="Second", rating_avg=4.5)
    await create_product_with_score(session, 84, name="First")

    names = await fetch_names(member_client)

    assert names == {"recommended": ["First", "Second", "Third"], "closestMatches": []}


async def test_closest_matches_fill_the_limit(member_client, session, user):
    await create_profile(session, user, porosity="high")
    for score in (60, 66, 72, 78):
        await create_product_with_score(session, score, name=str(score))

    names = await fetch_names(member_client)

    assert names == {"recommended": ["78"], "closestMatches": ["72", "66"]}


async def test_closest_matches_rank_supported_goals_before_rating(member_client, session, user):
    await create_profile(session, user, goals=["repair"])
    await create_product(session, name="Rated", rating_avg=5.0)
    await create_product(session, name="Repairing", label_text="Water, Hydrolyzed Keratin")

    assert (await fetch_names(member_client))["closestMatches"] == ["Repairing", "Rated"]


async def test_a_closest_match_lists_its_supported_goals(member_client, session, user):
    await create_profile(session, user, goals=["repair"])
    await create_product(session, label_text="Water, Hydrolyzed Keratin")

    response = await member_client.get("/recommendations")

    assert "repair" in response.json()["closestMatches"][0]["supportedGoals"]


async def test_keeps_to_the_requested_categories(member_client, session, user):
    await create_profile(session, user, porosity="high")
    for category in ("gel", "oil", "mask"):
        await create_product_with_score(session, 78, name=category, category=category)

    names = await fetch_names(member_client, categories=["gel", "mask"])

    assert sorted(names["recommended"]) == ["gel", "mask"]


async def test_omits_avoided_unscored_and_unpublished_products(member_client, session, user):
    await create_profile(session, user, avoid=["fragrance"])
    await create_product(session, label_text="Water, Fragrance")
    await create_product(session, label_text="")
    await create_product(session, status="pending", submitted_by=user.id)

    assert await fetch_names(member_client) == {"recommended": [], "closestMatches": []}


async def test_omits_only_the_members_own_favorites(
    member_client, other_member_client, session, user
):
    await create_profile(session, user, porosity="high")
    own_favorite = await create_product_with_score(session, 78, name="Own")
    other_favorite = await create_product_with_score(session, 78, name="Other")
    await member_client.put(f"/favorites/{own_favorite.id}")
    await other_member_client.put(f"/favorites/{other_favorite.id}")

    assert (await fetch_names(member_client))["recommended"] == ["Other"]


async def test_requires_a_profile(member_client):
    assert (await member_client.get("/recommendations")).json()["code"] == "profile-required"
