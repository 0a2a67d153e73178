import pytest

from askolotl.errors import ModelError
from tests.support.images import decode_image, encode_base64, encode_image

PHOTO = encode_base64(encode_image("PNG"))


async def test_photo_without_premium_is_403(api, classifier):
    response = await api.post_question(imageBase64=PHOTO)

    assert (response.status_code, classifier.inputs) == (403, [])


async def test_model_receives_the_jpeg_that_was_screened(api, model, image_screener):
    await api.get_reply(premium=True, imageBase64=PHOTO)

    assert image_screener.inputs == [model.inputs[0].photo_jpeg]
    assert decode_image(model.inputs[0].photo_jpeg).format == "JPEG"


async def test_photo_without_text_is_answered_in_the_given_language(api):
    reply = await api.get_reply("", premium=True, imageBase64=PHOTO, language="es")

    assert (reply["status"], reply["language"]) == ("answered", "es")


async def test_rejected_photo_never_reaches_the_model(api, model, image_screener):
    image_screener.allows_images = False

    reply = await api.get_reply(premium=True, imageBase64=PHOTO)

    assert (reply["blockReason"], model.inputs) == ("photo", [])


async def test_support_wins_over_a_rejected_photo(api, image_screener):
    image_screener.allows_images = False

    reply = await api.get_reply("distress", premium=True, imageBase64=PHOTO)

    assert reply["blockReason"] == "support"


async def test_screener_failure_is_503(api, image_screener):
    image_screener.error = ModelError("failed")

    assert (await api.post_question(premium=True, imageBase64=PHOTO)).status_code == 503


@pytest.mark.parametrize("image_base64", ["", "a", "照片", encode_base64(b"plain text")])
async def test_non_image_is_422(api, image_base64):
    assert (await api.post_question(premium=True, imageBase64=image_base64)).status_code == 422
