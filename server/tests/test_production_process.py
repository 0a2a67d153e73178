"""The production entry point in real processes, over real sockets."""

import asyncio
from collections import Counter

import httpx2
import pytest
from aiohttp import web

from tests.fakes.model_server import build_completion
from tests.support.api import connect_to_server
from tests.support.database import read_quota_rows
from tests.support.processes import (
    PRODUCTION_COMMAND,
    build_production_environment,
    run_server_process,
)
from tests.support.waiting import wait_until


@pytest.fixture
def run_worker(database_url, model_server):
    environment = build_production_environment(database_url, model_server.base_url)
    return lambda: run_server_process(PRODUCTION_COMMAND, environment)


@pytest.fixture
async def worker_apis(run_worker):
    """The clients of two workers on one database."""
    async with (
        run_worker() as first_worker,
        run_worker() as second_worker,
        connect_to_server(first_worker) as first_api,
        connect_to_server(second_worker) as second_api,
    ):
        yield [first_api, second_api]


async def start_question(api, model_server):
    """Returns the task of a question that is waiting for the model."""
    model_server.released.clear()
    task = asyncio.create_task(api.post_question())
    await wait_until(lambda: model_server.requests)
    return task


async def test_failure_of_any_model_call_is_503_and_free(run_worker, model_server):
    async with run_worker() as worker, connect_to_server(worker) as api:
        for responses in (
            [web.Response(status=429)],
            [None, build_completion('{"text": "Gravity is', finish_reason="length")],
            [None, None, build_completion("Yes, allow it.")],
        ):
            model_server.queued_responses = responses
            assert (await api.post_question()).status_code == 503

        assert (await api.get_reply())["remaining"] == 9


async def test_disconnected_client_is_not_charged(run_worker, model_server, database_url):
    async with run_worker() as worker, connect_to_server(worker) as api:
        question = await start_question(api, model_server)

        question.cancel()
        await asyncio.wait([question])
        model_server.released.set()
        await wait_until(lambda: len(model_server.requests) == 3)

    # The worker finishes its requests before it exits, so any charge has been written.
    assert [count for _, count in await read_quota_rows(database_url)] == [0]


async def test_server_killed_mid_answer_charges_nothing(run_worker, model_server, database_url):
    async with run_worker() as worker, connect_to_server(worker) as api:
        question = await start_question(api, model_server)

        worker.process.kill()

        with pytest.raises(httpx2.TransportError):
            await question
        await worker.process.wait()
    # The install may already be registered, with a count of 0.
    assert sum(count for _, count in await read_quota_rows(database_url)) == 0


async def test_two_workers_share_the_quota(worker_apis):
    responses = await asyncio.gather(*(api.post_question() for api in worker_apis * 10))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 10}


async def test_worker_accepts_the_context_token_of_another(worker_apis, model_server):
    first_api, second_api = worker_apis
    token = (await first_api.get_reply())["contextToken"]

    await second_api.get_reply("Why?", contextToken=token)

    assert "Explained falling objects." in model_server.requests[-2]["messages"][1]["content"]
