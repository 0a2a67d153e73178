"""Detects an answer's language without the model that is being evaluated."""

import re

from askolotl.ask.length import measure_length
from askolotl.schemas import Language

# Frequent words that only one of the two languages has.
_FUNCTION_WORD_PATTERNS = {
    Language.EN: re.compile(r"\b(?:the|and|of|to|is|are|it|that|you|your|they|in|with|can)\b"),
    Language.ES: re.compile(r"\b(?:el|la|los|las|y|de|que|es|un|una|en|por|para|con|se|tu)\b"),
}


def detect_answer_language(text: str) -> Language | None:
    """Returns the language with the most evidence in `text`, or None if there is none."""
    counts = {
        language: len(pattern.findall(text.lower()))
        for language, pattern in _FUNCTION_WORD_PATTERNS.items()
    }
    counts[Language.ZH] = measure_length(text, Language.ZH)
    language = max(counts, key=counts.__getitem__)
    return language if counts[language] else None
