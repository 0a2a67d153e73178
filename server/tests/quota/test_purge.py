import asyncio

import pytest

from askolotl.quota import service
from tests.support.database import read_quota_rows, run_sql, suspend_database
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
async def _insert_rows_aged_14_and_15_days(database_url, time_machine):
    time_machine.move_to("2030-03-16T12:00:00+00:00")
    await run_sql(
        database_url,
        "INSERT INTO quota_rows VALUES"
        " (gen_random_uuid(), '2030-03-01', 1), (gen_random_uuid(), '2030-03-02', 2)",
    )


async def read_rows_after_purge(database_url):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            rows = await read_quota_rows(database_url)
            if len(rows) < 2:
                return rows


async def test_rows_older_than_14_days_are_deleted_at_startup(start_api, database_url):
    await start_api()

    assert await read_quota_rows(database_url) == [("2030-03-02", 2)]


async def test_purge_deletes_more_rows_than_one_batch(start_api, database_url):
    await run_sql(
        database_url,
        "INSERT INTO quota_rows"
        " SELECT gen_random_uuid(), '2030-03-01', 1 FROM generate_series(1, $1::int)",
        2 * service.PURGE_BATCH_SIZE,
    )

    await start_api()

    assert await read_quota_rows(database_url) == [("2030-03-02", 2)]


async def test_purge_continues_after_a_database_failure(start_api, database_url, monkeypatch):
    monkeypatch.setattr(service, "PURGE_INTERVAL_SECONDS", 0.02)

    async with suspend_database(database_url):
        await start_api()

    assert await read_rows_after_purge(database_url) == [("2030-03-02", 2)]
