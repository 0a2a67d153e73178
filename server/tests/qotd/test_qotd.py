import asyncio

import pytest

from askolotl.qotd.service import load_questions
from askolotl.schemas import Language
from tests.support.waiting import wait_until


@pytest.fixture(autouse=True)
def _set_date(time_machine):
    time_machine.move_to("2030-03-10T12:00:00+00:00")


def test_bank_has_180_distinct_questions_in_each_language():
    questions = load_questions()

    assert [len({entry[language] for entry in questions}) for language in Language] == [180] * 3


async def test_returns_the_models_answer_to_the_question(api, model):
    response = await api.get_qotd()

    assert response.json() == {"question": model.inputs[0].text, "answer": model.answer.text}


async def test_date_has_the_same_question_in_every_language(api):
    entry = {
        language: (await api.get_qotd(language=language)).json()["question"]
        for language in Language
    }

    assert entry in load_questions()


async def test_each_date_within_2_days_has_its_own_question(api):
    responses = [await api.get_qotd(date=f"2030-03-{day:02}") for day in range(8, 13)]

    assert len({response.json()["question"] for response in responses}) == 5


@pytest.mark.parametrize("date", ["2030-03-07", "2030-03-13", "9999-12-31", "today"])
async def test_other_dates_are_422(api, date):
    assert (await api.get_qotd(date=date)).status_code == 422


async def test_concurrent_and_later_requests_share_one_generation(api, model):
    model.released.clear()
    responses = asyncio.gather(*(api.get_qotd() for _ in range(20)))
    await wait_until(lambda: model.inputs)
    model.released.set()

    statuses = {response.status_code for response in [*await responses, await api.get_qotd()]}

    assert (statuses, len(model.inputs)) == ({200}, 1)


async def test_each_age_bracket_has_its_own_answer(api, model):
    await api.get_qotd(ageBracket="5-7")
    await api.get_qotd(ageBracket="11-13")

    assert [question.age_bracket for question in model.inputs] == ["5-7", "11-13"]


async def test_rejected_answer_is_503(api, model):
    model.set_answer(text="Something unsuitable.")

    assert (await api.get_qotd()).status_code == 503


async def test_rejected_answer_is_not_cached(api, model):
    model.set_answer(text="Something unsuitable.")
    await api.get_qotd()
    model.set_answer(text="Something suitable.")

    assert (await api.get_qotd()).json()["answer"] == "Something suitable."
