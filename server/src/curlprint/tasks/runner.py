"""Every background task with its schedule, and the code that runs one."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from curlprint.auth.cleanup import delete_expired_credentials
from curlprint.config import DatabaseSettings
from curlprint.database import create_database_engine, create_session_factory
from curlprint.mail.delivery import send_queued_mail
from curlprint.mail.mailer import Mailer
from curlprint.media.cleanup import (
    delete_queued_files,
    release_unattached_media,
    release_unused_catalog_photos,
)
from curlprint.media.storage import MediaStorage
from curlprint.tasks.context import TaskContext
from curlprint.tasks.queue import TaskName
from curlprint.tasks.reanalysis import reanalyze_outdated_products

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class TaskDefinition:
    handler: Callable[[TaskContext], Awaitable[None]]
    interval: timedelta


TASK_DEFINITIONS = {
    TaskName.SEND_QUEUED_MAIL: TaskDefinition(send_queued_mail, timedelta(seconds=15)),
    TaskName.DELETE_QUEUED_FILES: TaskDefinition(delete_queued_files, timedelta(seconds=15)),
    TaskName.RELEASE_UNATTACHED_MEDIA: TaskDefinition(release_unattached_media, timedelta(hours=1)),
    TaskName.RELEASE_UNUSED_CATALOG_PHOTOS: TaskDefinition(
        release_unused_catalog_photos, timedelta(hours=1)
    ),
    TaskName.DELETE_EXPIRED_CREDENTIALS: TaskDefinition(
        delete_expired_credentials, timedelta(hours=1)
    ),
    TaskName.REANALYZE_OUTDATED_PRODUCTS: TaskDefinition(
        reanalyze_outdated_products, timedelta(minutes=5)
    ),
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
        context = TaskContext(create_session_factory(engine), self.media_storage, self.mailer)
        try:
            await TASK_DEFINITIONS[task_name].handler(context)
        except Exception:
            # Not left to Celery, whose log line quotes the exception's message.
            logger.exception("Task %s failed", task_name)
        finally:
            await engine.dispose()
