from curlprint.catalog.importer.service import ImportReport, import_rows
from tests.factories.csv_rows import build_csv_row
from tests.factories.products import create_product, generate_barcode, get_bundled_index


async def run_import(session, *rows):
    report = await import_rows(session, rows, get_bundled_index())
    await session.commit()
    return report


async def test_publishes_a_new_product(session, guest_client):
    barcode = generate_barcode()

    await run_import(session, build_csv_row(barcode=barcode, name="Flax Gel"))

    assert (await guest_client.get(f"/products/barcode/{barcode}")).json()["name"] == "Flax Gel"


async def test_second_run_changes_nothing(session, guest_client):
    rows = [build_csv_row(barcode=generate_barcode()), build_csv_row(line_number=3)]
    await run_import(session, *rows)
    expected_page = (await guest_client.get("/products")).json()

    report = await run_import(session, *rows)

    assert report == ImportReport(unchanged_count=2)
    assert (await guest_client.get("/products")).json() == expected_page


async def test_barcode_identifies_the_product_to_update(session):
    product = await create_product(session, barcode="0036000291452")

    await run_import(session, build_csv_row(barcode="036000291452", name="Renamed"))

    assert product.name == "Renamed"


async def test_normalized_brand_and_name_identify_a_product_without_a_barcode(session):
    await create_product(session, barcode=None, brand="Solène", name="Leave-In")

    report = await run_import(session, build_csv_row(brand="SOLENE", name="Leave In"))

    assert report == ImportReport(updated_count=1)


async def test_absent_column_keeps_the_stored_value(session):
    product = await create_product(session, price_tier=3)

    await run_import(session, build_csv_row(barcode=product.barcode))

    assert product.price_tier == 3


async def test_empty_cell_clears_the_stored_value(session):
    product = await create_product(session, price_tier=3)

    await run_import(session, build_csv_row(barcode=product.barcode, price_tier=""))

    assert product.price_tier is None


async def test_skips_a_product_that_an_editor_changed(session):
    product = await create_product(session, name="Edited", is_editor_modified=True)

    report = await run_import(session, build_csv_row(barcode=product.barcode))

    assert report.skipped_rows == [(2, "an editor has changed this product")]
    assert product.name == "Edited"


async def test_skips_the_barcode_of_a_pending_submission(session):
    product = await create_product(session, status="pending")

    report = await run_import(session, build_csv_row(barcode=product.barcode))

    assert "awaiting review" in report.skipped_rows[0].cause


async def test_skips_a_repeat_of_an_earlier_row(session):
    report = await run_import(session, build_csv_row(), build_csv_row(line_number=7))

    assert report.skipped_rows == [(7, "same brand and name as line 2")]


async def test_continues_after_an_invalid_row(session):
    report = await run_import(session, build_csv_row(name=""), build_csv_row(line_number=3))

    assert report == ImportReport(created_count=1, skipped_rows=[(2, "name is empty")])


async def test_skips_a_label_past_the_ingredient_limit(session):
    ingredients = ", ".join(f"PEG-{number}" for number in range(1, 202))

    report = await run_import(session, build_csv_row(ingredients=ingredients))

    assert "200" in report.skipped_rows[0].cause
