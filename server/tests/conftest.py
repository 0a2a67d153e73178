from contextlib import AsyncExitStack, nullcontext

import pytest
from hypothesis import settings

from askolotl.adapters import Adapters
from askolotl.application import build_app
from askolotl.settings import ServerSettings
from tests.fakes.adapters import (
    FakeAnswerModel,
    FakeImageScreener,
    FakePictureSource,
    FakeTextClassifier,
)
from tests.fakes.model_server import FakeModelServer
from tests.support.api import open_api_client
from tests.support.database import create_temporary_database, run_sql
from tests.support.processes import CONTEXT_TOKEN_SECRET

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
async def database_url(migrated_database_url):
    await run_sql(migrated_database_url, "DELETE FROM quota_rows")
    return migrated_database_url


@pytest.fixture
def model():
    return FakeAnswerModel()


@pytest.fixture
def classifier():
    return FakeTextClassifier()


@pytest.fixture
def image_screener():
    return FakeImageScreener()


@pytest.fixture
def picture_source():
    return FakePictureSource()


@pytest.fixture
async def start_api(database_url, model, classifier, image_screener, picture_source):
    """Returns a function that starts the application with the fakes and the given settings."""
    adapters = Adapters(
        answer_model=model,
        text_classifier=classifier,
        image_screener=image_screener,
        picture_source=picture_source,
    )
    async with AsyncExitStack() as stack:

        async def start_client(**overrides):
            defaults = {"database_url": database_url, "context_token_secret": CONTEXT_TOKEN_SECRET}
            app = build_app(ServerSettings(**defaults | overrides), lambda: nullcontext(adapters))
            return await stack.enter_async_context(open_api_client(app))

        yield start_client


@pytest.fixture
async def api(start_api):
    return await start_api()


@pytest.fixture
async def model_server():
    async with FakeModelServer() as server:
        yield server
