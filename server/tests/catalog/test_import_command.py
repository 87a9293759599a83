import pytest
from sqlalchemy import text as sql_text

from curlprint.catalog.service import count_published_products
from curlprint.catalog.writing import BATCH_SIZE
from tests.factories.products import get_names

HEADER = "name,brand,category,ingredients\n"
ROW = "Crème,Verda,cream,Glycerin\n"


@pytest.fixture
def import_text(run_catalog_command, tmp_path):
    async def write_and_import(text, *options, encoding="utf-8"):
        path = tmp_path / "catalog.csv"
        path.write_text(text, encoding=encoding)
        return await run_catalog_command("import", str(path), *options)

    return write_and_import


async def test_prints_skipped_rows_and_totals(import_text):
    result = await import_text(HEADER + ROW + "Gel,,gel,Water\n")

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "Skipped line 3: brand is empty",
        "1 created, 0 updated, 0 unchanged, 1 skipped",
    ]


async def test_analyzes_labels_in_a_database_without_a_dictionary(import_text, guest_client):
    await import_text(HEADER + ROW)

    [product] = (await guest_client.get("/products")).json()["items"]
    assert "humectant" in product["label"]["ingredients"][0]["functions"]


async def test_names_ignored_columns(import_text):
    result = await import_text("barcod," + HEADER + "96385074," + ROW)

    assert "Ignored columns: 'barcod'" in result.stderr


async def test_updates_the_planner_statistics(import_text, session):
    rows = "".join(f"Gel {number},Verda,gel,Water\n" for number in range(7))

    await import_text(HEADER + rows)

    estimated_row_count = sql_text("SELECT reltuples FROM pg_class WHERE relname = 'products'")
    assert await session.scalar(estimated_row_count) == 7


async def test_dry_run_saves_nothing(import_text, session):
    result = await import_text(HEADER + ROW, "--dry-run")

    assert "1 created" in result.stdout
    assert await count_published_products(session) == 0


async def test_failure_after_a_written_batch_saves_nothing(import_text, session):
    rows = "".join(f"Gel {number},Verda,gel,Water\n" for number in range(BATCH_SIZE + 1))

    result = await import_text(HEADER + rows + 'Mask,Verda,mask,"Water\n')

    assert result.exit_code == 1
    assert await count_published_products(session) == 0


async def test_fails_when_no_row_is_valid(import_text):
    assert (await import_text(HEADER + "Gel,,gel,Water\n")).exit_code == 1


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
async def test_encoding_option_decodes_the_file(import_text, guest_client, encoding):
    await import_text(HEADER + ROW, "--encoding", encoding, encoding=encoding)

    assert get_names((await guest_client.get("/products")).json()["items"]) == ["Crème"]


async def test_undecodable_file_points_to_the_encoding_option(import_text):
    result = await import_text(HEADER + ROW, encoding="cp1252")

    assert "is not utf-8 text. Pass --encoding" in result.output


async def test_unknown_encoding_is_named(import_text):
    result = await import_text(HEADER + ROW, "--encoding", "utf-9")

    assert "utf-9" in result.output
