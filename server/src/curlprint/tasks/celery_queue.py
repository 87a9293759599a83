"""The task queue on Celery, with Redis as its broker."""

import asyncio
import logging

from celery import Celery
from kombu.exceptions import OperationalError

from curlprint.tasks.queue import TaskName

logger = logging.getLogger(__name__)

CELERY_TASK_NAME = "curlprint.run_task"
BROKER_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5}


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery_app = Celery(broker=redis_url)
        self._celery_app.conf.update(
            task_publish_retry=False,
            broker_transport_options=BROKER_TIMEOUT_OPTIONS | {"max_retries": 0},
        )

    async def enqueue_task(self, task_name: TaskName) -> None:
        try:
            await asyncio.to_thread(self._celery_app.send_task, CELERY_TASK_NAME, [task_name.value])
        except OperationalError:
            logger.warning("Redis is unavailable; %s is left to its scheduled run", task_name)
