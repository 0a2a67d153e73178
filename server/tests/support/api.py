"""An API client that acts as one install."""

from contextlib import asynccontextmanager
from datetime import UTC, datetime

from httpx2 import ASGITransport, AsyncClient

INSTALL_ID = "7d0f5c1e-3b8a-4c52-9e47-a1b2c3d4e5f6"


class ApiClient(AsyncClient):
    async def post_question(self, text="What is gravity?", **fields):
        body = {"installId": INSTALL_ID, "text": text, "language": "en"}
        return await self.post("/ask", json=body | fields)

    async def get_reply(self, text="What is gravity?", **fields):
        return (await self.post_question(text, **fields)).raise_for_status().json()

    async def spend_messages(self, count, **fields):
        for _ in range(count):
            await self.get_reply(**fields)

    async def post_lookup(self, word="orbit", **fields):
        body = {"installId": INSTALL_ID, "word": word, "language": "en"}
        return await self.post("/define", json=body | fields)

    async def post_install(self, **fields):
        return await self.post("/installs", json={"installId": INSTALL_ID} | fields)

    async def post_report(self, **fields):
        body = {"installId": INSTALL_ID, "reason": "incorrect", "mode": "ask", "language": "en"}
        return await self.post("/reports", json=body | fields)

    async def get_qotd(self, **parameters):
        return await self.get("/qotd", params={"date": str(datetime.now(UTC).date())} | parameters)

    async def get_quota(self, **parameters):
        return await self.get("/quota", params=parameters, headers={"X-Install-Id": INSTALL_ID})

    async def get_remaining(self, **parameters):
        return (await self.get_quota(**parameters)).raise_for_status().json()["remaining"]


@asynccontextmanager
async def open_api_client(app):
    """Runs the lifespan of `app` and yields a client that calls it in process."""
    async with app.router.lifespan_context(app) as state:

        async def call_app(scope, receive, send):
            await app(scope | {"state": dict(state)}, receive, send)

        transport = ASGITransport(call_app, raise_app_exceptions=False)
        async with ApiClient(transport=transport, base_url="http://testserver") as client:
            yield client


def connect_to_server(server):
    """Returns a client of a `ServerProcess`."""
    return ApiClient(base_url=server.url, timeout=30, trust_env=False)
