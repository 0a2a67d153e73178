"""Answer length: words in English and Spanish, Han characters in Chinese."""

import re
from itertools import islice
from typing import NamedTuple

from askolotl.schemas import AgeBracket, Language
from askolotl.text import HAN_RANGES


class LengthBounds(NamedTuple):
    """`minimum` is a target for the prompt; `maximum` is enforced."""

    minimum: int
    maximum: int


_WORD_BOUNDS = {
    AgeBracket.AGES_5_TO_7: LengthBounds(40, 80),
    AgeBracket.AGES_8_TO_10: LengthBounds(80, 150),
    AgeBracket.AGES_11_TO_13: LengthBounds(150, 250),
}
_HAN_CHARACTER_BOUNDS = {
    AgeBracket.AGES_5_TO_7: LengthBounds(60, 130),
    AgeBracket.AGES_8_TO_10: LengthBounds(130, 240),
    AgeBracket.AGES_11_TO_13: LengthBounds(240, 400),
}

_WORD = re.compile(r"\S+")
_HAN_CHARACTER = re.compile(f"[{HAN_RANGES}]")
_SENTENCE_END = re.compile(
    rf"""
    [。！？]+ [”’」』）]*
    # Models also write Chinese with half-width punctuation.
    | (?<=[{HAN_RANGES}]) [.!?]+ (?=[{HAN_RANGES}])
    | (?:
        [!?…]
        # A full stop, unless it follows an initial, an abbreviation or a list number.
        | (?<!\b[A-Za-z]) (?<!\b(?:Mr|Ms|Dr|Sr|St|Mt|vs|EE|UU)) (?<!\b(?:Mrs|Sra|Dra))
          (?<!^\d) (?<!^\d\d) \. (?![ ]\d)
      ) ["'”’»)]* (?=\s) (?![ ][a-záéíóúñ])
    """,
    re.VERBOSE | re.MULTILINE,
)


def get_length_bounds(age_bracket: AgeBracket, language: Language) -> LengthBounds:
    return (_HAN_CHARACTER_BOUNDS if language is Language.ZH else _WORD_BOUNDS)[age_bracket]


def measure_length(text: str, language: Language) -> int:
    return len(_HAN_CHARACTER.findall(text) if language is Language.ZH else text.split())


def truncate_text(text: str, language: Language, max_length: int) -> str:
    """Cuts `text` at the last sentence end within `max_length`, which must be positive.

    If the first sentence is already too long, it is cut and ends with an ellipsis.
    """
    if measure_length(text, language) <= max_length:
        return text
    unit_pattern = _HAN_CHARACTER if language is Language.ZH else _WORD
    cut_index = next(islice(unit_pattern.finditer(text), max_length, None)).start()
    end_indexes = [end.end() for end in _SENTENCE_END.finditer(text) if end.end() <= cut_index]
    if end_indexes:
        return text[: end_indexes[-1]]
    return text[:cut_index].rstrip().rstrip(",;:，、；：") + "…"
