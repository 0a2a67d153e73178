"""Assembles the FastAPI application from settings and adapters."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from askolotl.adapters import AdapterFactory
from askolotl.settings import ServerSettings


def build_app(settings: ServerSettings, open_adapters: AdapterFactory) -> FastAPI:
    """Builds the application; `open_adapters` is entered at start-up and exited at shutdown."""

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with open_adapters():
            yield

    return FastAPI(lifespan=run_lifespan)
