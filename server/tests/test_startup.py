import pytest
from sqlalchemy import make_url, text

from curlprint.commands import run_in_transaction
from curlprint.config import DatabaseSettings
from curlprint.startup import connect_or_exit, load_settings


def test_missing_database_url_names_the_variable(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit, match=r"^DATABASE_URL is not set$"):
        load_settings(DatabaseSettings)


@pytest.mark.parametrize("url", ["sqlite:///curlprint.db", "postgresql://localhost:port/curlprint"])
def test_invalid_database_url_names_the_variable(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SystemExit, match=r"^DATABASE_URL is invalid"):
        load_settings(DatabaseSettings)


def test_unreachable_database_gives_one_line_that_names_the_variable(database_url):
    with pytest.raises(SystemExit, match=r"\A[^\n]*DATABASE_URL[^\n]*\Z"):
        connect_or_exit(make_url(database_url).set(database="curlprint_absent"))


@pytest.mark.usefixtures("database_url")
@pytest.mark.parametrize(
    "statement", ["SELECT FROM absent_table", "SELECT absent_column FROM users"]
)
def test_command_on_an_unmigrated_database_names_the_migration_command(statement):
    with pytest.raises(SystemExit, match="alembic upgrade head"):
        run_in_transaction(lambda session: session.execute(text(statement)))
