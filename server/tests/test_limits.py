import asyncio
from uuid import uuid4

import pytest

from askolotl import application
from askolotl.application import MAX_BODY_BYTES
from askolotl.errors import RateLimitedError
from askolotl.rate_limit import RateLimiter
from tests.support.waiting import wait_until

CHUNK = b" " * 65536


async def test_body_over_3_mb_is_413(api):
    response = await api.post_question(premium=True, imageBase64="A" * 3 * 1024 * 1024)

    assert response.status_code == 413


async def test_chunked_body_is_refused_without_being_read_to_the_end(api):
    sent_bytes = 0

    async def generate_chunks():
        nonlocal sent_bytes
        while sent_bytes < 10 * MAX_BODY_BYTES:
            sent_bytes += len(CHUNK)
            yield CHUNK

    response = await api.post("/ask", content=generate_chunks())

    assert (response.status_code, sent_bytes) == (413, MAX_BODY_BYTES + len(CHUNK))


async def test_request_31_in_a_minute_is_503(api, model):
    await api.spend_messages(30, premium=True)

    response = await api.post_question(premium=True)

    assert (response.status_code, response.json()["code"]) == (503, "rateLimited")
    assert len(model.inputs) == 30


@pytest.mark.parametrize("method", ["post_lookup", "post_report", "post_install", "get_quota"])
async def test_other_routes_are_rate_limited(start_api, method):
    send_request = getattr(await start_api(rate_limit_per_minute=1), method)

    assert (await send_request()).is_success
    assert (await send_request()).status_code == 503


async def test_rate_limit_is_per_install(start_api):
    api = await start_api(rate_limit_per_minute=1)
    await api.get_reply()

    assert (await api.post_question(installId=str(uuid4()))).status_code == 200


async def test_reads_do_not_count_against_questions(start_api):
    api = await start_api(rate_limit_per_minute=1)
    await api.get_remaining()

    assert (await api.post_question()).status_code == 200


def test_refused_requests_do_not_extend_the_rate_limit_window():
    now = 0
    limiter = RateLimiter(1, timer=lambda: now)
    limiter.admit_request("install")
    now = 59
    with pytest.raises(RateLimitedError):
        limiter.admit_request("install")

    now = 61
    limiter.admit_request("install")


async def test_request_129_in_progress_is_refused_until_one_finishes(api, model):
    model.released.clear()
    questions = (api.post_question(installId=str(uuid4())) for _ in range(128))
    responses = asyncio.gather(*questions)
    await wait_until(lambda: len(model.inputs) == 128)

    refusal = await api.post_question()
    model.released.set()

    assert (refusal.status_code, refusal.json()["code"]) == (503, "overloaded")
    assert {response.status_code for response in await responses} == {200}
    assert (await api.post_question()).status_code == 200


async def test_unexpected_error_frees_its_slot(start_api, model):
    api = await start_api(max_concurrent_requests=1)
    model.error = RuntimeError()
    await api.post_question()

    assert (await api.get("/health")).status_code == 200


async def test_stalled_upload_frees_its_slot(start_api, monkeypatch):
    monkeypatch.setattr(application, "REQUEST_GRACE_SECONDS", 0)
    api = await start_api(max_concurrent_requests=1, request_deadline_seconds=0.2)

    async def generate_chunks():
        yield b"{"
        await asyncio.Event().wait()

    assert (await api.post("/ask", content=generate_chunks())).status_code == 408
    assert (await api.post_report()).status_code == 204
