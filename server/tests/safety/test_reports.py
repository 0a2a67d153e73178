import pytest
from structlog.testing import capture_logs


async def test_report_is_one_log_line_without_the_install_id(api):
    with capture_logs() as logs:
        response = await api.post_report(reason="upsetting", ageBracket="8-10", text="ignored")

    assert response.status_code == 204
    assert logs == [
        {
            "event": "answer_reported",
            "log_level": "info",
            "reason": "upsetting",
            "mode": "ask",
            "language": "en",
            "age_bracket": "8-10",
        }
    ]


async def test_free_text_reason_is_422(api):
    assert (await api.post_report(reason="It was rude")).status_code == 422


@pytest.mark.parametrize("mode", ["qotd", "lookup"])
async def test_logs_a_report_from_outside_a_thread(api, mode):
    with capture_logs() as logs:
        await api.post_report(mode=mode)

    assert [log["mode"] for log in logs] == [mode]


async def test_free_text_mode_is_422(api):
    assert (await api.post_report(mode="It was rude")).status_code == 422
