"""ASGI middleware."""

import asyncio

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from askolotl.error_handlers import build_error_response
from askolotl.errors import OverloadedError, RequestTimeoutError


class ConcurrencyLimitMiddleware:
    """Refuses a request on arrival, before reading its body, while `limit` are in progress.

    A request is ended after `timeout_seconds`, so that a stalled upload releases its slot.
    """

    def __init__(self, app: ASGIApp, limit: int, timeout_seconds: float) -> None:
        self._app = app
        self._limit = limit
        self._timeout_seconds = timeout_seconds
        self._request_count = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        if self._request_count >= self._limit:
            error = OverloadedError(f"{self._limit} requests are already in progress")
            await build_error_response(error)(scope, receive, send)
            return
        self._request_count += 1
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await self._app(scope, receive, send)
        except TimeoutError:
            timeout = RequestTimeoutError(f"the request took over {self._timeout_seconds:g} s")
            await build_error_response(timeout)(scope, receive, send)
        finally:
            self._request_count -= 1


class NoStoreMiddleware:
    """Forbids caching, because iOS otherwise keeps answers and the installId in its disk cache."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"cache-control", b"no-store")]
            await send(message)

        await self._app(scope, receive, send_with_header)
