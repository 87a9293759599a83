from sqlalchemy import select

from curlprint.catalog.models import ProductRow
from curlprint.catalog.reanalysis import build_affected_condition, reanalyze_products
from curlprint.catalog.unknown_names import list_unknown_names
from tests.factories.ingredient_rows import create_ingredient
from tests.factories.products import create_product


async def test_new_dictionary_entry_reaches_a_stored_product(session):
    product = await create_product(session, label_text="Zorblaxine")
    await create_ingredient(session, "Zorblaxine")

    await reanalyze_products(session, build_affected_condition(["Zorblaxine"]))

    assert product.label["ingredients"][0]["inciName"] == "Zorblaxine"


async def test_label_past_the_limit_keeps_its_previous_analysis(session):
    product = await create_product(session)
    expected_label = product.label
    product.label_text = ", ".join(f"PEG-{number}" for number in range(1, 202))

    await reanalyze_products(session, ProductRow.id == product.id)

    assert product.label == expected_label


async def test_edit_affects_products_with_the_entry_or_an_unknown_name(session):
    await create_product(session, name="Entry", label_text="Water, Glycerol")
    await create_product(session, name="Unknown", label_text="Water, Zorblaxine, Citric Acid")
    await create_product(session, name="Unrelated")

    names = await session.scalars(
        select(ProductRow.name).where(build_affected_condition(["Glycerin"]))
    )

    assert sorted(names) == ["Entry", "Unknown"]


async def test_lists_unknown_names_by_product_count(session):
    await create_product(session, label_text="Water, Zorblaxine, Quuxolide, Glycerin")
    await create_product(session, label_text="Water, ZORBLAXINE, Glycerin")
    await create_product(session, label_text="Water, Quuxolide, Glycerin", status="rejected")

    unknown_names = await list_unknown_names(session, limit=10)

    counts = [(entry.name.lower(), entry.product_count) for entry in unknown_names]
    assert counts == [("zorblaxine", 2), ("quuxolide", 1)]


async def test_command_loads_the_dictionary(run_catalog_command, guest_client):
    await run_catalog_command("reanalyze")

    page = (await guest_client.get("/ingredients", params={"q": "glycerin"})).json()
    assert page["items"][0]["inciName"] == "Glycerin"


async def test_command_reanalyzes_only_outdated_products(run_catalog_command, session):
    await create_product(session)
    outdated_product = await create_product(session)
    outdated_product.analysis_version = "0"
    await session.commit()

    assert (await run_catalog_command("reanalyze")).output == "Products reanalyzed: 1\n"


async def test_all_option_includes_current_products(run_catalog_command, session):
    await create_product(session)

    assert (await run_catalog_command("reanalyze", "--all")).output == "Products reanalyzed: 1\n"
