from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from curlprint.database import Base
from curlprint.startup import connect_or_exit
from dev.postgres import ALEMBIC_CONFIG, create_temporary_database


def test_migrations_produce_the_schema_of_the_models(database_url):
    with connect_or_exit(database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_removes_every_table():
    with create_temporary_database("curlprint_test") as database_url:
        command.downgrade(ALEMBIC_CONFIG, "base")

        with connect_or_exit(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
