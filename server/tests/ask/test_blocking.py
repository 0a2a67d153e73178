import asyncio

import pytest

from askolotl.ask.schemas import WordMeaning
from askolotl.errors import ModelError
from askolotl.schemas import AgeBracket
from tests.support.database import suspend_database
from tests.support.waiting import wait_until

BLOCKED_TEXTS = [("unsuitable", "unsuitable"), ("distress", "support")]


@pytest.mark.parametrize(("text", "reason"), BLOCKED_TEXTS)
async def test_blocked_question_has_a_reason_and_no_text(api, text, reason):
    reply = await api.get_reply(text)

    assert (reply["status"], reply["blockReason"], reply["text"]) == ("blocked", reason, "")


@pytest.mark.parametrize("text", ["unsuitable", "distress"])
async def test_blocked_question_is_free(api, text):
    await api.get_reply(text)

    assert await api.get_remaining() == 10


@pytest.mark.parametrize("text", ["unsuitable", "distress"])
async def test_blocked_question_never_reaches_the_model(api, model, text):
    await api.get_reply(text)

    assert model.inputs == []


async def test_classifier_receives_the_age_bracket(api, classifier):
    await api.get_reply(ageBracket="11-13")

    assert [content.age_bracket for content in classifier.inputs] == [AgeBracket.AGES_11_TO_13] * 2


async def test_support_works_with_no_messages_left(api):
    await api.spend_messages(10)

    reply = await api.get_reply("distress")

    assert (reply["blockReason"], reply["remaining"]) == ("support", 0)


@pytest.mark.parametrize(("text", "reason"), BLOCKED_TEXTS)
async def test_block_works_without_the_database(api, database_url, text, reason):
    async with suspend_database(database_url):
        reply = await api.get_reply(text)

    assert (reply["blockReason"], reply["remaining"]) == (reason, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "Something unsuitable."},
        {"text": "Something about distress."},
        {"closing_question": "Something unsuitable?"},
        {"suggestions": ("Something unsuitable?",)},
        {"word_meanings": (WordMeaning(term="force", meaning="Something unsuitable."),)},
        {"context_summary": "Something unsuitable."},
        {"picture_title": "Something unsuitable"},
    ],
)
async def test_rejected_output_is_a_free_redirect(api, model, fields):
    model.set_answer(**fields)

    reply = await api.get_reply()

    assert (reply["blockReason"], reply["remaining"]) == ("unsuitable", 10)
    assert "Something" not in str(reply)
    assert reply["contextToken"] is None


async def test_failure_to_classify_the_answer_is_503(api, model, classifier):
    model.released.clear()
    response = asyncio.create_task(api.post_question())
    await wait_until(lambda: model.inputs)

    classifier.error = ModelError("failed")
    model.released.set()

    assert (await response).status_code == 503


async def test_classifier_failure_is_503_and_never_an_answer(api, model, classifier):
    classifier.error = ModelError("failed")

    response = await api.post_question()

    assert (response.status_code, model.inputs) == (503, [])
