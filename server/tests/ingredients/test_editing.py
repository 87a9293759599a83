import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from curlprint.ingredients.bundled_sync import sync_bundled_entries
from curlprint.ingredients.models import IngredientRow
from tests.factories.ingredient_rows import build_entry, create_ingredient
from tests.factories.products import create_product


def build_body(**overrides):
    defaults = {
        "inciName": "Zorbex",
        "commonName": None,
        "aliases": [],
        "functions": ["humectant"],
        "keywords": [],
        "explanation": "Draws water into hair.",
    }
    return defaults | overrides


async def save_ingredient(client, ingredient_id=None, **overrides):
    path = f"/editor/ingredients/{ingredient_id or uuid4()}"
    return await client.put(path, json=build_body(**overrides))


async def fetch_label_item(client, product, index):
    return (await client.get(f"/products/{product.id}")).json()["label"]["ingredients"][index]


async def test_saved_entry_is_returned_by_id(editor_client):
    ingredient_id = str(uuid4())
    await save_ingredient(editor_client, ingredient_id)

    response = await editor_client.get(f"/editor/ingredients/{ingredient_id}")

    assert response.json() == build_body(id=ingredient_id, isEditorModified=True)


async def test_repeated_save_succeeds(editor_client):
    ingredient_id = uuid4()
    await save_ingredient(editor_client, ingredient_id, aliases=["Quilmar"])

    response = await save_ingredient(editor_client, ingredient_id, aliases=["Quilmar"])

    assert response.status_code == 200


async def test_new_alias_reanalyzes_the_products_that_list_it(session, editor_client):
    product = await create_product(session, label_text="Water, Quilmar")

    await save_ingredient(editor_client, inciName="Zorbex", aliases=["Quilmar"])

    assert (await fetch_label_item(editor_client, product, 1))["inciName"] == "Zorbex"


async def test_changed_functions_reach_the_products_with_the_entry(session, editor_client):
    ingredient = await create_ingredient(session, "Glycerin")
    product = await create_product(session, label_text="Water, Glycerin")

    await save_ingredient(editor_client, ingredient.id, inciName="Glycerin", functions=["wax"])

    assert (await fetch_label_item(editor_client, product, 1))["functions"] == ["wax"]


async def test_unaffected_product_is_not_reanalyzed(session, editor_client):
    product = await create_product(session, label_text="Water, Glycerin")
    expected_updated_at = product.updated_at

    await save_ingredient(editor_client)

    await session.refresh(product)
    assert product.updated_at == expected_updated_at


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"inciName": "GLYCERIN"}, "inciName"),
        ({"commonName": "Glycerol"}, "commonName"),
        ({"aliases": ["Quilmar", "gly-cerol"]}, "aliases.1"),
    ],
)
async def test_name_of_another_entry_is_refused(session, editor_client, overrides, expected_field):
    await create_ingredient(session, "Glycerin", aliases=("Glycerol",))

    error = (await save_ingredient(editor_client, **overrides)).json()

    assert (error["code"], error["fields"][0]["field"]) == ("duplicate-ingredient", expected_field)


async def test_entry_can_change_the_case_of_its_own_name(session, editor_client):
    ingredient = await create_ingredient(session, "ZORBEX")

    response = await save_ingredient(editor_client, ingredient.id, inciName="Zorbex")

    assert response.status_code == 200


async def test_name_without_letters_or_digits_is_refused(editor_client):
    assert (await save_ingredient(editor_client, aliases=["***"])).status_code == 422


async def test_concurrent_entries_cannot_share_an_alias(editor_client):
    responses = await asyncio.gather(
        save_ingredient(editor_client, inciName="Zorbex", aliases=["Quilmar"]),
        save_ingredient(editor_client, inciName="Plovium", aliases=["Quilmar"]),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_edit_survives_an_upgrade_of_the_bundled_dictionary(session, editor_client):
    await sync_bundled_entries(session, [build_entry("Zorbex")])
    ingredient_id = await session.scalar(select(IngredientRow.id))
    await session.commit()
    await save_ingredient(editor_client, ingredient_id, explanation="By the editor.")

    await sync_bundled_entries(session, [build_entry("Zorbex", explanation="By the upgrade.")])

    assert await session.scalar(select(IngredientRow.explanation)) == "By the editor."


async def test_unknown_names_omit_an_entry_that_awaits_reanalysis(session, editor_client):
    await create_product(session, label_text="Water, Zorbex, Quilmar, Glycerin")
    await create_ingredient(session, "Zorbex")

    response = await editor_client.get("/editor/unknown-names")

    assert response.json() == [{"name": "Quilmar", "productCount": 1}]


async def test_alias_that_an_upgrade_made_an_entry_cannot_become_the_inci_name(
    session, editor_client
):
    ingredient = await create_ingredient(session, "Zorbex", aliases=("Quilmar",))
    await sync_bundled_entries(session, [build_entry("Quilmar")])
    await session.commit()

    response = await save_ingredient(editor_client, ingredient.id, inciName="Quilmar")

    assert response.json()["code"] == "duplicate-ingredient"
