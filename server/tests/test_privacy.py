"""What the production server keeps after answered, blocked, invalid and failing requests."""

import asyncio
import json
import re

import pytest
from aiohttp import web

from tests.fakes.model_server import ANSWER_REPLY, FakeModelServer, build_completion
from tests.support.api import INSTALL_ID, connect_to_server
from tests.support.database import create_temporary_database, run_sql, suspend_database
from tests.support.processes import (
    PRODUCTION_COMMAND,
    SERVER_DIRECTORY,
    build_production_environment,
    run_server_process,
)

QUESTION = "private-question"
MODEL_OUTPUT = "private-output"
CLIENT_ADDRESS = "203.0.113.7"
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
}
TRACKING_PACKAGE = re.compile(
    "sentry|posthog|mixpanel|amplitude|segment|analytics|datadog|ddtrace|newrelic|bugsnag|rollbar"
    "|logfire|elastic-apm|opentelemetry-(?!api)"
)


async def send_traffic(api, model_server, database_url):
    # Uvicorn trusts this header from a proxy on loopback, and takes it as the client's address.
    api.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    model_server.replies["AnswerReply"] = ANSWER_REPLY | {"text": MODEL_OUTPUT}
    responses = [
        await api.post_install(),
        await api.post_question(QUESTION),
        await api.post_lookup(QUESTION, context=QUESTION),
        await api.get_quota(),
        await api.post_report(),
        await api.post_question(QUESTION, language=QUESTION),
        await api.get(f"/{QUESTION}", headers=WEBSOCKET_HEADERS),
    ]
    for model_response in (
        build_completion('{"verdict": "block", "language": "en"}'),
        build_completion(MODEL_OUTPUT),
        web.Response(status=500, text=MODEL_OUTPUT),
    ):
        model_server.queued_responses = [model_response]
        responses.append(await api.post_question(QUESTION))
    async with suspend_database(database_url):
        responses.append(await api.post_question(QUESTION))

    statuses = [response.status_code for response in responses]
    assert statuses == [204, 200, 200, 200, 204, 422, 403, 200, 503, 503, 503]


@pytest.fixture(scope="module")
def used_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module", autouse=True)
def server_output(used_database_url, tmp_path_factory):
    """Everything that the server wrote to stdout and stderr while it handled the traffic."""

    async def run_server(output):
        async with FakeModelServer() as model_server:
            environment = build_production_environment(used_database_url, model_server.base_url)
            async with (
                run_server_process(PRODUCTION_COMMAND, environment, output) as server,
                connect_to_server(server) as api,
            ):
                await send_traffic(api, model_server, used_database_url)

    path = tmp_path_factory.mktemp("logs") / "server.log"
    with path.open("w") as output:
        asyncio.run(run_server(output))
    return path.read_text()


@pytest.mark.parametrize("value", [QUESTION, MODEL_OUTPUT, CLIENT_ADDRESS, INSTALL_ID[:8]])
def test_logs_hold_no_request_data(server_output, value):
    assert value not in server_output


def test_logs_record_the_failures(server_output):
    records = [json.loads(line) for line in server_output.splitlines()]

    assert [record["code"] for record in records if record["event"] == "request_failed"] == [
        "modelUnavailable",
        "modelUnavailable",
        "databaseUnavailable",
    ]


async def test_database_holds_only_quota_rows(used_database_url):
    columns = await run_sql(
        used_database_url,
        "SELECT table_name || '.' || column_name FROM information_schema.columns"
        " WHERE table_schema NOT IN ('pg_catalog', 'information_schema')",
    )

    assert {column for (column,) in columns} == {
        "alembic_version.version_num",
        "quota_rows.install_id",
        "quota_rows.date",
        "quota_rows.count",
    }


def test_runtime_lock_has_no_tracking_package():
    # FastAPI requires opentelemetry-api, which exports nothing without an SDK.
    assert TRACKING_PACKAGE.findall((SERVER_DIRECTORY / "requirements.txt").read_text()) == []


async def test_answer_forbids_caching(api):
    response = await api.post_question()

    assert response.headers["Cache-Control"] == "no-store"
