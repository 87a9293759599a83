import pytest
from sqlalchemy import make_url

from curlprint.config import DatabaseSettings
from curlprint.startup import connect_or_exit, load_settings


def test_missing_database_url_names_the_variable(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match=r"^DATABASE_URL is not set$"):
        load_settings(DatabaseSettings)


def test_database_url_of_another_database_system_names_the_variable(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite:///curlprint.db")

    with pytest.raises(SystemExit, match=r"^DATABASE_URL is invalid"):
        load_settings(DatabaseSettings)


def test_unreachable_database_gives_one_line_that_names_the_variable(database_url):
    with pytest.raises(SystemExit, match=r"\A[^\n]*DATABASE_URL[^\n]*\Z"):
        connect_or_exit(make_url(database_url).set(database="curlprint_absent"))
