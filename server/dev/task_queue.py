"""The stand-in for Celery: runs each task at once in the API process, with no schedule."""

from dataclasses import dataclass

from curlprint.tasks.queue import TaskName
from curlprint.tasks.runner import TaskRunner


@dataclass
class InProcessTaskQueue:
    runner: TaskRunner

    async def enqueue_task(self, task_name: TaskName) -> None:
        await self.runner.run_task(task_name)
