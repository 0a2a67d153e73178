"""The Question of the Day: picked by date from the bank, answered once per language and age."""

from datetime import UTC, date, datetime
from pathlib import Path

from async_lru import alru_cache
from pydantic import TypeAdapter

from askolotl.ask.postprocessing import prepare_answer
from askolotl.deadline import enforce_deadline
from askolotl.errors import InvalidRequestError, ModelError
from askolotl.llm.interface import AnswerInput, AnswerModel
from askolotl.qotd.schemas import QotdResponse
from askolotl.safety.service import SafetyService
from askolotl.schemas import AgeBracket, Language

QUESTIONS_PATH = Path(__file__).parent / "questions.json"
MAX_DATE_DISTANCE_DAYS = 2
CACHE_SIZE = (2 * MAX_DATE_DISTANCE_DAYS + 1) * len(Language) * len(AgeBracket)


def load_questions() -> list[dict[Language, str]]:
    return TypeAdapter(list[dict[Language, str]]).validate_json(QUESTIONS_PATH.read_bytes())


class QotdService:
    def __init__(self, model: AnswerModel, safety: SafetyService, deadline_seconds: float) -> None:
        self._model = model
        self._safety = safety
        self._deadline_seconds = deadline_seconds
        self._questions = load_questions()
        # Concurrent callers share one generation, and a failure is not cached.
        self._get_cached_answer = alru_cache(maxsize=CACHE_SIZE)(self._generate_answer)

    async def get_qotd(
        self, local_date: date, language: Language, age_bracket: AgeBracket
    ) -> QotdResponse:
        if abs((local_date - datetime.now(UTC).date()).days) > MAX_DATE_DISTANCE_DAYS:
            raise InvalidRequestError(
                f"query.date: more than {MAX_DATE_DISTANCE_DAYS} days from the UTC date"
            )
        question = self._questions[local_date.toordinal() % len(self._questions)][language]
        answer = await self._get_cached_answer(question, language, age_bracket)
        return QotdResponse(question=question, answer=answer)

    async def _generate_answer(self, text: str, language: Language, age_bracket: AgeBracket) -> str:
        question = AnswerInput(text=text, language=language, age_bracket=age_bracket)
        async with enforce_deadline(self._deadline_seconds):
            answer = prepare_answer(await self._model.generate_answer(question), question)
            if not await self._safety.is_output_allowed(answer.text, language, age_bracket):
                raise ModelError("the classifier rejected the generated answer")
        return answer.text
