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
    assert await api.get_remaining() == 10


@pytest.mark.parametrize(
    ("error", "status"), [(ModelError("failed"), 503), (RuntimeError("private"), 500)]
)
async def test_failed_question_is_free_and_can_be_retried(api, model, error, status):
    model.error = error
    response = await api.post_question()
    model.error = None

    assert response.status_code == status
    assert "private" not in response.text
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
