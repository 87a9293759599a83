"""The interface to background tasks.

A task takes no arguments. It finds its work in PostgreSQL, where a request's transaction has
recorded it, and it also runs on a schedule. A lost or repeated job therefore changes only timing.
"""

from enum import StrEnum
from typing import Protocol


class TaskName(StrEnum):
    SEND_QUEUED_MAIL = "send-queued-mail"
    DELETE_QUEUED_FILES = "delete-queued-files"
    RELEASE_UNATTACHED_MEDIA = "release-unattached-media"
    RELEASE_UNUSED_CATALOG_PHOTOS = "release-unused-catalog-photos"
    DELETE_EXPIRED_CREDENTIALS = "delete-expired-credentials"
    REANALYZE_OUTDATED_PRODUCTS = "reanalyze-outdated-products"


class TaskQueue(Protocol):
    async def enqueue_task(self, task_name: TaskName) -> None:
        """Request a run of `task_name` ahead of its schedule. An outage does not raise."""
