"""The PostgreSQL connection pool and migrations."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from alembic import command
from alembic.config import Config
from sqlalchemy import CursorResult, Executable, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError, SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

from askolotl.errors import DatabaseError

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
POOL_SIZE = 10
TIMEOUT_SECONDS = 4


def create_database_engine(database_url: str) -> AsyncEngine:
    """Creates an autocommit engine: every quota operation is a single atomic statement."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as sslmode apply.
        connect_args={
            "dsn": database_url,
            "timeout": TIMEOUT_SECONDS,
            "command_timeout": TIMEOUT_SECONDS,
        },
        isolation_level="AUTOCOMMIT",
        hide_parameters=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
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
    engine: AsyncEngine, statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Executes `statement` and returns its connection to the pool; the result is buffered."""
    try:
        async with engine.connect() as connection:
            return await connection.execute(statement, parameters)
    except (SQLAlchemyError, OSError) as error:
        raise DatabaseError(f"database statement failed: {type(error).__name__}") from error


def apply_migrations(database_url: str) -> None:
    """Upgrades the database to the newest revision. Call it outside a running event loop."""
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")
