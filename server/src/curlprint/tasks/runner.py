"""Every background task with its schedule, and the code that runs one."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import assert_never

from curlprint.auth.cleanup import delete_expired_credentials
from curlprint.config import DatabaseSettings
from curlprint.database import SessionFactory, create_database_engine, create_session_factory
from curlprint.mail.delivery import send_queued_mail
from curlprint.mail.mailer import Mailer
from curlprint.media.cleanup import (
    delete_queued_files,
    release_unattached_media,
    release_unused_catalog_photos,
)
from curlprint.media.storage import MediaStorage
from curlprint.tasks.queue import TaskName
from curlprint.tasks.reanalysis import reanalyze_outdated_products

logger = logging.getLogger(__name__)


TASK_INTERVALS = {
    TaskName.SEND_QUEUED_MAIL: timedelta(seconds=15),
    TaskName.DELETE_QUEUED_FILES: timedelta(seconds=15),
    TaskName.RELEASE_UNATTACHED_MEDIA: timedelta(hours=1),
    TaskName.RELEASE_UNUSED_CATALOG_PHOTOS: timedelta(hours=1),
    TaskName.DELETE_EXPIRED_CREDENTIALS: timedelta(hours=1),
    TaskName.REANALYZE_OUTDATED_PRODUCTS: timedelta(minutes=5),
}


@dataclass(frozen=True)
class TaskRunner:
    settings: DatabaseSettings
    media_storage: MediaStorage
    mailer: Mailer

    async def run_task(self, task_name: TaskName) -> None:
        """Run `task_name` once. A failure is logged, and the next scheduled run is its retry."""
        # An engine belongs to one event loop, and the worker starts a new loop for each job.
        engine = create_database_engine(self.settings)
        try:
            await self._dispatch_task(task_name, create_session_factory(engine))
        except Exception:
            # Not left to Celery, whose log line quotes the exception's message.
            logger.exception("Task %s failed", task_name)
        finally:
            await engine.dispose()

    async def _dispatch_task(self, task_name: TaskName, session_factory: SessionFactory) -> None:
        match task_name:
            case TaskName.SEND_QUEUED_MAIL:
                await send_queued_mail(session_factory, self.mailer)
            case TaskName.DELETE_QUEUED_FILES:
                await delete_queued_files(session_factory, self.media_storage)
            case TaskName.RELEASE_UNATTACHED_MEDIA:
                await release_unattached_media(session_factory)
            case TaskName.RELEASE_UNUSED_CATALOG_PHOTOS:
                await release_unused_catalog_photos(session_factory)
            case TaskName.DELETE_EXPIRED_CREDENTIALS:
                await delete_expired_credentials(session_factory)
            case TaskName.REANALYZE_OUTDATED_PRODUCTS:
                await reanalyze_outdated_products(session_factory)
            case _:
                assert_never(task_name)
