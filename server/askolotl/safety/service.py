"""The safety checks that every feature shares. A failed check raises; it never allows."""

import re
from dataclasses import dataclass

from askolotl.safety.images import ImageData, sanitize_image
from askolotl.safety.interface import (
    ClassifierInput,
    ImageScreener,
    TextClassifier,
    TextOrigin,
    Verdict,
)
from askolotl.schemas import AgeBracket, BlockReason, Language
from askolotl.text import HAN_RANGES

_BLOCK_REASONS = {
    Verdict.ALLOW: None,
    Verdict.BLOCK: BlockReason.UNSUITABLE,
    Verdict.SUPPORT: BlockReason.SUPPORT,
}
# "7", "ok" and "b" belong to no particular language.
_LANGUAGE_EVIDENCE = re.compile(rf"[{HAN_RANGES}]|[^\W\d_]{{3}}")


@dataclass(frozen=True, kw_only=True)
class InputScreening:
    """`block_reason` is None for allowed input; `language` is the language to reply in."""

    block_reason: BlockReason | None
    language: Language


class SafetyService:
    def __init__(self, classifier: TextClassifier, image_screener: ImageScreener) -> None:
        self._classifier = classifier
        self._image_screener = image_screener

    async def screen_input(
        self, text: str, language: Language, age_bracket: AgeBracket, context_summary: str = ""
    ) -> InputScreening:
        """Classifies what a child entered; `language` is the app's guess."""
        if not text:
            return InputScreening(block_reason=None, language=language)
        classification = await self._classifier.classify_text(
            ClassifierInput(
                text=text,
                origin=TextOrigin.CHILD,
                language=language,
                age_bracket=age_bracket,
                context_summary=context_summary,
            )
        )
        return InputScreening(
            block_reason=_BLOCK_REASONS[classification.verdict],
            language=classification.language if _LANGUAGE_EVIDENCE.search(text) else language,
        )

    async def is_output_allowed(
        self, text: str, language: Language, age_bracket: AgeBracket
    ) -> bool:
        """Classifies text that is about to be shown to a child."""
        classification = await self._classifier.classify_text(
            ClassifierInput(
                text=text, origin=TextOrigin.ASSISTANT, language=language, age_bracket=age_bracket
            )
        )
        return classification.verdict is Verdict.ALLOW

    async def screen_image(self, image: ImageData, age_bracket: AgeBracket) -> bytes | None:
        """Re-encodes `image` and returns the JPEG that passed screening, or None if it failed."""
        jpeg = await sanitize_image(image)
        return jpeg if await self._image_screener.screen_image(jpeg, age_bracket) else None
