from uuid import UUID

from pydantic import Field

from askolotl.schemas import AgeBracket, ApiModel, BlockReason, Language, ReplyStatus

MAX_WORD_LENGTH = 40
MAX_CONTEXT_LENGTH = 500


class DefineRequest(ApiModel):
    word: str = Field(min_length=1, max_length=MAX_WORD_LENGTH)
    context: str = Field(default="", max_length=MAX_CONTEXT_LENGTH)
    language: Language
    install_id: UUID | None = None
    age_bracket: AgeBracket = AgeBracket.AGES_5_TO_7


class DefineResponse(ApiModel):
    status: ReplyStatus
    meaning: str
    block_reason: BlockReason | None = None
