import pytest
from fastapi.testclient import TestClient

from dev.application import create_dev_app
from dev.settings import DevSettings
from tests.support.database import create_temporary_database


@pytest.fixture(scope="package")
def dev_client():
    with create_temporary_database() as database_url:
        settings = DevSettings(database_url=database_url, model_base_url=None)
        with TestClient(create_dev_app(settings)) as client:
            yield client
