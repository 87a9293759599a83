"""The external services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.aio.storage import Storage


@dataclass(frozen=True)
class AppServices:
    rate_limit_storage: Storage


async def get_services(connection: HTTPConnection) -> AppServices:
    services: AppServices = connection.app.state.services
    return services


ServicesDependency = Annotated[AppServices, Depends(get_services)]
