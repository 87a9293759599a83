import pytest

from curlprint.production_config import ProductionSettings
from curlprint.startup import load_settings
from dev.config import DevSettings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.invalid/curlprint",
    "TOKEN_SECRET": "9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08",
    "TRUSTED_PROXIES": "10.0.0.0/8, ::1",
    "REDIS_URL": "redis://redis.invalid",
    "S3_BUCKET": "photos",
    "S3_REGION": "eu-west-1",
    "S3_ACCESS_KEY_ID": "access-key-id",
    "S3_SECRET_ACCESS_KEY": "secret-access-key",
    "SMTP_HOST": "smtp.invalid",
    "MAIL_FROM": "hello@example.com",
}


@pytest.fixture(autouse=True)
def set_required_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_required_variables_are_sufficient():
    assert load_settings(ProductionSettings).s3_bucket == "photos"


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^{name} is not set$"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    "secret",
    [
        "9f86d081884c7d659a2f",
        "ab" * 32,
        "please-CHANGE-this-before-going-live-2027",
        DevSettings.model_fields["token_secret"].default.get_secret_value(),
    ],
    ids=["short", "repetitive", "placeholder", "development"],
)
def test_weak_token_secret_is_refused_without_being_printed(monkeypatch, secret):
    monkeypatch.setenv("TOKEN_SECRET", secret)

    with pytest.raises(SystemExit, match=r"^TOKEN_SECRET is invalid") as exit_info:
        load_settings(ProductionSettings)

    assert secret not in str(exit_info.value)


@pytest.mark.parametrize("networks", ["*", "0.0.0.0/0", "10.0.0.1, ::/0"])
def test_trusting_every_address_as_a_proxy_is_refused(monkeypatch, networks):
    monkeypatch.setenv("TRUSTED_PROXIES", networks)

    with pytest.raises(SystemExit, match=r"^TRUSTED_PROXIES is invalid"):
        load_settings(ProductionSettings)
