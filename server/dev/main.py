"""The development entry: the real API and database, with stand-ins for the other services."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.aio.storage import MemoryStorage
from pydantic import SecretStr

from curlprint.app import create_app
from curlprint.config import Settings
from curlprint.services import AppServices
from curlprint.startup import load_settings
from dev.postgres import DEFAULT_DATABASE_URL


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    token_secret: SecretStr = SecretStr("development-only-token-secret-0000")


def create_dev_app() -> FastAPI:
    settings = load_settings(DevSettings)
    app = create_app(settings, AppServices(rate_limit_storage=MemoryStorage()))
    # The browser preview runs on another origin. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
