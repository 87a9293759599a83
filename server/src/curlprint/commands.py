"""Runs a command-line operation against the database named by DATABASE_URL."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.config import DatabaseSettings
from curlprint.database import create_database_engine, create_session_factory
from curlprint.startup import connect_or_exit, load_settings

ResultT = TypeVar("ResultT")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` in one transaction, which rolls back if it raises."""
    settings = load_settings(DatabaseSettings)
    connect_or_exit(settings.database_url).close()

    async def run_operation() -> ResultT:
        engine = create_database_engine(settings)
        try:
            async with create_session_factory(engine).begin() as session:
                return await operation(session)
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_operation())
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise SystemExit("The database is not migrated. Run `alembic upgrade head`.") from None
        raise
