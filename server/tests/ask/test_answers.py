import pytest

from askolotl.ask.schemas import WordMeaning
from askolotl.schemas import AgeBracket, Language, Mode
from tests.support.api import INSTALL_ID


async def test_answers_the_minimal_request(api):
    body = {"installId": INSTALL_ID, "text": "What is gravity?", "language": "en"}

    reply = (await api.post("/ask", json=body)).json()

    assert reply.pop("contextToken")
    assert reply == {
        "status": "answered",
        "text": "Gravity is a force. It pulls things toward the ground.",
        "language": "en",
        "trickyWords": ["force"],
        "wordMeanings": [{"term": "force", "meaning": "A push or a pull."}],
        "suggestions": ["Why do astronauts float?", "Does the Moon have it?"],
        "topicTag": "science",
        "pictureUrl": None,
        "pictureCredit": None,
        "blockReason": None,
        "remaining": 9,
    }


async def test_defaults_to_the_youngest_age_bracket(api, model):
    await api.get_reply()

    assert model.inputs[0].age_bracket is AgeBracket.AGES_5_TO_7


async def test_answer_for_ages_5_to_7_has_at_most_80_words(api, model):
    model.set_answer(text="Gravity pulls a ball back down. " * 30)

    reply = await api.get_reply("what is gravity", ageBracket="5-7")

    assert reply["text"] == ("Gravity pulls a ball back down. " * 13).strip()


async def test_detected_language_overrides_the_guess(api, model, classifier):
    classifier.language = Language.ES

    reply = await api.get_reply("¿Qué es la gravedad?", language="en")

    assert (reply["language"], model.inputs[0].language) == ("es", Language.ES)


@pytest.mark.parametrize("text", ["7", "ok", "3 x 4", "👍"])
async def test_text_without_a_language_keeps_the_guess(api, classifier, text):
    classifier.language = Language.EN

    assert (await api.get_reply(text, language="zh"))["language"] == "zh"


async def test_model_receives_normalized_text(api, model):
    await api.get_reply("  ¿Que\u0301 es 5²\u200b?\x00\n")

    assert model.inputs[0].text == "¿Qué es 5²?"


async def test_tricky_word_in_the_truncated_part_is_dropped(api, model):
    model.set_answer(
        text="Things fall down. " * 30 + "That is inertia.",
        word_meanings=(WordMeaning(term="inertia", meaning="Staying as it is."),),
    )

    assert (await api.get_reply())["trickyWords"] == []


async def test_token_carries_the_summary_to_the_classifier_and_model(api, model, classifier):
    token = (await api.get_reply())["contextToken"]

    await api.get_reply("Why?", contextToken=token)

    assert model.inputs[1].context_summary == "Explained falling objects."
    assert classifier.inputs[2].context_summary == "Explained falling objects."


async def test_invalid_token_is_ignored(api, model):
    reply = await api.get_reply(contextToken="not.a-token 洛")

    assert (reply["status"], model.inputs[0].context_summary) == ("answered", "")


@pytest.mark.parametrize(("answered_steps", "step_number"), [(0, 1), (4, 5)])
async def test_adventure_requests_the_next_step(api, model, answered_steps, step_number):
    await api.get_reply("Space", mode="adventure", adventureStep=answered_steps)

    assert model.inputs[0].adventure_step_number == step_number


async def test_message_after_the_finale_is_an_ordinary_question(api, model):
    await api.get_reply(mode="adventure", adventureStep=5)

    assert (model.inputs[0].mode, model.inputs[0].adventure_step_number) == (Mode.ASK, None)
