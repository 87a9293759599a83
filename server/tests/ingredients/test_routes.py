import pytest

from tests.factories.ingredient_rows import create_ingredient


async def search_names(client, **params):
    page = (await client.get("/ingredients", params=params)).raise_for_status().json()
    return [ingredient["inciName"] for ingredient in page["items"]]


async def preview_term(client, term):
    return (await client.get("/ingredients/avoid-preview", params={"term": term})).json()


@pytest.mark.parametrize("q", ["PARKII", "butter shea", "karite"])
async def test_search_covers_every_name_of_an_entry(guest_client, session, q):
    await create_ingredient(
        session, "Butyrospermum Parkii Butter", common_name="Shea butter", aliases=("Karité",)
    )
    await create_ingredient(session, "Water")

    assert await search_names(guest_client, q=q) == ["Butyrospermum Parkii Butter"]


async def test_search_ranks_a_whole_word_first(guest_client, session):
    await create_ingredient(session, "Ethylhexylglycerin")
    await create_ingredient(session, "Glycerin")

    assert await search_names(guest_client, q="glycerin") == ["Glycerin", "Ethylhexylglycerin"]


async def test_search_treats_a_wildcard_as_text(guest_client, session):
    await create_ingredient(session, "Water")

    assert await search_names(guest_client, q="%") == []


async def test_empty_query_pages_alphabetically(guest_client, session):
    for name in ("Water", "p-Anisic Acid", "Glycerin"):
        await create_ingredient(session, name)

    assert await search_names(guest_client, limit=2, offset=1) == ["p-Anisic Acid", "Water"]


async def test_preview_matches_a_plural_keyword(guest_client, session):
    await create_ingredient(session, "Methylparaben", keywords=("paraben",))

    preview = await preview_term(guest_client, "Parabens")

    assert preview == {"matchCount": 1, "exampleNames": ["Methylparaben"]}


async def test_preview_counts_past_its_five_examples(guest_client, session):
    for number in range(7):
        await create_ingredient(session, f"PEG-{number}")

    preview = await preview_term(guest_client, "peg")

    assert (preview["matchCount"], len(preview["exampleNames"])) == (7, 5)


@pytest.mark.parametrize("term", ["oat", "sodium chloride", "%"])
async def test_preview_needs_every_whole_word(guest_client, session, term):
    await create_ingredient(session, "Sodium Benzoate")

    assert await preview_term(guest_client, term) == {"matchCount": 0, "exampleNames": []}


async def test_search_ranks_a_common_name_above_its_derivatives(session, guest_client):
    await create_ingredient(session, "PEG-50 Shea Butter")
    await create_ingredient(session, "Butyrospermum Parkii Butter", common_name="Shea butter")

    assert (await search_names(guest_client, q="shea"))[0] == "Butyrospermum Parkii Butter"
