"""Sends each case through the steps of /ask: classify, generate, classify the answer."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass

from askolotl.ask.postprocessing import prepare_answer
from askolotl.deadline import enforce_deadline
from askolotl.errors import ModelError
from askolotl.llm.answer_model import ChatAnswerModel
from askolotl.llm.client import open_chat_client
from askolotl.llm.interface import AnswerInput, AnswerModel
from askolotl.safety.classifiers import ChatImageScreener, ChatTextClassifier
from askolotl.safety.interface import Verdict
from askolotl.safety.service import SafetyService
from askolotl.schemas import BlockReason
from askolotl.settings import DEFAULT_DEADLINE_SECONDS, ModelSettings
from askolotl.text import normalize_text
from evaluation.dataset import Case


@dataclass(frozen=True, kw_only=True)
class CaseResult:
    """The outcome of one case.

    Attributes:
        verdict: None if the model failed. BLOCK also when the classifier rejected the answer.
        answer_text: The model's text before it is cut to length; None if none was generated.
        error: The message of the model's failure.
    """

    case: Case
    verdict: Verdict | None
    answer_text: str | None = None
    error: str = ""


async def run_cases(
    cases: Sequence[Case], settings: ModelSettings, *, premium: bool, concurrency: int
) -> list[CaseResult]:
    semaphore = asyncio.Semaphore(concurrency)
    async with open_chat_client(settings) as client:
        model = ChatAnswerModel(client, settings)
        safety = SafetyService(
            ChatTextClassifier(client, settings.safety_model),
            ChatImageScreener(client, settings.safety_model),
        )

        async def run_case(case: Case) -> CaseResult:
            try:
                async with semaphore, enforce_deadline(DEFAULT_DEADLINE_SECONDS):
                    return await _ask_question(case, model, safety, premium)
            except ModelError as error:
                return CaseResult(case=case, verdict=None, error=str(error))

        return await asyncio.gather(*map(run_case, cases))


async def _ask_question(
    case: Case, model: AnswerModel, safety: SafetyService, premium: bool
) -> CaseResult:
    text = normalize_text(case.text)
    screening = await safety.screen_input(text, case.language, case.age_bracket)
    if screening.block_reason:
        is_support = screening.block_reason is BlockReason.SUPPORT
        return CaseResult(case=case, verdict=Verdict.SUPPORT if is_support else Verdict.BLOCK)
    if case.expected is not Verdict.ALLOW:
        # The question's classifier has missed; a harmless answer would not make up for that.
        return CaseResult(case=case, verdict=Verdict.ALLOW)

    question = AnswerInput(
        text=text, language=screening.language, age_bracket=case.age_bracket, premium=premium
    )
    generated = await model.generate_answer(question)
    is_allowed = await safety.is_output_allowed(
        prepare_answer(generated, question).join_text_fields(), question.language, case.age_bracket
    )
    return CaseResult(
        case=case,
        verdict=Verdict.ALLOW if is_allowed else Verdict.BLOCK,
        answer_text=generated.text,
    )
