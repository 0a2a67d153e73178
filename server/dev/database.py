"""Creates the development database, and explains what to do when that fails."""

import getpass

import asyncpg
from yarl import URL

from askolotl.database import TIMEOUT_SECONDS

MAINTENANCE_DATABASE = "postgres"
URL_FORMAT = "postgresql://USER:PASSWORD@HOST:PORT/askolotl"


class DatabaseSetupError(Exception):
    """The message names the cause and the commands that fix it, and never the password."""


async def create_database_if_absent(database_url: str) -> None:
    try:
        url = URL(database_url)
    except ValueError as error:
        raise DatabaseSetupError(f"DATABASE_URL is not {URL_FORMAT}") from error
    user = url.user or getpass.getuser()
    try:
        if not await _has_database(url):
            await _create_database(url)
    except OSError as error:
        raise DatabaseSetupError(
            f"PostgreSQL is not reachable at {url.host or 'its socket'}:{url.port or 5432}. "
            "Start it:\n"
            "  macOS:  brew services start postgresql\n"
            "  Linux:  sudo service postgresql start\n"
            f"or set DATABASE_URL={URL_FORMAT}"
        ) from error
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused the login of {user}: {error}\n"
            "Create a role with a password:\n"
            "  sudo -u postgres createuser --createdb --pwprompt askolotl\n"
            "then set DATABASE_URL=postgresql://askolotl:PASSWORD@localhost/askolotl"
        ) from error
    except asyncpg.InsufficientPrivilegeError as error:
        raise DatabaseSetupError(
            f"The role {user} may not create or open the database {url.name}. Create it:\n"
            f"  sudo -u postgres createdb --owner={user} {url.name}"
        ) from error


async def _has_database(url: URL) -> bool:
    try:
        connection = await asyncpg.connect(str(url), timeout=TIMEOUT_SECONDS)
    except asyncpg.InvalidCatalogNameError:
        return False
    await connection.close()
    return True


async def _create_database(url: URL) -> None:
    connection = await asyncpg.connect(
        str(url), database=MAINTENANCE_DATABASE, timeout=TIMEOUT_SECONDS
    )
    try:
        # CREATE DATABASE takes no parameters, so PostgreSQL quotes the name.
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", url.name)
        await connection.execute(f"CREATE DATABASE {quoted_name}")
    finally:
        await connection.close()
