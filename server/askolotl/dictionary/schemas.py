from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from askolotl.schemas import AgeBracket, ApiModel, BlockReason, Language, NormalizeText, ReplyStatus

MAX_WORD_LENGTH = 40
MAX_CONTEXT_LENGTH = 500


class DefineRequest(ApiModel):
    word: Annotated[str, Field(min_length=1, max_length=MAX_WORD_LENGTH), NormalizeText]
    context: Annotated[str, Field(max_length=MAX_CONTEXT_LENGTH), NormalizeText] = ""
    language: Language
    install_id: UUID | None = None
    age_bracket: AgeBracket = AgeBracket.AGES_5_TO_7

    @field_validator("word")
    @classmethod
    def require_visible_word(cls, word: str) -> str:
        if not word:
            raise PydanticCustomError("string_too_short", "word has no visible characters")
        return word


class DefineResponse(ApiModel):
    status: ReplyStatus
    meaning: str
    block_reason: BlockReason | None = None
