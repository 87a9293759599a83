"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text

from curlprint.startup import connect_or_exit

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/curlprint_dev"
ALEMBIC_CONFIG = Config(Path(__file__).parent.parent / "alembic.ini")


def create_database_if_absent(database_url: str) -> None:
    with _connect_to_maintenance_database(database_url) as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not exists:
            connection.exec_driver_sql(f"CREATE DATABASE {_quote_name(connection, database_url)}")


def drop_database(database_url: str) -> None:
    with _connect_to_maintenance_database(database_url) as connection:
        name = _quote_name(connection, database_url)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def migrate_database() -> None:
    """Bring the database named by DATABASE_URL to the newest revision."""
    command.upgrade(ALEMBIC_CONFIG, "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new migrated database, which DATABASE_URL names until it is dropped."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = server_url.set(database=f"{name_prefix}_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_absent(database_url)
    try:
        with patch.dict(os.environ, DATABASE_URL=database_url):
            migrate_database()
            yield database_url
    finally:
        drop_database(database_url)


def _connect_to_maintenance_database(database_url: str) -> Connection:
    connection = connect_or_exit(make_url(database_url).set(database="postgres"))
    return connection.execution_options(isolation_level="AUTOCOMMIT")


def _quote_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")
