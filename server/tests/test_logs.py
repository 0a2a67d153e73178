import json
import subprocess
import sys

import pytest

from tests.support.processes import SERVER_DIRECTORY

# A separate process, because logging configuration is global.
SCRIPT = """
import asyncio, logging, structlog
from askolotl.logs import configure_logging

async def raise_error():
    raise ValueError("private") from KeyError("private")

async def abandon_task():
    asyncio.create_task(raise_error())
    await asyncio.sleep(0)

configure_logging()
try:
    asyncio.run(raise_error())
except ValueError as error:
    logging.getLogger("uvicorn.error").error("Exception in ASGI application", exc_info=error)
    structlog.get_logger().exception("failed")
asyncio.run(abandon_task())
logging.getLogger("library").setLevel(logging.DEBUG)
logging.getLogger("library").debug("private")
"""


@pytest.fixture(scope="module")
def output():
    command = [sys.executable, "-c", SCRIPT]
    return subprocess.check_output(
        command, cwd=SERVER_DIRECTORY, stderr=subprocess.STDOUT, text=True
    )


def test_exception_messages_and_debug_records_are_not_logged(output):
    assert "private" not in output


def test_exception_is_logged_as_its_type_and_stack(output):
    records = [json.loads(line) for line in output.splitlines()]

    assert [(record["error_type"], record["stack"][-1]) for record in records] == [
        ("ValueError", "<string>:6 in raise_error")
    ] * 3
