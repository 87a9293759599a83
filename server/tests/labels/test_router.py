from curlprint.labels.router import LABEL_ANALYSIS_LIMIT
from tests.factories.ingredient_rows import create_ingredient


async def post_label(client, text, **fields):
    return await client.post("/labels/analysis", json={"text": text, **fields})


async def test_matches_names_against_the_stored_dictionary(member_client, session):
    await create_ingredient(session, inci_name="Zorblaxium")

    response = await post_label(member_client, "ZORBLAXIUM")

    assert response.json()["ingredients"][0]["inciName"] == "Zorblaxium"


async def test_suggests_names_for_a_doubtful_item(member_client, session):
    await create_ingredient(session, inci_name="Zorblaxium")

    response = await post_label(member_client, "Zorbiaxlun")

    assert response.json()["doubtfulNames"] == [
        {"name": "Zorbiaxlun", "suggestions": ["Zorblaxium"]}
    ]


async def test_uses_the_product_name_to_recognize_a_relaxer(member_client):
    response = await post_label(member_client, "Cetyl Alcohol", productName="Creme Relaxer")

    assert response.json()["unscoredReason"] == "chemical-treatment"


async def test_refuses_a_guest(guest_client):
    assert (await post_label(guest_client, "Water")).status_code == 401


async def test_refuses_too_many_ingredients(member_client):
    response = await post_label(member_client, "Cetyl Alcohol, " * 201)

    assert (response.status_code, response.json()["code"]) == (422, "too-many-ingredients")


async def test_is_rate_limited(member_client):
    for _ in range(LABEL_ANALYSIS_LIMIT.request_count):
        await post_label(member_client, "Water")

    assert (await post_label(member_client, "Water")).status_code == 429
