"""The settings of the production API and worker."""

from ipaddress import ip_network
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, RedisDsn, SecretStr

from curlprint.config import Settings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "placeholder", "secret")


def _reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(word in value.lower() for word in PLACEHOLDER_WORDS)
    ):
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret


def _validate_proxy_networks(networks: str) -> str:
    """Refuse `*` and its equivalents, with which any client could choose its own address."""
    if any(ip_network(network.strip()).prefixlen == 0 for network in networks.split(",")):
        raise ValueError("must list only the addresses or networks of the reverse proxies")
    return networks


Port = Annotated[int, Field(ge=1, le=65535)]


class ProductionSettings(Settings):
    token_secret: Annotated[SecretStr, AfterValidator(_reject_weak_secret)]

    bind_address: str = "127.0.0.1"
    port: Port = 8000
    web_concurrency: int = Field(default=2, ge=1)
    trusted_proxies: Annotated[str, AfterValidator(_validate_proxy_networks)]

    redis_url: RedisDsn = Field(repr=False)

    s3_bucket: str
    s3_region: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_endpoint_url: HttpUrl | None = None
    s3_public_endpoint_url: HttpUrl | None = None

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    sentry_dsn: HttpUrl | None = None
