"""The settings of the development entry, each with a default."""

from pathlib import Path

from pydantic import SecretStr

from curlprint.config import Settings
from dev.postgres import DEFAULT_DATABASE_URL


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    token_secret: SecretStr = SecretStr("development-only-token-secret-0000")
    dev_data_directory: Path = Path(__file__).parent.parent / ".dev-data"

    @property
    def media_directory(self) -> Path:
        return self.dev_data_directory / "media"

    @property
    def mail_directory(self) -> Path:
        return self.dev_data_directory / "mail"
