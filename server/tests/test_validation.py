import json

import pytest

from tests.support.api import INSTALL_ID

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("fields", "detail"),
    [
        ({"text": "private " * 40}, "body.text: string_too_long"),
        ({"text": " \n\u3000"}, "body: text_or_photo_required"),
        ({"text": "\x00\u200b"}, "body: text_or_photo_required"),
        ({"text": ["private"]}, "body.text: string_type"),
        ({"installId": "private"}, "body.installId: uuid_parsing"),
        ({"language": "private"}, "body.language: enum"),
        ({"utcOffsetMinutes": 841}, "body.utcOffsetMinutes: less_than_equal"),
        ({"utcOffsetMinutes": -721}, "body.utcOffsetMinutes: greater_than_equal"),
        ({"welcomeEndsAt": "2030-01-01T00:00:00"}, "body.welcomeEndsAt: timezone_aware"),
        ({"adventureStep": 6}, "body.adventureStep: less_than_equal"),
    ],
)
async def test_422_names_the_cause_without_the_input(api, fields, detail):
    response = await api.post_question(**fields)

    assert response.status_code == 422
    assert response.json() == {"code": "invalidRequest", "detail": detail}


async def test_question_of_300_characters_is_accepted(api):
    assert (await api.post_question("🐧" * 300)).status_code == 200


@pytest.mark.parametrize("field", ["text", "contextToken", "language"])
async def test_lone_surrogate_is_422(api, field):
    body = {"installId": INSTALL_ID, "text": "Why?", "language": "en", field: "\ud83d"}

    response = await api.post("/ask", content=json.dumps(body), headers=JSON_HEADERS)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "body",
    [b"", b'{"text": "private', b'"private"', b'{"text": "private\xff"}', b"[" * 100_000],
    ids=["empty", "truncated", "not an object", "not UTF-8", "deeply nested"],
)
async def test_malformed_body_is_422_and_is_not_echoed(api, body):
    response = await api.post("/ask", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert "private" not in response.text


async def test_quota_does_not_accept_the_install_id_in_the_url(api):
    assert (await api.get("/quota", params={"installId": INSTALL_ID})).status_code == 422


@pytest.mark.parametrize("field", ["word", "context"])
async def test_lone_surrogate_in_a_lookup_is_422(api, field):
    body = {"word": "orbit", "language": "en", field: "\ud83d"}

    response = await api.post("/define", content=json.dumps(body), headers=JSON_HEADERS)

    assert response.status_code == 422


async def test_lone_surrogate_in_a_photo_is_422(api):
    fields = {"text": "", "language": "en", "premium": True, "imageBase64": "\ud83d"}
    body = json.dumps({"installId": INSTALL_ID} | fields)

    assert (await api.post("/ask", content=body, headers=JSON_HEADERS)).status_code == 422
