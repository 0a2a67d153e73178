"""Temporary databases on the PostgreSQL server that DATABASE_URL points to."""

import asyncio
import os
from contextlib import asynccontextmanager, contextmanager
from uuid import uuid4

import asyncpg
from yarl import URL

from askolotl.database import apply_migrations

SERVER_URL = URL(os.environ.get("DATABASE_URL") or "postgresql://localhost/postgres")


def build_database_url(name):
    return str(SERVER_URL.with_path(name, keep_query=True))


async def run_sql(database_url, statement, *arguments):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetch(statement, *arguments)
    finally:
        await connection.close()


@contextmanager
def create_temporary_database():
    """Yields the URL of a new, migrated database, and drops it afterwards."""
    name = f"askolotl_test_{uuid4().hex}"
    maintenance_url = build_database_url("postgres")
    asyncio.run(run_sql(maintenance_url, f"CREATE DATABASE {name}"))
    try:
        apply_migrations(build_database_url(name))
        yield build_database_url(name)
    finally:
        asyncio.run(run_sql(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)"))


async def read_quota_rows(database_url):
    rows = await run_sql(database_url, "SELECT date::text, count FROM quota_rows ORDER BY date")
    return [tuple(row) for row in rows]


async def drop_connections(database_url):
    """Ends every session of the database, as a restart of PostgreSQL does."""
    await run_sql(
        build_database_url("postgres"),
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
        URL(database_url).name,
    )


@asynccontextmanager
async def suspend_database(database_url):
    """Drops the database's connections and refuses new ones until the block exits."""
    maintenance_url = build_database_url("postgres")
    statement = f"ALTER DATABASE {URL(database_url).name} ALLOW_CONNECTIONS"
    await run_sql(maintenance_url, f"{statement} false")
    try:
        await drop_connections(database_url)
        yield
    finally:
        await run_sql(maintenance_url, f"{statement} true")
