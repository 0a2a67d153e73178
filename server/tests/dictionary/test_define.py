import pytest

from askolotl.llm.interface import DefinitionInput
from askolotl.schemas import AgeBracket, Language


async def test_defines_the_minimal_request(api):
    response = await api.post("/define", json={"word": "orbit", "context": "", "language": "en"})

    assert response.json() == {
        "status": "answered",
        "meaning": "The path around a planet.",
        "blockReason": None,
    }


async def test_model_receives_the_word_in_its_sentence(api, model):
    await api.post_lookup(" órbita ", context="Sigue su órbita.", language="es", ageBracket="8-10")

    assert model.inputs == [
        DefinitionInput(
            word="órbita",
            context="Sigue su órbita.",
            language=Language.ES,
            age_bracket=AgeBracket.AGES_8_TO_10,
        )
    ]


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"word": "unsuitable"}, "unsuitable"),
        ({"context": "An unsuitable sentence."}, "unsuitable"),
        ({"word": "distress"}, "support"),
    ],
)
async def test_blocked_lookup_has_a_reason_and_no_meaning(api, fields, reason):
    response = await api.post_lookup(**fields)

    assert response.json() == {"status": "blocked", "meaning": "", "blockReason": reason}


async def test_blocked_lookup_never_reaches_the_model(api, model):
    await api.post_lookup("unsuitable")

    assert model.inputs == []


async def test_rejected_meaning_is_not_returned(api, model):
    model.definition = "Something unsuitable."

    response = await api.post_lookup()

    assert response.json() == {"status": "blocked", "meaning": "", "blockReason": "unsuitable"}


async def test_meaning_is_plain_text(api, model):
    model.definition = "A **curved** path."

    assert (await api.post_lookup()).json()["meaning"] == "A curved path."


async def test_empty_meaning_is_503(api, model):
    model.definition = " "

    assert (await api.post_lookup()).status_code == 503


@pytest.mark.parametrize("word", ["", "  ", "\u200b", "x" * 41])
async def test_invalid_word_is_422(api, word):
    assert (await api.post_lookup(word)).status_code == 422
