"""Settings read from environment variables."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def _validate_database_url(database_url: str) -> str:
    try:
        make_url(database_url)
    except (ArgumentError, ValueError):
        # The original message quotes the port, which can be a part of a malformed password.
        raise ValueError(
            "must have the form postgresql://user:password@host:port/database"
        ) from None
    return database_url


class DatabaseSettings(BaseSettings):
    """What the CLI and the migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(_validate_database_url)] = Field(
        pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False
    )
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """What `create_app` needs."""

    token_secret: SecretStr
    rate_limit_multiplier: int = Field(default=1, ge=1)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
