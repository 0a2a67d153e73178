"""Wikipedia's query API and image host on loopback, with the documented response shapes."""

import asyncio

from aiohttp import web
from aiohttp.test_utils import TestServer

from tests.support.images import encode_image

IMAGE = encode_image("JPEG")


class FakeWikipedia:
    """Serves `article` and `image_info`, unless `api_response` or `image_response` is set."""

    def __init__(self):
        self.requests = []
        self.api_response = None
        self.image_response = None
        self.released = asyncio.Event()
        self.released.set()
        app = web.Application()
        app.router.add_get("/{language}/api.php", self._query_pages)
        app.router.add_get("/images/{name}", self._get_image)
        self._server = TestServer(app)

    async def __aenter__(self):
        await self._server.start_server()
        self.origin = str(self._server.make_url("").origin())
        self.article = {
            "pageid": 23878,
            "ns": 0,
            "title": "Penguin",
            "thumbnail": {"source": f"{self.origin}/images/500px-Pingu%C3%AFn.jpg", "width": 500},
            "pageimage": "Pinguïn.jpg",
        }
        self.image_info = {
            "extmetadata": {
                "Artist": {"value": '<a href="//commons.example/User:Z">Zoo &amp; Park</a>\n'},
                "LicenseShortName": {"value": "CC BY-SA 4.0", "source": "commons-desc-page"},
            }
        }
        return self

    async def __aexit__(self, *_):
        await self._server.close()

    async def _query_pages(self, request):
        self.requests.append(request)
        await self.released.wait()
        response, self.api_response = self.api_response, None
        if response is not None:
            return response
        page = self.article
        if request.query["prop"] == "imageinfo":
            page = {"ns": 6, "missing": True, "known": True, "imageinfo": [self.image_info]}
        return web.json_response({"batchcomplete": True, "query": {"pages": [page]}})

    async def _get_image(self, request):
        self.requests.append(request)
        return web.Response(body=IMAGE) if self.image_response is None else self.image_response
