import asyncio
import os
import subprocess
import sys
from contextlib import asynccontextmanager
from uuid import uuid4

import aiohttp
import pytest
from yarl import URL

from dev.database import DatabaseSetupError, create_database_if_absent
from tests.fakes.model_server import ANSWER_REPLY
from tests.support.database import build_database_url, run_sql
from tests.support.processes import (
    SERVER_DIRECTORY,
    STARTUP_TIMEOUT_SECONDS,
    build_production_environment,
    find_free_port,
)


@asynccontextmanager
async def start_dev_process(environment):
    """Yields the process, whose stdout includes its stderr, and its URL."""
    port = find_free_port()
    defaults = {"HOST": "127.0.0.1", "PORT": str(port), "MODEL_BASE_URL": ""}
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | defaults | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
    )
    try:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            yield process, f"http://127.0.0.1:{port}"
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


async def read_startup_output(process):
    return (await process.stdout.readuntil(b"Uvicorn running")).decode()


async def ask_about_gravity(url):
    body = {"installId": str(uuid4()), "text": "what is gravity", "language": "en"}
    async with aiohttp.request("POST", f"{url}/ask", json=body, raise_for_status=True) as response:
        return await response.json()


@pytest.fixture
async def absent_database_url():
    name = f"askolotl-test-{uuid4().hex}"
    yield build_database_url(name)
    await run_sql(build_database_url("postgres"), f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


async def test_creates_and_migrates_an_absent_database(absent_database_url):
    async with start_dev_process({"DATABASE_URL": absent_database_url}) as (process, url):
        await read_startup_output(process)

        assert (await ask_about_gravity(url))["remaining"] == 9


async def test_says_that_it_serves_sample_answers(database_url):
    async with start_dev_process({"DATABASE_URL": database_url}) as (process, _):
        assert "Serving sample answers" in await read_startup_output(process)


async def test_uses_the_model_server_at_model_base_url(database_url, model_server):
    environment = build_production_environment(database_url, model_server.base_url)

    async with start_dev_process(environment) as (process, url):
        await read_startup_output(process)

        assert (await ask_about_gravity(url))["text"] == ANSWER_REPLY["text"]


async def test_says_how_to_start_an_unreachable_postgresql():
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/askolotl"

    async with start_dev_process({"DATABASE_URL": database_url}) as (process, _):
        output, _ = await process.communicate()

    assert process.returncode == 1
    assert output.startswith(b"PostgreSQL is not reachable at 127.0.0.1:")
    assert b"service postgresql start" in output


async def test_says_how_to_create_a_role_after_a_refused_login(database_url):
    url = URL(database_url).with_user("absent_role").with_password("hidden-password")

    with pytest.raises(DatabaseSetupError, match=r"(?s)login of absent_role.*createuser") as error:
        await create_database_if_absent(str(url))

    assert "hidden-password" not in str(error.value)


async def test_names_the_format_of_a_malformed_database_url():
    with pytest.raises(DatabaseSetupError, match="DATABASE_URL is not postgresql://"):
        await create_database_if_absent("postgresql://127.0.0.1:port/askolotl")
