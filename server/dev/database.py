"""Commands for the development database named by DATABASE_URL."""

import typer
from alembic import command

from curlprint.commands import run_in_transaction
from curlprint.config import DatabaseSettings
from curlprint.startup import load_settings
from dev.postgres import (
    ALEMBIC_CONFIG,
    create_database_if_absent,
    create_temporary_database,
    drop_database,
    migrate_database,
)
from dev.seed.main import seed_database

app = typer.Typer(add_completion=False)


@app.command("prepare")
def prepare_dev_database() -> None:
    """Create the database if it is absent, migrate it, and seed it once."""
    create_database_if_absent(load_settings(DatabaseSettings).database_url)
    migrate_database()
    run_in_transaction(seed_database)


@app.command("drop")
def drop_dev_database() -> None:
    """Drop the database and all its data."""
    drop_database(load_settings(DatabaseSettings).database_url)


@app.command("check")
def check_migrations() -> None:
    """Run `alembic check` on a temporary database: fail if the models need a migration."""
    with create_temporary_database("curlprint_check"):
        command.check(ALEMBIC_CONFIG)


if __name__ == "__main__":
    app()
