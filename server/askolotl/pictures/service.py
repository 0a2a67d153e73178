"""Finds and screens the picture for an answer. Any failure means no picture."""

import asyncio
from dataclasses import dataclass

import structlog
from async_lru import alru_cache

from askolotl.pictures.interface import PictureSource
from askolotl.safety.images import InvalidImageError, encode_data_url
from askolotl.safety.service import SafetyService
from askolotl.schemas import AgeBracket, Language
from askolotl.text import convert_to_plain_text

CACHE_SIZE = 128
CACHE_TTL_SECONDS = 24 * 60 * 60
DEADLINE_MARGIN_SECONDS = 0.5

logger = structlog.stdlib.get_logger()


@dataclass(frozen=True, kw_only=True)
class Picture:
    """A picture and credit that have both passed screening."""

    data_url: str
    credit: str


class PictureService:
    def __init__(
        self, source: PictureSource, safety: SafetyService, timeout_seconds: float
    ) -> None:
        self._source = source
        self._safety = safety
        self._timeout_seconds = timeout_seconds
        # Hits, misses and rejections are cached; errors are not.
        self._get_cached_picture = alru_cache(maxsize=CACHE_SIZE, ttl=CACHE_TTL_SECONDS)(
            self._fetch_and_screen_picture
        )

    async def find_picture(
        self, title: str, language: Language, age_bracket: AgeBracket, request_deadline: float
    ) -> Picture | None:
        """Returns before `request_deadline` (event loop time), so that it never fails an answer."""
        deadline = min(
            asyncio.get_running_loop().time() + self._timeout_seconds,
            request_deadline - DEADLINE_MARGIN_SECONDS,
        )
        try:
            async with asyncio.timeout_at(deadline):
                return await self._get_cached_picture(title, language, age_bracket)
        except Exception as error:
            logger.warning("picture_failed", error_type=type(error).__name__)
            return None

    async def _fetch_and_screen_picture(
        self, title: str, language: Language, age_bracket: AgeBracket
    ) -> Picture | None:
        picture = await self._source.find_picture(title, language)
        if picture is None:
            return None
        try:
            jpeg = await self._safety.screen_image(picture.image, age_bracket)
        except InvalidImageError:
            return None
        credit = convert_to_plain_text(picture.credit)
        if jpeg is None or not await self._safety.is_output_allowed(credit, language, age_bracket):
            return None
        return Picture(data_url=encode_data_url(jpeg), credit=credit)
