import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from askolotl.errors import ModelError
from tests.support.database import read_quota_rows
from tests.support.waiting import wait_until

INSTALLED_AT = datetime(2030, 3, 1, 12, tzinfo=UTC)
WELCOME_WEEK = {"welcomeEndsAt": "2030-03-08T12:00:00Z"}


@pytest.fixture(autouse=True)
def set_install_age(time_machine):
    def set_age(**duration):
        time_machine.move_to(INSTALLED_AT + timedelta(**duration))

    set_age(days=0)
    return set_age


async def test_eleventh_question_on_day_2_is_refused(api, set_install_age):
    await api.post_install()
    set_install_age(days=1)

    replies = [await api.get_reply(**WELCOME_WEEK) for _ in range(10)]

    assert [reply["remaining"] for reply in replies] == [9, 8, 7, 6, 5, 4, 3, 2, 1, 0]
    assert (await api.post_question(**WELCOME_WEEK)).status_code == 429


async def test_sixth_question_after_8_days_is_refused(api, set_install_age):
    await api.post_install()
    set_install_age(days=8)

    await api.spend_messages(5, **WELCOME_WEEK)

    assert (await api.post_question(**WELCOME_WEEK)).status_code == 429
    assert await api.get_remaining(**WELCOME_WEEK) == 0


@pytest.mark.parametrize(
    ("age", "parameters", "expected"),
    [
        ({"days": 7, "minutes": -1}, WELCOME_WEEK, 10),
        ({"days": 7}, WELCOME_WEEK, 5),
        ({"days": 7}, {"welcomeEndsAt": "2099-01-01T00:00:00Z"}, 10),
        ({"days": 8}, {"welcomeEndsAt": "2099-01-01T00:00:00Z"}, 5),
        ({"days": 0}, {"welcomeEndsAt": "0001-01-01T00:00:00+14:00"}, 5),
        ({"days": 6}, {}, 10),
        ({"days": 7}, {}, 5),
    ],
)
async def test_limit_depends_on_welcome_week(api, set_install_age, age, parameters, expected):
    await api.post_install()
    set_install_age(**age)

    assert await api.get_remaining(**parameters) == expected


async def test_remaining_is_not_negative_when_welcome_week_ends(api, set_install_age):
    set_install_age(days=7, hours=-1)
    await api.spend_messages(7, **WELCOME_WEEK)
    set_install_age(days=7, hours=1)

    assert await api.get_remaining(**WELCOME_WEEK) == 0


async def test_count_resets_at_local_midnight(api, set_install_age):
    await api.spend_messages(3, utcOffsetMinutes=480)

    set_install_age(hours=3, minutes=59)
    assert await api.get_remaining(utcOffsetMinutes=480) == 7
    set_install_age(hours=4)
    assert await api.get_remaining(utcOffsetMinutes=480) == 10


async def test_spent_quota_is_refused_before_generating(api, model):
    await api.spend_messages(10)

    await api.post_question()

    assert len(model.inputs) == 10


async def test_installs_have_separate_quotas(api):
    await api.spend_messages(2, installId=str(uuid4()))

    assert await api.get_remaining() == 10


async def test_premium_is_unlimited(api):
    await api.spend_messages(10)

    assert (await api.get_reply(premium=True))["remaining"] is None
    assert await api.get_remaining(premium=True) is None


async def test_premium_questions_are_not_counted(api):
    await api.spend_messages(2, premium=True)

    assert await api.get_remaining() == 10


async def test_definitions_and_the_question_of_the_day_are_free(api):
    (await api.post_lookup()).raise_for_status()
    (await api.get_qotd()).raise_for_status()

    assert await api.get_remaining() == 10


async def test_20_concurrent_questions_never_pass_the_limit(api, model, database_url):
    model.released.clear()
    responses = asyncio.gather(*(api.post_question() for _ in range(20)))
    await wait_until(lambda: len(model.inputs) == 20)

    model.released.set()

    assert Counter(response.status_code for response in await responses) == {200: 10, 429: 10}
    assert await read_quota_rows(database_url) == [("2030-03-01", 10)]


async def test_registration_writes_one_row_on_the_local_date(api, database_url, set_install_age):
    assert (await api.post_install(utcOffsetMinutes=840)).status_code == 204
    set_install_age(days=3)
    assert (await api.post_install()).status_code == 204

    assert await read_quota_rows(database_url) == [("2030-03-02", 0)]


async def test_registration_keeps_the_count(api):
    await api.spend_messages(2)

    await api.post_install()

    assert await api.get_remaining() == 8


async def test_blocked_first_question_registers_the_install(api, database_url):
    await api.get_reply("unsuitable")

    assert await read_quota_rows(database_url) == [("2030-03-01", 0)]


async def test_premium_first_question_registers_the_install(api, database_url):
    await api.get_reply(premium=True)

    assert await read_quota_rows(database_url) == [("2030-03-01", 0)]


async def test_failed_first_question_registers_the_install(api, classifier, database_url):
    classifier.error = ModelError("failed")

    await api.post_question()

    assert await read_quota_rows(database_url) == [("2030-03-01", 0)]


async def test_reading_the_quota_writes_nothing(api, database_url):
    await api.get_remaining()

    assert await read_quota_rows(database_url) == []
