"""Enqueues background tasks from routes."""

from fastapi import BackgroundTasks, params

from curlprint.services import ServicesDependency
from curlprint.tasks.queue import TaskName


def enqueue_after_response(task_name: TaskName) -> params.Depends:
    """Return a route dependency that enqueues `task_name` once the request has committed."""

    async def add_background_task(
        background_tasks: BackgroundTasks, services: ServicesDependency
    ) -> None:
        background_tasks.add_task(services.task_queue.enqueue_task, task_name)

    return params.Depends(add_background_task)


DELETE_RELEASED_PHOTOS = enqueue_after_response(TaskName.DELETE_QUEUED_FILES)
"""The dependency of every route that can remove a photo."""
