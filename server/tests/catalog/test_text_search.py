import pytest

from tests.factories.products import create_product, get_names


async def search_products(client, q, **params):
    return (await client.get("/products", params={"q": q, **params})).raise_for_status().json()


@pytest.mark.parametrize(
    "q",
    [
        "CREME",
        "crème",
        "l’etoile",
        "letoile",
        "leave in",
        "leavein",
        "soft letoile",
        "blod",
        "036000291452",
    ],
)
async def test_ignores_case_accents_punctuation_and_word_order(guest_client, session, q):
    await create_product(
        session,
        name="Blød Soft™ Crème",
        brand="L'Étoile",
        category="leave-in",
        barcode="036000291452",
    )
    await create_product(session)

    page = await search_products(guest_client, q)

    assert get_names(page["items"]) == ["Blød Soft™ Crème"]
    assert page["isFuzzyMatch"] is False


@pytest.mark.parametrize("q", ["%", "_", "\\", "🙂", "zzzzzz", "x" * 200, "ab " * 66, "qq\0qq"])
async def test_returns_nothing_for_text_that_no_product_has(guest_client, session, q):
    await create_product(session)

    page = await search_products(guest_client, q)

    assert page == {"items": [], "nextOffset": None, "isFuzzyMatch": False}


@pytest.mark.parametrize("q", ["wren and willow", "Wren&Willow", "wrenwillow"])
async def test_finds_a_brand_however_its_words_are_joined(guest_client, session, q):
    await create_product(session, name="Gel", brand="Wren & Willow")

    assert get_names((await search_products(guest_client, q))["items"]) == ["Gel"]


async def test_omits_unpublished_products(member_client, session, user):
    await create_product(session, name="Curl Gel", status="pending", submitted_by=user.id)

    assert (await search_products(member_client, "curl"))["items"] == []


async def test_ranks_whole_words_before_prefixes_before_substrings(guest_client, session):
    await create_product(session, name="Coil Cream", review_count=9)
    await create_product(session, name="Oily Scalp Wash", review_count=5)
    await create_product(session, name="Argan Oil")

    page = await search_products(guest_client, "oil")

    assert get_names(page["items"]) == ["Argan Oil", "Oily Scalp Wash", "Coil Cream"]


async def test_ranks_a_short_prefix_by_review_count_alone(guest_client, session):
    await create_product(session, name="XL Gel")
    await create_product(session, name="Xlent Gel", review_count=5)

    page = await search_products(guest_client, "xl")

    assert get_names(page["items"]) == ["Xlent Gel", "XL Gel"]


@pytest.mark.parametrize(
    "q", ["shmapoo", "shampoos", "champoo", "hibiskus shampoo", "hibsic", "vedra", "hibiscus sahmp"]
)
async def test_corrects_a_typo_and_says_so(guest_client, session, q):
    await create_product(session, name="Hibiscus Shampoo", brand="Verda")
    await create_product(session, name="Mango Cream")

    page = await search_products(guest_client, q)

    assert get_names(page["items"]) == ["Hibiscus Shampoo"]
    assert page["isFuzzyMatch"] is True


async def test_corrects_a_typo_that_a_pending_product_also_has(guest_client, session):
    await create_product(session, name="Shampoo")
    await create_product(session, name="Shampooo", status="pending")

    assert get_names((await search_products(guest_client, "shampooo"))["items"]) == ["Shampoo"]


async def test_does_not_correct_a_word_whose_matches_a_filter_removed(guest_client, session):
    await create_product(session, name="Silk", category="gel")
    await create_product(session, name="Milk", category="cream")

    assert (await search_products(guest_client, "silk", category="cream"))["items"] == []


@pytest.mark.parametrize("q", ["", "custard", "cusdard"])
async def test_pages_cover_each_match_once(guest_client, session, q):
    names = [f"Custard {number}" for number in range(3)]
    for name in names:
        await create_product(session, name=name)

    first_page = await search_products(guest_client, q, limit=2)
    last_page = await search_products(guest_client, q, limit=2, offset=first_page["nextOffset"])

    assert sorted(get_names(first_page["items"] + last_page["items"])) == names
    assert last_page["nextOffset"] is None


@pytest.mark.parametrize(
    "params", [{"q": "x" * 201}, {"limit": 101}, {"minScore": 101}, {"category": "soap"}]
)
async def test_invalid_parameter_is_named(guest_client, params):
    response = await guest_client.get("/products", params=params)

    assert [error["field"] for error in response.json()["fields"]] == list(params)
