"""Turns model output into what the child may be shown, before it is classified."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from askolotl.ask.length import get_length_bounds, measure_length, truncate_text
from askolotl.ask.schemas import MAX_QUESTION_LENGTH, TopicTag, WordMeaning
from askolotl.errors import ModelError
from askolotl.llm.interface import AnswerInput, GeneratedAnswer
from askolotl.schemas import Language, Mode
from askolotl.text import convert_to_plain_text

MAX_WORD_MEANINGS = 3
MAX_SUGGESTIONS = 2
MAX_ADVENTURE_CHOICES = 3
MAX_MEANING_LENGTH = 60
MAX_CONTEXT_SUMMARY_CHARACTERS = 500

_LATIN_WORD_CHARACTER = re.compile(r"[0-9a-zß-öø-ÿ]")


@dataclass(frozen=True, kw_only=True)
class Answer:
    """Plain text within the length bounds; `text` includes the closing question."""

    text: str
    word_meanings: list[WordMeaning]
    suggestions: list[str]
    topic_tag: TopicTag
    context_summary: str
    picture_title: str
    math_expression: str

    def join_text_fields(self) -> str:
        """Returns every field that the child, the next prompt or the picture source receives."""
        meanings = (f"{word.term}: {word.meaning}" for word in self.word_meanings)
        return "\n".join(
            (self.text, *meanings, *self.suggestions, self.context_summary, self.picture_title)
        )


def prepare_answer(generated: GeneratedAnswer, question: AnswerInput) -> Answer:
    """Raises `ModelError` if `generated` leaves no text to show."""
    text = _build_text(generated, question)
    max_suggestions = MAX_ADVENTURE_CHOICES if question.mode is Mode.ADVENTURE else MAX_SUGGESTIONS
    summary = convert_to_plain_text(generated.context_summary)
    return Answer(
        text=text,
        word_meanings=_select_word_meanings(generated.word_meanings, text, question.language),
        suggestions=_select_suggestions(generated.suggestions)[:max_suggestions],
        topic_tag=generated.topic_tag,
        context_summary=summary[:MAX_CONTEXT_SUMMARY_CHARACTERS],
        picture_title=generated.picture_title.strip(),
        math_expression=generated.math_expression.strip(),
    )


def prepare_meaning(meaning: str, language: Language) -> str:
    return truncate_text(convert_to_plain_text(meaning), language, MAX_MEANING_LENGTH)


def _build_text(generated: GeneratedAnswer, question: AnswerInput) -> str:
    closing_question = convert_to_plain_text(generated.closing_question)
    # Models often repeat the closing question at the end of the text.
    body = convert_to_plain_text(generated.text).removesuffix(closing_question).rstrip()
    bounds = get_length_bounds(question.age_bracket, question.language)
    max_body_length = bounds.maximum - measure_length(closing_question, question.language)
    if max_body_length <= 0:
        raise ModelError(f"the closing question fills the maximum length of {bounds.maximum}")
    body = truncate_text(body, question.language, max_body_length)
    if not body and not closing_question:
        raise ModelError("the model's answer is empty")
    return f"{body}\n\n{closing_question}".strip()


def _select_word_meanings(
    words: Iterable[WordMeaning], text: str, language: Language
) -> list[WordMeaning]:
    lowercase_text = text.lower()
    selected: dict[str, WordMeaning] = {}
    for word in words:
        term = convert_to_plain_text(word.term)
        meaning = prepare_meaning(word.meaning, language)
        if term and meaning and _contains_term(lowercase_text, term.lower()):
            selected.setdefault(term.lower(), WordMeaning(term=term, meaning=meaning))
    return list(selected.values())[:MAX_WORD_MEANINGS]


def _contains_term(text: str, term: str) -> bool:
    """Returns whether `term` occurs other than inside a longer word. Chinese has no boundaries."""

    def is_inside_word(index: int) -> bool:
        return index > 0 and len(_LATIN_WORD_CHARACTER.findall(text, index - 1, index + 1)) == 2

    start = text.find(term)
    while start >= 0 and (is_inside_word(start) or is_inside_word(start + len(term))):
        start = text.find(term, start + 1)
    return start >= 0


def _select_suggestions(suggestions: Iterable[str]) -> list[str]:
    """Returns the distinct suggestions that are valid as the child's next message."""
    distinct_suggestions = dict.fromkeys(map(convert_to_plain_text, suggestions))
    return [text for text in distinct_suggestions if 0 < len(text) <= MAX_QUESTION_LENGTH]
