from alembic import command
from alembic.config import Config

from askolotl.database import ALEMBIC_CONFIG_PATH, apply_migrations
from tests.support.database import create_temporary_database


def test_migrations_are_reversible_and_match_the_model(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        config = Config(ALEMBIC_CONFIG_PATH)

        command.downgrade(config, "base")
        apply_migrations(database_url)

        # Raises if the model differs from the migrated schema.
        command.check(config)
