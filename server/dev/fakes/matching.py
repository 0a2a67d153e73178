"""Keyword matching that ignores case, accents, punctuation and full-width forms."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from itertools import chain

from askolotl.text import HAN_RANGES
from dev.fixtures import LocalizedTexts

_IGNORED_CHARACTER = re.compile(r"[\u0300-\u036f'’]")
_TOKEN = re.compile(rf"[{HAN_RANGES}]|[^\W_{HAN_RANGES}]+")


def split_tokens(text: str) -> list[str]:
    """Returns the lowercase, unaccented words of `text`; each Han character is one token."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return _TOKEN.findall(_IGNORED_CHARACTER.sub("", decomposed_text))


def build_match_key(text: str) -> str:
    return " ".join(split_tokens(text))


def measure_match(text: str, keywords: Iterable[str]) -> int:
    """Returns the length of the longest of `keywords` that `text` has as whole tokens, or 0."""
    padded_text = f" {build_match_key(text)} "
    keys = map(build_match_key, keywords)
    return max((len(key) for key in keys if f" {key} " in padded_text), default=0)


def contains_keyword(text: str, keywords: LocalizedTexts) -> bool:
    return measure_match(text, chain(*keywords.values())) > 0


def find_best_match(text: str, keywords_by_name: Mapping[str, LocalizedTexts]) -> str | None:
    """Returns the name with the longest keyword in `text`, in any language, or None."""
    lengths = {
        name: measure_match(text, chain(*keywords.values()))
        for name, keywords in keywords_by_name.items()
    }
    best_name = max(lengths, key=lengths.__getitem__)
    return best_name if lengths[best_name] else None
