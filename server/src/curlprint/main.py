"""The production entry of the API: `python -m curlprint.main`."""

import gc
import logging

import uvicorn
from fastapi import FastAPI

from curlprint.app import create_app
from curlprint.media.s3_storage import S3MediaStorage
from curlprint.observability.error_reporting import configure_error_reporting
from curlprint.observability.logs import configure_logging
from curlprint.ocr.recognizer import SubprocessTextRecognizer
from curlprint.production_config import ProductionSettings
from curlprint.rate_limit_storage import FailoverRedisStorage
from curlprint.services import AppServices
from curlprint.startup import connect_or_exit, load_settings
from curlprint.tasks.celery_queue import CeleryTaskQueue

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60


def create_production_app() -> FastAPI:
    """Called by Uvicorn in each of its worker processes."""
    settings = load_settings(ProductionSettings)
    configure_logging()
    configure_error_reporting(settings.sentry_dsn)
    services = AppServices(
        media_storage=S3MediaStorage(settings),
        task_queue=CeleryTaskQueue(str(settings.redis_url)),
        rate_limit_storage=FailoverRedisStorage(str(settings.redis_url)),
        text_recognizer=SubprocessTextRecognizer(),
    )
    app = create_app(settings, services)
    # A full collection blocks every request, so it skips the objects that live until exit.
    gc.freeze()
    return app


def run_server() -> None:
    settings = load_settings(ProductionSettings)
    connect_or_exit(settings.database_url).close()
    configure_logging()
    logging.getLogger("curlprint").info("Starting on %s:%d", settings.bind_address, settings.port)
    uvicorn.run(
        "curlprint.main:create_production_app",
        factory=True,
        host=settings.bind_address,
        port=settings.port,
        workers=settings.web_concurrency,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # On a busy host the default of 5 s kills each worker before it has imported this module.
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        log_config=None,
        # Uvicorn's access log contains query strings.
        access_log=False,
    )


if __name__ == "__main__":
    run_server()
