"""Start-up checks that end the process with one line naming the variable to fix."""

from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import OperationalError

from curlprint.database import parse_database_url

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'_'.join(map(str, detail['loc'])).upper()}"
            + (" is not set" if detail["type"] == "missing" else f" is invalid: {detail['msg']}")
            for detail in error.errors()
        ]
        raise SystemExit("; ".join(problems)) from None


def connect_or_exit(database_url: str | URL) -> Connection:
    """Open an unpooled synchronous connection to `database_url`."""
    url = parse_database_url(database_url)
    try:
        return create_engine(url, poolclass=NullPool, connect_args={"connect_timeout": 5}).connect()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {cause}") from None
