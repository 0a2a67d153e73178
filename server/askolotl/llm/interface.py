"""The interface of the model that writes answers and definitions."""

from dataclasses import dataclass
from typing import Protocol

from askolotl.ask.schemas import TopicTag, WordMeaning
from askolotl.ask.tutoring import AttemptResult
from askolotl.schemas import AgeBracket, Language, Mode


@dataclass(frozen=True, kw_only=True)
class AnswerInput:
    """A question that has passed screening.

    Attributes:
        text: The child's message; empty for a photo without a question.
        premium: Selects the premium model.
        context_summary: The summary from the thread's previous answer; empty on the first turn.
        adventure_step_number: In adventure mode, the step to write (1 to 5).
        attempt_result: In math mode, the server's judgement of the reply to the open step.
        photo_jpeg: The screened photo that the question is about.
    """

    text: str
    language: Language
    age_bracket: AgeBracket
    mode: Mode = Mode.ASK
    premium: bool = False
    context_summary: str = ""
    adventure_step_number: int | None = None
    attempt_result: AttemptResult | None = None
    photo_jpeg: bytes | None = None


@dataclass(frozen=True, kw_only=True)
class GeneratedAnswer:
    """Model output that has not yet been length-limited or classified.

    Attributes:
        text: Paragraphs separated by a blank line.
        closing_question: A tutor's or adventure's question; appended to `text` and never cut.
        suggestions: Follow-up messages for the child to tap; in an adventure, the choices.
        context_summary: What the next turn needs to know, in at most 500 characters.
        picture_title: Title of a Wikipedia article that illustrates the answer, or empty.
        math_expression: Arithmetic whose value answers `closing_question`, or empty.
    """

    text: str
    closing_question: str = ""
    word_meanings: tuple[WordMeaning, ...] = ()
    suggestions: tuple[str, ...] = ()
    topic_tag: TopicTag = TopicTag.OTHER
    context_summary: str = ""
    picture_title: str = ""
    math_expression: str = ""


@dataclass(frozen=True, kw_only=True)
class DefinitionInput:
    """A word to define; `context` is the sentence that contains it, or empty."""

    word: str
    context: str
    language: Language
    age_bracket: AgeBracket


class AnswerModel(Protocol):
    """Writes for a child. Both methods raise `ModelError` on any failure."""

    async def generate_answer(self, question: AnswerInput) -> GeneratedAnswer:
        """Answers a message in any mode. The Question of the Day uses `Mode.ASK`."""
        ...

    async def generate_definition(self, lookup: DefinitionInput) -> str:
        """Returns the meaning of `lookup.word` in `lookup.context`."""
        ...
