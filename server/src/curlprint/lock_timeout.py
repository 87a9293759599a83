"""Limits how long a request waits for a database lock.

A catalog import can hold its row locks for minutes. Without a limit, each retry of a blocked write
would take one more pooled connection, until none was left for scans.
"""

from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine

LOCK_TIMEOUT_MILLISECONDS = 5000
"""Below the app's 10 s request timeout, so that a write answers 503 before it is retried."""


def configure_lock_timeout(engine: AsyncEngine) -> None:
    event.listen(engine.sync_engine, "connect", _set_lock_timeout)


def _set_lock_timeout(connection: DBAPIConnection, _connection_record: object) -> None:
    connection.cursor().execute(f"SET lock_timeout = {LOCK_TIMEOUT_MILLISECONDS}")
    # A rollback would undo the setting.
    connection.commit()
