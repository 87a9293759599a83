"""The development entry: the real API and database, with stand-ins for the other services."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.aio.storage import MemoryStorage

from curlprint.app import create_app
from curlprint.ocr.recognizer import SubprocessTextRecognizer
from curlprint.services import AppServices
from curlprint.startup import load_settings
from curlprint.tasks.runner import TaskRunner
from dev.config import DevSettings
from dev.mailer import DirectoryMailer
from dev.media_storage import DirectoryMediaStorage
from dev.task_queue import InProcessTaskQueue


def create_dev_app() -> FastAPI:
    settings = load_settings(DevSettings)
    media_storage = DirectoryMediaStorage(settings.media_directory, settings.token_secret)
    task_runner = TaskRunner(settings, media_storage, DirectoryMailer(settings.mail_directory))
    services = AppServices(
        media_storage=media_storage,
        task_queue=InProcessTaskQueue(task_runner),
        rate_limit_storage=MemoryStorage(),
        text_recognizer=SubprocessTextRecognizer(),
    )
    app = create_app(settings, services)
    app.include_router(media_storage.create_router())
    # The browser preview runs on another origin. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
