"""The production entry of the task processes: `celery -A curlprint.worker worker` and `beat`."""

import asyncio

from celery import Celery, signals

from curlprint.mail.smtp_mailer import SmtpMailer
from curlprint.media.s3_storage import S3MediaStorage
from curlprint.observability.error_reporting import configure_error_reporting
from curlprint.observability.logs import configure_logging
from curlprint.production_config import ProductionSettings
from curlprint.startup import load_settings
from curlprint.tasks.celery_queue import BROKER_TIMEOUT_OPTIONS, CELERY_TASK_NAME
from curlprint.tasks.queue import TaskName
from curlprint.tasks.runner import TASK_INTERVALS, TaskRunner

settings = load_settings(ProductionSettings)
runner = TaskRunner(settings, S3MediaStorage(settings), SmtpMailer(settings))

app = Celery(broker=str(settings.redis_url))
# By default a worker exits after 100 failed attempts to reconnect.
app.conf.broker_connection_max_retries = None
app.conf.broker_transport_options = BROKER_TIMEOUT_OPTIONS
app.conf.beat_schedule = {
    task_name.value: {
        "task": CELERY_TASK_NAME,
        "args": [task_name.value],
        "schedule": interval,
        # A worker that was stopped skips the scheduled jobs that newer ones have superseded.
        "options": {"expires": interval.total_seconds()},
    }
    for task_name, interval in TASK_INTERVALS.items()
}


@app.task(name=CELERY_TASK_NAME)
def run_task(task_name: str) -> None:
    asyncio.run(runner.run_task(TaskName(task_name)))


@signals.setup_logging.connect
def configure_observability(**_signal_arguments: object) -> None:
    configure_logging()
    configure_error_reporting(settings.sentry_dsn)
