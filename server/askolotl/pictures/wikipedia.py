"""The production picture source: an article's freely licensed lead image on Wikipedia."""

import asyncio
import html
import re
import time
from collections.abc import Collection
from http import HTTPStatus

import aiohttp
from pydantic import BaseModel, ValidationError
from yarl import URL

from askolotl.errors import RateLimitedError
from askolotl.pictures.interface import PictureSourceError, SourcePicture
from askolotl.rate_limit import RateLimiter
from askolotl.schemas import Language

API_URL_TEMPLATE = "https://{language}.wikipedia.org/w/api.php"
IMAGE_ORIGINS = ("https://upload.wikimedia.org", "https://thumb.wikimedia.org")
ARTICLE_NAMESPACE = 0
THUMBNAIL_WIDTH = 500
MAX_RESPONSE_BYTES = 2 * 1024 * 1024
MAX_ARTIST_LENGTH = 100
MAX_CONCURRENT_REQUESTS = 3
MAX_REQUESTS_PER_MINUTE = 200
DEFAULT_RETRY_AFTER_SECONDS = 60

# "|" and U+001F separate several titles; the other characters cannot occur in a title.
_VALID_TITLE = re.compile(r"[^|#<>\[\]{}\x00-\x1f]{1,100}")
_HTML_TAG = re.compile(r"<[^<>]*>")


class _Thumbnail(BaseModel):
    source: str


class _MetadataField(BaseModel):
    value: str


class _ImageInfo(BaseModel):
    badfile: bool = False
    extmetadata: dict[str, _MetadataField] = {}


class _Page(BaseModel):
    ns: int | None = None
    thumbnail: _Thumbnail | None = None
    pageimage: str | None = None
    pageprops: dict[str, str] = {}
    imageinfo: list[_ImageInfo] = []


class _Query(BaseModel):
    pages: list[_Page] = []


class _QueryResponse(BaseModel):
    query: _Query


def create_wikipedia_session(contact: str) -> aiohttp.ClientSession:
    """Creates a session whose User-Agent has the operator's `contact`, as Wikimedia requires."""
    return aiohttp.ClientSession(
        headers={"User-Agent": f"Askolotl/1.0 ({contact})"}, cookie_jar=aiohttp.DummyCookieJar()
    )


class WikipediaPictureSource:
    def __init__(
        self,
        session: aiohttp.ClientSession,
        api_url_template: str = API_URL_TEMPLATE,
        image_origins: Collection[str] = IMAGE_ORIGINS,
    ) -> None:
        self._session = session
        self._api_url_template = api_url_template
        self._image_origins = image_origins
        self._request_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._rate_limiter = RateLimiter(MAX_REQUESTS_PER_MINUTE)
        self._retry_at = 0.0

    async def find_picture(self, title: str, language: Language) -> SourcePicture | None:
        if not _VALID_TITLE.fullmatch(title):
            return None
        page = await self._query_page(
            language,
            titles=title,
            redirects=1,
            converttitles=1,
            prop="pageimages|pageprops",
            piprop="thumbnail|name",
            pithumbsize=THUMBNAIL_WIDTH,
            pilicense="free",
            ppprop="disambiguation",
        )
        if page.ns != ARTICLE_NAMESPACE or "disambiguation" in page.pageprops:
            return None
        if not page.pageimage or not page.thumbnail:
            return None
        image_url = page.thumbnail.source
        if not any(image_url.startswith(f"{origin}/") for origin in self._image_origins):
            return None
        credit = await self._fetch_credit(page.pageimage, language)
        if credit is None:
            return None
        return SourcePicture(
            image=await self._fetch_body(URL(image_url, encoded=True)), credit=credit
        )

    async def _fetch_credit(self, file_name: str, language: Language) -> str | None:
        """Returns None for a file that has no licence or is on Wikipedia's list of bad images."""
        page = await self._query_page(
            language,
            titles=f"File:{file_name}",
            prop="imageinfo",
            iiprop="extmetadata|badfile",
            iiextmetadatafilter="Artist|LicenseShortName",
        )
        if not page.imageinfo or page.imageinfo[0].badfile:
            return None
        metadata = {
            name: _convert_html_to_text(field.value)
            for name, field in page.imageinfo[0].extmetadata.items()
        }
        if not metadata.get("LicenseShortName"):
            return None
        artist = metadata.get("Artist", "")[:MAX_ARTIST_LENGTH]
        return " · ".join(filter(None, (artist, metadata["LicenseShortName"], "Wikipedia")))

    async def _query_page(self, language: Language, **parameters: str | int) -> _Page:
        """Returns the page of a one-title query; it is empty for an interwiki title."""
        url = URL(self._api_url_template.format(language=language))
        body = await self._fetch_body(
            url.with_query(action="query", format="json", formatversion=2, **parameters)
        )
        try:
            pages = _QueryResponse.model_validate_json(body).query.pages
        except ValidationError as error:
            raise PictureSourceError("Wikipedia's response is not a query result") from error
        return pages[0] if pages else _Page()

    async def _fetch_body(self, url: URL) -> bytes:
        async with self._request_semaphore:
            if time.monotonic() < self._retry_at:
                raise PictureSourceError("Wikipedia's Retry-After period has not elapsed")
            try:
                self._rate_limiter.admit_request(None)
                async with self._session.get(url, allow_redirects=False) as response:
                    self._record_retry_after(response)
                    return await _read_bounded_body(response)
            except (aiohttp.ClientError, RateLimitedError) as error:
                raise PictureSourceError(f"request failed: {type(error).__name__}") from error

    def _record_retry_after(self, response: aiohttp.ClientResponse) -> None:
        retry_after = response.headers.get("Retry-After", "")
        if retry_after or response.status == HTTPStatus.TOO_MANY_REQUESTS:
            seconds = int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
            self._retry_at = time.monotonic() + seconds


async def _read_bounded_body(response: aiohttp.ClientResponse) -> bytes:
    if response.status != HTTPStatus.OK:
        raise PictureSourceError(f"Wikipedia returned HTTP {response.status}")
    body = bytearray()
    async for chunk in response.content.iter_any():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise PictureSourceError(f"the response exceeds {MAX_RESPONSE_BYTES} bytes")
    return bytes(body)


def _convert_html_to_text(markup: str) -> str:
    return " ".join(html.unescape(_HTML_TAG.sub("", markup)).split())
