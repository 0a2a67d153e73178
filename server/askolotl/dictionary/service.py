"""Word look-ups, classified on the way in and on the way out."""

from askolotl.ask.postprocessing import prepare_meaning
from askolotl.deadline import enforce_deadline
from askolotl.dictionary.schemas import DefineRequest, DefineResponse
from askolotl.errors import ModelError
from askolotl.llm.interface import AnswerModel, DefinitionInput
from askolotl.safety.service import SafetyService
from askolotl.schemas import BlockReason, ReplyStatus


class DictionaryService:
    def __init__(self, model: AnswerModel, safety: SafetyService, deadline_seconds: float) -> None:
        self._model = model
        self._safety = safety
        self._deadline_seconds = deadline_seconds

    async def define_word(self, request: DefineRequest) -> DefineResponse:
        language, age_bracket = request.language, request.age_bracket
        async with enforce_deadline(self._deadline_seconds):
            screening = await self._safety.screen_input(
                f"{request.word}\n{request.context}".strip(), language, age_bracket
            )
            if screening.block_reason:
                return _build_blocked_response(screening.block_reason)

            lookup = DefinitionInput(
                word=request.word,
                context=request.context,
                language=language,
                age_bracket=age_bracket,
            )
            meaning = prepare_meaning(await self._model.generate_definition(lookup), language)
            if not meaning:
                raise ModelError("the model's definition is empty")
            if not await self._safety.is_output_allowed(meaning, language, age_bracket):
                return _build_blocked_response(BlockReason.UNSUITABLE)
        return DefineResponse(status=ReplyStatus.ANSWERED, meaning=meaning)


def _build_blocked_response(reason: BlockReason) -> DefineResponse:
    return DefineResponse(status=ReplyStatus.BLOCKED, meaning="", block_reason=reason)
