import asyncio

import pytest
from aiohttp import web

from askolotl.pictures.interface import PictureSourceError, SourcePicture
from askolotl.pictures.wikipedia import (
    MAX_RESPONSE_BYTES,
    WikipediaPictureSource,
    create_wikipedia_session,
)
from askolotl.schemas import Language
from tests.fakes.wikipedia import IMAGE, FakeWikipedia
from tests.support.waiting import wait_until


@pytest.fixture
async def wikipedia():
    async with FakeWikipedia() as server:
        yield server


@pytest.fixture
async def find_picture(wikipedia):
    async with create_wikipedia_session("operator@example.com") as session:
        source = WikipediaPictureSource(
            session, wikipedia.origin + "/{language}/api.php", [wikipedia.origin]
        )
        yield lambda title="Penguin", language=Language.EN: source.find_picture(title, language)


async def test_returns_the_image_with_a_plain_text_credit(find_picture):
    assert await find_picture() == SourcePicture(
        image=IMAGE, credit="Zoo & Park · CC BY-SA 4.0 · Wikipedia"
    )


async def test_queries_a_free_image_in_the_given_language(find_picture, wikipedia):
    await find_picture("企鹅 & 海豹", Language.ZH)

    request = wikipedia.requests[0]
    assert request.path == "/zh/api.php"
    assert (request.query["titles"], request.query["pilicense"]) == ("企鹅 & 海豹", "free")


async def test_user_agent_has_the_contact(find_picture, wikipedia):
    await find_picture()

    assert {request.headers["User-Agent"] for request in wikipedia.requests} == {
        "Askolotl/1.0 (operator@example.com)"
    }


@pytest.mark.parametrize("title", ["", "Cat|Dog", "\x1fCat\x1fDog", "x" * 101])
async def test_invalid_title_makes_no_request(find_picture, wikipedia, title):
    assert (await find_picture(title), wikipedia.requests) == (None, [])


@pytest.mark.parametrize(
    "query",
    [
        {"pages": [{"ns": 0, "title": "Pengwin", "missing": True}]},
        {"pages": [{"title": "Talk:", "invalid": True, "invalidreason": "Empty title"}]},
        {"pages": [{"pageid": 1, "ns": 0, "title": "Idea"}]},
        {"interwiki": [{"title": "fr:Manchot", "iw": "fr"}]},
    ],
    ids=["missing", "invalid", "no thumbnail", "interwiki"],
)
async def test_page_without_an_image_is_a_miss(find_picture, wikipedia, query):
    wikipedia.api_response = web.json_response({"query": query})

    assert await find_picture() is None


@pytest.mark.parametrize("fields", [{"ns": 2}, {"pageprops": {"disambiguation": ""}}])
async def test_page_that_is_not_an_article_is_a_miss(find_picture, wikipedia, fields):
    wikipedia.article |= fields

    assert await find_picture() is None


@pytest.mark.parametrize("fields", [{"badfile": True}, {"extmetadata": {}}])
async def test_bad_or_unlicensed_file_is_a_miss(find_picture, wikipedia, fields):
    wikipedia.image_info |= fields

    assert await find_picture() is None


async def test_image_on_another_origin_is_not_downloaded(find_picture, wikipedia):
    async with FakeWikipedia() as other_server:
        wikipedia.article = other_server.article

        assert (await find_picture(), other_server.requests) == (None, [])


async def test_redirect_is_not_followed(find_picture, wikipedia):
    wikipedia.image_response = web.Response(status=302, headers={"Location": "/images/other.jpg"})

    with pytest.raises(PictureSourceError, match="302"):
        await find_picture()


async def test_oversized_image_is_an_error(find_picture, wikipedia):
    wikipedia.image_response = web.Response(body=bytes(MAX_RESPONSE_BYTES + 1))

    with pytest.raises(PictureSourceError, match="exceeds"):
        await find_picture()


async def test_api_error_is_an_error_and_not_a_miss(find_picture, wikipedia):
    wikipedia.api_response = web.json_response({"error": {"code": "internal_api_error"}})

    with pytest.raises(PictureSourceError):
        await find_picture()


@pytest.mark.parametrize("headers", [{"Retry-After": "30"}, {}])
async def test_no_request_is_sent_after_a_429(find_picture, wikipedia, headers):
    wikipedia.api_response = web.Response(status=429, headers=headers)

    for _ in range(2):
        with pytest.raises(PictureSourceError):
            await find_picture()

    assert len(wikipedia.requests) == 1


async def test_requests_resume_after_the_retry_after_period(find_picture, wikipedia):
    wikipedia.api_response = web.Response(status=429, headers={"Retry-After": "0"})
    with pytest.raises(PictureSourceError):
        await find_picture()

    assert await find_picture()


async def test_at_most_3_requests_are_concurrent(find_picture, wikipedia):
    wikipedia.released.clear()
    lookups = asyncio.gather(*(find_picture() for _ in range(6)))
    await wait_until(lambda: len(wikipedia.requests) >= 3)
    await asyncio.sleep(0.05)
    request_count = len(wikipedia.requests)
    wikipedia.released.set()
    await lookups

    assert request_count == 3


async def test_at_most_200_requests_are_sent_in_a_minute(find_picture, wikipedia):
    await asyncio.gather(*(find_picture() for _ in range(70)), return_exceptions=True)

    assert len(wikipedia.requests) == 200
