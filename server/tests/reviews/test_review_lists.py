from tests.factories.products import create_product
from tests.factories.profiles import create_profile
from tests.factories.reviews import create_review, list_reviews, send_vote


async def create_reviews_with_texts(create_clients, product, *texts):
    clients = await create_clients(len(texts))
    return [
        await create_review(client, product, text=text)
        for client, text in zip(clients, texts, strict=True)
    ]


async def get_summary(client, product):
    return (await client.get(f"/reviews/summary?productId={product.id}")).json()


def get_texts(reviews):
    return [review["text"] for review in reviews]


async def test_guest_sees_only_the_id_and_name_of_an_author(guest_client, user, product, review):
    [listed_review] = await list_reviews(guest_client, product)

    assert listed_review["author"] == {"id": str(user.id), "displayName": user.display_name}


async def test_hair_type_is_absent_unless_the_author_shows_it(
    session, user, member_client, guest_client, product
):
    await create_profile(session, user)
    await create_review(member_client, product, hairType=None)

    [listed_review] = await list_reviews(guest_client, product)

    assert listed_review["hairType"] is None


async def test_list_omits_the_reviews_of_other_products(session, guest_client, review):
    assert await list_reviews(guest_client, await create_product(session)) == []


async def test_default_order_is_newest_first(guest_client, create_clients, product):
    await create_reviews_with_texts(create_clients, product, "old", "new")

    assert get_texts(await list_reviews(guest_client, product)) == ["new", "old"]


async def test_helpful_order_breaks_ties_by_newest(member_client, create_clients, product):
    voted, *_ = await create_reviews_with_texts(create_clients, product, "voted", "old", "new")
    await send_vote(member_client, voted)

    reviews = await list_reviews(member_client, product, sort="helpful")

    assert get_texts(reviews) == ["voted", "new", "old"]


async def test_next_offset_leads_to_the_last_page(guest_client, create_clients, product):
    await create_reviews_with_texts(create_clients, product, "first", "second", "third")
    path = f"/reviews?productId={product.id}&limit=2"

    first_page = (await guest_client.get(path)).json()
    last_page = (await guest_client.get(f"{path}&offset={first_page['nextOffset']}")).json()

    assert get_texts(first_page["items"] + last_page["items"]) == ["third", "second", "first"]
    assert last_page["nextOffset"] is None


async def test_hair_filter_requires_a_listed_pattern_and_the_porosity(
    guest_client, create_clients, product
):
    hair_types = [
        {"curlPattern": "4A", "porosity": "high"},
        {"curlPattern": "4C", "porosity": "low"},
        {"curlPattern": "3C", "porosity": "high"},
        None,
    ]
    for client, hair_type in zip(await create_clients(4), hair_types, strict=True):
        await create_review(client, product, hairType=hair_type)

    reviews = await list_reviews(guest_client, product, curlPatterns=["4A", "4C"], porosity="high")

    assert [review["hairType"] for review in reviews] == hair_types[:1]


async def test_summary_has_the_average_distribution_and_rebuy_count(
    guest_client, create_clients, product
):
    for client, stars in zip(await create_clients(3), (5, 5, 2), strict=True):
        await create_review(client, product, stars=stars, wouldRebuy=stars == 5)

    assert await get_summary(guest_client, product) == {
        "reviewCount": 3,
        "rebuyCount": 2,
        "ratingAvg": 4.0,
        "distribution": [
            {"stars": stars, "reviewCount": count}
            for stars, count in [(5, 2), (4, 0), (3, 0), (2, 1), (1, 0)]
        ],
    }


async def test_summary_omits_a_hidden_review(guest_client, product, review, add_reports):
    await add_reports(review, 3)

    summary = await get_summary(guest_client, product)

    assert (summary["reviewCount"], summary["ratingAvg"]) == (0, None)
