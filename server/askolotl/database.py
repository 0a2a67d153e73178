"""The PostgreSQL connection pool and migrations."""

from collections.abc import Mapping, Sequence
from contextlib import closing
from functools import lru_cache
from pathlib import Path
from typing import Any

from alembic import command
from alembic.config import Config
from sqlalchemy import ClauseElement, Dialect, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection
from sqlalchemy.sql.compiler import SQLCompiler

from askolotl.errors import DatabaseError

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
POOL_SIZE = 10
TIMEOUT_SECONDS = 4
# PostgreSQL times out before the client does, so a charge that timed out cannot commit later.
STATEMENT_TIMEOUT_SECONDS = 3


def create_database_engine(database_url: str) -> AsyncEngine:
    """Creates an autocommit engine: every quota operation is a single atomic statement."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode apply.
        connect_args={
            "dsn": database_url,
            "timeout": TIMEOUT_SECONDS,
            "command_timeout": TIMEOUT_SECONDS,
            "server_settings": {"statement_timeout": f"{STATEMENT_TIMEOUT_SECONDS}s"},
        },
        isolation_level="AUTOCOMMIT",
        hide_parameters=True,
        pool_reset_on_return=None,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        # Under light load, one PostgreSQL process with warm caches then serves every statement.
        pool_use_lifo=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(
    _connection: DBAPIConnection, _entry: ConnectionPoolEntry, proxy: PoolProxiedConnection
) -> None:
    """Makes the pool replace a connection that PostgreSQL closed, without a ping round trip."""
    if proxy.driver_connection is None or proxy.driver_connection.is_closed():
        raise DisconnectionError


async def execute_statement(
    engine: AsyncEngine, statement: ClauseElement, parameters: Mapping[str, object] | None = None
) -> Sequence[Any] | None:
    """Executes `statement` in its own transaction and returns its first row, if any.

    SQLAlchemy compiles the statement and pools the connection, and the driver executes it:
    `AsyncConnection.execute` takes more than twice the CPU time. Parameters and results must
    therefore have types that asyncpg handles itself, and no parameter may be an expanding list.
    """
    compiled = _compile_statement(statement, engine.dialect)
    values = compiled.construct_params(parameters)
    arguments = [values[name] for name in compiled.positiontup or ()]
    try:
        with closing(await engine.raw_connection()) as connection:
            return await _fetch_row(connection.driver_connection, compiled.string, arguments)
    except Exception as error:
        # The pool, the dialect, the driver and the socket share no base class for their errors.
        raise DatabaseError(f"database statement failed: {type(error).__name__}") from error


@lru_cache(maxsize=32)
def _compile_statement(statement: ClauseElement, dialect: Dialect) -> SQLCompiler:
    return dialect.statement_compiler(dialect, statement)


async def _fetch_row(driver: Any, sql: str, arguments: Sequence[object]) -> Sequence[Any] | None:
    try:
        row: Sequence[Any] | None = await driver.fetchrow(sql, *arguments)
    except BaseException:
        # After a timeout or cancellation its state is unknown; the pool replaces a closed one.
        driver.terminate()
        raise
    return row


def apply_migrations(database_url: str) -> None:
    """Upgrades the database to the newest revision. Call it outside a running event loop."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")
