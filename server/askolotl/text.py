"""Normalisation of the text that children enter and of the text that they are shown."""

import re
import unicodedata
from collections.abc import Callable

HAN_RANGES = r"\u3400-\u4dbf\u4e00-\u9fff"

# Control characters other than tab and line feed, zero-width and bidirectional marks, and the
# tag and variation selector blocks, which a model reads although a parent cannot see them.
_INVISIBLE_CHARACTER = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff"
    r"\U000e0000-\U000e01ef]"
)
_URL_TAIL = r"""(?:[!-~]*[^\s.,;:!?)"'\x80-\U0010ffff])?"""
# Not every suffix, because "console.log" and "notes.txt" are not links.
_COMMON_DOMAINS = (
    "com|org|net|gov|edu|info|biz|io|ai|app|dev|tv|gg|ly|co|cc|tk|xyz|site|online|club|top|vip|fun"
    "|games|shop|bet|casino|porn|xxx|uk|ca|au|es|mx|ar|cl|pe|cn|hk|tw|ru"
)
_FULL_WIDTH_ADDRESS_CHARACTERS = "Ａ-Ｚａ-ｚ０-９．／＠"
_LINK = re.compile(
    rf"(?:\b[a-z]{{2,10}}://|\bwww\.){_URL_TAIL}"
    r"|(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+"
    # Any domain with a path, or a common one without. ".Es" is a Spanish sentence with no space.
    rf"|(?<![\w.-])(?:[\w-]+\.)+(?:[a-z]{{2,}}/{_URL_TAIL}|(?!(?-i:Es))(?:{_COMMON_DOMAINS})\b)",
    re.ASCII | re.IGNORECASE,
)
# Matches wherever one of the replacements could. Most text has no match and skips them all.
_MARKUP_HINT = re.compile(rf"[\[<@*#`/{_FULL_WIDTH_ADDRESS_CHARACTERS}]|\.[^\s]|  | \n|\n |\n\n\n")
_MARKUP_REPLACEMENTS: tuple[tuple[re.Pattern[str], str | Callable[[re.Match[str]], str]], ...] = (
    (
        re.compile(f"[{_FULL_WIDTH_ADDRESS_CHARACTERS}]+"),
        lambda match: unicodedata.normalize("NFKC", match[0]),
    ),
    # The target must resemble an address, because "[2 + 3](4)" is a product.
    (re.compile(r"!?\[([^\[\]]*)\]\((?=[^()]*[a-z][.:])[^()]*\)"), r"\1"),
    (re.compile(r"<br ?/?>"), "\n"),
    (re.compile(r"</?[a-zA-Z]+(?: [^<>=]+=[^<>]*)?/?>"), ""),
    # An asterisk between digits or spaces is multiplication, not emphasis.
    (re.compile(r"(?<![\w*)])(\*{1,3})(?=[^\s*])([^*\n]+)(?<=\S)\1(?!\d)", re.ASCII), r"\2"),
    (re.compile(r"^ *(?:#{1,6}|\*) +|`", re.MULTILINE), ""),
    # After the markup, whose removal can join the parts of a link.
    (_LINK, ""),
    (re.compile(r"  +"), " "),
    (re.compile(r" *\n(?: *\n)+ *"), "\n\n"),
)


def normalize_text(text: str) -> str:
    """Removes invisible characters and outer whitespace, and composes accents.

    The form is NFC because NFKC changes the meaning of math: it turns "5²" into "52".
    """
    return unicodedata.normalize("NFC", _INVISIBLE_CHARACTER.sub("", text)).strip()


def convert_to_plain_text(text: str) -> str:
    """Removes links, e-mail addresses, Markdown and HTML from `text`."""
    text = normalize_text(text)
    if not _MARKUP_HINT.search(text):
        return text
    for pattern, replacement in _MARKUP_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text.strip()
