"""Runs servers as child processes on loopback."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
PRODUCTION_COMMAND = (sys.executable, "-m", "uvicorn", "--factory", "askolotl.main:create_app")
STARTUP_TIMEOUT_SECONDS = 60
CONTEXT_TOKEN_SECRET = "context-token-secret-for-tests-only"


@dataclass
class ServerProcess:
    process: asyncio.subprocess.Process
    url: str


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def build_production_environment(database_url, model_base_url):
    return {
        "DATABASE_URL": database_url,
        "MODEL_BASE_URL": model_base_url,
        "STANDARD_MODEL": "standard",
        "PREMIUM_MODEL": "premium",
        "SAFETY_MODEL": "safety",
        "CONTEXT_TOKEN_SECRET": CONTEXT_TOKEN_SECRET,
        "WIKIPEDIA_CONTACT": "operator@example.com",
    }


@asynccontextmanager
async def run_server_process(command, environment=None, output=subprocess.DEVNULL):
    """Runs `command` with a `--port` argument, and yields once that port accepts connections."""
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *command,
        "--port",
        str(port),
        cwd=SERVER_DIRECTORY,
        env=os.environ | (environment or {}),
        stdout=output,
        stderr=output,
    )
    try:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            await _wait_until_listening(process, port)
        yield ServerProcess(process, f"http://127.0.0.1:{port}")
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


async def _wait_until_listening(process, port):
    while process.returncode is None:
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", port)
        except OSError:
            await asyncio.sleep(0.05)
        else:
            writer.close()
            return
    raise RuntimeError(f"the server exited with code {process.returncode} before listening")
