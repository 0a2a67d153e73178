"""An answer model that serves the fixtures."""

from itertools import chain

from askolotl.llm.interface import AnswerInput, DefinitionInput, GeneratedAnswer
from askolotl.schemas import Mode
from dev.fakes.adventures import build_adventure_step
from dev.fakes.lessons import build_lesson_step
from dev.fakes.matching import build_match_key
from dev.fakes.questions import build_answer, build_photo_answer
from dev.fixtures import ADVENTURES, DEFINITIONS, MESSAGES, TOPICS

_MEANINGS = {
    (language, build_match_key(word.term)): word.meaning
    for meanings in chain(
        (fixture.word_meanings for fixture in ADVENTURES.values()),
        (fixture.word_meanings for fixture in TOPICS.values()),
        [DEFINITIONS],
    )
    for language, words in meanings.items()
    for word in words
}


class FakeAnswerModel:
    async def generate_answer(self, question: AnswerInput) -> GeneratedAnswer:
        if question.adventure_step_number is not None:
            return build_adventure_step(question, question.adventure_step_number)
        if question.photo_jpeg is not None:
            return build_photo_answer(question)
        if question.mode is Mode.ASK:
            return build_answer(question)
        return build_lesson_step(question)

    async def generate_definition(self, lookup: DefinitionInput) -> str:
        key = build_match_key(lookup.word)
        for candidate in (key, key.removesuffix("s"), key.removesuffix("es"), f"{key}s"):
            if meaning := _MEANINGS.get((lookup.language, candidate)):
                return meaning
        return MESSAGES.unknown_word[lookup.language]
