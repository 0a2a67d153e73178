"""The time limit on a request's model calls."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from askolotl.errors import ModelError


@asynccontextmanager
async def enforce_deadline(seconds: float) -> AsyncIterator[float]:
    """Yields the deadline in event loop time; at it, cancels the block and raises `ModelError`."""
    deadline = asyncio.get_running_loop().time() + seconds
    try:
        async with asyncio.timeout_at(deadline):
            yield deadline
    except TimeoutError as error:
        raise ModelError(f"no reply within the deadline of {seconds:g} s") from error
