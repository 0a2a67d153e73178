"""Types that several routes share."""

from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from askolotl.text import normalize_text


class ApiModel(BaseModel):
    """Base of every request and response: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class Language(StrEnum):
    EN = "en"
    ES = "es"
    ZH = "zh"


class AgeBracket(StrEnum):
    AGES_5_TO_7 = "5-7"
    AGES_8_TO_10 = "8-10"
    AGES_11_TO_13 = "11-13"


class Mode(StrEnum):
    ASK = "ask"
    MATH = "math"
    READING = "reading"
    SCIENCE = "science"
    HISTORY = "history"
    ADVENTURE = "adventure"


class ReplyStatus(StrEnum):
    ANSWERED = "answered"
    BLOCKED = "blocked"


class BlockReason(StrEnum):
    UNSUITABLE = "unsuitable"
    PERSONAL_INFO = "personalInfo"
    PHOTO = "photo"
    SUPPORT = "support"


UtcOffsetMinutes = Annotated[int, Field(ge=-720, le=840)]
NormalizeText = AfterValidator(normalize_text)
