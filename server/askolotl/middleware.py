"""ASGI middleware."""

from starlette.types import ASGIApp, Receive, Scope, Send

from askolotl.error_handlers import build_error_response
from askolotl.errors import OverloadedError


class ConcurrencyLimitMiddleware:
    """Refuses a request on arrival, before reading its body, while `limit` are in progress."""

    def __init__(self, app: ASGIApp, limit: int) -> None:
        self._app = app
        self._limit = limit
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
            await self._app(scope, receive, send)
        finally:
            self._request_count -= 1
