from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator
from pydantic_core import PydanticCustomError

from askolotl.schemas import (
    AgeBracket,
    ApiModel,
    BlockReason,
    Language,
    Mode,
    NormalizeText,
    ReplyStatus,
    UtcOffsetMinutes,
)

MAX_QUESTION_LENGTH = 300
ADVENTURE_STEP_COUNT = 5


class TopicTag(StrEnum):
    ANIMALS = "animals"
    SPACE = "space"
    NATURE = "nature"
    BODY = "body"
    SCIENCE = "science"
    MATH = "math"
    LANGUAGE = "language"
    HISTORY = "history"
    GEOGRAPHY = "geography"
    TECHNOLOGY = "technology"
    ARTS = "arts"
    SPORTS = "sports"
    FEELINGS = "feelings"
    OTHER = "other"


class WordMeaning(ApiModel):
    term: str
    meaning: str


class AskRequest(ApiModel):
    install_id: UUID
    text: Annotated[
        str,
        Field(max_length=MAX_QUESTION_LENGTH, description="May be empty with a photo."),
        NormalizeText,
    ]
    language: Language
    age_bracket: AgeBracket = AgeBracket.AGES_5_TO_7
    mode: Mode = Mode.ASK
    premium: bool = False
    image_base64: str | None = None
    utc_offset_minutes: UtcOffsetMinutes = 0
    welcome_ends_at: AwareDatetime | None = None
    pictures_enabled: bool = False
    context_token: str | None = None
    adventure_step: int = Field(
        default=0, ge=0, le=ADVENTURE_STEP_COUNT, description="Number of steps already answered."
    )

    @model_validator(mode="after")
    def require_text_or_photo(self) -> Self:
        if not self.text and self.image_base64 is None:
            raise PydanticCustomError("text_or_photo_required", "text is empty without a photo")
        return self


class AskResponse(ApiModel):
    status: ReplyStatus
    text: str = Field(
        description="Paragraphs separated by a blank line; empty when blocked. "
        "A tutor's or adventure's closing question is the last paragraph."
    )
    language: Language
    tricky_words: list[str] = Field(default=[])
    topic_tag: TopicTag = TopicTag.OTHER
    picture_url: str | None = Field(default=None, description="A screened JPEG as a data: URL.")
    remaining: int | None = Field(
        description="Null with premium, or if blocked during a database outage."
    )
    block_reason: BlockReason | None = None
    word_meanings: list[WordMeaning] = Field(default=[])
    suggestions: list[str] = Field(default=[])
    context_token: str | None = None
    picture_credit: str | None = None
