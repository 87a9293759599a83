"""Runs migrations against the database named by DATABASE_URL."""

from typing import Literal

from alembic import context
from sqlalchemy import Enum

import curlprint.routers  # noqa: F401 (importing the routers registers every table)
from curlprint.config import DatabaseSettings
from curlprint.database import Base
from curlprint.startup import connect_or_exit, load_settings


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Autogenerate an enum column as the text that it is stored as, without its members."""
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


with connect_or_exit(load_settings(DatabaseSettings).database_url) as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
