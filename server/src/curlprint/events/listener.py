"""Holds the LISTEN connection of an API process, and reopens it after a database outage."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import psycopg
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine

from curlprint.events.broker import EventBroker
from curlprint.events.publishing import EVENT_CHANNEL
from curlprint.events.schemas import EventNotification

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_event_listener(engine: AsyncEngine, broker: EventBroker) -> AsyncIterator[None]:
    task = asyncio.create_task(_listen_until_cancelled(engine, broker))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_until_cancelled(engine: AsyncEngine, broker: EventBroker) -> None:
    while True:
        try:
            await _forward_notifications(engine, broker)
        except psycopg.Error as error:
            logger.warning("Event listener disconnected: %s", type(error).__name__)
        broker.mark_disconnected()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_notifications(engine: AsyncEngine, broker: EventBroker) -> None:
    async with await _open_connection(engine) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        broker.mark_connected()
        async for message in connection.notifies():
            try:
                broker.dispatch_notification(EventNotification.model_validate_json(message.payload))
            except ValidationError:
                # During an upgrade, a newer process can publish a type that this one lacks.
                logger.warning("Ignored an unknown notification on %s", EVENT_CHANNEL)


async def _open_connection(engine: AsyncEngine) -> psycopg.AsyncConnection:
    """Connect to the database of `engine` without taking a connection from its pool."""
    _, connection_parameters = engine.dialect.create_connect_args(engine.url)
    # An idle connection detects a lost server only through TCP keepalives.
    timeouts = {"connect_timeout": 5, "keepalives_idle": 30, "keepalives_interval": 5}
    return await psycopg.AsyncConnection.connect(
        autocommit=True, **{**timeouts, **connection_parameters}
    )
