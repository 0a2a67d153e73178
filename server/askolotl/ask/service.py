"""The path of a question: classify, check the quota, generate, classify again, charge."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from askolotl.ask.context_token import ContextTokenSigner, ThreadContext
from askolotl.ask.postprocessing import prepare_answer
from askolotl.ask.schemas import ADVENTURE_STEP_COUNT, AskRequest, AskResponse
from askolotl.ask.tutoring import get_next_step, judge_attempt
from askolotl.deadline import enforce_deadline
from askolotl.errors import (
    ClientDisconnectedError,
    DatabaseError,
    PremiumRequiredError,
    QuotaExceededError,
)
from askolotl.llm.interface import AnswerInput, AnswerModel
from askolotl.pictures.service import Picture, PictureService
from askolotl.quota.service import DailyQuota, QuotaService
from askolotl.safety.service import SafetyService
from askolotl.schemas import BlockReason, Language, Mode, ReplyStatus


@dataclass(frozen=True, kw_only=True)
class AskService:
    model: AnswerModel
    safety: SafetyService
    quota: QuotaService
    pictures: PictureService
    token_signer: ContextTokenSigner
    deadline_seconds: float

    async def answer_question(
        self, request: AskRequest, is_disconnected: Callable[[], Awaitable[bool]]
    ) -> AskResponse:
        if request.image_base64 is not None and not request.premium:
            raise PremiumRequiredError("imageBase64 requires premium")
        context = self.token_signer.read_token(request.context_token, request.age_bracket)

        async with enforce_deadline(self.deadline_seconds) as deadline:
            # The database statement overlaps the classifier call, and finishes even if that fails.
            registration = asyncio.create_task(self._register_install(request))
            try:
                screening = await self.safety.screen_input(
                    request.text, request.language, request.age_bracket, context.summary
                )
            finally:
                quota = await registration
            language = screening.language
            if screening.block_reason:
                return _build_blocked_response(language, screening.block_reason, quota)

            # After the classifier, so that the helplines need neither quota nor the database.
            if isinstance(quota, DatabaseError):
                raise quota
            if quota and quota.remaining == 0:
                raise QuotaExceededError(f"the daily limit of {quota.limit} messages is reached")

            photo_jpeg = None
            if request.image_base64 is not None:
                photo_jpeg = await self.safety.screen_image(
                    request.image_base64, request.age_bracket
                )
                if photo_jpeg is None:
                    return _build_blocked_response(language, BlockReason.PHOTO, quota)

            question = _build_answer_input(request, language, context, photo_jpeg)
            answer = prepare_answer(await self.model.generate_answer(question), question)

            output = answer.join_text_fields()
            if not await self.safety.is_output_allowed(output, language, request.age_bracket):
                return _build_blocked_response(language, BlockReason.UNSUITABLE, quota)

            picture = await self._find_picture(request, language, answer.picture_title, deadline)

        # The charge is last, and outside the deadline so that it is never cancelled halfway.
        # Every failure before it is therefore free, and no refund is needed.
        if await is_disconnected():
            raise ClientDisconnectedError("the client disconnected before the answer was ready")
        remaining = await self.quota.charge_message(quota) if quota else None

        next_context = ThreadContext(
            summary=answer.context_summary,
            math_step=get_next_step(
                context.math_step, question.attempt_result, answer.math_expression
            ),
        )
        return AskResponse(
            status=ReplyStatus.ANSWERED,
            text=answer.text,
            language=language,
            tricky_words=[word.term for word in answer.word_meanings],
            word_meanings=answer.word_meanings,
            suggestions=answer.suggestions,
            topic_tag=answer.topic_tag,
            context_token=self.token_signer.create_token(next_context, request.age_bracket),
            picture_url=picture.data_url if picture else None,
            picture_credit=picture.credit if picture else None,
            remaining=remaining,
        )

    async def _register_install(self, request: AskRequest) -> DailyQuota | DatabaseError | None:
        """Returns the quota or the error that prevented reading it; None with premium."""
        quota: DailyQuota | DatabaseError
        try:
            quota = await self.quota.register_install(
                request.install_id, request.utc_offset_minutes, request.welcome_ends_at
            )
        except DatabaseError as error:
            quota = error
        return None if request.premium else quota

    async def _find_picture(
        self, request: AskRequest, language: Language, title: str, deadline: float
    ) -> Picture | None:
        allows_picture = request.premium and request.pictures_enabled and not request.image_base64
        if not (allows_picture and title):
            return None
        return await self.pictures.find_picture(title, language, request.age_bracket, deadline)


def _build_blocked_response(
    language: Language, reason: BlockReason, quota: DailyQuota | DatabaseError | None
) -> AskResponse:
    return AskResponse(
        status=ReplyStatus.BLOCKED,
        text="",
        language=language,
        block_reason=reason,
        remaining=quota.remaining if isinstance(quota, DailyQuota) else None,
    )


def _build_answer_input(
    request: AskRequest, language: Language, context: ThreadContext, photo_jpeg: bytes | None
) -> AnswerInput:
    mode = request.mode
    if mode is Mode.ADVENTURE and request.adventure_step == ADVENTURE_STEP_COUNT:
        # A message after the finale is an ordinary question about the story.
        mode = Mode.ASK
    math_step = context.math_step if mode is Mode.MATH else None
    return AnswerInput(
        text=request.text,
        language=language,
        age_bracket=request.age_bracket,
        mode=mode,
        premium=request.premium,
        context_summary=context.summary,
        adventure_step_number=request.adventure_step + 1 if mode is Mode.ADVENTURE else None,
        attempt_result=judge_attempt(math_step, request.text, language) if math_step else None,
        photo_jpeg=photo_jpeg,
    )
