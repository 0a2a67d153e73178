import asyncio

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy.exc import ProgrammingError

from askolotl.database import ALEMBIC_CONFIG_PATH, apply_migrations
from tests.support.database import create_temporary_database, run_sql


@pytest.fixture
def empty_database_url(monkeypatch):
    """A database whose migrations have been applied and reverted."""
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        command.downgrade(Config(ALEMBIC_CONFIG_PATH), "base")
        yield database_url


@pytest.fixture
def failed_database_url(empty_database_url):
    """A database whose first migration created its table and then failed on the index."""
    asyncio.run(run_sql(empty_database_url, "CREATE SEQUENCE ix_quota_rows_date"))
    with pytest.raises(ProgrammingError, match="already exists"):
        apply_migrations(empty_database_url)
    return empty_database_url


def find_quota_table(database_url):
    return asyncio.run(run_sql(database_url, "SELECT to_regclass('quota_rows')::text"))[0][0]


def test_migrations_match_the_model(empty_database_url):
    apply_migrations(empty_database_url)

    # Raises if the model differs from the migrated schema.
    command.check(Config(ALEMBIC_CONFIG_PATH))


def test_downgrade_removes_the_table(empty_database_url):
    assert find_quota_table(empty_database_url) is None


def test_failed_migration_is_rolled_back(failed_database_url):
    assert find_quota_table(failed_database_url) is None


def test_failed_migration_can_be_retried(failed_database_url):
    asyncio.run(run_sql(failed_database_url, "DROP SEQUENCE ix_quota_rows_date"))

    apply_migrations(failed_database_url)

    assert find_quota_table(failed_database_url) == "quota_rows"
