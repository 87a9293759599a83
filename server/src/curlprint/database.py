"""The declarative base, the engine, and the per-request transaction."""

from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from curlprint.config import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(StrEnum),
    }


def parse_database_url(database_url: str | URL) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        # Overflow connections close on release, so a burst would reconnect for each request.
        max_overflow=0,
        # Replaces connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Keeps members' text out of exception messages, and so out of logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_session(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. It commits unless the route raises."""
    async with session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit never answers 200.
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
