"""The external services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.aio.storage import Storage

from curlprint.media.storage import MediaStorage
from curlprint.ocr.recognizer import TextRecognizer
from curlprint.tasks.queue import TaskQueue


@dataclass(frozen=True)
class AppServices:
    media_storage: MediaStorage
    task_queue: TaskQueue
    rate_limit_storage: Storage
    text_recognizer: TextRecognizer


async def get_services(connection: HTTPConnection) -> AppServices:
    services: AppServices = connection.app.state.services
    return services


ServicesDependency = Annotated[AppServices, Depends(get_services)]
