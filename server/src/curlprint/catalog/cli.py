"""The `curlprint catalog` commands."""

from pathlib import Path
from typing import Annotated, TextIO

import rich.progress
import typer
from rich.console import Console
from sqlalchemy import func, select, true
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.importer.csv_reader import CatalogFileError, read_header, read_rows
from curlprint.catalog.importer.service import ImportReport, import_rows
from curlprint.catalog.reanalysis import build_outdated_condition, reanalyze_products
from curlprint.catalog.writing import update_planner_statistics
from curlprint.commands import run_in_transaction
from curlprint.dictionary.entries import load_bundled_entries
from curlprint.ingredients.bundled_sync import sync_bundled_entries
from curlprint.ingredients.index_cache import load_ingredient_index

app = typer.Typer(help="Load and maintain the product catalog.", no_args_is_help=True)


def _validate_encoding(encoding: str) -> str:
    try:
        "text".encode(encoding)
    except LookupError as error:
        raise typer.BadParameter(str(error)) from error
    return encoding


@app.command("import")
def import_catalog(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    encoding: Annotated[
        str, typer.Option(help="The file's text encoding.", callback=_validate_encoding)
    ] = "utf-8",
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report the result and change nothing.")
    ] = False,
) -> None:
    """Create and update products from the CSV file FILE, in one transaction."""
    console = Console(stderr=True)
    try:
        with rich.progress.open(
            file,
            "rt",
            encoding=encoding,
            newline="",
            description="Importing",
            console=console,
            disable=not console.is_terminal,
        ) as lines:
            report = run_in_transaction(lambda session: _import_lines(session, lines, dry_run))
    except UnicodeError:
        cause = f"the file is not {encoding} text. Pass --encoding, such as cp1252 or utf-16"
    except IntegrityError:
        cause = "a member submitted one of the barcodes during the import. Run it again"
    except CatalogFileError as error:
        cause = str(error)
    else:
        _print_report(report, dry_run)
        return
    raise SystemExit(f"{file}: {cause}. Nothing was imported.")


@app.command("reanalyze")
def reanalyze_catalog(
    include_current: Annotated[
        bool, typer.Option("--all", help="Include the products that this release has analyzed.")
    ] = False,
) -> None:
    """Load this release's ingredient dictionary, and analyze the stored labels again."""

    async def sync_and_reanalyze(session: AsyncSession) -> int:
        await _prepare_bulk_write(session)
        condition = true() if include_current else build_outdated_condition()
        return await reanalyze_products(session, condition)

    typer.echo(f"Products reanalyzed: {run_in_transaction(sync_and_reanalyze):,}")


async def _prepare_bulk_write(session: AsyncSession) -> None:
    """Wait for any other catalog command to end, then load this release's dictionary."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("catalog bulk write"))))
    await sync_bundled_entries(session, load_bundled_entries())


async def _import_lines(session: AsyncSession, lines: TextIO, dry_run: bool) -> ImportReport:
    header = read_header(lines)
    if ignored_titles := header.get_ignored_titles():
        typer.echo(f"Ignored columns: {', '.join(map(repr, ignored_titles))}", err=True)
    await _prepare_bulk_write(session)
    index = await load_ingredient_index(session)
    report = await import_rows(session, read_rows(lines, header), index)
    if dry_run:
        await session.rollback()
    else:
        await update_planner_statistics(session)
    return report


def _print_report(report: ImportReport, dry_run: bool) -> None:
    for row in report.skipped_rows:
        typer.echo(f"Skipped line {row.line_number}: {row.cause}")
    typer.echo(
        f"{report.created_count:,} created, {report.updated_count:,} updated, "
        f"{report.unchanged_count:,} unchanged, {len(report.skipped_rows):,} skipped"
        + (" (dry run: nothing was saved)" if dry_run else "")
    )
    if not (report.created_count or report.updated_count or report.unchanged_count):
        raise SystemExit("The file has no row that can be imported.")
