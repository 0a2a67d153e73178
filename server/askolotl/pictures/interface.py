"""The interface of the picture lookup."""

from dataclasses import dataclass
from typing import Protocol

from askolotl.schemas import Language


@dataclass(frozen=True, kw_only=True)
class SourcePicture:
    """An unscreened JPEG, PNG, WebP or GIF image, with its author and licence as plain text."""

    image: bytes
    credit: str


class PictureSourceError(Exception):
    """A lookup failed for a reason that may be temporary, so its result is not cached."""


class PictureSource(Protocol):
    async def find_picture(self, title: str, language: Language) -> SourcePicture | None:
        """Returns the picture of the article named `title`, or None if it has no usable one."""
        ...
