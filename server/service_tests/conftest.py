"""One production deployment, which reaches each service through a proxy that tests can cut."""

import os
import secrets
from contextlib import ExitStack

import httpx
import pytest
from sqlalchemy import make_url

from curlprint.commands import run_in_transaction
from curlprint.startup import load_settings
from dev.postgres import create_temporary_database
from service_tests.support.external_services import (
    S3_REGION,
    Maildir,
    ServiceSettings,
    create_temporary_bucket,
)
from service_tests.support.fake_sentry import FakeSentry
from service_tests.support.members import sign_up_member
from service_tests.support.processes import (
    BEAT_COMMAND,
    WORKER_COMMAND,
    run_api,
    run_cli,
    run_process,
    serve_in_thread,
)
from service_tests.support.tcp_proxy import TcpProxy
from tests.factories.products import create_product

DEFAULT_POSTGRES_PORT = 5432


@pytest.fixture(scope="session")
def service_settings():
    return load_settings(ServiceSettings)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("curlprint_services") as url:
        run_cli("catalog", "reanalyze")
        yield make_url(url)


@pytest.fixture(scope="session")
def bucket(service_settings):
    with create_temporary_bucket(service_settings) as bucket:
        yield bucket


@pytest.fixture(scope="session")
def maildir(service_settings):
    return Maildir(service_settings.test_maildir)


@pytest.fixture(scope="session")
def sentry():
    with serve_in_thread(FakeSentry()) as server:
        yield server


@pytest.fixture(scope="session")
def proxies(service_settings, database_url):
    redis_url, s3_url = service_settings.test_redis_url, service_settings.test_s3_endpoint_url
    addresses_by_service = {
        "postgres": (database_url.host, database_url.port or DEFAULT_POSTGRES_PORT),
        "redis": (redis_url.host, redis_url.port),
        "s3": (s3_url.host, s3_url.port),
        "smtp": (service_settings.test_smtp_host, service_settings.test_smtp_port),
    }
    with ExitStack() as exit_stack:
        yield {
            service: exit_stack.enter_context(serve_in_thread(TcpProxy(*address)))
            for service, address in addresses_by_service.items()
        }


def build_proxied_url(url, proxy):
    return str(httpx.URL(str(url)).copy_with(host=proxy.host, port=proxy.port))


@pytest.fixture(scope="session")
def environment(service_settings, database_url, bucket, proxies, sentry):
    direct_database_url = database_url.render_as_string(hide_password=False)
    return os.environ | {
        "DATABASE_URL": build_proxied_url(direct_database_url, proxies["postgres"]),
        "DATABASE_POOL_SIZE": "3",
        "TOKEN_SECRET": secrets.token_hex(32),
        "TRUSTED_PROXIES": "127.0.0.1",
        "WEB_CONCURRENCY": "2",
        "REDIS_URL": build_proxied_url(service_settings.test_redis_url, proxies["redis"]),
        "S3_BUCKET": bucket.name,
        "S3_REGION": S3_REGION,
        "S3_ACCESS_KEY_ID": service_settings.test_s3_access_key_id,
        "S3_SECRET_ACCESS_KEY": service_settings.test_s3_secret_access_key,
        "S3_ENDPOINT_URL": build_proxied_url(service_settings.test_s3_endpoint_url, proxies["s3"]),
        "S3_PUBLIC_ENDPOINT_URL": str(service_settings.test_s3_endpoint_url),
        "SMTP_HOST": proxies["smtp"].host,
        "SMTP_PORT": str(proxies["smtp"].port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "hello@example.com",
        "SENTRY_DSN": sentry.dsn,
    }


@pytest.fixture(scope="session")
def log_path(tmp_path_factory):
    """The file that receives the output of every process."""
    return tmp_path_factory.mktemp("deployment") / "output.log"


@pytest.fixture(scope="session")
def api_url(environment, log_path):
    with (
        run_process(WORKER_COMMAND, environment, log_path),
        run_process(BEAT_COMMAND, environment, log_path),
        run_api(environment, log_path) as url,
    ):
        yield url


@pytest.fixture(scope="session")
def second_api_url(environment, log_path):
    with run_api(environment | {"WEB_CONCURRENCY": "1"}, log_path) as url:
        yield url


@pytest.fixture(scope="session")
def product(database_url):
    return run_in_transaction(lambda session: create_product(session, name="Curl Cream"))


@pytest.fixture
def member(api_url):
    with sign_up_member(api_url) as member:
        yield member
