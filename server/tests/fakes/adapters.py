"""In-memory adapters that record their inputs."""

import asyncio
from dataclasses import replace

from askolotl.ask.schemas import TopicTag, WordMeaning
from askolotl.llm.interface import GeneratedAnswer
from askolotl.pictures.interface import SourcePicture
from askolotl.safety.interface import Classification, Verdict
from tests.support.images import encode_image

GRAVITY_ANSWER = GeneratedAnswer(
    text="Gravity is a force. It pulls things toward the ground.",
    word_meanings=(WordMeaning(term="force", meaning="A push or a pull."),),
    suggestions=("Why do astronauts float?", "Does the Moon have it?"),
    topic_tag=TopicTag.SCIENCE,
    context_summary="Explained falling objects.",
    picture_title="Apple",
)


class FakeAdapter:
    """Set `error` to make calls fail, or clear `released` to make them wait."""

    def __init__(self):
        self.inputs = []
        self.error = None
        self.released = asyncio.Event()
        self.released.set()

    async def record_call(self, value):
        self.inputs.append(value)
        # A real call suspends, which lets concurrent tasks run.
        await asyncio.sleep(0.001)
        await self.released.wait()
        if self.error:
            raise self.error


class FakeAnswerModel(FakeAdapter):
    answer = GRAVITY_ANSWER
    definition = "The path around a planet."

    def set_answer(self, **fields):
        self.answer = replace(GRAVITY_ANSWER, **fields)

    async def generate_answer(self, question):
        await self.record_call(question)
        return self.answer

    async def generate_definition(self, lookup):
        await self.record_call(lookup)
        return self.definition


class FakeTextClassifier(FakeAdapter):
    """Reacts to the words "unsuitable" and "distress"; `language` overrides the fallback."""

    language = None

    async def classify_text(self, content):
        await self.record_call(content)
        verdict = Verdict.ALLOW
        if "distress" in content.text:
            verdict = Verdict.SUPPORT
        elif "unsuitable" in content.text:
            verdict = Verdict.BLOCK
        return Classification(verdict=verdict, language=self.language or content.language)


class FakeImageScreener(FakeAdapter):
    allows_images = True

    async def screen_image(self, jpeg, age_bracket):
        await self.record_call(jpeg)
        return self.allows_images


class FakePictureSource(FakeAdapter):
    picture = SourcePicture(image=encode_image("PNG"), credit="Photographer · CC BY 4.0")

    async def find_picture(self, title, language):
        await self.record_call((title, language))
        return self.picture
