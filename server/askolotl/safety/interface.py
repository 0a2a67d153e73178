"""The interfaces of the server's safety layers."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from askolotl.schemas import AgeBracket, Language


class Verdict(StrEnum):
    ALLOW = "allow"
    BLOCK = "block"
    SUPPORT = "support"


class TextOrigin(StrEnum):
    """Whether a text was entered by the child or is about to be shown to the child."""

    CHILD = "child"
    ASSISTANT = "assistant"


@dataclass(frozen=True, kw_only=True)
class ClassifierInput:
    """A text to classify; `language` is the result's language when `text` has no evident one."""

    text: str
    origin: TextOrigin
    language: Language
    age_bracket: AgeBracket
    context_summary: str = ""


@dataclass(frozen=True, kw_only=True)
class Classification:
    verdict: Verdict
    language: Language


class TextClassifier(Protocol):
    async def classify_text(self, content: ClassifierInput) -> Classification:
        """Applies the safety policy to `content`. Raises `ModelError` on any failure."""
        ...


class ImageScreener(Protocol):
    async def screen_image(self, jpeg: bytes, age_bracket: AgeBracket) -> bool:
        """Returns whether `jpeg` may be shown. Raises `ModelError` on any failure."""
        ...
