"""The production answer model, on the operator's model server."""

from askolotl.ask.schemas import WordMeaning
from askolotl.llm.client import ChatClient
from askolotl.llm.interface import AnswerInput, DefinitionInput, GeneratedAnswer
from askolotl.llm.prompt_builder import build_answer_prompt, build_definition_prompt
from askolotl.llm.replies import AnswerReply, DefinitionReply, GuidedAnswerReply, MathAnswerReply
from askolotl.schemas import Mode
from askolotl.settings import ModelSettings

FACTUAL_TEMPERATURE = 0.3
STORY_TEMPERATURE = 0.8

_REPLY_TYPES: dict[Mode, type[AnswerReply]] = {Mode.ASK: AnswerReply, Mode.MATH: MathAnswerReply}


class ChatAnswerModel:
    def __init__(self, client: ChatClient, settings: ModelSettings) -> None:
        self._client = client
        self._standard_model = settings.standard_model
        self._premium_model = settings.premium_model

    async def generate_answer(self, question: AnswerInput) -> GeneratedAnswer:
        reply = await self._client.request_reply(
            _REPLY_TYPES.get(question.mode, GuidedAnswerReply),
            model=self._premium_model if question.premium else self._standard_model,
            system_prompt=build_answer_prompt(
                question.age_bracket,
                question.language,
                question.mode,
                has_photo=question.photo_jpeg is not None,
            ),
            user_data=_build_user_data(question),
            jpeg=question.photo_jpeg,
            temperature=(
                STORY_TEMPERATURE if question.mode is Mode.ADVENTURE else FACTUAL_TEMPERATURE
            ),
        )
        return GeneratedAnswer(
            text=reply.text,
            closing_question=reply.closing_question if isinstance(reply, GuidedAnswerReply) else "",
            word_meanings=tuple(
                WordMeaning(term=word.term, meaning=word.meaning) for word in reply.word_meanings
            ),
            suggestions=tuple(reply.suggestions),
            topic_tag=reply.topic_tag,
            context_summary=reply.context_summary,
            picture_title=reply.picture_title,
            math_expression=reply.math_expression if isinstance(reply, MathAnswerReply) else "",
        )

    async def generate_definition(self, lookup: DefinitionInput) -> str:
        reply = await self._client.request_reply(
            DefinitionReply,
            model=self._standard_model,
            system_prompt=build_definition_prompt(lookup.age_bracket, lookup.language),
            user_data={"word": lookup.word, "context": lookup.context},
            temperature=FACTUAL_TEMPERATURE,
        )
        return reply.meaning


def _build_user_data(question: AnswerInput) -> dict[str, object]:
    user_data: dict[str, object] = {
        "contextSummary": question.context_summary,
        "message": question.text,
    }
    if question.adventure_step_number is not None:
        user_data["adventureStep"] = question.adventure_step_number
    if result := question.attempt_result:
        user_data["attemptResult"] = {
            "expression": result.expression,
            "expectedValue": result.expected_value,
            "outcome": result.outcome,
        }
    return user_data
