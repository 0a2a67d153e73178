"""A failure gives a clear status, spends no quota, and needs no restart to recover from."""

import asyncio

import asyncpg
import pytest

from askolotl import database
from askolotl.errors import ModelError
from tests.support.database import drop_connections, suspend_database
from tests.support.waiting import wait_until


@pytest.mark.parametrize("method", ["post_question", "post_lookup", "get_qotd"])
async def test_slow_model_is_503_at_the_deadline(start_api, model, method):
    api = await start_api(request_deadline_seconds=0.1)
    model.released.clear()

    response = await getattr(api, method)()

    assert (response.status_code, response.json()["code"]) == (503, "modelUnavailable")


async def test_question_that_misses_the_deadline_is_free(start_api, model):
    api = await start_api(request_deadline_seconds=0.1)
    model.released.clear()

    await api.post_question()

    assert await api.get_remaining() == 10


async def test_unexpected_error_is_500_without_its_message(api, model):
    model.error = RuntimeError("private")

    response = await api.post_question()

    assert (response.status_code, response.json()["detail"]) == (500, "unexpected server error")


@pytest.mark.parametrize("error", [ModelError("failed"), RuntimeError()])
async def test_retry_of_a_failed_question_is_charged_once(api, model, error):
    model.error = error
    await api.post_question()
    model.error = None

    assert (await api.get_reply())["remaining"] == 9


async def test_no_database_connection_is_held_during_a_model_call(api, model):
    model.released.clear()
    responses = asyncio.gather(*(api.post_question() for _ in range(database.POOL_SIZE)))
    await wait_until(lambda: len(model.inputs) == database.POOL_SIZE)

    health_response = await api.get("/health")
    model.released.set()
    await responses

    assert health_response.status_code == 200


async def test_dropped_connections_fail_no_request(api, database_url):
    await asyncio.gather(*(api.get_reply() for _ in range(4)))

    await drop_connections(database_url)

    assert (await api.get_reply())["remaining"] == 5


async def test_database_outage_is_503_until_it_ends(api, database_url):
    await api.get_reply()

    async with suspend_database(database_url):
        responses = [await api.post_question(), await api.get_quota(), await api.get("/health")]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "databaseUnavailable")
    }
    assert (await api.get_reply())["remaining"] == 8


async def test_premium_question_is_answered_without_the_database(api, database_url):
    async with suspend_database(database_url):
        reply = await api.get_reply(premium=True)

    assert reply["status"] == "answered"


async def test_database_outage_during_generation_is_free(api, model, database_url):
    model.released.clear()
    response = asyncio.create_task(api.post_question())
    await wait_until(lambda: model.inputs)

    async with suspend_database(database_url):
        model.released.set()
        assert (await response).status_code == 503

    assert await api.get_remaining() == 10


async def test_charge_that_times_out_does_not_commit_later(start_api, database_url, monkeypatch):
    monkeypatch.setattr(database, "STATEMENT_TIMEOUT_SECONDS", 0.5)
    api = await start_api()
    await api.get_reply()
    lock_holder = await asyncpg.connect(database_url)
    await lock_holder.execute("BEGIN; SELECT FROM quota_rows FOR UPDATE")

    response = await api.post_question()
    await lock_holder.close()

    assert response.status_code == 503
    assert (await api.get_reply())["remaining"] == 8
