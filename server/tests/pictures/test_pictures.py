from dataclasses import replace

import pytest

from askolotl.errors import ModelError
from askolotl.pictures.interface import PictureSourceError
from tests.support.images import encode_base64, encode_image

PICTURES_ON = {"premium": True, "picturesEnabled": True}


def assert_answered_without_picture(reply):
    assert (reply["status"], reply["pictureUrl"], reply["pictureCredit"]) == (
        "answered",
        None,
        None,
    )


async def test_returns_exactly_the_screened_bytes_with_their_credit(api, image_screener):
    reply = await api.get_reply("Tell me about penguins", **PICTURES_ON)

    assert (
        reply["pictureUrl"] == f"data:image/jpeg;base64,{encode_base64(image_screener.inputs[0])}"
    )
    assert reply["pictureCredit"] == "Photographer · CC BY 4.0"


@pytest.mark.parametrize(
    "fields",
    [
        {"premium": True, "picturesEnabled": False},
        {"premium": False, "picturesEnabled": True},
        PICTURES_ON | {"imageBase64": encode_base64(encode_image("JPEG"))},
    ],
    ids=["pictures off", "free plan", "photo question"],
)
async def test_looks_up_nothing(api, picture_source, fields):
    assert_answered_without_picture(await api.get_reply("Tell me about penguins", **fields))
    assert picture_source.inputs == []


async def test_source_receives_only_the_title_and_language(api, picture_source):
    await api.get_reply(language="es", **PICTURES_ON)

    assert picture_source.inputs == [("Apple", "es")]


async def test_rejected_picture_is_omitted(api, image_screener):
    image_screener.allows_images = False

    assert_answered_without_picture(await api.get_reply(**PICTURES_ON))


async def test_screener_failure_omits_the_picture(api, image_screener):
    image_screener.error = ModelError("failed")

    assert_answered_without_picture(await api.get_reply(**PICTURES_ON))


@pytest.mark.parametrize("fields", [{"credit": "An unsuitable name"}, {"image": b"plain text"}])
async def test_unusable_picture_is_omitted(api, picture_source, fields):
    picture_source.picture = replace(picture_source.picture, **fields)

    assert_answered_without_picture(await api.get_reply(**PICTURES_ON))


@pytest.mark.parametrize(
    "settings", [{"picture_timeout_seconds": 0.05}, {"request_deadline_seconds": 0.6}]
)
async def test_slow_source_does_not_fail_the_answer(start_api, picture_source, settings):
    api = await start_api(**settings)
    picture_source.released.clear()

    assert_answered_without_picture(await api.get_reply(**PICTURES_ON))


async def test_rejected_answer_has_no_picture(api, model):
    model.set_answer(text="Something unsuitable.")

    reply = await api.get_reply(**PICTURES_ON)

    assert (reply["status"], reply["pictureUrl"]) == ("blocked", None)


async def test_title_of_a_rejected_answer_is_not_looked_up(api, model, picture_source):
    model.set_answer(text="Something unsuitable.")

    await api.get_reply(**PICTURES_ON)

    assert picture_source.inputs == []


@pytest.mark.parametrize("is_hit", [True, False])
async def test_hits_and_misses_are_cached(api, picture_source, is_hit):
    if not is_hit:
        picture_source.picture = None

    await api.spend_messages(2, **PICTURES_ON)

    assert len(picture_source.inputs) == 1


async def test_picture_is_screened_for_each_age_bracket(api, image_screener):
    await api.get_reply(ageBracket="11-13", **PICTURES_ON)
    image_screener.allows_images = False

    assert_answered_without_picture(await api.get_reply(ageBracket="5-7", **PICTURES_ON))


async def test_source_failure_is_not_cached(api, picture_source):
    picture_source.error = PictureSourceError()
    assert_answered_without_picture(await api.get_reply(**PICTURES_ON))

    picture_source.error = None
    assert (await api.get_reply(**PICTURES_ON))["pictureUrl"]
